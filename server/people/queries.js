// These work on many people at once: a long staff list must not hold the write lock for long.
import { fromExcluded, inBatches } from "../db/batches.js";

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

const toRow = (person) => Object.fromEntries(COLUMNS.map((column) => [column, person[column]]));

/** Inserts new people and updates the others, whose passwords stay. */
export const savePeople = (tx, people) =>
  inBatches(people, (batch) =>
    tx
      .insertInto("users")
      .values(batch.map(toRow))
      .onConflict((conflict) => conflict.column("id").doUpdateSet(fromExcluded(CHANGEABLE))),
  );
