import { DECISION, decisionProblems, decisionsOpenTo } from "@oag/rules";
import { useEffect } from "react";

import { deciding } from "../../store/corrections";
import { clearDraft } from "../../store/drafts";
import { useSubmission } from "../../store/submissions";
import { useForm } from "../ui/useForm";

const UNDECIDED = { status: null, remark: "" };

/**
 * What someone in `role` can make of a correction. `choose(status)` sends it at once, unless it
 * needs a remark: it is then `chosen` until `submit` or `undo`.
 */
export function useDecision({ id, status, history }, role) {
  const draft = `decision ${id}`;
  const submission = useSubmission(deciding, id);
  const inputOf = (decision) => ({
    id,
    draft,
    body: { ...decision, expectedSteps: history.length },
  });
  const form = useForm({ initial: UNDECIDED, check: decisionProblems, submission, draft, inputOf });

  const choices = decisionsOpenTo(role, status);
  const drafted = form.values.status;
  const chosen = choices.includes(drafted) ? drafted : null;

  // A remark must never go with a decision that it was not written for.
  useEffect(() => {
    if (drafted && !chosen) clearDraft(draft);
  }, [drafted, chosen, draft]);

  const choose = (choice) =>
    DECISION[choice].needsRemark
      ? form.change({ status: choice })
      : submission.submit(inputOf({ status: choice }));

  return { ...form, choices, chosen, choose, undo: () => form.change(UNDECIDED) };
}
