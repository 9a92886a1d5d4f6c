import { daysBetween, shiftDay } from "./calendar.js";
import { message } from "./text/say.js";

export const RANGE_DEFAULT_DAYS = 30;
export const RANGE_MAX_DAYS = 366;

/** The range of `days` days that ends on `to`. */
export const rangeEndingOn = (to, days = RANGE_DEFAULT_DAYS) => ({
  from: shiftDay(to, 1 - days),
  to,
});

export const rangeOrderProblem = ({ from, to }) => (from > to ? message("range.reversed") : null);

/** Takes two valid days; both ends count. */
export const rangeProblem = ({ from, to }) =>
  rangeOrderProblem({ from, to }) ??
  (daysBetween(from, to) >= RANGE_MAX_DAYS
    ? message("range.tooLong", { max: RANGE_MAX_DAYS })
    : null);
