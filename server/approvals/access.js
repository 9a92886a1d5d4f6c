import { ERROR, ROLE } from "#rules";
import { findRows, withHistories } from "../corrections/records.js";
import { isId } from "../db/ids.js";
import { ApiError } from "../errors.js";

/** What the caller is to a correction: its operator, its supervisor, or null. */
export function partIn(row, caller) {
  if (row.userId === caller.id) return ROLE.OPERATOR;
  return row.supervisorId === caller.id && caller.role === ROLE.SUPERVISOR ? caller.role : null;
}

export const findRow = async (executor, id) =>
  isId(id) ? (await findRows(executor, [id]))[0] : undefined;

export async function requireRow(executor, caller, id) {
  const row = await findRow(executor, id);
  if (!row || !partIn(row, caller)) throw new ApiError(ERROR.NOT_FOUND);
  return row;
}

export const withHistory = async (executor, row) => (await withHistories(executor, [row]))[0];

export const readCorrection = async (executor, caller, id) =>
  withHistory(executor, await requireRow(executor, caller, id));
