import { define, run } from "./define.js";

export function defineDays(program) {
  const day = program.command("day").description("Close or reopen a site's current workday");

  for (const [name, summary] of [
    ["close", "Close the current workday now, for everyone at the site"],
    ["reopen", "Undo an early closing, until the scheduled one"],
  ]) {
    define(day, name, summary, `\nExample:\n  oag day ${name} --site "North Yard"`)
      .requiredOption("--site <site>", "the site's name")
      .action(run("days", `${name}Day`));
  }
}
