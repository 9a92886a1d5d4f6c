import { readTimeline } from "../postings/timeline.js";
import { currentDateAt, dayOn, decidingRecords, rangeAround, recentRange } from "./days.js";
import { EVERYONE, readEarlyClosings } from "./earlyClosings.js";
import { readLatest } from "./records.js";

export { rangeAround };

export function addRecords(people, records) {
  for (const record of records) people.get(record.userId).records.set(record.date, record);
}

/**
 * The people of days.js, by id, each with `today`, their current date, and the records behind it.
 * `timelines` maps ids to timelines that cover `rangeAround(now)`, saved or not.
 */
export async function readPeople(executor, timelines, now, read = readLatest) {
  const userIds = [...timelines.keys()];
  const range = recentRange(now);
  const closings = await readEarlyClosings(executor, userIds, range.from);
  const people = new Map();
  for (const [userId, timeline] of timelines) {
    people.set(userId, { userId, timeline, records: new Map(), earlyClosings: [], today: null });
  }
  for (const closing of closings) people.get(closing.userId)?.earlyClosings.push(closing);
  const search = { ...range, ...decidingRecords(timelines.values(), now) };
  addRecords(people, await read(executor, userIds, search));

  const forEveryone = closings.filter(({ userId }) => userId === EVERYONE);
  for (const person of people.values()) {
    person.earlyClosings.push(...forEveryone);
    person.today = currentDateAt(person, now);
  }
  return people;
}

/** Each person's current day by id: `{date, state, recorded, posting}`, and more. */
export async function findCurrentDays(executor, timelines, now) {
  const people = [...(await readPeople(executor, timelines, now)).values()];
  return new Map(people.map((person) => [person.userId, dayOn(person, person.today, now)]));
}

export async function findCurrentDay(executor, userId, now, knownTimeline) {
  const timeline = knownTimeline ?? (await readTimeline(executor, userId, rangeAround(now)));
  return (await findCurrentDays(executor, new Map([[userId, timeline]]), now)).get(userId);
}
