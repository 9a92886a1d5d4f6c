import Database from "better-sqlite3";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { DatabaseUnavailable } from "../errors.js";
import { createExecutor } from "./executor.js";

const DIALECT = {
  Adapter: SqliteAdapter,
  QueryCompiler: SqliteQueryCompiler,
  Introspector: SqliteIntrospector,
};
const OUTAGE_CODE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB|PROTOCOL)/;
// Small, since photos would only wash through a larger one; the system caches the file as well.
const CACHE_KIB = 4096;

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

export function openConnection(file, { timeout, pragmas = [], cacheKib = CACHE_KIB }) {
  const handle = reportingOutage(() => new Database(file, { fileMustExist: true, timeout }));
  try {
    for (const pragma of [...pragmas, `cache_size = -${cacheKib}`]) {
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
    execute: (query) => reportingOutage(() => execute(query)),
    run: (sql) => reportingOutage(() => execute({ sql, parameters: [], statementName: sql })),
  };
}

/** A Kysely instance on whichever connection `connectionFor(query)` gives. */
export const executorOn = (connectionFor) =>
  createExecutor(DIALECT, (query) => connectionFor(query).execute(query));
