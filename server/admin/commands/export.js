import { PlainError } from "../../errors.js";
import { requireAccount } from "../../people/changes.js";
import { withDatabase } from "../database.js";
import { ATTENDANCE_COLUMNS, attendanceRows } from "../exports/attendance.js";
import { checkRange, printCsv } from "../exports/printCsv.js";

function exportCsv({ columns, rowsOf, noun }, { from, to, code, photos }) {
  checkRange({ from, to });
  if (photos === "") throw new PlainError("--photos needs the name of a folder");
  return withDatabase(async (db) => {
    const userId = code === undefined ? null : (await requireAccount(db.read, code)).id;
    const pages = rowsOf(db.read, { from, to, userId, photoFolder: photos });
    await printCsv({ columns, pages, noun });
  });
}

export const exportAttendance = (options) =>
  exportCsv({ columns: ATTENDANCE_COLUMNS, rowsOf: attendanceRows, noun: "day" }, options);
