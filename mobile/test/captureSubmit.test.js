import { AccessibilityInfo, Platform } from "react-native";

import { standIn, TIMEOUT_MS } from "./standIns/api";
import {
  addPunch,
  addTeam,
  button,
  doubleTap,
  launch,
  launchAs,
  MINUTE,
  pressBack,
  punch,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/app";

let operator;
beforeEach(async () => {
  ({ operator } = addTeam());
  await launchAs(operator);
  await tap("Check in");
  await tap("Take photo");
});

test("one request goes out, and the dialog holds until the server answers", async () => {
  standIn.upset("postPunch", { delayMs: 3000 });
  await doubleTap("Confirm");
  expect(button("Confirm")).toBeBusy();
  expect(button("Cancel")).toBeDisabled();
  expect(button("Retake")).toBeDisabled();
  if (Platform.OS === "android") await pressBack();
  see("Confirm");
  seeNo(/^Checked in/);

  await wait(3000);
  seeNo("Confirm");
  see("In Progress");
  expect(standIn.callsTo("postPunch")).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Checked in at 08:02/),
  );
  await wait(4000);
  seeNo(/^Checked in/);
});

test("a request that never arrived is Not sent, and a retry repeats it under its key", async () => {
  standIn.upset("postPunch", { timeOut: true });
  await tap("Confirm");
  await wait(TIMEOUT_MS);
  see(/^Not sent/);
  await tap("Confirm");
  see(/^Checked in at/);
  const [first, second] = standIn.callsTo("postPunch");
  expect(second).toEqual(first);
});

test("a slow answer can be left, and its success still shows", async () => {
  standIn.upset("postPunch", { delayMs: 12_000 });
  await tap("Confirm");
  await wait(4000);
  await tap("Close");
  await wait(8000);
  [/^Checked in at 08:02/, "In Progress"].forEach(see);
});

test("a 409 shows its message and the new state", async () => {
  standIn.backend.closeDay(operator);
  await tap("Confirm");
  see("Attendance closed for today");
  expect(button("Confirm")).toBeDisabled();
  await setConnected(false);
  await tap("Cancel");
  see("Closed");
});

test("a punch made elsewhere is not passed off as this one", async () => {
  addPunch(operator, "checkIn");
  await tap("Confirm");
  see("You have already checked in");
  seeNo(/recorded at/);
});

test("a lost answer is looked up before anything is said", async () => {
  standIn.upset("postPunch", { loseAnswer: true, delayMs: MINUTE });
  await tap("Confirm");
  await wait(MINUTE);
  see(/^Already recorded at 08:02/);
  see("In Progress");
});

describe("When the answer and its look-up are both lost", () => {
  beforeEach(async () => {
    standIn.upset("postPunch", { loseAnswer: true });
    standIn.upset("getSubmission", { loseAnswer: true });
    await tap("Confirm");
    seeNo(/recorded at|^Checked in|^Not sent/);
  });

  afterEach(() => {
    see(/ at 08:02/);
    seeNo("Confirm");
    expect(standIn.backend.photos).toHaveLength(1);
  });

  test("the signal's return settles it", async () => {
    await setConnected(false);
    await setConnected(true);
    see("In Progress");
  });

  test("a restart settles it", async () => {
    await launch();
    see("In Progress");
  });

  test("a retry doubles nothing", async () => {
    await tap("Confirm");
    see(/^Already recorded/);
  });
});

test("a retry after the day has turned over does not take the next day", async () => {
  await tap("Cancel");
  jest.setSystemTime(new Date(2027, 0, 6, 23, 58));
  standIn.upset("postPunch", { loseAnswer: true });
  standIn.upset("getSubmission", { loseAnswer: true });
  await punch("Check in");
  jest.setSystemTime(new Date(2027, 0, 7, 0, 1));
  await tap("Confirm");
  see(/^Already recorded at 11:58/);
  see("Thursday, Jan 7, 2027");
  see("Not Started");
  expect(standIn.backend.photos).toHaveLength(1);
});

test("a check-out just after the check-in is warned of, and takes no extra tap", async () => {
  await tap("Confirm");
  await tap("Check out");
  see(/ends your day at 0 min\.$/);
  await wait(2 * MINUTE);
  see(/ends your day at 2 min\.$/);
  await tap("Take photo");
  await tap("Confirm");
  see("Time worked: 2 min");
});

test("a check-out after half an hour gets no warning", async () => {
  await tap("Confirm");
  await wait(30 * MINUTE);
  await tap("Check out");
  seeNo(/ends your day/);
});

test("offline blocks Confirm, and nothing is queued", async () => {
  await setConnected(false);
  see("You are offline. Connect to send this.");
  await tap("Confirm");
  await setConnected(true);
  expect(standIn.callsTo("postPunch")).toEqual([]);
  expect(button("Confirm")).toBeEnabled();
});
