// A site's "hours" are its `{timeZone, closingTime}`. Its workdays follow each other without a gap.
import { shiftDay } from "#rules";
import { dayAt, instantAt, startOfDay } from "../time.js";

const closesNextMorning = ({ closingTime }) => closingTime < "12:00";

export const startOfWorkday = (hours, date) =>
  closesNextMorning(hours)
    ? instantAt(date, hours.closingTime, hours.timeZone)
    : startOfDay(date, hours.timeZone);

export function workdayOn(hours, date) {
  const nextDayAt = startOfWorkday(hours, shiftDay(date, 1));
  return {
    date,
    startsAt: startOfWorkday(hours, date),
    // Daylight saving can push a late closing time past midnight.
    closesAt: closesNextMorning(hours)
      ? nextDayAt
      : Math.min(instantAt(date, hours.closingTime, hours.timeZone), nextDayAt),
    nextDayAt,
  };
}

const latestByHours = new Map();

/** The workday that holds `instant`: `{date, startsAt, closesAt, nextDayAt}`. */
export function workdayAt(hours, instant) {
  const key = `${hours.timeZone} ${hours.closingTime}`;
  let workday = latestByHours.get(key);
  if (workday?.startsAt <= instant && instant < workday.nextDayAt) return workday;

  workday = workdayOn(hours, dayAt(instant, hours.timeZone));
  while (instant < workday.startsAt) workday = workdayOn(hours, shiftDay(workday.date, -1));
  while (instant >= workday.nextDayAt) workday = workdayOn(hours, shiftDay(workday.date, 1));
  latestByHours.set(key, workday);
  return workday;
}
