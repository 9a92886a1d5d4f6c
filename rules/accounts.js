import { fieldProblems, textProblem } from "./fields.js";

export const ROLE = { OPERATOR: "operator", SUPERVISOR: "supervisor" };

export const EMPLOYEE_CODE_MAX = 64;
const PASSWORD_MIN = 8;
const PASSWORD_MAX = 64;
export const PASSWORD_RULE = `${PASSWORD_MIN} to ${PASSWORD_MAX} characters, with a letter and a digit`;

// Far above any real password, however it is composed, yet cheap to hash.
const TYPED_PASSWORD_MAX = 1024;

/** Two keyboards can encode the same password differently. */
export const normalisePassword = (password) => password.normalize("NFKC");

export const employeeCodeProblem = (code) =>
  textProblem(code, { label: "Employee ID", max: EMPLOYEE_CODE_MAX });

/** For a password that is being checked rather than chosen. */
const typedPasswordProblem = (password, label = "Password") =>
  textProblem(password, { label, max: TYPED_PASSWORD_MAX, trim: false });

const currentPasswordProblem = (password) => typedPasswordProblem(password, "Current password");

export function newPasswordProblem(password) {
  const label = "New password";
  const unusable = typedPasswordProblem(password, label);
  if (unusable) return unusable;
  const normal = normalisePassword(password);
  const hasLetterAndDigit = /\p{L}/u.test(normal) && /\p{Nd}/u.test(normal);
  return (
    textProblem(normal, { label, min: PASSWORD_MIN, max: PASSWORD_MAX, trim: false }) ??
    (hasLetterAndDigit ? null : `${label} needs at least one letter and one digit`)
  );
}

export const signInProblems = ({ employeeCode, password }) =>
  fieldProblems({
    employeeCode: employeeCodeProblem(employeeCode),
    password: typedPasswordProblem(password),
  });

export const passwordChangeProblems = ({ currentPassword, newPassword }) =>
  fieldProblems({
    currentPassword: currentPasswordProblem(currentPassword),
    newPassword: newPasswordProblem(newPassword),
  });
