import { daysIn, rangeOfMonth } from "#rules";
import { listAccounts } from "../../auth/accounts.js";
import { PlainError } from "../../errors.js";
import { isMonthLocked } from "../../sites/lockedMonths.js";
import { withDatabase } from "../database.js";
import { trackLooseEnds } from "../exports/looseEnds.js";
import { printCsv } from "../exports/printCsv.js";
import { checkMonth, readScope } from "../exports/scope.js";
import {
  countedPeople,
  DAILY_COLUMNS,
  dailyRows,
  summaryColumns,
  summaryRows,
} from "../exports/timesheet.js";
import { counted, note, progress, warn } from "../output.js";

function describeStanding(locked, looseEnds) {
  const lock = locked ? "The month is locked." : "The month is not locked, so it may still change.";
  return [lock, ...looseEnds.map((headline) => `${headline}.`)].join(" ");
}

// Both sheets come from one reading, so that they agree while people go on punching.
async function saveWorkbook(executor, file, { dates, scope, locked, pages, looseEnds }) {
  const { timesheetTables } = await import("../exports/timesheetTables.js");
  const { writeWorkbook } = await import("../exports/workbook.js");
  const [summary, daily] = [[], []];
  for await (const people of pages) {
    summary.push(...people.flatMap(summaryRows));
    daily.push(...(await dailyRows(executor, people)));
  }
  const standing = describeStanding(locked, looseEnds.headlines());
  await writeWorkbook(
    file,
    timesheetTables({ dates, scope, standing, summary, daily }),
    progress((sheet, count) => `${counted(count, "row")} of the ${sheet} sheet so far`),
  );
  note(`Wrote ${counted(summary.length, "row")} and ${counted(daily.length, "day")} to ${file}.`);
}

async function* mapPages(pages, change) {
  for await (const page of pages) yield change(page);
}

export function exportTimesheet({ month, daily, xlsx, ...options }) {
  checkMonth(month);
  if (xlsx === "") throw new PlainError("--xlsx needs the name of a file");
  const range = rangeOfMonth(month);
  const dates = daysIn(range);

  return withDatabase(async ({ read }) => {
    const { account, site } = await readScope(read, options);
    const accounts = account ? [account] : await listAccounts(read);
    const locked = await isMonthLocked(read, month);
    const looseEnds = trackLooseEnds();
    const everyone = countedPeople(read, { accounts, range, siteName: site?.name });
    const pages = mapPages(everyone, (people) => (people.forEach(looseEnds.add), people));

    if (xlsx) {
      const scope = [site?.name, account?.name].filter(Boolean);
      await saveWorkbook(read, xlsx, { dates, scope, locked, pages, looseEnds });
    } else if (daily) {
      const rows = mapPages(pages, (people) => dailyRows(read, people));
      await printCsv({ columns: DAILY_COLUMNS, pages: rows, noun: "day" });
    } else {
      const rows = mapPages(pages, (people) => people.flatMap(summaryRows));
      await printCsv({ columns: summaryColumns(dates), pages: rows, noun: "row" });
    }
    for (const warning of looseEnds.warnings()) warn(warning);
  });
}
