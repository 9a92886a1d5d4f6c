// What people do to a filed complaint. Each takes its lock, so its timeline is an unbroken chain.
import { ERROR, errorText, resolvedRefusal, statusChangeRefusal } from "#rules";
import { writeAs } from "../auth/writeAs.js";
import { ApiError } from "../errors.js";
import { dailyLimit } from "../submissions/dailyLimit.js";
import { defineSubmission } from "../submissions/receipts.js";
import { requireOwnComplaint, SIDE } from "./access.js";
import { findEscalation, readDetail, toDetail } from "./answers.js";
import { recordBypass } from "./recipients.js";
import { findComplaint, updateComplaint } from "./records.js";
import { findHolders, recordHandOver, recordNote, recordStatus } from "./timeline.js";

/** `change({tx, caller, row, body})` gives the changed row. The answer is the detail. */
function defineChange(kind, change) {
  const submit = defineSubmission(kind, readDetail);
  return (db, arrivedAs, id, body, key) =>
    submit(db, arrivedAs, { subject: id, key, content: [id, body] }, async (tx, caller) => {
      const row = await requireOwnComplaint(tx, caller, id);
      return toDetail(tx, caller, await change({ tx, caller, row, body }));
    });
}

async function refuseAsConflict({ tx, caller, row }, text) {
  if (!text) return;
  throw new ApiError(ERROR.STATUS_CONFLICT, { text, complaint: await toDetail(tx, caller, row) });
}

const isStale = (row, { expectedStatus = row.status, expectedUpdatedAt }) =>
  expectedStatus !== row.status ||
  (expectedUpdatedAt !== undefined && Date.parse(expectedUpdatedAt) !== row.updatedAt);

export const changeStatus = defineChange("statusChange", async (request) => {
  const { tx, caller, row, body } = request;
  const staleness = isStale(row, body) ? errorText(ERROR.STATUS_CONFLICT) : null;
  await refuseAsConflict(request, statusChangeRefusal(row.status, body.status) ?? staleness);
  return recordStatus(tx, row, caller, body);
});

const refuseIfSpent = dailyLimit({
  table: "notes",
  byColumn: "byUserId",
  atColumn: "at",
  max: 200,
});

export const addNote = defineChange("note", async (request) => {
  const { tx, caller, row, body } = request;
  await refuseAsConflict(request, resolvedRefusal(row.status));
  await refuseIfSpent(tx, caller.id, Date.now());
  return recordNote(tx, row, caller, body.text);
});

export const escalate = defineChange("escalation", async (request) => {
  const { tx, caller, row } = request;
  const { officerId, code, text } = await findEscalation(tx, row, Date.now());
  await refuseAsConflict(request, text);
  if (code) throw new ApiError(code);
  const passed = [caller.supervisorId, ...(await findHolders(tx, row))];
  await recordBypass(
    tx,
    row.id,
    passed.filter((id) => id !== officerId),
  );
  await recordHandOver(tx, row, officerId, caller);
  return findComplaint(tx, row.id);
});

/** Clears the caller's news up to `updatedAt`. Anything later stays unread. */
export const markRead = (db, arrivedAs, id, { updatedAt }) =>
  writeAs(db, arrivedAs, id, async (tx, caller) => {
    const row = await requireOwnComplaint(tx, caller, id);
    const { news } = SIDE[caller.role];
    if (row[news] !== null && row[news] <= Date.parse(updatedAt)) {
      await updateComplaint(tx, row, { [news]: null });
    }
  });
