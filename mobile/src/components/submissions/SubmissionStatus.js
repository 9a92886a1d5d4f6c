import { PHASE } from "../../store/submissions";
import { t } from "../../utils/text";
import Notice from "../ui/Notice";

export function noticeFor({ phase, error, edited }) {
  if (error) return { look: "error", text: t(error.explanation) };
  if (phase === PHASE.SLOW) return { look: "warning", text: t("submission.slow") };
  if (phase === PHASE.UNKNOWN) return { look: "warning", text: t("submission.unknown") };
  if (phase === PHASE.NOT_SENT) return { look: "error", text: t("submission.notSent") };
  return edited ? { look: "warning", text: t("submission.earlierSaved") } : null;
}

/** What became of a submission, unless it is plain success, which the toast tells. */
export default function SubmissionStatus({ submission, style }) {
  return <Notice {...noticeFor(submission)} style={style} />;
}
