// Whether a person still works here, as offices write it. A word that is not known is not guessed.

export const EMPLOYED = "employed";
export const LEFT = "left";

const anyOf = (phrases) => new RegExp(`^(${phrases.trim().split(/,\s+/).join("|")})$`);

// A reason may follow, as in "Terminated for cause" or "Resigned - better offer".
const GONE = anyOf(`
  ((in)?voluntar(il)?y )?(terminated|resigned|retired|dismissed|absconded|separated)( .*)?, left( .*)?,
  leaver, exit(ed)?, relieved, absconding, discharged, fired, quit, laid off, retrenched, redundant,
  deceased, contract ended, in ?active, not (active|working|employed), no longer employed,
  disabled, deactivated, (former|ex|past)( employee)?`);

// Someone who has resigned works on until their notice is served.
const ON_NOTICE = /\bnotice\b/;

const HERE = anyOf(`
  active, working, employed, current, enabled, on roll, in service, joined, new joiner, future start,
  (on )?probation, confirmed, permanent, regular, contract, temporary, casual, (full|part) ?time,
  trainee, apprentice, intern, (on )?(maternity |medical |long )?leave( of absence)?,
  (on|serving) notice( period)?, notice period`);

const YES = anyOf("y, yes, true, 1");
const NO = anyOf("n, no, false, 0");

export function readStatus(text) {
  const phrase = text.replace(/[^\p{L}\p{N}]+/gu, " ").trim();
  if (HERE.test(phrase)) return [EMPLOYED];
  if (!GONE.test(phrase)) return [];
  return ON_NOTICE.test(phrase) ? [EMPLOYED, LEFT] : [LEFT];
}

/** A reader for a column whose heading is a question, given what yes and no then mean. */
export const answerReader = (yes, no) => (text) => {
  if (YES.test(text)) return [yes];
  return NO.test(text) ? [no] : readStatus(text);
};
