import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "#rules";
import { startHousekeeping, tidyUp } from "../housekeeping.js";
import { accepted, refused, times } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { PASSWORD } from "../testing/people.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";

const START = Date.parse("2026-03-01T08:00:00Z");
const YEAR_MS = 365 * DAY_MS;

describeOnEachDatabase("A token", (backend) => {
  async function start(t) {
    const setClock = freezeClock(t, new Date(START).toISOString());
    const server = await startServer(t, backend);
    const person = await server.addPerson();
    return {
      server,
      person,
      goTo: (ms) => setClock(new Date(START + ms).toISOString()),
      /** Also waits for the renewal, which the answer does not. */
      async use(session) {
        const writes = t.mock.method(server.serverDb, "writeFor");
        await accepted(server.me(session));
        await Promise.all(writes.mock.calls.map(({ result }) => result));
        writes.mock.restore();
      },
    };
  }

  test("lasts 30 days from its last use, and is then swept", async (t) => {
    const { server, person, goTo, use } = await start(t);
    const unused = await accepted(server.signIn(person));
    goTo(30 * DAY_MS - 1);
    await use(person);
    goTo(30 * DAY_MS);
    await refused(server.me(unused), "SESSION_EXPIRED");
    await tidyUp(server.db);
    assert.equal((await rowsOf(server.db, "sessions")).length, 1);
    goTo(60 * DAY_MS - 1);
    await refused(server.me(person), "SESSION_EXPIRED");
  });

  test("lasts 180 days at most", async (t) => {
    const { server, person, goTo, use } = await start(t);
    for (let day = 20; day <= 180; day += 20) {
      goTo(day * DAY_MS - 1);
      await use(person);
    }
    goTo(180 * DAY_MS);
    await refused(server.me(person), "SESSION_EXPIRED");
  });

  test("works again once a wrong clock is put right", async (t) => {
    const { server, person, goTo, use } = await start(t);
    await tidyUp(server.db);
    for (const wrong of [YEAR_MS, -50 * YEAR_MS]) {
      goTo(wrong);
      await times(3, () => tidyUp(server.db));
      goTo(HOUR_MS);
      await tidyUp(server.db);
      await use(person);
    }
  });

  test("made under a clock set ahead is no longer-lived than any other", async (t) => {
    const { server, person, goTo } = await start(t);
    await tidyUp(server.db);
    goTo(YEAR_MS);
    const session = await accepted(server.signIn(person));
    goTo(HOUR_MS);
    await tidyUp(server.db);
    await accepted(server.me(session));
    goTo(HOUR_MS + 30 * DAY_MS);
    await refused(server.me(session), "SESSION_EXPIRED");
  });

  test("can be had after a lockout made under a clock set ahead", async (t) => {
    const { server, person, goTo } = await start(t);
    goTo(YEAR_MS);
    await times(10, () => server.signIn(person, "wrong"));
    await refused(server.signIn(person), "TOO_MANY_ATTEMPTS");
    goTo(0);
    await refused(server.signIn(person, "wrong"), "INVALID_CREDENTIALS");
    await accepted(server.signIn(person, PASSWORD));
  });

  test("is tidied by a job that logs a moved clock, also across a restart", async (t) => {
    const { server, goTo } = await start(t);
    const timers = t.mock.method(globalThis, "setInterval", () => null);
    const warnings = [];
    const log = { warn: (_, text) => warnings.push(text), error: assert.fail };
    const finishRun = startHousekeeping(server.db, log);
    await finishRun();
    goTo(YEAR_MS);
    await timers.mock.calls[0].arguments[0]();
    goTo(0);
    await startHousekeeping(server.db, log)();
    assert.deepEqual(warnings, ["The clock moved forward", "The clock moved back"]);
  });
});
