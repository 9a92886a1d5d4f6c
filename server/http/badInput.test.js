import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ERROR_STATUS } from "#rules";
import { writeCursor } from "../complaints/cursor.js";
import { accepted, DRAFT, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { PASSWORD } from "../testing/people.js";
import { punchBody } from "../testing/photo.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";

const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom("__proto__", "constructor", "toString", "\0", "' OR 1=1 --", "%", "../..", "NaN"),
);
const containers = fc.oneof(fc.array(fc.jsonValue()), fc.dictionary(anyText, fc.jsonValue()));
const unstorable = fc.tuple(anyText, fc.constantFrom("\0", "\ud800 ")).map(([a, b]) => `x${a}${b}`);
const overlong = fc.nat(5000).map((extra) => "x".repeat(1025 + extra));

const badText = fc.oneof(fc.integer(), fc.boolean(), containers, unstorable, overlong);
const badNumber = fc.oneof(anyText, containers, fc.constantFrom(null, "1", true, -181, -1e308));
const badFlag = fc.oneof(anyText, containers, fc.constantFrom(null, 0, 1));
const badChoice = fc.oneof(badText, anyText, fc.constant(null));
const cutPhoto = fc
  .nat(punchBody().photo.length - 40)
  .map((end) => punchBody().photo.slice(0, end));

const BAD_PUNCH = {
  lat: badNumber,
  lng: badNumber,
  accuracyM: badNumber,
  address: badText,
  mocked: badFlag,
  date: fc.oneof(badText, anyText),
  photo: fc.oneof(badChoice, fc.base64String(), cutPhoto),
};

// Null asks for the default, and is no fault.
const badOptional = fc.oneof(badText, anyText);
const badPeriods = fc.oneof(badChoice, fc.array(fc.record({ from: badChoice, to: badChoice })));

const LEAVE = { date: "2026-03-10", kind: "LEAVE", reason: "Wedding" };
const WORKED = {
  date: "2026-03-01",
  kind: "WORKED",
  periods: [{ from: "2026-03-01T08:00", to: "2026-03-01T17:00" }],
  reason: "Forgot",
};

// Each read with a query, and its parameters.
const QUERIES = {
  "/complaints": ["from", "to", "status", "tz", "limit", "cursor", "q"],
  "/corrections": ["status", "limit", "cursor"],
  "/attendance/month": ["month", "userId"],
  "/attendance/days/2026-03-02": ["userId"],
  "/attendance/days/1000-01-01": ["userId"],
  "/attendance/days/8999-12-31": ["userId"],
  "/team": ["date"],
  "/photos/none": ["size"],
};

describeOnEachDatabase("Bad input", (backend) => {
  /** Runs the property that `define` gives, and then finds the database as it was. */
  async function changesNothing(t, numRuns, define) {
    freezeClock(t, "2026-03-02T08:00Z");
    const server = await startServer(t, backend);
    const { operator, supervisor } = await server.addTeam();
    const working = await server.addPerson();
    await accepted(server.checkIn(working));
    const complaint = await accepted(server.file(operator));
    const correction = await accepted(server.correct(operator, LEAVE));
    const { employeeCode } = operator;
    // prettier-ignore
    const posts = [
      ["/auth/login", {}, { employeeCode, password: PASSWORD }, { employeeCode: badText, password: badText }],
      ["/auth/password", operator, { currentPassword: PASSWORD, newPassword: "new password 1" }, { currentPassword: badText, newPassword: badText }],
      ["/attendance/check-in", operator, punchBody(), BAD_PUNCH],
      ["/attendance/check-out", working, punchBody(), BAD_PUNCH],
      ["/complaints", operator, DRAFT, { type: badChoice, description: badText, confidential: badFlag, aboutDate: badOptional }],
      [`/complaints/${complaint.id}/status`, supervisor, { status: "IN_PROGRESS" }, { status: badChoice, remark: badText, expectedStatus: badChoice, expectedUpdatedAt: badChoice }],
      [`/complaints/${complaint.id}/notes`, operator, { text: "Any news?" }, { text: badText }],
      [`/complaints/${complaint.id}/read`, supervisor, complaint, { updatedAt: badChoice }],
      ["/corrections", operator, { ...LEAVE, date: "2026-03-20" }, { date: badChoice, lastDate: badOptional, kind: badChoice, reason: badText }],
      ["/corrections", supervisor, { ...WORKED, userId: operator.id }, { periods: badPeriods, userId: fc.oneof(fc.integer(), containers) }],
      [`/corrections/${correction.id}/status`, supervisor, { status: "APPROVED" }, { status: badChoice, remark: badText, expectedSteps: fc.oneof(anyText, containers) }],
    ].map(([path, { token }, valid, bad]) => ({ path, token, valid, bad }));

    const tables = await server.db.read.introspection.getTables();
    const snapshot = () => Promise.all(tables.map(({ name }) => rowsOf(server.db, name)));
    const before = await snapshot();
    await fc.assert(define({ server, posts, operator, supervisor }), { seed: 8, numRuns });
    assert.deepEqual(await snapshot(), before);
  }

  test("in some fields of a valid body is refused, naming just those", (t) =>
    changesNothing(t, 600, ({ server, posts }) => {
      const spoiled = posts.map((post) =>
        fc.tuple(
          fc.constant(post),
          fc.record(post.bad, { requiredKeys: [] }).filter((bad) => Object.keys(bad).length > 0),
        ),
      );
      return fc.asyncProperty(fc.oneof(...spoiled), async ([{ path, token, valid }, bad]) => {
        const request = server.call("POST", path, { token, body: { ...valid, ...bad } });
        const { fields } = await refused(request, "INVALID_INPUT");
        assert.deepEqual(Object.keys(fields).sort(), Object.keys(bad).sort());
      });
    }));

  test("as a whole body is refused", (t) =>
    changesNothing(t, 300, ({ server, posts }) => {
      const body = fc.oneof(fc.json(), anyText, fc.uint8Array(), fc.constant("[".repeat(3e4)));
      const type = fc.constantFrom("application/json", "application/json", "text/plain", "a;b/");
      return fc.asyncProperty(fc.constantFrom(...posts), body, type, async (post, raw, type) => {
        const options = { token: post.token, raw, headers: { "content-type": type } };
        await refused(server.call("POST", post.path, options), "INVALID_INPUT");
      });
    }));

  test("in a query or a cursor gets an answer or names its parameter", (t) =>
    changesNothing(t, 600, ({ server, operator, supervisor }) => {
      const day = fc.constantFrom("1000-01-01", "8999-12-31", "0000-00-00", "2026-03-02");
      const forgedCursor = fc
        .tuple(
          day,
          fc.oneof(fc.maxSafeInteger(), fc.nat(), fc.double()),
          fc.constantFrom("0".repeat(32), "\0"),
        )
        .map(([to, createdAt, id]) => writeCursor(to, { createdAt, id }));
      const zone = fc.constantFrom("Africa/Monrovia", "etc/gmt-14", "+05:30", "Etc/Unknown");
      const value = fc.oneof(
        anyText,
        day,
        day.map((text) => text.slice(0, 7)),
        forgedCursor,
        zone,
      );
      const reads = Object.entries(QUERIES).map(([path, names]) => {
        const name = fc.oneof(
          { arbitrary: fc.constantFrom(...names), weight: 5 },
          { arbitrary: anyText, weight: 1 },
        );
        return fc.tuple(fc.constant(path), fc.array(fc.tuple(name, value), { maxLength: 3 }));
      });
      const person = fc.constantFrom(operator, supervisor);
      return fc.asyncProperty(person, fc.oneof(...reads), async ({ token }, [path, query]) => {
        const { status, body } = await server.call("GET", `${path}?${new URLSearchParams(query)}`, {
          token,
        });
        const isNamed = status === 400 && body.fields;
        assert.ok([200, 403, 404].includes(status) || isNamed, JSON.stringify(body));
      });
    }));

  test("in a path gets one of the API's own errors", (t) =>
    changesNothing(t, 400, ({ server, supervisor: { token } }) => {
      const id = fc.oneof(
        anyText.map(encodeURIComponent),
        overlong,
        fc.constantFrom("%", "%c0%00"),
      );
      const route = fc.constantFrom(
        ["GET", "/complaints/x", ""],
        ["POST", "/complaints/x", "/status", { status: "IN_PROGRESS" }],
        ["POST", "/complaints/x", "/notes", { text: "x" }],
        ["POST", "/complaints/x", "/read", { updatedAt: "2026-03-02T08:00:00Z" }],
        ["POST", "/corrections/x", "/status", { status: "APPROVED" }],
        ["GET", "/attendance/days/x", ""],
        ["GET", "/photos/x", ""],
        ["GET", "/submissions/x%00", ""],
        ["GET", "/x", ""],
        ["DELETE", "/me", ""],
      );
      return fc.asyncProperty(route, id, async ([method, start, end, body], text) => {
        const answer = await server.call(method, start + text + end, { token, body });
        assert.ok(
          ["NOT_FOUND", "INVALID_INPUT"].includes(answer.body.code),
          JSON.stringify(answer.body),
        );
        assert.equal(answer.status, ERROR_STATUS[answer.body.code]);
      });
    }));
});
