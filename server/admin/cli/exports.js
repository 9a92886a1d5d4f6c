import { define, run } from "./define.js";

const SITE = ["--site <site>", "only the days spent at this site"];
const CODE = ["--code <code>", "only this person's"];

export function defineExports(program) {
  const exporting = program
    .command("export")
    .description("Print the timesheet, attendance or complaints as CSV");

  define(
    exporting,
    "timesheet",
    "A month's marks and totals for each operator, after corrections",
    `
P present, A absent, L leave, WO weekly off, H holiday, U no check-out,
- no record (it may have been a day off).

Examples:
  oag export timesheet --month 2027-01 > january.csv
  oag export timesheet --month 2027-01 --site "North Yard" --xlsx january.xlsx`,
  )
    .requiredOption("--month <yyyy-mm>", "the month")
    .option(...SITE)
    .option(...CODE)
    .option("--daily", "one row for each date, with its times")
    .option("--xlsx <file>", "write both forms as the sheets of a workbook")
    .action(run("timesheet", "exportTimesheet"));

  define(
    exporting,
    "attendance",
    "One row for each recorded day, with times, places and photos",
    `
Examples:
  oag export attendance --from 2027-01-01 --to 2027-01-31 > january.csv
  oag export attendance --from 2027-01-05 --to 2027-01-05 --code 00123 \\
    --photos photos > day.csv`,
  )
    .requiredOption("--from <yyyy-mm-dd>", "the first day")
    .requiredOption("--to <yyyy-mm-dd>", "the last day, included")
    .option(...SITE)
    .option(...CODE)
    .option("--photos <folder>", "write the photos there, and their names into the CSV")
    .action(run("export", "exportAttendance"));
}
