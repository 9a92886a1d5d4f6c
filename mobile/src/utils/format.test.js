import {
  formatClock,
  formatDateTime,
  formatDay,
  formatDistance,
  formatLocalAt,
  formatMinutes,
  formatMonth,
  formatPeriod,
  formatShift,
  initialsOf,
} from "./format";
import { labelOf } from "./text";

const plain = (text) => text.replace(/\s/g, " ");

test.each([
  [formatDay, "2026-03-08", "Mar 8, 2026"],
  [formatMonth, "2027-01", "January 2027"],
  [formatDateTime, new Date(2027, 0, 6, 0, 5, 59).toISOString(), "Jan 6, 2027, 12:05 AM"],
  // New York has no such time on that date, but a site elsewhere has.
  [formatLocalAt, "2027-03-14T02:30", "Mar 14, 2027, 02:30 AM"],
  [formatClock, "23:59", "11:59 PM"],
  [formatShift, "22:00-06:00", "10:00 PM – 06:00 AM"],
  [formatPeriod, { from: "2027-01-06T08:00", to: null }, "08:00 AM – --:--"],
  [formatMinutes, 0, "0 min"],
  [formatMinutes, 480, "8 h 0 min"],
  [formatDistance, 355.8, "356 m"],
  [formatDistance, 27_049, "27 km"],
  [initialsOf, "operator 01", "O"],
])("%p of %j is %s", (format, value, expected) => {
  expect(plain(format(value))).toBe(expected);
});

test("a value from a newer server gets a neutral name", () => {
  expect(labelOf("dayState", "CLOSED")).toBe("Closed");
  expect(labelOf("dayState", "ON_BREAK")).toBe("Unknown");
});
