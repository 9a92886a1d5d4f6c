// Seeded property tests of the current day, over random rotas, zones and punches.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysBetween, HOUR_MS, MINUTE_MS, shiftDay } from "#rules";
import { currentDateAt, dayOn, nextChangeAt } from "./days.js";
import { scheduleOn } from "./schedule.js";
import { anyClockTime, anyPlace, anyShift, anyZone } from "./testing/arbitraries.js";

const scenario = fc.record({
  place: anyPlace,
  closingTime: anyClockTime,
  shifts: fc.array(anyShift, { minLength: 1, maxLength: 5 }),
  move: fc.option(fc.record({ timeZone: anyZone, closingTime: anyClockTime }), { freq: 2 }),
  visits: fc.array(fc.record({ after: fc.nat(14 * 60), punches: fc.boolean() }), {
    minLength: 10,
    maxLength: 25,
  }),
});

/** Someone whose shifts repeat, and who may move to another site on their third day. */
function personOf({ place: [timeZone, firstDate], closingTime, shifts, move }) {
  const sites = [
    { id: "first", timeZone, closingTime },
    { id: "second", ...move },
  ];
  function postingOn(date) {
    const count = daysBetween(firstDate, date);
    return {
      site: sites[Number(move !== null && count >= 2)],
      shift: shifts.at(count % shifts.length),
    };
  }
  return { userId: "1", timeline: { postingOn }, records: new Map(), earlyClosings: [] };
}

/** Runs `check(person, day, now)` at each visit, before its punch. */
function forEveryVisit(seed, check) {
  const property = fc.property(scenario, (given) => {
    const person = personOf(given);
    let now = Date.parse(given.place[1]);
    for (const { after, punches } of given.visits) {
      now += after * MINUTE_MS;
      const day = dayOn(person, currentDateAt(person, now), now);
      check(person, day, now);
      if (!punches) continue;
      if (day.state === "NOT_STARTED")
        person.records.set(day.date, { ...day, checkIn: { at: now } });
      if (day.state === "IN_PROGRESS") person.records.get(day.date).checkOut = { at: now };
    }
  });
  fc.assert(property, { seed, numRuns: 400 });
}

test("no date is taken twice, or after a later one, and no two days overlap", () =>
  forEveryVisit(1, ({ records }, day, now) => {
    if (day.state !== "NOT_STARTED") return;
    assert.ok(day.closesAt > now);
    for (const earlier of records.values()) {
      assert.ok(earlier.date < day.date);
      assert.ok((earlier.checkOut?.at ?? earlier.closesAt) <= now);
    }
  }));

test("whoever has checked in can check out until their day closes", () =>
  forEveryVisit(2, ({ records, timeline }, day, now) => {
    for (const { date, checkOut, closesAt } of records.values()) {
      assert.ok(!(closesAt < scheduleOn(timeline, date).shift?.end + 2 * HOUR_MS));
      if (!checkOut && now < closesAt)
        assert.deepEqual([day.date, day.state], [date, "IN_PROGRESS"]);
    }
  }));

test("whoever is not at work can check in when their next shift starts", () =>
  forEveryVisit(3, (person, day, now) => {
    const date = shiftDay(day.date, 1);
    const start = scheduleOn(person.timeline, date).shift?.start;
    if (!(start >= now) || (day.state === "IN_PROGRESS" && start < day.closesAt)) return;
    const next = dayOn(person, currentDateAt(person, start), start);
    assert.deepEqual([next.date, next.state], [date, "NOT_STARTED"]);
  }));

test("the current day changes at nextDayAt, and not before", () =>
  forEveryVisit(4, (person, { date }, now) => {
    const changesAt = nextChangeAt(person, date, now);
    assert.ok(changesAt > now);
    assert.notEqual(currentDateAt(person, changesAt), date);
    for (let instant = changesAt - 1; instant > now; instant -= 170 * MINUTE_MS) {
      assert.equal(currentDateAt(person, instant), date);
    }
  }));
