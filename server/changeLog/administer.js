// Every change that the `oag` command makes is logged, in the transaction that makes it.
import { userInfo } from "node:os";
import { prepareInsert } from "../db/batches.js";
import { newId } from "../db/ids.js";

const insertEntries = prepareInsert("changeLog", [
  "id",
  "at",
  "by",
  "command",
  "subject",
  "userId",
  "field",
  "from",
  "to",
]);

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
    const [at, by, commandId] = [Date.now(), systemUser(), newId()];
    const toEntry = ({ subject, userId = null, field, from, to }, index) => ({
      // In order within the command. A long import would spend seconds on a random id for each.
      id: commandId + index.toString(16).padStart(6, "0"),
      at,
      by,
      command,
      subject,
      userId,
      field,
      from: asText(from),
      to: asText(to),
    });
    await insertEntries(tx, changes.map(toEntry));
    return result;
  });
