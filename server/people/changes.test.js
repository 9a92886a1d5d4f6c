import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ERROR, newPasswordProblem } from "#rules";
import { PlainError } from "../errors.js";
import { accepted, refused, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { rowsOf } from "../testing/server.js";
import { rehearseChanges, saveChanges } from "./changes.js";
import { makeCredential, makeCredentials, resetPassword } from "./credentials.js";
import { planChanges } from "./plan.js";
import { randomPassword } from "./randomPassword.js";
import { addPerson, asList, DETAILS, importList, startPlant } from "./testing/plant.js";

const RESOLVE = { status: "RESOLVED", remark: "Paid" };

test("random passwords pass the rule, differ, and hold nothing to misread", () => {
  const passwords = Array.from({ length: 2000 }, randomPassword);
  assert.equal(new Set(passwords).size, passwords.length);
  for (const password of passwords) {
    assert.equal(newPasswordProblem(password), null);
    assert.match(password, /^[a-hjkmnp-z][a-hjkmnp-z2-9]{11}$/);
  }
});

describeOnEachDatabase("people", (backend) => {
  test("an added person signs in, with their details trimmed and their site matched", async (t) => {
    const { api, db, s1 } = await startPlant(t, backend);
    const typed = { employeeCode: " 007 ", name: " Tést ", role: " Operator", site: " pLANT " };
    const { id, password } = await addPerson(db, { ...DETAILS, ...typed, supervisorCode: "s1" });
    const { user } = await accepted(api.signIn({ employeeCode: "007" }, password));
    const stored = { employeeCode: "007", name: "Tést", supervisorId: s1.id, active: true };
    const unset = { shift: null, weeklyOff: null, officerName: null };
    const named = { supervisorName: s1.name, passwordIsTemporary: true };
    assert.deepEqual(user, { id, ...DETAILS, ...stored, ...unset, ...named });

    const other = await addPerson(db, { ...DETAILS, employeeCode: "7", role: "none" });
    await refused(api.signIn({ employeeCode: "7" }, other.password), ERROR.NO_ROLE);
  });

  test("adding, updating and importing refuse the same details", async (t) => {
    const { db, change, changesNothing } = await startPlant(t, backend);
    await change("S2", { active: false });
    await addPerson(db, { ...DETAILS, employeeCode: "E2" });
    for (const [bad, message] of [
      [{ name: " " }, /Name is required/],
      [{ name: "x".repeat(201) }, /Name must be at most 200/],
      [{ name: "Test\nOperator" }, /Name has a line break/],
      [{ name: "T\uFFFDst" }, /Name has a garbled character/],
      [{ role: "driver", site: "New" }, /Role "driver" is unknown/],
      [{ role: "" }, /Role is required/],
      [{ department: "a\0b" }, /Department has a character that cannot be saved/],
      [{ site: "" }, /Site is required/],
      [{ shift: "8-5" }, /Shift "8-5" cannot be used.*such as 22:00-06:00/],
      [{ shift: "08:00-08:59" }, /1 to 16 hours/],
      [{ shift: "06:00-22:01" }, /1 to 16 hours/],
      [{ grace: "-1" }, /Grace "-1" must be a whole number/],
      [{ grace: "241" }, /from 0 to 240/],
      [{ weeklyOff: "S" }, /Weekly off "S" must be days/],
      [{ weeklyOff: "" }, /Weekly off "" must be days/],
      [{ joined: "2026-02-30" }, /Joined "2026-02-30" must be a date/],
      [{ supervisorCode: "" }, /Supervisor is required/],
      [{ supervisorCode: "S\0" }, /Supervisor has a character that cannot be saved/],
      [{ supervisorCode: "S9" }, /Supervisor "S9" does not exist/],
      [{ supervisorCode: "S2" }, /Supervisor "S2" is disabled/],
      [{ supervisorCode: "E2" }, /Supervisor "E2" does not have the supervisor role/],
      [{ employeeCode: "E\u200B1" }, /invisible character/],
      [{ employeeCode: "E\0" }, /cannot be saved/],
    ]) {
      await changesNothing(() => addPerson(db, { ...DETAILS, employeeCode: "N", ...bad }), message);
      await changesNothing(() => change("E1", bad), message);
      await changesNothing(() => importList(db, asList({ employeeCode: "E1", ...bad })), message);
    }
    await changesNothing(() => addPerson(db, { ...DETAILS, employeeCode: "e1" }), /already exists/);
    await changesNothing(() => change("E9", { name: "Test" }), /Nobody has the employee ID "E9"/);
    await changesNothing(() => change("S1", { supervisorCode: "s1" }), /must be somebody else/);
    await changesNothing(() => change("E1", { successorCode: "S1" }), /needs no successor/);
    const weak = { ...DETAILS, employeeCode: "N", password: "lettersonly" };
    await changesNothing(() => addPerson(db, weak), /one letter and one digit/);
  });

  test("a new supervisor takes the unresolved complaints; resolved ones stay", async (t) => {
    const { api, s1, s2, e1, change, listedFor } = await startPlant(t, backend);
    const [open, done] = await times(2, () => accepted(api.file(e1)));
    await accepted(api.setStatus(s1, done, RESOLVE));

    assert.equal((await change("E1", { supervisorCode: "S2" })).complaints.moved, 1);
    assert.deepEqual([await listedFor(s1), await listedFor(s2)], [[done.id], [open.id]]);
    assert.equal((await accepted(api.me(e1))).supervisorId, s2.id);
  });

  test("a change of role waits for the check-out or the closing, and ends sessions", async (t) => {
    const { api, e1, change, changesNothing, setClock } = await startPlant(t, backend);
    await accepted(api.checkIn(e1));
    await changesNothing(() => change("E1", { role: "supervisor" }), /E1 is checked in/);
    await change("E1", { role: "operator", name: "Test Renamed" });
    assert.equal((await accepted(api.me(e1))).name, "Test Renamed");

    setClock("2026-03-02T23:59:00Z");
    await change("E1", { role: "supervisor" });
    await refused(api.me(e1), ERROR.SESSION_EXPIRED);
    assert.equal((await accepted(api.signIn(e1))).role, "supervisor");
  });

  test("a held token learns of the disabling, and is dead after enabling", async (t) => {
    const { api, s1, e1, change } = await startPlant(t, backend);
    await change("E1", { active: false });
    await refused(api.me(e1), ERROR.ACCOUNT_DISABLED);
    await refused(api.signIn(e1), ERROR.ACCOUNT_DISABLED);
    await change("E1", { active: true });
    await refused(api.me(e1), ERROR.SESSION_EXPIRED);
    await accepted(api.signIn(e1));

    await change("S1", { active: true });
    await accepted(api.me(s1));
  });

  for (const leaving of [{ active: false }, { role: "operator" }, { role: "none" }]) {
    test(`a supervisor with duties needs a successor for ${JSON.stringify(leaving)}`, async (t) => {
      const { api, s1, s2, e1, change, changesNothing, ...plant } = await startPlant(t, backend);
      const [open, done] = await times(2, () => accepted(api.file(e1)));
      await accepted(api.setStatus(s1, done, RESOLVE));
      await change("E1", { active: false });
      await change("S2", { supervisorCode: "S1" });

      await changesNothing(() => change("S1", leaving), /operators and unresolved.*--successor/);
      await changesNothing(() => change("S1", { ...leaving, successorCode: "S1" }), /somebody/);
      await changesNothing(() => change("S1", { ...leaving, successorCode: "E1" }), /role/);
      await change("S1", { ...leaving, successorCode: "s2" });
      assert.deepEqual(await plant.listedFor(s2), [open.id]);
      assert.equal((await plant.account("E1")).supervisorId, s2.id);
      assert.equal((await plant.account("S2")).supervisorId, null);
    });
  }

  test("a promoted operator never inherits their own complaint", async (t) => {
    const { api, db, e1, s2, change, changesNothing, listedFor } = await startPlant(t, backend);
    const own = await accepted(api.file(e1));
    await change("E1", { role: "supervisor" });
    await changesNothing(() => change("S1", { active: false }), /still has unresolved complaints/);
    const ownSuccessor = { employeeCode: "S1", active: false, successorCode: "E1" };
    const naming = new RegExp(String(own.reference));
    await changesNothing(() => change("S1", ownSuccessor), naming);
    await changesNothing(() => rehearseChanges(db, [ownSuccessor]), naming);

    await change("E1", { supervisorCode: "S2" });
    await change("S1", { active: false, successorCode: "E1" });
    assert.deepEqual(await listedFor(s2), [own.id]);
  });

  test("complaints filed during a hand-over all reach the successor", async (t) => {
    const { api, s2, e1, change, listedFor } = await startPlant(t, backend);
    const filing = times(20, () => accepted(api.file(e1)));
    await accepted(api.file(e1));
    await change("S1", { active: false, successorCode: "S2" });
    await filing;
    assert.equal((await listedFor(s2)).length, 21);
  });

  test("a reset ends sessions, lifts the lockout and gives a temporary password", async (t) => {
    const { api, db, e1 } = await startPlant(t, backend);
    await times(10, () => api.signIn(e1, "wrong guess 1"));
    await refused(api.signIn(e1), ERROR.TOO_MANY_ATTEMPTS);

    const credential = await makeCredential();
    await resetPassword(db, e1, credential);
    await refused(api.me(e1), ERROR.SESSION_EXPIRED);
    await refused(api.signIn(e1), ERROR.INVALID_CREDENTIALS);
    const session = await accepted(api.signIn(e1, credential.password));
    assert.equal(session.user.passwordIsTemporary, true);
    await accepted(api.changePassword(session, credential.password, "my own choice 1"));
    assert.equal((await accepted(api.me(session))).passwordIsTemporary, false);
  });

  test("a list names every bad row by its line, and imports nobody", async (t) => {
    const { db, changesNothing } = await startPlant(t, backend);
    const list = asList(
      { employeeCode: "N1", supervisorCode: "S9" },
      { employeeCode: "N2", site: "New" },
      { employeeCode: "n2" },
      { employeeCode: "", name: "" },
      { employeeCode: "N3", problem: "It is misshapen" },
      { employeeCode: "S1", role: "none" },
    );
    const lines = [
      "Nobody was imported. Mend these rows:",
      'line 2: Supervisor "S9" does not exist',
      'line 4: Employee ID "n2" repeats line 3',
      "line 5: Employee ID is required; Name is required",
      "line 6: It is misshapen",
      "line 7: S1 still has operators: name the supervisor who takes over with " +
        "oag user update S1 --successor CODE",
    ];
    await changesNothing(() => importList(db, list), lines.join("\n"));
  });

  test("a list can replace a supervisor, whatever the order of its rows", async (t) => {
    const { api, db, e1, account } = await startPlant(t, backend);
    await accepted(api.file(e1));
    const plan = await importList(
      db,
      asList(
        { employeeCode: "S1", supervisorCode: "N1" },
        { employeeCode: "E1", supervisorCode: "n1" },
        { employeeCode: "N1", role: "supervisor" },
      ),
    );
    const { id } = await account("N1");
    assert.equal(plan.complaints.moved, 1);
    assert.equal((await accepted(api.list(e1))).items[0].supervisorId, id);
    assert.equal((await account("S1")).supervisorId, id);
  });

  test("importing again keeps passwords, supervisors, disabling and those left out", async (t) => {
    const { db, change, account } = await startPlant(t, backend);
    await change("E1", { active: false });
    const [before, leftOut] = [await account("E1"), await account("S2")];
    await importList(db, asList({ employeeCode: "e1" }));
    assert.deepEqual(await account("E1"), { ...before, name: DETAILS.name });
    assert.deepEqual(await account("S2"), leftOut);
  });

  test("a list longer than a batch is saved whole, with its supervisor last", async (t) => {
    const { db, account } = await startPlant(t, backend);
    const rows = Array.from({ length: 2100 }, (_, n) => ({ employeeCode: `N${n}` }));
    const list = asList(...rows.map((row) => ({ ...row, supervisorCode: "Z" })), {
      employeeCode: "Z",
      role: "supervisor",
    });
    const credential = await makeCredential();
    const { added } = await planChanges(db.read, list);
    await saveChanges(
      db,
      "user import",
      list,
      new Map(added.map(({ codeKey }) => [codeKey, credential])),
    );
    const { id } = await account("Z");
    const team = (await rowsOf(db, "users")).filter((user) => user.supervisorId === id);
    assert.equal(team.length, 2100);
  });

  test("someone added during the hashing stops the import, whose password would be wrong", async (t) => {
    const { db, changesNothing } = await startPlant(t, backend);
    const list = asList({ employeeCode: "N1" }, { employeeCode: "N2" });
    const credentials = await makeCredentials(await planChanges(db.read, list));
    await addPerson(db, { ...DETAILS, employeeCode: "N1" });
    await changesNothing(() => saveChanges(db, "user import", list, credentials), /meanwhile/);
  });

  test("after any changes, people and open complaints have a serving supervisor", async (t) => {
    const { api, db, e1, s2, change } = await startPlant(t, backend);
    await accepted(api.file(e1));
    await accepted(api.file(await api.addPerson({ employeeCode: "E2", supervisor: s2 })));
    const code = fc.constantFrom("S1", "S2", "E1", "E2");
    const role = fc.constantFrom("operator", "supervisor", "supervisor", "none");
    const changes = fc.record(
      { role, active: fc.boolean(), supervisorCode: code, successorCode: code },
      { requiredKeys: [] },
    );
    let saved = 0;
    for (const [who, what] of fc.sample(fc.tuple(code, changes), { seed: 11, numRuns: 400 })) {
      await change(who, what).then(
        () => saved++,
        (error) => assert.ok(error instanceof PlainError, error),
      );
      const users = await rowsOf(db, "users");
      const serving = users.filter((user) => user.active && user.role === "supervisor");
      for (const { id, supervisorId } of [...users, ...(await rowsOf(db, "complaints"))]) {
        assert.notEqual(id, supervisorId);
        assert.ok(supervisorId === null || serving.some((user) => user.id === supervisorId));
      }
    }
    assert.ok(saved > 30, `only ${saved} changes were allowed`);
  });
});
