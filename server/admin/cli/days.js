import { define, run } from "./define.js";

function defineClosing(program) {
  const day = program.command("day").description("Close or reopen the current day at a site");
  const defineChange = (name, summary) =>
    define(day, name, summary, `\nExample:\n  oag day ${name} --site "North Yard"`)
      .requiredOption("--site <site>", "the site's name")
      .action(run("days", `${name}Day`));

  defineChange("close", "Close each person's current day now").option(
    "--dry-run",
    "only say which dates it would close, and for how many people",
  );
  defineChange("reopen", "Undo an early closing, until the scheduled one");
}

function definePhotos(program) {
  define(
    program.command("photos").description("Free the space that old photos take"),
    "remove",
    "Remove the photos of earlier days for good, and keep their punches",
    `
A day with a pending correction, or an unresolved complaint about it, keeps its photos.

Examples:
  oag photos remove --before 2026-01-01 --dry-run
  oag photos remove --before 2027-02-01 --code 00123`,
  )
    .requiredOption("--before <yyyy-mm-dd>", "the first day that keeps its photos")
    .option("--code <code>", "only this person's")
    .option("--dry-run", "only count them")
    .action(run("photos", "removePhotos"));
}

export function defineDays(program) {
  defineClosing(program);
  definePhotos(program);
}
