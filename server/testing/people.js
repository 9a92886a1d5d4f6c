// Accounts, postings and sites written straight to the database, so that a test can start from any
// state. No rule of the `oag` command is applied.
import { ROLE } from "#rules";
import { findAccount } from "../auth/accounts.js";
import { hashPassword } from "../auth/passwords.js";
import { startSession } from "../auth/sessions.js";
import { newId } from "../db/ids.js";
import { foldedKey, matchKey } from "../matchKeys.js";
import { readStretches, saveSpells, saveStretches } from "../postings/store.js";
import { ALWAYS, firstStretches, POSTING_DEFAULTS, setField } from "../postings/stretches.js";
import { saveHoliday } from "../sites/holidays.js";
import { findSite as findNamedSite, newSite, saveSites } from "../sites/sites.js";

export const PASSWORD = "correct horse 1";

const LONG_AGO = "2000-01-01";

const passwordHash = await hashPassword(PASSWORD);
let personCount = 0;

export const findSite = (executor, name = "Plant") => findNamedSite(executor, name);

/** Creates the site, in UTC unless told, or changes the settings given. `officer` is a person. */
export const setSite = (db, { name = "Plant", officer, ...settings } = {}) =>
  db.write(async (tx) => {
    const site = { ...((await findSite(tx, name)) ?? newSite(name, "UTC")), ...settings };
    if (officer !== undefined) site.officerId = officer?.id ?? null;
    await saveSites(tx, [site]);
    return site;
  });

const siteIdOf = async (db, name) => (await setSite(db, { name })).id;

/** Without a `site`, it is every site's. */
export async function setHoliday(db, date, { name = "Holiday", site } = {}) {
  const siteId = site ? await siteIdOf(db, site) : null;
  await db.write((tx) => saveHoliday(tx, { date, siteId, name }));
}

async function toStoredPosting(db, { site, weeklyOff, ...posting }) {
  if (site !== undefined) posting.siteId = await siteIdOf(db, site);
  if (weeklyOff !== undefined) posting.weeklyOff = weeklyOff && weeklyOff.join();
  return posting;
}

/** From `date`, sets any of site, department, shift, grace, weeklyOff and isOperator (0 or 1). */
export async function setPosting(db, { id }, date, posting) {
  const values = await toStoredPosting(db, posting);
  await db.write(async (tx) => {
    let stretches = (await readStretches(tx, [id], ALWAYS.from)).get(id);
    for (const [field, value] of Object.entries(values)) {
      ({ stretches } = setField(stretches, { field, value, date }));
    }
    await saveStretches(tx, [{ id, stretches }], ALWAYS.from);
  });
}

const toSpell = ({ joined = LONG_AGO, lastDay = ALWAYS.to }) => ({ from: joined, to: lastDay });

/** Replaces the person's spells of employment, each of which is `{joined, lastDay}`. */
export const setEmployment = (db, { id }, ...spells) =>
  db.write((tx) => saveSpells(tx, [{ id, spells: spells.map(toSpell) }]));

/**
 * Returns the account with its `site`, `siteId`, `department` and a live `token`. Its password is
 * PASSWORD. Unless told, it was made, and its owner joined, long ago.
 */
export async function addPerson(db, details = {}) {
  const {
    employeeCode = `T${++personCount}`,
    role = ROLE.OPERATOR,
    site = "Plant",
    department = "Assembly",
    shift = POSTING_DEFAULTS.shift,
    grace = POSTING_DEFAULTS.grace,
    weeklyOff,
    joined,
    lastDay,
    supervisor,
    ...fields
  } = details;
  const posting = await toStoredPosting(db, { site, department, shift, grace, weeklyOff });
  const stretches = firstStretches({ ...posting, isOperator: Number(role === ROLE.OPERATOR) });
  const id = newId();
  const row = {
    id,
    employeeCode,
    codeKey: matchKey(employeeCode),
    foldedKey: foldedKey(employeeCode),
    name: `Test ${role ?? "person"} ${employeeCode}`,
    role,
    supervisorId: supervisor?.id ?? null,
    passwordHash,
    createdOn: LONG_AGO,
    ...fields,
  };
  return db.write(async (tx) => {
    await tx.insertInto("users").values(row).execute();
    await saveStretches(tx, [{ id, stretches }], ALWAYS.from);
    await saveSpells(tx, [{ id, spells: [toSpell({ joined, lastDay })] }]);
    const account = await findAccount(tx, employeeCode);
    const token = await startSession(tx, id);
    return { ...account, site, siteId: posting.siteId, department, token };
  });
}

export async function addTeam(db) {
  const supervisor = await addPerson(db, { role: ROLE.SUPERVISOR });
  return { supervisor, operator: await addPerson(db, { supervisor }) };
}

/** Changes columns of the account. For a site or a department, see `setPosting`. */
export const setPerson = (tx, { id }, changes) =>
  tx.updateTable("users").set(changes).where("id", "=", id).execute();
