import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  CORRECTION_STATUSES,
  correctionProblems,
  decisionProblems,
  decisionsOpenTo,
  periodProblems,
  say,
} from "./index.js";

const DATE = "2027-01-13";
const CONTEXT = { today: "2027-01-15", now: Date.parse("2027-01-15T09:00:30Z") };

const period = (from, to) => ({ from: `2027-01-${from}`, to: `2027-01-${to}` });
const WORKED = {
  date: DATE,
  kind: "WORKED",
  periods: [period("13T08:00", "13T17:00")],
  reason: "Forgot",
};
const LEAVE = { date: DATE, kind: "LEAVE", reason: "Wedding" };

const working = (...periods) => ({ ...WORKED, periods });
const keysOf = (problems) =>
  Object.entries(problems ?? {}).map(
    ([field, problem]) => (say(problem), `${field} ${problem.key}`),
  );

test("corrections at the very limits pass", () => {
  for (const draft of [
    working(period("12T00:00", "12T12:00"), period("14T11:59", "14T23:59")),
    working(period("13T08:00", "13T12:00"), period("13T12:00", "14T08:00")),
    { ...working(period("15T08:00", "15T09:00")), date: "2027-01-15", lastDate: "2027-01-15" },
    { ...LEAVE, lastDate: "2027-03-15", periods: [], reason: "🙂".repeat(500) },
    { ...LEAVE, date: "2028-01-15", lastDate: null },
    { ...LEAVE, kind: "NOT_WORKED" },
  ]) {
    assert.equal(correctionProblems(draft, CONTEXT), null, JSON.stringify(draft));
  }
});

test("each fault is named at its field", () => {
  const hour = period("13T08:00", "13T09:00");
  for (const [draft, ...expected] of [
    [{}, "date field.notDay", "kind field.notOneOf", "reason reason.required"],
    [{ ...WORKED, reason: " \u200B " }, "reason reason.required"],
    [{ ...WORKED, reason: "x".repeat(501) }, "reason reason.tooLong"],
    [{ ...WORKED, lastDate: "2027-01-14" }, "lastDate correction.oneDay"],
    [{ ...LEAVE, kind: "NOT_WORKED", date: "2027-01-16" }, "date correction.dayAhead"],
    [{ ...LEAVE, periods: [hour] }, "periods period.unwanted"],
    [{ ...LEAVE, lastDate: "2027-01-12" }, "lastDate leave.reversed"],
    [{ ...LEAVE, lastDate: "2027-03-16" }, "lastDate leave.tooLong"],
    [{ ...LEAVE, date: "2028-01-10", lastDate: "2028-01-16" }, "lastDate leave.tooFar"],
    [working(), "periods period.oneOrTwo"],
    [working(hour, hour, hour), "periods period.oneOrTwo"],
    [working(null), "periods period.timeRequired"],
    [working(period("13T08:00", "13T24:00")), "periods period.notLocalTime"],
    [working(period("13T08:00", "13T17:00:00")), "periods period.notLocalTime"],
    [working(period("11T23:59", "12T08:00")), "periods period.tooFar"],
    [working(period("13T08:00", "13T08:00")), "periods period.reversed"],
    [working(hour, period("13T08:59", "13T17:00")), "periods period.outOfOrder"],
    [working(hour, period("13T10:00", "14T09:01")), "periods period.tooLong"],
    [{ ...working(period("15T08:00", "15T09:01")), date: "2027-01-15" }, "periods period.notOver"],
  ]) {
    assert.deepEqual(keysOf(correctionProblems(draft, CONTEXT)), expected, JSON.stringify(draft));
  }
});

test("a form learns which of its times is at fault", () => {
  const periods = [period("13T17:00", "13T08:00"), { from: `${DATE}T18:00`, to: null }];
  assert.deepEqual(periodProblems({ date: DATE, periods }), [
    { from: null, to: { key: "period.reversed" } },
    { from: null, to: { key: "period.timeRequired" } },
  ]);
});

test("a punch that a wrong clock left on a later day can be ruled out", () => {
  const draft = { ...LEAVE, kind: "NOT_WORKED", date: "2028-06-01" };
  assert.equal(correctionProblems(draft, { ...CONTEXT, hasPunch: true }), null);
});

test("only the operator withdraws, only the supervisor decides, and a refusal needs a remark", () => {
  const movesOf = (role) =>
    CORRECTION_STATUSES.flatMap((from) => decisionsOpenTo(role, from).map((to) => `${from} ${to}`));
  assert.deepEqual(movesOf("operator"), ["PENDING WITHDRAWN"]);
  assert.deepEqual(movesOf("supervisor"), [
    "PENDING APPROVED",
    "PENDING DECLINED",
    "APPROVED REVOKED",
  ]);
  assert.deepEqual(
    CORRECTION_STATUSES.map((status) => keysOf(decisionProblems({ status, remark: " " }))),
    [["status field.notOneOf"], [], ["remark remark.required"], [], ["remark remark.required"]],
  );
});

test("any JSON in any field gets a sentence or passes", () => {
  const field = fc.constantFrom("date", "lastDate", "kind", "periods", "reason", "status");
  const value = fc.oneof(fc.jsonValue(), fc.constant({ toString: 1 }));
  const property = fc.property(field, value, (name, bad) => {
    keysOf(correctionProblems({ ...WORKED, [name]: bad }, CONTEXT));
    keysOf(decisionProblems({ [name]: bad }));
    assert.ok(correctionProblems(working(bad, { from: bad, to: bad }), CONTEXT).periods);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
