import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setHoliday, setPosting, setSite } from "../testing/people.js";
import { assertHas, january, startWorkplace } from "./testing/workplace.js";

const DAY_SHIFT = "08:00-17:00";
const NIGHT_SHIFT = "22:00-06:00";

describeOnEachDatabase("A day with a shift", (backend) => {
  const start = (t, time, details) => startWorkplace(t, backend, time, details);

  test("that ends next morning leaves the next date's untouched", async (t) => {
    const place = await start(t, "13 18:30", { shift: "18:00-07:00" });
    await setPosting(place.server.db, place.operator, january(14), { shift: "14:00-20:00" });
    assertHas(await place.checkIn("13 18:30"), { closesAt: place.iso("14 10:00") });
    assertHas(await place.checkOut("14 07:10"), { date: january(13), state: "COMPLETED" });
    await place.expectToday({ date: january(13), nextDayAt: place.iso("14 10:00") });
    await place.expectDay(13, { mark: "PRESENT", minutesWorked: 760, lateMinutes: 30 });
    await place.expectDay(14, { state: "NOT_STARTED", periods: [], minutesWorked: 0 });
    assertHas(await place.checkIn("14 14:00"), { date: january(14), shift: "14:00-20:00" });
  });

  test("runs on past midnight, and is followed by a new one", async (t) => {
    const { checkIn, checkOut, expectDay } = await start(t, "13 08:00", { shift: DAY_SHIFT });
    await checkIn("13 08:00");
    await checkOut("14 01:30");
    await expectDay(13, {
      periods: [{ from: "2027-01-13T08:00", to: "2027-01-14T01:30" }],
      minutesWorked: 1050,
      overtimeMinutes: 510,
    });
    assertHas(await checkIn("14 08:00"), { date: january(14), missedCheckOut: null });
  });

  test("earns no overtime for an early arrival", async (t) => {
    const { checkIn, checkOut, expectDay } = await start(t, "13 07:45", { shift: DAY_SHIFT });
    await checkIn("13 07:45");
    await checkOut("13 17:00");
    await expectDay(13, { minutesWorked: 555, lateMinutes: 0, overtimeMinutes: 0 });
  });

  test("left without a check-out is unsettled, and the next takes the check-in", async (t) => {
    const { checkIn, expectDay, iso } = await start(t, "13 08:00", { shift: DAY_SHIFT });
    await checkIn("13 08:00");
    await expectDay(13, { mark: "AT_WORK", minutesWorked: null });
    assertHas(await checkIn("14 07:15"), {
      date: january(14),
      missedCheckOut: january(13),
      missedCheckIn: { at: iso("13 08:00"), localAt: "2027-01-13T08:00" },
    });
    await expectDay(13, { mark: "UNSETTLED", minutesWorked: null });
  });

  test("takes a night worker who is called in on Monday, and not as late", async (t) => {
    const posting = { shift: NIGHT_SHIFT, weeklyOff: ["Sun"] };
    const { checkIn, checkOut, expectDay } = await start(t, "11 08:00", posting);
    await checkIn("11 08:00");
    await checkOut("11 17:00");
    await expectDay(11, { mark: "PRESENT", minutesWorked: 540, lateMinutes: 0 });
    await expectDay(10, { mark: "OFF" });
  });

  test("drops the seconds, and counts overtime whole once past the grace", async (t) => {
    const posting = { shift: DAY_SHIFT, grace: 15 };
    const { checkIn, checkOut, expectDay } = await start(t, "13 08:00", posting);
    await checkIn("13 08:00");
    await checkOut("13 17:15:40");
    await checkIn("14 08:00:50");
    await checkOut("14 17:16");
    await expectDay(13, { minutesWorked: 555, overtimeMinutes: 0 });
    await expectDay(14, { minutesWorked: 556, overtimeMinutes: 16 });
  });

  test("counts real minutes across a clock change", async (t) => {
    const details = { shift: NIGHT_SHIFT, site: { timeZone: "America/New_York" } };
    const { server, operator, checkIn, checkOut } = await start(t, "2027-03-13 22:00", details);
    await checkIn("2027-03-13 22:00");
    const day = await checkOut("2027-03-14 06:00");
    assert.deepEqual([day.checkOut.localAt, day.localNow], Array(2).fill("2027-03-14T06:00"));
    const counts = { minutesWorked: 420, lateMinutes: 0, overtimeMinutes: 0 };
    assertHas(await accepted(server.day(operator, day.date)), counts);
  });

  test("closes ten hours after its end, or in time for the next, but not too soon", async (t) => {
    const { server, addOperator, expectToday } = await start(t, "13 23:00");
    for (const [next, localClosesAt] of [
      [NIGHT_SHIFT, "2027-01-14T16:00"],
      [null, "2027-01-14T16:00"],
      ["14:00-22:00", "2027-01-14T10:00"],
      ["06:00-14:00", "2027-01-14T08:00"],
    ]) {
      const person = await addOperator({ shift: NIGHT_SHIFT });
      await setPosting(server.db, person, january(14), { shift: next });
      await expectToday({ date: january(13), localClosesAt }, person);
    }
  });

  test("is current from four hours before it until an hour after", async (t) => {
    const place = await start(t, "13 12:00", { shift: NIGHT_SHIFT });
    const early = await place.addOperator({ shift: "01:00-09:00" });
    const expect = (day, next, person) =>
      place.expectToday({ date: january(day), nextDayAt: place.iso(next) }, person);
    await expect(13, "14 07:00");
    await expect(13, "13 21:00", early);
    place.at("13 21:00");
    await expect(14, "14 21:00", early);

    await place.checkIn("13 22:00");
    await expect(13, "14 16:00");
    await place.checkOut("14 06:30");
    await expect(13, "14 10:30");
    place.at("14 10:30");
    await expect(14, "15 07:00");
  });

  test("that overlaps the next gives way when the next start is nearer", async (t) => {
    const place = await start(t, "13 23:00", { shift: NIGHT_SHIFT });
    const working = await place.addOperator({ shift: NIGHT_SHIFT });
    for (const person of [place.operator, working]) {
      await setPosting(place.server.db, person, january(14), { shift: "04:00-12:00" });
    }
    await place.expectToday({ date: january(13), nextDayAt: place.iso("14 01:00") });
    await place.checkIn("13 23:00", working);
    const done = await place.checkOut("14 05:00", working);
    assertHas(done, { date: january(13), state: "COMPLETED", nextDayAt: done.now });
    assertHas(await place.checkIn("14 05:01", working), { date: january(14) });
  });
});

describeOnEachDatabase("A posting", (backend) => {
  test("counts a newcomer's month from the day that they joined", async (t) => {
    const posting = { joined: january(19), createdOn: january(19), weeklyOff: ["Sun"] };
    const { server, operator } = await startWorkplace(t, backend, "2027-02-01 09:00", posting);
    await setHoliday(server.db, january(26), { name: "Republic Day" });
    const { days, totals } = await accepted(server.month(operator, { month: "2027-01" }));
    assertHas(totals, { present: 0, absent: 10, off: 2, holiday: 1, noRecord: 0 });
    assert.deepEqual(
      days.slice(0, 19).map(({ mark }) => mark),
      [...Array(18).fill(null), "ABSENT"],
    );
    assertHas(days[25], { mark: "HOLIDAY", holiday: "Republic Day" });
  });

  test("that changes today leaves every earlier day as it was", async (t) => {
    const posting = { shift: DAY_SHIFT, weeklyOff: ["Sun"] };
    const place = await startWorkplace(t, backend, "11 08:20", posting);
    const { server, operator } = place;
    await place.checkIn("11 08:20");
    await place.checkOut("11 18:00");
    await place.checkIn("12 08:00");
    place.at("14 12:00");
    const before = await accepted(server.month(operator));

    await setSite(server.db, { name: "Dock", timeZone: "Asia/Dubai" });
    await setHoliday(server.db, january(13), { site: "Dock" });
    const changes = { site: "Dock", department: "Stores", shift: NIGHT_SHIFT };
    await setPosting(server.db, operator, january(14), { ...changes, weeklyOff: ["Mon"] });
    const after = await accepted(server.month(operator));
    assert.deepEqual(after.days.slice(0, 13), before.days.slice(0, 13));
    assertHas(after.days[13], { ...changes, timeZone: "Asia/Dubai" });

    await setSite(server.db, { timeZone: "Europe/London" });
    assert.deepEqual((await accepted(server.month(operator))).days[10], before.days[10]);
  });

  test("that is backdated recounts a day under that site, and moves no punch", async (t) => {
    const place = await startWorkplace(t, backend, "11 09:30", { shift: DAY_SHIFT });
    const { server, operator } = place;
    const { checkIn } = await place.checkIn("11 09:30");
    await place.expectDay(11, { lateMinutes: 90 });
    await setSite(server.db, { name: "Dock", timeZone: "Asia/Dubai" });
    await setPosting(server.db, operator, january(1), { site: "Dock" });
    const moved = { ...checkIn, localAt: "2027-01-11T08:00" };
    await place.expectDay(11, { site: "Dock", lateMinutes: 0, checkIn: moved });
  });

  test("takes no check-in outside the employment", async (t) => {
    const place = await startWorkplace(t, backend, "13 09:00", { joined: january(14) });
    const { message } = await refused(place.server.checkIn(place.operator), "WRONG_STATE");
    assert.match(message, /outside your employment/);
    await place.checkIn("14 09:00");
  });
});

describeOnEachDatabase("A boundary", (backend) => {
  test("fixes each punch's distance and place, and refuses none", async (t) => {
    const middle = { lat: 12, lng: 77, radiusM: 100 };
    const place = await startWorkplace(t, backend, "13 09:00", { site: middle });
    await place.expectToday({ boundary: { site: "Plant", ...middle } });
    const punched = [];
    for (const [distanceM, accuracyM, expected] of [
      [350, 10, "OUTSIDE"],
      [130, 80, "UNCERTAIN"],
      [40, 2000, "UNCERTAIN"],
      [40, 60, "INSIDE"],
      [110, 10, "UNCERTAIN"],
      [27_000, 0, "UNCERTAIN"],
    ]) {
      const person = await place.addOperator();
      const fix = { lat: 12 + distanceM / 111_195, lng: 77, accuracyM };
      const { checkIn } = await place.checkIn("13 09:00", person, fix);
      assertHas(checkIn, { distanceM, place: expected });
      punched.push([person, { checkIn, flags: expected === "OUTSIDE" ? ["OUTSIDE_SITE"] : [] }]);
    }
    await setSite(place.server.db, { lat: null, lng: null });
    for (const [person, expected] of punched) await place.expectDay(13, expected, person);
  });
});
