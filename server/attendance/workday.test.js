import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shiftDay } from "#rules";
import { MINUTE_MS } from "#rules";
import { startOfWorkday, workdayAt } from "./workday.js";

// prettier-ignore
const EXAMPLES = [
  // zone, closing time, instant, its workday, that day's closing
  ["Asia/Kolkata", "23:59", "2026-03-01T18:29:59Z", "2026-03-01", "2026-03-01T18:29Z"],
  ["Asia/Kolkata", "23:59", "2026-03-01T18:30:00Z", "2026-03-02", "2026-03-02T18:29Z"],
  ["UTC", "12:00", "2026-03-01T05:00:00Z", "2026-03-01", "2026-03-01T12:00Z"],
  ["UTC", "11:59", "2026-03-01T05:00:00Z", "2026-02-28", "2026-03-01T11:59Z"],
  ["UTC", "00:00", "2026-03-01T00:00:00Z", "2026-03-01", "2026-03-02T00:00Z"],
  // Skipped times move forward, but never past the day's end.
  ["America/New_York", "02:30", "2026-03-08T07:15:00Z", "2026-03-07", "2026-03-08T07:30Z"],
  ["America/Nuuk", "23:30", "2026-03-28T12:00:00Z", "2026-03-28", "2026-03-29T01:00Z"],
  // Repeated times take their first occurrence.
  ["America/New_York", "01:30", "2026-11-01T05:29:00Z", "2026-10-31", "2026-11-01T05:30Z"],
  ["America/New_York", "01:30", "2026-11-01T06:15:00Z", "2026-11-01", "2026-11-02T06:30Z"],
  ["Europe/Berlin", "02:30", "2026-10-24T12:00:00Z", "2026-10-24", "2026-10-25T00:30Z"],
  ["America/Santiago", "23:59", "2026-04-05T03:30:00Z", "2026-04-04", "2026-04-05T02:59Z"],
];

test("workdays follow the site's zone and closing time", () => {
  for (const [timeZone, closingTime, instant, date, closesAt] of EXAMPLES) {
    const workday = workdayAt({ timeZone, closingTime }, Date.parse(instant));
    assert.deepEqual(
      [workday.date, new Date(workday.closesAt)],
      [date, new Date(closesAt)],
      `${timeZone} ${closingTime} ${instant}`,
    );
  }
});

const CLOCK_CHANGES = [
  ["America/New_York", "2026-03-08T07:00Z"],
  ["America/New_York", "2026-11-01T06:00Z"],
  ["America/Havana", "2026-03-08T05:00Z"],
  ["America/Havana", "2026-11-01T05:00Z"],
  ["America/Santiago", "2026-04-05T03:00Z"],
  ["America/Nuuk", "2026-03-29T01:00Z"],
  ["Australia/Lord_Howe", "2026-04-04T15:00Z"],
  ["Antarctica/Troll", "2026-10-25T01:00Z"],
  ["Pacific/Apia", "2011-12-30T10:00Z"],
];

test("every instant is in exactly one workday", () => {
  const anywhere = fc.tuple(
    fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
    fc.date({ min: new Date("2020"), max: new Date("2035"), noInvalidDate: true }),
  );
  const place = fc.oneof(fc.constantFrom(...CLOCK_CHANGES), anywhere);
  const minuteOfDay = fc.integer({ min: 0, max: 1439 });
  const minutesOff = fc.integer({ min: -1800, max: 1800 });

  const property = fc.property(
    place,
    minuteOfDay,
    minutesOff,
    ([timeZone, around], minute, off) => {
      const hours = {
        timeZone,
        closingTime: new Date(minute * MINUTE_MS).toISOString().slice(11, 16),
      };
      const instant = new Date(around).getTime() + off * MINUTE_MS;
      const { date, startsAt, closesAt, nextDayAt } = workdayAt(hours, instant);
      const holdsInstant = (day) =>
        startOfWorkday(hours, day) <= instant && instant < startOfWorkday(hours, shiftDay(day, 1));
      const nearby = [-2, -1, 0, 1, 2].map((count) => shiftDay(date, count));
      assert.deepEqual(nearby.filter(holdsInstant), [date]);
      assert.ok(startsAt < closesAt && closesAt <= nextDayAt);
      assert.equal(workdayAt(hours, nextDayAt).startsAt, nextDayAt);
      assert.equal(workdayAt(hours, startsAt - 1).nextDayAt, startsAt);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
