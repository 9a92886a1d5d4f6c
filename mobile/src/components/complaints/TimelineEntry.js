import { COMPLAINT_STATUS_LOOK, EVENT_LOOK } from "../../constants/complaintLooks";
import { lookOf } from "../../constants/statusLooks";
import { eventTitle } from "../../utils/complaintText";
import HistoryEntry from "./HistoryEntry";

export default function TimelineEntry({ event, ...entry }) {
  const { kind, to, byName, at, text } = event;
  const look = EVENT_LOOK[kind] ?? lookOf(COMPLAINT_STATUS_LOOK, to);
  return (
    <HistoryEntry
      title={eventTitle(event)}
      by={byName}
      at={at}
      remark={text}
      {...look}
      {...entry}
    />
  );
}
