// A person's month, and one day of it with its evidence.
import { countDay, daysIn, monthOf, rangeOfMonth, termsOf, totalsOf } from "#rules";
import { correctionsOn } from "../corrections/records.js";
import { findKeptPhotos } from "../photos/store.js";
import { remembered } from "../time.js";
import { requireSubject, toPerson } from "./access.js";
import { readPeopleFor, readRange } from "./entries.js";
import { findEarlierCheckIns, readEvidence } from "./records.js";
import { utcDayNear } from "./schedule.js";
import { toPunch } from "./today.js";

// Far enough back that a stand-in of the last few weeks is not compared with themselves.
const EARLIER_PHOTO_DAYS = 30;

const calendarOf = remembered((month) => {
  const range = rangeOfMonth(month);
  return { range, dates: daysIn(range) };
});

export async function readMonth(executor, caller, { userId, month: asked }) {
  const now = Date.now();
  const account = await requireSubject(executor, caller, userId);
  const possible = asked
    ? calendarOf(asked).range
    : { from: utcDayNear(now, -35), to: utcDayNear(now, 35) };
  const people = await readPeopleFor(executor, [account.id], possible, now);
  const person = people.get(account.id);
  const month = asked ?? monthOf(person.today);
  const { range, dates } = calendarOf(month);
  const factsOn = await readRange(executor, people, range, now);
  const facts = dates.map((date) => factsOn(person, date));
  const days = facts.map(countDay);
  const { department, site } = person.timeline.postingOn(person.today);
  return {
    user: toPerson(account, { department, site: site.name }),
    month,
    today: person.today,
    locked: facts[0].locked,
    days,
    totals: totalsOf(days),
  };
}

async function findEarlierPhoto(executor, userId, date) {
  const checkIns = await findEarlierCheckIns(executor, { userId, date, count: EARLIER_PHOTO_DAYS });
  const kept = await findKeptPhotos(
    executor,
    checkIns.map(({ photoRef }) => photoRef),
  );
  return checkIns.findLast(({ photoRef }) => kept.includes(photoRef)) ?? null;
}

export async function readDay(executor, caller, { userId, date }) {
  const now = Date.now();
  const account = await requireSubject(executor, caller, userId);
  const range = { from: date, to: date };
  const people = await readPeopleFor(executor, [account.id], range, now);
  const factsOn = await readRange(executor, people, range, now, readEvidence);
  const facts = factsOn(people.get(account.id), date);
  return {
    ...countDay(facts),
    user: toPerson(account, facts),
    today: facts.today,
    state: facts.state,
    terms: termsOf(facts),
    checkIn: toPunch(facts.checkIn, facts),
    checkOut: toPunch(facts.checkOut, facts),
    earlierPhoto: await findEarlierPhoto(executor, account.id, date),
    corrections: await correctionsOn(executor, account.id, date),
    locked: facts.locked,
  };
}
