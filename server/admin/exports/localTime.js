import { MINUTE_MS } from "#rules";
import { offsetAt } from "../../time.js";

/** ISO 8601 with the zone's offset at that instant; null stays null. */
export function localTime(instant, timeZone) {
  if (instant === null) return null;
  const offsetMs = Math.round(offsetAt(instant, timeZone)) * MINUTE_MS;
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  const offset = `${offsetMs < 0 ? "-" : "+"}${hoursAndMinutes}`;
  return new Date(instant + offsetMs).toISOString().replace("Z", offset);
}
