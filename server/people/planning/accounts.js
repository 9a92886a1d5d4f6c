// Finds or adds the person of each request, and changes what changes at once.
import { foldedKey } from "../../matchKeys.js";
import { detailProblems, referenceProblem, toRole } from "../details.js";
import { keysOf, unknownPerson } from "../roster.js";

const NEEDED_TO_ADD = ["name", "role", "department", "site"];

/** A list may name someone who left before they ever had an account. */
const isPastLeaver = (request, found) => !found && !request.mustExist && request.active === false;

const takenBy = ({ employeeCode, name }) =>
  `Employee ID "${employeeCode}" already exists: it is ${name}'s`;

function findPerson(roster, { employeeCode, mustExist }) {
  if (referenceProblem(employeeCode)) return undefined;
  // Only `user add` can make an ID that differs from another in the script of its digits alone.
  return mustExist === false ? roster.findExactly(employeeCode) : roster.find(employeeCode);
}

function identityProblem(request, found) {
  const { employeeCode, mustExist } = request;
  if (found && mustExist === false) return takenBy(found);
  if (found || isPastLeaver(request, found)) return null;
  if (mustExist) return unknownPerson(employeeCode);
  const lacking = NEEDED_TO_ADD.filter((field) => request[field] === undefined);
  return lacking.length > 0
    ? `${unknownPerson(employeeCode)}, and to add them the header lacks ${lacking.join(", ")}`
    : null;
}

function changeCode(roster, { request, person }, refuse) {
  const holder = roster.findExactly(request.newCode);
  if (holder && holder !== person) refuse(request, takenBy(holder));
  else Object.assign(person, keysOf(request.newCode));
}

function changeAccount(roster, step, refuse) {
  const { name, role, active, newCode } = step.request;
  if (name !== undefined) step.person.name = name.trim();
  if (role !== undefined) step.person.role = toRole(role);
  if (active !== undefined) step.person.active = Number(active);
  if (newCode !== undefined) changeCode(roster, step, refuse);
}

/** Returns a step, `{request, person}`, for each request that names someone who can be changed. */
export function planAccounts(roster, requests, refuse) {
  const steps = [];
  const pastLeavers = [];
  const lineByKey = new Map();
  for (const request of requests) {
    const { employeeCode } = request;
    const found = findPerson(roster, request);
    // Nothing is kept of a past leaver, so only their ID has to be right.
    const details = isPastLeaver(request, found) ? { employeeCode } : request;
    const problems = request.problem ? [request.problem] : detailProblems(details);
    for (const problem of problems) refuse(request, problem);
    if (referenceProblem(employeeCode)) continue;

    const key = found && roster.stored(found) ? found.codeKey : foldedKey(employeeCode);
    const problem = lineByKey.has(key)
      ? `Employee ID "${employeeCode}" repeats line ${lineByKey.get(key)}`
      : identityProblem(request, found);
    if (!lineByKey.has(key)) lineByKey.set(key, request.line);
    if (problem) {
      if (!request.problem) refuse(request, problem);
    } else if (isPastLeaver(request, found)) {
      pastLeavers.push(request);
    } else {
      steps.push({ request, person: found ?? roster.add(employeeCode) });
      changeAccount(roster, steps.at(-1), refuse);
    }
  }
  return { steps, pastLeavers };
}
