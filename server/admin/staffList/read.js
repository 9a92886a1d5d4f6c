// Reads a staff list into requests. What their details may hold is for people/ to say.
import { createReadStream } from "node:fs";
import { PlainError } from "../../errors.js";
import { readBytes } from "../bytes.js";
import { checkHeader, isBlank, NAME_PARTS, readColumns, SAVE_AS } from "./columns.js";
import { LEFT } from "./statuses.js";
import { openTextTable } from "./textTable.js";

const ROWS_MAX = 100_000;
const MEGABYTES_MAX = 20;

const ZIP_SIGNATURE = "PK\x03\x04";

// An empty cell under one of these is a mistake. Under any other it asks for no change.
const REQUIRED = ["name", "role", "department", "site"];
const CODES = ["employeeCode", "supervisorCode"];

const FAILED_FORMULA = /^(#(N\/A|[A-Z\d/_]+[!?])|#{3,}|Err:\d{3})$/;
// What a spreadsheet leaves of an ID that it took for a long number, or for a date.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const WORKBOOK_DATE = /^\d{4}-\d\d-\d\dT[\d:]{8}$/;

/** The harm that a spreadsheet or a save has done to a cell, if any. */
function damageTo(cell, { field }) {
  if (FAILED_FORMULA.test(cell)) return "is a spreadsheet's error, not a value";
  if (cell.includes("\uFFFD")) {
    return `is garbled, as in a file that is not UTF-8 but Windows-1252 or the like. ${SAVE_AS}`;
  }
  if (cell.includes("?")) {
    return `has "?" where a save that was not Unicode garbled a letter. Go back to the original. ${SAVE_AS}`;
  }
  if (CODES.includes(field) && ROUNDED_NUMBER.test(cell)) {
    return "was rounded by the spreadsheet. Format its column as Text";
  }
  const isDate = WORKBOOK_DATE.test(cell) && [...CODES, ...REQUIRED].includes(field);
  return isDate ? "was turned into a date by the spreadsheet. Format its column as Text" : null;
}

/** `{value}`, undefined where the cell asks for no change, or `{fault}`. */
function readCell(cell, column) {
  const { field, values, example } = column;
  const damage = damageTo(cell, column);
  if (damage) return { fault: damage };
  if (field === "employeeCode" || REQUIRED.includes(field)) return { value: cell };
  if (isBlank(cell)) return {};
  const [value, other] = values?.get(cell) ?? [cell];
  if (value === undefined) return { fault: `cannot be read. Write it like ${example}` };
  return other
    ? { fault: `could mean ${value} or ${other}. Write the one that is meant` }
    : { value };
}

function toRequest({ cells, line, isMisshapen }, columns) {
  const read = {};
  const problems = new Map();
  for (const column of columns) {
    const cell = cells[column.at]?.trim() ?? "";
    const { value, fault } = readCell(cell, column);
    if (fault)
      problems.set(column.field, `${column.heading} "${cell.replace(/\p{Cc}+/gu, " ")}" ${fault}`);
    else if (value !== undefined) read[column.field] = value;
  }
  const { status, lastDay, firstName, middleName, lastName, ...request } = read;
  if (columns.some(({ field }) => NAME_PARTS.includes(field))) {
    request.name = [firstName, middleName, lastName].filter(Boolean).join(" ");
  }
  if (status === LEFT) {
    Object.assign(request, { active: false }, lastDay && { lastDay });
    // Offices clear a leaver's details, and a lookup of their supervisor may fail.
    for (const field of REQUIRED) if (!request[field]) delete request[field];
    problems.delete("supervisorCode");
  } else {
    problems.delete("lastDay");
  }
  const problem = isMisshapen
    ? "It has more cells than the header. Put quotes around text with a separator"
    : [...problems.values()].join("; ");
  return { ...request, line, ...(problem && { problem }) };
}

async function openTable(bytes) {
  if (bytes.toString("latin1", 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE)
    return openTextTable(bytes);
  const { openWorkbook } = await import("./workbook.js");
  return openWorkbook(bytes);
}

async function readList(path) {
  const tooLarge = `is larger than ${MEGABYTES_MAX} MB. Split it.`;
  const bytes = await readBytes(createReadStream(path), MEGABYTES_MAX * 1024 * 1024, tooLarge);
  const { header, notes, readRows } = await openTable(bytes);
  checkHeader(header);
  const rows = readRows(ROWS_MAX);
  if (rows.length > ROWS_MAX) {
    throw new PlainError(`has more than ${ROWS_MAX.toLocaleString("en")} rows. Split it.`);
  }
  if (rows.length === 0) throw new PlainError("lists nobody below its header.");
  const { used, ignored } = readColumns(header, rows);
  return { header, notes, used, ignored, rows: rows.map((row) => toRequest(row, used)) };
}

/**
 * `rows` are requests, each with its `line` and maybe a `problem`. `header`, `notes` and the `used`
 * and `ignored` columns say how the file was read.
 */
export const readStaffList = (path) =>
  readList(path).catch((error) => {
    throw error instanceof PlainError ? new PlainError(`${path} ${error.message}`) : error;
  });
