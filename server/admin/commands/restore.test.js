import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { ERROR } from "#rules";
import { accepted, refused } from "../../testing/client.js";
import { describeOnPostgres, sqliteBackend } from "../../testing/databases.js";
import { FIRST_BACKUP, FIRST_RELEASE, firstReleaseDatabase } from "../../testing/firstRelease.js";
import { freezeClock, rowsOf, startServer } from "../../testing/server.js";
import { startBackedUp } from "../testing/backedUp.js";
import { commandLine } from "../testing/oag.js";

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

test("restore refuses what is not a sound backup, and creates no database", async (t) => {
  const { file } = await startBackedUp(t);
  const env = await sqliteBackend.newDatabase(t);
  const oag = commandLine(t, env);
  const bytes = fs.readFileSync(file);
  const wordAt = bytes.indexOf("overtime");
  const older = fs.readFileSync(FIRST_BACKUP);
  const keyAt = older.lastIndexOf("guessed");
  const contents = {
    text: "employeeCode,name\n".repeat(100),
    empty: "",
    half: bytes.subarray(0, bytes.length / 2),
    holed: Buffer.from(bytes).fill(0xff, bytes.length - 3 * 4096),
    newer: bytes,
    dump: "PGDMP and more",
    "bit-changed": Buffer.from(bytes).fill("X", wordAt, wordAt + 1),
    "checksum-changed": Buffer.from(bytes).fill("X", bytes.length - 70, bytes.length - 69),
    edited: bytes,
    rebuilt: bytes,
    "older-index": Buffer.from(older).fill("X", keyAt, keyAt + 1),
  };
  for (const [name, content] of Object.entries(contents)) {
    fs.writeFileSync(path.join(oag.cwd, name), content);
  }
  const edit = (name, change) => new Database(path.join(oag.cwd, name)).exec(change).close();
  edit("newer", "INSERT INTO schemaVersions VALUES (999)");
  edit("edited", "UPDATE users SET name = 'Other'");
  edit("rebuilt", "UPDATE users SET name = 'Other'; VACUUM");

  await Promise.all([
    oag.fails("restore absent", /no such file/),
    ...["text", "empty", "half", "."].map((name) => oag.fails(`restore ${name}`, /not a usable/)),
    oag.fails("restore newer", /newer release/),
    oag.fails("restore dump", /pg_restore/),
    oag.fails("restore holed", /damaged|malformed/),
    ...["bit-changed", "checksum-changed", "edited", "rebuilt", "older-index"].map((name) =>
      oag.fails(`restore ${name}`, /is damaged|checksum/),
    ),
  ]);
  assert.equal(fs.existsSync(env.DATA_DIR), false);
});

test("a server whose folder was moved aside answers 503, and writes to neither copy", async (t) => {
  const { api, oag, operator } = await startBackedUp(t);
  const aside = { DATA_DIR: `${api.env.DATA_DIR}.old` };
  const assertRefusing = async () => {
    const calls = [api.checkIn, api.signIn, api.me, () => api.call("GET", "/health")];
    for (const call of calls) await refused(call(operator), ERROR.UNAVAILABLE);
    await assert.rejects(
      api.db.write(async () => {}),
      /Restart the server/,
    );
  };
  fs.renameSync(api.env.DATA_DIR, aside.DATA_DIR);
  await assertRefusing();
  await oag.succeeds("restore copy");
  await assertRefusing();

  const restarted = await startServer(t, sqliteBackend, { env: api.env });
  await accepted(restarted.signIn(operator));
  assert.deepEqual(await rowsOf(restarted.db, "photos"), []);
  assert.match((await oag.succeeds("log")).out, /,restore,database,backup,,.*copy/);
});

/** Every table's columns and rows, in an order that both databases share. */
async function contentOf(db) {
  const content = {};
  for (const { name, columns } of await db.read.introspection.getTables()) {
    const names = columns.map((column) => column.name).sort();
    const rows = (await rowsOf(db, name)).map((row) =>
      JSON.stringify(names.map((key) => row[key])),
    );
    content[name] = [names, ...rows.sort()];
  }
  return content;
}

describeOnPostgres("The move", (backend) => {
  async function backUpUsedDatabase(t) {
    freezeClock(t, FIRST_RELEASE.now);
    const env = await firstReleaseDatabase(t, sqliteBackend);
    const source = await startServer(t, sqliteBackend, { env });
    const operator = { token: FIRST_RELEASE.tokens.E1 };
    const { checkOut } = await accepted(source.checkOut(operator, {}, "leaving"));
    await accepted(source.photo(operator, checkOut.photoRef, { size: "small" }));
    await accepted(source.correct(operator, { date: "2026-03-03", kind: "LEAVE", reason: "Ill" }));
    await accepted(source.reply(operator, await accepted(source.file(operator)), "Any news?"));
    const oag = commandLine(t, env);
    await oag.succeeds("site set Plant --officer S2 --at 12.97,77.59");
    await oag.succeeds("backup copy");
    return { source, file: path.join(oag.cwd, "copy") };
  }

  test("copies every table, keeps every constraint, and happens only once", async (t) => {
    const { source, file } = await backUpUsedDatabase(t);
    const target = await startServer(t, backend);
    const oag = commandLine(t, target.env);
    const constraints = async () =>
      (
        await sql`SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint ORDER BY 1, 2`.execute(
          target.db.read,
        )
      ).rows;
    const before = await constraints();
    await oag.succeeds("site set Leftover");
    assert.match((await oag.succeeds(["restore", file])).err, /all match the backup/);

    const [moved, original] = await Promise.all([contentOf(target.db), contentOf(source.db)]);
    moved.changeLog = moved.changeLog.filter((row) => !row.includes('"restore"'));
    assert.deepEqual(moved, { ...original, sessions: original.sessions.slice(0, 1) });
    assert.deepEqual(await constraints(), before);
    assert.equal(fs.existsSync(target.env.DATA_DIR), false);
    await accepted(target.file(await accepted(target.signIn({ employeeCode: "E1" }))));
    await oag.fails(["restore", file], /already has accounts/);
    await oag.fails("backup copy", /pg_dump/);
  });

  test("keeps nothing if a row reads back changed", async (t) => {
    const target = await startServer(t, backend);
    await target.db.reshape((tx) =>
      sql`CREATE FUNCTION spoil() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN NEW.jpeg = set_byte(NEW.jpeg, 0, 0); RETURN NEW; END';
          CREATE TRIGGER spoil BEFORE INSERT ON photos FOR EACH ROW EXECUTE FUNCTION spoil()`.execute(
        tx,
      ),
    );
    await commandLine(t, target.env).fails(["restore", FIRST_BACKUP], /photos differs/);
    assert.deepEqual(await rowsOf(target.db, "users"), []);
  });
});
