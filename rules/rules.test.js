import assert from "node:assert/strict";
import process from "node:process";
import { describe, test } from "node:test";
import {
  complaintProblems,
  countCharacters,
  dayOf,
  isDay,
  matchesFilter,
  newPasswordProblem,
  nextStatuses,
  punchProblems,
  punchRefusal,
  rangeEndingOn,
  rangeProblem,
  rangeOfMonth,
  say,
  shiftDay,
  shiftMonth,
  STATUSES,
  textFault,
  weekdayOf,
  passwordChangeProblems,
} from "./index.js";

test("text is counted in code points, trimmed, and must be storable", () => {
  const faultOf = (text) => textFault(text, { min: 2, max: 3 });
  assert.equal(countCharacters("a😀é"), 3);
  assert.equal(faultOf(" 😀😀😀 "), null);
  assert.equal(faultOf(" \n"), "required");
  assert.equal(faultOf("😀"), "tooShort");
  assert.equal(faultOf("abcd"), "tooLong");
  assert.equal(faultOf(12), "notText");
  for (const text of ["a\0b", "a\ud83d", "\ude00a"]) assert.equal(faultOf(text), "unstorable");
});

test("invisible characters do not make up a description", () => {
  const problemOf = (description) => complaintProblems({ type: "OTHER", description })?.description;
  for (const blank of ["\u200b", "\u2060 ", "\u3164", "\u2800", "\u00ad"]) {
    assert.equal(say(problemOf(blank.repeat(10))), "Description is required");
    assert.equal(
      say(problemOf(`a${blank.repeat(10)}`)),
      "Description must be at least 10 characters",
    );
  }
  assert.equal(problemOf("वेतन नहीं मिला क्\u200dया"), undefined);
});

test("a new password differs from the current one, however it is typed", () => {
  const change = (newPassword) =>
    passwordChangeProblems({ currentPassword: "password1", newPassword });
  assert.equal(change("password１").newPassword.key, "newPassword.unchanged");
  assert.equal(change("Password1"), null);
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

test("a complaint moves to any other status until it is resolved", () => {
  for (const from of STATUSES) {
    const others = STATUSES.filter((status) => status !== from);
    assert.deepEqual(nextStatuses(from), from === "RESOLVED" ? [] : others);
    assert.equal(matchesFilter({ status: from }, "pending"), from !== "RESOLVED");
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
      assert.match(say(rangeProblem({ from: "2026-03-08", to: "2027-03-09" })), /366/);
      assert.match(say(rangeProblem({ from: "2026-03-09", to: "2026-03-08" })), /later/);
      assert.deepEqual(["2027-01-04", "2027-01-10"].map(weekdayOf), ["Mon", "Sun"]);
      assert.equal(shiftMonth("2027-01", -1), "2026-12");
      assert.deepEqual(rangeOfMonth("2028-02"), { from: "2028-02-01", to: "2028-02-29" });
      assert.deepEqual(["2028-02-29", "2027-02-29", "2027-1-6"].map(isDay), [true, false, false]);
    });
  });
}
