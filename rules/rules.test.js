import assert from "node:assert/strict";
import process from "node:process";
import { describe, test } from "node:test";
import {
  complaintProblems,
  countCharacters,
  dayOf,
  isDay,
  matchesFilter,
  minutesWorked,
  newPasswordProblem,
  nextStatuses,
  punchProblems,
  punchRefusal,
  rangeEndingOn,
  rangeProblem,
  shiftDay,
  STATUSES,
  textProblem,
} from "./index.js";

test("text is counted in code points, trimmed, and must be storable", () => {
  const problemOf = (text) => textProblem(text, { label: "Name", min: 2, max: 3 });
  assert.equal(countCharacters("a😀é"), 3);
  assert.equal(problemOf(" 😀😀😀 "), null);
  assert.equal(problemOf(" \n"), "Name is required");
  assert.equal(problemOf("😀"), "Name must be at least 2 characters");
  assert.equal(problemOf("abcd"), "Name must be at most 3 characters");
  assert.equal(problemOf(12), "Name must be text");
  for (const text of ["a\0b", "a\ud83d", "\ude00a"])
    assert.match(problemOf(text), /cannot be saved/);
});

test("a password takes any script's letters and digits, and keeps its spaces", () => {
  for (const good of ["пароль123", "पासवर्ड१२३", "a1      ", `${"a".repeat(63)}1`]) {
    assert.equal(newPasswordProblem(good), null, good);
  }
  for (const bad of ["abcdef1", "12345678", "abcdefgh", `${"a".repeat(64)}1`, null]) {
    assert.notEqual(newPasswordProblem(bad), null, bad);
  }
});

test("each punch is taken in exactly one state", () => {
  const states = ["NOT_STARTED", "IN_PROGRESS", "COMPLETED", "CLOSED"];
  const taking = (kind) => states.filter((state) => !punchRefusal(kind, state));
  assert.deepEqual([taking("checkIn"), taking("checkOut")], [["NOT_STARTED"], ["IN_PROGRESS"]]);
});

test("a punch's values are never coerced", () => {
  const good = { lat: 0, lng: 180, accuracyM: 0, address: null, photo: "x" };
  const badFields = (changes) => Object.keys(punchProblems({ ...good, ...changes }) ?? {});
  assert.deepEqual(badFields({}), []);
  assert.deepEqual(badFields({ lng: 0 }), ["lat", "lng"]);
  assert.deepEqual(badFields({ lat: "12.9", lng: null, mocked: 1 }), ["lat", "lng", "mocked"]);
  assert.deepEqual(badFields({ lat: 90.1, accuracyM: -1, photo: "" }), [
    "lat",
    "accuracyM",
    "photo",
  ]);
});

test("minutes worked round down", () => {
  assert.equal(minutesWorked("2027-01-06T08:00:30Z", "2027-01-06T16:00:29Z"), 479);
});

test("a complaint moves to any other status until it is resolved", () => {
  for (const from of STATUSES) {
    const others = STATUSES.filter((status) => status !== from);
    assert.deepEqual(nextStatuses(from), from === "RESOLVED" ? [] : others);
    assert.equal(matchesFilter(from, "pending"), from !== "RESOLVED");
  }
  assert.deepEqual(Object.keys(complaintProblems({ type: "toString" })), ["type", "description"]);
});

for (const zone of ["America/New_York", "Asia/Kolkata"]) {
  describe(`calendar days in ${zone}`, () => {
    test("are local, and count across a change of the clocks", () => {
      process.env.TZ = zone;
      assert.equal(dayOf(new Date(2026, 2, 8)), "2026-03-08");
      assert.equal(shiftDay("2026-03-08", 1), "2026-03-09");
      assert.deepEqual(rangeEndingOn("2026-11-15"), { from: "2026-10-17", to: "2026-11-15" });
      assert.equal(rangeProblem({ from: "2026-03-08", to: "2027-03-08" }), null);
      assert.match(rangeProblem({ from: "2026-03-08", to: "2027-03-09" }), /366/);
      assert.match(rangeProblem({ from: "2026-03-09", to: "2026-03-08" }), /later/);
      assert.deepEqual(["2028-02-29", "2027-02-29", "2027-1-6"].map(isDay), [true, false, false]);
    });
  });
}
