// Which dates count: those in a spell of employment that were spent as an operator.
import { CORRECTION_KIND, CORRECTION_STATUS, DAY_STATE, ROLE, shiftDay } from "#rules";
import { findRecordedDates } from "../../attendance/records.js";
import { liveCorrections } from "../../corrections/records.js";
import { ALWAYS, setField } from "../../postings/stretches.js";

const isClaimedWork = ({ kind }) => kind === CORRECTION_KIND.WORKED;
const isApprovedWork = (correction) =>
  isClaimedWork(correction) && correction.status === CORRECTION_STATUS.APPROVED;

/** Dates in the range with punches or such work, in order, the first and last among them. */
async function findWorkedDates(executor, { id }, range, isWork) {
  const punched = (await findRecordedDates(executor, [id], range)).get(id);
  const corrections = (await liveCorrections(executor, { userIds: [id], ...range })).get(id);
  const corrected = corrections.filter(isWork).map(({ date }) => date);
  return [...(punched ? [punched.first, punched.last] : []), ...corrected].sort();
}

/**
 * A day that someone has worked stays theirs, so they stop counting on the next. So does one whose
 * request still waits, since a role cannot be backdated once it is approved.
 */
export async function planRole(executor, { request, person, day }, refuse) {
  const isOperator = Number(person.role === ROLE.OPERATOR);
  if (person.stretches.at(-1).isOperator === isOperator) return;
  if (!isOperator && day.state === DAY_STATE.IN_PROGRESS) {
    refuse(request, `${person.employeeCode} is checked in: change the role after the check-out`);
    return;
  }
  const ahead = { from: day.date, to: ALWAYS.to };
  const worked = isOperator ? [] : await findWorkedDates(executor, person, ahead, isClaimedWork);
  const lastChange = person.stretches.findLast(({ sets }) => sets.includes("isOperator"));
  const dates = [day.date, lastChange?.from, worked.length > 0 && shiftDay(worked.at(-1), 1)];
  const change = {
    field: "isOperator",
    value: isOperator,
    date: dates.filter(Boolean).sort().at(-1),
  };
  person.stretches = setField(person.stretches, change).stretches;
}

/** Someone who is back by their last day never left. */
const rejoin = (spells, date) =>
  spells.at(-1)?.to >= date
    ? spells.with(-1, { ...spells.at(-1), to: ALWAYS.to })
    : [...spells, { from: date, to: ALWAYS.to }];

/** A list may give the date on which someone first joined, or came back without being enabled. */
function isOfAnotherSpell({ line, joined, lastDay }, spells) {
  if (!line) return spells.some((spell) => spell.from === joined);
  return joined <= spells.at(-2)?.to || (!lastDay && joined > spells.at(-1).to);
}

/** The person's spells after the request, or a `problem`. */
function spellsAskedFor({ request, person, day }, wasActive) {
  const { joined, lastDay } = request;
  if (lastDay > day.date) {
    return {
      problem: `The last day, ${lastDay}, is still to come: the current day is ${day.date}`,
    };
  }
  const spells = person.active && !wasActive ? rejoin(person.spells, day.date) : person.spells;
  const [previous, latest] = [spells.at(-2), spells.at(-1)];
  if (!latest) {
    if (joined && lastDay >= joined) return { spells: [{ from: joined, to: lastDay }] };
    if (!joined || request.line) return { spells };
    return { problem: `${person.employeeCode} is disabled and has no dates: enable them first` };
  }

  const from = !joined || isOfAnotherSpell(request, spells) ? latest.from : joined;
  const to = lastDay ?? (wasActive && !person.active ? day.date : latest.to);
  if (previous?.to >= from) {
    return {
      problem: `Joined ${from} must be after the last day of the earlier spell, ${previous.to}`,
    };
  }
  if (from <= to) return { spells: spells.with(-1, { from, to }) };
  // Disabled before their first day came, or listed as gone before their account was even made.
  const neverWorked = lastDay ? request.line && !joined && from === person.createdOn : wasActive;
  if (neverWorked) return { spells: spells.slice(0, -1) };
  return { problem: `The last day, ${to}, would be before the day of joining, ${from}` };
}

/** The ranges that a spell loses in becoming `kept`, which is undefined if it goes. */
function rangesCut(spell, kept) {
  if (!kept) return [spell];
  return [
    kept.from > spell.from && { from: spell.from, to: shiftDay(kept.from, -1) },
    kept.to < spell.to && { from: shiftDay(kept.to, 1), to: spell.to },
  ].filter(Boolean);
}

const describeSpell = (spell) => ({
  joined: spell?.from ?? null,
  lastDay: spell?.to < ALWAYS.to ? spell.to : null,
});

/** Changes the person's `spells`, and returns each change. */
export async function planEmployment(executor, roster, step, refuse) {
  const { request, person } = step;
  const { spells, problem } = spellsAskedFor(step, roster.stored(person).active);
  if (problem) {
    refuse(request, problem);
    return [];
  }
  for (const range of person.spells.flatMap((spell, at) => rangesCut(spell, spells[at]))) {
    const [date] = await findWorkedDates(executor, person, range, isApprovedWork);
    if (!date) continue;
    const fault = "which would fall outside their employment";
    refuse(request, `${person.employeeCode} has a recorded day on ${date}, ${fault}`);
  }
  const [was, now] = [person.spells, spells].map((list) => describeSpell(list.at(-1)));
  person.spells = spells;
  return Object.keys(now)
    .filter((field) => was[field] !== now[field])
    .map((field) => ({ person, field, from: was[field], to: now[field] }));
}
