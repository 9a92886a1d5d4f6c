import { ERROR, ROLE } from "#rules";
import { prepare, prepareOne } from "../db/executor.js";
import { isId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { isoOrNull } from "../time.js";

/** The column that must hold a person's id for them to see a complaint. */
export const OWNER_COLUMN = { [ROLE.OPERATOR]: "operatorId", [ROLE.SUPERVISOR]: "supervisorId" };

export const selectComplaints = (db) =>
  db
    .selectFrom("complaints")
    .innerJoin("users", "users.id", "operatorId")
    .select([
      "complaints.id",
      "operatorId",
      "name as operatorName",
      "employeeCode as operatorCode",
      "complaints.supervisorId",
      "type",
      "description",
      "status",
      "createdAt",
      "updatedAt",
      "resolvedAt",
    ]);

const complaintById = prepareOne((db, $) => selectComplaints(db).where("complaints.id", "=", $.id));

const changesUntil = prepare((db, $) =>
  db
    .selectFrom("statusChanges")
    .innerJoin("users", "users.id", "byUserId")
    .select([
      "statusChanges.id",
      "complaintId",
      "fromStatus as from",
      "toStatus as to",
      "remark",
      "byUserId",
      "name as byName",
      "at",
    ])
    .where("complaintId", "=", $.id)
    .where("at", "<=", $.updatedAt)
    .orderBy("at"),
);

export const toComplaint = (row) => ({
  ...row,
  createdAt: isoOrNull(row.createdAt),
  updatedAt: isoOrNull(row.updatedAt),
  resolvedAt: isoOrNull(row.resolvedAt),
});

/** Someone else's complaint looks exactly like one that does not exist. */
export async function requireOwnComplaint(executor, caller, id) {
  const row = isId(id) && (await complaintById(executor, { id }));
  if (row?.[OWNER_COLUMN[caller.role]] !== caller.id) throw new ApiError(ERROR.NOT_FOUND);
  return row;
}

/** The history ends where `row` does, even if a change was committed since `row` was read. */
export async function withHistory(executor, row) {
  const changes = await changesUntil(executor, row);
  const history = changes.map((change) => ({ ...change, at: isoOrNull(change.at) }));
  return { ...toComplaint(row), history };
}

export const readComplaint = async (db, caller, id) =>
  withHistory(db.read, await requireOwnComplaint(db.read, caller, id));
