import { screen, within } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";
import { openSettings, sendIntent } from "expo-linking";
import { Accuracy, getCurrentPositionAsync } from "expo-location";
import { Platform } from "react-native";

import { device } from "./fakes/device";
import { standIn } from "./standIns/api";
import { FIXED_ADDRESS, geocoder } from "./standIns/resolveAddress";
import {
  addTeam,
  button,
  comeToFront,
  doubleTap,
  launchAs,
  MINUTE,
  see,
  seeNo,
  tap,
  wait,
} from "./support/app";

beforeEach(() => launchAs(addTeam().operator));

const expectStep = (name, status) =>
  expect(within(screen.getByLabelText(name)).getByText(status)).toBeOnTheScreen();

/** Confirms, and gives the evidence that was sent. */
async function confirm() {
  await tap("Confirm");
  see("In Progress");
  return standIn.callsTo("postPunch").at(-1)[1];
}

async function shootAndConfirm() {
  await tap("Take photo");
  return confirm();
}

describe("Location", () => {
  test("starts as the dialog opens, and a photo alone is not enough", async () => {
    device.fixes = [{ afterMs: 5000, mocked: true }];
    await tap("Check in");
    expect(getCurrentPositionAsync.mock.calls[0][0].accuracy).toBe(Accuracy.High);
    see("Still needed: location and photo");
    await tap("Take photo");
    expectStep("Location", "Waiting");
    expectStep("Photo", "Done");
    see("Still needed: location");
    expect(button("Confirm")).toBeDisabled();
    await wait(5000);
    see("12.97160, 77.59460 · accuracy 12 m");
    expect(await confirm()).toEqual({
      ...{ lat: 12.9716, lng: 77.5946, accuracyM: 12, mocked: true, address: FIXED_ADDRESS },
      photo: "shot1 480x640 jpeg 0.6",
      date: "2027-01-06",
    });
  });

  test("gives up after 15 s, and ignores the fix that comes later", async () => {
    device.fixes = [{ afterMs: 20_000, latitude: 50 }];
    await tap("Check in");
    await wait(14_000);
    expectStep("Location", "Waiting");
    await wait(1000);
    see(/^No location was found in time/);
    await wait(5000);
    expectStep("Location", "Failed");
    await tap("Try again");
    expect((await shootAndConfirm()).lat).toBe(12.9716);
  });

  test.each([{ outcome: "fail" }, { latitude: 0, longitude: 0 }])("%j is no fix", async (fix) => {
    device.fixes = [fix];
    await tap("Check in");
    await tap("Take photo");
    see(/^The location could not be read/);
    expect(button("Confirm")).toBeDisabled();
  });

  test("comes from GPS alone if network location is declined", async () => {
    device.networkLocation = "declined";
    await tap("Check in");
    expectStep("Location", "Done");
  });

  test("time spent on the offer of network location is not part of the 15 s", async () => {
    Object.assign(device, { networkLocation: "accepted", promptMs: 20_000 });
    await tap("Check in");
    await wait(20_000);
    expectStep("Location", "Done");
  });

  test("exactly 100 m gets no warning", async () => {
    device.fixes = [{ accuracy: 100 }];
    await tap("Check in");
    expectStep("Location", "Done");
    seeNo("Try again");
  });

  test.each([
    [100.1, /more than 100\sm/, 100.1],
    [null, /accuracy is unknown/, 0],
  ])("an accuracy of %p warns, and may be confirmed", async (accuracy, warning, sent) => {
    device.fixes = [{ accuracy }];
    await tap("Check in");
    see(warning);
    expectStep("Location", "Not exact");
    expect(button("Try again")).toBeEnabled();
    expect((await shootAndConfirm()).accuracyM).toBe(sent);
  });

  test("a poor fix is kept when trying again fails, and so is its warning", async () => {
    device.fixes = [{ accuracy: 300 }, { outcome: "fail" }];
    await tap("Check in");
    await tap("Try again");
    expectStep("Location", "Earlier one kept");
    [/^The location could not be read/, /more than 100\sm/].forEach(see);
    expect((await shootAndConfirm()).accuracyM).toBe(300);
  });

  test("a cached fix is asked for again, once", async () => {
    device.fixes = [{ ageMs: 2 * MINUTE, latitude: 50 }, { latitude: 51 }];
    await tap("Check in");
    expect((await shootAndConfirm()).lat).toBe(51);
  });

  test("a fix that stays old is refused", async () => {
    device.fixes = [{ ageMs: 60 * MINUTE }, { ageMs: 60 * MINUTE }];
    await tap("Check in");
    expectStep("Location", "Failed");
  });

  test("live fixes are taken on a phone whose clock is an hour ahead", async () => {
    device.fixes = [{ ageMs: 60 * MINUTE }, { ageMs: 60 * MINUTE, afterMs: 1000 }];
    await tap("Check in");
    await wait(1000);
    expectStep("Location", "Done");
  });

  test("a fix lost behind the camera is taken again, and still gets its address", async () => {
    device.fixes = [{ outcome: "hang" }];
    device.shots = [{ afterMs: 20_000 }];
    await tap("Check in");
    await tap("Take photo");
    await wait(20_000);
    expect((await confirm()).address).toBe(FIXED_ADDRESS);
  });

  test("a fix that arrives behind the camera is looked up after it", async () => {
    device.fixes = [{ afterMs: 2000 }];
    device.shots = [{ afterMs: 9000 }];
    await tap("Check in");
    await tap("Take photo");
    await wait(9000);
    see(FIXED_ADDRESS);
  });

  test("a fix that arrives behind the camera's prompt is looked up after that too", async () => {
    device.permissions.camera = "undetermined";
    Object.assign(device, { promptMs: 5000, fixes: [{ afterMs: 2000 }] });
    await tap("Check in");
    await tap("Take photo");
    await wait(5000);
    see(FIXED_ADDRESS);
  });

  test.each(["throw", "hang"])("a lookup that does %s never blocks", async (outcome) => {
    geocoder.outcome = outcome;
    await tap("Check in");
    await tap("Take photo");
    expect(button("Confirm")).toBeEnabled();
    await wait(4000);
    see("Address unavailable");
    expect((await confirm()).address).toBeNull();
  });
});

describe("Permissions", () => {
  test("two prompts never overlap", async () => {
    device.permissions = { location: "undetermined", camera: "undetermined" };
    device.promptMs = 3000;
    await tap("Check in");
    await tap("Take photo");
    expect(device.prompts).toEqual(["location"]);
    await wait(6000);
    expect(device.prompts).toEqual(["location", "camera"]);
    expect(button("Confirm")).toBeEnabled();
  });

  test("a denied location is asked for once, and goes on after settings", async () => {
    device.permissions.location = "undetermined";
    device.promptAnswers.location = "denied";
    await tap("Check in");
    await comeToFront();
    see(/^The app needs your location/);
    expect(device.prompts).toEqual(["location"]);
    await tap("Open settings");
    expect(openSettings).toHaveBeenCalled();
    device.permissions.location = "granted";
    await comeToFront();
    expectStep("Location", "Done");
  });

  test("services that are off have their own message and settings page", async () => {
    device.locationServices = false;
    await tap("Check in");
    see(/^Location is switched off/);
    await tap("Open settings");
    expect(Platform.select({ ios: openSettings, android: sendIntent })).toHaveBeenCalled();
    device.locationServices = true;
    await comeToFront();
    expectStep("Location", "Done");
  });

  test("approximate access offers settings rather than another try", async () => {
    device.permissions.location = "approximate";
    device.fixes = [{ accuracy: 2000 }];
    await tap("Check in");
    await tap("Take photo");
    see(/^Only approximate location/);
    seeNo("Try again");
    expect(button("Confirm")).toBeEnabled();
    await tap("Open settings");
    device.permissions.location = "granted";
    await comeToFront();
    seeNo(/approximate/);
    expect((await confirm()).accuracyM).toBe(12);
  });

  test("refused storage is named, with the way to settings", async () => {
    device.refusesStorage = true;
    await tap("Check in");
    await tap("Take photo");
    see(/also needs the storage permission/);
    await tap("Open settings");
    device.refusesStorage = false;
    await shootAndConfirm();
  });

  test("a denied camera opens by itself after settings", async () => {
    device.permissions.camera = device.promptAnswers.camera = "denied";
    await tap("Check in");
    await tap("Take photo");
    see(/needs the camera/);
    await tap("Open settings");
    expect(launchCameraAsync).not.toHaveBeenCalled();
    device.permissions.camera = "granted";
    await comeToFront();
    expect(button("Confirm")).toBeEnabled();
  });
});

describe("Photo", () => {
  beforeEach(() => tap("Check in"));

  test.each([
    [4000, 3000, "640x480"],
    [1080, 2400, "288x640"],
    [320, 240, "320x240"],
  ])("%i by %i is sent as %s, and leaves nothing behind", async (width, height, size) => {
    device.shots = [{ width, height }];
    await tap("Take photo");
    expect(launchCameraAsync).toHaveBeenCalledWith({ cameraType: "front", mediaTypes: ["images"] });
    expect(screen.getByLabelText("Your photo")).toBeOnTheScreen();
    expect([device.files.size, device.unreleasedImages]).toEqual([0, 0]);
    expect([...device.storage.values()].join()).not.toContain("shot1");
    expect((await confirm()).photo).toBe(`shot1 ${size} jpeg 0.6`);
  });

  test.each([{ outcome: "fail" }, { corrupt: true }])("%j says what to do", async (shot) => {
    device.shots = [shot];
    await tap("Take photo");
    expectStep("Photo", "Failed");
    see(/^The camera did not work/);
    expect([device.files.size, device.unreleasedImages]).toEqual([0, 0]);
    await shootAndConfirm();
  });

  test("a retake replaces the photo, and a cancelled one keeps it", async () => {
    device.shots = [{}, {}, { outcome: "cancel", afterMs: 2000 }];
    await tap("Take photo");
    await tap("Retake");
    await tap("Retake");
    await wait(2000);
    expect(device.reloads).toBe(0);
    expect((await confirm()).photo).toMatch(/^shot2/);
  });

  test("a double tap opens one camera, and Cancel works if it never returns", async () => {
    device.shots = [{ outcome: "hang" }];
    await doubleTap("Take photo");
    expect(launchCameraAsync).toHaveBeenCalledTimes(1);
    await tap("Cancel");
    see("Not Started");
  });

  test("evidence over five minutes old is taken again", async () => {
    await tap("Take photo");
    await wait(5 * MINUTE - 2000);
    expect(button("Confirm")).toBeEnabled();
    device.fixes = [{ latitude: 51 }];
    await wait(3000);
    see(/more than five minutes old/);
    expect(button("Confirm")).toBeDisabled();
    expect(await shootAndConfirm()).toMatchObject({
      lat: 51,
      photo: expect.stringMatching(/^shot2/),
    });
  });

  test("evidence that aged while timers slept is caught at Confirm", async () => {
    await tap("Take photo");
    jest.setSystemTime(Date.now() + 6 * MINUTE);
    await tap("Confirm");
    see("Still needed: photo");
    expect(standIn.callsTo("postPunch")).toEqual([]);
  });
});
