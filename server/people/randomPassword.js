import { randomInt } from "node:crypto";

// Lower case only, for phone keyboards, and without the look-alikes i, l, o, 0 and 1.
const LETTERS = "abcdefghjkmnpqrstuvwxyz";
const DIGITS = "23456789";
const LENGTH = 12;

const pick = (alphabet) => alphabet[randomInt(alphabet.length)];

/** About 59 bits. It starts with a letter, so that no spreadsheet takes it for a number. */
export function randomPassword() {
  for (;;) {
    const rest = Array.from({ length: LENGTH - 1 }, () => pick(LETTERS + DIGITS)).join("");
    if (/\d/.test(rest)) return pick(LETTERS) + rest;
  }
}
