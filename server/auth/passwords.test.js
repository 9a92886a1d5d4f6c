import assert from "node:assert/strict";
import { test } from "node:test";
import { HASH_QUEUE_MAX, hashPassword, verifyPassword } from "./passwords.js";

// Refused by Argon2 at once, so that a full queue drains quickly.
const BROKEN_HASH = "not a hash";

test("the hashing queue is bounded, and unknown accounts wait in it like known ones", async () => {
  const stored = await hashPassword("password 1");
  const queued = Array.from({ length: HASH_QUEUE_MAX + 3 }, () => verifyPassword(BROKEN_HASH, "x"));
  const overflow = [verifyPassword(stored, "password 1"), verifyPassword(undefined, "password 1")];
  const results = await Promise.allSettled([...overflow, ...queued]);
  assert.deepEqual(
    results.slice(0, 2).map(({ reason }) => reason?.code),
    ["UNAVAILABLE", "UNAVAILABLE"],
  );
  assert.equal(await verifyPassword(stored, "password 1"), true);
  assert.equal(await verifyPassword(undefined, "password 1"), false);
});
