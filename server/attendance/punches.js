import { hash } from "node:crypto";
import { DAY_MS, DAY_STATE, ERROR, message, monthOf, placeOf, punchRefusal } from "#rules";
import { reopenAfterPunch } from "../corrections/changes.js";
import { ApiError } from "../errors.js";
import { savePhoto } from "../photos/store.js";
import { isMonthLocked } from "../sites/lockedMonths.js";
import { boundaryOf } from "../sites/sites.js";
import { defineSubmission } from "../submissions/receipts.js";
import { dayOn } from "./days.js";
import { insertDay, insertPunch } from "./records.js";
import { findMissedCheckOut, readAttendanceDay, readPerson, toAttendanceDay } from "./today.js";

const submitPunch = defineSubmission("punch", (executor, caller, dayId) =>
  readAttendanceDay(executor, caller.id, dayId.split("_").at(-1)),
);

/** What became of a day that the punch named, and that is closed or not the current one. */
function lateRefusal(kind, day) {
  if (day[kind]) return message(`punch.recorded.${kind}`);
  if (day.state !== DAY_STATE.CLOSED) return message("punch.notCurrentDay");
  return message(day.checkIn ? "punch.closedBeforeCheckOut" : "punch.dayOver");
}

async function currentDayRefusal(tx, person, kind, day, now) {
  if (!day.recorded && !person.timeline.employedOn(day.date)) return message("punch.notEmployed");
  if (kind === "checkOut" && day.state === DAY_STATE.NOT_STARTED) {
    const missed = await findMissedCheckOut(tx, person, now);
    if (now - missed?.checkIn.at < DAY_MS) return message("punch.closedBeforeCheckOut");
  }
  return punchRefusal(kind, day.state);
}

async function refuseOutOfTurn(tx, person, { kind, date }, day, now) {
  const isCurrent = day.date === person.today;
  const isLate = !isCurrent || (date && day.recorded && day.state === DAY_STATE.CLOSED);
  const text = isLate
    ? lateRefusal(kind, day)
    : await currentDayRefusal(tx, person, kind, day, now);
  if (!text) return;
  throw new ApiError(ERROR.WRONG_STATE, {
    text,
    day: await toAttendanceDay(tx, person, person.today, now),
    ...(!isCurrent && { askedDay: await toAttendanceDay(tx, person, day.date, now) }),
  });
}

async function punchDay(tx, userId, kind, { date, jpeg, ...fix }) {
  const now = Date.now();
  const person = await readPerson(tx, userId, now, date);
  const day = dayOn(person, date ?? person.today, now);
  await refuseOutOfTurn(tx, person, { kind, date }, day, now);
  // A locked month has no open day, unless the clock has gone back or the hours have changed.
  if (await isMonthLocked(tx, monthOf(day.date))) throw new ApiError(ERROR.MONTH_LOCKED);

  const punch = {
    ...fix,
    ...placeOf(fix, boundaryOf(day.posting.site)),
    // The check-in may bear the time of a clock that ran ahead.
    at: Math.max(now, day.checkIn?.at ?? now),
    photoRef: await savePhoto(tx, { userId, createdAt: now, jpeg }),
  };
  if (!day.recorded) await insertDay(tx, day);
  await insertPunch(tx, day, kind, punch);
  await reopenAfterPunch(tx, userId, day.date, now);

  person.records.set(day.date, { ...(person.records.get(day.date) ?? day), [kind]: punch });
  return toAttendanceDay(tx, person, day.date, now);
}

/** Records a check-in or check-out with its photo. One person's punches run one at a time. */
export function recordPunch(db, caller, { kind, key }, evidence) {
  const { date, lat, lng, accuracyM, address, mocked = false, jpeg } = evidence;
  const details = { date, lat, lng, accuracyM, address, mocked };
  // Digested here, so that the lock is not held meanwhile.
  const content = key && [kind, details, hash("sha256", jpeg, "base64")];
  return submitPunch(db, caller, { subject: caller.id, key, content }, (tx) =>
    punchDay(tx, caller.id, kind, { ...details, jpeg }),
  );
}
