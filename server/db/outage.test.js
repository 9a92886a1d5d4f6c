import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { accepted, refused, times } from "../testing/client.js";
import { describeOnEachDatabase, describeOnPostgres } from "../testing/databases.js";
import { makePhoto } from "../testing/photo.js";
import { holdWriteLock, raceAgainst } from "../testing/races.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";
import { SCHEMA_VERSION } from "./migrate.js";

const photo = (await makePhoto({ width: 960, height: 1280 })).toString("base64");

// Each makes the database refuse new photos as a full disk would, and then accept them again.
const FULL_DISK = {
  sqlite: ["PRAGMA max_page_count = 1", "PRAGMA max_page_count = 1000000"],
  postgres: [
    `CREATE FUNCTION no_space() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
     CREATE TRIGGER no_space AFTER INSERT ON photos EXECUTE FUNCTION no_space();
     CREATE TRIGGER no_space AFTER INSERT ON "writeProbe" EXECUTE FUNCTION no_space()`,
    "DROP FUNCTION no_space CASCADE",
  ],
};

const health = (server) => server.call("GET", "/health");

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
    await accepted(health(server));
    const release = await holdWriteLock(server.db);
    await refused(health(server), "UNAVAILABLE");
    const writes = [server.checkIn, server.file, server.signIn, server.signOut];
    await Promise.all(writes.map((write) => refused(write(operator), "UNAVAILABLE")));
    await accepted(server.me(operator));
    await release();
    await accepted(health(server));
    await accepted(server.checkIn(operator));
    assert.deepEqual(await rowsOf(server.db, "complaints"), []);
  });

  test("full: what was answered is stored, and what got 503 is not", async (t) => {
    const { server, operator } = await start(t, backend);
    const [fill, free] = FULL_DISK[backend.dialect];
    await accepted(health(server));
    await server.serverDb.write((tx) => sql.raw(fill).execute(tx));
    const punches = times(5, () => refused(server.checkIn(operator, { photo }), "UNAVAILABLE"));
    const filings = await times(5, () => server.file(operator));
    await punches;
    assert.ok(filings.every(({ status }) => status === 201 || status === 503));
    const filed = filings.filter(({ status }) => status === 201);
    assert.equal((await accepted(server.list(operator))).items.length, filed.length);
    assert.equal((await accepted(server.today(operator))).state, "NOT_STARTED");
    assert.deepEqual(await rowsOf(server.db, "photos"), []);
    await refused(health(server), "UNAVAILABLE");
    await refused(health(server), "UNAVAILABLE");

    await server.serverDb.write((tx) => sql.raw(free).execute(tx));
    await accepted(health(server));
    assert.deepEqual(await rowsOf(server.db, "writeProbe"), []);
    await accepted(server.checkIn(operator, { photo }));
  });

  test("refusing a commit: no write is answered as saved unless it is", async (t) => {
    const { server, operator } = await start(t, backend);
    const setPerson = (changes) => (tx) =>
      tx.updateTable("users").set(changes).where("id", "=", operator.id).execute();
    // This foreign key is checked only by the commit, which on SQLite the two writes share.
    const [renaming, dangling] = await Promise.allSettled([
      server.serverDb.write(setPerson({ name: "Renamed" })),
      server.serverDb.write(setPerson({ supervisorId: "nobody" })),
    ]);
    assert.match(dangling.reason?.message, /foreign key/i);
    const { name, supervisorId } = await accepted(server.me(operator));
    assert.equal(supervisorId, operator.supervisorId);
    assert.equal(name === "Renamed", renaming.status === "fulfilled");
    await accepted(server.checkIn(operator));
  });

  test("upgraded under the server: every call gets 503, and nothing is written", async (t) => {
    const { server, operator } = await start(t, backend);
    const upgrade = (tx) =>
      tx
        .insertInto("schemaVersions")
        .values({ version: SCHEMA_VERSION + 1 })
        .execute();
    await refused(
      raceAgainst(t, server, upgrade, () => server.checkIn(operator)),
      "UNAVAILABLE",
    );
    await server.db.reshape((tx) =>
      sql`ALTER TABLE sessions RENAME "tokenHash" TO token`.execute(tx),
    );
    for (const call of [server.me, server.signIn, server.file, () => health(server)]) {
      await refused(call(operator), "UNAVAILABLE");
    }
    assert.deepEqual(await rowsOf(server.db, "photos"), []);
    assert.match(server.logs.join(""), /Restart the server/);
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
    await refused(health(server), "UNAVAILABLE");
    for (const call of [server.me, server.signIn, server.checkOut, server.list]) {
      await refused(call(operator), "UNAVAILABLE");
    }

    await backend.cluster.resume();
    await accepted(health(server));
    assert.deepEqual((await accepted(server.checkOut(operator))).checkIn, checkIn);
  });

  test("or turns read-only is unhealthy until it takes writes again", async (t) => {
    const { server, operator } = await start(t, backend);
    await accepted(health(server));
    await backend.cluster.setReadOnly(true);
    try {
      await refused(health(server), "UNAVAILABLE");
      await accepted(server.me(operator));
    } finally {
      await backend.cluster.setReadOnly(false);
    }
    await accepted(health(server));
  });
});
