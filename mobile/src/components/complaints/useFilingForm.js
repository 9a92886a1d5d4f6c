import { complaintProblems } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { complaints } from "../../store/complaints";
import { replyDraftOf } from "../../store/complaintWrites";
import { clearDraft, readDraft } from "../../store/drafts";
import { BLANK_COMPLAINT, COMPLAINT_DRAFT, filing } from "../../store/filing";
import { useSubmission } from "../../store/submissions";
import { formatReference } from "../../utils/complaintText";
import { t } from "../../utils/text";
import { useForm } from "../ui/useForm";

/** A new complaint that cites `first`, with any reply that came too late for it. */
function followUpOf({ id, reference, type, aboutDate, confidential, escalated }) {
  const citation = t("filing.followUp", { reference: formatReference(reference) });
  return {
    type,
    description: `${citation}\n${readDraft(replyDraftOf(id))?.text ?? ""}`,
    confidential: confidential || escalated,
    aboutDate,
  };
}

/**
 * The New Complaint form. Another screen can give it an `aboutDate`, or the id of a complaint that
 * it `follows`. `question` is there while following it would replace what has been typed.
 */
export function useFilingForm({ aboutDate, follows } = {}) {
  const navigation = useNavigation();
  const submission = useSubmission(filing);
  const form = useForm({
    initial: BLANK_COMPLAINT,
    check: complaintProblems,
    submission,
    draft: COMPLAINT_DRAFT,
    inputOf: (values) => ({ ...values, description: values.description.trim() }),
  });

  const first = follows && complaints.get(follows);
  const { description } = form.values;
  const isBlank = description.trim() === "";
  const isFollowing = first && description.includes(formatReference(first.reference));
  const forgetParams = () => navigation.setParams({ aboutDate: undefined, follows: undefined });

  function follow() {
    form.change(followUpOf(first));
    clearDraft(replyDraftOf(follows));
    forgetParams();
  }

  const takeParams = useEffectEvent(() => {
    if (aboutDate) form.change({ aboutDate });
    if (first && isBlank) follow();
    else if (!first || isFollowing) forgetParams();
  });

  const hasParams = Boolean(aboutDate || follows) && !form.busy;
  useEffect(() => {
    if (hasParams) takeParams();
  }, [hasParams, aboutDate, follows, isBlank]);

  const mustAsk = first && !isBlank && !isFollowing && !form.busy;
  return {
    form,
    isLeftOver: submission.saved && !isBlank,
    question: mustAsk ? { onKeep: forgetParams, onReplace: follow } : null,
  };
}
