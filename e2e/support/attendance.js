import { DAY_MS, HOUR_MS, MINUTE_MS, utcDayAt } from "#rules";
import { insertDay, insertPunch } from "../../server/attendance/records.js";
import { NOON_ZONE } from "../../server/testing/noonZone.js";
import { offsetAt } from "../../server/time.js";
import { POSITION } from "./phone.js";

/** Writes a check-in of yesterday evening that got no check-out: the API cannot punch in the past. */
export async function missCheckOut(db, { id: userId, siteId }) {
  const now = Date.now();
  const date = utcDayAt(now + offsetAt(now, NOON_ZONE) * MINUTE_MS - DAY_MS);
  const day = { userId, date, siteId, timeZone: NOON_ZONE, closesAt: now - 13 * HOUR_MS };
  const checkIn = {
    ...{ at: now - 15 * HOUR_MS, lat: POSITION.latitude, lng: POSITION.longitude, accuracyM: 12 },
    ...{ address: null, mocked: false, photoRef: "none", distanceM: null, place: null },
  };
  await db.write(async (tx) => {
    await insertDay(tx, day);
    await insertPunch(tx, day, "checkIn", checkIn);
  });
  return date;
}
