// What the administrator is told about a plan from people/.
import { ROLE } from "#rules";
import { ALWAYS } from "../postings/stretches.js";
import { counted, warn } from "./output.js";

const NAMED_MAX = 10;

export const describePerson = ({ employeeCode, name }) => `${employeeCode} (${name})`;

export const describeSite = ({ name, timeZone, closingTime }) =>
  `"${name}" closes at ${closingTime}, ${timeZone} time`;

/** The codes of the first few people. */
export function someCodes(people) {
  const codes = people.slice(0, NAMED_MAX).map((person) => person.employeeCode);
  return (people.length > NAMED_MAX ? [...codes, "..."] : codes).join(", ");
}

export function describeChange({ field, from, to, during }) {
  const dates = during ? `, from ${during.from}` : "";
  const end = during?.to < ALWAYS.to ? ` to ${during.to}, after which a later change holds` : "";
  return `${field}: ${from ?? "not set"} -> ${to ?? "not set"}${dates}${end}`;
}

export function warnAbout({ newSites, requested, stillDisabled }) {
  for (const site of newSites) {
    warn(`the new site ${describeSite(site)}. If that is wrong, see: oag site set --help`);
  }
  const alone = requested.filter(
    (one) => one.role === ROLE.OPERATOR && one.active && !one.supervisorId,
  );
  if (alone.length > 0) {
    const who = counted(alone.length, "operator has", "operators have");
    warn(`${who} no supervisor, and so cannot file complaints: ${someCodes(alone)}`);
  }
  if (stillDisabled.length > 0) {
    const who = counted(stillDisabled.length, "person stays", "people stay");
    warn(
      `${who} disabled, since only oag user enable takes anyone back: ${someCodes(stillDisabled)}`,
    );
  }
}

function describeMoves({ successions = [], updated, complaints: { moved } }) {
  const complaints = counted(moved, "unresolved complaint");
  if (successions.length === 0) return moved > 0 ? ` Handed over ${complaints}.` : "";
  const [{ person: leaver, successor }] = successions;
  const taken = updated.filter((person) => person !== leaver && person !== successor);
  const people = counted(taken.length, "person", "people");
  return ` ${describePerson(successor)} took over ${people} and ${complaints}.`;
}

/** Sentences, each with a space before it, on what changed hands; empty if nothing did. */
export function describeHandOver(outcome) {
  if (!outcome.complaints) return "";
  const { stayed } = outcome.complaints;
  const held = ` ${counted(stayed, "complaint")} could not follow. See: oag complaint assign --help`;
  return describeMoves(outcome) + (stayed > 0 ? held : "");
}
