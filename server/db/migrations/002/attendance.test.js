import assert from "node:assert/strict";
import { test } from "node:test";
import { recordedDayPages } from "../../../attendance/records.js";
import { findCurrentDay } from "../../../attendance/currentDay.js";
import { readJpeg } from "../../../photos/store.js";
import { describeOnEachDatabase } from "../../../testing/databases.js";
import { freezeClock, settingsFrom } from "../../../testing/server.js";
import { migrate } from "../../migrate.js";
import { connect } from "../../open.js";
import { createSqliteFile } from "../../sqlite.js";

const instant = (time) => Date.parse(`2026-03-${time}Z`);

const punchAt = (time, photoRef, changes) => ({
  at: instant(time),
  lat: 12.9716,
  lng: -77.5946,
  accuracyM: 12.5,
  address: "கேட் 2",
  mocked: false,
  photoRef,
  distanceM: null,
  place: null,
  ...changes,
});

const dayOf = (day, closedAt, checkIn, checkOut) => ({
  userId: "present",
  date: `2026-03-${day}`,
  siteId: "plant",
  timeZone: "UTC",
  closesAt: instant(`${day}T23:59`),
  closedAt: instant(closedAt),
  checkIn,
  checkOut,
});

const RECORDS = [
  dayOf(
    "01",
    "01T23:59",
    punchAt("01T08:00:01.234", "a"),
    punchAt("01T17:00", "b", { lat: 0, address: null, mocked: true }),
  ),
  dayOf("02", "02T09:00", punchAt("02T08:00", "c"), null),
];

const oldColumns = (kind, punch) =>
  punch && {
    [`${kind}At`]: punch.at,
    [`${kind}Lat`]: punch.lat,
    [`${kind}Lng`]: punch.lng,
    [`${kind}AccuracyM`]: punch.accuracyM,
    [`${kind}Address`]: punch.address,
    [`${kind}Mocked`]: Number(punch.mocked),
    [`${kind}PhotoId`]: punch.photoRef,
  };

async function fillFormat1(tx) {
  const insert = (table, row) => tx.insertInto(table).values(row).execute();
  await insert("sites", {
    ...{ id: "plant", name: "Plant", nameKey: "plant", timeZone: "UTC", closingTime: "23:59" },
    ...{ closedEarlyOn: "2026-03-02", closedEarlyAt: instant("02T09:00") },
  });
  for (const id of ["present", "absent"]) {
    await insert("users", {
      ...{ id, employeeCode: id, codeKey: id, name: id, role: "operator" },
      ...{ department: "Assembly", siteId: "plant", passwordHash: "" },
    });
  }
  for (const id of "abc") {
    await insert("photos", { id, userId: "present", createdAt: 0, jpeg: Buffer.from(id) });
  }
  for (const { checkIn, checkOut, ...day } of RECORDS) {
    const punches = { ...oldColumns("checkIn", checkIn), ...oldColumns("checkOut", checkOut) };
    await insert("attendanceDays", { ...day, ...punches });
  }
}

describeOnEachDatabase("Upgrading attendance", (backend) => {
  test("keeps every day, punch and photo, and a site's early closing", async (t) => {
    freezeClock(t, "2026-03-02T10:00Z");
    const settings = settingsFrom(await backend.newDatabase(t));
    if (backend.dialect === "sqlite") createSqliteFile(settings);
    const db = await connect(settings);
    try {
      await migrate(db, { upTo: 1 });
      await db.reshape(fillFormat1);
      await migrate(db);

      const pages = recordedDayPages(db.read, { from: "2026-03-01", to: "2026-03-02" });
      assert.deepEqual((await pages.next()).value, RECORDS);
      assert.deepEqual(await readJpeg(db.read, "b"), Buffer.from("b"));
      const { state, closedAt } = await findCurrentDay(db.read, "absent", Date.now());
      assert.deepEqual([state, closedAt], ["CLOSED", instant("02T09:00")]);
    } finally {
      await db.close();
    }
  });
});
