// What each of a person's details may hold, whether it comes from an option or from a staff list.
import { EMPLOYEE_CODE_MAX, ROLE, textFault } from "#rules";

export const NO_ROLE = "none";
const ROLE_NAMES = [...Object.values(ROLE), NO_ROLE];

const TEXT_MAX = 200;

function legibilityProblem(text, label) {
  if (/[\p{Cc}\p{Zl}\p{Zp}]/u.test(text.trim())) {
    return `${label} has a line break, a tab or another control character`;
  }
  // The mark that an earlier program left where it could not decode a letter.
  return text.includes("\uFFFD") ? `${label} has a garbled character (\uFFFD)` : null;
}

const lineProblem =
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

/** Null for text that is safe to look up and to quote in a message. */
export const referenceProblem = lineProblem("Code");

export const siteNameProblem = lineProblem("Site");

const PROBLEM_BY_FIELD = Object.entries({
  employeeCode: codeProblem,
  name: lineProblem("Name"),
  role: roleProblem,
  department: lineProblem("Department"),
  site: siteNameProblem,
  supervisorCode: lineProblem("Supervisor"),
  successorCode: lineProblem("Successor"),
});

/** The problems with those details that are given. */
export const detailProblems = (details) =>
  PROBLEM_BY_FIELD.map(([field, problemOf]) =>
    details[field] === undefined ? null : problemOf(details[field]),
  ).filter(Boolean);

/** The role as it is stored: null for none. */
export const toRole = (text) => (roleName(text) === NO_ROLE ? null : roleName(text));
