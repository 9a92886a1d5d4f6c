// One suite for the stand-in API and for the real calls on the real server, so they cannot drift.
import { dayOf, shiftDay } from "@oag/rules";

import { setBearer } from "../src/api/bearer";
import * as realCalls from "../src/api/calls";
import { serverAddress } from "../src/device/serverAddress";
import * as standInCalls from "./standIns/api";
import { smallJpeg, startRealServer } from "./support/realServer";

jest.mock("../src/device/serverAddress", () => ({ serverAddress: jest.fn() }));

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

const EVIDENCE = { lat: 1, lng: 2, accuracyM: 3, address: null, mocked: false, photo: smallJpeg() };
const DRAFT = { type: "SALARY", description: " Overtime is missing " };

function startStandIn(staff) {
  // At noon, as on the real server, so that the day is open.
  jest.useFakeTimers({ now: new Date().setHours(12), advanceTimers: true });
  const { backend } = standInCalls.standIn.reset();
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

const expectFields = (record, names) =>
  expect(Object.keys(record).sort()).toEqual(names.split(" ").sort());
const expectRefusal = (call, status, code, more) =>
  expect(call).rejects.toMatchObject({ status, code, ...more });

test("the stand-in has the same functions", () => {
  expect(
    Object.keys(standInCalls)
      .filter((name) => /^(get|post)/.test(name))
      .sort(),
  ).toEqual(Object.keys(realCalls).sort());
});

describe.each([
  ["the stand-in", standInCalls, startStandIn],
  ["the real server", realCalls, startRealServer],
])("%s", (_name, api, start) => {
  let admin;
  beforeAll(async () => {
    admin = await start(STAFF);
  });
  beforeEach(() => {
    serverAddress.mockReturnValue(admin.url);
    setBearer(null);
  });
  afterAll(() => admin.stop());

  async function signIn(employeeCode, password = admin.passwordOf(employeeCode.toUpperCase())) {
    const session = await api.postSignIn({ employeeCode, password });
    setBearer(session.token);
    return session;
  }

  function list(query) {
    const today = dayOf(new Date());
    const range = { from: shiftDay(today, -2), to: shiftDay(today, 2), status: "all" };
    return api.getComplaints({ ...range, tz: "UTC", ...query });
  }

  test("signs in and out", async () => {
    const { role, user } = await signIn("e1");
    expect(role).toBe("operator");
    expectFields(user, "id employeeCode name role department site supervisorId active");
    expect(await api.getMe()).toEqual(user);
    await api.postSignOut();
    await expectRefusal(api.getMe(), 401, "SESSION_EXPIRED");
  });

  test("refuses a wrong password, no role and a disabled account", async () => {
    await expectRefusal(signIn("E1", "wrong"), 400, "INVALID_CREDENTIALS");
    await expectRefusal(signIn("N1"), 403, "NO_ROLE", { message: "Account has no role" });
    await signIn("E2");
    admin.disable("E2");
    await expectRefusal(api.getMe(), 403, "ACCOUNT_DISABLED", { message: "Account disabled" });
  });

  test("changes a password, also to itself, and ends the other sessions", async () => {
    const other = await signIn("E3");
    await signIn("E3");
    const change = (currentPassword) =>
      api.postPassword({ currentPassword, newPassword: "next secret 2" });
    const fields = { currentPassword: "Current password is wrong" };
    await expectRefusal(change("wrong"), 400, "INVALID_INPUT", { fields });
    await change(admin.passwordOf("E3"));
    await change("next secret 2");
    setBearer(other.token);
    await expectRefusal(api.getMe(), 401, "SESSION_EXPIRED");
  });

  test("takes a day through its states", async () => {
    await signIn("E4");
    const expectWrongState = (kind, state, message) =>
      expectRefusal(api.postPunch(kind, EVIDENCE), 409, "WRONG_STATE", { message, day: { state } });

    const day = await api.getToday();
    expectFields(
      day,
      "id userId date state checkIn checkOut closedAt closesAt nextDayAt missedCheckOut",
    );
    await expectWrongState("checkOut", "NOT_STARTED", "You have not checked in yet");
    await expectRefusal(api.postPunch("checkIn", { ...EVIDENCE, lat: "1" }), 400, "INVALID_INPUT");
    const { checkIn } = await api.postPunch("checkIn", EVIDENCE);
    expectFields(checkIn, "at lat lng accuracyM address mocked photoRef");
    await expectWrongState("checkIn", "IN_PROGRESS", "You have already checked in");
    expect(await api.postPunch("checkOut", EVIDENCE)).toMatchObject({
      state: "COMPLETED",
      checkIn,
    });
    await expectWrongState("checkOut", "COMPLETED", "You have already checked out");
    admin.closeDay("Site E4");
    await expectWrongState("checkIn", "CLOSED", "Attendance closed for today");
    expect(await api.getToday()).toMatchObject({ closedAt: expect.any(String), checkIn });
  });

  test("files once for a key, and pages newest first", async () => {
    await signIn("LONE");
    await expectRefusal(api.postComplaint(DRAFT, "a"), 400, "NO_SUPERVISOR");
    await signIn("E5");
    const first = await api.postComplaint(DRAFT, "a");
    expect(first).toMatchObject({ description: "Overtime is missing", status: "PENDING" });
    expectFields(
      first,
      "id operatorId operatorName operatorCode supervisorId type description status createdAt updatedAt resolvedAt",
    );
    expect(await api.postComplaint(DRAFT, "a")).toEqual(first);
    await expectRefusal(api.postComplaint({ ...DRAFT, type: "OTHER" }, "a"), 409, "KEY_REUSED");
    const second = await api.postComplaint(DRAFT, "b");

    const page = await list({ limit: 1 });
    expect(page).toMatchObject({ items: [second], olderUnresolved: 0, olderUnresolvedAt: null });
    expect(await list({ limit: 1, cursor: page.nextCursor })).toEqual({
      ...{ items: [first], nextCursor: null },
      ...{ olderUnresolved: null, olderUnresolvedAt: null },
    });
    expect(await list({ from: shiftDay(dayOf(new Date()), 2) })).toMatchObject({
      ...{ items: [], olderUnresolved: 2 },
      olderUnresolvedAt: second.createdAt,
    });
    await expectRefusal(list({ from: "2000-01-01" }), 400, "INVALID_INPUT");
  });

  test("moves a complaint on, for its own supervisor only", async () => {
    await signIn("E6");
    const { id, updatedAt } = await api.postComplaint(DRAFT, "a");
    const change = (status, more) => api.postStatus(id, { status, remark: null, ...more });
    await expectRefusal(change("IN_PROGRESS"), 403, "WRONG_ROLE");
    await signIn("S2");
    await expectRefusal(api.getComplaint(id), 404, "NOT_FOUND");
    await expectRefusal(change("IN_PROGRESS"), 404, "NOT_FOUND");

    await signIn("S1");
    await expectRefusal(change("RESOLVED"), 400, "INVALID_INPUT");
    const complaint = await change("IN_PROGRESS", { expectedStatus: "PENDING" });
    expectFields(complaint.history[0], "id complaintId from to remark byUserId byName at");
    expect(complaint.history[0].at).toBe(complaint.updatedAt);
    expect(complaint.updatedAt > updatedAt).toBe(true);
    const stale = change("ACKNOWLEDGED", { expectedStatus: "PENDING" });
    await expectRefusal(stale, 409, "STATUS_CONFLICT", { complaint });
    await change("RESOLVED", { remark: "Paid" });
    await expectRefusal(change("PENDING"), 409, "STATUS_CONFLICT");
    expect((await list({ status: "resolved" })).items.map((item) => item.id)).toEqual([id]);
  });
});
