import assert from "node:assert/strict";
import { test } from "node:test";
import { tidyUp } from "../housekeeping.js";
import { accepted, refused, tally, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { PASSWORD } from "../testing/people.js";
import { raceAgainst } from "../testing/races.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";
import { clearThrottle, countFailure } from "./throttle.js";

const guess = (server, person, count) => times(count, () => server.signIn(person, "wrong"));

async function countFailures(tx, count, attemptNumber) {
  for (let index = 0; index < count; index++) await countFailure(tx, attemptNumber(index));
}

const failFrom = (server, address, count) =>
  server.db.write((tx) =>
    countFailures(tx, count, (index) => ({ employeeCode: `X${index}`, address })),
  );

describeOnEachDatabase("The sign-in throttle", (backend) => {
  test("locks a code for 15 minutes from the tenth failure, and keeps its tokens", async (t) => {
    const setClock = freezeClock(t, "2026-03-01T07:50:00Z");
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    await guess(server, person, 9);
    setClock("2026-03-01T08:00:00Z");
    await refused(server.signIn({ employeeCode: person.codeKey }, "wrong"), "INVALID_CREDENTIALS");

    const { status, headers, body } = await server.signIn(person);
    assert.deepEqual(
      [status, headers.get("retry-after"), body.message],
      [429, "900", "Too many attempts. Try again in 15 minutes."],
    );
    await accepted(server.me(person));
    await accepted(server.signIn(await server.addPerson()));

    setClock("2026-03-01T08:14:59Z");
    assert.match((await refused(server.signIn(person), "TOO_MANY_ATTEMPTS")).message, /1 minute\./);
    setClock("2026-03-01T08:15:00Z");
    assert.deepEqual(tally(await guess(server, person, 9)), { 400: 9 });
    await accepted(server.signIn(person));
  });

  test("success and an administrator both reset the count", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    await guess(server, person, 9);
    await accepted(server.signIn(person));
    assert.deepEqual(tally(await guess(server, person, 10)), { 400: 10 });
    await server.db.write((tx) => clearThrottle(tx, person.employeeCode));
    await accepted(server.signIn(person));
  });

  test("parallel guesses at two servers get ten verdicts, for unknown codes too", async (t) => {
    const first = await startServer(t, backend);
    const second = await startServer(t, backend, { env: first.env });
    for (const person of [await first.addPerson(), { employeeCode: "NOBODY" }]) {
      const answers = await Promise.all([guess(first, person, 12), guess(second, person, 12)]);
      assert.deepEqual(tally(answers.flat()), { 400: 10, 429: 14 });
      const restarted = await startServer(t, backend, { env: first.env });
      await refused(restarted.signIn(person), "TOO_MANY_ATTEMPTS");
    }
  });

  test("a right guess that was hashed alongside ten wrong ones learns nothing", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const tenWrong = (tx) => countFailures(tx, 10, () => ({ ...person, address: "192.0.2.1" }));
    await refused(
      raceAgainst(t, server, tenWrong, () => server.signIn(person)),
      "TOO_MANY_ATTEMPTS",
    );
  });

  test("guesses that finish together share the one verdict that is left", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const nineWrong = (tx) => countFailures(tx, 9, () => ({ ...person, address: "192.0.2.1" }));
    const answers = await raceAgainst(t, server, nineWrong, () => guess(server, person, 8), {
      writes: 8,
    });
    assert.deepEqual(tally(answers), { 400: 1, 429: 7 });
  });

  test("wrong current passwords count", async (t) => {
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    const answers = await times(11, () => server.changePassword(person, "wrong", "new password 1"));
    assert.deepEqual(tally(answers), { 400: 10, 429: 1 });
    await refused(server.signIn(person), "TOO_MANY_ATTEMPTS");
    await refused(server.changePassword(person, PASSWORD, "new password 1"), "TOO_MANY_ATTEMPTS");
  });

  test("an address gets 1,000 failures in 15 minutes, and successes are free", async (t) => {
    const setClock = freezeClock(t, "2026-03-01T08:00:00Z");
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    await failFrom(server, "127.0.0.1", 999);
    setClock("2026-03-01T08:10:00Z");
    await times(3, () => accepted(server.signIn(person)));
    await refused(server.signIn(person, "wrong"), "INVALID_CREDENTIALS");
    await refused(server.signIn(person), "TOO_MANY_ATTEMPTS");
    const forged = { "x-forwarded-for": "192.0.2.1" };
    await refused(server.signIn(person, PASSWORD, forged), "TOO_MANY_ATTEMPTS");

    setClock("2026-03-01T08:15:00Z");
    await accepted(server.signIn(person));
    await tidyUp(server.db);
    assert.deepEqual(await rowsOf(server.db, "failureCounts"), []);
  });

  test("behind a trusted proxy, the address is the one that the proxy saw", async (t) => {
    const server = await startServer(t, backend, { env: { TRUST_PROXY: "127.0.0.1" } });
    const person = await server.addPerson();
    const from = (chain) => server.signIn(person, PASSWORD, { "x-forwarded-for": chain });
    await failFrom(server, "192.0.2.1", 1000);
    await refused(from("192.0.2.2, 192.0.2.1"), "TOO_MANY_ATTEMPTS");
    await accepted(from("192.0.2.2"));
  });
});
