// Results go to standard output; everything said about them goes to standard error.
import { fstatSync, fsyncSync, writeFileSync } from "node:fs";
import { promisify } from "node:util";
import { PlainError } from "../errors.js";

const PROGRESS_INTERVAL_MS = 2000;

// A failed write reaches print() through its callback. A failed note must not stop the work.
for (const stream of [process.stdout, process.stderr]) stream.on("error", () => {});

export const note = (text) => void process.stderr.write(`${text}\n`);

/** Confirms a change that is saved already, and so cannot fail for want of a reader. */
export const confirm = (text) => void process.stdout.write(`${text}\n`);

export const warn = (text) => note(`Warning: ${text}`);

export const counted = (count, one, many = `${one}s`) =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

/** Resolves once all of `text` is written; with `durable`, once a file holds it on disk. */
export async function print(text, { durable = false } = {}) {
  const { stdout } = process;
  try {
    if (fstatSync(stdout.fd).isFile()) {
      // process.stdout would take the short write of a nearly full disk for success.
      writeFileSync(stdout.fd, text);
      if (durable) fsyncSync(stdout.fd);
    } else {
      await promisify(stdout.write).call(stdout, text);
    }
  } catch (error) {
    throw new PlainError(`Cannot write to standard output (${error.message}).`);
  }
}

/** Prints records as aligned columns; `columns` maps each heading to its field. */
export function printTable(columns, records) {
  const fields = Object.values(columns);
  const cellsOf = (record) => fields.map((field) => record[field]?.normalize() ?? "-");
  const rows = [Object.keys(columns), ...records.map(cellsOf)];
  const widths = fields.map((_, at) => rows.reduce((max, row) => Math.max(max, row[at].length), 0));
  const lineOf = (row) => row.map((cell, at) => cell.padEnd(widths[at])).join("  ");
  return print(rows.map((row) => `${lineOf(row).trimEnd()}\n`).join(""));
}

/** Returns a function to call as work goes on. It speaks now and then, so short jobs stay quiet. */
export function progress(describe) {
  let spokeAt = performance.now();
  return (...state) => {
    if (performance.now() - spokeAt < PROGRESS_INTERVAL_MS) return;
    spokeAt = performance.now();
    note(describe(...state));
  };
}

export const percentProgress = (doing) =>
  progress((done, total) => `${doing}: ${Math.floor((done / total) * 100)}%`);
