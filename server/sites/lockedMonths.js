// A locked month has gone to payroll, so nothing may change its counts, at any site.
import { monthOf } from "#rules";
import { prepare } from "../db/executor.js";

const monthsBetween = prepare((db, $) =>
  db
    .selectFrom("lockedMonths")
    .select("month")
    .where("month", ">=", $.first)
    .where("month", "<=", $.last)
    .orderBy("month"),
);

/** The locked months that hold a date of the range, earliest first. */
export async function lockedMonthsIn(executor, { from, to }) {
  const rows = await monthsBetween(executor, { first: monthOf(from), last: monthOf(to) });
  return rows.map(({ month }) => month);
}

export const isMonthLocked = async (executor, month) =>
  (await monthsBetween(executor, { first: month, last: month })).length > 0;

/** Returns false if it was locked already. */
export async function lockMonth(tx, month) {
  if (await isMonthLocked(tx, month)) return false;
  await tx.insertInto("lockedMonths").values({ month }).execute();
  return true;
}

/** Returns false if it was not locked. */
export async function unlockMonth(tx, month) {
  const deletion = tx.deleteFrom("lockedMonths").where("month", "=", month);
  return (await deletion.executeTakeFirst()).numDeletedRows > 0n;
}
