// Reads and writes stretches and spells of employment, for many people at once. A spell is
// `{from, to}`, and runs to ALWAYS.to until the person leaves.
import { inBatches } from "../db/batches.js";
import { POSTING_FIELDS } from "./stretches.js";

async function readByPerson(userIds, queryFor, toItem) {
  const byPerson = new Map(userIds.map((id) => [id, []]));
  for (const { userId, ...row } of await inBatches(userIds, queryFor)) {
    byPerson.get(userId).push(toItem(row));
  }
  return byPerson;
}

/** Each person's stretches that end on `since` or later, in order. */
export const readStretches = (executor, userIds, since) =>
  readByPerson(
    userIds,
    (batch) =>
      executor
        .selectFrom("postings")
        .select(["userId", "from", "to", "sets", "isOperator", ...POSTING_FIELDS])
        .where("userId", "in", batch)
        .where("to", ">=", since)
        .orderBy("userId")
        .orderBy("to"),
    (row) => ({ ...row, sets: row.sets ? row.sets.split(",") : [] }),
  );

export const readSpells = (executor, userIds) =>
  readByPerson(
    userIds,
    (batch) =>
      executor
        .selectFrom("spells")
        .select(["userId", "from", "to"])
        .where("userId", "in", batch)
        .orderBy("to"),
    (row) => row,
  );

const idsOf = (people) => people.map(({ id }) => id);

/** Replaces what `readStretches` gave for `since` with each person's `stretches`. */
export async function saveStretches(tx, people, since) {
  await inBatches(idsOf(people), (batch) =>
    tx.deleteFrom("postings").where("userId", "in", batch).where("to", ">=", since),
  );
  const rows = people.flatMap(({ id, stretches }) =>
    stretches.map((stretch) => ({ ...stretch, userId: id, sets: stretch.sets.join() })),
  );
  await inBatches(rows, (batch) => tx.insertInto("postings").values(batch));
}

export async function saveSpells(tx, people) {
  await inBatches(idsOf(people), (batch) => tx.deleteFrom("spells").where("userId", "in", batch));
  const rows = people.flatMap(({ id, spells }) =>
    spells.map((spell) => ({ ...spell, userId: id })),
  );
  await inBatches(rows, (batch) => tx.insertInto("spells").values(batch));
}
