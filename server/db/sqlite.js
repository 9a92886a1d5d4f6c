import { chmodSync, existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { DatabaseUnavailable, PlainError } from "../errors.js";
import { createExecutor } from "./executor.js";
import { createWriteQueue } from "./groupCommit.js";

const DIALECT = {
  Adapter: SqliteAdapter,
  QueryCompiler: SqliteQueryCompiler,
  Introspector: SqliteIntrospector,
};
const OUTAGE_CODE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB|PROTOCOL)/;
// Small, since photos would only wash through a larger one; the system caches the file as well.
const CACHE_KIB = 4096;
const CHECKPOINT_PAGES = 2000;
const WAL_KEPT_BYTES = 64 * 1024 * 1024;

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

function reportingOutage(action) {
  try {
    return action();
  } catch (error) {
    throw OUTAGE_CODE.test(error.code) ? new DatabaseUnavailable(error) : error;
  }
}

function prepareStatement(handle, sql) {
  const statement = handle.prepare(sql);
  if (!statement.reader) {
    return (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
  }
  // Rows are fetched as arrays, since the driver takes twice as long to make objects of them.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blankRow = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blankRow };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  }
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

function openConnection(file, { timeout, pragmas }) {
  const handle = reportingOutage(() => new Database(file, { fileMustExist: true, timeout }));
  try {
    for (const pragma of [`cache_size = -${CACHE_KIB}`, ...pragmas]) {
      reportingOutage(() => handle.pragma(pragma));
    }
  } catch (error) {
    handle.close();
    throw error;
  }
  const statements = new Map();

  function execute({ sql, parameters, statementName }) {
    const statement = statements.get(statementName) ?? prepareStatement(handle, sql);
    if (statementName) statements.set(statementName, statement);
    return statement(parameters);
  }

  return {
    handle,
    executor: createExecutor(DIALECT, (query) => reportingOutage(() => execute(query))),
    run: (sql) => reportingOutage(() => execute({ sql, parameters: [], statementName: sql })),
  };
}

/** Opened by the first write, so that a database which is only looked at stays untouched. */
function createWriter(file) {
  let connection;
  return {
    get executor() {
      return connection.executor;
    },
    run: (sql) => connection.run(sql),
    inTransaction: () => connection.handle.inTransaction,
    close: () => connection?.handle.close(),
    tryBegin() {
      try {
        connection ??= openConnection(file, {
          // SQLite's own waiting would stop the event loop; the write queue waits instead.
          timeout: 0,
          pragmas: [
            "journal_mode = WAL",
            "synchronous = FULL",
            "fullfsync = ON",
            "foreign_keys = ON",
            // Savepoints keep their undo pages here rather than in a file.
            "temp_store = MEMORY",
            // Fewer checkpoints, each copying a busy page once however often it changed.
            `wal_autocheckpoint = ${CHECKPOINT_PAGES}`,
            `journal_size_limit = ${WAL_KEPT_BYTES}`,
          ],
        });
        connection.run("BEGIN IMMEDIATE");
        return true;
      } catch (error) {
        if (error.cause?.code?.startsWith("SQLITE_BUSY")) return false;
        throw error;
      }
    },
  };
}

export function connectSqlite(file, waitMs) {
  // With a write-ahead log a reader waits only while another program opens or repairs the file.
  const reader = openConnection(file, { timeout: waitMs, pragmas: ["query_only = ON"] });
  const writer = createWriter(file);
  const queue = createWriteQueue(writer, waitMs);
  return {
    dialect: "sqlite",
    location: file,
    read: reader.executor,
    write: queue.write,
    writeFor: (_subject, work) => queue.write(work),
    async close() {
      await queue.idle();
      reader.handle.close();
      writer.close();
    },
  };
}
