import { define, run } from "./define.js";

export function defineComplaints(program) {
  define(
    program.command("complaint").description("Give a complaint to another supervisor"),
    "assign <reference>",
    "Give an unresolved complaint to an active supervisor",
    `
It cannot go to its author, or to a supervisor whom it has bypassed.

Example:
  oag complaint assign 104277 --to S02`,
  )
    .requiredOption("--to <code>", "the supervisor who takes it")
    .action(run("complaints", "assign"));

  define(
    program.commands.find((command) => command.name() === "export"),
    "complaints",
    "One row for each complaint, by the day on which it was filed",
    `
Examples:
  oag export complaints --from 2027-01-01 --to 2027-01-31 > complaints.csv
  oag export complaints --open > unresolved.csv`,
  )
    .option("--from <yyyy-mm-dd>", "the first day")
    .option("--to <yyyy-mm-dd>", "the last day, included")
    .option("--open", "all that are unresolved, in place of dates")
    .option("--code <code>", "only this person's")
    .option("--confidential", "include those sent in confidence to a grievance officer")
    .action(run("complaints", "exportComplaints"));
}
