import { createHash, randomBytes } from "node:crypto";
import { DAY_MS, ERROR } from "#rules";
import { columns, prepare, prepareOne } from "../db/executor.js";
import { ApiError } from "../errors.js";
import { selectAccounts } from "./accounts.js";

const SESSION_MS = 30 * DAY_MS;

export const sha256 = (text) => createHash("sha256").update(text).digest("base64url");

const insertSession = prepare((db) =>
  db.insertInto("sessions").values(columns("tokenHash", "userId", "expiresAt")),
);
const accountBySession = prepareOne((db, $) =>
  selectAccounts(db)
    .innerJoin("sessions", "sessions.userId", "users.id")
    .select("tokenHash")
    .where("tokenHash", "=", $.tokenHash)
    .where("expiresAt", ">", $.now),
);
const deleteSession = prepare((db, $) =>
  db.deleteFrom("sessions").where("tokenHash", "=", $.tokenHash),
);
const deleteOtherSessions = prepare((db, $) =>
  db.deleteFrom("sessions").where("userId", "=", $.userId).where("tokenHash", "<>", $.keep),
);

/** Returns the token, which exists nowhere else: only its hash is stored. */
export async function startSession(tx, userId) {
  const token = randomBytes(32).toString("base64url");
  await insertSession(tx, { tokenHash: sha256(token), userId, expiresAt: Date.now() + SESSION_MS });
  return token;
}

/**
 * The account behind a session, with its `tokenHash`. A write calls this again inside its
 * transaction, so that it acts on the person as they are then, not as they were on arrival.
 */
export async function requireCaller(executor, { tokenHash }) {
  const caller = await accountBySession(executor, { tokenHash, now: Date.now() });
  if (!caller) throw new ApiError(ERROR.SESSION_EXPIRED);
  if (!caller.active) throw new ApiError(ERROR.ACCOUNT_DISABLED);
  return caller;
}

export const endSession = (tx, { tokenHash }) => deleteSession(tx, { tokenHash });

/** Ends a person's sessions, but for the one whose token hash is `keep`. */
export const endSessions = (tx, userId, keep = "") => deleteOtherSessions(tx, { userId, keep });

export const sweepSessions = (tx) =>
  tx.deleteFrom("sessions").where("expiresAt", "<=", Date.now()).execute();
