import assert from "node:assert/strict";
import { test } from "node:test";
import { tzOffset } from "@date-fns/tz";
import fc from "fast-check";
import { DAY_MS } from "#rules";
import { anyPlace } from "./attendance/testing/arbitraries.js";
import { isoOrNull, offsetAt, offsetsAround } from "./time.js";

test("a clock change is found to the millisecond", () => {
  const change = { before: -300, after: -240, changesAt: Date.parse("2027-03-14T07:00Z") };
  assert.deepEqual(offsetsAround("2027-03-12", "America/New_York"), change);
  assert.equal(offsetAt(change.changesAt - 1, "America/New_York"), change.before);
  assert.equal(offsetAt(change.changesAt, "America/New_York"), change.after);
});

test("an instant is written as toISOString writes it", () => {
  const anyInstant = fc.integer({ min: -1e12, max: Date.parse("9999-12-31") });
  const property = fc.property(anyInstant, (instant) => {
    assert.equal(isoOrNull(instant), new Date(instant).toISOString());
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("remembered offsets are Intl's", () => {
  const property = fc.property(anyPlace, fc.nat(5 * DAY_MS), ([timeZone, date], later) => {
    const instant = Date.parse(date) + later;
    assert.ok(offsetAt(instant, timeZone) === tzOffset(timeZone, new Date(instant)));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
