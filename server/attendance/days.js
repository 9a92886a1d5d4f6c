// Which day is a person's current one, and how it reads. A "record" is a row of attendanceDays.
import { sql } from "kysely";
import { DAY_MS, DAY_STATE, shiftDay } from "#rules";
import { prepare, prepareOne } from "../db/executor.js";
import { isoOrNull } from "../time.js";
import { startOfWorkday, workdayAt } from "./workday.js";

// No site's workday is further ahead than this. A record beyond it comes from a wrong clock.
const ZONE_LEAD_MS = 2 * DAY_MS;

const latestRecords = prepare((db, $) =>
  db
    .selectFrom("attendanceDays")
    .selectAll()
    .where("userId", "=", $.userId)
    .where("date", "<=", $.lastDate)
    .orderBy("date", "desc")
    .limit(sql.lit(2)),
);

const unfinishedRecord = prepareOne((db, $) =>
  db
    .selectFrom("attendanceDays")
    .select("date")
    .where("userId", "=", $.userId)
    .where("date", ">=", $.firstDate)
    .where("date", "<=", $.lastDate)
    .where("closesAt", ">", $.now)
    .where("closedAt", "is", null)
    .where("checkOutAt", "is", null),
);

const utcDay = (instant) => isoOrNull(instant).slice(0, 10);

/** Dates before this one have closed at every site. */
export const earliestOpenDate = (now) => utcDay(now - ZONE_LEAD_MS);
const latestOpenDate = (now) => utcDay(now + ZONE_LEAD_MS);

/** The clock decides as well as the closing job, so that a late job changes no answer. */
const closedAtOf = (record, now) =>
  record.closedAt ?? (now >= record.closesAt ? record.closesAt : null);

export function stateOf(record, now) {
  if (closedAtOf(record, now) !== null) return DAY_STATE.CLOSED;
  if (record.checkInAt === null) return DAY_STATE.NOT_STARTED;
  return record.checkOutAt === null ? DAY_STATE.IN_PROGRESS : DAY_STATE.COMPLETED;
}

const blankRecord = (account, workday) => ({
  userId: account.id,
  date: workday.date,
  siteId: account.siteId,
  timeZone: account.timeZone,
  closesAt: workday.closesAt,
  closedAt: account.closedEarlyOn === workday.date ? account.closedEarlyAt : null,
  checkInAt: null,
  checkOutAt: null,
});

/**
 * The person's current record (a blank one if they have not checked in) with `missedCheckOut` and
 * `nextDayAt`. After a change of site or hours, a recorded day stays current until it has closed
 * and the site has reached a later date: nobody is stranded, and nobody gets one date twice.
 */
export async function findCurrentDay(executor, account, now) {
  const workday = workdayAt(account, now);
  const lastDate = latestOpenDate(now);
  const records = await latestRecords(executor, { userId: account.id, lastDate });
  const [latest] = records;
  const stillCurrent = latest && (now < latest.closesAt || latest.date >= workday.date);
  const record = stillCurrent ? latest : blankRecord(account, workday);

  const previous = records[stillCurrent ? 1 : 0];
  const missed = previous?.checkOutAt === null && previous.date === shiftDay(record.date, -1);
  const nextDateAt =
    record.date === workday.date
      ? workday.nextDayAt
      : startOfWorkday(account, shiftDay(record.date, 1));
  return {
    ...record,
    missedCheckOut: missed ? previous.date : null,
    nextDayAt: Math.max(record.closesAt, nextDateAt),
  };
}

export async function isCheckedIn(executor, userId) {
  const now = Date.now();
  const dates = { firstDate: earliestOpenDate(now), lastDate: latestOpenDate(now) };
  return Boolean(await unfinishedRecord(executor, { userId, now, ...dates }));
}

const toPunch = (record, kind) =>
  record[`${kind}At`] === null
    ? null
    : {
        at: isoOrNull(record[`${kind}At`]),
        lat: record[`${kind}Lat`],
        lng: record[`${kind}Lng`],
        accuracyM: record[`${kind}AccuracyM`],
        address: record[`${kind}Address`],
        mocked: record[`${kind}Mocked`] === 1,
        photoRef: record[`${kind}PhotoId`],
      };

export const toAttendanceDay = (day, now) => ({
  id: `${day.userId}_${day.date}`,
  userId: day.userId,
  date: day.date,
  state: stateOf(day, now),
  checkIn: toPunch(day, "checkIn"),
  checkOut: toPunch(day, "checkOut"),
  closedAt: isoOrNull(closedAtOf(day, now)),
  closesAt: isoOrNull(day.closesAt),
  nextDayAt: isoOrNull(day.nextDayAt),
  missedCheckOut: day.missedCheckOut,
});
