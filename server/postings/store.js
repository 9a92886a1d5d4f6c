// Reads and writes stretches and spells of employment, for many people at once. A spell is
// `{from, to}`, and runs to ALWAYS.to until the person leaves.
import { among } from "../db/among.js";
import { inBatches } from "../db/batches.js";
import { prepare } from "../db/executor.js";
import { POSTING_FIELDS } from "./stretches.js";

const stretchRows = prepare((db, $) =>
  db
    .selectFrom("postings")
    .select(["userId", "from", "to", "sets", "isOperator", ...POSTING_FIELDS])
    .where(among(db, "userId", $.ids))
    .where("to", ">=", $.since)
    .orderBy("to"),
);
const deleteStretches = prepare((db, $) =>
  db
    .deleteFrom("postings")
    .where(among(db, "userId", $.ids))
    .where("to", ">=", $.since),
);
const spellRows = prepare((db, $) =>
  db
    .selectFrom("spells")
    .select(["userId", "from", "to"])
    .where(among(db, "userId", $.ids))
    .orderBy("to"),
);
const deleteSpells = prepare((db, $) => db.deleteFrom("spells").where(among(db, "userId", $.ids)));

function groupByPerson(userIds, rows) {
  const byPerson = new Map(userIds.map((id) => [id, []]));
  for (const { userId, ...item } of rows) byPerson.get(userId).push(item);
  return byPerson;
}

/** Each person's stretches that end on `since` or later, in order. */
export async function readStretches(executor, userIds, since) {
  const rows = await stretchRows(executor, { ids: JSON.stringify(userIds), since });
  for (const row of rows) row.sets = row.sets.split(",").filter(Boolean);
  return groupByPerson(userIds, rows);
}

export const readSpells = async (executor, userIds) =>
  groupByPerson(userIds, await spellRows(executor, { ids: JSON.stringify(userIds) }));

const idsOf = (people) => JSON.stringify(people.map(({ id }) => id));

/** Replaces what `readStretches` gave for `since` with each person's `stretches`. */
export async function saveStretches(tx, people, since) {
  await deleteStretches(tx, { ids: idsOf(people), since });
  const rows = people.flatMap(({ id, stretches }) =>
    stretches.map((stretch) => ({ ...stretch, userId: id, sets: stretch.sets.join() })),
  );
  await inBatches(rows, (batch) => tx.insertInto("postings").values(batch));
}

export async function saveSpells(tx, people) {
  await deleteSpells(tx, { ids: idsOf(people) });
  const rows = people.flatMap(({ id, spells }) =>
    spells.map((spell) => ({ ...spell, userId: id })),
  );
  await inBatches(rows, (batch) => tx.insertInto("spells").values(batch));
}
