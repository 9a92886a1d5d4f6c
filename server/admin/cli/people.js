import { define, run } from "./define.js";

export function definePeople(program) {
  const user = program.command("user").description("Add, change and list people");

  const DETAILS = [
    ["--name <name>", "full name"],
    ["--role <role>", "operator, supervisor or none"],
    ["--department <department>", "department"],
    ["--site <site>", "site; a new one is created, with a warning"],
  ];
  const TERMS = [
    ["--shift <HH:MM-HH:MM>", "1 to 16 hours on the site's clock, or none (at first: none)"],
    ["--grace <minutes>", "lateness or overtime up to this is not counted (at first: 10)"],
    ["--weekly-off <days>", "such as Sat,Sun, or none (at first: not set)"],
    ["--joined <date>", "first day of employment (at first: the current day)"],
  ];
  const FROM = [
    "--from <date>",
    "first date of a changed posting (default: the current day, or the next after a check-in)",
  ];
  const SUPERVISOR = ["--supervisor <code>", "the supervisor who gets this person's complaints"];
  const SUCCESSOR = [
    "--successor <code>",
    "who takes a supervisor's operators and open complaints",
  ];
  const PASSWORD_STDIN = ["--password-stdin", "read the password from standard input"];

  const add = define(
    user,
    "add",
    "Add one person, and print their random password once",
    `
Example:
  oag user add --code 00123 --name "Test Operator" --role operator \\
    --department Crane --site "North Yard" --supervisor S01 \\
    --shift 22:00-06:00 --weekly-off Sun`,
  ).requiredOption("--code <code>", "employee ID, used to sign in");
  for (const detail of DETAILS) add.requiredOption(...detail);
  for (const option of [SUPERVISOR, ...TERMS, PASSWORD_STDIN]) add.option(...option);
  add.action(run("enrol", "addUser"));

  const update = define(
    user,
    "update <code>",
    "Change the details given",
    `
Site, department, shift, grace and weekly offs are the person's posting. Each
holds from a date until its own next change; the rest change at once. A new
supervisor takes over the person's unresolved complaints. A change of role
signs the person out, and is refused while they are checked in.

Examples:
  oag user update 00123 --site "South Yard" --supervisor S02
  oag user update 00123 --shift 06:00-14:00 --from 2027-02-01
  oag user update S01 --role operator --successor S02`,
  );
  for (const option of [...DETAILS, ...TERMS, FROM, SUPERVISOR, SUCCESSOR])
    update.option(...option);
  update.option("--new-code <code>", "a new employee ID; the records and password stay");
  update.action(run("user", "updateUser"));

  define(
    user,
    "disable <code>",
    "Stop a person from signing in; their records stay",
    `
Examples:
  oag user disable 00123 --last-day 2027-01-15
  oag user disable S01 --successor S02`,
  )
    .option("--last-day <date>", "last day of employment (default and latest: the current day)")
    .option(...SUCCESSOR)
    .action(run("user", "disableUser"));

  user
    .command("enable <code>")
    .description("Let a disabled person sign in again, and employ them from the current day")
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
    .action(run("userList", "printUsers"));

  user
    .command("show <code>")
    .description("Show a person's employment dates and every posting, past and to come")
    .action(run("userList", "printUser"));

  define(
    user,
    "import <file>",
    "Add and update people from a staff list, and print the new passwords as CSV",
    `
The list is a workbook (.xlsx), "CSV UTF-8" or Unicode Text. Its columns may
stand in any order, and usual headings such as "Employee Name" work too.
  Always:          employeeCode
  For new people:  name, role, department, site
  Optional:        supervisorCode, shift, grace, weeklyOff, joined, status, lastDay
All rows are imported or none. People who exist keep their passwords, an empty
optional cell changes nothing, and people left out are not touched.

Examples:
  oag user import staff.csv --dry-run
  oag user import staff.csv > passwords.csv
  oag user import rota.xlsx --from 2027-02-01`,
  )
    .option(...FROM)
    .option("--dry-run", "check the list and say what would change")
    .action(run("enrol", "importUsers"));
}
