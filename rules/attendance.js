import { fieldProblems, textProblem } from "./fields.js";

export const DAY_STATE = {
  NOT_STARTED: "NOT_STARTED",
  IN_PROGRESS: "IN_PROGRESS",
  COMPLETED: "COMPLETED",
  CLOSED: "CLOSED",
};

export const DAY_STATE_LABEL = {
  NOT_STARTED: "Not Started",
  IN_PROGRESS: "In Progress",
  COMPLETED: "Completed",
  CLOSED: "Closed",
};

export const DAY_CLOSED_NOTE = "Attendance closed for today";

/** The two punches, keyed by their field in an AttendanceDay. */
export const PUNCH = {
  checkIn: {
    label: "Check in",
    path: "/attendance/check-in",
    from: DAY_STATE.NOT_STARTED,
    to: DAY_STATE.IN_PROGRESS,
  },
  checkOut: {
    label: "Check out",
    path: "/attendance/check-out",
    from: DAY_STATE.IN_PROGRESS,
    to: DAY_STATE.COMPLETED,
  },
};

export const ADDRESS_MAX = 500;
export const PHOTO_BASE64_MAX = 716_800;
export const PHOTO_SIDE_MAX = 2048;

const REFUSAL_BY_STATE = {
  NOT_STARTED: "You have not checked in yet",
  IN_PROGRESS: "You have already checked in",
  COMPLETED: "You have already checked out",
  CLOSED: DAY_CLOSED_NOTE,
};

/** Why a day in `state` refuses this punch; null when it takes it. */
export const punchRefusal = (kind, state) =>
  state === PUNCH[kind].from ? null : REFUSAL_BY_STATE[state];

/** Whole minutes between two instants, given as milliseconds or ISO text. */
export const minutesWorked = (checkInAt, checkOutAt) =>
  Math.max(0, Math.floor((new Date(checkOutAt) - new Date(checkInAt)) / 60_000));

const degreesProblem = (value, label, limit) =>
  Number.isFinite(value) && Math.abs(value) <= limit
    ? null
    : `${label} must be a number from -${limit} to ${limit}`;

function photoProblem(photo) {
  if (typeof photo !== "string" || photo === "") return "Photo is required";
  return photo.length > PHOTO_BASE64_MAX ? "Photo is too large" : null;
}

/** Everything but decoding the photo, which only the server can do. */
export function punchProblems({ lat, lng, accuracyM, address, photo, mocked }) {
  // Receivers without a fix report 0, 0.
  const noFix = lat === 0 && lng === 0 ? "Location is missing" : null;
  return fieldProblems({
    lat: degreesProblem(lat, "Latitude", 90) ?? noFix,
    lng: degreesProblem(lng, "Longitude", 180) ?? noFix,
    accuracyM:
      Number.isFinite(accuracyM) && accuracyM >= 0 ? null : "Accuracy must be a number, 0 or more",
    address: textProblem(address, { label: "Address", min: 0, max: ADDRESS_MAX }),
    photo: photoProblem(photo),
    mocked:
      mocked === undefined || typeof mocked === "boolean" ? null : "Mocked must be true or false",
  });
}
