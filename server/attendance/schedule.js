// What a person's postings make of each date, whether or not they come to work.
import { DAY_MS, HOUR_MS, shiftDay, shiftSpan } from "#rules";
import { dayNumbered, offsetsAround, remembered, startOfDay } from "../time.js";
import { workdayOn } from "./workday.js";

/** How long before its shift a date becomes the current day, and so when the last must close. */
export const LEAD_MS = 4 * HOUR_MS;
const OPEN_AFTER_SHIFT_MS = { least: 2 * HOUR_MS, most: 10 * HOUR_MS };

export const dayBefore = remembered((date) => shiftDay(date, -1));
export const dayAfter = remembered((date) => shiftDay(date, 1));

/** The date in UTC, `days` after `instant`. */
export const utcDayNear = (instant, days) => dayNumbered(Math.floor(instant / DAY_MS) + days);

const timesOn = remembered((date, timeZone, closingTime, shift) => ({
  midnight: startOfDay(date, timeZone),
  workday: workdayOn({ timeZone, closingTime }, date),
  shift: shift && shiftSpan(date, shift, offsetsAround(date, timeZone)),
}));

/** `midnight`, which begins the date; the site's `workday`; and `shift`, `{start, end}` or null. */
export function scheduleOn(timeline, date) {
  const { site, shift } = timeline.postingOn(date);
  return timesOn(date, site.timeZone, site.closingTime, shift);
}

export function scheduledClosing(timeline, date) {
  const { workday, shift } = scheduleOn(timeline, date);
  if (!shift) return workday.closesAt;
  const nextStart = scheduleOn(timeline, dayAfter(date)).shift?.start ?? Infinity;
  const latest = Math.min(shift.end + OPEN_AFTER_SHIFT_MS.most, nextStart - LEAD_MS);
  return Math.max(latest, shift.end + OPEN_AFTER_SHIFT_MS.least);
}

/** The calendar date at the person's site, which may itself change with the date. */
export function calendarDateAt(timeline, instant) {
  let date = utcDayNear(instant, 1);
  while (instant < scheduleOn(timeline, date).midnight) date = dayBefore(date);
  return date;
}

/** The date of the workday at the person's site. */
export function siteDateAt(timeline, instant) {
  const date = calendarDateAt(timeline, instant);
  return instant < scheduleOn(timeline, date).workday.startsAt ? dayBefore(date) : date;
}
