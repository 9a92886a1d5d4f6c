import { dayProblem } from "./calendar.js";
import { fieldProblems, flagProblem, textProblem } from "./fields.js";
import { message } from "./text/say.js";

export const DAY_STATE = {
  NOT_STARTED: "NOT_STARTED",
  IN_PROGRESS: "IN_PROGRESS",
  COMPLETED: "COMPLETED",
  CLOSED: "CLOSED",
};

/** The two punches, keyed by their field in an AttendanceDay. */
export const PUNCH = {
  checkIn: {
    path: "/attendance/check-in",
    from: DAY_STATE.NOT_STARTED,
    to: DAY_STATE.IN_PROGRESS,
  },
  checkOut: {
    path: "/attendance/check-out",
    from: DAY_STATE.IN_PROGRESS,
    to: DAY_STATE.COMPLETED,
  },
};

export const ADDRESS_MAX = 500;
export const PHOTO_BASE64_MAX = 716_800;
export const PHOTO_SIDE_MAX = 2048;

/** Why a day in `state` refuses this punch; null when it takes it. */
export const punchRefusal = (kind, state) =>
  state === PUNCH[kind].from ? null : message(`punch.refused.${state}`);

const isWithin = (degrees, limit) => Number.isFinite(degrees) && Math.abs(degrees) <= limit;

function photoProblem(photo) {
  if (typeof photo !== "string" || photo === "") return message("photo.required");
  return photo.length > PHOTO_BASE64_MAX ? message("photo.tooLarge") : null;
}

/** Everything but decoding the photo, which only the server can do. */
export function punchProblems({ date, lat, lng, accuracyM, address, photo, mocked }) {
  // Receivers without a fix report 0, 0.
  const noFix = lat === 0 && lng === 0 ? message("punch.noLocation") : null;
  return fieldProblems({
    date: date === undefined ? null : dayProblem(date),
    lat: isWithin(lat, 90) ? noFix : message("punch.badLatitude"),
    lng: isWithin(lng, 180) ? noFix : message("punch.badLongitude"),
    accuracyM: Number.isFinite(accuracyM) && accuracyM >= 0 ? null : message("punch.badAccuracy"),
    address: textProblem(address, { field: "address", min: 0, max: ADDRESS_MAX }),
    photo: photoProblem(photo),
    mocked: flagProblem(mocked),
  });
}
