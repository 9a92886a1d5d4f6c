// A staff list saved as text: CSV with any usual separator, or Excel's Unicode Text.
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { CsvError, parse } from "csv-parse/sync";
import { PlainError } from "../../errors.js";
import { chooseHeader, HEADER_SEARCH_ROWS } from "./headings.js";

const SEPARATORS = [",", ";", "\t", "|"];
// A sheet can end in a million of these, which the parser skips far faster as blank lines.
const EMPTY_ROW = new RegExp(`^[ ${SEPARATORS.join("")}]+$`, "gm");

/** Gives `take` each row that has any cells, with the line on which it starts. */
const parseRows = (text, options, take) =>
  parse(text, {
    record_delimiter: "\n",
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    // The parser counts to the row's last line, and a quoted cell may span several.
    on_record: (cells, { lines }) =>
      take({ cells, line: lines - cells.join("").split("\n").length + 1 }),
    ...options,
  });

/** The header also settles the separator. */
function findHeader(text) {
  const bytes = Buffer.from(text);
  const lenient = { ltrim: true, relax_quotes: true, skip_records_with_error: true };
  const earlyRows = (delimiter) =>
    parseRows(bytes, { ...lenient, delimiter, to: HEADER_SEARCH_ROWS }, (row) => ({
      ...row,
      delimiter,
    }));
  return chooseHeader(SEPARATORS.flatMap(earlyRows));
}

function readRows(text, header, rowsMax) {
  // Blanking the title keeps the line numbers, and keeps its quotes from the strict parser.
  let start = 0;
  for (let line = 1; line < header.line; line++) start = text.indexOf("\n", start) + 1;
  const table = "\n".repeat(header.line - 1) + text.slice(start);
  let lastGoodLine = header.line;
  try {
    return parseRows(table, { delimiter: header.delimiter, trim: true, to: rowsMax + 2 }, (row) => {
      lastGoodLine = row.line;
      if (row.line === header.line) return null;
      return { ...row, isMisshapen: row.cells.slice(header.cells.length).some(Boolean) };
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const where =
      error.code === "CSV_QUOTE_NOT_CLOSED"
        ? `has a quote (") that is never closed, in the row after line ${lastGoodLine}.`
        : `line ${error.lines}: a quote (") is out of place, here or on a line above.`;
    throw new PlainError(`${where} Save the list from a spreadsheet as "CSV UTF-8".`);
  }
}

/** `{header, readRows(rowsMax)}`. Bytes that are not text become U+FFFD, which is refused later. */
export function openTextTable(bytes) {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, "\n").replace(EMPTY_ROW, "");
  const header = findHeader(text);
  return { header, notes: [], readRows: (rowsMax) => readRows(text, header, rowsMax) };
}
