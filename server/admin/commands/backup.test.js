import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { ERROR } from "#rules";
import { accepted, refused, times } from "../../testing/client.js";
import { sqliteBackend } from "../../testing/databases.js";
import { NOON_ZONE } from "../../testing/noonZone.js";
import { setSite } from "../../testing/people.js";
import { makePhoto } from "../../testing/photo.js";
import { rowsOf, startServer } from "../../testing/server.js";
import { inScratchFolder } from "../backups/scratchFolder.js";
import { startBackedUp } from "../testing/backedUp.js";
import { commandLine } from "../testing/oag.js";

test("a backup taken under load restores every record and photo saved before it", async (t) => {
  const api = await startServer(t, sqliteBackend);
  const oag = commandLine(t, api.env);
  await setSite(api.db, { timeZone: NOON_ZONE });
  const { supervisor, operator } = await api.addTeam();
  // Large, so that the copy takes several steps with writes between them.
  const photo = (await makePhoto({ width: 1400, height: 1400 })).toString("base64");
  async function work() {
    const person = await api.addPerson({ supervisor });
    await accepted(api.checkIn(person, { photo }));
    const complaint = await accepted(api.file(person));
    await accepted(api.setStatus(supervisor, complaint, { status: "RESOLVED", remark: "Paid" }));
  }
  await times(40, work);

  let running = true;
  const load = times(2, async () => {
    while (running) await work();
  });
  await oag.succeeds("backup copy").finally(() => (running = false));
  await load;
  const file = path.join(oag.cwd, "copy");
  assert.deepEqual(fs.readdirSync(oag.cwd), ["copy"]);
  assert.equal(fs.statSync(file).mode & 0o777, 0o600);

  const env = await sqliteBackend.newDatabase(t);
  const bytes = fs.readFileSync(file);
  const { out } = await commandLine(t, env).succeeds(["restore", file]);
  assert.ok(out.includes(env.DATA_DIR));
  assert.ok(bytes.equals(fs.readFileSync(file)));
  assert.deepEqual(fs.readdirSync(env.DATA_DIR), ["oag.sqlite"]);
  assert.equal(fs.statSync(env.DATA_DIR).mode & 0o777, 0o700);

  const restored = await startServer(t, sqliteBackend, { env });
  const count = {};
  for (const table of ["users", "attendanceDays", "photos", "statusChanges"]) {
    const rows = await rowsOf(restored.db, table);
    count[table] = rows.length;
    assert.ok(rows.length >= 40);
    assert.deepEqual(rows, (await rowsOf(api.db, table)).slice(0, rows.length));
  }
  const resolved = (await rowsOf(restored.db, "complaints")).filter((row) => row.resolvedAt);
  assert.deepEqual([count.photos, count.statusChanges], [count.attendanceDays, resolved.length]);
  await refused(restored.me(operator), ERROR.SESSION_EXPIRED);
  await accepted(restored.signIn(operator));
});

test("neither command overwrites, and a failed backup leaves no file", async (t) => {
  const { api, oag, operator, file } = await startBackedUp(t);
  const bytes = fs.readFileSync(file);
  await accepted(api.file(operator));
  await Promise.all([
    oag.fails("backup copy", /exists, and a backup never overwrites/),
    oag.fails("backup nowhere/copy", /nowhere does not exist/),
    oag.fails("backup cut-short", /disk/, { shell: 'ulimit -f 100; exec "$@"' }),
    oag.fails("restore copy", /already has accounts/),
    commandLine(t, await sqliteBackend.newDatabase(t)).fails("backup copy", /No database found/),
  ]);
  assert.deepEqual(fs.readdirSync(oag.cwd), ["copy"]);
  assert.ok(bytes.equals(fs.readFileSync(file)));
  assert.equal((await accepted(api.list(operator))).items.length, 2);
});

test("a backup succeeds when the database's own file cannot grow", async (t) => {
  const { api, oag, operator } = await startBackedUp(t);
  await accepted(api.file(operator));
  // On a full disk it is the move of the log's pages into that file that fails.
  const failing = `import Database from "${import.meta.resolve("better-sqlite3")}";
    const { pragma } = Database.prototype;
    Database.prototype.pragma = function (text, options) {
      if (text.includes("checkpoint")) throw new Database.SqliteError("disk is full", "SQLITE_FULL");
      return pragma.call(this, text, options);
    };`;
  fs.writeFileSync(path.join(oag.cwd, "full.mjs"), failing);
  await oag.succeeds("backup second", { shell: 'NODE_OPTIONS=--import=./full.mjs exec "$@"' });

  const env = await sqliteBackend.newDatabase(t);
  await commandLine(t, env).succeeds(["restore", path.join(oag.cwd, "second")]);
  const { db } = await startServer(t, sqliteBackend, { env });
  assert.equal((await rowsOf(db, "complaints")).length, 2);
});

test("a backup removes what a killed one left, and not what a running one holds", async (t) => {
  const { oag } = await startBackedUp(t);
  await inScratchFolder(oag.cwd, async (running) => {
    const killed = path.join(oag.cwd, "oag-unfinished-abc123");
    const notOurs = path.join(oag.cwd, "oag-unfinished-notes");
    for (const folder of [running, killed, notOurs]) {
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, "oag.sqlite"), "half");
    }
    assert.match((await oag.succeeds("backup second")).err, /Removed .*abc123/);
    assert.deepEqual([running, killed, notOurs].map(fs.existsSync), [true, false, true]);
  });
});
