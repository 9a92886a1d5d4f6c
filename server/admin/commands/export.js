import { PlainError } from "../../errors.js";
import { withDatabase } from "../database.js";
import { ATTENDANCE_COLUMNS, attendanceRows } from "../exports/attendance.js";
import { checkRange, printCsv } from "../exports/printCsv.js";
import { readScope } from "../exports/scope.js";

export function exportAttendance({ from, to, photos, ...options }) {
  checkRange({ from, to });
  if (photos === "") throw new PlainError("--photos needs the name of a folder");
  return withDatabase(async (db) => {
    const { account, site } = await readScope(db.read, options);
    const choice = { from, to, userId: account?.id, siteName: site?.name, photoFolder: photos };
    await printCsv({
      columns: ATTENDANCE_COLUMNS,
      pages: attendanceRows(db.read, choice),
      noun: "day",
    });
  });
}
