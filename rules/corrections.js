import { ROLE } from "./accounts.js";
import { DAY_MS, dayProblem, daysBetween, isDay } from "./calendar.js";
import { isLocalTime, spanOf, UTC_OFFSETS } from "./clock.js";
import { remarkProblem } from "./complaints.js";
import { choiceProblem, fieldProblems, textProblem } from "./fields.js";
import { message } from "./text/say.js";

export const CORRECTION_KIND = { WORKED: "WORKED", NOT_WORKED: "NOT_WORKED", LEAVE: "LEAVE" };
export const CORRECTION_KINDS = Object.keys(CORRECTION_KIND);

export const CORRECTION_STATUS = {
  PENDING: "PENDING",
  APPROVED: "APPROVED",
  DECLINED: "DECLINED",
  WITHDRAWN: "WITHDRAWN",
  REVOKED: "REVOKED",
};
export const CORRECTION_STATUSES = Object.keys(CORRECTION_STATUS);

export const CORRECTION_FILTERS = ["pending", "decided", "all"];

export const REASON_MAX = 500;
export const PERIODS_MAX = 2;
export const LEAVE_DAYS_MAX = 62;

const { PENDING, APPROVED, DECLINED, WITHDRAWN, REVOKED } = CORRECTION_STATUS;

/** Each status that a person can give a correction: who may, and from which status. */
export const DECISION = {
  [APPROVED]: { role: ROLE.SUPERVISOR, from: PENDING, needsRemark: false },
  [DECLINED]: { role: ROLE.SUPERVISOR, from: PENDING, needsRemark: true },
  [WITHDRAWN]: { role: ROLE.OPERATOR, from: PENDING, needsRemark: false },
  [REVOKED]: { role: ROLE.SUPERVISOR, from: APPROVED, needsRemark: true },
};
export const DECISIONS = Object.keys(DECISION);

/** The statuses to which someone in `role` may move a correction. */
export const decisionsOpenTo = (role, status) =>
  DECISIONS.filter((to) => DECISION[to].role === role && DECISION[to].from === status);

export const coversDate = ({ date, lastDate }, day) => date <= day && day <= lastDate;

export const decisionProblems = ({ status, remark }) =>
  fieldProblems({
    status: choiceProblem(status, DECISIONS),
    remark: remarkProblem(remark, {
      required: DECISIONS.includes(status) && DECISION[status].needsRemark,
    }),
  });

function timeProblem(time, date) {
  if (time == null || time === "") return message("period.timeRequired");
  if (!isLocalTime(time)) return message("period.notLocalTime");
  const isNear = !isDay(date) || Math.abs(daysBetween(date, time.slice(0, 10))) <= 1;
  return isNear ? null : message("period.tooFar");
}

/**
 * `[{from, to}]`: for each period the problem with either time, or null. Give the day's `offsets`
 * so that minutes are real ones, and the server's `now` where it is known.
 */
export function periodProblems({ date, periods }, { offsets = UTC_OFFSETS, now = Infinity } = {}) {
  let lastEnd = -Infinity;
  let totalMs = 0;
  return periods.map((period) => {
    const unread = { from: timeProblem(period?.from, date), to: timeProblem(period?.to, date) };
    if (unread.from || unread.to) return unread;
    const { start, end } = spanOf(period, offsets);
    const from = start < lastEnd ? message("period.outOfOrder") : null;
    lastEnd = end;
    totalMs += end - start;
    if (end <= start) return { from, to: message("period.reversed") };
    if (end > now) return { from, to: message("period.notOver") };
    return { from, to: totalMs > DAY_MS ? message("period.tooLong") : null };
  });
}

function periodsProblem({ date, kind, periods }, context) {
  const isList = Array.isArray(periods);
  if (kind !== CORRECTION_KIND.WORKED) {
    const areLeftOut = periods == null || (isList && periods.length === 0);
    return areLeftOut || !CORRECTION_KINDS.includes(kind) ? null : message("period.unwanted");
  }
  if (!isList || periods.length === 0 || periods.length > PERIODS_MAX) {
    return message("period.oneOrTwo");
  }
  const problems = periodProblems({ date, periods }, context);
  return problems.map(({ from, to }) => from ?? to).find(Boolean);
}

function dateProblem({ date, kind }, { today, hasPunch }) {
  if (!isDay(date)) return dayProblem(date);
  // Only a clock that ran ahead leaves a punch on a later day.
  const mayBeAhead =
    kind === CORRECTION_KIND.LEAVE || (kind === CORRECTION_KIND.NOT_WORKED && hasPunch);
  return !mayBeAhead && today !== undefined && date > today ? message("correction.dayAhead") : null;
}

// Only ever compared as text, so a 29 February that does not exist does no harm.
const yearAfter = (day) => `${Number(day.slice(0, 4)) + 1}${day.slice(4)}`;

function lastDateProblem({ date, kind, lastDate }, today) {
  if (lastDate != null && !isDay(lastDate)) return dayProblem(lastDate);
  if (!isDay(date)) return null;
  const last = lastDate ?? date;
  if (kind !== CORRECTION_KIND.LEAVE) return last === date ? null : message("correction.oneDay");
  if (last < date) return message("leave.reversed");
  if (daysBetween(date, last) >= LEAVE_DAYS_MAX) {
    return message("leave.tooLong", { max: LEAVE_DAYS_MAX });
  }
  const isTooFar = today !== undefined && last > yearAfter(today);
  return isTooFar ? message("leave.tooFar") : null;
}

/**
 * All that can be judged without the person's other days. `context` holds what is known of `today`
 * (their current day), `now`, the day's `offsets` and whether it `hasPunch`.
 */
export const correctionProblems = (draft, context = {}) =>
  fieldProblems({
    date: dateProblem(draft, context),
    lastDate: lastDateProblem(draft, context.today),
    kind: choiceProblem(draft.kind, CORRECTION_KINDS),
    periods: periodsProblem(draft, context),
    reason: textProblem(draft.reason, { field: "reason", max: REASON_MAX }),
  });
