import { define, run } from "./define.js";

export function defineUpkeep(program) {
  program
    .command("serve")
    .description("Serve the API and the browser app, and close each workday")
    .action(run("serve", "serveForever"));

  define(
    program,
    "backup <file>",
    "Copy the SQLite database, photos included, to a new file",
    `
The server can keep running.

Example:
  oag backup /mnt/backup/oag-2027-01-31.sqlite`,
  ).action(run("backup", "backUp"));

  define(
    program,
    "restore <file>",
    "Restore a backup where there are no accounts yet",
    `
Everyone has to sign in again afterwards.

Example:
  oag restore /mnt/backup/oag-2027-01-31.sqlite`,
  ).action(run("backup", "restore"));
}
