import { hash, randomBytes } from "node:crypto";
import { DAY_MS, ERROR, HOUR_MS } from "#rules";
import { columns, prepare, prepareOne } from "../db/executor.js";
import { ApiError } from "../errors.js";
import { selectAccounts } from "./accounts.js";

const IDLE_MAX_MS = 30 * DAY_MS;
const AGE_MAX_MS = 180 * DAY_MS;
// So that only one request in an hour costs a write.
const RENEWAL_STEP_MS = HOUR_MS;

export const sha256 = (text) => hash("sha256", text, "base64url");

const insertSession = prepare((db) =>
  db.insertInto("sessions").values(columns("tokenHash", "userId", "expiresAt", "renewableUntil")),
);
const accountBySession = prepareOne((db, $) =>
  selectAccounts(db)
    .innerJoin("sessions", "sessions.userId", "users.id")
    .select(["tokenHash", "expiresAt", "renewableUntil"])
    .where("tokenHash", "=", $.tokenHash)
    .where("expiresAt", ">", $.now),
);
const extendSession = prepare((db, $) =>
  db
    .updateTable("sessions")
    .set(columns("expiresAt"))
    .where("tokenHash", "=", $.tokenHash)
    .where("expiresAt", "<", $.expiresAt),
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
  const now = Date.now();
  await insertSession(tx, {
    tokenHash: sha256(token),
    userId,
    expiresAt: now + IDLE_MAX_MS,
    renewableUntil: now + AGE_MAX_MS,
  });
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

const renewing = new Set();

/** Counts a request as a use of its token. Nothing waits for it, so reads outlive a full disk. */
export function renewSession(db, { tokenHash, expiresAt: current, renewableUntil }) {
  const expiresAt = Math.min(Date.now() + IDLE_MAX_MS, renewableUntil);
  if (expiresAt - current < RENEWAL_STEP_MS || renewing.has(tokenHash)) return;
  renewing.add(tokenHash);
  db.writeFor(tokenHash, (tx) => extendSession(tx, { tokenHash, expiresAt }))
    // The next request tries again.
    .catch(() => {})
    .finally(() => renewing.delete(tokenHash));
}

export const endSession = (tx, { tokenHash }) => deleteSession(tx, { tokenHash });

/** Ends a person's sessions, but for the one whose token hash is `keep`. */
export const endSessions = (tx, userId, keep = "") => deleteOtherSessions(tx, { userId, keep });

export const endAllSessions = (tx) => tx.deleteFrom("sessions").execute();

/** Shortens the sessions that a clock set ahead made longer than any can be at `now`. */
export const capSessions = (tx, now) =>
  tx
    .updateTable("sessions")
    .set((eb) => {
      const latest = now + AGE_MAX_MS;
      const capped = eb.case().when("renewableUntil", ">", latest).then(latest);
      return {
        expiresAt: now + IDLE_MAX_MS,
        renewableUntil: capped.else(eb.ref("renewableUntil")).end(),
      };
    })
    .where("expiresAt", ">", now + IDLE_MAX_MS + RENEWAL_STEP_MS)
    .execute();

export const sweepSessions = (tx, expiredBy) =>
  tx.deleteFrom("sessions").where("expiresAt", "<=", expiredBy).execute();
