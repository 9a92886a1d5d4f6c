import { say, UTC_OFFSETS } from "@oag/rules";

import {
  emptyEntry,
  endingAt,
  entryProblems,
  knownEntries,
  periodsOf,
  withTime,
} from "./periodEntry";

const at = (dayAndTime) => `2027-01-${dayAndTime.replace(" ", "T")}`;
const period = (from, to) => ({ from: at(from), to: to && at(to) });

function dayWith({ shift = null, punched } = {}) {
  const checkIn = punched ? { localAt: at(punched) } : null;
  const periods = punched ? [period(punched, null)] : [];
  return { date: "2027-01-13", shift, checkIn, periods, terms: { offsets: UTC_OFFSETS } };
}

/** The entries after picking each of `spans`, such as "22:00-06:00". */
const entered = (day, ...spans) =>
  spans.reduce((entries, span, index) => {
    const [from, to] = span.split("-");
    const started = withTime([...entries, emptyEntry(day.date)], index, { from }, day);
    return withTime(started, index, { to }, day);
  }, []);

test.each([
  ["nothing", {}, { from: null, to: null }],
  ["the shift", { shift: "22:00-06:00" }, period("13 22:00", "14 06:00")],
  ["a check-in alone", { punched: "13 08:05" }, period("13 08:05", null)],
  [
    "a check-in and the shift's end",
    { shift: "08:00-17:00", punched: "13 08:05" },
    period("13 08:05", "13 17:00"),
  ],
  [
    "a check-in after the shift",
    { shift: "08:00-17:00", punched: "13 18:00" },
    period("13 18:00", null),
  ],
])("the form starts from %s", (_known, facts, expected) => {
  expect(periodsOf(knownEntries(dayWith(facts)))).toEqual([expected]);
});

test.each([
  [["08:05-17:00"], "14 03:20", [period("13 08:05", "14 03:20")]],
  [
    ["08:05-12:00", "14:00-15:00"],
    "13 19:00",
    [period("13 08:05", "13 12:00"), period("13 14:00", "13 19:00")],
  ],
  [["08:05-12:00", "22:00-23:00"], "13 19:00", [period("13 08:05", "13 19:00")]],
])("%j with the time of leaving %s ends then", (spans, leavingAt, expected) => {
  const entries = entered(dayWith({ punched: "13 08:05" }), ...spans);
  expect(periodsOf(endingAt(entries, at(leavingAt)))).toEqual(expected);
});

test.each([
  ["an end next morning", {}, ["20:00-05:00"], [period("13 20:00", "14 05:00")]],
  [
    "a night shift begun after midnight",
    { shift: "22:00-06:00" },
    ["00:30-06:00"],
    [period("14 00:30", "14 06:00")],
  ],
  [
    "a night worker called in by day",
    { shift: "22:00-06:00" },
    ["08:00-17:00"],
    [period("13 08:00", "13 17:00")],
  ],
  [
    "a midnight shift begun early",
    { shift: "00:00-08:00" },
    ["23:45-08:00"],
    [period("12 23:45", "13 08:00")],
  ],
  [
    "a start near a punch after midnight",
    { punched: "14 01:00" },
    ["00:15-06:00"],
    [period("14 00:15", "14 06:00")],
  ],
  [
    "a second period after a night",
    { shift: "22:00-06:00" },
    ["22:00-06:00", "07:00-11:00"],
    [period("13 22:00", "14 06:00"), period("14 07:00", "14 11:00")],
  ],
  [
    "a second period that came first",
    { shift: "14:00-22:00" },
    ["14:00-22:00", "06:00-14:00"],
    [period("13 06:00", "13 14:00"), period("13 14:00", "13 22:00")],
  ],
])("clock times give the dates of %s", (_case, facts, spans, expected) => {
  expect(periodsOf(entered(dayWith(facts), ...spans))).toEqual(expected);
});

test("a problem stays with its entry when the entries are sent in the other order", () => {
  const day = dayWith();
  const [late, early] = entryProblems(entered(day, "14:00-22:00", "06:00-15:00"), day);
  expect(say(late.from)).toBe("The second period must start after the first ends");
  expect(early).toEqual({ from: null, to: null });
});
