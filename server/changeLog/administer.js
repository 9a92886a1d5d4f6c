// Every change that the `oag` command makes is logged, in the transaction that makes it.
import { userInfo } from "node:os";
import { columns, prepare } from "../db/executor.js";
import { newId } from "../db/ids.js";

const insertEntry = prepare((db) =>
  db
    .insertInto("changeLog")
    .values(columns("id", "at", "by", "command", "subject", "userId", "field", "from", "to")),
);

function systemUser() {
  try {
    return userInfo().username;
  } catch {
    // A container may run under an id that has no name.
    return `uid ${process.getuid()}`;
  }
}

const asText = (value) => (value == null ? null : String(value));

/**
 * Runs `work(tx, log)` for `command`, such as "user update", with no other write under way.
 * `log({subject, userId, field, from, to})` notes one change. `subject` is what a reader knows the
 * changed thing by; `userId` is given where it concerns a person. It must never get a password.
 */
export const administer = (db, command, work) =>
  db.write(async (tx) => {
    const changes = [];
    const result = await work(tx, (change) => void changes.push(change));
    const made = { at: Date.now(), by: systemUser(), command };
    for (const { subject, userId = null, field, from, to } of changes) {
      const entry = { id: newId(), subject, userId, field, from: asText(from), to: asText(to) };
      await insertEntry(tx, { ...made, ...entry });
    }
    return result;
  });
