/** What makes two employee codes, or two site names, the same. */
export const matchKey = (text) =>
  text.trim().normalize("NFC").toLowerCase().toUpperCase().toLowerCase();

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow each other. */
function digitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before++;
  return before % 10;
}

/** Text with full-width characters, and the digits of every script, made plain. */
export const plainDigits = (text) =>
  text.normalize("NFKC").replace(/(?![0-9])\p{Nd}/gu, digitValue);

/** What the ways of typing one employee code on different keyboards have in common. */
export const foldedKey = (text) => matchKey(plainDigits(matchKey(text)));
