import { define, run } from "./define.js";

export function defineExports(program) {
  const exporting = program.command("export").description("Print attendance or complaints as CSV");

  const defineExport = (name, summary, help) =>
    define(exporting, name, summary, help)
      .requiredOption("--from <yyyy-mm-dd>", "the first day")
      .requiredOption("--to <yyyy-mm-dd>", "the last day, included")
      .option("--code <code>", "only this person's");

  defineExport(
    "attendance",
    "One row for each recorded day, with times, places and photos",
    `
Examples:
  oag export attendance --from 2027-01-01 --to 2027-01-31 > january.csv
  oag export attendance --from 2027-01-05 --to 2027-01-05 --code 00123 \\
    --photos photos > day.csv`,
  )
    .option("--photos <folder>", "write the photos there, and their names into the CSV")
    .action(run("export", "exportAttendance"));
}
