// Reads and writes stretches and spells of employment, for many people at once. A spell is
// `{from, to}`, and runs to ALWAYS.to until the person leaves.
import { prepareAmong } from "../db/among.js";
import { prepareInsert } from "../db/batches.js";
import { POSTING_FIELDS } from "./stretches.js";

const SPELL_COLUMNS = ["userId", "from", "to"];
const STRETCH_COLUMNS = [...SPELL_COLUMNS, "sets", "isOperator", ...POSTING_FIELDS];

const insertStretches = prepareInsert("postings", STRETCH_COLUMNS);
const insertSpells = prepareInsert("spells", SPELL_COLUMNS);
const stretchRows = prepareAmong((db, among, $) =>
  db
    .selectFrom("postings")
    .select(STRETCH_COLUMNS)
    .where(among("userId"))
    .where("to", ">=", $.since)
    .orderBy("to"),
);
const deleteStretches = prepareAmong((db, among, $) =>
  db.deleteFrom("postings").where(among("userId")).where("to", ">=", $.since),
);
const spellRows = prepareAmong((db, among) =>
  db.selectFrom("spells").select(SPELL_COLUMNS).where(among("userId")).orderBy("to"),
);
const deleteSpells = prepareAmong((db, among) => db.deleteFrom("spells").where(among("userId")));

function groupByPerson(userIds, rows) {
  const byPerson = new Map(userIds.map((id) => [id, []]));
  for (const { userId, ...item } of rows) byPerson.get(userId).push(item);
  return byPerson;
}

/** Each person's stretches that end on `since` or later, in order. */
export async function readStretches(executor, userIds, since) {
  const rows = await stretchRows(executor, userIds, { since });
  for (const row of rows) row.sets = row.sets.split(",").filter(Boolean);
  return groupByPerson(userIds, rows);
}

export const readSpells = async (executor, userIds) =>
  groupByPerson(userIds, await spellRows(executor, userIds));

const idsOf = (people) => people.map(({ id }) => id);

/** Replaces what `readStretches` gave for `since` with each person's `stretches`. */
export async function saveStretches(tx, people, since) {
  await deleteStretches(tx, idsOf(people), { since });
  const rows = people.flatMap(({ id, stretches }) =>
    stretches.map((stretch) => ({ userId: id, ...stretch, sets: stretch.sets.join() })),
  );
  await insertStretches(tx, rows);
}

export async function saveSpells(tx, people) {
  await deleteSpells(tx, idsOf(people));
  const rows = people.flatMap(({ id, spells }) =>
    spells.map((spell) => ({ userId: id, ...spell })),
  );
  await insertSpells(tx, rows);
}
