import { ERROR, punchRefusal } from "#rules";
import { writeAs } from "../auth/writeAs.js";
import { columns, prepare } from "../db/executor.js";
import { newId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { findCurrentDay, stateOf, toAttendanceDay } from "./days.js";

const PUNCH_PARTS = ["At", "Lat", "Lng", "AccuracyM", "Address", "Mocked", "PhotoId"];
const punchColumns = (kind) => PUNCH_PARTS.map((part) => kind + part);

const insertPhoto = prepare((db) =>
  db.insertInto("photos").values(columns("id", "userId", "createdAt", "jpeg")),
);

const SAVE_PUNCH = {
  checkIn: prepare((db) =>
    db
      .insertInto("attendanceDays")
      .values(
        columns("userId", "date", "siteId", "timeZone", "closesAt", ...punchColumns("checkIn")),
      ),
  ),
  checkOut: prepare((db, $) =>
    db
      .updateTable("attendanceDays")
      .set(columns(...punchColumns("checkOut")))
      .where("userId", "=", $.userId)
      .where("date", "=", $.date),
  ),
};

export async function readToday(db, caller) {
  const now = Date.now();
  return toAttendanceDay(await findCurrentDay(db.read, caller, now), now);
}

/** Records a check-in or check-out with its photo. One person's punches run one at a time. */
export const recordPunch = (db, caller, kind, evidence) =>
  writeAs(db, caller, caller.id, async (tx, operator) => {
    const now = Date.now();
    const day = await findCurrentDay(tx, operator, now);
    const text = punchRefusal(kind, stateOf(day, now));
    if (text) throw new ApiError(ERROR.WRONG_STATE, { text, day: toAttendanceDay(day, now) });

    const photoId = newId();
    await insertPhoto(tx, {
      id: photoId,
      userId: operator.id,
      createdAt: now,
      jpeg: evidence.jpeg,
    });
    const punched = {
      ...day,
      [`${kind}At`]: now,
      [`${kind}Lat`]: evidence.lat,
      [`${kind}Lng`]: evidence.lng,
      [`${kind}AccuracyM`]: evidence.accuracyM,
      [`${kind}Address`]: evidence.address,
      [`${kind}Mocked`]: evidence.mocked ? 1 : 0,
      [`${kind}PhotoId`]: photoId,
    };
    await SAVE_PUNCH[kind](tx, punched);
    return toAttendanceDay(punched, now);
  });
