// Turns a header, and the rows below it, into the columns that the import uses.
import { PlainError } from "../../errors.js";
import { plainDigits } from "../../matchKeys.js";
import { NONE } from "../../people/details.js";
import { readWeekdays } from "../../people/weekdays.js";
import { dateReaderFor } from "./dates.js";
import { kindOfHeading } from "./headings.js";
import { readShift } from "./shifts.js";
import { answerReader, EMPLOYED, LEFT, readStatus } from "./statuses.js";

export const NAME_PARTS = ["firstName", "middleName", "lastName"];

// No shift, date or status is longer.
const READABLE_MAX = 200;

export const SAVE_AS = `In the spreadsheet, choose Save As, then .xlsx or "CSV UTF-8"`;

/** What offices write in a cell that has nothing to say. */
export const isBlank = (text) => /^([-–—]*|n\/?a|null)$/i.test(text);

/** The form in which the readers below take a cell. */
const tidy = (text) => plainDigits(text).toLowerCase().replace(/\s+/g, " ").trim();

function readGrace(text) {
  // A workbook holds 0:10 as a time on the day from which it counts.
  const [, hours, minutes] = /^(?:1899-12-3.t|1904-01-01t)?(0?0):(\d\d)(?::00)?$/.exec(text) ?? [];
  const count = hours
    ? minutes
    : /^(\d+)(?:[.,]0{1,2})? ?(?:m|mins?\.?|minutes?)?$/.exec(text)?.[1];
  return count ? [String(Number(count))] : [];
}

function readWeeklyOff(text) {
  const days = readWeekdays(text);
  return days === null ? [] : [days || NONE];
}

const status = (read, example) => () => ({ field: "status", read, example });
const date = (texts) => ({ ...dateReaderFor(texts), example: "2027-01-31" });

// Given a column's texts, how to read them. `read` returns every value that a text could stand for.
const READER_BY_KIND = {
  shift: () => ({ read: readShift, example: "22:00-06:00" }),
  grace: () => ({ read: readGrace, example: "10" }),
  weeklyOff: () => ({ read: readWeeklyOff, example: "Sat, Sun" }),
  joined: date,
  lastDay: date,
  status: status(readStatus, "Active or Left"),
  isActive: status(answerReader(EMPLOYED, LEFT), "Yes or No"),
  hasLeft: status(answerReader(LEFT, EMPLOYED), "Yes or No"),
};

/** `{heading, at, field}`, with no `field` if it is ignored. A reader adds each cell's `values`. */
function toColumn(heading, at, rows) {
  const kind = kindOfHeading(heading);
  const column = { heading: heading.replace(/\s+/g, " ").trim(), at, field: kind };
  if (!READER_BY_KIND[kind]) return column;
  const cells = [...new Set(rows.map((row) => row.cells[at]?.trim() ?? ""))].filter(
    (cell) => !isBlank(cell),
  );
  const texts = cells.map((cell) => (cell.length > READABLE_MAX ? "" : tidy(cell)));
  const { read, ...reader } = READER_BY_KIND[kind](texts);
  const values = new Map(cells.map((cell, index) => [cell, read(texts[index])]));
  if ([...values.values()].some(({ length }) => length > 0))
    return { ...column, ...reader, values };
  return { ...column, field: undefined, unreadable: cells[0] };
}

const QUOTED_MAX = 300;

export function quoteHeader({ cells }) {
  const text = cells
    .map((cell) => cell.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .filter(Boolean)
    .join(" | ");
  return text.length > QUOTED_MAX ? `${text.slice(0, QUOTED_MAX)}...` : text;
}

const refusal = (header, fault) =>
  new PlainError(`line ${header.line}: ${fault}\nThe header was read as: ${quoteHeader(header)}`);

/** Refuses a header that cannot be a staff list's, before the rows below it are read. */
export function checkHeader(header) {
  if (!header) throw new PlainError("is empty: it has no header row.");
  if (header.cells.map(kindOfHeading).includes("employeeCode")) return;
  if (/[\0\uFFFD]/.test(header.cells.join())) {
    throw new PlainError(
      "is not UTF-8 text, Unicode Text or an .xlsx workbook. Other encodings (Windows-1252, UTF-16 " +
        `without its mark), .xls files and workbooks with a password cannot be read. ${SAVE_AS}.`,
    );
  }
  throw refusal(
    header,
    `the header lacks employeeCode: head that column "Employee ID". ` +
      "New people also need name, role, department and site.",
  );
}

/** Sets aside the columns that have no part beside the others. */
function withoutSpares(columns) {
  const has = (field) => columns.some((column) => column.field === field);
  const spare = [
    ...(has("name") || !has("firstName") ? NAME_PARTS : []),
    ...(has("status") ? [] : ["lastDay"]),
  ];
  return columns.map((column) =>
    spare.includes(column.field) ? { ...column, field: undefined, spare: column.field } : column,
  );
}

/** `{used, ignored}` columns. */
export function readColumns(header, rows) {
  const columns = withoutSpares(header.cells.map((heading, at) => toColumn(heading, at, rows)));
  const used = columns.filter(({ field }) => field);
  for (const column of used) {
    const first = used.find(({ field }) => field === column.field);
    if (first === column) continue;
    throw refusal(
      header,
      `two columns stand for ${column.field}: "${first.heading}" and "${column.heading}". ` +
        "Remove or rename the wrong one.",
    );
  }
  return { used, ignored: columns.filter(({ field, heading }) => !field && heading) };
}
