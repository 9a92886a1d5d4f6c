import { sql } from "kysely";
import { DAY_MS, ERROR, message } from "#rules";
import { prepareOne } from "../db/executor.js";
import { ApiError } from "../errors.js";

/**
 * Returns `refuseIfSpent(tx, userId, now)`, which lets a person create `max` rows of `table` in 24
 * hours. The table needs an index on `byColumn` and `atColumn`.
 */
export function dailyLimit({ table, byColumn, atColumn, max }) {
  const oldestCounted = prepareOne((db, $) =>
    db
      .selectFrom(table)
      .select(`${atColumn} as at`)
      .where(byColumn, "=", $.userId)
      .where(atColumn, ">", $.since)
      // Later rows were written under a wrong clock.
      .where(atColumn, "<=", $.until)
      .orderBy(atColumn, "desc")
      .limit(sql.lit(1))
      .offset(sql.lit(max - 1)),
  );
  return async (tx, userId, now) => {
    const oldest = await oldestCounted(tx, { userId, since: now - DAY_MS, until: now + 60_000 });
    if (!oldest) return;
    throw new ApiError(ERROR.TOO_MANY_ATTEMPTS, {
      text: message("error.dailyLimit", { max }),
      retryAfterSeconds: Math.ceil((oldest.at + DAY_MS - now) / 1000),
    });
  };
}
