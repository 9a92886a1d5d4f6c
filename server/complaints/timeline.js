// What happens to a complaint after its filing: status changes, notes and hand-overs.
import { isResolved } from "#rules";
import { columns, prepare } from "../db/executor.js";
import { newId } from "../db/ids.js";
import { isoOrNull } from "../time.js";
import { SIDE } from "./access.js";
import { updateComplaint } from "./records.js";

const insertInto = (table, ...names) =>
  prepare((db) => db.insertInto(table).values(columns("complaintId", "at", ...names)));

const insertChange = insertInto(
  "statusChanges",
  "id",
  "fromStatus",
  "toStatus",
  "remark",
  "byUserId",
);
const insertNote = insertInto("notes", "id", "text", "byUserId");
const insertHandOver = insertInto("handOvers", "fromId", "toId");

/**
 * A moment later than the last, so that the app can tell which of two copies is newer. It is news
 * to each side but that of `by`, who is null for the administrator.
 */
function nextMoment(row, by) {
  const at = Math.max(Date.now(), row.updatedAt + 1);
  const changes = { updatedAt: at };
  for (const [role, { news }] of Object.entries(SIDE)) if (role !== by?.role) changes[news] = at;
  return { at, event: { complaintId: row.id, at }, changes };
}

export async function recordStatus(tx, row, by, { status, remark }) {
  const { at, event, changes } = nextMoment(row, by);
  const step = { fromStatus: row.status, toStatus: status };
  await insertChange(tx, { ...event, ...step, id: newId(), remark, byUserId: by.id });
  return updateComplaint(tx, row, {
    ...changes,
    status,
    resolvedAt: isResolved(status) ? at : null,
  });
}

export async function recordNote(tx, row, by, text) {
  const { event, changes } = nextMoment(row, by);
  await insertNote(tx, { ...event, id: newId(), text, byUserId: by.id });
  return updateComplaint(tx, row, changes);
}

/** `escalatedBy` is the operator, where the move is theirs. */
export async function recordHandOver(tx, row, toId, escalatedBy = null) {
  const { event, changes } = nextMoment(row, escalatedBy);
  await insertHandOver(tx, { ...event, fromId: row.supervisorId, toId });
  const escalated = escalatedBy ? 1 : row.escalated;
  await updateComplaint(tx, row, { ...changes, supervisorId: toId, escalated });
}

// Each list ends where the row does, even if something was committed since the row was read.
const eventsUntil = (select) =>
  prepare((db, $) =>
    select(db).where("complaintId", "=", $.id).where("at", "<=", $.updatedAt).orderBy("at"),
  );

const changesUntil = eventsUntil((db) =>
  db
    .selectFrom("statusChanges")
    .innerJoin("users", "users.id", "byUserId")
    .select(["statusChanges.id", "complaintId", "fromStatus as from", "toStatus as to"])
    .select(["remark", "byUserId", "name as byName", "at"]),
);

const notesUntil = eventsUntil((db) =>
  db
    .selectFrom("notes")
    .innerJoin("users", "users.id", "byUserId")
    .select(["notes.id", "text", "byUserId", "name as byName", "at"]),
);

const handOversUntil = eventsUntil((db) =>
  db
    .selectFrom("handOvers")
    .innerJoin("users as giver", "giver.id", "fromId")
    .innerJoin("users as taker", "taker.id", "toId")
    .select(["giver.name as fromName", "taker.name as toName", "at"]),
);

/** `{history, notes, handOvers}`, each oldest first. */
export async function readTimeline(executor, row) {
  const read = async (query) =>
    row.updatedAt === row.createdAt
      ? []
      : (await query(executor, row)).map((event) => ({ ...event, at: isoOrNull(event.at) }));
  return {
    history: await read(changesUntil),
    notes: await read(notesUntil),
    handOvers: await read(handOversUntil),
  };
}

const formerHolders = prepare((db, $) =>
  db.selectFrom("handOvers").select("fromId").where("complaintId", "=", $.id),
);

/** The ids of all who have held the complaint, its present holder too. */
export const findHolders = async (executor, row) => [
  ...(await formerHolders(executor, row)).map(({ fromId }) => fromId),
  row.supervisorId,
];
