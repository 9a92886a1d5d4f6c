import { hasWholeTimeline, newestMessageOf } from "../../utils/complaintTimeline";
import { t } from "../../utils/text";
import Field from "../ui/Field";
import TimelineBehind from "./TimelineBehind";
import TimelineEntry from "./TimelineEntry";

/** The latest reply or remark, if there is one. */
export default function NewestMessage({ complaint, error, onRetry }) {
  if (!hasWholeTimeline(complaint)) return <TimelineBehind error={error} onRetry={onRetry} />;
  const event = newestMessageOf(complaint);
  return (
    event && (
      <Field label={t("timeline.newest")}>
        <TimelineEntry event={event} role="none" />
      </Field>
    )
  );
}
