// How a person's dates read, and which is the current one. A "person" here is `{userId, timeline,
// records, earlyClosings}`, where `records` maps dates to what records.js gives.
import { DAY_STATE, HOUR_MS } from "#rules";
import { EVERYONE } from "./earlyClosings.js";
import { closedAtOf, stateOf } from "./records.js";
import {
  calendarDateAt,
  dayAfter,
  dayBefore,
  LEAD_MS,
  scheduledClosing,
  scheduleOn,
  siteDateAt,
  utcDayNear,
} from "./schedule.js";

const CURRENT_AFTER_SHIFT_MS = HOUR_MS;
const CURRENT_AFTER_FINISH_MS = 4 * HOUR_MS;

/** The dates whose records can bear on the current day, in any zone. */
export const recentRange = (now) => ({ from: utcDayNear(now, -3), to: utcDayNear(now, 2) });

/** The shortest range that holds all of `dates`. */
export function rangeOf(dates) {
  const sorted = dates.toSorted();
  return { from: sorted[0], to: sorted.at(-1) };
}

/** The dates that a timeline must cover, to tell the current day and the days of `range`. */
export function rangeAround(now, range) {
  const [from, to] = [utcDayNear(now, -4), utcDayNear(now, 6)];
  if (!range) return { from, to };
  return {
    from: range.from < from ? range.from : from,
    to: range.to < to ? to : dayAfter(range.to),
  };
}

function blankRecord({ userId, timeline, earlyClosings }, date) {
  const { site, shift } = timeline.postingOn(date);
  const closing = earlyClosings.find(
    (each) => each.date === date && each.siteId === site.id && (each.userId !== EVERYONE || !shift),
  );
  return {
    userId,
    date,
    siteId: site.id,
    timeZone: site.timeZone,
    closesAt: scheduledClosing(timeline, date),
    closedAt: closing?.at ?? null,
    checkIn: null,
    checkOut: null,
  };
}

const recordOn = (person, date) => person.records.get(date) ?? blankRecord(person, date);

/** The date's record, blank if nobody checked in, with its `posting` and how it reads `now`. */
export function dayOn(person, date, now) {
  const record = recordOn(person, date);
  const posting = person.timeline.postingOn(date);
  return {
    userId: record.userId,
    date,
    posting,
    siteId: record.siteId,
    // A backdated change of site recounts the day on that site's clock.
    timeZone: record.siteId === posting.site.id ? record.timeZone : posting.site.timeZone,
    state: stateOf(record, now),
    recorded: record.checkIn !== null,
    checkIn: record.checkIn,
    checkOut: record.checkOut,
    closesAt: record.closesAt,
    closedAt: closedAtOf(record, now),
  };
}

// A check-in that is still to come was stamped by a clock that ran ahead, and must not hold anyone.
function latestRecord({ records }, now, matches = () => true) {
  let latest;
  for (const record of records.values()) {
    if (record.checkIn.at > now || record.date < latest?.date) continue;
    if (matches(record)) latest = record;
  }
  return latest;
}

function dateByShift(timeline, calendarDate, now) {
  let nearest;
  let justEnded;
  for (const date of [dayBefore(calendarDate), calendarDate, dayAfter(calendarDate)]) {
    const { shift } = scheduleOn(timeline, date);
    if (!shift || now < shift.start - LEAD_MS) continue;
    // The half settles a tie for the later start.
    const distance = Math.abs(now + 0.5 - shift.start);
    if (now >= shift.end) {
      if (now < shift.end + CURRENT_AFTER_SHIFT_MS) justEnded = date;
    } else if (!nearest || distance < nearest.distance) {
      nearest = { date, distance };
    }
  }
  return nearest?.date ?? justEnded;
}

/** A day begun under the site's earlier hours stays current until its own closing. */
function dateWithoutShift({ timeline }, latest, now) {
  const outlasts = now < latest?.closesAt && !timeline.postingOn(latest.date).shift;
  return outlasts ? latest.date : siteDateAt(timeline, now);
}

/** When the day was checked out, and when it was closed early, if it was. */
const finishesOf = ({ checkOut, closedAt, closesAt }) =>
  [checkOut?.at, closedAt < closesAt && closedAt].filter(Boolean);

function dateJustFinished(person, calendarDate, now) {
  const yesterday = dayBefore(calendarDate);
  const isRecent = (at) => at <= now && now < at + CURRENT_AFTER_FINISH_MS;
  return [calendarDate, yesterday, dayBefore(yesterday)].find((date) =>
    finishesOf(recordOn(person, date)).some(isRecent),
  );
}

function dateByClock(person, latest, now) {
  const { timeline } = person;
  const calendarDate = calendarDateAt(timeline, now);
  const byShift = dateByShift(timeline, calendarDate, now);
  if (byShift) return byShift;
  if (!timeline.postingOn(calendarDate).shift) return dateWithoutShift(person, latest, now);
  return dateJustFinished(person, calendarDate, now) ?? calendarDate;
}

/** The date that takes the person's punches. docs/workday.md gives the rules in words. */
export function currentDateAt(person, now) {
  const open = latestRecord(person, now, (each) => stateOf(each, now) === DAY_STATE.IN_PROGRESS);
  if (open) return open.date;
  const latest = latestRecord(person, now);
  const date = dateByClock(person, latest, now);
  return latest?.date > date ? latest.date : date;
}

/**
 * Which of the recent records `currentDateAt` needs for these timelines: those dated `since` or
 * later, and those that close after `closesAfter`. The current day's own is among them.
 */
export function decidingRecords(timelines, now) {
  let since = recentRange(now).to;
  for (const timeline of timelines) {
    const date =
      dateByShift(timeline, calendarDateAt(timeline, now), now) ?? siteDateAt(timeline, now);
    if (date < since) since = date;
  }
  return { since, closesAfter: now - CURRENT_AFTER_FINISH_MS };
}

/** Every instant at which a rule of `currentDateAt` begins or ceases to name this date. */
function turningPointsOf(person, date) {
  const { midnight, workday, shift } = scheduleOn(person.timeline, date);
  // After a move to a distant zone, even the shift after next can overlap this one.
  const rivals = [dayAfter(date), dayAfter(dayAfter(date))].map(
    (later) => scheduleOn(person.timeline, later).shift,
  );
  const record = recordOn(person, date);
  const finishes = finishesOf(record);
  return [
    ...[midnight, workday.startsAt, record.closesAt, record.checkIn?.at],
    ...[...finishes, ...finishes.map((at) => at + CURRENT_AFTER_FINISH_MS)],
    ...(shift ? [shift.start - LEAD_MS, shift.end, shift.end + CURRENT_AFTER_SHIFT_MS] : []),
    ...rivals.map((rival) => shift && rival && (shift.start + rival.start) / 2),
  ];
}

/** When the clock alone will have made another date the current one; `now` if one is already. */
export function nextChangeAt(person, current, now) {
  if (currentDateAt(person, now) !== current) return now;
  const instants = [];
  for (let days = -3; days <= 4; days++) {
    for (const instant of turningPointsOf(person, utcDayNear(now, days))) {
      if (instant > now) instants.push(instant);
    }
  }
  return Float64Array.from(instants)
    .sort()
    .find((instant) => currentDateAt(person, instant) !== current);
}
