import { define, run } from "./define.js";

function defineSite(program) {
  const site = program.command("site").description("Set and list sites");

  define(
    site,
    "set <site>",
    "Create a site, or change the options given",
    `
The closing time is for people without a shift. One before noon ends the workday
on the next morning. A punch outside the boundary is marked, and never refused.

Examples:
  oag site set "North Yard" --time-zone Asia/Kolkata
  oag site set "North Yard" --at 12.9716,77.5946 --radius 300
  oag site set "North Yard" --officer S02 --resolve-days 10`,
  )
    .option("--time-zone <zone>", "IANA name (at first: the one all sites share, or the server's)")
    .option("--closes-at <HH:MM>", "when each workday closes (at first: 23:59)")
    .option("--at <LAT,LNG>", "the middle of the site's boundary, or none (at first: none)")
    .option("--radius <metres>", "the boundary's radius (at first: 200)")
    .option("--officer <code>", "the supervisor who is grievance officer, or none (at first: none)")
    .option("--resolve-days <days>", "days until a new complaint is overdue (at first: 7)")
    .action(run("site", "changeSite"));

  site.command("list").description("List the sites").action(run("site", "printSites"));
}

function defineHoliday(program) {
  const holiday = program.command("holiday").description("Add, remove and list holidays");
  const SITE = ["--site <site>", "this site only (default: every site)"];

  define(
    holiday,
    "add <date> <name>",
    "Add a holiday, or rename it",
    `\nExample:\n  oag holiday add 2027-01-26 "Republic Day"`,
  )
    .option(...SITE)
    .action(run("holiday", "declareHoliday"));

  holiday
    .command("remove <date>")
    .description("Remove a holiday")
    .option(...SITE)
    .action(run("holiday", "withdrawHoliday"));

  holiday
    .command("list")
    .description("List the holidays")
    .option("--site <site>", "only those that hold at this site")
    .action(run("holiday", "printHolidays"));
}

export function defineSites(program) {
  defineSite(program);
  defineHoliday(program);
}
