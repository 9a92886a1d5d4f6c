import { daysIn, rangeOfMonth, shiftDay } from "#rules";
import { factsOfDays } from "../attendance/entries.js";
import { findUnsettledDays } from "../attendance/unsettled.js";
import { listAccounts } from "../auth/accounts.js";
import { administer } from "../changeLog/administer.js";
import { findPending } from "../corrections/records.js";
import { batchesOf } from "../db/batches.js";
import { PlainError } from "../errors.js";
import { isMonthLocked, lockMonth, unlockMonth } from "../sites/lockedMonths.js";
import { listSites } from "../sites/sites.js";
import { dayAt, serverTimeZone } from "../time.js";

// A day closes within two more dates, and one site's date may be two ahead of another's.
const OPEN_DAYS_MAX = 4;
// Everyone's day may be open, and all that anyone can do about it is wait.
const OPEN_NAMED_MAX = 20;

/** The date in whichever site is furthest east. */
async function latestDate(tx, now) {
  const zones = (await listSites(tx)).map(({ timeZone }) => timeZone);
  const dates = (zones.length > 0 ? zones : [serverTimeZone()]).map((zone) => dayAt(now, zone));
  return dates.sort().at(-1);
}

// Only the last few dates are read, since punches wait while this runs.
async function findOpenDays(tx, userIds, month, today, now) {
  const recent = daysIn({ from: shiftDay(today, -OPEN_DAYS_MAX), to: today });
  const dates = recent.filter((date) => date.startsWith(month));
  if (dates.length === 0) return [];
  const open = [];
  for (const batch of batchesOf(userIds)) {
    const range = { from: dates[0], to: dates.at(-1) };
    for (const [userId, days] of await factsOfDays(tx, batch, range, now)) {
      for (const { date, employed, closed } of days)
        if (employed && !closed) open.push({ userId, date });
    }
  }
  return open;
}

function listed(heading, days, accounts, max = Infinity) {
  if (days.length === 0) return [];
  const lines = days.map(({ userId, date, id }) => {
    const { employeeCode, name } = accounts.get(userId);
    return `  ${date}  ${employeeCode}  ${name}${id ? `  ${id}` : ""}`;
  });
  const more = lines.length > max ? [`  and ${lines.length - max} more`] : [];
  return [heading, ...lines.sort().slice(0, max), ...more];
}

/** Lines that name what keeps the month from being locked; none if nothing does. */
async function obstaclesTo(tx, month, { allowUnsettled }) {
  const now = Date.now();
  const range = rangeOfMonth(month);
  const today = await latestDate(tx, now);
  const accounts = new Map((await listAccounts(tx)).map((account) => [account.id, account]));
  const toCome = daysIn(range).filter((date) => date > today);
  const open = await findOpenDays(tx, [...accounts.keys()], month, today, now);
  const pending = (await findPending(tx)).filter(
    ({ date, lastDate }) => date <= range.to && lastDate >= range.from,
  );
  const unsettled = allowUnsettled ? [] : await findUnsettledDays(tx, range, now);
  return [
    ...(toCome.length > 0 ? [`Days still to come: ${toCome[0]} to ${range.to}`] : []),
    ...listed("Days still open:", open, accounts, OPEN_NAMED_MAX),
    ...listed("Pending corrections (see: oag correction list):", pending, accounts),
    ...listed("Unsettled days (correct them, or add --allow-unsettled):", unsettled, accounts),
  ];
}

const logLock = (log, month, locked) =>
  log({ subject: month, field: "locked", from: !locked, to: locked });

/** Returns false if it was locked already. */
export const closeMonth = (db, month, options = {}) =>
  administer(db, "month lock", async (tx, log) => {
    if (await isMonthLocked(tx, month)) return false;
    const obstacles = await obstaclesTo(tx, month, options);
    if (obstacles.length > 0) {
      throw new PlainError([`${month} cannot be locked yet.`, ...obstacles].join("\n"));
    }
    logLock(log, month, true);
    return lockMonth(tx, month);
  });

/** Returns false if it was not locked. */
export const reopenMonth = (db, month) =>
  administer(db, "month unlock", async (tx, log) => {
    const changed = await unlockMonth(tx, month);
    if (changed) logLock(log, month, false);
    return changed;
  });
