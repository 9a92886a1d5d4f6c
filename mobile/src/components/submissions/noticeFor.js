import { PHASE } from "../../store/submissions";
import { t } from "../../utils/text";

/** A Notice's props for what became of a submission; null for plain success, which is a toast. */
export function noticeFor({ phase, error, edited }) {
  if (error) return { look: "error", text: t(error.explanation) };
  if (phase === PHASE.SLOW) return { look: "warning", text: t("submission.slow") };
  if (phase === PHASE.UNKNOWN) return { look: "warning", text: t("submission.unknown") };
  if (phase === PHASE.NOT_SENT) return { look: "error", text: t("submission.notSent") };
  return edited ? { look: "warning", text: t("submission.earlierSaved") } : null;
}
