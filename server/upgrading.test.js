import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { formatOf } from "./admin/backups/sqliteCopy.js";
import { commandLine } from "./admin/testing/oag.js";
import { readSchemaVersion, SCHEMA_VERSION } from "./db/migrate.js";
import { upgradeDatabase } from "./db/open.js";
import { accepted, createClient } from "./testing/client.js";
import { describeOnEachDatabase, describeOnPostgres, sqliteBackend } from "./testing/databases.js";
import { connected, firstReleaseDatabase } from "./testing/firstRelease.js";
import { spawnServer } from "./testing/process.js";
import { rowsOf } from "./testing/server.js";

const formatIn = (env) => connected(env, readSchemaVersion);

describeOnEachDatabase("An older database", (backend) => {
  test("is left alone by commands, and by a server that cannot have its port", async (t) => {
    const env = await firstReleaseDatabase(t, backend);
    const olderServer = createServer().listen(0, "127.0.0.1");
    t.after(() => olderServer.close());
    await once(olderServer, "listening");
    const oag = commandLine(t, { ...env, HOST: "", PORT: olderServer.address().port });
    await Promise.all([
      ...["user list", "site set Plant --closes-at 20:00", "log"].map((line) =>
        oag.fails(line, /older release.*Restart the server/),
      ),
      oag.fails("serve", /already in use/),
    ]);
    assert.equal(await formatIn(env), 1);
  });

  test("is upgraded by serve, which says how far it is", async (t) => {
    const env = await firstReleaseDatabase(t, backend);
    const running = await spawnServer(env);
    t.after(() => running.stop("SIGKILL"));
    await accepted(createClient(running.url).signIn({ employeeCode: "E1" }));
    assert.match((await running.stop()).stderr, /step 3 of \d+: attendance\n.*\nUpgraded /s);
    assert.equal(await formatIn(env), SCHEMA_VERSION);
  });

  test("stays as it was if the upgrade fails late", async (t) => {
    await connected(await firstReleaseDatabase(t, backend), async (db) => {
      const days = await rowsOf(db, "attendanceDays");
      await db.reshape((tx) => sql`CREATE TABLE "writeProbe" (other text)`.execute(tx));
      await assert.rejects(upgradeDatabase(db), /^Error: Cannot upgrade .*writeProbe/);
      assert.equal(await readSchemaVersion(db), 1);
      assert.deepEqual(await rowsOf(db, "attendanceDays"), days);
    });
  });

  test("is not left with a row that refers to nothing", async (t) => {
    await connected(await firstReleaseDatabase(t, backend), async (db) => {
      const dropComplaints = (tx) => tx.deleteFrom("complaints").execute();
      await assert.rejects(db.reshape(dropComplaints), /statusChanges/);
      assert.equal((await rowsOf(db, "complaints")).length, 6);
    });
  });
});

describeOnPostgres("A long upgrade", (backend) => {
  test("outlasts the time limits of the connection and of the database", async (t) => {
    const { DATABASE_URL } = await backend.newDatabase(t);
    const env = { DATABASE_URL: `${DATABASE_URL}?options=-c%20statement_timeout=1000` };
    const wait = (executor) => sql`SELECT pg_sleep(1.3)`.execute(executor);
    const compare = (db) =>
      Promise.all([assert.rejects(wait(db.read), /unavailable/), db.reshape(wait)]);
    await connected(env, compare, 100);
  });
});

test("backup copies an older database as it is, and that copy restores", async (t) => {
  const env = await firstReleaseDatabase(t, sqliteBackend);
  const oag = commandLine(t, env);
  await oag.succeeds("backup copy");
  const file = path.join(oag.cwd, "copy");
  assert.deepEqual([await formatIn(env), await formatOf(file)], [1, 1]);

  const other = await sqliteBackend.newDatabase(t);
  await commandLine(t, other).succeeds(["restore", file]);
  assert.equal(await formatIn(other), SCHEMA_VERSION);
});
