// A spreadsheet drops the leading zeros of an ID, and an office may write a name for one.
import { foldedKey, matchKey } from "../../matchKeys.js";
import { referenceProblem } from "../details.js";
import { indexBy } from "../roster.js";

const withoutZeros = (code) => foldedKey(code).replace(/(?<!\d)0+(?=\d)/g, "");

const nameKey = (name = "") => matchKey(name).replace(/\s+/g, " ");

const indexByBareCode = (roster) => indexBy(roster.people, (one) => withoutZeros(one.employeeCode));

/** Refuses each row whose unknown ID is someone's but for leading zeros, unless the names differ. */
export function refuseLostZeros(roster, requests, refuse) {
  const rows = requests.filter(({ line, employeeCode }) => line && !referenceProblem(employeeCode));
  if (rows.length === 0) return;
  const withBareCode = indexByBareCode(roster);
  for (const row of rows) {
    const person = roster.find(row.employeeCode);
    if (person && roster.stored(person)) continue;
    const twin = withBareCode(withoutZeros(row.employeeCode)).find(
      (other) => other !== person && (!row.name || nameKey(other.name) === nameKey(row.name)),
    );
    if (!twin) continue;
    refuse(
      row,
      `Employee ID "${row.employeeCode}" differs only by leading zeros from ` +
        `${twin.name}'s "${twin.employeeCode}". Format the column as Text and put them back`,
    );
  }
}

/** Returns a function that says, of a code that nobody has, whom it may stand for. */
export function createHinter(roster) {
  let withBareCode, withName;
  return (code) => {
    withBareCode ??= indexByBareCode(roster);
    withName ??= indexBy(roster.people, (person) => nameKey(person.name));
    const codesOf = (people) => people.map((person) => person.employeeCode).join(" or ");
    const [named, padded] = [withName(nameKey(code)), withBareCode(withoutZeros(code))];
    if (named.length > 0) return `is a name: give the employee ID, ${codesOf(named)}`;
    if (padded.length > 0) return `does not exist, but ${codesOf(padded)} does`;
    return /\d/.test(code) ? "does not exist" : "does not exist: give an employee ID, not a name";
  };
}
