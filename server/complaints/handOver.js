// Unresolved complaints follow their supervisor's duties; resolved ones stay where they were closed.
import { sql } from "kysely";
import { prepare, prepareOne } from "../db/executor.js";
import { PlainError } from "../errors.js";

const moveUnresolved = (ownerColumn) =>
  prepare((db, $) =>
    db
      .updateTable("complaints")
      .set({
        supervisorId: $.toId,
        updatedAt: sql`CASE WHEN "updatedAt" < ${$.now} THEN ${$.now} ELSE "updatedAt" + 1 END`,
      })
      .where(ownerColumn, "=", $.ownerId)
      .where("resolvedAt", "is", null)
      .where("supervisorId", "<>", $.toId)
      .returning("id"),
  );

const MOVE_UNRESOLVED = {
  fromOperator: moveUnresolved("operatorId"),
  fromSupervisor: moveUnresolved("supervisorId"),
};

const selectUnresolved = (db, supervisorId) =>
  db
    .selectFrom("complaints")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("supervisorId", "=", supervisorId)
    .where("resolvedAt", "is", null);

const unresolvedWith = prepareOne((db, $) => selectUnresolved(db, $.supervisorId));
const unresolvedBetween = prepareOne((db, $) =>
  selectUnresolved(db, $.supervisorId).where("operatorId", "=", $.operatorId),
);

export const countUnresolved = async (executor, supervisorId) =>
  (await unresolvedWith(executor, { supervisorId })).count;

/** Gives one operator's unresolved complaints to a supervisor. Returns how many moved. */
export async function handOverFromOperator(tx, ownerId, toId) {
  return (await MOVE_UNRESOLVED.fromOperator(tx, { ownerId, toId, now: Date.now() })).length;
}

/** Gives all of a supervisor's unresolved complaints to a successor. Returns how many moved. */
export async function handOverFromSupervisor(tx, ownerId, toId) {
  const { count } = await unresolvedBetween(tx, { supervisorId: ownerId, operatorId: toId });
  if (count > 0) {
    throw new PlainError("The successor would receive a complaint of their own. Choose another.");
  }
  return (await MOVE_UNRESOLVED.fromSupervisor(tx, { ownerId, toId, now: Date.now() })).length;
}
