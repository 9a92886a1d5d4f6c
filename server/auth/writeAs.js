import { requireCaller } from "./sessions.js";

/**
 * Runs `work(tx, caller)` under the lock of `subject`, such as a person's or a complaint's id. The
 * caller is read again under it, so the write acts on them as they are now, not as on arrival.
 */
export const writeAs = (db, caller, subject, work) =>
  db.writeFor(subject, async (tx) => work(tx, await requireCaller(tx, caller)));
