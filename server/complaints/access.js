// Who may see a complaint: the operator who filed it and the supervisor who holds it, nobody else.
import { ERROR, ROLE } from "#rules";
import { isId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { findComplaint } from "./records.js";

/** For each role, the column that must hold the person's id, and the one with their news. */
export const SIDE = {
  [ROLE.OPERATOR]: { owner: "operatorId", news: "operatorNewsAt" },
  [ROLE.SUPERVISOR]: { owner: "supervisorId", news: "supervisorNewsAt" },
};

export const maySee = (caller, row) => row?.[SIDE[caller.role].owner] === caller.id;

/** Someone else's complaint looks exactly like one that does not exist. */
export async function requireOwnComplaint(executor, caller, id) {
  const row = isId(id) ? await findComplaint(executor, id) : null;
  if (!maySee(caller, row)) throw new ApiError(ERROR.NOT_FOUND);
  return row;
}
