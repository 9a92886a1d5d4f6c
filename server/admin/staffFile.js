// Reads a staff list as spreadsheets save it. What the cells may hold is for people/ to say.
import { createReadStream } from "node:fs";
import { CsvError, parse } from "csv-parse/sync";
import { PlainError } from "../errors.js";
import { readText } from "./text.js";

export const STAFF_COLUMNS = [
  "employeeCode",
  "name",
  "role",
  "department",
  "site",
  "supervisorCode",
];
const STAFF_ROWS_MAX = 100_000;
const STAFF_MEGABYTES_MAX = 20;

const SEPARATORS = [",", ";", "\t", "|"];
// A sheet can end in a million of these, which the parser skips far faster as blank lines.
const EMPTY_ROW = new RegExp(`^[ ${SEPARATORS.join("")}]+$`, "gm");
const HEADER_SEARCH_ROWS = 50;
const COLUMN_BY_HEADING = new Map([
  ...STAFF_COLUMNS.map((column) => [column.toLowerCase(), column]),
  ["employeeid", "employeeCode"],
  ["supervisor", "supervisorCode"],
  ["supervisorid", "supervisorCode"],
]);
// What a spreadsheet leaves of a long ID that it took for a number, such as 1.23457E+11.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

const columnOf = (heading) => COLUMN_BY_HEADING.get(heading.toLowerCase().replace(/[\s"_-]/g, ""));

const readStaffText = (path) =>
  readText(createReadStream(path), STAFF_MEGABYTES_MAX * 1024 * 1024, {
    tooLarge: `${path} is larger than ${STAFF_MEGABYTES_MAX} MB. Split it.`,
    notUtf8:
      `${path} is not UTF-8 text. Other encodings (Windows-1252, UTF-16) and workbooks ` +
      `(.xlsx, .xls, .ods) cannot be read: in the spreadsheet, choose Save As, then "CSV UTF-8".`,
  });

/** Gives `take` the cells of each row that has any, and the line on which that row starts. */
const parseRows = (text, options, take) =>
  parse(text, {
    record_delimiter: "\n",
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    // The parser counts to the row's last line, and a quoted cell may span several.
    on_record: (cells, { lines }) => take(cells, lines - cells.join("").split("\n").length + 1),
    ...options,
  });

/** The early row that names the most columns, which also settles the separator. */
function findHeader(text) {
  const bytes = Buffer.from(text);
  let best = { named: 0, columns: [] };
  for (const delimiter of SEPARATORS) {
    const lenient = { ltrim: true, relax_quotes: true, skip_records_with_error: true };
    parseRows(bytes, { ...lenient, delimiter, to: HEADER_SEARCH_ROWS }, (cells, line) => {
      const columns = cells.map(columnOf);
      const named = new Set(columns.filter(Boolean)).size;
      if (named > best.named) best = { named, columns, line, delimiter };
    });
  }
  return best;
}

function headerProblem({ named, columns, line }) {
  const wanted = `The columns are ${STAFF_COLUMNS.join(", ")}.`;
  if (named === 0) return `has no header row, or is not saved as "CSV UTF-8". ${wanted}`;
  const missing = STAFF_COLUMNS.filter((column) => !columns.includes(column));
  if (missing.length > 0) return `line ${line}: the header lacks ${missing.join(", ")}. ${wanted}`;
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  return repeated ? `line ${line}: two columns stand for ${repeated}. Remove one.` : null;
}

function toRow(cells, columns, line) {
  const row = { line };
  for (const column of STAFF_COLUMNS) row[column] = cells[columns.indexOf(column)]?.trim() ?? "";
  if (cells.slice(columns.length).some(Boolean)) {
    row.problem = "It has more cells than the header. Put quotes around text with a separator";
  } else if (ROUNDED_NUMBER.test(row.employeeCode)) {
    row.problem = `The spreadsheet rounded the ID to ${row.employeeCode}. Format its column as Text`;
  }
  return row;
}

/** Each row has the six columns as text, its `line`, and a `problem` if it is misshapen. */
export async function readStaffFile(path) {
  const text = (await readStaffText(path)).replace(/\r\n?/g, "\n").replace(EMPTY_ROW, "");
  const header = findHeader(text);
  const problem = headerProblem(header);
  if (problem) throw new PlainError(`${path} ${problem}`);

  const { columns, delimiter } = header;
  // Blanking the title keeps the line numbers, and keeps its quotes from the strict parser.
  let start = 0;
  for (let line = 1; line < header.line; line++) start = text.indexOf("\n", start) + 1;
  const table = "\n".repeat(header.line - 1) + text.slice(start);
  let lastGoodLine = header.line;
  let rows;
  try {
    rows = parseRows(table, { delimiter, trim: true, to: STAFF_ROWS_MAX + 2 }, (cells, line) => {
      lastGoodLine = line;
      return line === header.line ? null : toRow(cells, columns, line);
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const where =
      error.code === "CSV_QUOTE_NOT_CLOSED"
        ? `has a quote (") that is never closed, in the row after line ${lastGoodLine}.`
        : `line ${error.lines}: a quote (") is out of place, here or on a line above.`;
    throw new PlainError(`${path} ${where} Save the list from a spreadsheet as "CSV UTF-8".`);
  }
  if (rows.length > STAFF_ROWS_MAX) {
    throw new PlainError(
      `${path} has more than ${STAFF_ROWS_MAX.toLocaleString("en")} rows. Split it.`,
    );
  }
  if (rows.length === 0) throw new PlainError(`${path} lists nobody below its header.`);
  return rows;
}
