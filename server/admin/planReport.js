// What the administrator is told about a plan from people/.
import { ROLE } from "#rules";
import { counted, warn } from "./output.js";

const NAMED_MAX = 10;

export const describePerson = ({ employeeCode, name }) => `${employeeCode} (${name})`;

export const describeSite = ({ name, timeZone, closingTime }) =>
  `"${name}" closes at ${closingTime}, ${timeZone} time`;

export function warnAbout({ newSites, requested }) {
  for (const site of newSites) {
    warn(`the new site ${describeSite(site)}. If that is wrong, see: oag site set --help`);
  }
  const codes = requested
    .filter((person) => person.role === ROLE.OPERATOR && person.active && !person.supervisorId)
    .map((person) => person.employeeCode);
  if (codes.length === 0) return;
  const named = codes.length > NAMED_MAX ? [...codes.slice(0, NAMED_MAX), "..."] : codes;
  const who = counted(codes.length, "operator has", "operators have");
  warn(`${who} no supervisor, and so cannot file complaints: ${named.join(", ")}`);
}

/** A sentence, with a space before it, on what changed hands; empty if nothing did. */
export function describeHandOver({ successions, updated, complaintsMoved }) {
  const complaints = counted(complaintsMoved, "unresolved complaint");
  if (successions.length === 0) return complaintsMoved > 0 ? ` Handed over ${complaints}.` : "";
  const [{ person: leaver, successor }] = successions;
  const taken = updated.filter((person) => person !== leaver && person !== successor);
  const people = counted(taken.length, "person", "people");
  return ` ${describePerson(successor)} took over ${people} and ${complaints}.`;
}
