import { isDay, rangeOrderProblem, say } from "#rules";
import { PlainError } from "../../errors.js";
import { csvHeader, csvRows } from "../csv.js";
import { counted, note, print, progress } from "../output.js";

/** Refuses a bad `--from` or `--to`. Either may be left out. */
export function checkRange({ from, to }) {
  for (const [option, value] of Object.entries({ from, to })) {
    if (value === undefined || isDay(value)) continue;
    throw new PlainError(`--${option} must be a date written as yyyy-mm-dd`);
  }
  if (from > to) throw new PlainError(say(rangeOrderProblem({ from, to })));
}

/** Prints `pages`, an async iterable of arrays of rows, and says how many `noun`s they held. */
export async function printCsv({ columns, pages, noun }) {
  const onProgress = progress((count) => `${counted(count, noun)} so far`);
  // Held back until the first page has been read, so that an early failure prints nothing.
  let header = csvHeader(columns);
  let count = 0;
  for await (const rows of pages) {
    await print(header + csvRows(rows));
    header = "";
    count += rows.length;
    onProgress(count);
  }
  if (header) await print(header);
  note(`Exported ${counted(count, noun)}.`);
}
