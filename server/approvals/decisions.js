import { CORRECTION_STATUS, DECISION, ERROR } from "#rules";
import { administer } from "../changeLog/administer.js";
import { moveCorrection } from "../corrections/changes.js";
import { ApiError, PlainError } from "../errors.js";
import { defineSubmission } from "../submissions/receipts.js";
import { findRow, partIn, readCorrection, requireRow, withHistory } from "./access.js";
import { checkCorrection, checkRevocation } from "./checks.js";

const submit = defineSubmission("decision", readCorrection);

// Declining and withdrawing change no count, so nothing can stand in their way.
async function applyDecision(tx, row, { status, remark, byUserId }) {
  const now = Date.now();
  if (status === CORRECTION_STATUS.APPROVED) await checkCorrection(tx, row, status, now);
  if (status === CORRECTION_STATUS.REVOKED) await checkRevocation(tx, row, now);
  await moveCorrection(tx, row, { status, remark, byUserId, at: now });
}

export async function decideCorrection(db, arrivedAs, id, decision, key) {
  const { status, remark, expectedSteps } = decision;
  // Whose it is never changes, so that much can be read before taking their lock.
  const subject = (await findRow(db.read, id))?.userId;
  if (!subject) throw new ApiError(ERROR.NOT_FOUND);

  const content = { id, status, remark };
  return submit(db, arrivedAs, { subject, key, content }, async (tx, caller) => {
    const row = await requireRow(tx, caller, id);
    if (partIn(row, caller) !== DECISION[status].role) throw new ApiError(ERROR.WRONG_ROLE);
    const correction = await withHistory(tx, row);
    const isStale = expectedSteps !== undefined && expectedSteps !== correction.history.length;
    if (isStale || row.status !== DECISION[status].from) {
      throw new ApiError(ERROR.CORRECTION_CONFLICT, { correction });
    }
    await applyDecision(tx, row, { status, remark, byUserId: caller.id });
    return withHistory(tx, row);
  });
}

/** Approves or declines a pending request in a supervisor's place. Returns its row. */
export const decideAsAdministrator = (db, id, { status, remark }) =>
  administer(db, "correction decide", async (tx, log) => {
    const row = await findRow(tx, id);
    if (!row) throw new PlainError(`There is no correction "${id}". See: oag correction list`);
    if (row.status !== CORRECTION_STATUS.PENDING) {
      throw new PlainError(`That correction is already ${row.status.toLowerCase()}.`);
    }
    await applyDecision(tx, row, { status, remark, byUserId: null });
    const field = `correction ${id} for ${row.date}`;
    log({ subject: row.employeeCode, userId: row.userId, field, from: row.status, to: status });
    return row;
  });
