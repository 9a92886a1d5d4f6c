// Shifts, and where a punch was made. A "clock time" is HH:MM text on the site's clock.
import { message } from "./text/say.js";

const SHIFT_HOURS = { min: 1, max: 16 };

const MINUTES_A_DAY = 24 * 60;
const EARTH_RADIUS_M = 6_371_008.8;

export const isClockTime = (text) =>
  typeof text === "string" && /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

const minuteOfDay = (clockTime) => Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** "22:00-06:00" as `{start, end, minutes, endsNextDay}`; null if it is not two clock times. */
export function parseShift(shift) {
  const times = typeof shift === "string" ? shift.split("-") : [];
  if (times.length !== 2 || !times.every(isClockTime)) return null;
  const [start, end] = times;
  const minutes = (minuteOfDay(end) - minuteOfDay(start) + MINUTES_A_DAY) % MINUTES_A_DAY;
  return { start, end, minutes, endsNextDay: end < start };
}

export function shiftProblem(shift) {
  const hours = parseShift(shift)?.minutes / 60;
  if (Number.isNaN(hours)) return message("shift.notTimes");
  const fits = hours >= SHIFT_HOURS.min && hours <= SHIFT_HOURS.max;
  return fits ? null : message("shift.badLength", SHIFT_HOURS);
}

export const PLACE = { INSIDE: "INSIDE", OUTSIDE: "OUTSIDE", UNCERTAIN: "UNCERTAIN" };

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

/** Whole metres along the ground between two `{lat, lng}`. */
export function metresBetween(from, to) {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const span = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(span, 1))));
}

/**
 * `{distanceM, place}` of a fix, from the middle of a `{lat, lng, radiusM}` boundary; both null
 * without one. A fix is inside or outside only if all of its circle of accuracy is.
 */
export function placeOf({ lat, lng, accuracyM }, boundary) {
  if (!boundary) return { distanceM: null, place: null };
  const distanceM = metresBetween(boundary, { lat, lng });
  if (accuracyM > 0) {
    if (distanceM + accuracyM <= boundary.radiusM) return { distanceM, place: PLACE.INSIDE };
    if (distanceM - accuracyM > boundary.radiusM) return { distanceM, place: PLACE.OUTSIDE };
  }
  return { distanceM, place: PLACE.UNCERTAIN };
}
