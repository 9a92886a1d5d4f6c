import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { times } from "../testing/client.js";
import { describeOnEachDatabase, sqliteBackend } from "../testing/databases.js";
import { rowsOf, settingsFrom } from "../testing/server.js";
import { columns, prepare } from "./executor.js";
import { readSchemaVersion, SCHEMA_VERSION } from "./migrate.js";
import { connect, openDatabase } from "./open.js";
import { createSqliteFile, sqliteFile } from "./sqlite.js";

const newSettings = async (t, backend) => settingsFrom(await backend.newDatabase(t));

async function using(opening, action) {
  const db = await opening;
  try {
    return await action(db);
  } finally {
    await db.close();
  }
}

const create = (settings, action) => using(openDatabase(settings, { create: true }), action);
const addCount = (tx, subject) =>
  tx
    .insertInto("failureCounts")
    .values({ subject, failures: 1, expiresAt: 2 ** 42 })
    .execute();

describeOnEachDatabase("The database", (backend) => {
  test("is created only when asked for, and once among simultaneous starts", async (t) => {
    const settings = await newSettings(t, backend);
    await assert.rejects(openDatabase(settings), /^Error: No database found/);
    assert.equal(existsSync(settings.dataDir), false);
    const created = await times(5, () => create(settings, (db) => db.created));
    assert.deepEqual(created.sort(), [false, false, false, false, true]);
    assert.equal(await using(openDatabase(settings), readSchemaVersion), SCHEMA_VERSION);
  });

  test("from a newer release is refused untouched", async (t) => {
    const settings = await newSettings(t, backend);
    const newer = { version: SCHEMA_VERSION + 1 };
    await create(settings, (db) =>
      db.write((tx) => tx.insertInto("schemaVersions").values(newer).execute()),
    );
    const contents = () =>
      settings.databaseUrl
        ? using(connect(settings), (db) => rowsOf(db, "schemaVersions"))
        : readFileSync(sqliteFile(settings));
    const before = await contents();
    await assert.rejects(openDatabase(settings, { create: true }), /written by a newer release/);
    assert.deepEqual(await contents(), before);
  });

  test("keeps nothing of a migration that fails halfway", async (t) => {
    const settings = await newSettings(t, backend);
    createSqliteFile(settings);
    await using(connect(settings), async (db) => {
      await db.reshape((tx) => sql`CREATE TABLE complaints (other text)`.execute(tx));
      await assert.rejects(openDatabase(settings, { create: true }), /Cannot open .*complaints/);
      assert.equal(await readSchemaVersion(db), 0);
      await assert.rejects(rowsOf(db, "users"));
    });
  });

  test("rolls back a failed write alone, and hides writes until they commit", async (t) => {
    await create(await newSettings(t, backend), async (db) => {
      const writes = ["a", "b", "c"].map((subject) =>
        db.writeFor(subject, async (tx) => {
          await addCount(tx, subject);
          const visible = await rowsOf(db, "failureCounts");
          assert.ok(visible.every((row) => row.subject !== subject));
          if (subject === "b") await addCount(tx, subject);
        }),
      );
      const outcomes = (await Promise.allSettled(writes)).map(({ status }) => status);
      assert.deepEqual(outcomes, ["fulfilled", "rejected", "fulfilled"]);
      const rows = await rowsOf(db, "failureCounts");
      assert.deepEqual(rows.map(({ subject }) => subject).sort(), ["a", "c"]);
      assert.equal(rows[0].expiresAt, 2 ** 42);
    });
  });
});

test("SQLite is private to its owner, and flushes every commit after each open", async (t) => {
  const settings = await newSettings(t, sqliteBackend);
  for (const opening of ["first", "second"]) {
    await create(settings, async (db) => {
      const { rows } = await db.write((tx) => sql`PRAGMA synchronous`.execute(tx));
      assert.deepEqual(rows, [{ synchronous: 2 }], opening);
      for (const name of [".", ...readdirSync(settings.dataDir)]) {
        assert.equal(statSync(path.join(settings.dataDir, name)).mode & 0o077, 0, name);
      }
    });
  }
});

test("a file that is no database is refused untouched", async (t) => {
  const settings = await newSettings(t, sqliteBackend);
  createSqliteFile(settings);
  writeFileSync(sqliteFile(settings), "Some notes");
  await assert.rejects(openDatabase(settings, { create: true }), /Cannot open .*not a database/);
  assert.equal(readFileSync(sqliteFile(settings), "utf8"), "Some notes");
});

test("a query with a missing parameter throws, rather than erase a value", async (t) => {
  await create(await newSettings(t, sqliteBackend), async (db) => {
    const setFailures = prepare((executor) =>
      executor.updateTable("failureCounts").set(columns("failures")),
    );
    await db.write((tx) => addCount(tx, "a"));
    await assert.rejects(
      db.write((tx) => setFailures(tx, { failure: 2 })),
      /"failures" is missing/,
    );
    await db.write((tx) => setFailures(tx, { failures: 0 }));
    assert.equal((await rowsOf(db, "failureCounts"))[0].failures, 0);
  });
});
