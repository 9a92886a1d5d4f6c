// These work on many people at once: a long staff list must not hold the write lock for long.
import { prepareInsert } from "../db/batches.js";

const CHANGEABLE = [
  "employeeCode",
  "codeKey",
  "foldedKey",
  "name",
  "role",
  "supervisorId",
  "active",
];
const COLUMNS = ["id", ...CHANGEABLE, "createdOn", "passwordHash", "passwordIsTemporary"];

export const readPeople = (executor) => executor.selectFrom("users").select(COLUMNS).execute();

/** `(tx, people)`: inserts new people and updates the others, whose passwords stay. */
export const savePeople = prepareInsert("users", COLUMNS, { updating: CHANGEABLE });
