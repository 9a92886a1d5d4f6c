import { fieldProblems, textProblem } from "./fields.js";
import { message } from "./text/say.js";

export const ROLE = { OPERATOR: "operator", SUPERVISOR: "supervisor" };

export const EMPLOYEE_CODE_MAX = 64;
const PASSWORD_LENGTH = { min: 8, max: 64 };
export const PASSWORD_RULE = message("newPassword.rule", PASSWORD_LENGTH);

// Far above any real password, however it is composed, yet cheap to hash.
const TYPED_PASSWORD_MAX = 1024;

/** Two keyboards can encode the same password differently. */
export const normalisePassword = (password) => password.normalize("NFKC");

const employeeCodeProblem = (code) =>
  textProblem(code, { field: "employeeCode", max: EMPLOYEE_CODE_MAX });

/** For a password that is being checked rather than chosen. */
const typedPasswordProblem = (password, field) =>
  textProblem(password, { field, max: TYPED_PASSWORD_MAX, exact: true });

export function newPasswordProblem(password) {
  const field = "newPassword";
  const unusable = typedPasswordProblem(password, field);
  if (unusable) return unusable;
  const normal = normalisePassword(password);
  const hasLetterAndDigit = /\p{L}/u.test(normal) && /\p{Nd}/u.test(normal);
  return (
    textProblem(normal, { field, ...PASSWORD_LENGTH, exact: true }) ??
    (hasLetterAndDigit ? null : message("newPassword.tooSimple"))
  );
}

export const signInProblems = ({ employeeCode, password }) =>
  fieldProblems({
    employeeCode: employeeCodeProblem(employeeCode),
    password: typedPasswordProblem(password, "password"),
  });

export function passwordChangeProblems({ currentPassword, newPassword }) {
  const problems = fieldProblems({
    currentPassword: typedPasswordProblem(currentPassword, "currentPassword"),
    newPassword: newPasswordProblem(newPassword),
  });
  if (problems || normalisePassword(currentPassword) !== normalisePassword(newPassword)) {
    return problems;
  }
  return { newPassword: message("newPassword.unchanged") };
}
