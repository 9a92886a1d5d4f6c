// Writes tables as the sheets of a workbook that prints well.
import { createWriteStream, existsSync, renameSync, rmSync } from "node:fs";
import { finished } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import ExcelJS from "exceljs";
import { PlainError } from "../../errors.js";

const SHEET_ROWS_MAX = 1_048_576;
const ROWS_A_TURN = 50;
const A4 = 9;
const LINE_POINTS = 14;
const ROW_POINTS_MAX = 409;
// A column's width is counted in digits. This allows for capitals, and for breaks between words.
const LETTER_WIDTH = 1.1;

const FONT = { name: "Calibri", size: 10 };
const LINE = { style: "thin", color: { argb: "FFB8C2CF" } };

/** A cell's style. The same object must serve many cells, or exceljs works out each one's anew. */
export const cellStyle = ({ format = "General", fill, bold = false, ...alignment } = {}) => ({
  numFmt: format,
  font: { ...FONT, bold },
  border: { top: LINE, left: LINE, bottom: LINE, right: LINE },
  alignment: { vertical: "middle", ...alignment },
  ...(fill && { fill: { type: "pattern", pattern: "solid", fgColor: { argb: `FF${fill}` } } }),
});

export const headingStyle = (alignment) =>
  cellStyle({ fill: "EEF4FF", bold: true, vertical: "bottom", wrapText: true, ...alignment });

// XML cannot hold the first, and a spreadsheet would read the second as the escape of a character.
const asCellText = (text) =>
  text.replace(/[\uFFFE\uFFFF]/g, "\uFFFD").replace(/_(?=x[0-9a-f]{4}_)/gi, "_x005F_");

function addRow(sheet, cells, height) {
  const row = sheet.addRow([]);
  row.height = height;
  for (const [index, { value, style }] of cells.entries()) {
    const cell = row.getCell(index + 1);
    cell.value = typeof value === "string" ? asCellText(value) : value;
    cell.style = style;
  }
  row.commit();
}

const widthOf = (text) => text.length * LETTER_WIDTH + 1;

/** A column that `wraps` is as wide as its longest text, up to its `width`. */
function fittedWidth({ heading, width, wraps, cellOf }, rows) {
  if (!wraps) return width;
  const widest = (most, row) => Math.max(most, widthOf(cellOf(row).value ?? ""));
  return Math.min(width, rows.reduce(widest, widthOf(heading) + 1));
}

// exceljs writes rows in a form that spreadsheets do not fit to their text.
function heightOf(cells, columns) {
  let lines = 1;
  for (const [index, { wraps, width }] of columns.entries()) {
    if (!wraps || !cells[index].value) continue;
    const linesOf = (total, line) => total + Math.ceil(widthOf(line) / width);
    lines = Math.max(lines, cells[index].value.split("\n").reduce(linesOf, 0));
  }
  return Math.min(lines * LINE_POINTS + 2, ROW_POINTS_MAX);
}

async function addSheet(workbook, table, afterRows) {
  const { name, title, notes, columns, rows, headingHeight, frozenColumns, filters } = table;
  const headingRow = notes.length + 2;
  if (headingRow + rows.length > SHEET_ROWS_MAX) {
    throw new PlainError("That is more rows than a sheet can hold. Export one --site at a time.");
  }
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: "frozen", xSplit: frozenColumns, ySplit: headingRow, showGridLines: false }],
    autoFilter: filters && {
      from: { row: headingRow, column: 1 },
      to: { row: headingRow + rows.length, column: columns.length },
    },
    pageSetup: {
      paperSize: A4,
      orientation: "landscape",
      fitToWidth: 1,
      fitToHeight: 0,
      printTitlesRow: `1:${headingRow}`,
      margins: { left: 0.3, right: 0.3, top: 0.4, bottom: 0.6, header: 0.2, footer: 0.3 },
    },
    headerFooter: { oddFooter: "&RPage &P of &N" },
  });
  sheet.columns = columns.map((column) => ({ width: fittedWidth(column, rows) }));

  addRow(sheet, [{ value: title, style: { font: { ...FONT, size: 14, bold: true } } }], 22);
  for (const value of notes) addRow(sheet, [{ value, style: { font: FONT } }], 16);
  const headings = columns.map(({ heading, headingStyle: style }) => ({ value: heading, style }));
  addRow(sheet, headings, headingHeight);

  for (const [index, row] of rows.entries()) {
    const cells = columns.map((column) => column.cellOf(row));
    addRow(sheet, cells, heightOf(cells, columns));
    if (index % ROWS_A_TURN > 0) continue;
    // The compressor works between turns, and what it has not taken yet stays in memory.
    await nextTurn();
    afterRows(name, index);
  }
  sheet.commit();
}

/**
 * Each table is `{name, title, notes, columns, rows, headingHeight, frozenColumns, filters}`, and
 * each column `{heading, headingStyle, width, wraps, cellOf(row)}`, which gives `{value, style}`.
 * `file` is replaced only once the new one is whole.
 */
export async function writeWorkbook(file, tables, onProgress) {
  const unfinished = `${file}.${process.pid}.part`;
  const stream = createWriteStream(unfinished, { flags: "wx", mode: 0o600, flush: true });
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    creator: "oag",
    lastModifiedBy: "oag",
  });
  function afterRows(sheetName, count) {
    if (stream.errored) throw stream.errored;
    onProgress(sheetName, count);
  }
  async function fill() {
    for (const table of tables) await addSheet(workbook, table, afterRows);
    await workbook.commit();
  }
  try {
    await Promise.all([finished(stream), fill()]);
    renameSync(unfinished, file);
  } catch (error) {
    if (existsSync(unfinished)) rmSync(unfinished);
    throw error.syscall ? new PlainError(`Cannot write ${file} (${error.message}).`) : error;
  }
}
