// A "day" is yyyy-mm-dd text. It names a calendar day, never an instant.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

export const RANGE_DEFAULT_DAYS = 30;
export const RANGE_MAX_DAYS = 366;

export const isDay = (value) =>
  typeof value === "string" && /^[1-8]\d{3}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));

/** The calendar day of a Date, in that Date's zone. */
export const dayOf = (date) => formatISO(date, { representation: "date" });

export const shiftDay = (day, count) => dayOf(addDays(parseISO(day), count));

/** The range of `days` days that ends on `to`. */
export const rangeEndingOn = (to, days = RANGE_DEFAULT_DAYS) => ({
  from: shiftDay(to, 1 - days),
  to,
});

export const dayProblem = (value, label) =>
  isDay(value) ? null : `${label} must be a date written as yyyy-mm-dd`;

export const rangeOrderProblem = ({ from, to }) =>
  from > to ? "From date must not be later than To date" : null;

/** Takes two valid days; both ends count. */
export function rangeProblem({ from, to }) {
  const tooLong = differenceInCalendarDays(parseISO(to), parseISO(from)) >= RANGE_MAX_DAYS;
  return (
    rangeOrderProblem({ from, to }) ??
    (tooLong ? `The range can be at most ${RANGE_MAX_DAYS} days` : null)
  );
}
