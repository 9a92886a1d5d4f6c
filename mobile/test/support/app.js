// The whole app on the stand-in API and a fake phone.
import { ROLE } from "@oag/rules";

import { standIn } from "../standIns/api";
import { DESCRIPTION } from "./steps";

jest.mock("../../src/api/calls/account", () => require("../standIns/calls/account"));
jest.mock("../../src/api/calls/attendance", () => require("../standIns/calls/attendance"));
jest.mock("../../src/api/calls/complaints", () => require("../standIns/calls/complaints"));
jest.mock("../../src/api/calls/days", () => require("../standIns/calls/days"));

export * from "./steps";

export const PASSWORD = "correct horse 1";
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 8, 2) });
  standIn.reset();
});

export function addTeam(number = 1) {
  const add = (role, employeeCode, more) =>
    standIn.backend.addUser({
      ...{ role, employeeCode, name: `Test ${role} ${number}`, password: PASSWORD },
      ...{ department: "Assembly", site: "North Yard", ...more },
    });
  const supervisor = add(ROLE.SUPERVISOR, `S${number}`);
  return {
    supervisor,
    operator: add(ROLE.OPERATOR, `E${number}`, { supervisorId: supervisor.id }),
  };
}

/** Runs `action` with the clock set back by `ms`. */
export function earlier(ms, action) {
  jest.setSystemTime(Date.now() - ms);
  const result = action();
  jest.setSystemTime(Date.now() + ms);
  return result;
}

export const addComplaint = (operator, description = DESCRIPTION, age = MINUTE) =>
  earlier(age, () => standIn.backend.file(operator, { type: "SALARY", description }));

export const addPunch = (operator, kind, age = 0) =>
  earlier(age, () =>
    standIn.backend.punch(operator, kind, {
      lat: 1,
      lng: 2,
      accuracyM: 3,
      address: "Gate 1",
      photo: "p",
    }),
  );
