import { rangeAround } from "../../attendance/currentDay.js";
import { requireAccount } from "../../people/changes.js";
import { NONE } from "../../people/details.js";
import { describePosting } from "../../people/planning/postings.js";
import { listUsers, readUser } from "../../people/users.js";
import { readSpells, readStretches } from "../../postings/store.js";
import { ALWAYS, POSTING_FIELDS } from "../../postings/stretches.js";
import { readSitesById } from "../../sites/sites.js";
import { withDatabase } from "../database.js";
import { print, printTable } from "../output.js";
import { describePerson } from "../planReport.js";

const USUAL_COLUMNS = {
  CODE: "employeeCode",
  NAME: "name",
  ROLE: "role",
  DEPARTMENT: "department",
  SITE: "site",
  SUPERVISOR: "supervisorCode",
  STATUS: "status",
};
const TERM_COLUMNS = { SHIFT: "shift", GRACE: "grace", "WEEKLY OFF": "weeklyOff" };
// Shown only where somebody has one.
const OPTIONAL_COLUMNS = { ...TERM_COLUMNS, "CHANGES ON": "changesOn" };
const POSTING_COLUMNS = { FROM: "from", SITE: "site", DEPARTMENT: "department", ...TERM_COLUMNS };

const statusOf = (user) => (user.active ? "active" : "disabled");

/** Of stretches in order, the first and those whose posting differs from the one before. */
const distinctPostings = (stretches) =>
  stretches.filter((stretch, at) =>
    POSTING_FIELDS.some((field) => stretch[field] !== stretches[at - 1]?.[field]),
  );

async function readRows(executor) {
  const people = await listUsers(executor);
  const codes = new Map(people.map(({ user }) => [user.id, user.employeeCode]));
  const stretches = await readStretches(executor, [...codes.keys()], rangeAround(Date.now()).from);
  return people.map(({ user, day }) => ({
    ...user,
    role: user.role ?? NONE,
    supervisorCode: codes.get(user.supervisorId),
    status: statusOf(user),
    grace: user.shift && String(day.posting.grace),
    weeklyOff: user.weeklyOff && (user.weeklyOff.join() || NONE),
    changesOn: distinctPostings(stretches.get(user.id)).find(({ from }) => from > day.date)?.from,
  }));
}

export async function printUsers({ json }) {
  if (json) {
    const users = (await withDatabase((db) => listUsers(db.read))).map(({ user }) => user);
    return print(`${JSON.stringify(users, null, 2)}\n`);
  }
  const rows = await withDatabase((db) => readRows(db.read));
  const used = Object.entries(OPTIONAL_COLUMNS).filter(([, field]) =>
    rows.some((row) => row[field]),
  );
  return printTable({ ...USUAL_COLUMNS, ...Object.fromEntries(used) }, rows);
}

const describeSpell = ({ from, to }) => `Employed from ${from}${to < ALWAYS.to ? ` to ${to}` : ""}`;

const describeRoleChanges = (stretches) =>
  stretches
    .filter(({ sets }) => sets.includes("isOperator"))
    .map(({ isOperator, from }) => `${isOperator ? "An" : "Not an"} operator from ${from}`);

export const printUser = (employeeCode) =>
  withDatabase(async ({ read }) => {
    const user = await readUser(read, await requireAccount(read, employeeCode));
    const spells = (await readSpells(read, [user.id])).get(user.id);
    const stretches = (await readStretches(read, [user.id], ALWAYS.from)).get(user.id);
    const sites = await readSitesById(read);
    const lines = [
      `${describePerson(user)}: role ${user.role ?? NONE}, ${statusOf(user)}`,
      `Supervisor: ${user.supervisorName ?? NONE}`,
      ...spells.map(describeSpell),
      ...describeRoleChanges(stretches),
    ];
    await print(`${lines.join("\n")}\n\n`);
    const postings = distinctPostings(stretches).map((stretch, at) => ({
      ...describePosting(stretch, sites),
      from: at === 0 ? "the start" : stretch.from,
      grace: String(stretch.grace),
    }));
    await printTable(POSTING_COLUMNS, postings);
  });
