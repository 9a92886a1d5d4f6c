// Accounts written straight to the database, so that a test can start from any state.
import { ROLE } from "#rules";
import { findAccount, matchKey } from "../auth/accounts.js";
import { hashPassword } from "../auth/passwords.js";
import { startSession } from "../auth/sessions.js";
import { newId } from "../db/ids.js";

export const PASSWORD = "correct horse 1";

const passwordHash = await hashPassword(PASSWORD);
let personCount = 0;

/** Creates the site, or changes its hours. */
export const setSite = (db, { name = "Plant", timeZone = "UTC", closingTime = "23:59" } = {}) =>
  db.write((tx) =>
    tx
      .insertInto("sites")
      .values({ id: newId(), name, nameKey: matchKey(name), timeZone, closingTime })
      .onConflict((conflict) => conflict.column("nameKey").doUpdateSet({ timeZone, closingTime }))
      .returningAll()
      .executeTakeFirst(),
  );

export const findSite = (executor, name = "Plant") =>
  executor.selectFrom("sites").selectAll().where("name", "=", name).executeTakeFirst();

/** Returns the account with a live `token`. Its password is PASSWORD. */
export async function addPerson(db, { site = "Plant", supervisor, ...fields } = {}) {
  const { employeeCode = `T${++personCount}`, role = ROLE.OPERATOR } = fields;
  const siteRow = (await findSite(db.read, site)) ?? (await setSite(db, { name: site }));
  const row = {
    id: newId(),
    employeeCode,
    codeKey: matchKey(employeeCode),
    name: `Test ${role ?? "person"} ${employeeCode}`,
    role,
    department: "Assembly",
    siteId: siteRow.id,
    supervisorId: supervisor?.id ?? null,
    passwordHash,
    ...fields,
  };
  return db.write(async (tx) => {
    await tx.insertInto("users").values(row).execute();
    return { ...(await findAccount(tx, employeeCode)), token: await startSession(tx, row.id) };
  });
}

export async function addTeam(db) {
  const supervisor = await addPerson(db, { role: ROLE.SUPERVISOR });
  return { supervisor, operator: await addPerson(db, { supervisor }) };
}

export const setPerson = (tx, { id }, changes) =>
  tx.updateTable("users").set(changes).where("id", "=", id).execute();
