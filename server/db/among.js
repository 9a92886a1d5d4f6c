import { PostgresAdapter, sql } from "kysely";

/**
 * The condition that a text column is in a list, for a prepared query. The list is one parameter,
 * given as JSON text, so one statement serves lists of any length.
 */
export const among = (db, column, list) =>
  db.getExecutor().adapter instanceof PostgresAdapter
    ? sql`${sql.ref(column)} = ANY(ARRAY(SELECT json_array_elements_text(${list}::json)))`
    : sql`${sql.ref(column)} IN (SELECT value FROM json_each(${list}))`;
