// Everything about a person that goes by date. Gives each of them `stretches` and `spells`.
import { isDeepStrictEqual } from "node:util";
import { monthOf, ROLE, shiftDay } from "#rules";
import { findCurrentDays, rangeAround } from "../../attendance/currentDay.js";
import { currentDateAt } from "../../attendance/days.js";
import { readSpells, readStretches } from "../../postings/store.js";
import {
  ALWAYS,
  firstStretches,
  holds,
  POSTING_FIELDS,
  stretchOn,
} from "../../postings/stretches.js";
import { timelineOf } from "../../postings/timeline.js";
import { lockedMonthsIn } from "../../sites/lockedMonths.js";
import { planEmployment, planRole } from "./employment.js";
import { planPosting, postingAskedFor } from "./postings.js";

/** The dates from which a request may change something, if they are not the current day. */
function datesTouched({ request: { from, joined, lastDay }, person }) {
  const latest = person.spells.at(-1);
  const moves = (date, old) => (date === undefined || date === old ? [] : [date, old]);
  return [from, ...moves(joined, latest?.from), ...moves(lastDay, latest?.to)].filter(Boolean);
}

/** Reads no more of the past than is needed, and returns the date that it read from. */
async function readHistories(executor, steps, now) {
  const ids = steps.map(({ person }) => person.id);
  const spells = await readSpells(executor, ids);
  for (const { person } of steps) person.spells = spells.get(person.id);
  const dates = [rangeAround(now).from, ...steps.flatMap(datesTouched)];
  const since = shiftDay(dates.sort()[0], -1);
  const stretches = await readStretches(executor, ids, since);
  for (const { person } of steps) person.stretches = stretches.get(person.id);
  return since;
}

const historyOf = ({ stretches = [], spells = [] }) => ({ stretches, spells });

/** All that the count of a date takes from a person's history. */
function basisOfCount({ stretches, spells }, date) {
  const stretch = stretchOn(stretches, date);
  const counts = stretch?.isOperator && spells.some((spell) => holds(spell, date));
  return counts ? JSON.stringify(POSTING_FIELDS.map((field) => stretch[field])) : null;
}

/** Those of `months` in which two histories count some date differently. */
function monthsRecounted(before, after, months) {
  if (months.length === 0) return [];
  const edges = [before, after]
    .flatMap(({ stretches, spells }) => [...stretches, ...spells])
    .flatMap(({ from, to }) => (to < ALWAYS.to ? [from, shiftDay(to, 1)] : from));
  const differs = (date) => basisOfCount(before, date) !== basisOfCount(after, date);
  return months.filter((month) =>
    [`${month}-01`, ...edges].some((date) => monthOf(date) === month && differs(date)),
  );
}

const lockedProblem = (months) =>
  `That would change the counts of a locked month (${months.join(", ")}): ` +
  `give a later date, or first run oag month unlock ${months[0]}`;

/** A newcomer's first posting holds for every date, so that they can be given an earlier start. */
function startHistory(roster, { request, person }, now) {
  const isOperator = Number(person.role === ROLE.OPERATOR);
  person.stretches = firstStretches({ ...postingAskedFor(roster, request), isOperator });
  const timeline = timelineOf({ stretches: person.stretches, spells: [] }, roster.sitesById);
  person.createdOn = currentDateAt({ timeline, records: new Map(), earlyClosings: [] }, now);
  person.spells = [{ from: request.joined ?? person.createdOn, to: ALWAYS.to }];
}

function findDays(executor, roster, steps, now) {
  const timelines = steps.map(({ person }) => [person.id, timelineOf(person, roster.sitesById)]);
  return findCurrentDays(executor, new Map(timelines), now);
}

/** Returns the `changes` to people who exist, and whose history is `rewritten` from `since` on. */
export async function planDates(executor, roster, steps, refuse) {
  const now = Date.now();
  const known = steps.filter(({ person }) => roster.stored(person));
  const since = executor && (await readHistories(executor, known, now));
  const days = executor && (await findDays(executor, roster, known, now));
  const lockedMonths = executor ? await lockedMonthsIn(executor, ALWAYS) : [];

  const changes = [];
  const rewritten = [];
  for (const { request, person } of steps) {
    const before = historyOf(person);
    if (roster.stored(person)) {
      const step = { request, person, day: days.get(person.id) };
      changes.push(...planPosting(roster, step));
      await planRole(executor, step, refuse);
      changes.push(...(await planEmployment(executor, roster, step, refuse)));
    } else {
      startHistory(roster, { request, person }, now);
    }
    if (isDeepStrictEqual(before, historyOf(person))) continue;
    rewritten.push(person);
    const months = monthsRecounted(before, person, lockedMonths);
    if (months.length > 0) refuse(request, lockedProblem(months));
  }
  return { changes, rewritten, since };
}
