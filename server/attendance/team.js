// The days of a supervisor's present operators.
import { countDay, shiftDay } from "#rules";
import { readTeamAccounts } from "../auth/accounts.js";
import { readTimelines } from "../postings/timeline.js";
import { toPerson } from "./access.js";
import { readPeople } from "./currentDay.js";
import { rangeAround, rangeOf, recentRange } from "./days.js";
import { readFacts, readRange } from "./entries.js";
import { scheduleOn, siteDateAt, utcDayNear } from "./schedule.js";
import { readUnsettled } from "./unsettled.js";

const UNSETTLED_DAYS = 62;

const { compare } = new Intl.Collator("en", { numeric: true });
const byName = ({ user: first }, { user: second }) =>
  compare(first.name, second.name) || compare(first.employeeCode, second.employeeCode);

/** `today` at the supervisor's site, the team's `people`, and `toItem(person, day)`. */
async function openTeam(executor, supervisor, range, now) {
  const team = await readTeamAccounts(executor, supervisor.id);
  const accounts = new Map(team.map((account) => [account.id, account]));
  const userIds = [supervisor.id, ...accounts.keys()];
  const timelines = await readTimelines(executor, userIds, rangeAround(now, range));
  const today = siteDateAt(timelines.get(supervisor.id), now);
  timelines.delete(supervisor.id);
  return {
    today,
    people: await readPeople(executor, timelines, now),
    toItem({ userId, timeline }, day) {
      const { shift } = scheduleOn(timeline, day.date);
      const shiftBegun = !shift || now >= shift.start;
      return { user: toPerson(accounts.get(userId), day), day, shiftBegun };
    },
  };
}

/** Everyone employed on `date`, or else on their own current day, by name. */
export async function readTeam(executor, supervisor, date) {
  const now = Date.now();
  const asked = date && { from: date, to: date };
  const { today, people, toItem } = await openTeam(executor, supervisor, asked, now);
  const currentDays = () => rangeOf([today, ...[...people.values()].map((each) => each.today)]);
  const factsOn = await (asked
    ? readRange(executor, people, asked, now)
    : readFacts(executor, people, currentDays(), now));
  const items = [...people.values()]
    .filter((person) => person.timeline.employedOn(date ?? person.today))
    .map((person) => toItem(person, countDay(factsOn(person, date ?? person.today))));
  return { today, items: items.sort(byName) };
}

/** The team's recent unsettled days, latest first. */
export async function readTeamUnsettled(executor, supervisor) {
  const now = Date.now();
  const { to } = recentRange(now);
  const possible = { from: utcDayNear(now, -2 - UNSETTLED_DAYS), to };
  const { today, people, toItem } = await openTeam(executor, supervisor, possible, now);
  const range = { from: shiftDay(today, 1 - UNSETTLED_DAYS), to };
  const unsettled = await readUnsettled(executor, people, range, now);
  const items = unsettled.map(({ userId, day }) => toItem(people.get(userId), day));
  items.sort((first, second) => compare(second.day.date, first.day.date) || byName(first, second));
  return { today, items };
}
