import { getCrashlytics, recordError, setUserId } from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { standIn } from "../../test/standIns/api";
import {
  addComplaint,
  addTeam,
  DESCRIPTION,
  fromMenu,
  launchAs,
  see,
  tap,
} from "../../test/support/app";
import { device } from "../../test/fakes/device";
import { reportCrash, setCrashUser } from "./crashReports";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const buildWithFirebase = (present) => {
  Constants.expoConfig.extra.crashReports = { android: present, ios: present };
};

beforeEach(() => buildWithFirebase(true));

test("without Firebase's files nothing is called", () => {
  buildWithFirebase(false);
  setCrashUser("id1");
  reportCrash("A fault");
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("a reporter that throws does not take the app with it", () => {
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase app");
  });
  expect(() => reportCrash("A fault")).not.toThrow();
});

test("a report holds the place of a fault but not its words", () => {
  reportCrash("A fault", Object.assign(new Error(`Bad: ${DESCRIPTION}`), { token: "secret" }));
  const [, report] = recordError.mock.calls[0];
  expect(report.stack).toContain("crashReports.test.js");
  expect(JSON.stringify([report.message, report.stack, { ...report }])).not.toMatch(
    /overtime|secret/,
  );
});

test("the user id follows the session", async () => {
  const { operator } = addTeam();
  await launchAs(operator);
  expect(setUserId.mock.lastCall[1]).toBe(operator.id);
  await fromMenu("Sign out");
  expect(setUserId.mock.lastCall[1]).toBe("");
});

test("a screen that crashes is reported, and the person can carry on or sign out", async () => {
  const { operator, supervisor } = addTeam();
  addComplaint(operator);
  standIn.backend.complaints[0].description = { not: "text" };
  await launchAs(supervisor);
  see("Something went wrong");
  expect(recordError.mock.calls[0][1].message).toBe("Error while drawing a screen");
  await tap("Carry on");
  await tap("Sign out");
  see("Sign in");
  // React logs what a boundary catches.
  device.logged.length = 0;
});
