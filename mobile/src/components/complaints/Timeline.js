import { View } from "react-native";

import { hasWholeTimeline, timelineOf } from "../../utils/complaintTimeline";
import { t } from "../../utils/text";
import Field from "../ui/Field";
import TimelineBehind from "./TimelineBehind";
import TimelineEntry from "./TimelineEntry";

/** The filing, status changes, replies and hand-overs, oldest first. */
export default function Timeline({ complaint, error, onRetry }) {
  const events = timelineOf(complaint);
  return (
    <Field label={t("timeline.title")}>
      <View role="list" aria-label={t("timeline.title")}>
        {events.map((event, index) => (
          <TimelineEntry key={event.id} event={event} leadsOn={index < events.length - 1} />
        ))}
      </View>
      {!hasWholeTimeline(complaint) && <TimelineBehind error={error} onRetry={onRetry} />}
    </Field>
  );
}
