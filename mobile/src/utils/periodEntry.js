// People enter clock times alone. An "entry" is `{date, from, to, overnight}`: HH:MM or null for
// the times, the date of `from`, and whether `to` is on the date after it.
import { HOUR_MS, periodProblems, shiftDay, shiftPeriod } from "@oag/rules";

// A start this close to a known time belongs with it, even across midnight.
const NEAR_MS = 4 * HOUR_MS;

const wallClock = (localAt) => Date.parse(`${localAt}:00Z`);

export const emptyEntry = (date) => ({ date, from: null, to: null, overnight: false });

const entryOf = ({ from, to }) => ({
  date: from.slice(0, 10),
  from: from.slice(-5),
  to: to && to.slice(-5),
  overnight: Boolean(to) && to.slice(0, 10) > from.slice(0, 10),
});

const periodOf = ({ date, from, to, overnight }) => ({
  from: from && `${date}T${from}`,
  to: to && `${overnight ? shiftDay(date, 1) : date}T${to}`,
});

/** What was recorded on a day, as one period; null without a check-in. */
export const punchedPeriod = ({ checkIn, checkOut }) =>
  checkIn && { from: checkIn.localAt, to: checkOut?.localAt ?? null };

/** What a day's form starts from: the times that count, else the punches, else the shift. */
export function knownEntries(day) {
  const shift = day.shift && shiftPeriod(day.date, day.shift);
  const known = day.periods.length > 0 ? day.periods : [punchedPeriod(day) ?? shift];
  if (!known[0]) return [emptyEntry(day.date)];
  return known.map(({ from, to }) =>
    entryOf({ from, to: to ?? (shift && shift.to > from ? shift.to : null) }),
  );
}

/** The entries that have begun by `leavingAt`, with the last of them ending then. */
export function endingAt(entries, leavingAt) {
  const begun = inOrder(entries).filter((entry) => entry.from && periodOf(entry).from < leavingAt);
  const last = begun.pop() ?? entries[0];
  return last.from ? [...begun, entryOf({ ...periodOf(last), to: leavingAt })] : entries;
}

/** The date of a start: just after the `previous` entry, near the punch, in the shift, or the day's. */
function dateOfStart(time, day, previous) {
  const before = previous?.from && previous.to && periodOf(previous);
  const punch = day.checkIn && wallClock(day.checkIn.localAt);
  const shift = day.shift && shiftPeriod(day.date, day.shift);
  const spans = [
    before && [wallClock(before.from), wallClock(before.to) + NEAR_MS],
    punch && [punch - NEAR_MS, punch + NEAR_MS],
    shift && [wallClock(shift.from) - NEAR_MS, wallClock(shift.to)],
  ];
  const dates = [0, 1, -1].map((count) => shiftDay(day.date, count));
  const dateWithin = ([start, end]) =>
    dates.find((date) => {
      const at = wallClock(`${date}T${time}`);
      return start <= at && at <= end;
    });
  return spans.filter(Boolean).map(dateWithin).find(Boolean) ?? day.date;
}

/** `entries` with a new `from` or `to` at `index`, and the dates that follow from it. */
export function withTime(entries, index, change, day) {
  const entry = { ...entries[index], ...change };
  const { from, to } = entry;
  if (change.from) entry.date = dateOfStart(from, day, entries[index - 1]);
  if (from && to && from !== to) entry.overnight = to < from;
  return entries.map((each, at) => (at === index ? entry : each));
}

/** The periods to send, in order of time however they were entered. */
export const periodsOf = (entries) => inOrder(entries).map(periodOf);

function inOrder(entries) {
  const [first, second] = entries.map((entry) => periodOf(entry).from);
  return first && second && second < first ? [...entries].reverse() : entries;
}

/** `[{from, to}]`: for each entry, the problem with either time. */
export function entryProblems(entries, { date, terms }) {
  const problems = periodProblems({ date, periods: periodsOf(entries) }, terms);
  return entries.map((entry) => problems[inOrder(entries).indexOf(entry)]);
}
