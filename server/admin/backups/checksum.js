// A backup is a SQLite file followed by a line with its SHA-256. SQLite reads only the pages that
// its header counts, so other programs open the file as it is, and a copy of its pages drops the line.
import { createHash } from "node:crypto";
import { appendFileSync, createReadStream, statSync } from "node:fs";
import { text } from "node:stream/consumers";
import { percentProgress } from "../output.js";

const SMALLEST_PAGE_BYTES = 512;
const READ_BYTES = 1024 * 1024;

const lineFor = (hash) => `\nsha256 ${hash.digest("hex")}\n`;
const LINE_BYTES = lineFor(createHash("sha256")).length;

async function checksumLine(file, length) {
  const onProgress = percentProgress("Checking");
  const hash = createHash("sha256");
  const content = createReadStream(file, { end: length - 1, highWaterMark: READ_BYTES });
  for await (const bytes of content) {
    hash.update(bytes);
    onProgress(content.bytesRead, length);
  }
  return lineFor(hash);
}

export const addChecksum = async (file) =>
  appendFileSync(file, await checksumLine(file, statSync(file).size), { flush: true });

/** Goes by the length, so that a damaged line cannot pass for none. */
export const hasChecksum = (file) => statSync(file).size % SMALLEST_PAGE_BYTES !== 0;

export async function matchesChecksum(file) {
  const length = statSync(file).size - LINE_BYTES;
  const stored = await text(createReadStream(file, { start: length }));
  return stored === (await checksumLine(file, length));
}
