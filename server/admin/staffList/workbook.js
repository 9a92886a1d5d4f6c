// A staff list in an .xlsx workbook, with each cell as the text that the sheet shows.
import ExcelJS from "exceljs";
import JSZip from "jszip";
import { PlainError } from "../../errors.js";
import { chooseHeader, HEADER_SEARCH_ROWS, kindOfHeading } from "./headings.js";

const UNPACKED_MEGABYTES_MAX = 100;
const UNREADABLE = `is not a workbook that can be read. Save it as .xlsx or as "CSV UTF-8".`;
// A spreadsheet keeps 15 digits of a number.
const EXACT_BELOW = 1e15;

// None of these holds a cell's value, and a rule for a whole column would be kept once for each row.
const UNUSED_PARTS = [
  "cols",
  "conditionalFormatting",
  "dataValidations",
  "drawing",
  "extLst",
  "hyperlinks",
  "picture",
  "tableParts",
];
const USED_FILES = /^\/?xl\/(_rels\/)?(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml/;

/** Unpacks no more than `bytesMax` of an entry, since the size that it declares may be false. */
const unpackedSize = (entry, bytesMax) =>
  new Promise((resolve, reject) => {
    let size = 0;
    const stream = entry
      .nodeStream()
      .on("error", reject)
      .on("end", () => resolve(size));
    stream.on("data", (chunk) => {
      size += chunk.length;
      if (size <= bytesMax) return;
      stream.pause();
      resolve(size);
    });
  });

/**
 * exceljs keeps an object for every cell of a named range, and would read dates four years early
 * where LibreOffice says that they count from 1904.
 */
async function mendForExceljs(archive) {
  const [entry] = archive.file(/^\/?xl\/workbook\.xml$/);
  const xml = (await entry.async("string"))
    .replace(/<definedNames>[^]*<\/definedNames>/, "")
    .replace('date1904="true"', 'date1904="1"');
  archive.file(entry.name, xml);
}

async function loadWorkbook(bytes) {
  const archive = await JSZip.loadAsync(bytes);
  let room = UNPACKED_MEGABYTES_MAX * 1024 * 1024;
  for (const entry of Object.values(archive.files).filter(({ dir }) => !dir)) {
    room -= await unpackedSize(entry, room);
    if (room < 0) {
      throw new PlainError(`is larger than ${UNPACKED_MEGABYTES_MAX} MB unpacked. Split it.`);
    }
    // exceljs would load every picture, chart and comment too.
    if (!USED_FILES.test(entry.name)) archive.remove(entry.name);
  }
  await mendForExceljs(archive);
  const cellsOnly = await archive.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
  return new ExcelJS.Workbook().xlsx.load(cellsOnly, { ignoreNodes: UNUSED_PARTS });
}

const FORMAT_PART = /"([^"]*)"|\\(.)|([0#])|([- /])/g;

/** A whole number in a format such as 00000 or "E"-0000. Any other format leaves it plain. */
function showNumber(number, format = "") {
  if (number >= EXACT_BELOW) return number.toExponential(5).toUpperCase();
  const pattern = format.split(";")[0].replace(/\[[^\]]*\]|_./g, "");
  const isPattern = pattern.includes("0") && pattern.replace(FORMAT_PART, "") === "";
  if (!isPattern || !Number.isInteger(number) || number < 0) return String(number);
  const parts = [...pattern.matchAll(FORMAT_PART)];
  const firstPlace = parts.find(([, , , place]) => place);
  const digits = [...String(number)];
  const shown = parts.toReversed().map((part) => {
    const [, quoted, escaped, place, plain] = part;
    if (!place) return quoted ?? escaped ?? plain;
    return digits.splice(part === firstPlace ? 0 : -1).join("") || place.replace("#", "");
  });
  return shown.reverse().join("");
}

function showValue(value, format) {
  if (typeof value === "number") return showNumber(value, format);
  if (value instanceof Date) return value.toJSON()?.slice(0, 19) ?? "#VALUE!";
  if (value?.richText) return value.richText.map(({ text }) => text).join("");
  return String(value?.error ?? value ?? "");
}

function showCell(cell) {
  const { master } = cell;
  // A merged cell stands for each of its rows, but only for its first column.
  if (master.col !== cell.col) return "";
  const isFormula = master.type === ExcelJS.ValueType.Formula;
  return showValue(isFormula ? master.result : master.value, master.numFmt);
}

/** Up to `count` of the rows that have any text, from `firstLine` on. */
function readRows(sheet, firstLine, count) {
  const rows = [];
  for (let line = firstLine; line <= sheet.rowCount && rows.length < count; line++) {
    const cells = [];
    sheet.findRow(line)?.eachCell((cell, column) => {
      const text = showCell(cell);
      if (text.trim()) cells[column - 1] = text;
    });
    if (cells.length > 0) rows.push({ line, cells: Array.from(cells, (text) => text ?? "") });
  }
  return rows;
}

const namesPeople = ({ header }) => header.cells.map(kindOfHeading).includes("employeeCode");

/** `{header, notes, readRows(rowsMax)}` of the first visible sheet that has employee IDs. */
export async function openWorkbook(bytes) {
  const workbook = await loadWorkbook(bytes).catch((error) => {
    throw error instanceof PlainError ? error : new PlainError(UNREADABLE, { cause: error });
  });
  if (workbook.worksheets.length === 0) throw new PlainError(UNREADABLE);
  const tables = workbook.worksheets
    .filter(({ state }) => !/hidden/i.test(state))
    .map((sheet) => ({ sheet, header: chooseHeader(readRows(sheet, 1, HEADER_SEARCH_ROWS)) }))
    .filter(({ header }) => header);
  const { sheet, header } = tables.find(namesPeople) ?? tables[0] ?? {};
  const others = tables
    .filter((table) => table.sheet !== sheet)
    .map((table) => `"${table.sheet.name}"`);
  return {
    header,
    notes:
      others.length > 0
        ? [`Read the sheet "${sheet.name}", and ignored ${others.join(", ")}.`]
        : [],
    readRows: (rowsMax) => readRows(sheet, header.line + 1, rowsMax + 1),
  };
}
