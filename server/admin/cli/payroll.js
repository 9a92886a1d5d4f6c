import { define, run } from "./define.js";

function defineCorrections(program) {
  const correction = program
    .command("correction")
    .description("List and decide requests while a supervisor is away");

  correction
    .command("list")
    .description("List everyone's pending requests, oldest first")
    .option("--json", "print an array of Correction records")
    .action(run("payroll", "printCorrections"));

  define(
    correction,
    "decide <id> <approved|declined>",
    "Decide a pending request, recorded as the administrator's decision",
    `
Examples:
  oag correction decide ID approved
  oag correction decide ID declined --remark "The gate log shows 15:00"`,
  )
    .option("--remark <remark>", "shown to the operator; needed to decline")
    .action(run("payroll", "decideCorrection"));
}

function defineMonths(program) {
  const month = program.command("month").description("Lock or unlock a month, for every site");

  define(
    month,
    "lock <yyyy-mm>",
    "Stop anything from changing a month's figures",
    `
It is refused while the month has days still open or to come, pending
corrections, or unsettled days.

Example:
  oag month lock 2027-01`,
  )
    .option("--allow-unsettled", "lock it although some days have no check-out")
    .action(run("payroll", "lockMonth"));

  month
    .command("unlock <yyyy-mm>")
    .description("Let a month be corrected again")
    .action(run("payroll", "unlockMonth"));
}

function defineUserExport(program) {
  define(
    program.commands.find((command) => command.name() === "user"),
    "export <code>",
    "Write all that is held about one person, photos included, into a folder",
    `
Example:
  oag user export 00123 --out records-00123`,
  )
    .requiredOption("--out <folder>", "a new or empty folder")
    .option("--confidential", "include their confidential complaints")
    .action(run("userExport", "exportUser"));
}

export function definePayroll(program) {
  defineCorrections(program);
  defineMonths(program);
  defineUserExport(program);
}
