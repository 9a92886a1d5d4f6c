import { ERROR } from "#rules";
import { readAccount } from "../auth/accounts.js";
import { isId } from "../db/ids.js";
import { ApiError } from "../errors.js";

/** The account whose days the caller may read: their own, or that of someone they supervise now. */
export async function requireSubject(executor, caller, userId = caller.id) {
  if (userId === caller.id) return caller;
  const account = isId(userId) ? await readAccount(executor, userId) : null;
  if (account?.supervisorId !== caller.id) throw new ApiError(ERROR.NOT_FOUND);
  return account;
}

/** A person as a month, a day or a team names them. */
export const toPerson = (account, { department, site }) => ({
  id: account.id,
  employeeCode: account.employeeCode,
  name: account.name,
  department,
  site,
});
