// The one set of rules for adding and changing people. A "request" is `{employeeCode}` with any of
// name, role, department, site, supervisorCode, successorCode and active; `mustExist` is true or
// false where that matters. A row of a staff list also has its `line`, and maybe a `problem`.
// Requests are judged by where they all end up, so their order makes no difference.
import { ROLE } from "#rules";
import { isCheckedIn } from "../attendance/days.js";
import { matchKey } from "../auth/accounts.js";
import { PlainError } from "../errors.js";
import { detailProblems, referenceProblem, toRole } from "./details.js";
import { findPeople, findUnresolvedPairs } from "./queries.js";
import { Roster, unfitToSupervise } from "./roster.js";
import { listSites } from "./sites.js";

export const unknownPerson = (code) => `Nobody has the employee ID "${code}"`;

/** Without a database there is nobody yet. */
async function readRoster(executor, requests) {
  if (!executor) return new Roster([]);
  const codes = requests.flatMap((request) => [
    request.employeeCode,
    request.supervisorCode,
    request.successorCode,
  ]);
  const storable = [...new Set(codes)].filter((code) => !referenceProblem(code));
  const roster = new Roster(await listSites(executor));
  roster.include(await findPeople(executor, "codeKey", storable.map(matchKey)));
  return roster;
}

/** Returns a `{request, person}` for each request that names a person who can be changed. */
function applyDetails(roster, requests, refuse) {
  const steps = new Map();
  for (const request of requests) {
    const { employeeCode, name, role, department, site, active, mustExist } = request;
    const problems = request.problem ? [request.problem] : detailProblems(request);
    for (const problem of problems) refuse(request, problem);
    if (referenceProblem(employeeCode)) continue;

    const found = roster.find(employeeCode);
    if (steps.has(found)) {
      refuse(request, `Employee ID "${employeeCode}" repeats line ${steps.get(found).line}`);
    } else if (found && mustExist === false) {
      refuse(request, `Employee ID "${found.employeeCode}" already exists: it is ${found.name}'s`);
    } else if (!found && mustExist) {
      refuse(request, unknownPerson(employeeCode));
    } else {
      const person = found ?? roster.add(employeeCode);
      if (name !== undefined) person.name = name.trim();
      if (role !== undefined) person.role = toRole(role);
      if (department !== undefined) person.department = department.trim();
      if (site !== undefined) person.siteId = roster.site(site).id;
      if (active !== undefined) person.active = Number(active);
      steps.set(person, request);
    }
  }
  return [...steps].map(([person, request]) => ({ request, person }));
}

function findSupervisor(roster, { request, person }, { code, label }, refuse) {
  // A code that is absent needs no answer, and a malformed one has had its own.
  if (request.problem || referenceProblem(code)) return undefined;
  const chosen = roster.find(code);
  const problem = chosen === person ? "must be somebody else" : unfitToSupervise(chosen);
  if (!problem) return chosen;
  refuse(request, `${label} "${code}" ${problem}`);
  return undefined;
}

async function refuseRoleChangesOnShift(executor, roster, steps, refuse) {
  for (const { request, person } of steps) {
    if (!roster.changed(person, ["role"]) || roster.stored(person).role !== ROLE.OPERATOR) continue;
    if (await isCheckedIn(executor, person.id)) {
      refuse(request, `${person.employeeCode} is checked in: change the role after the check-out`);
    }
  }
}

/** Passes on the people of each supervisor who steps down. Returns who succeeds whom. */
async function planSuccessions(executor, roster, steps, refuse) {
  const leaving = new Map();
  for (const step of steps) {
    const { request, person } = step;
    const named = { code: request.successorCode, label: "Successor" };
    const supervised = roster.stored(person)?.role === ROLE.SUPERVISOR;
    if (named.code !== undefined && !supervised) {
      refuse(request, `${person.employeeCode} is not a supervisor, so needs no successor`);
    } else if (named.code !== undefined) {
      const successor = findSupervisor(roster, step, named, refuse);
      if (successor) leaving.set(person.id, { ...step, successor });
    } else if (supervised && unfitToSupervise(person)) {
      leaving.set(person.id, { ...step, operators: 0, hasComplaints: false });
    }
  }

  const ids = [...leaving.keys()];
  roster.include(await findPeople(executor, "supervisorId", ids));
  const reassigned = new Set();
  for (const person of roster.people) {
    if (roster.changed(person, ["supervisorId"])) reassigned.add(person.id);
    const leaver = leaving.get(person.supervisorId);
    if (!leaver) continue;
    const { successor } = leaver;
    person.supervisorId = successor && successor !== person ? successor.id : null;
    if (!successor && person.role === ROLE.OPERATOR) leaver.operators++;
  }
  for (const pair of await findUnresolvedPairs(executor, "supervisorId", ids)) {
    if (!reassigned.has(pair.operatorId)) leaving.get(pair.supervisorId).hasComplaints = true;
  }

  for (const { request, person, successor, operators, hasComplaints } of leaving.values()) {
    if (successor || !(operators || hasComplaints)) continue;
    const duties = [operators && "operators", hasComplaints && "unresolved complaints"];
    const how = request.line ? `oag user update ${person.employeeCode} --successor` : "--successor";
    refuse(
      request,
      `${person.employeeCode} still has ${duties.filter(Boolean).join(" and ")}: ` +
        `name the supervisor who takes over with ${how} CODE`,
    );
  }
  return { reassigned, successions: [...leaving.values()].filter(({ successor }) => successor) };
}

function describeRefusals(requests, problemsByRequest) {
  const lines = requests
    .filter((request) => problemsByRequest.has(request))
    .map((request) => {
      const problems = problemsByRequest.get(request).join("; ");
      return request.line ? `line ${request.line}: ${problems}` : problems;
    });
  return (requests[0].line ? ["Nobody was imported. Mend these rows:", ...lines] : lines).join(
    "\n",
  );
}

/** Works out what the requests would change, writing nothing, or throws every reason against. */
export async function planChanges(executor, requests) {
  const problemsByRequest = new Map();
  const refuse = (request, problem) =>
    problemsByRequest.set(request, [...(problemsByRequest.get(request) ?? []), problem]);

  const roster = await readRoster(executor, requests);
  const steps = applyDetails(roster, requests, refuse);
  for (const step of steps) {
    const named = { code: step.request.supervisorCode, label: "Supervisor" };
    const supervisor = findSupervisor(roster, step, named, refuse);
    if (supervisor) step.person.supervisorId = supervisor.id;
  }
  await refuseRoleChangesOnShift(executor, roster, steps, refuse);
  const { reassigned, successions } = await planSuccessions(executor, roster, steps, refuse);
  if (problemsByRequest.size > 0)
    throw new PlainError(describeRefusals(requests, problemsByRequest));

  const { people } = roster;
  const wasEnabled = (person) => person.active && roster.changed(person, ["active"]);
  // Someone without a role has no sessions to end.
  const lostRole = (person) => roster.changed(person, ["role"]) && roster.stored(person).role;
  return {
    requested: steps.map(({ person }) => person),
    added: people.filter((person) => !roster.stored(person)),
    updated: people.filter((person) => roster.changed(person)),
    reassigned: people.filter((person) => reassigned.has(person.id)),
    // A disabled person keeps their sessions, so that the app can tell them why it stopped.
    signedOut: people.filter((person) => lostRole(person) || wasEnabled(person)),
    successions,
    newSites: roster.newSites,
  };
}
