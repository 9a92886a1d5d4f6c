// The commands, their options and their help are in cli/. What each does is in commands/.
import { createRequire } from "node:module";
import { Command } from "commander";
import { defineComplaints } from "./cli/complaints.js";
import { defineDays } from "./cli/days.js";
import { defineExports } from "./cli/exports.js";
import { definePayroll } from "./cli/payroll.js";
import { definePeople } from "./cli/people.js";
import { defineSites } from "./cli/sites.js";
import { defineUpkeep } from "./cli/upkeep.js";

const { version } = createRequire(import.meta.url)("../../package.json");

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

definePeople(program);
defineSites(program);
defineDays(program);
definePayroll(program);
defineExports(program);
defineComplaints(program);
defineUpkeep(program);
