// Closing days: by the job when their time comes, and early by `day close`.
import { sql } from "kysely";
import { DAY_STATE, monthOf } from "#rules";
import { prepare } from "../db/executor.js";
import { PlainError } from "../errors.js";
import { findPostedAt } from "../postings/timeline.js";
import { isMonthLocked } from "../sites/lockedMonths.js";
import { dayOn, recentRange } from "./days.js";
import {
  deleteEarlyClosing,
  deleteEarlyClosingsBefore,
  EVERYONE,
  readEarlyClosings,
  saveEarlyClosings,
} from "./earlyClosings.js";
import { readPeopleFor } from "./entries.js";
import { findRecordedAt, saveClosedAt } from "./records.js";
import { scheduledClosing, scheduleOn } from "./schedule.js";
import { workdayAt, workdayOn } from "./workday.js";

// Small enough that punches wait only a moment for each batch.
const BATCH_SIZE = 500;

const closeDueBatch = prepare((db, $) =>
  db
    .updateTable("attendanceDays")
    .set((eb) => ({ closedAt: eb.ref("closesAt") }))
    .where((eb) =>
      eb(
        eb.refTuple("userId", "date"),
        "in",
        eb
          .selectFrom("attendanceDays")
          .select(["userId", "date"])
          .where("closedAt", "is", null)
          .where("closesAt", "<=", $.now)
          .limit(sql.lit(BATCH_SIZE)),
      ),
    )
    .returning("date"),
);

/** Writes the closing of every recorded day that is due, however old. Returns how many. */
export async function closeDueDays(db) {
  let total = 0;
  for (;;) {
    const closed = await db.write((tx) => closeDueBatch(tx, { now: Date.now() }));
    total += closed.length;
    if (closed.length < BATCH_SIZE) return total;
  }
}

async function readPeopleAt(executor, site, now) {
  const range = recentRange(now);
  const userIds = new Set([
    ...(await findPostedAt(executor, site.id, range)),
    ...(await findRecordedAt(executor, site.id, range)),
  ]);
  return [...(await readPeopleFor(executor, [...userIds], range, now)).values()];
}

const readSiteClosings = async (executor, site, now) =>
  (await readEarlyClosings(executor, [], recentRange(now).from)).filter(
    ({ siteId }) => siteId === site.id,
  );

/** The current days that are spent at the site, each with its `person`. */
const currentDaysAt = (people, site, now) =>
  people
    .map((person) => ({ ...dayOn(person, person.today, now), person }))
    .filter((day) => day.siteId === site.id)
    .filter((day) => day.recorded || day.person.timeline.employedOn(day.date));

export const datesOf = (days) => [...new Set(days.map(({ date }) => date))].sort();

const logDates = (log, site, dates, change) =>
  dates.forEach((date) => log({ subject: site.name, field: `day ${date}`, ...change }));

/**
 * What closing the site now would do: `{siteDate, dates, days}`, where `days` are the people's
 * days that it closes and `dates` is empty if all is closed already.
 */
export async function planClosing(executor, site) {
  const now = Date.now();
  const { date: siteDate, closesAt } = workdayAt(site, now);
  const isOfLaterShift = ({ person, date, state }) =>
    state === DAY_STATE.NOT_STARTED &&
    date > siteDate &&
    now < scheduleOn(person.timeline, date).shift?.start;
  const days = currentDaysAt(await readPeopleAt(executor, site, now), site, now).filter(
    (day) => day.state !== DAY_STATE.CLOSED && !isOfLaterShift(day),
  );
  const closings = await readSiteClosings(executor, site, now);
  const isOpen = now < closesAt && !closings.some(({ date, at }) => date === siteDate && at <= now);
  const forEveryone = isOpen ? [{ userId: EVERYONE, date: siteDate }] : [];
  return { now, siteDate, dates: datesOf([...days, ...forEveryone]), days, forEveryone };
}

/** Carries out a plan that was made in the same transaction. */
export async function closeEarly(tx, site, { now, dates, days, forEveryone }, log) {
  await deleteEarlyClosingsBefore(tx, recentRange(now).from);
  for (const { userId, date } of days.filter((day) => day.recorded)) {
    await saveClosedAt(tx, { userId, date, closedAt: now });
  }
  const blanks = [...forEveryone, ...days.filter((day) => !day.recorded)];
  await saveEarlyClosings(
    tx,
    blanks.map(({ userId, date }) => ({ userId, date, siteId: site.id, at: now })),
  );
  logDates(log, site, dates, { from: "open", to: "closed" });
}

/** A day that was followed by another stays closed, or its check-out would overlap that one. */
function reopenableRecords({ records }, site, now) {
  const all = [...records.values()];
  const isFollowed = ({ date }) => all.some((each) => each.date > date && each.checkIn.at <= now);
  return all.filter(
    (record) =>
      record.siteId === site.id &&
      now < record.closesAt &&
      record.closedAt !== null &&
      record.closedAt < record.closesAt &&
      !isFollowed(record),
  );
}

const reopenableClosings = ({ userId, timeline, earlyClosings }, site, now) =>
  earlyClosings.filter(
    (each) =>
      each.userId === userId &&
      each.siteId === site.id &&
      (each.date > recentRange(now).to || now < scheduledClosing(timeline, each.date)),
  );

/**
 * Undoes the site's early closings whose scheduled one is still to come. Gives the `dates` that it
 * opened, and the current `days` there as they now stand.
 */
export async function reopenSite(tx, site, log) {
  const now = Date.now();
  const people = await readPeopleAt(tx, site, now);
  const records = people.flatMap((person) => reopenableRecords(person, site, now));
  const closings = [
    ...people.flatMap((person) => reopenableClosings(person, site, now)),
    ...(await readSiteClosings(tx, site, now)).filter(
      ({ date }) => now < workdayOn(site, date).closesAt,
    ),
  ];
  const dates = datesOf([...records, ...closings]);
  for (const month of new Set(dates.map(monthOf))) {
    if (!(await isMonthLocked(tx, month))) continue;
    throw new PlainError(`${month} is locked, so none of its days can be reopened`);
  }
  for (const { userId, date } of records) await saveClosedAt(tx, { userId, date, closedAt: null });
  for (const closing of closings) await deleteEarlyClosing(tx, closing);
  logDates(log, site, dates, { from: "closed", to: "open" });

  const days = currentDaysAt(await readPeopleAt(tx, site, now), site, now);
  const { date, closesAt } = workdayAt(site, now);
  const emptySite = { date, state: now < closesAt ? DAY_STATE.NOT_STARTED : DAY_STATE.CLOSED };
  return { dates, days: days.length > 0 ? days : [emptySite] };
}
