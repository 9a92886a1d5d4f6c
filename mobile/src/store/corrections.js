import { CORRECTION_STATUS, ERROR, message } from "@oag/rules";

import { getCorrections, postCorrection, postDecision } from "../api/calls/days";
import { clearDraft, readDraft } from "./drafts";
import { defineRecords, defineResource, markStale, TOPIC } from "./reads";
import { defineSubmission } from "./submissions";

const corrections = defineRecords("corrections");

const isPending = ({ status }) => status === CORRECTION_STATUS.PENDING;

const list = {
  staleOn: [TOPIC.CORRECTIONS],
  offline: "pinned",
  paging: true,
  records: corrections,
};

export const ownRequests = defineResource({
  ...list,
  name: "ownRequests",
  fetch: (_params, page) => getCorrections({ status: "all", ...page }),
  belongs: () => true,
});

/** A supervisor's, by `status`: "pending" or "decided". It keeps pace with their tab's count. */
export const teamRequests = defineResource({
  ...list,
  name: "teamRequests",
  fetch: (params, page) => getCorrections({ ...params, ...page }),
  belongs: (correction, { status }) => (status === "pending") === isPending(correction),
  refreshEveryMs: 60_000,
});

const CHANGED = [TOPIC.CORRECTIONS, TOPIC.DAYS];
const OVERTAKEN = [ERROR.CORRECTION_CONFLICT, ERROR.MONTH_LOCKED, ERROR.NOT_FOUND];

// Each input is `{draft, body}`, where `draft` names what the person typed for it.
const defineWrite = ({ isDraftDone, ...declaration }) =>
  defineSubmission({
    makesStale: CHANGED,
    onSaved(correction, how) {
      if (isDraftDone(how)) clearDraft(how.note.draft);
      if (correction) corrections.put(correction);
    },
    onRefused(error) {
      if (error.correction) corrections.put(error.correction);
      if (OVERTAKEN.includes(error.code)) markStale(...CHANGED);
    },
    ...declaration,
  });

const typedIn = (draft) => JSON.stringify(readDraft(draft));

export const correcting = defineWrite({
  name: "correction",
  label: message("correct.label"),
  note: ({ draft }) => ({ draft, typed: typedIn(draft) }),
  send: ({ body }, key) => postCorrection(body, key),
  // What was changed after a lost answer may never have been saved.
  isDraftDone: ({ note, edited }) => !edited && note.typed === typedIn(note.draft),
  success(correction, { note, edited }) {
    if (edited || readDraft(note.draft)) return message("submission.earlierSaved");
    return message(correction && isPending(correction) ? "correct.sent" : "correct.saved");
  },
});

export const deciding = defineWrite({
  name: "decision",
  label: message("request.decision"),
  note: ({ draft, body }) => ({ draft, status: body.status }),
  send: ({ id, body }, key) => postDecision(id, body, key),
  isDraftDone: () => true,
  success: (_correction, { note, edited }) =>
    message(edited ? "submission.earlierSaved" : `request.done.${note.status}`),
});
