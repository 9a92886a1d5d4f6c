import { chmodSync, existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { SelectQueryNode, sql } from "kysely";
import { PlainError } from "../errors.js";
import { createWriteQueue } from "./groupCommit.js";
import { databaseChanged, READ_VERSION, requireCurrentFormat } from "./migrate.js";
import { executorOn, openConnection } from "./sqliteConnection.js";

const CHECKPOINT_PAGES = 2000;
const WAL_KEPT_BYTES = 64 * 1024 * 1024;

const DURABLE = [
  "journal_mode = WAL",
  "synchronous = FULL",
  "fullfsync = ON",
  // Fewer checkpoints, each copying a busy page once however often it changed.
  `wal_autocheckpoint = ${CHECKPOINT_PAGES}`,
  `journal_size_limit = ${WAL_KEPT_BYTES}`,
];
const FOR_WRITES = {
  pragmas: [
    ...DURABLE,
    "foreign_keys = ON",
    // Savepoints keep their undo pages here rather than in a file.
    "temp_store = MEMORY",
    // A removed photo would otherwise stay in the file's free pages, and in each backup of it.
    "secure_delete = ON",
  ],
  // Room for the accounts and sessions of a large workforce, which every request reads.
  cacheKib: 8 * 1024,
};
// A table that others refer to can be rebuilt only while foreign keys are off.
const FOR_RESHAPING = { pragmas: [...DURABLE, "foreign_keys = OFF"], cacheKib: 64 * 1024 };

export const sqliteFile = (settings) => path.join(settings.dataDir, "oag.sqlite");

/** Makes the data folder, for its owner only. A folder that already holds files keeps its mode. */
export function createDataDir({ dataDir }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (readdirSync(dataDir).length === 0) chmodSync(dataDir, 0o700);
}

export function createSqliteFile(settings) {
  const file = sqliteFile(settings);
  if (existsSync(file)) return;
  try {
    createDataDir(settings);
    // SQLite gives its side files the mode of this one.
    writeFileSync(file, "", { flag: "a", mode: 0o600 });
  } catch (error) {
    throw new PlainError(`Cannot create the database in DATA_DIR: ${error.message}`);
  }
}

/** Tells a file from another that has taken its name. Undefined if there is none. */
function identityOf(file) {
  const stats = statSync(file, { bigint: true, throwIfNoEntry: false });
  return stats && `${stats.dev}:${stats.ino}`;
}

/**
 * Opened by the first write, so that a database which is only looked at stays untouched.
 * `check` may refuse a transaction by throwing.
 */
function createWriter(file, options, check) {
  let connection;
  return {
    executor: executorOn(() => connection),
    run: (text) => connection.run(text),
    ifIdle: () => (connection?.handle.inTransaction ? undefined : connection),
    inTransaction: () => connection.handle.inTransaction,
    close() {
      connection?.handle.close();
      connection = undefined;
    },
    tryBegin() {
      try {
        // Or this could open, and keep, another file that has taken the name.
        if (!connection) check?.();
        // SQLite's own waiting would stop the event loop; the write queue waits instead.
        connection ??= openConnection(file, { ...options, timeout: 0 });
        connection.run("BEGIN IMMEDIATE");
        check?.();
        return true;
      } catch (error) {
        if (connection?.handle.inTransaction) connection.run("ROLLBACK");
        if (error.cause?.code?.startsWith("SQLITE_BUSY")) return false;
        throw error;
      }
    },
  };
}

async function reshape(file, waitMs, work) {
  const writer = createWriter(file, FOR_RESHAPING);
  const queue = createWriteQueue(writer, waitMs);
  try {
    return await queue.write(async (tx) => {
      const result = await work(tx);
      const { rows } = await sql`SELECT * FROM pragma_foreign_key_check LIMIT 1`.execute(tx);
      if (rows.length === 0) return result;
      throw new Error(`a row of ${rows[0].table} refers to a missing row of ${rows[0].parent}`);
    });
  } finally {
    await queue.idle();
    writer.close();
  }
}

export function connectSqlite(file, waitMs) {
  // With a write-ahead log a reader waits only while another program opens or repairs the file.
  const openReader = () => openConnection(file, { timeout: waitMs, pragmas: ["query_only = ON"] });
  let identity = identityOf(file);
  let reader = openReader();
  const writer = createWriter(file, FOR_WRITES, requireUnchanged);
  const queue = createWriteQueue(writer, waitMs);

  // A commit empties the page cache of every connection but its own, so that one reads when it can.
  const readerFor = ({ query }) => (SelectQueryNode.is(query) && writer.ifIdle()) || reader;

  function requireUnchanged() {
    if (identityOf(file) !== identity) throw databaseChanged();
    requireCurrentFormat(reader.run(READ_VERSION).rows[0].version);
  }

  const isEmptyAndReplaced = () =>
    ![identity, undefined].includes(identityOf(file)) &&
    reader.run("SELECT 1 FROM users LIMIT 1").rows.length === 0;

  /** A server that was started before the restore, as on a new machine, has nothing to lose. */
  async function followRestore() {
    await queue.idle();
    if (!isEmptyAndReplaced()) return;
    const former = reader;
    [identity, reader] = [identityOf(file), openReader()];
    former.handle.close();
    writer.close();
  }

  return {
    dialect: "sqlite",
    location: file,
    read: executorOn(readerFor),
    write: queue.write,
    writeFor: (_subject, work) => queue.write(work),
    reshape: (work) => reshape(file, waitMs, work),
    async requireUnchanged() {
      try {
        requireUnchanged();
      } catch {
        if (isEmptyAndReplaced()) await followRestore();
        requireUnchanged();
      }
    },
    async close() {
      await queue.idle();
      reader.handle.close();
      writer.close();
    },
  };
}
