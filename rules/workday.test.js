import assert from "node:assert/strict";
import { test } from "node:test";
import { metresBetween, placeOf, shiftProblem } from "./workday.js";

test("a shift is two clock times, 1 to 16 hours apart", () => {
  const problemOf = (shift) => shiftProblem(shift)?.key;
  for (const shift of ["22:00-06:00", "23:30-00:30", "06:00-22:00"]) {
    assert.equal(problemOf(shift), undefined);
  }
  for (const shift of ["08:00-08:00", "08:00-08:59", "22:00-14:01"]) {
    assert.equal(problemOf(shift), "shift.badLength");
  }
  for (const shift of [null, 8, "", "8:00-17:00", "16:00-24:00", "08:00-12:00-17:00"]) {
    assert.equal(problemOf(shift), "shift.notTimes");
  }
});

test("distances hold across the date line, and to the far side of the earth", () => {
  assert.equal(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }), 111);
  assert.equal(metresBetween({ lat: 60, lng: 10 }, { lat: 60, lng: 10.002 }), 111);
  assert.equal(metresBetween({ lat: 12, lng: 77 }, { lat: -12, lng: -103 }), 20_015_114);
});

test("without a boundary a fix has no place", () => {
  const fix = { lat: 12, lng: 77, accuracyM: 5 };
  assert.deepEqual(placeOf(fix, null), { distanceM: null, place: null });
});
