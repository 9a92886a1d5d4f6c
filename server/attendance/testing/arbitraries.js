import fc from "fast-check";
import { MINUTE_MS } from "#rules";

const clockTimeOf = (minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
const minuteOfDay = fc.nat(24 * 60 - 1);

export const anyClockTime = minuteOfDay.map(clockTimeOf);

/** Null now and then. */
export const anyShift = fc.option(
  fc
    .tuple(minuteOfDay, fc.integer({ min: 60, max: 16 * 60 }))
    .map(([start, minutes]) => `${clockTimeOf(start)}-${clockTimeOf(start + minutes)}`),
);

export const anyZone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));

/** A zone and a date, most often just before its clocks change. */
export const anyPlace = fc.oneof(
  fc.tuple(anyZone, fc.constant("2027-01-29")),
  fc.constantFrom(
    ["America/New_York", "2027-03-12"],
    ["America/New_York", "2027-11-05"],
    ["America/Havana", "2027-03-12"],
    ["America/Santiago", "2027-04-02"],
    ["America/Nuuk", "2027-03-26"],
    ["Australia/Lord_Howe", "2027-04-02"],
    ["Antarctica/Troll", "2027-10-29"],
  ),
);
