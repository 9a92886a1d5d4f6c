// Everyone's supervisor, and every site's officer, stays an active supervisor.
import { ROLE } from "#rules";
import { findUnresolvedPairs } from "../../complaints/handOver.js";
import { referenceProblem } from "../details.js";
import { unfitToSupervise } from "../roster.js";
import { createHinter } from "./lookAlikes.js";

/** Returns a function that gives the supervisor whom a step names, or refuses its request. */
function createChooser(roster, refuse) {
  const hintFor = createHinter(roster);
  return ({ request, person }, code, label) => {
    // A code that is absent needs no answer, and a malformed one has had its own.
    if (request.problem || referenceProblem(code)) return undefined;
    const chosen = roster.find(code);
    const unfit = chosen ? unfitToSupervise(chosen) : hintFor(code);
    const problem = chosen === person ? "must be somebody else" : unfit;
    if (!problem) return chosen;
    // A leaver's row often still names a supervisor who has left too.
    if (!request.line || request.active !== false) refuse(request, `${label} "${code}" ${problem}`);
    return undefined;
  };
}

const supervised = (roster, person) => roster.stored(person)?.role === ROLE.SUPERVISOR;

function refuseOfficers(roster, leavers, refuse) {
  const sites = [...roster.sitesById.values()];
  for (const { request, person } of leavers) {
    for (const { name } of sites.filter(({ officerId }) => officerId === person.id)) {
      refuse(
        request,
        `${person.employeeCode} is the grievance officer of ${name}: ` +
          `first run oag site set "${name}" --officer CODE, or --officer none`,
      );
    }
  }
}

/** Each supervisor who gives up their people, by id, with their `successor` if one is named. */
function findHandingOver(roster, steps, { choose, refuse }) {
  const handingOver = new Map();
  for (const step of steps) {
    const { request, person } = step;
    if (request.successorCode === undefined) {
      if (supervised(roster, person) && unfitToSupervise(person)) {
        handingOver.set(person.id, { ...step, duties: new Set() });
      }
    } else if (supervised(roster, person)) {
      const successor = choose(step, request.successorCode, "Successor");
      if (successor) handingOver.set(person.id, { ...step, successor, duties: new Set() });
    } else {
      refuse(request, `${person.employeeCode} is not a supervisor, so needs no successor`);
    }
  }
  return handingOver;
}

async function passOnPeople(executor, roster, handingOver) {
  const reassigned = new Set();
  for (const person of roster.people) {
    if (roster.changed(person, "supervisorId")) reassigned.add(person.id);
    if (!handingOver.has(person.supervisorId)) continue;
    const { successor, duties } = handingOver.get(person.supervisorId);
    person.supervisorId = successor && successor !== person ? successor.id : null;
    if (person.role === ROLE.OPERATOR) duties.add("operators");
  }
  for (const pair of await findUnresolvedPairs(executor, [...handingOver.keys()])) {
    if (reassigned.has(pair.operatorId)) continue;
    handingOver.get(pair.supervisorId).duties.add("unresolved complaints");
  }
}

/** Sets everyone's `supervisorId`. Returns who succeeds whom, and who stops supervising. */
export async function planSupervisors(executor, roster, steps, refuse) {
  const choose = createChooser(roster, refuse);
  for (const step of steps) {
    const supervisor = choose(step, step.request.supervisorCode, "Supervisor");
    if (supervisor) step.person.supervisorId = supervisor.id;
  }

  const handingOver = findHandingOver(roster, steps, { choose, refuse });
  if (handingOver.size > 0) await passOnPeople(executor, roster, handingOver);
  const handOvers = [...handingOver.values()];
  for (const { request, person, successor, duties } of handOvers) {
    if (successor || duties.size === 0) continue;
    const how = request.line ? `oag user update ${person.employeeCode} --successor` : "--successor";
    refuse(
      request,
      `${person.employeeCode} still has ${[...duties].join(" and ")}: ` +
        `name the supervisor who takes over with ${how} CODE`,
    );
  }
  const leavers = handOvers.filter(({ person }) => unfitToSupervise(person));
  refuseOfficers(roster, leavers, refuse);
  return {
    successions: handOvers.filter(({ successor }) => successor),
    leaverIds: leavers.map(({ person }) => person.id),
  };
}
