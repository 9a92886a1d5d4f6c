// How many unresolved and unread complaints each supervisor holds. Kept as they change, since
// counting them would take longer as an ignored backlog grows.
import { sql } from "kysely";
import { columns, prepare } from "../db/executor.js";

const addToBacklog = prepare((db) =>
  db
    .insertInto("backlogs")
    .values(columns("supervisorId", "unresolved", "unread"))
    .onConflict((conflict) =>
      conflict.column("supervisorId").doUpdateSet((eb) => ({
        unresolved: eb("backlogs.unresolved", "+", eb.ref("excluded.unresolved")),
        unread: eb("backlogs.unread", "+", eb.ref("excluded.unread")),
      })),
    ),
);

const shareOf = (row, supervisorId) => {
  const holdsIt = row?.supervisorId === supervisorId;
  return {
    unresolved: Number(holdsIt && row.resolvedAt === null),
    unread: Number(holdsIt && row.supervisorNewsAt !== null),
  };
};

/** `before` is null for a new complaint. */
export async function countChange(tx, before, after) {
  // In order, so that two opposite moves cannot deadlock on PostgreSQL.
  const holders = [...new Set([(before ?? after).supervisorId, after.supervisorId])].sort();
  for (const supervisorId of holders) {
    const [was, is] = [before, after].map((row) => shareOf(row, supervisorId));
    const unresolved = is.unresolved - was.unresolved;
    const unread = is.unread - was.unread;
    if (unresolved || unread) await addToBacklog(tx, { supervisorId, unresolved, unread });
  }
}

/** An expression for one of a supervisor's two counts. */
export const backlogOf = (db, supervisorId, count) =>
  db.fn.coalesce(
    db.selectFrom("backlogs").select(count).where("supervisorId", "=", supervisorId),
    sql.lit(0),
  );
