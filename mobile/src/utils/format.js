// No timeZone option anywhere, since Hermes has thrown on it. An instant is shown on the phone's
// clock. The site's clock arrives as text, a `localAt`: yyyy-mm-ddTHH:MM.
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import { currentLocale, t } from "./text";

/** Writes a wall-clock time. Intl is slow on phones, so each result is kept. */
function writer(options) {
  const written = new Map();
  return (localAt) => {
    const locale = currentLocale();
    const key = `${locale} ${localAt}`;
    if (!written.has(key)) {
      written.set(key, new Intl.DateTimeFormat(locale, options).format(parseISO(localAt)));
    }
    return written.get(key);
  };
}

export const formatDay = writer({ day: "numeric", month: "short", year: "numeric" });

export const formatLongDay = writer({
  weekday: "long",
  day: "numeric",
  month: "short",
  year: "numeric",
});

export const formatShortDay = writer({ weekday: "short", day: "numeric", month: "short" });

export const formatWeekday = writer({ weekday: "short" });

export const formatMonth = writer({ month: "long", year: "numeric" });

export const formatMonthName = writer({ month: "short" });

const writeTime = writer({ hour: "2-digit", minute: "2-digit" });

// The phone's own zone may skip this time on the real date, but skips none on this one.
const STEADY_DAY = "2020-01-15";

/** The time of a `localAt`, or of HH:MM. */
export const formatClock = (time) => writeTime(`${STEADY_DAY}T${time.slice(-5)}`);

export const formatLocalAt = (localAt) =>
  t("format.dateTime", { date: formatDay(localAt.slice(0, 10)), time: formatClock(localAt) });

/** An instant on the phone's clock, as a `localAt`. */
export const onPhoneClock = (instant) => formatISO(new Date(instant)).slice(0, 16);

export const formatDateTime = (instant) => formatLocalAt(onPhoneClock(instant));

export const NO_TIME = "--:--";

export const formatPeriod = ({ from, to }) =>
  t("format.span", { from: formatClock(from), to: to ? formatClock(to) : NO_TIME });

export function formatShift(shift) {
  const [from, to] = shift.split("-");
  return formatPeriod({ from, to });
}

export const formatMinutes = (total) =>
  total < 60
    ? t("format.minutes", { minutes: total })
    : t("format.hoursMinutes", { hours: Math.floor(total / 60), minutes: total % 60 });

export const formatDistance = (metres) =>
  metres < 1000
    ? t("format.metres", { distance: Math.round(metres) })
    : t("format.kilometres", { distance: Math.round(metres / 100) / 10 });

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const initialsOf = (name) =>
  (name.match(/\p{L}[\p{L}\p{N}\p{M}]*/gu) ?? [])
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join("");
