// The system's clock may be wrong for a while, as at a boot before it has been synchronised.
import { MINUTE_MS } from "#rules";

// Twice the time between two readings, so that it catches up after downtime.
const ADVANCE_MAX_MS = 2 * MINUTE_MS;
const DRIFT_MAX_MS = 30_000;

/**
 * Notes the time, once a minute. Returns `passedAt`, an instant that has passed even if the clock
 * is far ahead, since it only creeps forward; and `seenAt`, the previous reading.
 */
export async function noteTime(tx, now) {
  const last = await tx.selectFrom("clock").select(["seenAt", "passedAt"]).executeTakeFirst();
  const { seenAt = now, passedAt: before = now } = last ?? {};
  const passedAt = Math.max(before, Math.min(now, before + ADVANCE_MAX_MS));
  await tx
    .insertInto("clock")
    .values({ id: 1, seenAt: now, passedAt })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ seenAt: now, passedAt }))
    .execute();
  return { seenAt, passedAt };
}

/**
 * Returns a function that says how many milliseconds the clock has jumped since its last call, or
 * 0. Its first call can only tell that the clock is now behind `seenAt`, a reading from before.
 */
export function watchClock() {
  let lastOffset = null;
  return (seenAt) => {
    const offset = Date.now() - performance.now();
    const jump = lastOffset === null ? Math.min(0, Date.now() - seenAt) : offset - lastOffset;
    lastOffset = offset;
    return Math.abs(jump) > DRIFT_MAX_MS ? jump : 0;
  };
}
