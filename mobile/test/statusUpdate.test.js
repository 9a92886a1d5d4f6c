import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { standIn } from "./standIns/api";
import {
  addComplaint,
  addTeam,
  button,
  cards,
  choose,
  comeToFront,
  DESCRIPTION,
  doubleTap,
  field,
  fill,
  launch,
  launchAs,
  press,
  pressBack,
  radios,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/app";

let operator, supervisor, complaint;
beforeEach(async () => {
  ({ operator, supervisor } = addTeam());
  addComplaint(operator);
  [complaint] = standIn.backend.complaints;
  await launchAs(supervisor);
});

const changeElsewhere = (status, remark = "From another phone") =>
  standIn.backend.changeStatus(supervisor, complaint.id, { status, remark });

async function prepare(status, remark = "Asked payroll") {
  await press(cards()[0]);
  await choose(status);
  fill({ Remark: remark });
}

function saveUnanswered() {
  standIn.upset("postStatus", { loseAnswer: true });
  standIn.upset("getSubmission", { loseAnswer: true });
  return tap("Save");
}

describe("The Update dialog", () => {
  test("shows all that is needed to decide, and exactly the allowed statuses", async () => {
    changeElsewhere("WAITING_MGMT", "Sent upstairs");
    await comeToFront();
    await press(cards()[0]);
    ["Test operator 1 (E1)", "Salary", DESCRIPTION, "Filed", "Sent upstairs"].forEach(see);
    see(/^Test supervisor 1 · Jan 6, 2027, 08:02/);
    see("The operator will read this.");
    seeNo(/changed this/);
    expect(radios()).toEqual(["Pending", "Acknowledgement", "In Progress", "Resolved"]);
    expect(button("Save")).toBeDisabled();
  });

  test("Resolved is final and needs a remark of at most 500 characters", async () => {
    await prepare("Resolved", " \n ");
    [/^Resolved is final/, "Remark is required", "0/500"].forEach(see);
    expect(button("Save")).toBeDisabled();
    fill({ Remark: "x".repeat(501) });
    ["501/500", "Remark must be at most 500 characters"].forEach(see);
    expect(button("Save")).toBeDisabled();
    fill({ Remark: "x".repeat(500) });
    expect(button("Save")).toBeEnabled();
  });

  test("Save sends one request, holds the dialog, then closes and refetches", async () => {
    standIn.upset("postStatus", { delayMs: 2000 });
    const expected = { expectedUpdatedAt: complaint.updatedAt };
    await prepare("In Progress", "  ");
    await doubleTap("Save");
    if (Platform.OS === "android") await pressBack();
    expect(button("Save")).toBeBusy();
    await wait(2000);
    see("Status changed to In Progress");
    expect(standIn.callsTo("postStatus")).toEqual([
      [complaint.id, { status: "IN_PROGRESS", remark: null, ...expected }, expect.any(String)],
    ]);
    expect(standIn.callsTo("getComplaints")).toHaveLength(2);
  });

  test("a failure stays in the dialog, and the remark returns with its status", async () => {
    standIn.upset("postStatus", { refuse: "UNAVAILABLE" });
    await prepare("In Progress");
    await tap("Save");
    see(/^Not sent/);
    await tap("Cancel");
    expect(cards()[0]).toHaveTextContent(/Pending/);
    await launch();
    await press(cards()[0]);
    expect(field("Remark")).toHaveDisplayValue("Asked payroll");
    expect(screen.getByRole("radio", { name: "In Progress" })).toBeChecked();
  });

  test("a status with no remark is forgotten on Cancel", async () => {
    await prepare("In Progress", "");
    await tap("Cancel");
    await press(cards()[0]);
    expect(button("Save")).toBeDisabled();
  });

  test("a change made and undone elsewhere still stops a stale dialog", async () => {
    await prepare("Resolved");
    changeElsewhere("WAITING_MGMT");
    changeElsewhere("PENDING", "Keep open");
    await tap("Save");
    ["Your change was not saved.", "Newest message", "Keep open"].forEach(see);
    expect(complaint.status).toBe("PENDING");
  });

  test("a reply that has not loaded, or comes meanwhile, cannot be resolved unread", async () => {
    const reply = (text) => standIn.backend.addNote(operator, complaint.id, { text });
    reply("It was Monday");
    await comeToFront();
    standIn.upset("getComplaint", { delayMs: 3000 });
    await prepare("Resolved");
    expect(button("Save")).toBeDisabled();
    expect(standIn.callsTo("postRead")).toEqual([]);
    await wait(3000);
    see("It was Monday");
    reply("And Tuesday");
    await tap("Save");
    ["Your change was not saved.", /^Test operator 1 replied on/, "And Tuesday"].forEach(see);
    await tap("Save");
    see("Status changed to Resolved");
  });

  test("an older copy that arrives late does not replace a newer one", async () => {
    standIn.upset("getComplaint", { delayMs: 5000 });
    await prepare("Acknowledgement");
    changeElsewhere("IN_PROGRESS");
    await tap("Save");
    await wait(5000);
    expect(radios()).toEqual([
      "Pending",
      "Waiting for Management Response",
      "Acknowledgement",
      "Resolved",
    ]);
    await tap("Save");
    see("Status changed to Acknowledgement");
  });

  test("nor does one that was asked for later, and read earlier", async () => {
    const before = JSON.parse(JSON.stringify(standIn.backend.detail(supervisor, complaint.id)));
    changeElsewhere("IN_PROGRESS");
    await comeToFront();
    jest.spyOn(standIn.backend, "detail").mockReturnValueOnce(before);
    await press(cards()[0]);
    expect(radios()).not.toContain("In Progress");
  });

  test("is blocked offline", async () => {
    await prepare("In Progress");
    await setConnected(false);
    see("You are offline. Connect to send this.");
    expect(button("Save")).toBeDisabled();
  });

  test("a conflict names the change, refreshes the choices and keeps the remark", async () => {
    await prepare("In Progress");
    changeElsewhere("IN_PROGRESS", "Asked payroll");
    await tap("Save");
    see("Your change was not saved.");
    see(/^Test supervisor 1 changed this to In Progress on Jan 6/);
    see("You wrote this for In Progress.");
    expect(radios()).not.toContain("In Progress");
    expect(field("Remark")).toHaveDisplayValue("Asked payroll");
    await choose("Resolved");
    await tap("Save");
    see("Status changed to Resolved");
  });

  test("a complaint resolved meanwhile offers nothing, and leaves the list", async () => {
    changeElsewhere("RESOLVED");
    await press(cards()[0]);
    see(/changed this to Resolved/);
    expect(radios()).toEqual([]);
    expect(button("Save")).toBeDisabled();
    await setConnected(false);
    await tap("Cancel");
    expect(cards()).toEqual([]);
  });

  test("a change whose answer and look-up are lost becomes a success by itself", async () => {
    await prepare("Resolved");
    await saveUnanswered();
    see(/^Not known yet/);
    seeNo(/changed this|^Status changed/);
    await comeToFront();
    see("Status changed to Resolved");
    expect(standIn.callsTo("postStatus")).toHaveLength(1);
    expect(cards()).toEqual([]);
  });

  test("and so it does after a restart, which leaves no draft behind", async () => {
    await prepare("In Progress");
    await saveUnanswered();
    await launch();
    see("Status changed to In Progress");
    await press(cards()[0]);
    expect(field("Remark")).toHaveDisplayValue("");
  });

  test("a late success does not close what was opened above its dialog", async () => {
    await prepare("In Progress");
    await saveUnanswered();
    await tap("Reply");
    fill({ "Your reply": "Which date?" });
    await wait(2000);
    await tap("Send");
    see("Reply sent");
    seeNo("Update complaint");
  });

  test("a retry with other words is told that the first was saved, and keeps them", async () => {
    await prepare("Resolved");
    await saveUnanswered();
    fill({ Remark: "Second thoughts" });
    await tap("Save");
    see(/^An earlier try got through/);
    seeNo(/^Status changed/);
    await choose("Resolved");
    await press(cards()[0]);
    ["Asked payroll", "You wrote this, and it was not sent:", "Second thoughts"].forEach(see);
    await tap("Discard");
    seeNo("Second thoughts");
  });

  test("the same change made elsewhere is not taken for this one", async () => {
    await prepare("In Progress");
    changeElsewhere("IN_PROGRESS", "Asked payroll");
    standIn.upset("postStatus", { refuse: "UNAVAILABLE" });
    await tap("Save");
    see(/^Not sent/);
  });

  test("a complaint handed to another supervisor says so and leaves the list", async () => {
    await prepare("In Progress");
    standIn.backend.handOver(complaint.id, addTeam(2).supervisor.id);
    await tap("Save");
    ["This complaint has been handed to another supervisor.", "Asked payroll"].forEach(see);
    seeNo(DESCRIPTION);
    await setConnected(false);
    await tap("Cancel");
    expect(cards()).toEqual([]);
  });

  test("does not open for a resolved card, which opens the detail", async () => {
    changeElsewhere("RESOLVED");
    await choose("Resolved");
    await press(cards()[0]);
    ["Complaint Detail", "From another phone"].forEach(see);
    seeNo("Save");
  });
});

describe("After Save", () => {
  test("the badge changes before the refetch, and stays if that fails", async () => {
    await prepare("Acknowledgement");
    standIn.upset("getComplaints", { timeOut: true });
    await tap("Save");
    expect(cards()[0]).toHaveTextContent(/Acknowledgement/);
    await wait(15_000);
    ["No connection", /^Last updated/].forEach(see);
    expect(cards()[0]).toHaveTextContent(/Acknowledgement/);
  });

  test("no filter's cache brings the old status back, even after a cold start", async () => {
    for (const filter of ["All", "Resolved", "Unresolved"]) await choose(filter);
    await prepare("Resolved");
    standIn.upset("getComplaints", { timeOut: true });
    await tap("Save");
    await setConnected(false);
    await launch();
    expect(cards()).toEqual([]);
    for (const filter of ["All", "Resolved"]) {
      await choose(filter);
      expect(cards()).toHaveLength(1);
      expect(cards()[0]).toHaveTextContent(/^SalaryResolved/);
    }
  });

  test.each([
    ["the refetch is pending", () => standIn.upset("getComplaints", { timeOut: true })],
    ["there is no network to refetch on", () => setConnected(false)],
  ])("an answer from before the save changes nothing while %s", async (_name, arrange) => {
    standIn.upset("getComplaints", { delayMs: 5000 });
    await comeToFront();
    await prepare("Resolved");
    standIn.upset("postStatus", { delayMs: 1000 });
    await tap("Save");
    await arrange();
    await wait(1000);
    await wait(5000);
    see("No complaints in this period");
  });
});
