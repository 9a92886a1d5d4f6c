// Gathers the facts from which `countDay` makes a DayEntry.
import { countDay, DAY_STATE, daysIn, monthOf, rangeOfMonth } from "#rules";
import { liveCorrections } from "../corrections/records.js";
import { readTimelines } from "../postings/timeline.js";
import { readHolidays } from "../sites/holidays.js";
import { readLockedZones } from "../sites/lockedMonths.js";
import { offsetsAround } from "../time.js";
import { addRecords, readPeople } from "./currentDay.js";
import { dayOn, rangeAround } from "./days.js";
import { readRecords } from "./records.js";

/** Returns `factsOn(person, date)`, for dates of the range whose records `people` already hold. */
export async function readFacts(executor, people, range, now) {
  const corrections = await liveCorrections(executor, { userIds: [...people.keys()], ...range });
  const holidayOn = await readHolidays(executor, range);
  const lockedZones = await readLockedZones(executor, range);
  return (person, date) => {
    const day = dayOn(person, date, now);
    const { posting, checkIn, checkOut } = day;
    // A locked month's counts stand, even if its site gets new hours or the clock is put back.
    const zones = lockedZones.get(monthOf(date));
    const locked = zones !== undefined;
    const hasOwnZone = day.recorded && day.siteId === posting.site.id;
    const timeZone = (!hasOwnZone && zones?.[posting.site.id]) || day.timeZone;
    const state = locked ? DAY_STATE.CLOSED : day.state;
    return {
      date,
      site: posting.site.name,
      department: posting.department,
      timeZone,
      offsets: offsetsAround(date, timeZone),
      shift: posting.shift,
      grace: posting.grace,
      weeklyOff: posting.weeklyOff,
      holiday: holidayOn(posting.site.id, date),
      employed: person.timeline.employedOn(date),
      accountMadeOn: person.timeline.createdOn,
      today: person.today,
      now,
      locked,
      state,
      closed: state === DAY_STATE.CLOSED,
      checkIn,
      checkOut,
      corrections: corrections.get(person.userId),
    };
  };
}

/** These people by id, with timelines that cover `range` as well as the present. */
export const readPeopleFor = async (executor, userIds, range, now) =>
  readPeople(executor, await readTimelines(executor, userIds, rangeAround(now, range)), now);

/** Adds the records of the range to `people`, and returns `factsOn(person, date)`. */
export async function readRange(executor, people, range, now, read = readRecords) {
  addRecords(people, await read(executor, [...people.keys()], range));
  return readFacts(executor, people, range, now);
}

async function mapDays(executor, userIds, range, now, toItem) {
  const people = await readPeopleFor(executor, userIds, range, now);
  const factsOn = await readRange(executor, people, range, now);
  const dates = daysIn(range);
  const itemsOf = (person) => dates.map((date) => toItem(factsOn(person, date)));
  return new Map([...people].map(([userId, person]) => [userId, itemsOf(person)]));
}

/** By id, the facts of each date of the range, which also hold the day's `state` and `locked`. */
export const factsOfDays = (executor, userIds, range, now) =>
  mapDays(executor, userIds, range, now, (facts) => facts);

/** By id, a DayEntry for each date of the range. */
export const countDays = (executor, userIds, range, now) =>
  mapDays(executor, userIds, range, now, countDay);

/**
 * Returns `count(date, records, now)`, which gives the DayEntry of each record of a date. It suits
 * a walk through the dates in order, since it reads each person only once a month.
 */
export function createRecordCounter(executor) {
  const known = new Map();
  let knownMonth;
  return async (date, records, now) => {
    if (monthOf(date) !== knownMonth) known.clear();
    knownMonth = monthOf(date);
    const newIds = records.map(({ userId }) => userId).filter((userId) => !known.has(userId));
    if (newIds.length > 0) {
      const read = await readPeopleFor(executor, newIds, rangeOfMonth(knownMonth), now);
      for (const [userId, person] of read) known.set(userId, { ...person, records: null });
    }
    const withRecord = (record) => ({
      ...known.get(record.userId),
      records: new Map([[date, record]]),
    });
    const people = new Map(records.map((record) => [record.userId, withRecord(record)]));
    const factsOn = await readFacts(executor, people, { from: date, to: date }, now);
    return [...people.values()].map((person) => countDay(factsOn(person, date)));
  };
}

export const findDayEntry = async (executor, userId, date, now) =>
  (await countDays(executor, [userId], { from: date, to: date }, now)).get(userId)[0];
