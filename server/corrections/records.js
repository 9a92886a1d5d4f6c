// Reads corrections. A "row" has no history, and its `periods` are parsed.
import { sql } from "kysely";
import { CORRECTION_STATUS, LEAVE_DAYS_MAX, ROLE, shiftDay } from "#rules";
import { prepareAmong } from "../db/among.js";
import { prepare, prepareOne } from "../db/executor.js";
import { isoOrNull } from "../time.js";

// Written into the statement, so that the partial index can serve it.
export const PENDING = sql.lit(CORRECTION_STATUS.PENDING);

/** The column of `users` that makes a person's corrections visible to a caller in each role. */
const READER_COLUMN = {
  [ROLE.OPERATOR]: "users.id",
  [ROLE.SUPERVISOR]: "users.supervisorId",
};

const selectCorrections = (db) =>
  db
    .selectFrom("corrections")
    .innerJoin("users", "users.id", "corrections.userId")
    .select(["corrections.id", "userId", "date", "lastDate", "kind", "status", "approvalOrder"])
    .select(["periods", "reason", "corrections.createdAt"])
    .select(["employeeCode", "name", "supervisorId"]);

const toRow = (stored) => ({ ...stored, periods: JSON.parse(stored.periods) });

// No correction is longer than the longest leave, which bounds the search from below.
const touching = (query, $) =>
  query.where("date", ">=", $.earliest).where("date", "<=", $.to).where("lastDate", ">=", $.from);

const searchOf = ({ from, to }) => ({ from, to, earliest: shiftDay(from, -LEAVE_DAYS_MAX) });

const liveInRange = prepareAmong((db, among, $) =>
  touching(db.selectFrom("corrections"), $)
    .select(["id", "userId", "date", "lastDate", "kind", "status", "approvalOrder", "periods"])
    .where(among("userId"))
    .where("status", "in", [CORRECTION_STATUS.PENDING, CORRECTION_STATUS.APPROVED]),
);

/**
 * The approved and pending corrections that touch a range: a Map with a list for each of `userIds`,
 * in the order that `countDay` needs.
 */
export async function liveCorrections(executor, { userIds, from, to }) {
  const rows = await liveInRange(executor, userIds, searchOf({ from, to }));
  const byUser = new Map(userIds.map((userId) => [userId, []]));
  rows.sort((first, second) => first.approvalOrder - second.approvalOrder);
  for (const row of rows) byUser.get(row.userId).push(toRow(row));
  return byUser;
}

const stepsOf = prepareAmong((db, among) =>
  db
    .selectFrom("correctionSteps")
    .leftJoin("users", "users.id", "byUserId")
    .select(["correctionId", "status", "at", "byUserId", "name as byName", "afterPunch", "remark"])
    .where(among("correctionId"))
    .orderBy("correctionId")
    .orderBy("position"),
);

const toStep = ({ status, byUserId, byName, at, remark, afterPunch }) => ({
  status,
  byUserId,
  byName,
  at: isoOrNull(at),
  remark,
  afterPunch: afterPunch === 1,
});

/** Rows as the API's Corrections. */
export async function withHistories(executor, rows) {
  if (rows.length === 0) return [];
  const histories = new Map(rows.map(({ id }) => [id, []]));
  for (const step of await stepsOf(executor, [...histories.keys()])) {
    histories.get(step.correctionId).push(toStep(step));
  }
  return rows.map((row) => ({
    id: row.id,
    user: { id: row.userId, employeeCode: row.employeeCode, name: row.name },
    date: row.date,
    lastDate: row.lastDate,
    kind: row.kind,
    periods: row.periods,
    reason: row.reason,
    // Read with the history, so the two agree even if a decision commits between the queries.
    status: histories.get(row.id).at(-1).status,
    createdAt: isoOrNull(row.createdAt),
    history: histories.get(row.id),
  }));
}

const rowsById = prepareAmong((db, among) =>
  selectCorrections(db).where(among("corrections.id")).orderBy("corrections.id"),
);

export const findRows = async (executor, ids) => (await rowsById(executor, ids)).map(toRow);

export const findCorrections = async (executor, ids) =>
  withHistories(executor, await findRows(executor, ids));

const rowsInRange = prepare((db, $) =>
  touching(selectCorrections(db), $).where("userId", "=", $.userId).orderBy("corrections.id"),
);

/** All of a person's Corrections that touch a range, whatever became of them, oldest first. */
export async function correctionsIn(executor, userId, range) {
  const rows = await rowsInRange(executor, { userId, ...searchOf(range) });
  return withHistories(executor, rows.map(toRow));
}

export const correctionsOn = (executor, userId, date) =>
  correctionsIn(executor, userId, { from: date, to: date });

/** The `{at, status, remark}` of each step that a person took on other people's corrections. */
export const findStepsBy = (executor, userId) =>
  executor
    .selectFrom("correctionSteps")
    .innerJoin("corrections", "corrections.id", "correctionId")
    .select(["at", "correctionSteps.status"])
    .select(sql`CASE "position" WHEN 1 THEN reason ELSE remark END`.as("remark"))
    .where("byUserId", "=", userId)
    .where("userId", "<>", userId)
    .orderBy("at")
    .execute();

const everyPending = prepare((db) => selectCorrections(db).where("status", "=", PENDING));

/** Everyone's pending rows, in no order. */
export const findPending = async (executor) => (await everyPending(executor)).map(toRow);

const pendingCount = (readerColumn) =>
  prepareOne((db, $) =>
    db
      .selectFrom("users")
      .innerJoin("corrections", "corrections.userId", "users.id")
      .select(db.fn.countAll().as("count"))
      .where(readerColumn, "=", $.id)
      .where("status", "=", PENDING),
  );

export const forEachRole = (build) =>
  Object.fromEntries(Object.entries(READER_COLUMN).map(([role, column]) => [role, build(column)]));

const PENDING_COUNT = forEachRole(pendingCount);

/** An operator's own pending requests, or those of a supervisor's present operators. */
export const countPending = async (executor, caller) =>
  (await PENDING_COUNT[caller.role](executor, caller)).count;
