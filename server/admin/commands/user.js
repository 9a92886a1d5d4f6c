import { PlainError } from "../../errors.js";
import { saveChanges } from "../../people/changes.js";
import { NO_ROLE } from "../../people/details.js";
import { listUsers } from "../../people/queries.js";
import { withDatabase } from "../database.js";
import { confirm, print, printTable } from "../output.js";
import { describeHandOver, describePerson, warnAbout } from "../planReport.js";

const COLUMNS = {
  CODE: "employeeCode",
  NAME: "name",
  ROLE: "role",
  DEPARTMENT: "department",
  SITE: "site",
  SUPERVISOR: "supervisorCode",
  STATUS: "status",
};

async function change(request, { done, needless }) {
  const plan = await withDatabase((db) => saveChanges(db, [{ ...request, mustExist: true }]));
  const [person] = plan.requested;
  const outcome = plan.updated.includes(person) ? done : needless;
  warnAbout(plan);
  confirm(`${describePerson(person)} ${outcome}.${describeHandOver(plan)}`);
}

export function updateUser(employeeCode, options) {
  if (Object.keys(options).length === 0) {
    throw new PlainError("Say what to change. See: oag user update --help");
  }
  const { supervisor, successor, ...details } = options;
  return change(
    { employeeCode, ...details, supervisorCode: supervisor, successorCode: successor },
    { done: "is updated", needless: "keeps the same details" },
  );
}

export const disableUser = (employeeCode, { successor }) =>
  change(
    { employeeCode, active: false, successorCode: successor },
    { done: "is disabled", needless: "was already disabled" },
  );

export const enableUser = (employeeCode) =>
  change({ employeeCode, active: true }, { done: "is enabled", needless: "was already enabled" });

export async function printUsers({ json }) {
  const users = await withDatabase((db) => listUsers(db.read));
  if (json) return print(`${JSON.stringify(users, null, 2)}\n`);
  const codeById = new Map(users.map((user) => [user.id, user.employeeCode]));
  const rows = users.map((user) => ({
    ...user,
    role: user.role ?? NO_ROLE,
    supervisorCode: codeById.get(user.supervisorId),
    status: user.active ? "active" : "disabled",
  }));
  return printTable(COLUMNS, rows);
}
