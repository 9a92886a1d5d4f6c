import { screen } from "@testing-library/react-native";

import { device } from "./fakes/device";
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

test("a missed check-out stays in sight after the next check-in", async () => {
  addPunch(operator, "checkIn", DAY);
  await launchAs(operator);
  await punch("Check in");
  ["In Progress", "Tue, Jan 5 has no check-out.", "Add the time you left"].forEach(see);
});

test("within 20 hours of that day's check-in, Check in first asks which it is", async () => {
  addPunch(operator, "checkIn", 19 * 60 * MINUTE);
  await launchAs(operator);
  await tap("Check in");
  see(/^You checked in on Jan 5, 2027, 01:02/);
  await punch("Starting work");
  see("In Progress");
});

test.each([
  [{ latitude: 12.9748, accuracy: 10 }, 1],
  [{ latitude: 12.9728, accuracy: 80 }, 0],
  [{ latitude: 12.9716, accuracy: 10 }, 0],
])("with a boundary, %j gets %i notices, and is never blocked", async (fix, count) => {
  operator.boundary = { site: "North Yard", lat: 12.9716, lng: 77.5946, radiusM: 100 };
  device.fixes = [fix];
  await launchAs(operator);
  await tap("Check in");
  const notice = /^You are 356\sm from North Yard.*supervisor will see/;
  expect(screen.queryAllByText(notice)).toHaveLength(count);
  await tap("Take photo");
  await tap("Confirm");
  see("In Progress");
});

test("a state from a newer server is shown as unknown, and offers no punch", async () => {
  const day = standIn.backend.today(operator);
  standIn.backend.today = () => ({ ...day, state: "ON_BREAK" });
  await launchAs(operator);
  see("Unknown");
  expect(button("Check in")).toBeDisabled();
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
  ["You are offline", /^Last updated Jan 6, 2027, 08:02/].forEach(see);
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
  see("Could not load this");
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
