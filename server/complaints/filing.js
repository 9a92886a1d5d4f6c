import { ERROR, STATUS } from "#rules";
import { requireCaller } from "../auth/sessions.js";
import { columns, prepare, prepareOne } from "../db/executor.js";
import { newId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { selectComplaints, toComplaint } from "./records.js";

const complaintByKey = prepareOne((db, $) =>
  selectComplaints(db)
    .where("operatorId", "=", $.operatorId)
    .where("idempotencyKey", "=", $.idempotencyKey),
);

const insertComplaint = prepare((db) =>
  db.insertInto("complaints").values({
    ...columns("id", "operatorId", "supervisorId", "idempotencyKey"),
    ...columns("type", "description", "status", "createdAt", "updatedAt"),
  }),
);

/** A repeat under the same `idempotencyKey` gives the first complaint and creates nothing. */
export const fileComplaint = (db, caller, { type, description }, idempotencyKey) =>
  db.writeFor(caller.id, async (tx) => {
    const operator = await requireCaller(tx, caller);
    const first =
      idempotencyKey && (await complaintByKey(tx, { operatorId: operator.id, idempotencyKey }));
    if (first) {
      if (first.type === type && first.description === description) return toComplaint(first);
      throw new ApiError(ERROR.KEY_REUSED);
    }
    if (!operator.supervisorId) throw new ApiError(ERROR.NO_SUPERVISOR);

    const now = Date.now();
    const row = {
      id: newId(),
      operatorId: operator.id,
      operatorName: operator.name,
      operatorCode: operator.employeeCode,
      supervisorId: operator.supervisorId,
      type,
      description,
      status: STATUS.PENDING,
      createdAt: now,
      updatedAt: now,
      resolvedAt: null,
    };
    await insertComplaint(tx, { ...row, idempotencyKey });
    return toComplaint(row);
  });
