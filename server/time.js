// An "instant" is milliseconds since 1970, always taken from this process's clock.
import { tzOffset } from "@date-fns/tz";
import { DAY_MS, HOUR_MS, instantOfLocal, MINUTE_MS, twoDigits, utcDayAt } from "#rules";

export const serverTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? "UTC";

const knownZones = new Set();

export function isTimeZone(name) {
  // Newer Node versions also accept bare offsets, which know no daylight saving.
  if (typeof name !== "string" || !/^[a-z][\w/+-]*$/i.test(name)) return false;
  if (knownZones.has(name.toLowerCase())) return true;
  try {
    Intl.DateTimeFormat("en", { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(name.toLowerCase());
  return true;
}

const REMEMBERED_MAX = 10_000;

/** Keeps the results of `work`, whose arguments are no objects. Nobody may change them. */
export function remembered(work) {
  // A map for each argument in turn, which is several times quicker than joining them into a key.
  const results = new Map();
  let count = 0;
  return (...parameters) => {
    let node = results;
    for (const parameter of parameters) {
      node = node.get(parameter) ?? node.set(parameter, new Map()).get(parameter);
    }
    if (node.result !== undefined) return node.result;
    if (++count % REMEMBERED_MAX === 0) results.clear();
    return (node.result = work(...parameters));
  };
}

/** The date in UTC, by its number of days since 1970. */
export const dayNumbered = remembered((number) => utcDayAt(number * DAY_MS));

/** What toISOString gives, several times as fast: a page of complaints needs 200 of them. */
export function isoOrNull(instant) {
  if (instant === null) return null;
  const dayNumber = Math.floor(instant / DAY_MS);
  const ms = instant - dayNumber * DAY_MS;
  const part = (unitMs) => twoDigits(Math.floor(ms / unitMs) % 60);
  const time = `${part(HOUR_MS)}:${part(MINUTE_MS)}:${part(1000)}`;
  return `${dayNumbered(dayNumber)}T${time}.${String(Math.floor(ms % 1000)).padStart(3, "0")}Z`;
}

// tzOffset keeps a formatter for every spelling, so it is given only one.
const askIntl = (timeZone, instant) => tzOffset(timeZone.toLowerCase(), new Date(instant));

/**
 * The zone's offsets from two days before `day` to three days after it: `{before, after}` in
 * minutes east of UTC, and `changesAt`, the instant between them, or null if they are the same.
 */
export const offsetsAround = remembered((day, timeZone) => {
  let [early, late] = [-2, 4].map((days) => Date.parse(day) + days * DAY_MS);
  const [before, after] = [askIntl(timeZone, early), askIntl(timeZone, late)];
  if (before === after) return { before, after, changesAt: null };
  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (askIntl(timeZone, middle) === before) early = middle;
    else late = middle;
  }
  return { before, after, changesAt: late };
});

const offsetsOfUtcDay = remembered((dayNumber, timeZone) =>
  offsetsAround(dayNumbered(dayNumber), timeZone),
);

/** Minutes east of UTC. Intl is slow, so it is asked only once for each zone and day. */
export function offsetAt(instant, timeZone) {
  const { before, after, changesAt } = offsetsOfUtcDay(Math.floor(instant / DAY_MS), timeZone);
  return instant < changesAt ? before : after;
}

/** The calendar day, as yyyy-mm-dd, that `instant` falls on in the zone. */
export const dayAt = (instant, timeZone) =>
  utcDayAt(instant + offsetAt(instant, timeZone) * MINUTE_MS);

/** When the zone's clocks show `clockTime` (HH:MM) on `day`. */
export const instantAt = (day, clockTime, timeZone) =>
  instantOfLocal(`${day}T${clockTime}`, offsetsAround(day, timeZone));

export const startOfDay = (day, timeZone) => instantAt(day, "00:00", timeZone);
