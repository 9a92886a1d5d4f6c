import { sql } from "kysely";
import { prepare } from "./executor.js";

// A long list goes to the database a part at a time, since a statement's parameters are limited.
const BATCH_SIZE = 1000;

export function* batchesOf(items, size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Runs `queryFor(batch)` for each part of `items`, and returns all their rows. */
export async function inBatches(items, queryFor) {
  const rows = [];
  for (const batch of batchesOf(items)) rows.push(await queryFor(batch).execute());
  return rows.flat();
}

const ROWS_AN_INSERT = 100;

/**
 * Declares an insert of any number of rows, `(tx, rows)`, which takes their fields `names`. A row
 * whose `id` is taken changes that row's columns `updating`, if those are given.
 */
export function prepareInsert(table, names, { updating } = {}) {
  const fieldsOf = (list, valueOf) =>
    Object.fromEntries(list.map((name, at) => [name, valueOf(name, at)]));
  const insertOf = (length) =>
    prepare((db, $) => {
      const rowAt = (row) => fieldsOf(names, (_, at) => $[row * names.length + at]);
      const insert = db.insertInto(table).values(Array.from({ length }, (_, row) => rowAt(row)));
      if (!updating) return insert;
      const excluded = fieldsOf(updating, (name) => sql.ref(`excluded.${name}`));
      return insert.onConflict((conflict) => conflict.column("id").doUpdateSet(excluded));
    });
  const [insertMany, insertOne] = [ROWS_AN_INSERT, 1].map(insertOf);
  const valuesOf = (row) => names.map((name) => row[name]);

  return async (tx, rows) => {
    for (const batch of batchesOf(rows, ROWS_AN_INSERT)) {
      if (batch.length === ROWS_AN_INSERT) await insertMany(tx, [].concat(...batch.map(valuesOf)));
      else for (const row of batch) await insertOne(tx, valuesOf(row));
    }
  };
}
