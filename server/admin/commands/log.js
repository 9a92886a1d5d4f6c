import { requireAccount } from "../../people/changes.js";
import { withDatabase } from "../database.js";
import { LOG_COLUMNS, logRows } from "../exports/log.js";
import { checkRange, printCsv } from "../exports/printCsv.js";

export function printLog({ code, from, to }) {
  checkRange({ from, to });
  return withDatabase(async (db) => {
    const userId = code === undefined ? null : (await requireAccount(db.read, code)).id;
    const pages = logRows(db.read, { userId, from, to });
    await printCsv({ columns: LOG_COLUMNS, pages, noun: "change" });
  });
}
