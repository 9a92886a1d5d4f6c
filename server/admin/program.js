// The commands, their options and their help. What each does is in commands/.
import { createRequire } from "node:module";
import { Command } from "commander";

const { version } = createRequire(import.meta.url)("../../package.json");

/** Loads a command's code only when it runs, so that none waits for another's libraries. */
const run =
  (file, name) =>
  async (...parameters) =>
    (await import(`./commands/${file}.js`))[name](...parameters);

const define = (parent, usage, summary, help) =>
  parent.command(usage).description(summary).addHelpText("after", help);

export const program = new Command("oag")
  .description("Runs and administers the attendance and complaints server.")
  .version(version)
  .showHelpAfterError("(add --help for usage and examples)")
  .addHelpText(
    "after",
    `
Settings come from the environment, or from .env in the working folder:
  PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY, LOG_LEVEL

To begin:
  oag site set "North Yard" --time-zone Asia/Kolkata
  oag user import staff.csv > passwords.csv
  oag serve`,
  );

program
  .command("serve")
  .description("Serve the API and the browser app, and close each workday")
  .action(run("serve", "serveForever"));

const user = program.command("user").description("Add, change and list people");

const DETAILS = [
  ["--name <name>", "full name"],
  ["--role <role>", "operator, supervisor or none"],
  ["--department <department>", "department"],
  ["--site <site>", "site; a new one is created in the server's time zone"],
];
const SUPERVISOR = ["--supervisor <code>", "the supervisor who gets this person's complaints"];
const SUCCESSOR = ["--successor <code>", "who takes a supervisor's operators and open complaints"];
const PASSWORD_STDIN = ["--password-stdin", "read the password from standard input"];

const add = define(
  user,
  "add",
  "Add one person, and print their random password once",
  `
Example:
  oag user add --code 00123 --name "Test Operator" --role operator \\
    --department Crane --site "North Yard" --supervisor S01`,
).requiredOption("--code <code>", "employee ID, used to sign in");
for (const detail of DETAILS) add.requiredOption(...detail);
add
  .option(...SUPERVISOR)
  .option(...PASSWORD_STDIN)
  .action(run("enrol", "addUser"));

const update = define(
  user,
  "update <code>",
  "Change the details given",
  `
A new supervisor takes over the person's unresolved complaints. A change of
role signs the person out, and is refused while they are checked in.

Examples:
  oag user update 00123 --site "South Yard" --supervisor S02
  oag user update S01 --role operator --successor S02`,
);
for (const option of [...DETAILS, SUPERVISOR, SUCCESSOR]) update.option(...option);
update.action(run("user", "updateUser"));

define(
  user,
  "disable <code>",
  "Stop a person from signing in; their records stay",
  `
Examples:
  oag user disable 00123
  oag user disable S01 --successor S02`,
)
  .option(...SUCCESSOR)
  .action(run("user", "disableUser"));

user
  .command("enable <code>")
  .description("Let a disabled person sign in again")
  .action(run("user", "enableUser"));

define(
  user,
  "reset-password <code>",
  "Print a new password, sign the person out and lift their lockout",
  `
Examples:
  oag user reset-password 00123
  oag user reset-password 00123 --password-stdin < password.txt`,
)
  .option(...PASSWORD_STDIN)
  .action(run("enrol", "resetUserPassword"));

user
  .command("list")
  .description("List everyone, disabled people too")
  .option("--json", "print an array of User records")
  .action(run("user", "printUsers"));

define(
  user,
  "import <file>",
  "Add and update people from a staff list, and print the new passwords as CSV",
  `
Save the list as "CSV UTF-8", with these columns in any order:
  employeeCode,name,role,department,site,supervisorCode
All rows are imported or none. People who exist keep their passwords, and
people left out are not touched.

Examples:
  oag user import staff.csv --dry-run
  oag user import staff.csv > passwords.csv`,
)
  .option("--dry-run", "check the list and say what would change")
  .action(run("enrol", "importUsers"));

const site = program.command("site").description("Set and list sites' time zones and hours");

define(
  site,
  "set <site>",
  "Create a site, or change the options given",
  `
A closing time before noon ends the workday on the next morning, for night shifts.

Examples:
  oag site set "North Yard" --time-zone Asia/Kolkata
  oag site set "North Yard Nights" --time-zone Asia/Kolkata --closes-at 07:00`,
)
  .option("--time-zone <zone>", "IANA time zone (for a new site: the server's)")
  .option("--closes-at <HH:MM>", "when each workday closes (for a new site: 23:59)")
  .action(run("site", "setSiteHours"));

site.command("list").description("List the sites").action(run("site", "printSites"));

const day = program.command("day").description("Close or reopen a site's current workday");

for (const [name, summary] of [
  ["close", "Close the current workday now, for everyone at the site"],
  ["reopen", "Undo an early closing, until the scheduled one"],
]) {
  define(day, name, summary, `\nExample:\n  oag day ${name} --site "North Yard"`)
    .requiredOption("--site <site>", "the site's name")
    .action(run("site", `${name}Day`));
}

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

defineExport(
  "complaints",
  "One row for each complaint, by the day on which it was filed",
  `
Example:
  oag export complaints --from 2027-01-01 --to 2027-01-31 > complaints.csv`,
).action(run("export", "exportComplaints"));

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
