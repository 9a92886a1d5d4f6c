import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysIn, shiftDay } from "#rules";
import { ALWAYS, firstStretches, setField, stretchOn } from "./stretches.js";

const DATES = daysIn({ from: "2027-02-24", to: "2027-03-05" });
const FIELDS = ["department", "shift"];

test("after any changes, each date has the latest value set on or before it", () => {
  const change = fc.record({ field: fc.constantFrom(...FIELDS), date: fc.constantFrom(...DATES) });
  const property = fc.property(fc.array(change, { maxLength: 15 }), (dated) => {
    const changes = dated.map((one, index) => ({ ...one, value: `value ${index}` }));
    let stretches = firstStretches({ department: null });
    for (const one of changes) ({ stretches } = setField(stretches, one));

    const byDate = changes.toSorted((first, second) => first.date.localeCompare(second.date));
    for (const date of DATES) {
      for (const field of FIELDS) {
        const latest = byDate.findLast((one) => one.field === field && one.date <= date);
        assert.equal(stretchOn(stretches, date)[field], latest?.value ?? null);
      }
    }
    assert.deepEqual(
      stretches.map(({ to }) => to),
      [...stretches.slice(1).map(({ from }) => shiftDay(from, -1)), ALWAYS.to],
    );
  });
  fc.assert(property, { seed: 13, numRuns: 200 });
});
