import { CORRECTION_STATUS, ERROR, message, ROLE } from "#rules";
import { requireSubject } from "../attendance/access.js";
import { addCorrection, refuseIfSpent } from "../corrections/changes.js";
import { ApiError, invalidInput } from "../errors.js";
import { defineSubmission } from "../submissions/receipts.js";
import { readCorrection } from "./access.js";
import { checkCorrection } from "./checks.js";

const submit = defineSubmission("correction", readCorrection);

/** An operator's request, which waits; or a supervisor's entry for `userId`, which counts at once. */
export function makeCorrection(db, arrivedAs, body, key) {
  const { date, kind, reason } = body;
  const draft = {
    userId: body.userId ?? arrivedAs.id,
    date,
    lastDate: body.lastDate ?? date,
    kind,
    periods: body.periods ?? [],
    reason,
  };
  return submit(
    db,
    arrivedAs,
    { subject: draft.userId, key, content: draft },
    async (tx, caller) => {
      const isOwn = draft.userId === caller.id;
      if (!isOwn) await requireSubject(tx, caller, draft.userId);
      else if (caller.role !== ROLE.OPERATOR) {
        throw invalidInput({ userId: message("correction.chooseOperator") });
      } else if (!caller.supervisorId) throw new ApiError(ERROR.NO_SUPERVISOR);

      const now = Date.now();
      const status = isOwn ? CORRECTION_STATUS.PENDING : CORRECTION_STATUS.APPROVED;
      await refuseIfSpent(tx, caller.id, now);
      await checkCorrection(tx, draft, status, now);
      const id = await addCorrection(tx, draft, { status, at: now, byUserId: caller.id });
      return readCorrection(tx, caller, id);
    },
  );
}
