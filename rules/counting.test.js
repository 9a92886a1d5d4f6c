import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { TZDate } from "@date-fns/tz";
import fc from "fast-check";
import {
  countDay,
  daysIn,
  instantOfLocal,
  localAt,
  previewDay,
  rangeOfMonth,
  termsOf,
  totalsOf,
} from "./index.js";

const INDIA = { before: 330, after: 330, changesAt: null };
const NEW_YORK_SPRING = { before: -300, after: -240, changesAt: Date.parse("2027-03-14T07:00Z") };
const NEW_YORK_AUTUMN = { before: -240, after: -300, changesAt: Date.parse("2027-11-07T06:00Z") };

const DATE = "2027-01-13";
const NEXT = "2027-01-14";

const facts = (changes) => ({
  date: DATE,
  site: "Plant",
  department: "Assembly",
  timeZone: "Asia/Kolkata",
  offsets: INDIA,
  shift: "08:00-17:00",
  grace: 10,
  weeklyOff: ["Sun"],
  holiday: null,
  employed: true,
  accountMadeOn: "2000-01-01",
  today: "2027-12-01",
  now: Date.parse("2027-12-01T06:00Z"),
  closed: true,
  locked: false,
  checkIn: null,
  checkOut: null,
  corrections: [],
  ...changes,
});

/** A clock time on DATE in India, or a whole timestamp. */
const instant = (time) => Date.parse(time.includes("T") ? time : `${DATE}T${time}+05:30`);
const punch = (time, more) => ({
  at: instant(time),
  place: null,
  mocked: false,
  photoRef: time,
  ...more,
});
const punched = (from, to) => ({ checkIn: punch(from), checkOut: to ? punch(to) : null });

const period = (from, to) => ({ from: `${DATE}T${from}`, to: `${DATE}T${to}` });
const approved = (kind, ...periods) => ({
  kind,
  periods,
  status: "APPROVED",
  date: DATE,
  lastDate: DATE,
});

const countsOf = ({ minutesWorked, lateMinutes, overtimeMinutes }) => [
  minutesWorked,
  lateMinutes,
  overtimeMinutes,
];
const counts = (changes) => countsOf(countDay(facts(changes)));
const markOf = (changes) => countDay(facts(changes)).mark;

describe("minutes worked, late and overtime", () => {
  const nextDay = (time) => `${NEXT}T${time}+05:30`;
  for (const [title, terms, from, to, expected] of [
    ["a long night shift", { shift: "18:00-07:00" }, "18:30", nextDay("07:10"), [760, 30, 0]],
    ["staying past midnight", {}, "08:00", nextDay("01:30"), [1050, 0, 510]],
    ["arriving early", {}, "07:45", "17:00", [555, 0, 0]],
    ["arriving an hour early", {}, "07:00:30", "17:30", [630, 0, 30]],
    ["arriving over an hour early", {}, "06:59:59", "17:00", [601, 0, 61]],
    ["making up for lateness", {}, "09:00", "18:00", [540, 60, 0]],
    ["a night worker called in by day", { shift: "22:00-06:00" }, "08:00", "17:00", [540, 0, 60]],
    ["leaving within the grace", { grace: 15 }, "08:00", "17:15:40", [555, 0, 0]],
    ["leaving beyond the grace", { grace: 15 }, "08:00", "17:16", [556, 0, 16]],
    ["arriving within the grace", {}, "08:10:59", "17:00", [530, 0, 0]],
    ["arriving beyond the grace", {}, "08:11", "17:00", [529, 11, 0]],
    ["starting after the shift", {}, "17:00", "20:00", [180, 0, 0]],
    ["seconds", { shift: "22:00-06:00" }, "22:00:59", nextDay("06:00:01"), [480, 0, 0]],
    ["a holiday", { holiday: "Festival" }, "09:00", "09:05", [5, 0, 5]],
    ["a weekly off", { weeklyOff: ["Wed"], shift: null }, "09:00", "13:00", [240, 0, 240]],
    ["no shift", { shift: null }, "09:00", "13:00", [240, null, null]],
    ["no check-out", {}, "09:00", null, [null, 60, 0]],
    ["a check-out stamped before the check-in", {}, "08:00", "07:00", [0, 0, 0]],
  ]) {
    test(title, () => assert.deepEqual(counts({ ...terms, ...punched(from, to) }), expected));
  }

  test("minutes are real ones when the clocks change", () => {
    const shift = "22:00-06:00";
    const spring = { shift, date: "2027-03-13", offsets: NEW_YORK_SPRING };
    const autumn = { shift, date: "2027-11-06", offsets: NEW_YORK_AUTUMN };
    const short = punched("2027-03-13T22:00-05:00", "2027-03-14T06:00-04:00");
    const long = punched("2027-11-06T22:00-04:00", "2027-11-07T06:00-05:00");
    const toRepeatedHour = punched("2027-11-06T22:00-04:00", "2027-11-07T01:30-05:00");
    assert.deepEqual(counts({ ...spring, ...short }), [420, 0, 0]);
    assert.deepEqual(counts({ ...autumn, ...long }), [540, 0, 0]);
    assert.deepEqual(counts({ ...autumn, ...toRepeatedHour }), [270, 0, 0]);
  });
});

test("a day takes the first mark that fits", () => {
  const leave = { corrections: [approved("LEAVE")] };
  const open = { closed: false, today: DATE };
  const nightBefore = { closed: false, today: NEXT, shift: "22:00-06:00" };
  for (const [expected, changes] of [
    [null, { employed: false, holiday: "Festival", ...punched("08:00", "17:00") }],
    ["PRESENT", { holiday: "Festival", ...leave, ...punched("08:00", "17:00") }],
    ["AT_WORK", { ...open, ...leave, ...punched("08:00") }],
    ["UNSETTLED", punched("08:00")],
    ["HOLIDAY", { holiday: "Festival", weeklyOff: ["Wed"], ...leave }],
    ["OFF", { weeklyOff: ["Wed"], ...leave, today: "2027-01-01" }],
    ["LEAVE", { ...leave, closed: false, today: "2027-01-01" }],
    [null, { closed: false, today: "2027-01-12" }],
    ["EXPECTED", open],
    ["EXPECTED", { ...nightBefore, now: instant(`${NEXT}T05:59+05:30`) }],
    ["ABSENT", { ...nightBefore, now: instant(`${NEXT}T06:00+05:30`) }],
    ["ABSENT", { today: DATE }],
    ["ABSENT", { today: "2027-01-12", locked: true }],
    ["NO_RECORD", { weeklyOff: null }],
    ["NO_RECORD", { accountMadeOn: NEXT }],
    ["ABSENT", { weeklyOff: [], accountMadeOn: DATE }],
  ]) {
    assert.equal(markOf(changes), expected, JSON.stringify(changes));
  }
});

describe("corrections", () => {
  test("replace the times, and leave the evidence", () => {
    const entry = countDay(
      facts({
        checkIn: punch("08:00", { place: "UNCERTAIN", mocked: true }),
        checkOut: punch("08:01", { place: "OUTSIDE" }),
        corrections: [approved("WORKED", period("09:00", "17:00"))],
      }),
    );
    assert.deepEqual(entry, {
      date: DATE,
      mark: "PRESENT",
      site: "Plant",
      department: "Assembly",
      shift: "08:00-17:00",
      timeZone: "Asia/Kolkata",
      periods: [period("09:00", "17:00")],
      minutesWorked: 480,
      lateMinutes: 60,
      overtimeMinutes: 0,
      flags: ["OUTSIDE_SITE", "MOCKED"],
      corrected: true,
      pendingCorrection: false,
      holiday: null,
      photoRef: "08:00",
    });
  });

  test("a double shift counts both periods, and not the rest between them", () => {
    const corrections = [approved("WORKED", period("07:30", "17:00"), period("19:00", "23:00"))];
    assert.deepEqual(counts({ corrections }), [810, 0, 240]);
  });

  test("the latest approved is in force, with leave beside it", () => {
    const [worked, notWorked] = [
      approved("WORKED", period("09:00", "17:00")),
      approved("NOT_WORKED"),
    ];
    const withThese = (...corrections) => {
      const entry = countDay(facts({ ...punched("08:00"), corrections }));
      return [entry.mark, entry.corrected, entry.pendingCorrection];
    };
    assert.deepEqual(withThese(notWorked, worked), ["PRESENT", true, false]);
    assert.deepEqual(withThese(worked, notWorked), ["ABSENT", true, false]);
    assert.deepEqual(withThese(approved("LEAVE"), notWorked), ["LEAVE", true, false]);
    assert.deepEqual(withThese(worked, approved("LEAVE")), ["PRESENT", true, false]);
    assert.deepEqual(withThese(approved("LEAVE")), ["UNSETTLED", false, false]);
    assert.deepEqual(withThese({ ...worked, status: "PENDING" }), ["UNSETTLED", false, true]);
    assert.deepEqual(withThese({ ...worked, date: NEXT, lastDate: NEXT }), [
      "UNSETTLED",
      false,
      false,
    ]);
  });

  test("a preview shows what the day counts as once it is approved", () => {
    const correction = fc.constantFrom(
      approved("LEAVE"),
      approved("NOT_WORKED"),
      approved("WORKED", period("07:30", "12:00"), period("13:00", "21:00")),
    );
    const day = fc.record({
      shift: fc.constantFrom(null, "08:00-17:00", "22:00-06:00"),
      weeklyOff: fc.constantFrom(null, [], ["Wed"]),
      holiday: fc.constantFrom(null, null, "Festival"),
      corrections: fc.array(correction, { maxLength: 2 }),
    });
    const punches = fc.constantFrom({}, punched("08:30"), punched("08:30", "19:00"));
    const property = fc.property(day, punches, correction, (changes, evidence, asked) => {
      const before = facts({ ...changes, ...evidence });
      const shown = {
        ...countDay(before),
        terms: termsOf(before),
        corrections: before.corrections,
      };
      const after = countDay({ ...before, corrections: [...before.corrections, asked] });
      const preview = previewDay(shown, asked);
      assert.deepEqual([preview.mark, countsOf(preview)], [after.mark, countsOf(after)]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test("someone who joins on the 19th and never punches is absent only from then", () => {
  const entries = daysIn(rangeOfMonth("2027-01")).map((date) => {
    const holiday = date === "2027-01-26" ? "Republic Day" : null;
    return countDay(facts({ date, holiday, employed: date >= "2027-01-19" }));
  });
  assert.deepEqual(
    entries.slice(0, 18).map(({ mark }) => mark),
    Array(18).fill(null),
  );
  assert.deepEqual(totalsOf(entries), {
    ...{ present: 0, absent: 10, noRecord: 0, leave: 0, off: 2, holiday: 1, unsettled: 0 },
    ...{ lateDays: 0, minutesWorked: 0, overtimeMinutes: 0 },
  });
});

test("local times agree with the zone's own rules around a change of clocks", () => {
  const offsets = fc.constantFrom(NEW_YORK_SPRING, NEW_YORK_AUTUMN);
  const property = fc.property(offsets, fc.integer({ min: -200, max: 200 }), (clock, minutes) => {
    const at = clock.changesAt + minutes * 60_000;
    const local = localAt(at, clock);
    assert.equal(local, new TZDate(at, "America/New_York").toISOString().slice(0, 16));
    const isRepeat = clock === NEW_YORK_AUTUMN && minutes >= 0 && minutes < 60;
    assert.equal(instantOfLocal(local, clock), isRepeat ? at - 3_600_000 : at);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
  const skipped = instantOfLocal("2027-03-14T02:30", NEW_YORK_SPRING);
  assert.equal(localAt(skipped, NEW_YORK_SPRING), "2027-03-14T03:30");
});
