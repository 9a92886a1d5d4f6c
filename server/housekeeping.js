import { Cron } from "croner";
import { closeDueDays } from "./attendance/closing.js";
import { sweepSessions } from "./auth/sessions.js";
import { sweepFailureCounts } from "./auth/throttle.js";

/** Returns how many attendance days it closed. */
export async function tidyUp(db) {
  const closed = await closeDueDays(db);
  await db.write(async (tx) => {
    await sweepSessions(tx);
    await sweepFailureCounts(tx);
  });
  return closed;
}

/** Tidies up now, to catch up after downtime, and then every minute. Returns a function to stop. */
export function startHousekeeping(db, log) {
  async function run() {
    try {
      const closed = await tidyUp(db);
      if (closed > 0) log.info({ closed }, "Closed attendance days");
    } catch (error) {
      log.error({ err: error }, "Housekeeping failed; it runs again in a minute");
    }
  }
  let running;
  // Scheduled in UTC, where daylight saving neither skips nor repeats a minute.
  const job = new Cron("* * * * *", { protect: true, utcOffset: 0 }, () => (running = run()));
  job.trigger();
  return async () => {
    job.stop();
    await running;
  };
}
