import { PostgresAdapter, sql } from "kysely";
import { prepare } from "./executor.js";

// The list is one parameter, given as JSON text, so one statement serves lists of any length.
const inList = (db, list) =>
  db.getExecutor().adapter instanceof PostgresAdapter
    ? sql`= ANY(ARRAY(SELECT json_array_elements_text(${list}::json)))`
    : sql`IN (SELECT value FROM json_each(${list}))`;

/**
 * Like `prepare`, for a query about a list of texts, such as ids. `among(column)` is the condition
 * that the column is one of them.
 *
 *     const byIds = prepareAmong((db, among) => db.selectFrom("users").selectAll().where(among("id")));
 *     const rows = await byIds(db.read, ids);
 */
export function prepareAmong(build) {
  const prepareWith = (comparison) =>
    prepare((db, $) =>
      build(db, (column) => sql`${sql.ref(column)} ${comparison(db, $.among)}`, $),
    );
  const forMany = prepareWith(inList);
  // Most lists hold one person, and unpacking one costs more than finding their rows.
  const forOne = prepareWith((db, item) => sql`= ${item}`);
  return (executor, list, values) =>
    list.length === 1
      ? forOne(executor, { among: list[0], ...values })
      : forMany(executor, { among: JSON.stringify(list), ...values });
}
