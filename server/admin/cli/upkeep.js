import { define, run } from "./define.js";

export function defineUpkeep(program) {
  program
    .command("serve")
    .description("Serve the API and the browser app, upgrading an older database first")
    .action(run("serve", "serveForever"));

  define(
    program,
    "backup <file>",
    "Copy the SQLite database, photos included, to a new file",
    `
The server can keep running. The file ends with a checksum, which restore checks.

Example:
  oag backup /mnt/backup/oag-2027-01-31.sqlite`,
  ).action(run("backup", "backUp"));

  define(
    program,
    "restore <file>",
    "Restore a backup where there are no accounts yet",
    `
With DATABASE_URL set it fills an empty PostgreSQL database, which is how to move there.
Everyone has to sign in again afterwards.

Example:
  oag restore /mnt/backup/oag-2027-01-31.sqlite`,
  ).action(run("restore", "restore"));

  define(
    program,
    "log",
    "Print the changes that this command has made, as CSV",
    `
Times and days are in the server's time zone.

Examples:
  oag log --from 2027-01-01 --to 2027-01-31 > changes.csv
  oag log --code 00123`,
  )
    .option("--code <code>", "only those that concern this person")
    .option("--from <yyyy-mm-dd>", "the first day")
    .option("--to <yyyy-mm-dd>", "the last day, included")
    .action(run("log", "printLog"));
}
