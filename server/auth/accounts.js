// An account is a person's row. Their site and the rest of their posting depend on the date.
import { prepareAmong } from "../db/among.js";
import { prepare, prepareOne } from "../db/executor.js";
import { foldedKey, matchKey } from "../matchKeys.js";

/** All that a request needs to know of its caller. */
const ACCOUNT_COLUMNS = [
  "id",
  "employeeCode",
  "name",
  "role",
  "supervisorId",
  "active",
  "passwordIsTemporary",
].map((column) => `users.${column}`);

export const selectAccounts = (db) => db.selectFrom("users").select(ACCOUNT_COLUMNS);

const accountById = prepareOne((db, $) => selectAccounts(db).where("users.id", "=", $.id));
const accountsBySupervisor = prepare((db, $) =>
  selectAccounts(db).where("supervisorId", "=", $.supervisorId),
);
const accountsByFoldedKey = prepare((db, $) =>
  selectAccounts(db).select(["codeKey", "passwordHash"]).where("foldedKey", "=", $.foldedKey),
);
const updatePassword = prepare((db, $) =>
  db
    .updateTable("users")
    .set({ passwordHash: $.passwordHash, passwordIsTemporary: $.passwordIsTemporary })
    .where("id", "=", $.id),
);

export const readAccount = (executor, id) => accountById(executor, { id });

export const readAccounts = prepareAmong((db, among) =>
  selectAccounts(db).where(among("users.id")),
);

/** All whose supervisor this is now, whatever their role or state, in no order. */
export const readTeamAccounts = (executor, supervisorId) =>
  accountsBySupervisor(executor, { supervisorId });

/** Everyone, by employee ID. */
export const listAccounts = prepare((db) => selectAccounts(db).orderBy("codeKey"));

/** Of the accounts that share the code's folded key, the one that is meant: exact, then plain. */
export function chooseAccount(alike, employeeCode) {
  if (alike.length === 1) return alike[0];
  const withKey = (key) => alike.find(({ codeKey }) => codeKey === key);
  return withKey(matchKey(employeeCode)) ?? withKey(foldedKey(employeeCode));
}

/** The account of a typed employee ID, with its `passwordHash`. */
export async function findAccount(executor, employeeCode) {
  const alike = await accountsByFoldedKey(executor, { foldedKey: foldedKey(employeeCode) });
  return chooseAccount(alike, employeeCode);
}

/** A generated password is temporary; one that somebody chose is not. */
export const savePasswordHash = (tx, id, { passwordHash, isTemporary = false }) =>
  updatePassword(tx, { id, passwordHash, passwordIsTemporary: Number(isTemporary) });

export const hasAccounts = async (executor) =>
  Boolean(await executor.selectFrom("users").select("id").limit(1).executeTakeFirst());
