import { prepareOne } from "../db/executor.js";

/** What makes two employee codes, or two site names, the same. */
export const matchKey = (text) =>
  text.trim().normalize("NFC").toLowerCase().toUpperCase().toLowerCase();

/** Accounts: each person's row with their site's name and hours. */
export const selectAccounts = (db) =>
  db
    .selectFrom("users")
    .innerJoin("sites", "sites.id", "users.siteId")
    .selectAll("users")
    .select(["sites.name as site", "timeZone", "closingTime", "closedEarlyOn", "closedEarlyAt"]);

const accountByKey = prepareOne((db, $) => selectAccounts(db).where("codeKey", "=", $.codeKey));

export const findAccount = (executor, employeeCode) =>
  accountByKey(executor, { codeKey: matchKey(employeeCode) });

export const toUser = (account) => ({
  id: account.id,
  employeeCode: account.employeeCode,
  name: account.name,
  role: account.role,
  department: account.department,
  site: account.site,
  supervisorId: account.supervisorId,
  active: account.active === 1,
});

export const hasAccounts = async (executor) =>
  Boolean(await executor.selectFrom("users").select("id").limit(1).executeTakeFirst());
