import { randomBytes } from "node:crypto";
import { z } from "zod";
import { MINUTE_MS, PHOTO_BASE64_MAX } from "#rules";
import { ANYONE } from "../auth/guard.js";
import { probeWriting } from "../db/writeProbe.js";
import { DatabaseUnavailable } from "../errors.js";
import { oneAtATime } from "./oneAtATime.js";

const USUAL_PUNCH_BYTES = 64 * 1024;

/**
 * Anyone may ask, so a check mostly takes the write lock and stores nothing. Once a minute it
 * stores as much as a punch. After a failure it stores more than any punch until that works, since
 * a full disk still has room for small writes.
 */
export function addHealthRoute(app, db) {
  let failures = 0;
  let failuresOvercome = 0;
  let storedAt = -Infinity;

  app.addHook("onError", (request, reply, error, done) => {
    if (error instanceof DatabaseUnavailable) failures++;
    done();
  });

  function bytesToStore() {
    if (failures > failuresOvercome) return PHOTO_BASE64_MAX;
    return performance.now() - storedAt > MINUTE_MS ? USUAL_PUNCH_BYTES : 0;
  }

  const check = oneAtATime(async () => {
    const [failuresBefore, bytes] = [failures, bytesToStore()];
    // Random, or the database would compress it.
    await probeWriting(db, bytes > 0 ? randomBytes(bytes) : null);
    failuresOvercome = failuresBefore;
    if (bytes > 0) storedAt = performance.now();
  });

  app.get("/health", {
    config: { access: ANYONE },
    schema: {
      summary: "Check that the server can read and write its database",
      response: { 200: z.object({ status: z.literal("ok") }) },
    },
    async handler() {
      await check();
      return { status: "ok" };
    },
  });
}
