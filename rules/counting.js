// How a day counts, on every screen and in every export.
import { HOUR_MS, weekdayOf } from "./calendar.js";
import { localAt, minutesBetween, shiftSpan, spanOf } from "./clock.js";
import { CORRECTION_KIND, CORRECTION_STATUS, coversDate } from "./corrections.js";
import { PLACE } from "./workday.js";

export * from "./clock.js";

export const MARKS = [
  ...["PRESENT", "AT_WORK", "UNSETTLED", "HOLIDAY", "OFF"],
  ...["LEAVE", "EXPECTED", "NO_RECORD", "ABSENT"],
];
export const MARK = Object.fromEntries(MARKS.map((mark) => [mark, mark]));

export const FLAG = { OUTSIDE_SITE: "OUTSIDE_SITE", MOCKED: "MOCKED" };

// Arriving this much early, or less, earns no overtime.
const EARLY_ARRIVAL_MS = HOUR_MS;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const minutesIn = (spans, until = Infinity) =>
  sum(spans.map(({ start, end }) => minutesBetween(start, Math.min(end, until))));

function countSpans(date, spans, { shift, grace, restDay, offsets }) {
  const isOver = spans.at(-1)?.end !== null;
  const minutesWorked = isOver ? minutesIn(spans) : null;
  if (restDay) return { minutesWorked, lateMinutes: 0, overtimeMinutes: minutesWorked ?? 0 };
  if (shift === null) return { minutesWorked, lateMinutes: null, overtimeMinutes: null };
  if (spans.length === 0) return { minutesWorked, lateMinutes: 0, overtimeMinutes: 0 };

  const { start, end } = shiftSpan(date, shift, offsets);
  const arrival = spans[0].start;
  const late = arrival < end ? minutesBetween(start, arrival) : 0;
  const early = isOver && arrival >= start - EARLY_ARRIVAL_MS ? minutesIn(spans, start) : 0;
  const overtime = isOver ? minutesWorked - early - minutesBetween(start, end) : 0;
  return {
    minutesWorked,
    lateMinutes: late > grace ? late : 0,
    overtimeMinutes: overtime > grace ? overtime : 0,
  };
}

/** `{minutesWorked, lateMinutes, overtimeMinutes}` for these periods, under a day's `terms`. */
function countPeriods(date, periods, terms) {
  const spans = periods.map((period) => spanOf(period, terms.offsets));
  return countSpans(date, spans, terms);
}

/** The mark of a day with no work and no leave. */
function emptyMarkOf(facts) {
  const { date, shift, offsets, weeklyOff, holiday, today, now, closed, locked } = facts;
  if (!facts.employed) return null;
  if (holiday !== null) return MARK.HOLIDAY;
  if (weeklyOff?.includes(weekdayOf(date))) return MARK.OFF;
  // A locked month is over, even if a change of hours, zone or clock says otherwise.
  if (date > today && !locked) return null;
  const mayStillCome = () =>
    date === today || (shift !== null && now < shiftSpan(date, shift, offsets).end);
  if (!closed && mayStillCome()) return MARK.EXPECTED;
  return weeklyOff === null || date < facts.accountMadeOn ? MARK.NO_RECORD : MARK.ABSENT;
}

/** All that counting needs to know of a day besides its periods. The app previews with it. */
export function termsOf(facts) {
  const { shift, grace, offsets } = facts;
  const emptyMark = emptyMarkOf(facts);
  const restDay = emptyMark === MARK.HOLIDAY || emptyMark === MARK.OFF;
  return { shift, grace, restDay, offsets, emptyMark };
}

const idleMark = ({ restDay, emptyMark }, onLeave) =>
  onLeave && !restDay ? MARK.LEAVE : emptyMark;

const isApproved = ({ status }) => status === CORRECTION_STATUS.APPROVED;
const isLeave = ({ kind }) => kind === CORRECTION_KIND.LEAVE;

/**
 * What counts on `date`, of corrections in the order of their approval: `times` is the latest
 * WORKED or NOT_WORKED, and `leave` stands beside it. Either may be undefined.
 */
export function inForceOn(date, corrections) {
  const approved = corrections.filter((each) => isApproved(each) && coversDate(each, date));
  return { times: approved.filter((each) => !isLeave(each)).pop(), leave: approved.find(isLeave) };
}

/** The correction that gave a DayEntry its mark; undefined if none did. */
export function decidingCorrection({ date, mark }, corrections) {
  const { times, leave } = inForceOn(date, corrections);
  return mark === MARK.LEAVE ? leave : times;
}

function flagsOf({ checkIn, checkOut }) {
  const flags = [];
  if (checkIn?.place === PLACE.OUTSIDE || checkOut?.place === PLACE.OUTSIDE)
    flags.push(FLAG.OUTSIDE_SITE);
  if (checkIn?.mocked || checkOut?.mocked) flags.push(FLAG.MOCKED);
  return flags;
}

function markedWork(facts, terms) {
  const { date, offsets, checkIn, checkOut } = facts;
  if (!facts.employed) return { mark: null, periods: [], spans: [], corrected: false };
  const { times, leave } = inForceOn(date, facts.corrections);
  if (times?.kind === CORRECTION_KIND.WORKED) {
    const spans = times.periods.map((period) => spanOf(period, offsets));
    return { mark: MARK.PRESENT, periods: times.periods, spans, corrected: true };
  }
  if (times || !checkIn) {
    const mark = idleMark(terms, Boolean(leave));
    return { mark, periods: [], spans: [], corrected: Boolean(times) || mark === MARK.LEAVE };
  }
  const unfinished = facts.closed ? MARK.UNSETTLED : MARK.AT_WORK;
  return {
    mark: checkOut ? MARK.PRESENT : unfinished,
    periods: [
      { from: localAt(checkIn.at, offsets), to: checkOut && localAt(checkOut.at, offsets) },
    ],
    // From the instants, since a local time is ambiguous when the clocks go back.
    spans: [{ start: checkIn.at, end: checkOut && checkOut.at }],
    corrected: false,
  };
}

/**
 * The DayEntry of one person's date, from its `facts`:
 *
 * - `date`, and for it `site`, `department`, `timeZone`, `offsets`, `shift`, `grace`, `weeklyOff`
 *   (null if not set), `holiday` (its name or null), `employed`, `closed` and `locked`
 * - `checkIn` and `checkOut`: null, or `{at, place, mocked, photoRef}` with `at` an instant
 * - `corrections`: the person's, of any dates, in the order of their approval
 * - `accountMadeOn`, `today` (their current day) and `now`
 */
export function countDay(facts) {
  const { date } = facts;
  const terms = termsOf(facts);
  const { mark, periods, spans, corrected } = markedWork(facts, terms);
  const { minutesWorked, lateMinutes, overtimeMinutes } = countSpans(date, spans, terms);
  return {
    date,
    mark,
    site: facts.site,
    department: facts.department,
    shift: facts.shift,
    timeZone: facts.timeZone,
    periods,
    minutesWorked,
    lateMinutes,
    overtimeMinutes,
    flags: flagsOf(facts),
    corrected,
    pendingCorrection: facts.corrections.some(
      (each) => each.status === CORRECTION_STATUS.PENDING && coversDate(each, date),
    ),
    holiday: facts.holiday,
    photoRef: facts.checkIn?.photoRef ?? null,
  };
}

/** The mark and counts that a day, as the API gives it, would have once a correction is approved. */
export function previewDay(day, { kind, periods }) {
  const { date, terms, mark, minutesWorked, lateMinutes, overtimeMinutes } = day;
  if (kind === CORRECTION_KIND.WORKED) {
    return { mark: MARK.PRESENT, ...countPeriods(date, periods, terms) };
  }
  const asksLeave = kind === CORRECTION_KIND.LEAVE;
  if (asksLeave && day.periods.length > 0) {
    return { mark, minutesWorked, lateMinutes, overtimeMinutes };
  }
  const onLeave = asksLeave || Boolean(inForceOn(date, day.corrections).leave);
  return { mark: idleMark(terms, onLeave), ...countPeriods(date, [], terms) };
}

export function totalsOf(entries) {
  const marked = (wanted) => entries.filter(({ mark }) => mark === wanted).length;
  return {
    present: marked(MARK.PRESENT),
    absent: marked(MARK.ABSENT),
    noRecord: marked(MARK.NO_RECORD),
    leave: marked(MARK.LEAVE),
    off: marked(MARK.OFF),
    holiday: marked(MARK.HOLIDAY),
    unsettled: marked(MARK.UNSETTLED),
    lateDays: entries.filter(({ lateMinutes }) => lateMinutes > 0).length,
    minutesWorked: sum(entries.map(({ minutesWorked }) => minutesWorked ?? 0)),
    overtimeMinutes: sum(entries.map(({ overtimeMinutes }) => overtimeMinutes ?? 0)),
  };
}
