import { renameSync, rmSync } from "node:fs";
import path from "node:path";
import { hasAccounts } from "../../auth/accounts.js";
import { endAllSessions } from "../../auth/sessions.js";
import { administer } from "../../changeLog/administer.js";
import { applyMigrations, readSchemaVersion, SCHEMA_VERSION } from "../../db/migrate.js";
import { connect, failureTo, MissingDatabase, upgradeDatabase } from "../../db/open.js";
import { createDataDir, sqliteFile } from "../../db/sqlite.js";
import { PlainError } from "../../errors.js";
import { loadSettings } from "../../settings.js";
import { checkBackup } from "../backups/checkBackup.js";
import { copyToPostgres } from "../backups/postgresCopy.js";
import { inScratchFolder, syncFolder } from "../backups/scratchFolder.js";
import { copyToNewFile, withSqlite } from "../backups/sqliteCopy.js";
import { withDatabase } from "../database.js";
import { confirm, counted, note } from "../output.js";

const WAY_OUT = {
  sqlite: "Stop the server and move its folder aside, or set DATA_DIR to a new folder.",
  postgres: "Set DATABASE_URL to a newly created database.",
};

async function refuseAccounts(db, executor = db.read) {
  if ((await readSchemaVersion(db, executor)) === 0 || !(await hasAccounts(executor))) return;
  throw new PlainError(`${db.location} already has accounts. ${WAY_OUT[db.dialect]}`);
}

const refuseIfInUse = (settings) =>
  withDatabase(refuseAccounts, { settings, allowOlder: true }).catch((error) => {
    if (!(error instanceof MissingDatabase)) throw error;
  });

const finishRestore = (db, backup) =>
  administer(db, "restore", async (tx, log) => {
    // Sessions that ended after the backup was taken must not come back to life.
    await endAllSessions(tx);
    log({ subject: "database", field: "backup", to: backup });
  });

/** Runs `work(file, settings)` on a copy of the backup in the current format, kept in DATA_DIR. */
function withUpgradedCopy(backup, { dataDir }, work) {
  createDataDir({ dataDir });
  return inScratchFolder(dataDir, async (scratch) => {
    const settings = { dataDir: scratch };
    await copyToNewFile(backup, sqliteFile(settings));
    const upgrade = (db) => db.isOlder && upgradeDatabase(db, note);
    await withDatabase(upgrade, { settings, allowOlder: true });
    return work(sqliteFile(settings), settings);
  });
}

const restoreToSqlite = (backup, settings) =>
  withUpgradedCopy(backup, settings, async (copy, copySettings) => {
    await withDatabase((db) => finishRestore(db, backup), { settings: copySettings });
    // Closing empties the log too, but says nothing if the disk is full.
    await withSqlite(copy, (handle) => handle.pragma("wal_checkpoint(TRUNCATE)"));
    await refuseIfInUse(settings);
    const destination = sqliteFile(settings);
    // SQLite would replay the log of the former database into the restored one.
    for (const suffix of ["-wal", "-shm"]) rmSync(destination + suffix, { force: true });
    renameSync(copy, destination);
    syncFolder(settings.dataDir);
    return destination;
  });

async function fillPostgres(file, backup, settings) {
  const db = await connect(settings);
  try {
    const rowCount = await db.reshape(async (tx) => {
      await refuseAccounts(db, tx);
      await applyMigrations(db, tx);
      const copied = await withSqlite(file, (source) => copyToPostgres(source, tx));
      await finishRestore({ write: (work) => work(tx) }, backup);
      return copied;
    });
    note(`Read back ${counted(rowCount, "row")}, photos included: all match the backup.`);
    return db.location;
  } catch (error) {
    throw failureTo("restore to", db.location, error);
  } finally {
    await db.close();
  }
}

function restoreToPostgres(backup, settings, format) {
  const fillFrom = (file) => fillPostgres(file, backup, settings);
  return format < SCHEMA_VERSION ? withUpgradedCopy(backup, settings, fillFrom) : fillFrom(backup);
}

export async function restore(file) {
  const settings = loadSettings();
  const backup = path.resolve(file);
  await refuseIfInUse(settings);
  const format = await checkBackup(backup);
  const restoreTo = settings.databaseUrl ? restoreToPostgres : restoreToSqlite;
  const destination = await restoreTo(backup, settings, format);
  confirm(
    `Restored ${backup} to ${destination}. ` +
      "Start or restart the server. Everyone has to sign in again.",
  );
}
