import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { accepted, refused, times } from "../testing/client.js";
import { describeOnEachDatabase, describeOnPostgres } from "../testing/databases.js";
import { makePhoto } from "../testing/photo.js";
import { holdWriteLock } from "../testing/races.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";

const photo = (await makePhoto()).toString("base64");

// Each makes the database refuse new photos as a full disk would, and then accept them again.
const FULL_DISK = {
  sqlite: ["PRAGMA max_page_count = 1", "PRAGMA max_page_count = 1000000"],
  postgres: [
    `CREATE FUNCTION no_space() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
     CREATE TRIGGER no_space AFTER INSERT ON photos EXECUTE FUNCTION no_space()`,
    "DROP TRIGGER no_space ON photos",
  ],
};

async function start(t, backend, options) {
  freezeClock(t, "2026-03-02T08:00Z");
  const server = await startServer(t, backend, options);
  return { server, ...(await server.addTeam()) };
}

describeOnEachDatabase("A database in trouble", (backend) => {
  test("locked briefly: writes wait for it while reads go on", async (t) => {
    const { server, operator } = await start(t, backend);
    const release = await holdWriteLock(server.db);
    const filings = times(25, () => accepted(server.file(operator)));
    for (let read = 0; read < 20; read++) {
      assert.deepEqual((await accepted(server.list(operator))).items, []);
    }
    await release();
    assert.equal((await filings).length, 25);
  });

  test("locked for long: writes get 503, and work again afterwards", async (t) => {
    const { server, operator } = await start(t, backend, { waitMs: 500 });
    const release = await holdWriteLock(server.db);
    const writes = [server.checkIn, server.file, server.signIn, server.signOut];
    await Promise.all(writes.map((write) => refused(write(operator), "UNAVAILABLE")));
    await accepted(server.me(operator));
    await release();
    await accepted(server.checkIn(operator));
    assert.deepEqual(await rowsOf(server.db, "complaints"), []);
  });

  test("full: what was answered is stored, and what got 503 is not", async (t) => {
    const { server, operator } = await start(t, backend);
    const [fill, free] = FULL_DISK[backend.dialect];
    await server.serverDb.write((tx) => sql.raw(fill).execute(tx));
    const punches = times(5, () => refused(server.checkIn(operator, { photo }), "UNAVAILABLE"));
    const filings = await times(5, () => server.file(operator));
    await punches;
    assert.ok(filings.every(({ status }) => status === 201 || status === 503));
    const filed = filings.filter(({ status }) => status === 201);
    assert.equal((await accepted(server.list(operator))).items.length, filed.length);
    assert.equal((await accepted(server.today(operator))).state, "NOT_STARTED");
    assert.deepEqual(await rowsOf(server.db, "photos"), []);

    await server.serverDb.write((tx) => sql.raw(free).execute(tx));
    await accepted(server.checkIn(operator, { photo }));
  });
});

describeOnPostgres("A database that goes down", (backend) => {
  test("gives 503 everywhere, signs nobody out, and is used again when back", async (t) => {
    const { server, operator } = await start(t, backend);
    const { checkIn } = await accepted(server.checkIn(operator));
    const release = await holdWriteLock(server.serverDb);
    const inFlight = refused(server.checkOut(operator), "UNAVAILABLE");
    await backend.cluster.halt();
    await inFlight;
    await assert.rejects(release(), /The database is unavailable/);
    await refused(server.call("GET", "/health"), "UNAVAILABLE");
    for (const call of [server.me, server.signIn, server.checkOut, server.list]) {
      await refused(call(operator), "UNAVAILABLE");
    }

    await backend.cluster.resume();
    await accepted(server.call("GET", "/health"));
    assert.deepEqual((await accepted(server.checkOut(operator))).checkIn, checkIn);
  });
});
