import { MARK } from "#rules";
import { counted } from "../output.js";

const EXAMPLES_MAX = 5;

const KINDS = [
  { what: "still open or to come", has: ({ closed }) => !closed },
  {
    what: "unsettled (no check-out, so no minutes)",
    has: ({ entry }) => entry.mark === MARK.UNSETTLED,
  },
  { what: "with a pending correction", has: ({ entry }) => entry.pendingCorrection },
];

/** Tallies the days of a timesheet whose figures may yet change. */
export function trackLooseEnds() {
  const tallies = KINDS.map((kind) => ({ ...kind, count: 0, examples: [] }));
  const found = () => tallies.filter(({ count }) => count > 0);
  const headline = ({ count, what }) => `${counted(count, "day")} ${what}`;
  return {
    add({ account, days }) {
      for (const tally of tallies) {
        const matching = days.filter((day) => day.counts && tally.has(day));
        tally.count += matching.length;
        for (const { entry } of matching.slice(0, EXAMPLES_MAX - tally.examples.length)) {
          tally.examples.push(`${account.employeeCode} on ${entry.date}`);
        }
      }
    },
    headlines: () => found().map(headline),
    warnings: () =>
      found().map((tally) => {
        const more = tally.count > EXAMPLES_MAX ? ", and more" : "";
        return `${headline(tally)}: ${tally.examples.join(", ")}${more}.`;
      }),
  };
}
