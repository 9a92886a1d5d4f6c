import { setBearer } from "../../src/api/bearer";
import * as real from "../../src/api/calls/account";
import * as standIn from "../standIns/calls/account";
import { describeBothApis, expectFields, expectRefusal } from "../support/bothApis";

const PROFILE_FIELDS =
  "id employeeCode name role department site supervisorId active shift weeklyOff supervisorName officerName passwordIsTemporary";

describeBothApis({ real, standIn }, ({ api, admin, signIn }) => {
  test("signs in and out", async () => {
    const { role, user } = await signIn("e1");
    expect(role).toBe("operator");
    expectFields(user, PROFILE_FIELDS);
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

  test("changes a password once for a key, and ends the other sessions", async () => {
    const other = await signIn("E3");
    await signIn("E3");
    const change = (currentPassword) =>
      api.postPassword({ currentPassword, newPassword: "next secret 2" }, "a");
    const fields = { currentPassword: { key: "currentPassword.wrong" } };
    await expectRefusal(change("wrong"), 400, "INVALID_INPUT", { fields });
    expect(await api.getSubmission("a")).toEqual({ saved: false, kind: null, record: null });
    await change(admin.passwordOf("E3"));
    expect(await api.getSubmission("a")).toEqual({ saved: true, kind: "password", record: null });
    await expectRefusal(change(admin.passwordOf("E3")), 409, "KEY_REUSED");
    setBearer(other.token);
    await expectRefusal(api.getMe(), 401, "SESSION_EXPIRED");
  });

  test("has an empty inbox at first", async () => {
    await signIn("E1");
    expect(await api.getInbox()).toEqual({
      unreadComplaints: 0,
      overdueComplaints: 0,
      pendingCorrections: 0,
    });
  });
});
