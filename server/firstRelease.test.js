import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DAY_MS } from "#rules";
import { commandLine, readCsv } from "./admin/testing/oag.js";
import { accepted, DRAFT, refused } from "./testing/client.js";
import { describeOnEachDatabase } from "./testing/databases.js";
import { FIRST_BACKUP, FIRST_RELEASE, firstReleaseDatabase } from "./testing/firstRelease.js";
import { freezeClock, startServer } from "./testing/server.js";

const { now, tokens, answers, users, printed, photos } = FIRST_RELEASE;
const SAME_CLOCK = {
  NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${Date.parse(now)}`,
};

const holding = (code) => ({ token: tokens[code] });
const idOf = (code) => users.find(({ employeeCode }) => employeeCode === code).id;

/** `value` without the fields that `model` lacks, at any depth. */
function shapedLike(model, value) {
  if (!model || !value || typeof model !== "object") return value;
  if (Array.isArray(model)) return value.map((item, at) => shapedLike(model[at], item));
  return Object.fromEntries(
    Object.keys(model).map((key) => [key, shapedLike(model[key], value[key])]),
  );
}

const assertStillHas = (value, model, label) =>
  assert.deepEqual(shapedLike(model, value), model, label);

async function assertSameRecords(t, env) {
  const oag = commandLine(t, { ...env, ...SAME_CLOCK });
  const lines = ["user list --json", ...Object.keys(printed)];
  const [listed, ...exported] = await Promise.all(lines.map((line) => oag.succeeds(line)));
  assertStillHas(JSON.parse(listed.out), users);
  // Times now lose their seconds before they are subtracted.
  const inWholeMinutes = (csv) => csv.replace(",509,", ",510,");
  Object.values(printed).forEach((csv, at) =>
    assertStillHas(readCsv(exported[at].out), readCsv(inWholeMinutes(csv))),
  );
  for (const [name, hash] of Object.entries(photos)) {
    const jpeg = readFileSync(path.join(oag.cwd, "photos", name));
    assert.equal(createHash("sha256").update(jpeg).digest("base64url"), hash);
  }
}

async function upgraded(t, backend) {
  freezeClock(t, now);
  return startServer(t, backend, { env: await firstReleaseDatabase(t, backend) });
}

describeOnEachDatabase("What release 1.0.0 stored", (backend) => {
  test("gives its tokens the same answers, and exports the same records and photos", async (t) => {
    const server = await upgraded(t, backend);
    for (const { as, path: route, status, body } of answers) {
      const answer = await server.call("GET", route, holding(as));
      // A day now counts as missed as soon as it closes, rather than on the next day.
      const isMissed = body.state === "CLOSED" && body.checkIn && !body.checkOut;
      const expected = isMissed ? { ...body, missedCheckOut: body.date } : body;
      assertStillHas(answer, { status, body: expected }, `${as} ${route}`);
    }
    await assertSameRecords(t, server.env);
  });

  test("is restored whole from its backup, without the sessions", async (t) => {
    const env = await backend.newDatabase(t);
    const { err } = await commandLine(t, { ...env, ...SAME_CLOCK }).succeeds([
      "restore",
      FIRST_BACKUP,
    ]);
    assert.match(err, /Upgrading to format 2, step 1 of/);
    await assertSameRecords(t, env);
    freezeClock(t, now);
    const server = await startServer(t, backend, { env });
    await refused(server.me(holding("E1")), "SESSION_EXPIRED");
    await accepted(server.signIn({ employeeCode: "E1" }));
  });

  test("carries on: open days, early closings, throttles and keys", async (t) => {
    const server = await upgraded(t, backend);
    for (const code of ["E1", "NIGHT"]) await accepted(server.checkOut(holding(code)));
    await refused(server.checkOut(holding("CLOSED")), "WRONG_STATE");
    await refused(server.checkIn(holding("ABSENT")), "WRONG_STATE");
    await commandLine(t, { ...server.env, ...SAME_CLOCK }).succeeds("day reopen --site Depot");
    await accepted(server.checkOut(holding("CLOSED")));
    await accepted(server.checkIn(holding("ABSENT")));

    await refused(server.signIn({ employeeCode: "GUESSED" }), "TOO_MANY_ATTEMPTS");
    for (const employeeCode of ["123", "१२३"]) {
      const { user } = await accepted(server.signIn({ employeeCode }));
      assert.equal(user.id, idOf(employeeCode));
    }
    assert.equal((await accepted(server.file(holding("E1"), DRAFT, "first"))).status, "RESOLVED");
    await refused(server.file(holding("E1"), { type: "OTHER" }, "first"), "KEY_REUSED");
  });

  test("starts the new fields as documented", async (t) => {
    const server = await upgraded(t, backend);
    const me = await accepted(server.me(holding("E1")));
    assertStillHas(me, { shift: null, weeklyOff: null, passwordIsTemporary: false });

    const marksOf = async (code) => {
      const query = { month: "2026-03", userId: idOf(code) };
      const { days } = await accepted(server.month(holding("S1"), query));
      return days.slice(0, 10).map(({ mark }) => mark);
    };
    const [UNKNOWN, BLANK] = ["NO_RECORD", null];
    assert.deepEqual(await marksOf("E1"), [BLANK, "PRESENT", ...Array(7).fill(UNKNOWN), "AT_WORK"]);
    assert.deepEqual(await marksOf("LEFT"), [
      UNKNOWN,
      UNKNOWN,
      "UNSETTLED",
      ...Array(7).fill(BLANK),
    ]);
    assert.deepEqual(await marksOf("GUESSED"), [...Array(9).fill(BLANK), "EXPECTED"]);
    assert.deepEqual(await marksOf("NEVER"), Array(10).fill(BLANK));
    const moved = await accepted(server.day(holding("MOVED"), "2026-03-03"));
    assertStillHas(moved, {
      site: "Depot",
      timeZone: "UTC",
      minutesWorked: 690,
      flags: ["MOCKED"],
    });
    await accepted(server.photo(holding("S2"), moved.photoRef, { size: "small" }));

    const { items } = await accepted(server.list(holding("S1")));
    assert.equal(new Set(items.map(({ reference }) => reference)).size, 4);
    for (const { reference, createdAt, dueAt, unread } of items) {
      assert.ok(reference >= 100_000);
      assert.deepEqual([Date.parse(dueAt) - Date.parse(createdAt), unread], [7 * DAY_MS, false]);
    }
    assertStillHas(await accepted(server.inbox(holding("S1"))), {
      unreadComplaints: 0,
      overdueComplaints: 2,
    });
    assertStillHas(await accepted(server.inbox(holding("CLOSED"))), { unreadComplaints: 0 });
  });
});
