import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { ERROR } from "#rules";
import { accepted, refused, times } from "../../testing/client.js";
import { sqliteBackend } from "../../testing/databases.js";
import { NOON_ZONE } from "../../testing/noonZone.js";
import { setSite } from "../../testing/people.js";
import { makePhoto } from "../../testing/photo.js";
import { rowsOf, startServer } from "../../testing/server.js";
import { commandLine } from "../testing/oag.js";

/** A running server with a team, and a backup of it in `file`. */
async function startBackedUp(t) {
  const api = await startServer(t, sqliteBackend);
  const oag = commandLine(t, api.env);
  const team = await api.addTeam();
  await accepted(api.file(team.operator));
  await oag.succeeds("backup copy");
  return { api, oag, ...team, file: path.join(oag.cwd, "copy") };
}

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
  await times(60, work);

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
    assert.ok(rows.length >= 60);
    assert.deepEqual(rows, (await rowsOf(api.db, table)).slice(0, rows.length));
  }
  const resolved = (await rowsOf(restored.db, "complaints")).filter((row) => row.resolvedAt);
  assert.deepEqual([count.photos, count.statusChanges], [count.attendanceDays, resolved.length]);
  await refused(restored.me(operator), ERROR.SESSION_EXPIRED);
  await accepted(restored.signIn(operator));
});

test("a server that already runs on an empty database sees the restored one", async (t) => {
  const { operator, file } = await startBackedUp(t);
  const fresh = await startServer(t, sqliteBackend);
  await refused(fresh.signIn(operator), ERROR.INVALID_CREDENTIALS);
  await commandLine(t, fresh.env).succeeds(["restore", file]);

  await refused(fresh.me(operator), ERROR.SESSION_EXPIRED);
  const session = await accepted(fresh.signIn(operator));
  await accepted(fresh.file(session));
  assert.equal((await accepted(fresh.list(session))).items.length, 2);
});

test("the log of a lost database does not leak into the restored one", async (t) => {
  const { api, operator, file } = await startBackedUp(t);
  await accepted(api.file(operator));
  const env = await sqliteBackend.newDatabase(t);
  fs.cpSync(api.env.DATA_DIR, env.DATA_DIR, { recursive: true });
  fs.rmSync(path.join(env.DATA_DIR, "oag.sqlite"));
  await commandLine(t, env).succeeds(["restore", file]);
  const { db } = await startServer(t, sqliteBackend, { env });
  assert.equal((await rowsOf(db, "complaints")).length, 1);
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

test("restore refuses what is not a sound backup, and creates no database", async (t) => {
  const { file } = await startBackedUp(t);
  const env = await sqliteBackend.newDatabase(t);
  const oag = commandLine(t, env);
  const bytes = fs.readFileSync(file);
  const contents = {
    text: "employeeCode,name\n".repeat(100),
    empty: "",
    half: bytes.subarray(0, bytes.length / 2),
    holed: Buffer.from(bytes).fill(0xff, bytes.length - 3 * 4096),
    newer: bytes,
  };
  for (const [name, content] of Object.entries(contents)) {
    fs.writeFileSync(path.join(oag.cwd, name), content);
  }
  new Database(path.join(oag.cwd, "newer")).exec("INSERT INTO schemaVersions VALUES (999)").close();

  await Promise.all([
    oag.fails("restore absent", /no such file/),
    ...["text", "empty", "half", "."].map((name) => oag.fails(`restore ${name}`, /not a usable/)),
    oag.fails("restore newer", /newer release/),
  ]);
  await oag.fails("restore holed", /damaged/);
  assert.equal(fs.existsSync(env.DATA_DIR), false);
});
