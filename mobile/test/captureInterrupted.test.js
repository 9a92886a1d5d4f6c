import { Platform } from "react-native";

import { device } from "./fakes/device";
import { cameraResult } from "./fakes/imagePicker";
import { standIn } from "./standIns/api";
import {
  addTeam,
  comeToFront,
  DAY,
  fromMenu,
  launch,
  launchAs,
  MINUTE,
  rebuildScreens,
  see,
  seeNo,
  signIn,
  tap,
} from "./support/app";

const RESTARTED = /^The app had to restart/;

let operator;
beforeEach(async () => {
  ({ operator } = addTeam());
  await launchAs(operator);
  await tap("Check in");
});

async function openCameraForGood() {
  device.shots = [{ outcome: "hang" }];
  await tap("Take photo");
}

async function finishCheckIn() {
  await tap("Take photo");
  await tap("Confirm");
  see("In Progress");
}

describe("When the app is ended behind the camera", () => {
  let result;
  beforeEach(async () => {
    await openCameraForGood();
    result = cameraResult();
  });

  afterEach(() => expect(device.files.size).toBe(0));

  test("the dialog reopens once, and says why it has no photo", async () => {
    await launch();
    [RESTARTED, "Still needed: photo"].forEach(see);
    await launch();
    seeNo("Confirm");
  });

  test("a photo that the picker kept is sent, with a fresh fix", async () => {
    Object.assign(device, { pendingCameraResult: result, fixes: [{ latitude: 51 }] });
    await launch();
    await tap("Confirm");
    const [[, sent]] = standIn.callsTo("postPunch");
    expect(sent).toMatchObject({ lat: 51, photo: "shot1 480x640 jpeg 0.6" });
  });

  test.each([
    ["five minutes have passed", () => jest.setSystemTime(Date.now() + 6 * MINUTE)],
    ["it is the next day", () => jest.setSystemTime(Date.now() + DAY)],
    ["the day has closed", () => standIn.backend.closeDay(operator)],
  ])("the dialog stays shut if %s", async (_name, meanwhile) => {
    device.pendingCameraResult = result;
    meanwhile();
    await launch();
    seeNo("Confirm");
  });

  test("another person never gets the photo", async () => {
    device.pendingCameraResult = result;
    device.keychain.clear();
    await launch();
    await signIn(addTeam(2).operator);
    seeNo("Confirm");
  });
});

test("signing out deletes a picture that was left behind", async () => {
  await tap("Cancel");
  cameraResult();
  await fromMenu("Sign out");
  expect(device.files.size).toBe(0);
});

if (Platform.OS === "android") {
  describe("A stuck camera restarts the app, and the dialog comes back", () => {
    afterEach(async () => {
      await tap("Take photo");
      expect(device.reloads).toBe(1);
      device.cameraLauncherIsRegistered = true;
      await launch();
      see(RESTARTED);
      await finishCheckIn();
    });

    test("after only the Activity was destroyed", async () => {
      await openCameraForGood();
      await comeToFront();
      await rebuildScreens();
      see(RESTARTED);
      expect(device.cameraIsOpen).toBe(true);
    });

    test("after a change of the phone's settings", () => {
      device.cameraLauncherIsRegistered = false;
      see("Take photo");
    });
  });
}
