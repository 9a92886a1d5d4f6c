import { ERROR, nextStatuses, statusChangeProblems } from "@oag/rules";
import { useState } from "react";

import { accountId } from "../../store/account";
import { remarkDraftOf, statusChange } from "../../store/complaintWrites";
import { useOnline } from "../../store/connection";
import { useDraft } from "../../store/drafts";
import { PHASE, useSubmission } from "../../store/submissions";
import { hasWholeTimeline, newsSince } from "../../utils/complaintTimeline";
import { useComplaint } from "./useComplaint";

const BLANK = { status: null, remark: "" };

/** A remark is kept with the status that it was written for. A status alone is not worth keeping. */
function useChoice(id) {
  const [draft, keep] = useDraft(remarkDraftOf(id), BLANK);
  const [picked, setPicked] = useState(draft.status);
  function change({ status = picked, remark = draft.remark }) {
    setPicked(status);
    keep({ status: remark ? status : null, remark });
  }
  return [{ picked, remark: draft.remark }, change];
}

function stillNeeded(complaint, problems, remark) {
  // Nobody may decide on a complaint whose news they cannot have seen.
  if (complaint.unread && !hasWholeTimeline(complaint)) return "update.needsNews";
  if (problems?.status) return "update.needsStatus";
  return problems && !remark.trim() ? "update.needsRemark" : null;
}

/** Everything that the Update dialog shows and does. */
export function useStatusUpdate(id) {
  const online = useOnline();
  const submission = useSubmission(statusChange, id);
  const reading = useComplaint(id, { showsAll: true, submission });
  const { complaint, isGone } = reading;
  const [{ picked, remark }, changeChoice] = useChoice(id);
  const [openedAt] = useState(complaint?.updatedAt);

  const choices = complaint ? nextStatuses(complaint.status) : [];
  const status = choices.includes(picked) ? picked : null;
  const problems = statusChangeProblems({ status, remark });
  const needed = choices.length > 0 ? stillNeeded(complaint, problems, remark) : null;

  const { busy, saved, phase, error } = submission;
  const wasOvertaken = error?.code === ERROR.STATUS_CONFLICT;
  // The newest event may then be this very change.
  const mayBeOwn = busy || saved || phase === PHASE.UNKNOWN;

  function change(patch) {
    if (busy) return;
    changeChoice(patch);
    if (error) submission.dismiss();
  }

  const save = () =>
    submission.submit({
      id,
      status,
      remark: remark.trim() || null,
      expectedUpdatedAt: complaint.updatedAt,
    });

  return {
    reading,
    submission: wasOvertaken || isGone ? { ...submission, error: null } : submission,
    wasNotSaved: Boolean(error) && (wasOvertaken || isGone),
    news: complaint && !mayBeOwn ? newsSince(complaint, openedAt, accountId()) : null,
    choices,
    status,
    writtenFor: remark && !status ? picked : null,
    remark,
    remarkProblem: problems?.remark,
    needed: saved ? null : needed,
    canSave: online && !problems && !needed,
    change,
    save,
  };
}
