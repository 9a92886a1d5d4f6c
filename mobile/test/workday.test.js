import { standIn } from "./standIns/api";
import {
  addPunch,
  addTeam,
  button,
  comeToFront,
  DAY,
  launch,
  launchAs,
  MINUTE,
  openTab,
  pullToRefresh,
  punch,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/app";

let operator;
beforeEach(() => {
  ({ operator } = addTeam());
});

test("shows the workday's date and closing time, and only the next punch", async () => {
  await launchAs(operator);
  see("Wednesday, Jan 6, 2027");
  see(/^Closes at 11:59/);
  seeNo("Check out");
});

test("warns of a missed check-out until the next check-in", async () => {
  addPunch(operator, "checkIn", DAY);
  await launchAs(operator);
  see(/^Tuesday, Jan 5, 2027 closed without a check-out.*starts a new day/);
  await punch("Check in");
  seeNo(/without a check-out/);
});

test.each([
  ["pull", () => pullToRefresh("workday-page")],
  ["foreground", comeToFront],
  ["focus", () => openTab("New Complaint").then(() => openTab("Attendance"))],
  ["reconnecting", () => setConnected(false).then(() => setConnected(true))],
])("refreshes on %s", async (_name, trigger) => {
  await launchAs(operator);
  addPunch(operator, "checkIn");
  await trigger();
  ["In Progress", "Gate 1"].forEach(see);
});

test("closes and then turns over by itself", async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 23, 57));
  await launchAs(operator);
  await wait(2 * MINUTE + 2000);
  see("Closed");
  await wait(MINUTE);
  ["Thursday, Jan 7, 2027", "Not Started"].forEach(see);
});

test("offline, shows the cached day under its own date with the button disabled", async () => {
  await launchAs(operator);
  await setConnected(false);
  jest.setSystemTime(Date.now() + DAY);
  await launch();
  see("Wednesday, Jan 6, 2027");
  see(/^You are offline\. Last updated Jan 6, 2027, 08:02/);
  expect(button("Check in")).toBeDisabled();
});

test("yesterday's record does not pass for today's while a slow answer is awaited", async () => {
  addPunch(operator, "checkIn");
  await launchAs(operator);
  jest.setSystemTime(Date.now() + DAY);
  standIn.upset("getToday", { delayMs: 9000 });
  await launch();
  seeNo("In Progress");
  await wait(9000);
  see("Not Started");
});

test("a failed first load offers no punch, only another try", async () => {
  standIn.upset("getToday", { refuse: "UNAVAILABLE" });
  await launchAs(operator);
  see("Could not load today's attendance");
  seeNo("Check in");
  await tap("Try again");
  see("Not Started");
});

test("an answer from before a punch does not undo it", async () => {
  await launchAs(operator);
  standIn.upset("getToday", { delayMs: 5000 });
  await pullToRefresh("workday-page");
  standIn.upset("getToday", { timeOut: true });
  await punch("Check in");
  await wait(5000);
  see("In Progress");
});
