import { define, run } from "./define.js";

export function definePeople(program) {
  const user = program.command("user").description("Add, change and list people");

  const DETAILS = [
    ["--name <name>", "full name"],
    ["--role <role>", "operator, supervisor or none"],
    ["--department <department>", "department"],
    ["--site <site>", "site; a new one is created in the server's time zone"],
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
}
