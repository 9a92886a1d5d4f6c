import { MINUTE_MS } from "#rules";
import { closeDueDays } from "./attendance/closing.js";
import { capSessions, sweepSessions } from "./auth/sessions.js";
import { sweepFailureCounts } from "./auth/throttle.js";
import { noteTime, watchClock } from "./clock.js";

/** Returns how many attendance days it `closed`, and the time that its last run had `seenAt`. */
export async function tidyUp(db) {
  const closed = await closeDueDays(db);
  return db.write(async (tx) => {
    const now = Date.now();
    const { seenAt, passedAt } = await noteTime(tx, now);
    // Neither can be undone, so neither goes by the clock alone.
    await sweepSessions(tx, Math.min(now, passedAt));
    await capSessions(tx, Math.max(now, passedAt));
    await sweepFailureCounts(tx, now);
    return { closed, seenAt };
  });
}

/** Tidies up now, to catch up after downtime, and then every minute. Returns a function to stop. */
export function startHousekeeping(db, log) {
  const jumpSince = watchClock();
  async function run() {
    try {
      const { closed, seenAt } = await tidyUp(db);
      const seconds = Math.round(jumpSince(seenAt) / 1000);
      if (seconds) log.warn({ seconds }, `The clock moved ${seconds > 0 ? "forward" : "back"}`);
      if (closed > 0) log.info({ closed }, "Closed attendance days");
    } catch (error) {
      log.error({ err: error }, "Housekeeping failed; it runs again in a minute");
    }
  }
  let running = null;
  const runUnlessBusy = () => (running ??= run().finally(() => (running = null)));
  // A schedule by the clock would stall for as long as the clock had been set back.
  const timer = setInterval(runUnlessBusy, MINUTE_MS);
  runUnlessBusy();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
