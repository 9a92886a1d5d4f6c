import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused, tally, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { PASSWORD, setPerson } from "../testing/people.js";
import { raceAgainst } from "../testing/races.js";
import { rowsOf, startServer } from "../testing/server.js";
import { hashPassword } from "../auth/passwords.js";
import { endSessions } from "../auth/sessions.js";

const NEW_PASSWORD = "battery staple 2";

describeOnEachDatabase("Signing in", (backend) => {
  test("gives a token, the role and the user", async (t) => {
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const session = await accepted(server.signIn(operator));
    const user = {
      id: operator.id,
      employeeCode: operator.employeeCode,
      name: operator.name,
      role: "operator",
      department: "Assembly",
      site: "Plant",
      supervisorId: supervisor.id,
      active: true,
      shift: null,
      weeklyOff: null,
      supervisorName: supervisor.name,
      officerName: null,
      passwordIsTemporary: false,
    };
    assert.deepEqual(session, { token: session.token, role: "operator", user });
    assert.equal(Buffer.from(session.token, "base64url").length, 32);
    assert.deepEqual(await accepted(server.me(session)), user);
  });

  test("matches the code as trimmed text in any case, and the password as typed", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson({ employeeCode: "Éa00123" });
    await server.addPerson({ employeeCode: "00123" });
    await accepted(server.signIn({ employeeCode: " e\u0301A00123 " }));
    await refused(server.signIn({ employeeCode: "123" }), "INVALID_CREDENTIALS");
    await refused(server.signIn({ employeeCode: 123 }), "INVALID_INPUT");
    await refused(server.signIn(person, `${PASSWORD} `), "INVALID_CREDENTIALS");
    await accepted(server.signIn(person, PASSWORD.replace("1", "１")));
  });

  test("names both empty fields", async (t) => {
    const server = await startServer(t, backend);
    const { fields } = await refused(server.signIn({ employeeCode: " " }, ""), "INVALID_INPUT");
    assert.deepEqual(fields, {
      employeeCode: "Employee ID is required",
      password: "Password is required",
    });
  });

  test("tells nothing about an account without its password", async (t) => {
    const server = await startServer(t, backend);
    const disabled = await server.addPerson({ active: 0 });
    const roleless = await server.addPerson({ role: null });
    for (const person of [await server.addPerson(), disabled, roleless, { employeeCode: "X" }]) {
      assert.deepEqual(await refused(server.signIn(person, "wrong"), "INVALID_CREDENTIALS"), {
        code: "INVALID_CREDENTIALS",
        message: "Invalid credentials",
        text: { key: "error.INVALID_CREDENTIALS" },
      });
    }
    await refused(server.signIn(disabled), "ACCOUNT_DISABLED");
    await refused(server.signIn(roleless), "NO_ROLE");
  });

  test("signing out ends that token only, however the empty body is labelled", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      const { token } = await accepted(server.signIn(person));
      const headers = { "content-type": type };
      assert.equal((await server.call("POST", "/auth/logout", { token, headers })).status, 204);
      await refused(server.me({ token }), "SESSION_EXPIRED");
    }
    await accepted(server.me(person));
  });

  test("a token held by a disabled account says so", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson({ active: 0 });
    await refused(server.me(person), "ACCOUNT_DISABLED");
  });

  test("a password change can be looked up, and its key never passes for a second", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const change = (from, to) => server.changePassword(person, from, to, "key");
    await refused(change("wrong 1", "second one 2"), "INVALID_INPUT");
    await refused(change(PASSWORD, PASSWORD), "INVALID_INPUT");
    assert.equal((await accepted(server.lookUp(person, "key"))).saved, false);
    await accepted(change(PASSWORD, "second one 2"));
    assert.deepEqual(await accepted(server.lookUp(person, "key")), {
      saved: true,
      kind: "password",
      record: null,
    });
    await refused(change(PASSWORD, "third one 3"), "KEY_REUSED");
    await accepted(server.signIn(person, "second one 2"));
  });

  test("a password change keeps this token and ends the others", async (t) => {
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const otherPhone = await accepted(server.signIn(operator));
    assert.equal((await server.changePassword(operator, PASSWORD, NEW_PASSWORD)).status, 204);
    await accepted(server.me(operator));
    await accepted(server.me(supervisor));
    await refused(server.me(otherPhone), "SESSION_EXPIRED");
    await refused(server.signIn(operator), "INVALID_CREDENTIALS");
    await accepted(server.signIn(operator, NEW_PASSWORD));
  });

  test("a wrong current password or a weak new one is a field error", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const badFields = async (...passwords) =>
      Object.keys(
        (await refused(server.changePassword(person, ...passwords), "INVALID_INPUT")).fields,
      );
    assert.deepEqual(await badFields("wrong", NEW_PASSWORD), ["currentPassword"]);
    for (const weak of ["short12", "no digits here", "12345678", `${"a".repeat(64)}1`]) {
      assert.deepEqual(await badFields(PASSWORD, weak), ["newPassword"]);
    }
    await accepted(server.changePassword(person, PASSWORD, "пароль123"));
  });

  test("a sign-in that races a reset or a disabling gets no token", async (t) => {
    const server = await startServer(t, backend);
    const passwordHash = await hashPassword(NEW_PASSWORD);
    for (const [changes, code] of [
      [{ passwordHash }, "INVALID_CREDENTIALS"],
      [{ active: 0 }, "ACCOUNT_DISABLED"],
      [{ role: null }, "NO_ROLE"],
    ]) {
      const person = await server.addPerson();
      const change = (tx) => setPerson(tx, person, changes).then(() => endSessions(tx, person.id));
      await refused(
        raceAgainst(t, server, change, () => server.signIn(person)),
        code,
      );
    }
    assert.deepEqual(await rowsOf(server.db, "sessions"), []);
  });

  test("sign-ins that race a password change leave no live token", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const change = accepted(server.changePassword(person, PASSWORD, NEW_PASSWORD));
    const answers = await times(9, () => server.signIn(person));
    await change;
    for (const { body } of answers) await refused(server.me(body), "SESSION_EXPIRED");
  });

  test("a password change that races a reset does not undo it", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const passwordHash = await hashPassword("from the office 3");
    const reset = (tx) =>
      setPerson(tx, person, { passwordHash }).then(() => endSessions(tx, person.id));
    const change = () => server.changePassword(person, PASSWORD, NEW_PASSWORD);
    await refused(raceAgainst(t, server, reset, change), "SESSION_EXPIRED");
    await accepted(server.signIn(person, "from the office 3"));
  });

  test("200 sign-ins at once all succeed, and a punch does not queue behind them", async (t) => {
    const server = await startServer(t, backend);
    const [person, operator] = [await server.addPerson(), await server.addPerson()];
    let answered = 0;
    const signIns = Array.from({ length: 200 }, () =>
      server.signIn(person).finally(() => answered++),
    );
    await Promise.race(signIns);
    await accepted(server.checkIn(operator));
    const answeredBeforePunch = answered;
    assert.deepEqual(tally(await Promise.all(signIns)), { 200: 200 });
    assert.ok(answeredBeforePunch < 150, `${answeredBeforePunch} sign-ins came first`);
  });

  test("logs and the database hold no secret", async (t) => {
    const server = await startServer(t, backend, { env: { LOG_LEVEL: "trace" } });
    const { operator, supervisor } = await server.addTeam();
    const { token } = await accepted(server.signIn(operator));
    await server.signIn({ employeeCode: PASSWORD }, "mistyped secret");
    await server.call("POST", "/auth/login", { raw: `{"password": "${PASSWORD}" oops` });
    await server.call("GET", `/me/${token}?token=${token}`);
    await accepted(server.changePassword({ token }, PASSWORD, NEW_PASSWORD));
    await accepted(server.checkIn({ token }));
    const complaint = await accepted(server.file({ token }));
    await accepted(
      server.setStatus(supervisor, complaint, { status: "RESOLVED", remark: "Private" }),
    );

    const tables = ["users", "sessions", "failureCounts"];
    const stored = JSON.stringify(await Promise.all(tables.map((name) => rowsOf(server.db, name))));
    const logged = server.logs.join("");
    assert.match(logged, /"route":"\/auth\/password","status":204/);
    assert.match(stored, /\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    for (const secret of [PASSWORD, NEW_PASSWORD, "mistyped secret", token]) {
      assert.ok(!(stored + logged).includes(secret), secret);
    }
    for (const text of [complaint.description, "Private", "/9j/"])
      assert.ok(!logged.includes(text));
  });
});
