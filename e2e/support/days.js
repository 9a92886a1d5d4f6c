import { monthOf, placeOf, shiftDay, shiftMonth } from "#rules";
import { insertDay, insertPunch } from "../../server/attendance/records.js";
import { savePhoto } from "../../server/photos/store.js";
import { NOON_ZONE } from "../../server/testing/noonZone.js";
import { makePhoto, punchBody } from "../../server/testing/photo.js";
import { dayAt, instantAt } from "../../server/time.js";

export const TODAY = dayAt(Date.now(), NOON_ZONE);
export const LAST_MONTH = shiftMonth(monthOf(TODAY), -1);

/**
 * Writes a past day, since the API cannot punch in the past. `times` is "08:00-17:00", or "08:00"
 * for a check-in alone. `changes` alter the fix, and may give the site's `boundary`.
 */
export async function recordDay(db, { id: userId, siteId }, date, times, changes = {}) {
  const { boundary = null, mocked = false, ...fix } = punchBody(changes);
  const [from, to] = times.split("-");
  const instants = {
    checkIn: instantAt(date, from, NOON_ZONE),
    ...(to && { checkOut: instantAt(to < from ? shiftDay(date, 1) : date, to, NOON_ZONE) }),
  };
  const closesAt = Math.max(instantAt(date, "23:59", NOON_ZONE), instants.checkOut ?? 0);
  const day = { userId, date, siteId, timeZone: NOON_ZONE, closesAt };
  const jpeg = await makePhoto({ seed: `${userId} ${date}` });
  await db.write(async (tx) => {
    await insertDay(tx, day);
    for (const [kind, at] of Object.entries(instants)) {
      const photoRef = await savePhoto(tx, { userId, createdAt: at, jpeg });
      await insertPunch(tx, day, kind, { ...fix, ...placeOf(fix, boundary), mocked, at, photoRef });
    }
  });
}

/** Opens `date` from its month, which must be loaded and on screen. */
export async function openCalendarDay(phone, date) {
  const days = phone.page.getByTestId("calendar-day");
  await days.nth(Number(date.slice(8)) - 1).click();
  await phone.page.getByTestId("day-count").waitFor();
}
