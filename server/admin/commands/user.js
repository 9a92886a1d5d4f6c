import { PlainError } from "../../errors.js";
import { saveChanges } from "../../people/changes.js";
import { withDatabase } from "../database.js";
import { confirm } from "../output.js";
import { describeChange, describeHandOver, describePerson, warnAbout } from "../planReport.js";

const POSTING_OPTIONS = ["site", "department", "shift", "grace", "weeklyOff"];

async function change(command, request, { done, needless }) {
  const requests = [{ ...request, mustExist: true }];
  const plan = await withDatabase((db) => saveChanges(db, command, requests));
  const [person] = plan.requested;
  const changes = plan.changes.filter((one) => one.person === person);
  warnAbout(plan);
  confirm(
    `${describePerson(person)} ${changes.length > 0 ? done : needless}.${describeHandOver(plan)}`,
  );
  for (const one of changes) if (one.field !== "active") confirm(`  ${describeChange(one)}`);
}

export function updateUser(employeeCode, options) {
  if (Object.keys(options).length === 0) {
    throw new PlainError("Say what to change. See: oag user update --help");
  }
  if ("from" in options && !POSTING_OPTIONS.some((option) => option in options)) {
    throw new PlainError(
      "--from goes with --site, --department, --shift, --grace or --weekly-off. " +
        "The other details change at once.",
    );
  }
  const { supervisor, successor, ...details } = options;
  return change(
    "user update",
    { employeeCode, ...details, supervisorCode: supervisor, successorCode: successor },
    { done: "is updated", needless: "keeps the same details" },
  );
}

export const disableUser = (employeeCode, { successor, lastDay }) =>
  change(
    "user disable",
    { employeeCode, active: false, lastDay, successorCode: successor },
    { done: "is disabled", needless: "was already disabled" },
  );

export const enableUser = (employeeCode) =>
  change(
    "user enable",
    { employeeCode, active: true },
    { done: "is enabled", needless: "was already enabled" },
  );
