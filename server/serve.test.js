import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { accepted, createClient, DRAFT, refused, tally, times } from "./testing/client.js";
import { describeOnEachDatabase, describeOnPostgres, sqliteBackend } from "./testing/databases.js";
import { NOON_ZONE } from "./testing/noonZone.js";
import { setSite } from "./testing/people.js";
import { makePhoto } from "./testing/photo.js";
import { freePort } from "./testing/postgres.js";
import { OAG, spawnNode, spawnServer } from "./testing/process.js";
import { openSocket, postHead } from "./testing/races.js";
import { freezeClock, rowsOf, startServer } from "./testing/server.js";

const jpeg = await makePhoto();
const photo = jpeg.toString("base64");

async function launch(t, env, options) {
  const child = await spawnServer(env, options);
  t.after(() => child.stop("SIGKILL"));
  return { ...child, ...createClient(child.url) };
}

/** A database with operators at a site that is far from its closing time. */
async function staffed(t, backend, count) {
  const server = await startServer(t, backend);
  await setSite(server.db, { timeZone: NOON_ZONE });
  return { server, operators: await times(count, () => server.addPerson()) };
}

async function expectStartUpFailure(env, message) {
  const { code, stderr } = await spawnNode([OAG, "serve"], env).exited;
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.equal(stderr.trim().split("\n").length, 1, stderr);
  assert.doesNotMatch(stderr, /secret/);
}

describeOnEachDatabase("The server process", (backend) => {
  test("creates its database, and says how to add the first accounts", async (t) => {
    const running = await launch(t, await backend.newDatabase(t));
    await accepted(running.call("GET", "/health"));
    const { code, stdout, stderr } = await running.stop();
    assert.equal(code, 0);
    assert.match(stderr, /Created a new database/);
    assert.match(stdout, /user add .*--role supervisor.*\n.*user add .*--role operator/);
  });

  test("finishes a request in flight on SIGTERM", async (t) => {
    const server = await startServer(t, backend);
    const { operator } = await server.addTeam();
    const running = await launch(t, server.env);
    const body = JSON.stringify(DRAFT);
    const { socket, closed } = await openSocket(running.url);
    const headers = { Authorization: `Bearer ${operator.token}`, "Content-Length": body.length };
    socket.write(postHead("/complaints", { ...headers, Expect: "100-continue" }));
    await once(socket, "data");

    const exited = running.stop("SIGTERM");
    const isListening = () => running.call("GET", "/health").then(Boolean, () => false);
    while (await isListening()) await sleep(10);
    socket.write(body);
    assert.match(await closed, /HTTP\/1.1 201/);
    assert.equal((await exited).code, 0);
  });

  test("killed in mid-rush, has lost no punch that it answered", async (t) => {
    const { server, operators } = await staffed(t, backend, 120);
    const running = await launch(t, server.env);
    const answered = [];
    const queue = [...operators];
    await times(16, async () => {
      for (let operator; (operator = queue.pop());) {
        const answer = await running.checkIn(operator, { photo }).catch(() => null);
        if (answer && answered.push([operator, answer.body]) === 40) running.stop("SIGKILL");
      }
    });
    assert.ok(answered.length >= 40 && answered.length < operators.length);

    const restarted = await launch(t, server.env);
    for (const [operator, day] of answered) {
      assert.deepEqual((await accepted(restarted.today(operator))).checkIn, day.checkIn);
    }
    const photos = await rowsOf(server.db, "photos");
    assert.equal(photos.length, (await rowsOf(server.db, "attendanceDays")).length);
    assert.ok(photos.every((row) => row.jpeg.equals(jpeg)));
  });

  test("closes at start-up the days that it missed", async (t) => {
    freezeClock(t, "2020-03-02T08:00Z");
    const server = await startServer(t, backend);
    await accepted(server.checkIn(await server.addPerson()));
    await (await launch(t, server.env)).stop();
    const [{ closedAt }] = await rowsOf(server.db, "attendanceDays");
    assert.equal(closedAt, Date.parse("2020-03-02T23:59Z"));
  });
});

describeOnPostgres("A server whose database has stopped answering", (backend) => {
  test("still ends on SIGTERM", async (t) => {
    const running = await launch(t, await backend.newDatabase(t));
    await times(4, () => accepted(running.call("GET", "/health")));
    t.after(await backend.cluster.pause());
    assert.equal((await running.stop("SIGTERM")).code, 0);
  });
});

test("when the disk refuses a commit, only stored punches are answered as stored", async (t) => {
  const { server, operators } = await staffed(t, sqliteBackend, 60);
  const running = await launch(t, server.env, { limits: "ulimit -f 3000" });
  const answers = [];
  while (operators.length > 0) {
    const group = operators.splice(0, 4);
    answers.push(...(await Promise.all(group.map((person) => running.checkIn(person, { photo })))));
    await accepted(running.me(group[0]));
  }
  await refused(running.call("GET", "/health"), "UNAVAILABLE");
  const counts = tally(answers);
  assert.deepEqual(Object.keys(counts), ["200", "503"]);
  for (const table of ["photos", "attendanceDays"]) {
    assert.equal((await rowsOf(server.db, table)).length, counts[200]);
  }
});

test("start-up stops with one line for a taken port or a bad setting", async (t) => {
  const { env, url } = await startServer(t, sqliteBackend);
  await expectStartUpFailure({ ...env, PORT: new URL(url).port }, /Port \d+ .* already in use/);
  await expectStartUpFailure({ ...env, PORT: "http" }, /PORT must be a number/);
  await expectStartUpFailure({ DATA_DIR: `${OAG}/data` }, /Cannot create the database in DATA_DIR/);
});

test("an unreachable PostgreSQL stops start-up, with no fall-back to SQLite", async (t) => {
  const { DATA_DIR } = await sqliteBackend.newDatabase(t);
  const DATABASE_URL = `postgres://oag:secret@127.0.0.1:${await freePort()}/oag`;
  await expectStartUpFailure({ DATA_DIR, DATABASE_URL }, /Cannot open PostgreSQL .*ECONNREFUSED/);
  assert.equal(existsSync(DATA_DIR), false);
});
