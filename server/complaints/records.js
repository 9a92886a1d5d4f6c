// The complaints table. A "row" is what `selectComplaints` gives.
import { randomInt } from "node:crypto";
import { columns, prepare, prepareOne } from "../db/executor.js";
import { countChange } from "./backlog.js";

const FIXED = [
  "id",
  "reference",
  "operatorId",
  "type",
  "description",
  "createdAt",
  "dueAt",
  "timeZone",
  "confidential",
  "aboutDate",
];
// A side's `NewsAt` is when the newest thing that it has not read happened, or null.
const CHANGING = [
  "supervisorId",
  "status",
  "updatedAt",
  "resolvedAt",
  "escalated",
  "operatorNewsAt",
  "supervisorNewsAt",
];

const FIRST_REFERENCE = 100_000;
const TRIES_PER_LENGTH = 2;

export const selectComplaints = (db) =>
  db
    .selectFrom("complaints")
    .innerJoin("users as operator", "operator.id", "operatorId")
    .innerJoin("users as holder", "holder.id", "complaints.supervisorId")
    .select([...FIXED, ...CHANGING].map((column) => `complaints.${column}`))
    .select([
      "operator.name as operatorName",
      "operator.employeeCode as operatorCode",
      "operator.supervisorId as operatorSupervisorId",
      "holder.name as supervisorName",
    ]);

const findBy = (column) => {
  const query = prepareOne((db, $) =>
    selectComplaints(db).where(`complaints.${column}`, "=", $.value),
  );
  return (executor, value) => query(executor, { value });
};

export const findComplaint = findBy("id");
export const findByReference = findBy("reference");

const unresolvedBy = (column) => {
  const query = prepare((db, $) =>
    selectComplaints(db).where(`complaints.${column}`, "=", $.id).where("resolvedAt", "is", null),
  );
  return (executor, id) => query(executor, { id });
};

export const findUnresolvedFiledBy = unresolvedBy("operatorId");
export const findUnresolvedHeldBy = unresolvedBy("supervisorId");

/** The unresolved complaints that have bypassed a supervisor. */
export const findBypassing = (executor) =>
  selectComplaints(executor)
    .where("resolvedAt", "is", null)
    .where((eb) => eb.or([eb("confidential", "=", 1), eb("escalated", "=", 1)]))
    .execute();

/** The `{userId, date}` of each day that an unresolved complaint is about. */
export const findDisputedDays = (executor) =>
  executor
    .selectFrom("complaints")
    .select(["operatorId as userId", "aboutDate as date"])
    .where("resolvedAt", "is", null)
    .where("aboutDate", "is not", null)
    .execute();

const insertUnlessReferenceTaken = prepareOne((db) =>
  db
    .insertInto("complaints")
    .values(columns(...FIXED, ...CHANGING))
    .onConflict((conflict) => conflict.column("reference").doNothing())
    .returning("id"),
);

/** Gives it a random reference, a digit longer whenever those tried are taken. */
export async function insertComplaint(tx, complaint) {
  for (let tries = 0; ; tries++) {
    const first = FIRST_REFERENCE * 10 ** Math.floor(tries / TRIES_PER_LENGTH);
    const reference = randomInt(first, first * 10);
    if (await insertUnlessReferenceTaken(tx, { ...complaint, reference })) break;
  }
  await countChange(tx, null, complaint);
}

// A column that is set costs its indexes a write even if it keeps its value.
const updates = new Map();

export async function updateComplaint(tx, row, changes) {
  const names = CHANGING.filter((name) => name in changes && changes[name] !== row[name]);
  const shape = names.join();
  if (!updates.has(shape)) {
    updates.set(
      shape,
      prepare((db, $) =>
        db
          .updateTable("complaints")
          .set(columns(...names))
          .where("id", "=", $.id),
      ),
    );
  }
  const changed = { ...row, ...changes };
  await updates.get(shape)(tx, changed);
  await countChange(tx, row, changed);
  return changed;
}
