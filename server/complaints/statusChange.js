import { ERROR, isResolved, statusChangeRefusal } from "#rules";
import { requireCaller } from "../auth/sessions.js";
import { columns, prepare } from "../db/executor.js";
import { newId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { requireOwnComplaint, withHistory } from "./records.js";

const updateStatus = prepare((db, $) =>
  db
    .updateTable("complaints")
    .set(columns("status", "updatedAt", "resolvedAt"))
    .where("id", "=", $.id),
);

const insertChange = prepare((db) =>
  db
    .insertInto("statusChanges")
    .values(columns("id", "complaintId", "at", "fromStatus", "toStatus", "remark", "byUserId")),
);

/** Changes to one complaint run one at a time, so its history is an unbroken chain. */
export const changeStatus = (db, caller, id, { status, remark, expectedStatus }) =>
  db.writeFor(id, async (tx) => {
    const supervisor = await requireCaller(tx, caller);
    const row = await requireOwnComplaint(tx, supervisor, id);
    const refusal = statusChangeRefusal(row.status, status);
    if (refusal || (expectedStatus && expectedStatus !== row.status)) {
      const complaint = await withHistory(tx, row);
      throw new ApiError(ERROR.STATUS_CONFLICT, { text: refusal ?? undefined, complaint });
    }

    // Always later than the last change, so that the app can tell which of two copies is newer.
    const at = Math.max(Date.now(), row.updatedAt + 1);
    const changed = { ...row, status, updatedAt: at, resolvedAt: isResolved(status) ? at : null };
    await updateStatus(tx, changed);
    await insertChange(tx, {
      id: newId(),
      complaintId: id,
      at,
      fromStatus: row.status,
      toStatus: status,
      remark,
      byUserId: supervisor.id,
    });
    return withHistory(tx, changed);
  });
