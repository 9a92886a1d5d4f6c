// Tells the administrator how a staff list was read, and what it changes.
import { counted } from "../output.js";
import { describeChange, describeHandOver, describePerson, someCodes } from "../planReport.js";
import { quoteHeader } from "./columns.js";

const NEWCOMERS_SHOWN = 5;

const ORDER_WORDS = { dayFirst: "day first", monthFirst: "month first" };

const section = (title, lines) =>
  lines.length > 0 ? [title, ...lines.map((line) => `  ${line}`)] : [];

function describeIgnored({ heading, unreadable, spare }) {
  if (unreadable) return `${heading} (no cell can be read, such as ${JSON.stringify(unreadable)})`;
  return spare === "lastDay" ? `${heading} (it counts only beside a status)` : heading;
}

const ignoredColumns = ({ ignored }) =>
  ignored.length > 0 ? [`Ignored columns: ${ignored.map(describeIgnored).join(", ")}`] : [];

/** For a list whose rows are refused, since the cause is often a heading. */
export const describeHeader = (list) =>
  [
    ...list.notes,
    `The header was read as: ${quoteHeader(list.header)}`,
    ...ignoredColumns(list),
  ].join("\n");

function describeReading(list) {
  const { used, notes } = list;
  const statuses = [...(used.find(({ field }) => field === "status")?.values ?? [])];
  const renamed = used.filter(
    ({ heading, field }) => heading.toLowerCase() !== field.toLowerCase(),
  );
  return [
    ...notes,
    ...section(
      "Columns:",
      renamed.map(({ heading, field }) => `"${heading}" is ${field}`),
    ),
    ...ignoredColumns(list),
    ...used
      .filter(({ order }) => order)
      .map(({ heading, order }) => `Dates under "${heading}" are read ${ORDER_WORDS[order]}.`),
    ...section(
      "Statuses:",
      statuses.map(([cell, [meaning]]) => `"${cell}" means ${meaning}`),
    ),
  ];
}

function describeNewcomer(person) {
  const others = person.details.filter(([field]) => !["employeeCode", "name"].includes(field));
  return `${describePerson(person)} ${others.map((pair) => pair.join(": ")).join("; ")}`;
}

function tally({ requested, added, updated, pastLeavers }) {
  const changed = new Set([...added, ...updated]);
  const same = requested.filter((person) => !changed.has(person)).length;
  const people = counted(requested.length, "person", "people");
  const counts = `${added.length} new, ${requested.length - added.length - same} updated, ${same} unchanged`;
  if (pastLeavers.length === 0) return `${people}: ${counts}.`;
  const leavers = counted(pastLeavers.length, "leaver");
  return `${people}: ${counts}. Not added: ${leavers} with no account (${someCodes(pastLeavers)}).`;
}

/** Begins in mid-sentence, with how many people. */
export function describeImport(list, plan) {
  const { added, changes } = plan;
  const newcomers =
    added.length > NEWCOMERS_SHOWN ? `The first ${NEWCOMERS_SHOWN} new people:` : "New people:";
  return [
    tally(plan) + describeHandOver(plan),
    ...describeReading(list),
    ...section(newcomers, added.slice(0, NEWCOMERS_SHOWN).map(describeNewcomer)),
    ...section(
      "Changes:",
      changes.map((one) => `${describePerson(one.person)} ${describeChange(one)}`),
    ),
  ].join("\n");
}
