import { define, run } from "./define.js";

export function defineSites(program) {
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
}
