// An "instant" is milliseconds since 1970, always taken from this process's clock.
import { tzOffset } from "@date-fns/tz";
import { DAY_MS, MINUTE_MS } from "#rules";

export const isoOrNull = (instant) => (instant === null ? null : new Date(instant).toISOString());

export const serverTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? "UTC";

const knownZones = new Set();

export function isTimeZone(name) {
  // Newer Node versions also accept bare offsets, which know no daylight saving.
  if (typeof name !== "string" || !/^[a-z][\w/+-]*$/i.test(name)) return false;
  if (knownZones.has(name.toLowerCase())) return true;
  try {
    Intl.DateTimeFormat("en", { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(name.toLowerCase());
  return true;
}

// tzOffset keeps a formatter for every spelling, so it is given only one.
const offsetMs = (timeZone, instant) =>
  Math.round(tzOffset(timeZone.toLowerCase(), new Date(instant)) * MINUTE_MS);

/** The calendar day, as yyyy-mm-dd, that `instant` falls on in the zone. */
export const dayAt = (instant, timeZone) =>
  new Date(instant + offsetMs(timeZone, instant)).toISOString().slice(0, 10);

/**
 * When the zone's clocks show `clockTime` (HH:MM) on `day`. A time that daylight saving skips moves
 * forward; a repeated one takes its first occurrence.
 */
export function instantAt(day, clockTime, timeZone) {
  const wallClock = Date.parse(`${day}T${clockTime}:00Z`);
  const [byEarlierOffset, byLaterOffset] = [-DAY_MS, DAY_MS].map(
    (shift) => wallClock - offsetMs(timeZone, wallClock + shift),
  );
  if (byEarlierOffset === byLaterOffset) return byEarlierOffset;
  const showsIt = (instant) => instant + offsetMs(timeZone, instant) === wallClock;
  return [byEarlierOffset, byLaterOffset].find(showsIt) ?? byEarlierOffset;
}

export const startOfDay = (day, timeZone) => instantAt(day, "00:00", timeZone);
