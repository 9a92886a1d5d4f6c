// A receipt ties an Idempotency-Key to what it saved, and commits with it.
import { hash } from "node:crypto";
import { ERROR } from "#rules";
import { writeAs } from "../auth/writeAs.js";
import { columns, prepareOne } from "../db/executor.js";
import { ApiError } from "../errors.js";

const receiptByKey = prepareOne((db, $) =>
  db
    .selectFrom("receipts")
    .select(["kind", "recordId", "fingerprint"])
    .where("key", "=", $.key)
    .where("userId", "=", $.userId),
);

const insertReceipt = prepareOne((db) =>
  db
    .insertInto("receipts")
    .values(columns("key", "userId", "kind", "recordId", "fingerprint"))
    .onConflict((conflict) => conflict.doNothing())
    .returning("kind"),
);

const readers = new Map();

/**
 * Declares a kind of write that is carried out once for each key, and returns
 * `submit(db, caller, {subject, key, content}, work)`, a `writeAs` whose `work` gives the saved
 * record, or null if it saved nothing. `content` tells a repeat from another use of the key. A
 * repeat and a lookup answer with `read(executor, caller, recordId)`: the record as it is now.
 */
export function defineSubmission(kind, read) {
  readers.set(kind, read);
  return (db, arrivedAs, { subject, key, content }, work) =>
    writeAs(db, arrivedAs, subject, async (tx, caller) => {
      if (!key) return work(tx, caller);
      const receipt = {
        key,
        userId: caller.id,
        kind,
        fingerprint: hash("sha256", JSON.stringify(content), "base64url"),
      };
      const first = await receiptByKey(tx, receipt);
      if (first?.kind === kind && first.fingerprint === receipt.fingerprint) {
        return read(tx, caller, first.recordId);
      }
      if (first) throw new ApiError(ERROR.KEY_REUSED);

      const record = await work(tx, caller);
      // A write for another subject holds another lock, and may have taken the key meanwhile.
      if (record && !(await insertReceipt(tx, { ...receipt, recordId: record.id }))) {
        throw new ApiError(ERROR.KEY_REUSED);
      }
      return record;
    });
}

/** Whether the caller has saved anything under `key`. `record` is null if they cannot read it. */
export async function lookUpSubmission(db, caller, key) {
  const receipt = await receiptByKey(db.read, { key, userId: caller.id });
  if (!receipt) return { saved: false, kind: null, record: null };
  const record = await readers
    .get(receipt.kind)(db.read, caller, receipt.recordId)
    .catch((error) => (error.code === ERROR.NOT_FOUND ? null : Promise.reject(error)));
  return { saved: true, kind: receipt.kind, record };
}
