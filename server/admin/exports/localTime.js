import { TZDate } from "@date-fns/tz";
import { MINUTE_MS } from "#rules";

// Asking Intl for an offset is slow, and zones change theirs only on the quarter hour.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const REMEMBERED_MAX = 10_000;
const offsets = new Map();

function offsetAt(instant, timeZone) {
  const key = `${Math.floor(instant / QUARTER_HOUR_MS)} ${timeZone}`;
  if (!offsets.has(key)) {
    if (offsets.size === REMEMBERED_MAX) offsets.clear();
    const date = new TZDate(instant, timeZone);
    const text = date.toISOString().slice(-"+00:00".length);
    offsets.set(key, { ms: -date.getTimezoneOffset() * MINUTE_MS, text });
  }
  return offsets.get(key);
}

/** ISO 8601 with the zone's offset at that instant; null stays null. */
export function localTime(instant, timeZone) {
  if (instant === null) return null;
  const offset = offsetAt(instant, timeZone);
  return new Date(instant + offset.ms).toISOString().replace("Z", offset.text);
}
