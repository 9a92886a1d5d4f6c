import { Cron } from "croner";
import { closeDueDays } from "./attendance/closing.js";
import { sweepSessions } from "./auth/sessions.js";
import { sweepFailureCounts } from "./auth/throttle.js";

export async function tidyUp(db, log) {
  try {
    const closed = await closeDueDays(db);
    if (closed > 0) log.info({ closed }, "Closed attendance days");
    await db.write(async (tx) => {
      await sweepSessions(tx);
      await sweepFailureCounts(tx);
    });
  } catch (error) {
    log.error({ err: error }, "Housekeeping failed; it runs again in a minute");
  }
}

/** Tidies up now, to catch up after downtime, and then every minute. Returns a function to stop. */
export function startHousekeeping(db, log) {
  let running;
  const job = new Cron(
    "* * * * *",
    { protect: true, utcOffset: 0 },
    () => (running = tidyUp(db, log)),
  );
  job.trigger();
  return async () => {
    job.stop();
    await running;
  };
}
