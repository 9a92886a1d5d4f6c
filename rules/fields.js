// A "problem" function takes one value, of any type, and returns a message or null.
import { message } from "./text/say.js";

const UNSTORABLE = /[\0\p{Surrogate}]/u;
const ASTRAL = /[\u{10000}-\u{10FFFF}]/gu;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Length in code points, so that an emoji counts once. */
export const countCharacters = (text) => text.replace(ASTRAL, " ").length;

/**
 * What is wrong with text, in one word; null if nothing is. It is judged as it will be stored:
 * trimmed, with invisible characters not counting towards `min`. With `exact`, all of it counts.
 */
export function textFault(value, { min = 1, max, exact = false }) {
  if (value != null && typeof value !== "string") return "notText";
  const text = (exact ? value : value?.trim()) ?? "";
  if (UNSTORABLE.test(text)) return "unstorable";
  if (countCharacters(text) > max) return "tooLong";
  const shown = countCharacters(exact ? text : text.replace(INVISIBLE, "").trim());
  if (shown >= min) return null;
  return shown === 0 ? "required" : "tooShort";
}

/** The catalogue holds `field`'s own sentences: `.required`, `.tooShort` and `.tooLong`. */
export function textProblem(value, { field, ...limits }) {
  const fault = textFault(value, limits);
  if (fault === "notText" || fault === "unstorable") return message(`field.${fault}`);
  return fault && message(`${field}.${fault}`, { min: limits.min, max: limits.max });
}

/** For an optional true or false. */
export const flagProblem = (value) =>
  value === undefined || typeof value === "boolean" ? null : message("field.notBoolean");

export const choiceProblem = (value, choices) =>
  choices.includes(value) ? null : message("field.notOneOf", { choices: choices.join(", ") });

/** Keeps the fields that have a problem; null when none has. */
export function fieldProblems(problemByField) {
  const found = Object.entries(problemByField).filter(([, problem]) => problem);
  return found.length > 0 ? Object.fromEntries(found) : null;
}
