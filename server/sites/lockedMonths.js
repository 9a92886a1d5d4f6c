// A locked month has gone to payroll, so nothing may change its counts, at any site.
import { monthOf } from "#rules";
import { prepare } from "../db/executor.js";
import { listSites } from "./sites.js";

const monthsBetween = prepare((db, $) =>
  db
    .selectFrom("lockedMonths")
    .select(["month", "timeZones"])
    .where("month", ">=", $.first)
    .where("month", "<=", $.last)
    .orderBy("month"),
);

const locksIn = (executor, { from, to }) =>
  monthsBetween(executor, { first: monthOf(from), last: monthOf(to) });

/** The locked months that hold a date of the range, earliest first. */
export const lockedMonthsIn = async (executor, range) =>
  (await locksIn(executor, range)).map(({ month }) => month);

/** The same months as a Map, each to the zones by site id in which its days were counted. */
export async function readLockedZones(executor, range) {
  const locks = await locksIn(executor, range);
  return new Map(locks.map(({ month, timeZones }) => [month, JSON.parse(timeZones)]));
}

export const isMonthLocked = async (executor, month) =>
  (await monthsBetween(executor, { first: month, last: month })).length > 0;

/** Returns false if it was locked already. */
export async function lockMonth(tx, month) {
  if (await isMonthLocked(tx, month)) return false;
  const zones = (await listSites(tx)).map(({ id, timeZone }) => [id, timeZone]);
  const timeZones = JSON.stringify(Object.fromEntries(zones));
  await tx.insertInto("lockedMonths").values({ month, timeZones }).execute();
  return true;
}

/** Returns false if it was not locked. */
export async function unlockMonth(tx, month) {
  const deletion = tx.deleteFrom("lockedMonths").where("month", "=", month);
  return (await deletion.executeTakeFirst()).numDeletedRows > 0n;
}
