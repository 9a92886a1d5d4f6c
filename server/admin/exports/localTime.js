import { MINUTE_MS } from "#rules";
import { offsetAt, remembered } from "../../time.js";

const offsetText = remembered(
  (offsetMs) =>
    (offsetMs < 0 ? "-" : "+") + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16),
);

/** ISO 8601 with the zone's offset at that instant; null stays null. */
export function localTime(instant, timeZone) {
  if (instant === null) return null;
  const offsetMs = Math.round(offsetAt(instant, timeZone)) * MINUTE_MS;
  return new Date(instant + offsetMs).toISOString().replace("Z", offsetText(offsetMs));
}
