// A person's postings are stored as "stretches" of dates, `from` to `to`, which follow each other
// without a gap from ALWAYS.from to ALWAYS.to. Each holds every field, so that one row answers for a
// date. Its `sets` names the fields that were set on its first date; the rest carry over.
import { shiftDay } from "#rules";

export const ALWAYS = { from: "0001-01-01", to: "9999-12-31" };

export const POSTING_DEFAULTS = { shift: null, grace: 10, weeklyOff: null };

/** `weeklyOff` is null while not set, and otherwise such as "Sat,Sun", or "" for none. */
export const POSTING_FIELDS = ["siteId", "department", ...Object.keys(POSTING_DEFAULTS)];

export const holds = ({ from, to }, date) => from <= date && date <= to;

export const stretchOn = (stretches, date) => stretches.find((stretch) => holds(stretch, date));

export const firstStretches = (values) => [{ sets: [], ...ALWAYS, ...POSTING_DEFAULTS, ...values }];

const splitAt = (stretches, date) =>
  stretches.flatMap((stretch) =>
    stretch.from < date && date <= stretch.to
      ? [
          { ...stretch, to: shiftDay(date, -1) },
          { ...stretch, from: date, sets: [] },
        ]
      : { ...stretch },
  );

function withoutIdleSplits([first, ...rest]) {
  const kept = [first];
  for (const stretch of rest) {
    if (stretch.sets.length > 0) kept.push(stretch);
    else kept.at(-1).to = stretch.to;
  }
  return kept;
}

/**
 * Gives `field` a value from `date` until its own next change, and returns the new `stretches` and
 * the range, `from` and `to`, for which it holds. Putting back the previous day's value cancels a
 * change made on that date. `stretches` must reach back to the day before `date`.
 */
export function setField(stretches, { field, value, date }) {
  const split = splitAt(stretches, date);
  const start = split.findIndex((stretch) => stretch.from === date);
  const next = split.findIndex((stretch, at) => at > start && stretch.sets.includes(field));
  const run = split.slice(start, next < 0 ? undefined : next);
  const cancels = run[0][field] !== value && split[start - 1][field] === value;
  run[0].sets = [...run[0].sets.filter((name) => name !== field), ...(cancels ? [] : [field])];
  for (const stretch of run) stretch[field] = value;
  const { to } = run.at(-1);
  return { stretches: withoutIdleSplits(split), from: date, to };
}
