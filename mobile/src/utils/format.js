// No timeZone option anywhere: Hermes has thrown on it, and the device's zone is the one wanted.
import { parseISO } from "date-fns/parseISO";

const SHORT_DATE = { day: "numeric", month: "short", year: "numeric" };

export const formatTime = (instant) =>
  new Date(instant).toLocaleTimeString(undefined, { hour: "2-digit", minute: "2-digit" });

const formatDate = (instant) => new Date(instant).toLocaleDateString(undefined, SHORT_DATE);

export const formatDateTime = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`;

export const formatDay = (day) => formatDate(parseISO(day));

export const formatLongDay = (day) =>
  parseISO(day).toLocaleDateString(undefined, { ...SHORT_DATE, weekday: "long" });

export const formatMinutes = (minutes) => `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const initialsOf = (name) =>
  (name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [])
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join("");
