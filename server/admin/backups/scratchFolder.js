import { closeSync, fsyncSync, mkdtempSync, openSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { note } from "../output.js";

const PREFIX = "oag-unfinished-";
const SCRATCH_NAME = new RegExp(`^${PREFIX}[a-zA-Z0-9]{6}$`);
const LOCK_NAME = "lock";
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

const remove = (folder) => rmSync(folder, { recursive: true, force: true });

/** Node has no file locks, so this borrows SQLite's. The system frees it however its holder ends. */
function lock(folder) {
  const handle = new Database(path.join(folder, LOCK_NAME), { timeout: 0 });
  try {
    return handle.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    handle.close();
    throw error;
  }
}

function removeIfAbandoned(folder) {
  try {
    // Its maker may be just about to lock it.
    if (readdirSync(folder).every((name) => name === LOCK_NAME)) return;
    lock(folder).close();
    remove(folder);
    note(`Removed ${folder}, which an interrupted run had left.`);
  } catch {
    // It is in use, or another user's.
  }
}

/**
 * Runs `work(folder)` in a private folder inside `parent`. It is removed afterwards, even on
 * Ctrl-C; after a kill or a power cut, the next run removes it.
 */
export async function inScratchFolder(parent, work) {
  for (const entry of readdirSync(parent, { withFileTypes: true })) {
    if (entry.isDirectory() && SCRATCH_NAME.test(entry.name)) {
      removeIfAbandoned(path.join(parent, entry.name));
    }
  }
  const folder = mkdtempSync(path.join(parent, PREFIX));
  const stop = (signal) => {
    remove(folder);
    process.kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, stop);
  let held;
  try {
    held = lock(folder);
    return await work(folder);
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
    held?.close();
    remove(folder);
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
