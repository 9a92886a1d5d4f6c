import { DAY_MS, ERROR, STATUS } from "#rules";
import { newId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { dailyLimit } from "../submissions/dailyLimit.js";
import { defineSubmission } from "../submissions/receipts.js";
import { readComplaint } from "./answers.js";
import { presentSiteOf } from "./presentSite.js";
import { officerOf, recordBypass } from "./recipients.js";
import { insertComplaint } from "./records.js";

const submitComplaint = defineSubmission("complaint", readComplaint);

const refuseIfSpent = dailyLimit({
  table: "complaints",
  byColumn: "operatorId",
  atColumn: "createdAt",
  max: 200,
});

export function fileComplaint(db, caller, { type, description, confidential, aboutDate }, key) {
  const content = [type, description, confidential, aboutDate];
  return submitComplaint(db, caller, { subject: caller.id, key, content }, async (tx, operator) => {
    const site = await presentSiteOf(tx, operator.id);
    const supervisorId = confidential ? officerOf(operator, site) : operator.supervisorId;
    if (!supervisorId) throw new ApiError(confidential ? ERROR.NO_OFFICER : ERROR.NO_SUPERVISOR);
    const now = Date.now();
    await refuseIfSpent(tx, operator.id, now);

    const id = newId();
    await insertComplaint(tx, {
      id,
      operatorId: operator.id,
      supervisorId,
      type,
      description,
      aboutDate,
      confidential: Number(confidential),
      escalated: 0,
      status: STATUS.PENDING,
      timeZone: site.timeZone,
      createdAt: now,
      updatedAt: now,
      dueAt: now + site.resolveDays * DAY_MS,
      resolvedAt: null,
      operatorNewsAt: null,
      supervisorNewsAt: now,
    });
    if (confidential) await recordBypass(tx, id, [operator.supervisorId]);
    return readComplaint(tx, operator, id);
  });
}
