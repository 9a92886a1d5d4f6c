import { closeSync, fdatasyncSync, fsyncSync, mkdtempSync, openSync, rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { PlainError } from "../errors.js";
import { progress } from "./output.js";

// 8 MB. Flushing in such steps keeps the server's own flushes from queueing behind gigabytes.
const PAGES_PER_STEP = 2000;
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

async function withSqlite(file, work) {
  const handle = new Database(file, { fileMustExist: true });
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

/** Replaces the content of `target` with `source` as it is now, under SQLite's own locks. */
export const copyDatabase = (source, target, afterStep) =>
  withSqlite(source, async (handle) => {
    const onProgress = progress((share) => `Copying: ${Math.floor(share * 100)}%`);
    // Outside a read transaction the copy would start again whenever the server writes.
    handle.exec("BEGIN; SELECT 1 FROM sqlite_master LIMIT 1");
    await handle.backup(target, {
      progress({ totalPages, remainingPages }) {
        afterStep?.();
        onProgress(1 - remainingPages / totalPages);
        return PAGES_PER_STEP;
      },
    });
    // The log could not be emptied meanwhile. Left to the server, that work would hold up punches.
    handle.exec("COMMIT; PRAGMA wal_checkpoint(PASSIVE)");
  });

/** Reads every page of `file`, and refuses it under the name `label` if one is damaged. */
export const checkSound = (file, label = file) =>
  withSqlite(file, (handle) => {
    const verdict = handle.pragma("quick_check(1)", { simple: true });
    if (verdict !== "ok") throw new PlainError(`${label} is damaged: ${verdict}`);
  });

/** Copies `source` to a new file that is on disk and needs no side files. */
export async function copyToNewFile(source, target) {
  const descriptor = openSync(target, "wx", 0o600);
  try {
    await copyDatabase(source, target, () => fdatasyncSync(descriptor));
    await withSqlite(target, (copy) => copy.pragma("journal_mode = DELETE"));
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Makes a rename in `folder` survive a power cut. */
export function syncFolder(folder) {
  // Windows cannot flush a folder.
  if (process.platform === "win32") return;
  const descriptor = openSync(folder, "r");
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Runs `work(folder)` in a private folder inside `parent`, which is removed even on Ctrl-C. */
export async function inScratchFolder(parent, work) {
  const folder = mkdtempSync(path.join(parent, "oag-unfinished-"));
  const remove = () => rmSync(folder, { recursive: true, force: true });
  const stop = (signal) => {
    remove();
    process.kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, stop);
  try {
    return await work(folder);
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
    remove();
  }
}
