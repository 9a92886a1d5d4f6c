import { existsSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { hasAccounts } from "../../auth/accounts.js";
import { readSchemaVersion } from "../../db/migrate.js";
import { connectSqlite, createDataDir, sqliteFile } from "../../db/sqlite.js";
import { DatabaseUnavailable, PlainError } from "../../errors.js";
import { loadSettings } from "../../settings.js";
import { beforeCreating, withDatabase } from "../database.js";
import { confirm } from "../output.js";
import {
  checkSound,
  copyDatabase,
  copyToNewFile,
  inScratchFolder,
  syncFolder,
} from "../sqliteCopy.js";

const LOCK_WAIT_MS = 5000;

function sqliteSettings() {
  const settings = loadSettings();
  if (!settings.databaseUrl) return settings;
  throw new PlainError(
    "DATABASE_URL is set, so the data is in PostgreSQL. " +
      "Back it up with pg_dump, and restore it with pg_restore.",
  );
}

export async function backUp(file) {
  const settings = sqliteSettings();
  const target = path.resolve(file);
  const folder = path.dirname(target);
  if (existsSync(target)) throw new PlainError(`${target} exists, and a backup never overwrites`);
  if (!existsSync(folder)) throw new PlainError(`The folder ${folder} does not exist`);
  const source = await withDatabase((db) => db.location, { settings });

  await inScratchFolder(folder, async (scratch) => {
    const copy = path.join(scratch, path.basename(target));
    await copyToNewFile(source, copy);
    await checkSound(copy, source);
    // Claims the name, which a rename alone would take from a file that appeared meanwhile.
    writeFileSync(target, "", { flag: "wx" });
    renameSync(copy, target);
  });
  syncFolder(folder);
  confirm(`Backed up ${source} to ${target} (${(statSync(target).size / 1e6).toFixed(1)} MB).`);
}

async function checkIsBackup(file) {
  const notBackup = (why) => new PlainError(`${file} is not a usable backup: ${why}`);
  if (!statSync(file).isFile()) throw notBackup("it is not a file");
  let db;
  try {
    db = connectSqlite(file, LOCK_WAIT_MS);
    if ((await readSchemaVersion(db)) === 0) throw notBackup("it holds none of our tables");
  } catch (error) {
    throw error instanceof DatabaseUnavailable ? notBackup(error.cause.message) : error;
  } finally {
    await db?.close();
  }
}

const refuseIfInUse = (destination) =>
  beforeCreating(async (executor) => {
    if (!executor || !(await hasAccounts(executor))) return;
    throw new PlainError(
      `${destination} already has accounts. Stop the server and move its folder aside, ` +
        "or set DATA_DIR to a new folder.",
    );
  });

async function putInPlace(staged, destination) {
  // A running server may have this one open, and must see the new content.
  if (existsSync(destination)) return copyDatabase(staged, destination);
  // SQLite would replay the log of a lost database into the restored one.
  for (const suffix of ["-wal", "-shm"]) rmSync(destination + suffix, { force: true });
  renameSync(staged, destination);
  return syncFolder(path.dirname(destination));
}

export async function restore(file) {
  const settings = sqliteSettings();
  const source = path.resolve(file);
  const destination = sqliteFile(settings);
  await checkIsBackup(source);
  await refuseIfInUse(destination);
  await checkSound(source);

  createDataDir(settings);
  await inScratchFolder(settings.dataDir, async (dataDir) => {
    const staging = { ...settings, dataDir };
    await copyToNewFile(source, sqliteFile(staging));
    // Sessions that ended after the backup was taken must not come back to life.
    const endAllSessions = (db) => db.write((tx) => tx.deleteFrom("sessions").execute());
    await withDatabase(endAllSessions, { settings: staging });
    await refuseIfInUse(destination);
    await putInPlace(sqliteFile(staging), destination);
  });
  confirm(`Restored ${source} to ${destination}. Everyone has to sign in again.`);
}
