import assert from "node:assert/strict";
import { test } from "node:test";
import { shiftDay } from "#rules";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { findSite, setSite } from "../testing/people.js";
import { freezeClock, rowsOf, startServer } from "../testing/server.js";
import { closeDueDays, closeSiteDay, reopenSiteDay } from "./closing.js";
import { isCheckedIn } from "./days.js";

describeOnEachDatabase("The workday", (backend) => {
  async function start(t, now, hours) {
    const setClock = freezeClock(t, now);
    const server = await startServer(t, backend);
    await setSite(server.db, hours);
    const operator = await server.addPerson();
    return {
      server,
      setClock,
      operator,
      onSite: (action) => server.db.write(async (tx) => action(tx, await findSite(tx))),
      async expectToday(expected, person = operator) {
        const day = await accepted(server.today(person));
        assert.deepEqual(day, { ...day, ...expected });
      },
    };
  }

  test("closes by the clock, and the job then changes no answer", async (t) => {
    const hours = { timeZone: "Asia/Kolkata", closingTime: "18:00" };
    const { server, setClock, operator, expectToday } = await start(t, "2026-03-02T03:00Z", hours);
    const [finished, absent] = [await server.addPerson(), await server.addPerson()];
    const { checkIn } = await accepted(server.checkIn(operator));
    await accepted(server.checkIn(finished));
    setClock("2026-03-02T12:29:59.999Z");
    const { checkOut } = await accepted(server.checkOut(finished));
    assert.equal(await closeDueDays(server.db), 0);
    assert.equal(await isCheckedIn(server.db.read, operator.id), true);

    setClock("2026-03-02T12:30:00Z");
    const closed = { state: "CLOSED", closedAt: "2026-03-02T12:30:00.000Z" };
    assert.equal(await isCheckedIn(server.db.read, operator.id), false);
    for (const written of [2, 0]) {
      await expectToday({ ...closed, checkIn, checkOut: null });
      await expectToday({ ...closed, checkOut }, finished);
      await expectToday({ ...closed, checkIn: null }, absent);
      await refused(server.checkOut(operator), "WRONG_STATE");
      await refused(server.checkIn(absent), "WRONG_STATE");
      assert.equal(await closeDueDays(server.db), written);
    }
    assert.equal((await rowsOf(server.db, "attendanceDays")).length, 2);

    setClock("2026-03-02T18:30:00Z");
    await expectToday({ date: "2026-03-03", state: "NOT_STARTED", missedCheckOut: "2026-03-02" });
    await expectToday({ missedCheckOut: null }, finished);
    await expectToday({ missedCheckOut: null }, absent);
    setClock("2026-03-03T18:30:00Z");
    await expectToday({ missedCheckOut: null });
  });

  test("holds a night shift as one day", async (t) => {
    const hours = { closingTime: "07:00" };
    const { server, setClock, operator, expectToday } = await start(t, "2026-03-02T22:00Z", hours);
    const late = await server.addPerson();
    await accepted(server.checkIn(operator));
    await accepted(server.checkIn(late));
    setClock("2026-03-03T06:00Z");
    await accepted(server.checkOut(operator));
    await expectToday({ date: "2026-03-02", state: "COMPLETED" });

    setClock("2026-03-03T07:00Z");
    const { day } = await refused(server.checkOut(late), "WRONG_STATE");
    assert.deepEqual([day.date, day.missedCheckOut], ["2026-03-03", "2026-03-02"]);
    assert.equal((await accepted(server.checkIn(late))).missedCheckOut, "2026-03-02");
  });

  test("is closed once by two jobs that catch up after downtime", async (t) => {
    const { server, setClock, operator } = await start(t, "2026-03-02T08:00Z");
    await accepted(server.checkIn(operator));
    const [first] = await rowsOf(server.db, "attendanceDays");
    const older = Array.from({ length: 1100 }, (_, n) => ({
      ...first,
      date: shiftDay(first.date, -n - 1),
    }));
    await server.db.write((tx) => tx.insertInto("attendanceDays").values(older).execute());

    setClock("2026-03-20T08:00Z");
    const counts = await Promise.all([closeDueDays(server.db), closeDueDays(server.serverDb)]);
    assert.equal(counts[0] + counts[1], 1101);
    const closings = (await rowsOf(server.db, "attendanceDays")).map((row) => row.closedAt);
    assert.deepEqual(new Set(closings), new Set([Date.parse("2026-03-02T23:59Z")]));
  });

  test("closes early for one site, and reopens until its closing time", async (t) => {
    const { server, setClock, operator, onSite, expectToday } = await start(t, "2026-03-02T08:00Z");
    const [absent, elsewhere] = [
      await server.addPerson(),
      await server.addPerson({ site: "Depot" }),
    ];
    await accepted(server.checkIn(operator));
    await accepted(server.checkIn(elsewhere));

    assert.deepEqual(await onSite(closeSiteDay), { date: "2026-03-02", changed: true });
    setClock("2026-03-02T09:00Z");
    assert.equal((await onSite(closeSiteDay)).changed, false);
    for (const person of [operator, absent, await server.addPerson()]) {
      await expectToday({ state: "CLOSED", closedAt: "2026-03-02T08:00:00.000Z" }, person);
    }
    await expectToday({ state: "IN_PROGRESS" }, elsewhere);
    await refused(server.checkOut(operator), "WRONG_STATE");

    assert.equal((await onSite(reopenSiteDay)).changed, true);
    assert.equal((await onSite(reopenSiteDay)).changed, false);
    await expectToday({ state: "IN_PROGRESS", closedAt: null });
    await expectToday({ state: "NOT_STARTED", closedAt: null }, absent);

    await onSite(closeSiteDay);
    setClock("2026-03-02T23:59Z");
    await closeDueDays(server.db);
    await assert.rejects(onSite(reopenSiteDay), /cannot be reopened/);
    await expectToday({ closedAt: "2026-03-02T09:00:00.000Z" });
    setClock("2026-03-03T00:00Z");
    await expectToday({ state: "NOT_STARTED", missedCheckOut: "2026-03-02" });
  });

  for (const [change, hours, nextDayAt, nextDate] of [
    ["an earlier closing", { closingTime: "12:00" }, "2026-03-03T00:00", "2026-03-03"],
    ["night hours", { closingTime: "11:30" }, "2026-03-03T11:30", "2026-03-03"],
    ["a zone a day ahead", { timeZone: "Pacific/Kiritimati" }, "2026-03-02T23:59", "2026-03-03"],
    ["a zone a day behind", { timeZone: "Etc/GMT+12" }, "2026-03-03T12:00", "2026-03-03"],
  ]) {
    test(`that has begun outlasts a change to ${change}, and is not repeated`, async (t) => {
      const { server, setClock, operator, expectToday } = await start(t, "2026-03-02T11:00Z");
      const begun = await accepted(server.checkIn(operator));
      await setSite(server.db, hours);
      await expectToday({ ...begun, nextDayAt: `${nextDayAt}:00.000Z` });
      setClock("2026-03-02T20:00Z");
      assert.equal((await accepted(server.checkOut(operator))).state, "COMPLETED");

      t.mock.timers.setTime(Date.parse(`${nextDayAt}Z`) - 1);
      assert.equal((await refused(server.checkIn(operator), "WRONG_STATE")).day.id, begun.id);
      setClock(`${nextDayAt}Z`);
      assert.equal((await accepted(server.checkIn(operator))).date, nextDate);
    });
  }

  test("recorded under a clock set years ahead blocks nobody", async (t) => {
    const { server, setClock, operator, expectToday } = await start(t, "2036-03-02T08:00Z");
    await accepted(server.checkIn(operator));
    setClock("2026-03-02T08:00Z");
    await expectToday({ date: "2026-03-02", state: "NOT_STARTED" });
    assert.equal(await isCheckedIn(server.db.read, operator.id), false);
  });
});
