import assert from "node:assert/strict";
import { test } from "node:test";
import { shiftDay } from "#rules";
import { lockMonth } from "../sites/lockedMonths.js";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setSite } from "../testing/people.js";
import { rowsOf } from "../testing/server.js";
import { closeDueDays } from "./closing.js";
import { assertHas, january, startWorkplace } from "./testing/workplace.js";

describeOnEachDatabase("A day without a shift", (backend) => {
  const start = (t, time, site) => startWorkplace(t, backend, time, { site });

  test("closes by the clock, and the job then changes no answer", async (t) => {
    const place = await start(t, "13 08:30", { closingTime: "18:00" });
    const { server, operator, expectToday } = place;
    const [finished, absent] = [await place.addOperator(), await place.addOperator()];
    const { checkIn } = await place.checkIn("13 08:30");
    await place.checkIn("13 08:30", finished);
    const { checkOut } = await place.checkOut("13 17:59:59.999", finished);
    assert.equal(await closeDueDays(server.db), 0);

    place.at("13 18:00");
    const closed = { state: "CLOSED", closedAt: place.iso("13 18:00") };
    for (const written of [2, 0]) {
      await expectToday({ ...closed, checkIn, checkOut: null, missedCheckOut: january(13) });
      await expectToday({ ...closed, checkOut }, finished);
      await expectToday({ ...closed, checkIn: null }, absent);
      await refused(server.checkOut(operator), "WRONG_STATE");
      await refused(server.checkIn(absent), "WRONG_STATE");
      assert.equal(await closeDueDays(server.db), written);
    }
    assert.equal((await rowsOf(server.db, "attendanceDays")).length, 2);

    place.at("14 00:00");
    await expectToday({ date: january(14), state: "NOT_STARTED", missedCheckOut: january(13) });
    await expectToday({ missedCheckOut: null }, finished);
    await expectToday({ missedCheckOut: null }, absent);
  });

  test("holds a night's work where the site closes in the morning", async (t) => {
    const place = await start(t, "13 22:00", { closingTime: "07:00" });
    await place.checkIn("13 22:00");
    await place.checkOut("14 06:00");
    const nextDayAt = place.iso("14 07:00");
    await place.expectToday({ date: january(13), state: "COMPLETED", nextDayAt });
  });

  test("is closed once by two jobs that catch up after downtime", async (t) => {
    const { server, at, iso, checkIn } = await start(t, "13 08:00");
    await checkIn("13 08:00");
    const [first] = await rowsOf(server.db, "attendanceDays");
    const older = Array.from({ length: 1100 }, (_, n) => ({
      ...first,
      date: shiftDay(first.date, -n - 1),
    }));
    await server.db.write((tx) => tx.insertInto("attendanceDays").values(older).execute());

    at("30 08:00");
    const counts = await Promise.all([closeDueDays(server.db), closeDueDays(server.serverDb)]);
    assert.equal(counts[0] + counts[1], 1101);
    const closings = (await rowsOf(server.db, "attendanceDays")).map((row) => row.closedAt);
    assert.deepEqual(new Set(closings), new Set([Date.parse(iso("13 23:59"))]));
  });

  for (const [change, hours, nextDay] of [
    ["an earlier closing", { closingTime: "12:00" }, "14 00:00"],
    ["night hours", { closingTime: "11:30" }, "14 11:30"],
    ["a zone a day ahead", { timeZone: "Pacific/Kiritimati" }, "13 23:59"],
    ["a zone a day behind", { timeZone: "Etc/GMT+12" }, "14 12:00"],
  ]) {
    test(`that has begun outlasts a change to ${change}, and is not repeated`, async (t) => {
      const place = await start(t, "13 11:00", { timeZone: "UTC" });
      const { server, operator } = place;
      const begun = await place.checkIn("13 11:00");
      await setSite(server.db, hours);
      await place.expectToday({ ...begun, nextDayAt: place.iso(nextDay) });
      assertHas(await place.checkOut("13 20:00"), { state: "COMPLETED" });

      t.mock.timers.setTime(Date.parse(place.iso(nextDay)) - 1);
      assert.equal((await refused(server.checkIn(operator), "WRONG_STATE")).day.id, begun.id);
      assertHas(await place.checkIn(nextDay), { date: january(14) });
    });
  }
});

describeOnEachDatabase("An early closing", (backend) => {
  test("holds for one site, and is undone until the closing time", async (t) => {
    const place = await startWorkplace(t, backend, "13 08:00");
    const { server, operator, addOperator, expectToday, closeSite, reopenSite } = place;
    const [absent, elsewhere] = [await addOperator(), await addOperator({ site: "Depot" })];
    await place.checkIn("13 08:00");
    await place.checkIn("13 08:00", elsewhere);

    assert.deepEqual(await closeSite(), [january(13)]);
    place.at("13 09:00");
    assert.deepEqual(await closeSite(), []);
    for (const person of [operator, absent, await addOperator()]) {
      await expectToday({ state: "CLOSED", closedAt: place.iso("13 08:00") }, person);
    }
    await expectToday({ state: "IN_PROGRESS" }, elsewhere);
    await refused(server.checkOut(operator), "WRONG_STATE");

    assert.deepEqual(await reopenSite(), [january(13)]);
    assert.deepEqual(await reopenSite(), []);
    await expectToday({ state: "IN_PROGRESS", closedAt: null });
    await expectToday({ state: "NOT_STARTED", closedAt: null }, absent);

    await closeSite();
    place.at("13 23:59");
    await closeDueDays(server.db);
    assert.deepEqual(await reopenSite(), []);
    await expectToday({ closedAt: place.iso("13 09:00") });
    place.at("14 00:00");
    await expectToday({ state: "NOT_STARTED", missedCheckOut: january(13) });
  });

  test("ends a night shift, which stays current for four hours, and spares the next", async (t) => {
    const shift = "22:00-06:00";
    const place = await startWorkplace(t, backend, "13 22:00", { shift });
    const people = [place.operator, await place.addOperator({ shift })];
    await place.checkIn("13 22:00");
    place.at("14 05:00");
    await place.closeSite();
    for (const person of people) {
      const nextDayAt = place.iso("14 09:00");
      await place.expectToday({ date: january(13), state: "CLOSED", nextDayAt }, person);
    }

    place.at("14 10:00");
    await place.expectToday({ date: january(14), state: "NOT_STARTED" });
    await place.reopenSite();
    assertHas(await place.checkOut("14 10:00"), { date: january(13) });
  });

  test("spares a shift of tomorrow that has not begun", async (t) => {
    const place = await startWorkplace(t, backend, "13 22:00", { shift: "00:30-08:30" });
    assert.deepEqual(await place.closeSite(), [january(13)]);
    assertHas(await place.checkIn("13 23:50"), { date: january(14) });
    assert.deepEqual(await place.closeSite(), [january(14)]);
  });

  test("stands for a day that another has followed, and in a locked month", async (t) => {
    const place = await startWorkplace(t, backend, "13 22:00", { shift: "22:00-06:00" });
    await place.checkIn("13 22:00");
    await place.closeSite();
    await place.checkIn("14 08:00");
    await place.reopenSite();
    await place.checkOut("14 09:00");
    await place.expectDay(13, { state: "CLOSED", mark: "UNSETTLED" });

    await place.closeSite();
    await place.server.db.write((tx) => lockMonth(tx, "2027-01"));
    await assert.rejects(place.reopenSite(), /2027-01 is locked/);
    assert.equal((await accepted(place.server.today(place.operator))).state, "CLOSED");
  });
});
