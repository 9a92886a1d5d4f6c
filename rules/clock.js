// A site's clock without Intl, which phones cannot be trusted with. A "local time" is
// yyyy-mm-ddTHH:MM on that clock. `offsets` describes it for a few days: `{before, after}` are
// minutes east of UTC, on either side of `changesAt`, which is an instant or null.
import { isDay, MINUTE_MS, shiftDay, twoDigits, utcDayAt } from "./calendar.js";
import { isClockTime, parseShift } from "./workday.js";

export const UTC_OFFSETS = { before: 0, after: 0, changesAt: null };

export const isLocalTime = (value) =>
  typeof value === "string" &&
  isDay(value.slice(0, 10)) &&
  value[10] === "T" &&
  isClockTime(value.slice(11));

const offsetAt = (instant, { before, after, changesAt }) =>
  changesAt !== null && instant >= changesAt ? after : before;

export function localAt(instant, offsets) {
  const wallClock = new Date(instant + offsetAt(instant, offsets) * MINUTE_MS);
  const time = `${twoDigits(wallClock.getUTCHours())}:${twoDigits(wallClock.getUTCMinutes())}`;
  return `${utcDayAt(wallClock.getTime())}T${time}`;
}

/** A time that daylight saving skips moves forward; a repeated one takes its first occurrence. */
export function instantOfLocal(localTime, { before, after, changesAt }) {
  const wallClock = Date.parse(`${localTime}:00Z`);
  const byEarlier = wallClock - before * MINUTE_MS;
  const byLater = wallClock - after * MINUTE_MS;
  return changesAt !== null && byEarlier >= changesAt && byLater >= changesAt ? byLater : byEarlier;
}

/** `{from, to}` local times as `{start, end}` instants. A `to` of null stays null. */
export const spanOf = ({ from, to }, offsets) => ({
  start: instantOfLocal(from, offsets),
  end: to === null ? null : instantOfLocal(to, offsets),
});

/** The local times of a shift, such as "22:00-06:00", that starts on `date`. */
export function shiftPeriod(date, shift) {
  const { start, end, endsNextDay } = parseShift(shift);
  return { from: `${date}T${start}`, to: `${endsNextDay ? shiftDay(date, 1) : date}T${end}` };
}

export const shiftSpan = (date, shift, offsets) => spanOf(shiftPeriod(date, shift), offsets);

/** Real minutes between two instants, which lose their seconds first. Never negative. */
export const minutesBetween = (start, end) =>
  Math.max(0, Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS));
