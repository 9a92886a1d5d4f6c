// The one set of rules for adding and changing people. A "request" is `{employeeCode}` with any of
// the texts that details.js lists, and `active`; `mustExist` is true or false where that matters.
// A row of a staff list also has its `line`, and maybe a `problem`.
// Requests are judged by where they all end up, so their order makes no difference.
import { PlainError } from "../errors.js";
import { POSTING_DEFAULTS } from "../postings/stretches.js";
import { NONE } from "./details.js";
import { planAccounts } from "./planning/accounts.js";
import { planDates } from "./planning/dates.js";
import { refuseLostZeros } from "./planning/lookAlikes.js";
import { describePosting } from "./planning/postings.js";
import { planSupervisors } from "./planning/supervisors.js";
import { Roster } from "./roster.js";

export class RefusedRows extends PlainError {}

function refusalOf(requests, problemsByRequest) {
  const lines = requests
    .filter((request) => problemsByRequest.has(request))
    .map((request) => {
      const problems = problemsByRequest.get(request).join("; ");
      return request.line ? `line ${request.line}: ${problems}` : problems;
    });
  if (!requests[0].line) return new PlainError(lines.join("\n"));
  return new RefusedRows(["Nobody was imported. Mend these rows:", ...lines].join("\n"));
}

const describeAccount = (roster, person) => ({
  employeeCode: person.employeeCode,
  name: person.name,
  role: person.role ?? NONE,
  supervisorCode: roster.withId(person.supervisorId)?.employeeCode ?? null,
  active: person.active === 1,
});

function accountChanges(roster, person) {
  const was = describeAccount(roster, roster.stored(person));
  return Object.entries(describeAccount(roster, person))
    .filter(([field, to]) => was[field] !== to)
    .map(([field, to]) => ({ person, field, from: was[field], to }));
}

const USUAL = { active: true, shift: NONE, grace: POSTING_DEFAULTS.grace };

/** A newcomer's `[field, value]` pairs, as an administrator writes them, but for the usual ones. */
function describeNewcomer(roster, person) {
  return [
    ...Object.entries(describeAccount(roster, person)),
    ...Object.entries(describePosting(person.stretches[0], roster.sitesById)),
    ["joined", person.spells[0].from],
  ].filter(([field, value]) => value !== (USUAL[field] ?? null));
}

/** What complaints/handOver.js needs to know; null if no complaint can move. */
function handOverOf(roster, { successions, leaverIds }) {
  const moves = roster.people
    .filter((person) => roster.changed(person, "supervisorId"))
    .map((one) => ({
      id: one.id,
      fromId: roster.stored(one).supervisorId,
      toId: one.supervisorId,
    }));
  if (moves.length + successions.length + leaverIds.length === 0) return null;
  const pairs = successions.map(({ person, successor }) => ({
    fromId: person.id,
    toId: successor.id,
  }));
  return { moves, successions: pairs, leaverIds };
}

const isStillDisabled = ({ request, person }) =>
  request.line && !person.active && request.active !== false;

function mustSignInAgain(roster, person) {
  // A disabled person keeps their sessions, so that the app can tell them why it stopped.
  if (person.active && roster.changed(person, "active")) return true;
  // Someone without a role has no sessions to end.
  return roster.changed(person, "role") && roster.stored(person).role !== null;
}

/**
 * Works out what the requests would change, writing nothing, or throws every reason against.
 * `executor` is null where there is no database yet.
 */
export async function planChanges(executor, requests) {
  const problemsByRequest = new Map();
  const refuse = (request, problem) =>
    problemsByRequest.set(request, [...(problemsByRequest.get(request) ?? []), problem]);

  const roster = await Roster.read(executor);
  const { steps, pastLeavers } = planAccounts(roster, requests, refuse);
  const sound = steps.filter(({ request }) => !problemsByRequest.has(request));
  refuseLostZeros(roster, requests, refuse);
  const supervision = await planSupervisors(executor, roster, steps, refuse);
  const { changes: dated, rewritten, since } = await planDates(executor, roster, sound, refuse);
  if (problemsByRequest.size > 0) throw refusalOf(requests, problemsByRequest);

  const known = roster.people.filter((person) => roster.stored(person));
  const added = roster.people.filter((person) => !roster.stored(person));
  for (const person of added) person.details = describeNewcomer(roster, person);
  const changes = [...known.flatMap((person) => accountChanges(roster, person)), ...dated];
  return {
    requested: steps.map(({ person }) => person),
    added,
    updated: [...new Set(changes.map(({ person }) => person))],
    changes,
    pastLeavers,
    stillDisabled: steps.filter(isStillDisabled).map(({ person }) => person),
    histories: { people: rewritten, since },
    signedOut: known.filter((person) => mustSignInAgain(roster, person)),
    successions: supervision.successions,
    handOver: handOverOf(roster, supervision),
    newSites: roster.newSites,
  };
}
