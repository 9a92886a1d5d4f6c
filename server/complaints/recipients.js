// Who may be given a complaint.
import { DAY_MS } from "#rules";
import { columns, prepare, prepareOne } from "../db/executor.js";

const LEFT_LATELY_MS = 90 * DAY_MS;

/** The id of the operator's grievance officer, or null. Their own supervisor is no way past. */
export const officerOf = (operator, { officerId }) =>
  officerId === operator.supervisorId || officerId === operator.id ? null : officerId;

/** The operator of a complaint's row, as `officerOf` takes them. */
export const operatorOf = (row) => ({ id: row.operatorId, supervisorId: row.operatorSupervisorId });

export const hasBypassed = (row) => row.confidential === 1 || row.escalated === 1;

const insertOnce = (table, ...names) =>
  prepare((db) =>
    db
      .insertInto(table)
      .values(columns(...names))
      .onConflict((conflict) => conflict.doNothing()),
  );

const insertBypass = insertOnce("bypasses", "complaintId", "supervisorId");

/** Notes that an operator has left a supervisor: `{operatorId, supervisorId, at}`. */
export const recordDeparture = insertOnce("departures", "operatorId", "supervisorId", "at");

export async function recordBypass(tx, complaintId, supervisorIds) {
  for (const supervisorId of supervisorIds) {
    if (supervisorId) await insertBypass(tx, { complaintId, supervisorId });
  }
}

const findBypass = prepareOne((db, $) =>
  db
    .selectFrom("bypasses")
    .select("supervisorId")
    .where("complaintId", "=", $.id)
    .where("supervisorId", "=", $.toId),
);

const findDeparture = prepareOne((db, $) =>
  db
    .selectFrom("departures")
    .select("at")
    .where("operatorId", "=", $.operatorId)
    .where("supervisorId", "=", $.toId)
    .where("at", ">=", $.since)
    .where("at", "<=", $.createdAt),
);

/** Whether `toId` may never hold the complaint: they wrote it, or it bypassed them. */
export const isBarred = async (executor, row, toId) =>
  toId === row.operatorId ||
  (hasBypassed(row) && Boolean(await findBypass(executor, { id: row.id, toId })));

/** Whether it may move to `toId` with nobody choosing so. It may be about one who was just left. */
export async function mayFollow(executor, row, toId) {
  if (!toId || (await isBarred(executor, row, toId))) return false;
  const since = row.createdAt - LEFT_LATELY_MS;
  return !(await findDeparture(executor, { ...row, toId, since }));
}
