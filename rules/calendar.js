// A "day" is yyyy-mm-dd text and a "month" yyyy-mm. They name calendar dates, never instants, so
// their arithmetic is done in UTC, where every day is as long as the next.
import { formatISO } from "date-fns/formatISO";
import { message } from "./text/say.js";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Monday first. */
export const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

export const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

// Several times as fast as toISOString, and a timesheet needs a million of them.
export function utcDayAt(instant) {
  const date = new Date(instant);
  const year = String(date.getUTCFullYear()).padStart(4, "0");
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

/** The calendar day of a Date, in that Date's zone. */
export const dayOf = (date) => formatISO(date, { representation: "date" });

export const isMonth = (value) =>
  typeof value === "string" && /^[1-8]\d{3}-(0[1-9]|1[0-2])$/.test(value);

export const monthOf = (day) => day.slice(0, 7);

export const isDay = (value) =>
  typeof value === "string" &&
  /^.{7}-(0[1-9]|[12]\d|3[01])$/.test(value) &&
  isMonth(monthOf(value)) &&
  utcDayAt(Date.parse(value)) === value;

export const shiftDay = (day, count) => utcDayAt(Date.parse(day) + count * DAY_MS);

/** Negative if `to` is the earlier. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every day from `from` to `to`, both included. */
export const daysIn = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export const weekdayOf = (day) => WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7];

export function shiftMonth(month, count) {
  const first = new Date(`${month}-01`);
  return monthOf(utcDayAt(first.setUTCMonth(first.getUTCMonth() + count)));
}

export const rangeOfMonth = (month) => ({
  from: `${month}-01`,
  to: shiftDay(`${shiftMonth(month, 1)}-01`, -1),
});

export const dayProblem = (value) => (isDay(value) ? null : message("field.notDay"));

export const monthProblem = (value) => (isMonth(value) ? null : message("field.notMonth"));
