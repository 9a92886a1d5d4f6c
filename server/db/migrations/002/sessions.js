import { runAll } from "../runAll.js";

// A 1.0.0 token expired 30 days after its sign-in; it can now be renewed until day 180.
const RENEWABLE_MS = 150 * 24 * 60 * 60_000;

export async function upgradeSessions(tx) {
  await runAll(tx, [
    `ALTER TABLE sessions ADD COLUMN "renewableUntil" bigint NOT NULL DEFAULT 0`,
    `UPDATE sessions SET "renewableUntil" = "expiresAt" + ${RENEWABLE_MS}`,
    `CREATE TABLE clock (id integer PRIMARY KEY, "seenAt" bigint NOT NULL, "passedAt" bigint NOT NULL)`,
  ]);
}
