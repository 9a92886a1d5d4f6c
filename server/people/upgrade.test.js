import assert from "node:assert/strict";
import { test } from "node:test";
import { findAccount } from "../auth/accounts.js";
import { migrate } from "../db/migrate.js";
import { connect } from "../db/open.js";
import { createSqliteFile } from "../db/sqlite.js";
import { readSpells } from "../postings/store.js";
import { ALWAYS } from "../postings/stretches.js";
import { readTimeline } from "../postings/timeline.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { freezeClock, settingsFrom } from "../testing/server.js";

const site = (id, timeZone, closingTime) => ({ id, name: id, nameKey: id, timeZone, closingTime });

const user = (id, details) => ({
  ...{ id, employeeCode: id, codeKey: id, name: id, role: "operator", active: 1 },
  ...{ department: "Crane", siteId: "yard", passwordHash: "hash", ...details },
});

const day = (userId, date, siteId = "yard") => ({
  ...{ userId, date, siteId, timeZone: "UTC", closesAt: 2, closedAt: 2, checkInAt: 1 },
  ...{ checkInLat: 1, checkInLng: 1, checkInAccuracyM: 1, checkInMocked: 0, checkInPhotoId: "p" },
});

const FORMAT_1_ROWS = {
  sites: [site("yard", "Asia/Kolkata", "23:59"), site("nights", "Asia/Kolkata", "07:00")],
  users: [
    user("moved"),
    user("promoted", { role: "supervisor" }),
    user("left", { active: 0 }),
    user("never", { active: 0 }),
    user("night", { siteId: "nights" }),
    user("१२"),
  ],
  photos: [{ id: "p", userId: "moved", createdAt: 1, jpeg: Buffer.from("jpeg") }],
  attendanceDays: [
    day("moved", "2026-02-02", "nights"),
    day("moved", "2026-02-03", "nights"),
    day("moved", "2026-02-09"),
    day("promoted", "2026-02-05"),
    day("left", "2026-01-10"),
    day("left", "2026-01-20"),
  ],
};

describeOnEachDatabase("people of release 1.0.0", (backend) => {
  test("are employed and posted where their days were recorded", async (t) => {
    // 03:30 on 2 March in Kolkata, where the night site is still in the 1st.
    freezeClock(t, "2026-03-01T22:00:00Z");
    const settings = settingsFrom(await backend.newDatabase(t));
    if (!settings.databaseUrl) createSqliteFile(settings);
    const db = await connect(settings);
    t.after(() => db.close());
    await migrate(db, { upTo: 1 });
    await db.reshape(async (tx) => {
      for (const [table, rows] of Object.entries(FORMAT_1_ROWS))
        await tx.insertInto(table).values(rows).execute();
    });
    await migrate(db);

    const ids = FORMAT_1_ROWS.users.map(({ id }) => id);
    const since = (from) => [{ from, to: ALWAYS.to }];
    assert.deepEqual(Object.fromEntries(await readSpells(db.read, ids)), {
      moved: since("2026-02-02"),
      promoted: since("2026-02-05"),
      left: [{ from: "2026-01-10", to: "2026-01-20" }],
      never: [],
      night: since("2026-03-01"),
      "१२": since("2026-03-02"),
    });

    const moved = await readTimeline(db.read, "moved", ALWAYS);
    const [before, { site: now, ...after }] = ["2026-02-03", "2026-02-09"].map((date) =>
      moved.postingOn(date),
    );
    assert.deepEqual([before.site.name, now.name], ["nights", "yard"]);
    assert.deepEqual(after, { department: "Crane", shift: null, grace: 10, weeklyOff: null });

    const promoted = await readTimeline(db.read, "promoted", ALWAYS);
    assert.deepEqual(
      [promoted.employedOn("2026-02-05"), promoted.employedOn("2026-02-06")],
      [true, false],
    );
    const { id, passwordIsTemporary } = await findAccount(db.read, "12");
    assert.deepEqual([id, passwordIsTemporary], ["१२", 0]);
  });
});
