import { sql } from "kysely";

export async function runAll(tx, statements) {
  for (const statement of statements) await sql.raw(statement).execute(tx);
}
