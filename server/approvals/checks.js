// Holds a correction against the person's days as they count now. Each check runs under their lock.
import {
  CORRECTION_KIND,
  CORRECTION_STATUS,
  correctionProblems,
  countDay,
  coversDate,
  DAY_STATE,
  ERROR,
  inForceOn,
  MARK,
  message,
  shiftDay,
  spanOf,
} from "#rules";
import { factsOfDays } from "../attendance/entries.js";
import { ApiError, invalidInput } from "../errors.js";
import { lockedMonthsIn } from "../sites/lockedMonths.js";

// A period may start the day before its date, and a day's punches may end two days after theirs.
const OVERLAP_REACH_DAYS = 3;

/** The facts of the dates that it covers, and of those near enough to overlap it. */
async function readDays(tx, correction, now) {
  const { userId, date, lastDate, kind } = correction;
  if ((await lockedMonthsIn(tx, { from: date, to: lastDate })).length > 0) {
    throw new ApiError(ERROR.MONTH_LOCKED);
  }
  const reach = kind === CORRECTION_KIND.LEAVE ? 0 : OVERLAP_REACH_DAYS;
  const range = { from: shiftDay(date, -reach), to: shiftDay(lastDate, reach) };
  const days = (await factsOfDays(tx, [userId], range, now)).get(userId);
  return {
    covered: days.filter((day) => coversDate(correction, day.date)),
    nearby: days.filter((day) => !coversDate(correction, day.date)),
  };
}

/** Someone at work still is; of a day left without a check-out, only the check-in is known. */
function countedSpans(facts) {
  const { mark, periods } = countDay(facts);
  return periods.map((period) => {
    const { start, end } = spanOf(period, facts.offsets);
    return { start, end: end ?? (mark === MARK.AT_WORK ? Infinity : start) };
  });
}

function refuseOverlap(spans, nearby) {
  const overlaps = (other) =>
    spans.some(({ start, end }) => start < other.end && other.start < end);
  const clash = nearby.find((day) => countedSpans(day).some(overlaps));
  if (clash) throw invalidInput({ periods: message("period.overlaps", { date: clash.date }) });
}

const conflict = (text) => new ApiError(ERROR.CORRECTION_CONFLICT, { text });

function refuseSecondPending(covered) {
  const waiting = covered.find((day) => countDay(day).pendingCorrection);
  if (waiting) throw conflict(message("correction.anotherPending", { date: waiting.date }));
}

/** Throws unless `correction` may be given `status`, PENDING or APPROVED. */
export async function checkCorrection(tx, correction, status, now) {
  const { covered, nearby } = await readDays(tx, correction, now);
  const [{ date, today, state, offsets, checkIn }] = covered;
  const setsTimes = correction.kind !== CORRECTION_KIND.LEAVE;
  if (setsTimes && date === today && state === DAY_STATE.IN_PROGRESS) {
    throw conflict(message("correction.inProgress"));
  }
  const problems = correctionProblems(correction, { today, now, offsets, hasPunch: !!checkIn });
  if (problems) throw invalidInput(problems);

  const outside = covered.find((day) => !day.employed);
  if (outside) {
    const field = outside.date === date ? "date" : "lastDate";
    throw invalidInput({ [field]: message("correction.notEmployed", { date: outside.date }) });
  }
  if (status === CORRECTION_STATUS.PENDING) refuseSecondPending(covered);
  const spans = correction.periods.map((period) => spanOf(period, offsets));
  refuseOverlap(spans, nearby);
}

/** Revoking brings back the punches or an earlier correction, whose time may since be taken. */
export async function checkRevocation(tx, row, now) {
  const { covered, nearby } = await readDays(tx, row, now);
  const [day] = covered;
  if (inForceOn(day.date, day.corrections).times?.id !== row.id) return;
  const corrections = day.corrections.filter(({ id }) => id !== row.id);
  refuseOverlap(countedSpans({ ...day, corrections }), nearby);
}
