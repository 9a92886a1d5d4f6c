import { closeSync, fdatasyncSync, fsyncSync, openSync } from "node:fs";
import { readSchemaVersion } from "../../db/migrate.js";
import { executorOn, openConnection } from "../../db/sqliteConnection.js";
import { PlainError } from "../../errors.js";
import { percentProgress } from "../output.js";

// 8 MB. Flushing in such steps keeps the server's own flushes from queueing behind gigabytes.
const PAGES_PER_STEP = 2000;
const LOCK_WAIT_MS = 30_000;

function open(file) {
  try {
    return openConnection(file, { timeout: LOCK_WAIT_MS });
  } catch (error) {
    if (!error.cause?.code?.startsWith("SQLITE_IOERR_SHM")) throw error;
    // A full disk has no room for the file through which programs share a database.
    return openConnection(file, { timeout: LOCK_WAIT_MS, pragmas: ["locking_mode = EXCLUSIVE"] });
  }
}

/** Runs `work(handle, executor)` on a file of any format. */
export async function withSqlite(file, work) {
  const connection = open(file);
  try {
    return await work(
      connection.handle,
      executorOn(() => connection),
    );
  } finally {
    connection.handle.close();
  }
}

/** 0 for a file without our tables. Refuses a newer release's. */
export const formatOf = (file) =>
  withSqlite(file, (_handle, read) =>
    readSchemaVersion({ dialect: "sqlite", location: file, read }),
  );

/** Refuses `file`, under the name `label`, if the pragma `check` finds it damaged. */
export const checkSound = (file, check, label = file) =>
  withSqlite(file, (handle) => {
    const verdict = handle.pragma(`${check}(1)`, { simple: true });
    if (verdict !== "ok") throw new PlainError(`${label} is damaged: ${verdict}`);
  });

/** Copies `source` as it is now, under SQLite's own locks. */
async function copyPages(source, target, afterStep) {
  const onProgress = percentProgress("Copying");
  // Outside a read transaction the copy would start again whenever the server writes.
  source.exec("BEGIN; SELECT 1 FROM sqlite_master LIMIT 1");
  await source.backup(target, {
    progress({ totalPages, remainingPages }) {
      afterStep();
      onProgress(totalPages - remainingPages, totalPages);
      return PAGES_PER_STEP;
    },
  });
  source.exec("COMMIT");
  try {
    // The log could not be emptied meanwhile. Left to the server, that work would hold up punches.
    source.pragma("wal_checkpoint(PASSIVE)");
  } catch {
    // The copy is whole even so, and most needed when the source's disk is failing.
  }
}

/** Copies `source` to a new file that is on disk and needs no side files. */
export async function copyToNewFile(source, target) {
  const descriptor = openSync(target, "wx", 0o600);
  try {
    await withSqlite(source, (handle) =>
      copyPages(handle, target, () => fdatasyncSync(descriptor)),
    );
    await withSqlite(target, (copy) => copy.pragma("journal_mode = DELETE"));
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
