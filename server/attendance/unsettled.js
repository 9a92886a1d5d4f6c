// Days that closed without a check-out, and that no correction has put right.
import { countDay, MARK } from "#rules";
import { batchesOf } from "../db/batches.js";
import { addRecords } from "./currentDay.js";
import { rangeOf } from "./days.js";
import { readFacts, readPeopleFor } from "./entries.js";
import { findUnfinishedIds, readUnfinished } from "./records.js";

/** `{userId, day}` with a DayEntry, by person and date, outside the locked months. */
export async function readUnsettled(executor, people, range, now) {
  const search = { from: range.from, to: range.to, now };
  const closed = await readUnfinished(executor, [...people.keys()], search);
  if (closed.length === 0) return [];

  // A record that is held already may have whole punches, which these have not.
  addRecords(
    people,
    closed.filter(({ userId, date }) => !people.get(userId).records.has(date)),
  );
  const factsOn = await readFacts(executor, people, rangeOf(closed.map(({ date }) => date)), now);
  return closed.flatMap(({ userId, date }) => {
    const facts = factsOn(people.get(userId), date);
    const day = countDay(facts);
    return day.mark === MARK.UNSETTLED && !facts.locked ? { userId, day } : [];
  });
}

/** The `{userId, date}` of everyone's unsettled days in the range, outside the locked months. */
export async function findUnsettledDays(executor, { from, to }, now) {
  const range = { from, to };
  const found = [];
  for (const userIds of batchesOf(await findUnfinishedIds(executor, range))) {
    const people = await readPeopleFor(executor, userIds, range, now);
    for (const { userId, day } of await readUnsettled(executor, people, range, now)) {
      found.push({ userId, date: day.date });
    }
  }
  return found;
}
