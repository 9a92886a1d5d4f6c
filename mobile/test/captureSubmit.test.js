import { AccessibilityInfo, Platform } from "react-native";

import { standIn, TIMEOUT_MS } from "./standIns/api";
import {
  addPunch,
  addTeam,
  button,
  doubleTap,
  launchAs,
  MINUTE,
  pressBack,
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

test.each([
  [{ timeOut: true }, "No connection"],
  [{ refuse: "UNAVAILABLE" }, /server is unavailable/],
])("%j shows in the dialog, and a retry sends the same evidence", async (fault, message) => {
  standIn.upset("postPunch", fault);
  await tap("Confirm");
  await wait(TIMEOUT_MS);
  see(message);
  await tap("Confirm");
  see(/^Checked in at/);
  const [first, second] = standIn.callsTo("postPunch");
  expect(second).toEqual(first);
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

test("if the look-up is lost too, the retry finds the punch and doubles nothing", async () => {
  standIn.upset("postPunch", { loseAnswer: true });
  standIn.upset("getToday", { loseAnswer: true });
  await tap("Confirm");
  see("No connection");
  await tap("Confirm");
  see(/^Already recorded at 08:02/);
  expect(standIn.backend.photos).toHaveLength(1);
});

test("offline blocks Confirm, and nothing is queued", async () => {
  await setConnected(false);
  see("You are offline. Connect to confirm.");
  await tap("Confirm");
  await setConnected(true);
  expect(standIn.callsTo("postPunch")).toEqual([]);
  expect(button("Confirm")).toBeEnabled();
});
