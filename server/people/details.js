// What each of a person's details may hold, whether it comes from an option or from a staff list.
import { EMPLOYEE_CODE_MAX, isDay, ROLE, say, shiftProblem, textFault } from "#rules";
import { readWeekdays } from "./weekdays.js";

export const NONE = "none";
const ROLE_NAMES = [...Object.values(ROLE), NONE];

const TEXT_MAX = 200;
const GRACE_MINUTES = { min: 0, max: 240 };

export const isNone = (text) => text.trim().toLowerCase() === NONE;

function legibilityProblem(text, label) {
  if (/[\p{Cc}\p{Zl}\p{Zp}]/u.test(text.trim())) {
    return `${label} has a line break, a tab or another control character`;
  }
  // The mark that an earlier program left where it could not decode a letter.
  return text.includes("\uFFFD") ? `${label} has a garbled character (\uFFFD)` : null;
}

export const lineProblem =
  (label, max = TEXT_MAX) =>
  (text) => {
    const fault = textFault(text, { max });
    if (fault === "tooLong") return `${label} must be at most ${max} characters`;
    if (fault === "unstorable") return `${label} has a character that cannot be saved`;
    return fault ? `${label} is required` : legibilityProblem(text, label);
  };

const codeProblem = (code) =>
  lineProblem("Employee ID", EMPLOYEE_CODE_MAX)(code) ??
  // Nobody could type it to sign in.
  (/\p{Cf}|[^\S ]/u.test(code.trim()) ? "Employee ID has an invisible character" : null);

const roleName = (text) => text.trim().toLowerCase();

function roleProblem(role) {
  const unusable = lineProblem("Role")(role);
  if (!unusable && ROLE_NAMES.includes(roleName(role))) return null;
  const choices = `use one of ${ROLE_NAMES.join(", ")}`;
  return `${unusable ?? `Role "${role}" is unknown`}: ${choices}`;
}

export const wholeNumberProblem =
  (label, { min, max, unit }) =>
  (text) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max
      ? null
      : `${label} "${text}" must be a whole number of ${unit}, from ${min} to ${max}`;

export const dateProblem = (label) => (text) =>
  isDay(text) ? null : `${label} "${text}" must be a date, such as 2027-01-31`;

function shiftOrNoneProblem(shift) {
  const problem = !isNone(shift) && shiftProblem(shift);
  return problem ? `Shift "${shift}" cannot be used. ${say(problem)}` : null;
}

const weeklyOffProblem = (days) =>
  readWeekdays(days) === null
    ? `Weekly off "${days}" must be days, such as Sat,Sun, or none`
    : null;

/** Null for text that is safe to look up and to quote in a message. */
export const referenceProblem = lineProblem("Code");

export const siteNameProblem = lineProblem("Site");

/** Returns a function that lists the problems with those fields of an object that are given. */
export const problemsOf = (problemByField) => (values) =>
  Object.entries(problemByField)
    .map(([field, problemOf]) => values[field] !== undefined && problemOf(values[field]))
    .filter(Boolean);

export const detailProblems = problemsOf({
  employeeCode: codeProblem,
  newCode: codeProblem,
  name: lineProblem("Name"),
  role: roleProblem,
  department: lineProblem("Department"),
  site: siteNameProblem,
  supervisorCode: lineProblem("Supervisor"),
  successorCode: lineProblem("Successor"),
  shift: shiftOrNoneProblem,
  grace: wholeNumberProblem("Grace", { ...GRACE_MINUTES, unit: "minutes" }),
  weeklyOff: weeklyOffProblem,
  from: dateProblem("--from"),
  joined: dateProblem("Joined"),
  lastDay: dateProblem("Last day"),
});

/** The role as it is stored: null for none. */
export const toRole = (text) => (isNone(text) ? null : roleName(text));
