// The AttendanceDay: a day as its owner's Attendance screen needs it.
import { localAt, shiftDay } from "#rules";
import { readTimelines } from "../postings/timeline.js";
import { boundaryOf } from "../sites/sites.js";
import { isoOrNull, offsetsAround } from "../time.js";
import { addRecords, readPeople } from "./currentDay.js";
import { dayOn, nextChangeAt, rangeAround } from "./days.js";
import { readEvidence, readLatestEvidence } from "./records.js";
import { utcDayNear } from "./schedule.js";
import { readUnsettled } from "./unsettled.js";

const MISSED_CHECK_OUT_DAYS = 31;

const timesOf = ({ at }, { date, timeZone }) => ({
  at: isoOrNull(at),
  localAt: localAt(at, offsetsAround(date, timeZone)),
});

/** A punch of `day`, as the API gives it. */
export const toPunch = (punch, day) =>
  punch && {
    ...timesOf(punch, day),
    lat: punch.lat,
    lng: punch.lng,
    accuracyM: punch.accuracyM,
    address: punch.address,
    mocked: punch.mocked,
    photoRef: punch.photoRef,
    distanceM: punch.distanceM,
    place: punch.place,
  };

const alone = (person) => new Map([[person.userId, person]]);

/** The person of days.js, with all that `toAttendanceDay` needs for today and for `date`. */
export async function readPerson(executor, userId, now, date) {
  const since = utcDayNear(now, -3 - MISSED_CHECK_OUT_DAYS);
  const asked = date ?? since;
  const range = rangeAround(now, { from: asked < since ? asked : since, to: asked });
  const timelines = await readTimelines(executor, [userId], range);
  const people = await readPeople(executor, timelines, now, readLatestEvidence);
  if (date && date !== people.get(userId).today) {
    addRecords(people, await readEvidence(executor, [userId], { from: date, to: date }));
  }
  return people.get(userId);
}

/** The latest unsettled day that the person can still ask to have corrected, or null. */
export async function findMissedCheckOut(executor, person, now) {
  const range = { from: shiftDay(person.today, 1 - MISSED_CHECK_OUT_DAYS), to: person.today };
  const unsettled = await readUnsettled(executor, alone(person), range, now);
  const missed = unsettled.findLast(({ day }) => !day.pendingCorrection);
  return missed ? dayOn(person, missed.day.date, now) : null;
}

export async function toAttendanceDay(executor, person, date, now) {
  const day = dayOn(person, date, now);
  const missed = await findMissedCheckOut(executor, person, now);
  return {
    id: `${day.userId}_${date}`,
    userId: day.userId,
    date,
    state: day.state,
    checkIn: toPunch(day.checkIn, day),
    checkOut: toPunch(day.checkOut, day),
    closedAt: isoOrNull(day.closedAt),
    closesAt: isoOrNull(day.closesAt),
    localClosesAt: localAt(day.closesAt, offsetsAround(date, day.timeZone)),
    nextDayAt: isoOrNull(nextChangeAt(person, date, now)),
    missedCheckOut: missed?.date ?? null,
    missedCheckIn: missed && timesOf(missed.checkIn, missed),
    timeZone: day.timeZone,
    shift: day.posting.shift,
    boundary: boundaryOf(day.posting.site),
    now: isoOrNull(now),
    localNow: localAt(now, offsetsAround(person.today, day.timeZone)),
  };
}

/** The person's AttendanceDay for `date`, or else their current one. */
export async function readAttendanceDay(executor, userId, date) {
  const now = Date.now();
  const person = await readPerson(executor, userId, now, date);
  return toAttendanceDay(executor, person, date ?? person.today, now);
}
