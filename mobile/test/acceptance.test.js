import { screen } from "@testing-library/react-native";

import { standIn } from "./standIns/api";
import { FIXED_ADDRESS } from "./standIns/resolveAddress";
import {
  addComplaint,
  addPunch,
  addTeam,
  button,
  cards,
  changePassword,
  choose,
  DESCRIPTION,
  draftComplaint,
  field,
  fill,
  fromMenu,
  launch,
  launchAs,
  MINUTE,
  openTab,
  PASSWORD,
  pickDay,
  press,
  pullToRefresh,
  punch,
  see,
  seeNo,
  signIn,
  tap,
} from "./support/app";

let operator, supervisor;
beforeEach(() => {
  ({ operator, supervisor } = addTeam());
});

function expectNoPunchPossible() {
  expect(button("Check in")).toBeDisabled();
  expect(button("Check out")).toBeDisabled();
}

test("1. Operator routing", async () => {
  await launch();
  await signIn(operator);
  ["Test operator 1", "E1", "Assembly", "North Yard", "Not Started"].forEach(see);
  expect(screen.getAllByRole("tab")).toHaveLength(3);
});

test("2. Confirm gating", async () => {
  await launchAs(operator);
  await tap("Check in");
  see(FIXED_ADDRESS);
  see("Still needed: photo");
  expect(button("Confirm")).toBeDisabled();
});

test("3. Check-in", async () => {
  await launchAs(operator);
  await punch("Check in");
  see(/^Checked in at 08:02/);
  see("In Progress");
  see(FIXED_ADDRESS);
  seeNo("Confirm");
});

test("4. Check-out", async () => {
  addPunch(operator, "checkIn", 125 * MINUTE);
  await launchAs(operator);
  await punch("Check out");
  see("Completed");
  see("Time worked: 2 h 5 min");
  expectNoPunchPossible();
});

test("5. Closed day", async () => {
  await launchAs(operator);
  standIn.backend.closeDay(operator);
  await pullToRefresh("workday-page");
  see("Closed");
  see("Attendance closed for today");
  expectNoPunchPossible();
});

test("6. Complaint validation", async () => {
  await launchAs(operator);
  await openTab("New Complaint");
  await tap("Submit");
  see("Choose a type");
  see("Description is required");
  expect(standIn.callsTo("postComplaint")).toEqual([]);
});

test("7. Complaint submit", async () => {
  await launchAs(operator);
  await draftComplaint();
  await tap("Submit");
  see("Complaint submitted");
  expect(field("Description")).toHaveDisplayValue("");
  await openTab("My Complaints");
  expect(cards()).toHaveLength(1);
  expect(cards()[0]).toHaveTextContent(/^SalaryPendingTwo days.*Jan 6, 2027, 08:02/);
});

test("8. Supervisor scope", async () => {
  addComplaint(operator);
  await launchAs(addTeam(2).supervisor);
  see("No complaints in this period");
  seeNo(DESCRIPTION);
});

test("9. Status update", async () => {
  addComplaint(operator);
  await launchAs(supervisor);
  await press(cards()[0]);
  await choose("Acknowledgement");
  await tap("Save");
  see("Status changed to Acknowledgement");
  expect(cards()[0]).toHaveTextContent(/Acknowledgement/);

  await fromMenu("Sign out");
  await signIn(operator);
  await openTab("My Complaints");
  expect(cards()[0]).toHaveTextContent(/Acknowledgement/);
});

test("10. Resolve remark", async () => {
  addComplaint(operator);
  await launchAs(supervisor);
  await press(cards()[0]);
  await choose("Resolved");
  expect(button("Save")).toBeDisabled();
  fill({ Remark: "Paid today" });
  await tap("Save");
  expect(cards()).toHaveLength(0);
  await choose("Resolved");
  expect(cards()[0]).toHaveTextContent(/Resolved/);
});

test("11. Date range", async () => {
  addComplaint(operator);
  await launchAs(operator);
  await openTab("My Complaints");
  see(DESCRIPTION);
  await pickDay("From", new Date(2027, 0, 5));
  await pickDay("To", new Date(2027, 0, 5));
  see("No complaints in this period");
});

test("12. Password change", async () => {
  await launchAs(operator);
  await fromMenu("Change Password");
  await changePassword(PASSWORD, "new secret 2", "new secret 3");
  see("Passwords do not match");
  expect(operator.password).toBe(PASSWORD);

  await changePassword(PASSWORD, "new secret 2");
  see("Password changed");
  await fromMenu("Sign out");
  await signIn({ ...operator, password: "new secret 2" });
  see("Not Started");
});
