// Runs one suite on the stand-in API and on the real calls and server, so that they cannot drift.
import { setBearer } from "../../src/api/bearer";
import { postSignIn } from "../../src/api/calls/account";
import { serverAddress } from "../../src/device/serverAddress";
import { standIn } from "../standIns/api";
import * as standInAccount from "../standIns/calls/account";
import { startRealServer } from "./realServer";

const person = (employeeCode, role, supervisorCode = "") => ({
  ...{ employeeCode, name: `Test ${employeeCode}`, role },
  ...{ department: "Stores", site: `Site ${employeeCode}`, supervisorCode },
});

const STAFF = [
  person("S1", "supervisor"),
  person("S2", "supervisor"),
  person("N1", "none"),
  person("LONE", "operator"),
  ...["E1", "E2", "E3", "E4", "E5", "E6"].map((code) => person(code, "operator", "S1")),
];

function startStandIn(staff) {
  // At noon, as on the real server, so that the day is open.
  jest.useFakeTimers({ now: new Date().setHours(12), advanceTimers: true });
  const { backend } = standIn.reset();
  const users = {};
  for (const { supervisorCode, role, ...fields } of staff) {
    users[fields.employeeCode] = backend.addUser({
      ...fields,
      role: role === "none" ? null : role,
      password: "first secret 1",
      supervisorId: users[supervisorCode]?.id ?? null,
    });
  }
  return {
    passwordOf: () => "first secret 1",
    closeDay: (site) => backend.closeDay({ site }),
    disable: (code) => (users[code].active = false),
    stop: () => jest.useRealTimers(),
  };
}

export const expectFields = (record, names) =>
  expect(Object.keys(record).sort()).toEqual(names.split(" ").sort());
export const expectRefusal = (call, status, code, more) =>
  expect(call).rejects.toMatchObject({ status, code, ...more });

/** `defineTests` gets the calls as `api`, `admin` once the tests run, and `signIn(code)`. */
export function describeBothApis({ real, standIn: standInCalls }, defineTests) {
  test("the stand-in has the same functions", () => {
    expect(Object.keys(standInCalls).sort()).toEqual(Object.keys(real).sort());
  });

  describe.each([
    ["the stand-in", standInCalls, startStandIn, standInAccount.postSignIn],
    ["the real server", real, startRealServer, postSignIn],
  ])("%s", (_name, api, start, sendCredentials) => {
    const admin = {};
    beforeAll(async () => Object.assign(admin, await start(STAFF)));
    beforeEach(() => {
      serverAddress.mockReturnValue(admin.url);
      setBearer(null);
    });
    afterAll(() => admin.stop());

    async function signIn(employeeCode, password = admin.passwordOf(employeeCode.toUpperCase())) {
      const session = await sendCredentials({ employeeCode, password });
      setBearer(session.token);
      return session;
    }

    defineTests({ api, admin, signIn });
  });
}
