import { isDay, rangeOrderProblem, say } from "#rules";
import { PlainError } from "../../errors.js";
import { requireAccount } from "../../people/changes.js";
import { csvHeader, csvRows } from "../csv.js";
import { withDatabase } from "../database.js";
import { ATTENDANCE_COLUMNS, attendanceRows } from "../exports/attendance.js";
import { COMPLAINT_COLUMNS, complaintRows } from "../exports/complaints.js";
import { counted, note, print, progress } from "../output.js";

const dateOptionProblem = (option, value) =>
  isDay(value) ? null : `${option} must be a date written as yyyy-mm-dd`;

function exportCsv({ columns, rowsOf, noun }, { from, to, code, photos }) {
  const problem =
    dateOptionProblem("--from", from) ??
    dateOptionProblem("--to", to) ??
    (from > to ? say(rangeOrderProblem({ from, to })) : null) ??
    (photos === "" ? "--photos needs the name of a folder" : null);
  if (problem) throw new PlainError(problem);

  return withDatabase(async (db) => {
    const userId = code === undefined ? null : (await requireAccount(db.read, code)).id;
    const onProgress = progress((count) => `${counted(count, noun)} so far`);
    // Held back until the first page has been read, so that an early failure prints nothing.
    let header = csvHeader(columns);
    let count = 0;
    for await (const rows of rowsOf(db.read, { from, to, userId, photoFolder: photos })) {
      await print(header + csvRows(rows));
      header = "";
      count += rows.length;
      onProgress(count);
    }
    note(`Exported ${counted(count, noun)}.`);
  });
}

export const exportAttendance = (options) =>
  exportCsv({ columns: ATTENDANCE_COLUMNS, rowsOf: attendanceRows, noun: "day" }, options);

export const exportComplaints = (options) =>
  exportCsv({ columns: COMPLAINT_COLUMNS, rowsOf: complaintRows, noun: "complaint" }, options);
