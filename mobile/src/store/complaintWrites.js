// What either side can do to a complaint. Each has a slot a complaint, and an `id` in its input.
import { message } from "@oag/rules";

import { postEscalation, postNote, postStatus } from "../api/calls/complaints";
import { hasSameWords } from "../utils/sameWords";
import { accountId } from "./account";
import { learnComplaint, learnFromRefusal } from "./complaints";
import { clearDraft, readDraft } from "./drafts";
import { TOPIC } from "./reads";
import { defineSubmission } from "./submissions";

export const remarkDraftOf = (id) => `remark ${id}`;
export const replyDraftOf = (id) => `reply ${id}`;

/** `afterSaving(complaint, id)` gets null for a complaint that has left the caller since. */
const defineWrite = ({ afterSaving, ...declaration }) =>
  defineSubmission({
    note: ({ id, status }) => ({ id, status }),
    makesStale: [TOPIC.COMPLAINTS],
    onRefused: learnFromRefusal,
    onSaved(complaint, { note: { id } }) {
      learnComplaint(id, complaint);
      afterSaving?.(complaint, id);
    },
    ...declaration,
  });

/** Words that were changed after a lost answer were never saved, so their draft stays. */
function clearIfSaved(draft, field, entries) {
  const saved = entries?.findLast(({ byUserId }) => byUserId === accountId());
  if (!saved || hasSameWords(saved[field], readDraft(draft)?.[field])) clearDraft(draft);
}

export const statusChange = defineWrite({
  name: "statusChange",
  label: message("update.title"),
  send: ({ id, ...change }, key) => postStatus(id, change, key),
  afterSaving: (complaint, id) => clearIfSaved(remarkDraftOf(id), "remark", complaint?.history),
  success: (_complaint, { note: { id, status }, edited }) =>
    edited || readDraft(remarkDraftOf(id))
      ? message("submission.earlierSaved")
      : message("update.saved", { status: message(`complaintStatus.${status}`) }),
});

export const reply = defineWrite({
  name: "note",
  label: message("reply.title"),
  send: ({ id, text }, key) => postNote(id, { text }, key),
  afterSaving: (complaint, id) => clearIfSaved(replyDraftOf(id), "text", complaint?.notes),
  success: (_complaint, { note: { id }, edited }) =>
    message(edited || readDraft(replyDraftOf(id)) ? "submission.earlierSaved" : "reply.saved"),
});

export const escalation = defineWrite({
  name: "escalation",
  label: message("escalation.title"),
  send: ({ id }, key) => postEscalation(id, key),
  success: () => message("escalation.saved"),
});
