// A "problem" function takes one value, of any type, and returns a message for a person or null.

const UNSTORABLE = /[\0\p{Surrogate}]/u;
const ASTRAL = /[\u{10000}-\u{10FFFF}]/gu;

/** Length in code points, so that an emoji counts once. */
export const countCharacters = (text) => text.replace(ASTRAL, " ").length;

/** Checks text as it will be stored: trimmed, unless `trim` is false. */
export function textProblem(value, { label, min = 1, max, trim = true }) {
  if (value != null && typeof value !== "string") return `${label} must be text`;
  const text = trim ? value?.trim() : value;
  if (!text) return min > 0 ? `${label} is required` : null;
  if (UNSTORABLE.test(text)) return `${label} has a character that cannot be saved`;
  const length = countCharacters(text);
  if (length < min) return `${label} must be at least ${min} characters`;
  if (length > max) return `${label} must be at most ${max} characters`;
  return null;
}

/** Keeps the fields that have a problem; null when none has. */
export function fieldProblems(problemByField) {
  const found = Object.entries(problemByField).filter(([, problem]) => problem);
  return found.length > 0 ? Object.fromEntries(found) : null;
}
