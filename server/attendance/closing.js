import { sql } from "kysely";
import { prepare } from "../db/executor.js";
import { PlainError } from "../errors.js";
import { earliestOpenDate } from "./days.js";
import { workdayAt } from "./workday.js";

// Small enough that punches wait only a moment for each batch.
const BATCH_SIZE = 500;

const closeBatch = prepare((db, $) =>
  db
    .updateTable("attendanceDays")
    .set((eb) => ({ closedAt: eb.ref("closesAt") }))
    .where((eb) =>
      eb(
        eb.refTuple("userId", "date"),
        "in",
        eb
          .selectFrom("attendanceDays")
          .select(["userId", "date"])
          .where("closedAt", "is", null)
          .where("closesAt", "<=", $.now)
          .limit(sql.lit(BATCH_SIZE)),
      ),
    )
    .returning("date"),
);

/** Writes the closing of every recorded day that is due, however old. Returns how many. */
export async function closeDueDays(db) {
  let total = 0;
  for (;;) {
    const closed = await db.write((tx) => closeBatch(tx, { now: Date.now() }));
    total += closed.length;
    if (closed.length < BATCH_SIZE) return total;
  }
}

const updateDaysBeforeClosing = (tx, site, now) =>
  tx
    .updateTable("attendanceDays")
    .where("date", ">=", earliestOpenDate(now))
    .where("siteId", "=", site.id)
    .where("closesAt", ">", now);

const markSite = (tx, site, closedEarlyOn, closedEarlyAt) =>
  tx.updateTable("sites").set({ closedEarlyOn, closedEarlyAt }).where("id", "=", site.id).execute();

/** Closes the site's current workday now. `changed` is false if it was closed already. */
export async function closeSiteDay(tx, site) {
  const now = Date.now();
  const { date, closesAt } = workdayAt(site, now);
  const wasOpen = now < closesAt && site.closedEarlyOn !== date;
  if (wasOpen) await markSite(tx, site, date, now);
  const { numUpdatedRows } = await updateDaysBeforeClosing(tx, site, now)
    .set({ closedAt: now })
    .where("closedAt", "is", null)
    .executeTakeFirst();
  return { date, changed: wasOpen || numUpdatedRows > 0n };
}

/** Undoes `closeSiteDay`, until the scheduled closing. `changed` is false if the day was open. */
export async function reopenSiteDay(tx, site) {
  const now = Date.now();
  const { date, closesAt } = workdayAt(site, now);
  const { numUpdatedRows } = await updateDaysBeforeClosing(tx, site, now)
    .set({ closedAt: null })
    .where("closedAt", "is not", null)
    .executeTakeFirst();
  if (now >= closesAt) {
    // Days begun under earlier hours may still have had time left.
    if (numUpdatedRows > 0n) return { date, changed: true };
    throw new PlainError(`${date} at ${site.name} is past its closing time and cannot be reopened`);
  }
  await markSite(tx, site, null, null);
  return { date, changed: site.closedEarlyOn === date || numUpdatedRows > 0n };
}
