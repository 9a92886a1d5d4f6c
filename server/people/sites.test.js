import assert from "node:assert/strict";
import { test } from "node:test";
import { readHolidays } from "../sites/holidays.js";
import { lockMonth } from "../sites/lockedMonths.js";
import { findSite, SITE_DEFAULTS } from "../sites/sites.js";
import { accepted } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { serverTimeZone } from "../time.js";
import { markHoliday, unmarkHoliday } from "./holidayChanges.js";
import { setSite } from "./siteChanges.js";
import { asRows, importList, startPlant } from "./testing/plant.js";

describeOnEachDatabase("a site", (backend) => {
  test("changes only in what is given, and logs it", async (t) => {
    const { db, logged } = await startPlant(t, backend);
    await setSite(db, { name: " Night Yard ", timeZone: "Asia/Kolkata", at: "-12.5, 0" });
    await setSite(db, { name: "NIGHT\u00A0 yard", closesAt: "07:00", radius: "200" });
    const site = await findSite(db.read, "night yard");
    const given = {
      name: "Night Yard",
      timeZone: "Asia/Kolkata",
      closingTime: "07:00",
      lat: -12.5,
      lng: 0,
    };
    assert.deepEqual(site, { id: site.id, ...SITE_DEFAULTS, ...given });

    await setSite(db, { name: "Night Yard", at: "none", resolveDays: "3" });
    assert.deepEqual((await logged()).slice(-3), [
      "site set|Night Yard|closesAt|23:59|07:00",
      "site set|Night Yard|at|-12.5,0|",
      "site set|Night Yard|resolveDays|7|3",
    ]);
  });

  test("refuses bad settings", async (t) => {
    const { db, changesNothing } = await startPlant(t, backend);
    const positions = ["", "12.9", "91,0", "0,181", "0,0", "12,97,77,59", "1e1,2", "north,east"];
    for (const [bad, message] of [
      [{ name: " " }, /Site is required/],
      [{ timeZone: "Mars/Base" }, /"Mars\/Base" is unknown/],
      [{ timeZone: "" }, /is unknown/],
      [{ closesAt: "24:00" }, /must be HH:MM/],
      ...positions.map((at) => [{ at }, /must be a latitude and a longitude/]),
      [{ radius: "0" }, /Radius "0" must be a whole number of metres/],
      [{ resolveDays: "1.5" }, /whole number of days/],
      [{ officer: "S9" }, /Officer "S9" does not exist/],
      [{ officer: "E1" }, /does not have the supervisor role/],
    ]) {
      await changesNothing(() => setSite(db, { name: "Plant", ...bad }), message);
    }
  });

  test("that is new takes the zone that all others share, or else the server's", async (t) => {
    const { db, change } = await startPlant(t, backend);
    await setSite(db, { name: "Plant", timeZone: "Pacific/Chatham" });
    assert.equal((await change("E1", { site: "Dock" })).newSites[0].timeZone, "Pacific/Chatham");
    assert.equal((await setSite(db, { name: "Mill" })).site.timeZone, "Pacific/Chatham");
    await setSite(db, { name: "Mill", timeZone: "Asia/Kathmandu" });
    assert.equal((await setSite(db, { name: "Yard" })).site.timeZone, serverTimeZone());
  });

  test("has an officer who must be replaced before leaving", async (t) => {
    const { api, db, e1, s1, s2, change, changesNothing, listedFor } = await startPlant(t, backend);
    const officerOf = async (person) => (await accepted(api.me(person))).officerName;
    await setSite(db, { name: "Plant", officer: "S1" });
    assert.equal(await officerOf(e1), null);
    await setSite(db, { name: "Plant", officer: "s2" });
    assert.deepEqual([await officerOf(e1), await officerOf(s1)], [s2.name, null]);
    const complaint = await accepted(api.file(e1, { confidential: true }));

    const cause = /S2 is the grievance officer of Plant/;
    await changesNothing(() => change("S2", { active: false, successorCode: "S1" }), cause);
    await changesNothing(() => change("S2", { role: "operator" }), cause);
    await changesNothing(
      () => importList(db, asRows({ employeeCode: "S2", active: false })),
      cause,
    );

    const s3 = await api.addPerson({ employeeCode: "S3", role: "supervisor" });
    await setSite(db, { name: "Plant", officer: "S3" });
    assert.deepEqual(await listedFor(s3), [complaint.id]);
    await change("S2", { active: false });
  });

  test("has its own holidays beside every site's, until the month is locked", async (t) => {
    const { db, e1, changesNothing, logged } = await startPlant(t, backend);
    const { site: dock } = await setSite(db, { name: "Dock" });
    const date = "2026-01-26";
    async function names() {
      const holidayOn = await readHolidays(db.read, { from: date, to: date });
      return [holidayOn(e1.siteId, date), holidayOn(dock.id, date)];
    }
    await markHoliday(db, { date, name: "Dock Day", site: "dock" });
    assert.deepEqual(await names(), [null, "Dock Day"]);
    await changesNothing(() => unmarkHoliday(db, { date }), /only at some sites/);
    await markHoliday(db, { date, name: "Republic" });
    await markHoliday(db, { date, name: " Republic Day " });
    assert.deepEqual(await names(), ["Republic Day", "Dock Day"]);
    await changesNothing(() => unmarkHoliday(db, { date, site: "Plant" }), /at every site/);
    await unmarkHoliday(db, { date, site: "Dock" });
    assert.deepEqual(await names(), ["Republic Day", "Republic Day"]);
    assert.equal((await logged()).at(-1), "holiday remove|Dock|holiday 2026-01-26|Dock Day|");

    await changesNothing(
      () => markHoliday(db, { date: "26/01/2026", name: "" }),
      /must be a date.*\n.*required/,
    );
    await changesNothing(
      () => markHoliday(db, { date, name: "A", site: "Mill" }),
      /no site "Mill"/,
    );
    await changesNothing(() => unmarkHoliday(db, { date: "2026-01-27" }), /no such holiday/);
    await db.write((tx) => lockMonth(tx, "2026-01"));
    await changesNothing(() => unmarkHoliday(db, { date }), /2026-01 is locked/);
    await changesNothing(
      () => markHoliday(db, { date: "2026-01-31", name: "A" }),
      /2026-01 is locked/,
    );
  });
});
