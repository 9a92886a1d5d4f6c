// Copies whatever tables the SQLite file has, so a new table needs no change here.
import { createHash } from "node:crypto";
import { sql } from "kysely";
import { PlainError } from "../../errors.js";
import { counted, progress } from "../output.js";

// A statement takes 65,535 parameters at most.
const BATCH_VALUES = 10_000;
const BATCH_BYTES = 2 * 1024 * 1024;

const sizeOf = (row) => row.reduce((sum, value) => sum + (value?.length ?? 8), 0);

/** A digest of rows that does not depend on their order, in which the databases differ. */
class Tally {
  count = 0;
  sum = 0n;

  add(row) {
    const hash = createHash("sha256");
    for (const value of row) {
      if (Buffer.isBuffer(value)) hash.update(`${value.length}:`).update(value);
      else hash.update(`${JSON.stringify(value)},`);
    }
    this.count++;
    this.sum += BigInt(`0x${hash.digest("hex")}`);
  }
}

function tablesOf(source) {
  const names = (query, ...parameters) => source.prepare(query).pluck().all(parameters);
  return names(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  ).map((name) => ({ name, columns: names("SELECT name FROM pragma_table_info(?)", name) }));
}

const selectAll = (tx, { name, columns }) => tx.selectFrom(name).select(columns);

function* batchesOfRows(source, query) {
  let [rows, bytes] = [[], 0];
  for (const row of source.prepare(query.compile().sql).raw().iterate()) {
    rows.push(row);
    bytes += sizeOf(row);
    if (bytes < BATCH_BYTES && rows.length * row.length < BATCH_VALUES) continue;
    yield rows;
    [rows, bytes] = [[], 0];
  }
  if (rows.length > 0) yield rows;
}

async function copyTable(source, tx, table, onProgress) {
  const { name, columns } = table;
  const sent = new Tally();
  const toRecord = (row) => Object.fromEntries(columns.map((column, at) => [column, row[at]]));
  let largestRowBytes = 0;
  for (const rows of batchesOfRows(source, selectAll(tx, table))) {
    await tx.insertInto(name).values(rows.map(toRecord)).execute();
    for (const row of rows) {
      sent.add(row);
      largestRowBytes = Math.max(largestRowBytes, sizeOf(row));
    }
    onProgress("Copying", name, sent.count);
  }
  return {
    sent,
    rowsPerFetch: Math.ceil(Math.min(BATCH_BYTES / largestRowBytes, BATCH_VALUES / columns.length)),
  };
}

async function readBack(tx, table, rowsPerFetch, onProgress) {
  const stored = new Tally();
  await sql`DECLARE copied NO SCROLL CURSOR FOR ${selectAll(tx, table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql`FETCH ${sql.lit(rowsPerFetch)} FROM copied`.execute(tx);
    if (rows.length === 0) break;
    for (const row of rows) stored.add(table.columns.map((column) => row[column]));
    onProgress("Checking", table.name, stored.count);
  }
  await sql`CLOSE copied`.execute(tx);
  return stored;
}

/** Tables refer to each other in circles. Putting the keys back checks every row against them. */
async function withoutForeignKeys(tx, names, work) {
  const { rows: keys } = await sql`
    SELECT relname AS "table", conname AS name, pg_get_constraintdef(pg_constraint.oid) AS definition
    FROM pg_constraint JOIN pg_class ON pg_class.oid = conrelid
    WHERE contype = 'f' AND relname = ANY (${names}) AND pg_table_is_visible(conrelid)`.execute(tx);
  const alter = (key, change) => sql`ALTER TABLE ${sql.id(key.table)} ${change}`.execute(tx);
  for (const key of keys) await alter(key, sql`DROP CONSTRAINT ${sql.id(key.name)}`);
  await work();
  for (const key of keys) {
    await alter(key, sql`ADD CONSTRAINT ${sql.id(key.name)} ${sql.raw(key.definition)}`);
  }
}

/**
 * Replaces the rows of PostgreSQL's tables, which have the same format, with those of the SQLite
 * handle `source`. Each is read back and compared. Returns how many there are.
 */
export async function copyToPostgres(source, tx) {
  const tables = tablesOf(source);
  const names = tables.map(({ name }) => name);
  const everyTable = sql.join(names.map((name) => sql.id(name)));
  const onProgress = progress((verb, name, count) => `${verb} ${name}: ${counted(count, "row")}`);
  let total = 0;
  await withoutForeignKeys(tx, names, async () => {
    await sql`TRUNCATE ${everyTable}`.execute(tx);
    for (const table of tables) {
      const { sent, rowsPerFetch } = await copyTable(source, tx, table, onProgress);
      const stored = await readBack(tx, table, rowsPerFetch, onProgress);
      if (stored.sum !== sent.sum) {
        throw new PlainError(
          `PostgreSQL's copy of the table ${table.name} differs from the backup`,
        );
      }
      total += stored.count;
    }
  });
  await sql`ANALYZE ${everyTable}`.execute(tx);
  return total;
}
