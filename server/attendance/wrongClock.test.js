import assert from "node:assert/strict";
import { test } from "node:test";
import { startSession } from "../auth/sessions.js";
import { lockMonth } from "../sites/lockedMonths.js";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { closeDueDays } from "./closing.js";
import { findRecordedDates } from "./records.js";
import { assertHas, january, startWorkplace } from "./testing/workplace.js";

const VOID = { kind: "NOT_WORKED", reason: "The server's clock was wrong" };

describeOnEachDatabase("Once a wrong clock is put right", (backend) => {
  const start = (t, time, details) => startWorkplace(t, backend, time, details);

  for (const wrongTime of ["14 01:30", "2028-01-13 20:00"]) {
    test(`the days that it closed at ${wrongTime} are open, and can close early`, async (t) => {
      const place = await start(t, "13 12:00");
      const other = await place.addOperator();
      await place.checkIn("13 12:00");
      await place.checkIn("13 12:00", other);
      place.at(wrongTime);
      assert.equal(await closeDueDays(place.server.db), 2);

      place.at("13 20:00");
      await place.expectToday({ state: "IN_PROGRESS", closedAt: null, missedCheckOut: null });
      await place.expectDay(13, { mark: "AT_WORK" });
      assertHas(await place.checkOut("13 20:00"), { state: "COMPLETED" });
      await place.closeSite();
      await place.expectToday({ state: "CLOSED", closedAt: place.iso("13 20:00") }, other);
    });
  }

  test("an early closing that it dated ahead does not hold, and can be undone", async (t) => {
    const place = await start(t, "13 08:00");
    place.at("14 10:00");
    await place.closeSite();
    await place.checkIn("13 10:00");
    assert.deepEqual(await place.reopenSite(), [january(14)]);
    assertHas(await place.checkIn("14 11:00"), { date: january(14) });
  });

  test("a check-out does not precede its check-in, and the day can be corrected", async (t) => {
    const place = await start(t, "13 08:00");
    const { server, supervisor, operator } = place;
    const { checkIn } = await place.checkIn("13 13:30");
    const { checkOut } = await place.checkOut("13 12:00");
    assert.equal(checkOut.at, checkIn.at);

    const periods = [{ from: "2027-01-13T08:00", to: "2027-01-13T12:00" }];
    const entry = { ...VOID, kind: "WORKED", periods, date: january(13), userId: operator.id };
    await accepted(server.correct(supervisor, entry));
    await place.expectDay(13, { minutesWorked: 240 });
  });

  for (const date of [january(14), "2028-01-13"]) {
    test(`a day that it recorded as ${date} blocks nothing, and can be corrected`, async (t) => {
      const place = await start(t, "13 08:00");
      const { server, supervisor, operator } = place;
      place.at(`${date} 08:00`);
      const token = await server.db.write((tx) => startSession(tx, operator.id));
      await accepted(server.checkIn({ token }));

      place.at("13 08:01");
      await place.expectToday({ date: january(13), state: "NOT_STARTED" });
      await refused(server.checkOut(operator), "WRONG_STATE");
      await place.checkIn("13 08:01");
      await place.checkOut("13 17:00");
      const recorded = await findRecordedDates(server.db.read, [operator.id, supervisor.id]);
      assert.deepEqual([...recorded], [[operator.id, { first: january(13), last: january(13) }]]);

      assertHas(await accepted(server.day(operator, date)), { mark: "AT_WORK" });
      await accepted(server.correct(supervisor, { ...VOID, date, userId: operator.id }));
      assertHas(await accepted(server.day(operator, date)), { mark: null, corrected: true });
    });
  }

  test("a locked month has taken no punch while it ran behind", async (t) => {
    const { server, operator } = await start(t, "13 08:00");
    await server.db.write((tx) => lockMonth(tx, "2027-01"));
    await refused(server.checkIn(operator), "MONTH_LOCKED");
  });
});
