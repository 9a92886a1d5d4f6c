import assert from "node:assert/strict";
import { test } from "node:test";
import { startSession } from "../auth/sessions.js";
import { lockMonth } from "../sites/lockedMonths.js";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setPerson } from "../testing/people.js";
import { assertHas, january, startWorkplace } from "./testing/workplace.js";
import { findUnsettledDays } from "./unsettled.js";

const summaryOf = ({ items }) => items.map(({ user, day }) => [user.name, day.date, day.mark]);

describeOnEachDatabase("The month and the day", (backend) => {
  test("agree, and default to the current day's month", async (t) => {
    const posting = { shift: "22:00-06:00", weeklyOff: [], joined: january(29) };
    const place = await startWorkplace(t, backend, "30 22:00", posting);
    const { server, operator } = place;
    const first = await place.checkIn("30 22:00");
    await place.checkOut("31 06:00");
    await place.checkIn("31 22:30", operator, { mocked: true });
    const { checkIn, checkOut } = await place.checkOut("2027-02-01 06:00");

    const { days, totals, ...rest } = await accepted(server.month(operator));
    const { id, employeeCode, name, department, site } = operator;
    const user = { id, employeeCode, name, department, site };
    assert.deepEqual(rest, { user, month: "2027-01", today: january(31), locked: false });
    assertHas(totals, { present: 2, absent: 1, lateDays: 1, minutesWorked: 930 });
    assertHas(days[30], { flags: ["MOCKED"], photoRef: checkIn.photoRef });

    const earlierPhoto = { photoRef: first.checkIn.photoRef, date: january(30) };
    await place.expectDay(31, { ...days[30], user, checkIn, checkOut, earlierPhoto });
    await place.expectDay(30, { earlierPhoto: null, corrections: [], locked: false });
    await server.db.write((tx) => lockMonth(tx, "2027-01"));
    await place.expectDay(30, { locked: true });
    assertHas(await accepted(server.month(operator)), { locked: true });
  });

  test("and the photos are for the person and their present supervisor", async (t) => {
    const { server, supervisor, operator, addOperator, checkIn } = await startWorkplace(
      t,
      backend,
      "13 08:00",
    );
    const { photoRef } = (await checkIn("13 08:00")).checkIn;
    const next = await server.addPerson({ role: "supervisor" });
    const colleague = await addOperator();
    async function expectReaders(readers, strangers) {
      const query = { userId: operator.id };
      for (const read of [
        (person) => server.month(person, query),
        (person) => server.day(person, january(13), query),
        (person) => server.photo(person, photoRef),
        (person) => server.photo(person, photoRef, { size: "small" }),
      ]) {
        for (const person of readers) await accepted(read(person));
        for (const person of strangers) await refused(read(person), "NOT_FOUND");
      }
    }
    await expectReaders([operator, supervisor], [next, colleague]);
    await server.db.write((tx) => setPerson(tx, operator, { supervisorId: next.id }));
    await expectReaders([operator, next], [supervisor, colleague]);
  });

  test("take any date there is, and name what is wrong with others", async (t) => {
    const { server, operator, supervisor } = await startWorkplace(t, backend, "13 08:00");
    for (const date of ["1000-01-01", "8999-12-31"]) {
      await accepted(server.month(operator, { month: date.slice(0, 7) }));
      await accepted(server.day(operator, date));
      await accepted(server.team(supervisor, { date }));
    }
    for (const [field, request] of [
      ["month", server.month(operator, { month: "2027-13" })],
      ["userId", server.month(operator, "userId=a&userId=b")],
      ["date", server.day(operator, "2027-02-29")],
      ["date", server.team(supervisor, { date: "today" })],
      ["size", server.photo(operator, "a", { size: "large" })],
    ]) {
      assert.deepEqual(Object.keys((await refused(request, "INVALID_INPUT")).fields), [field]);
    }
    await refused(server.month(supervisor, { userId: "\0" }), "NOT_FOUND");
    await refused(server.photo(supervisor, "%00"), "NOT_FOUND");
  });
});

describeOnEachDatabase("The team", (backend) => {
  test("shows each operator's own current day, or one date, by name", async (t) => {
    const night = { name: "Operator 10", shift: "22:00-06:00" };
    const place = await startWorkplace(t, backend, "13 22:00", night);
    const { server, supervisor, addOperator } = place;
    await addOperator({ name: "Operator 2", shift: "08:00-17:00", weeklyOff: [] });
    await addOperator({ name: "Operator 3" });
    await addOperator({ name: "Operator 4", lastDay: january(13), active: 0 });
    await addOperator({ name: "Operator 5", joined: january(15) });
    await addOperator({ role: "supervisor" });
    await server.addTeam();
    await place.checkIn("13 22:00");

    place.at("14 05:00");
    const team = await accepted(server.team(supervisor));
    assert.equal(team.today, january(14));
    assert.deepEqual(summaryOf(team), [
      ["Operator 2", january(14), "EXPECTED"],
      ["Operator 3", january(14), "EXPECTED"],
      ["Operator 10", january(13), "AT_WORK"],
    ]);
    assert.deepEqual(
      team.items.map(({ shiftBegun }) => shiftBegun),
      [false, true, true],
    );
    assert.deepEqual(summaryOf(await accepted(server.team(supervisor, { date: january(13) }))), [
      ["Operator 2", january(13), "ABSENT"],
      ["Operator 3", january(13), "NO_RECORD"],
      ["Operator 4", january(13), "NO_RECORD"],
      ["Operator 10", january(13), "AT_WORK"],
    ]);
    const alone = await server.addPerson({ role: "supervisor" });
    assert.deepEqual((await accepted(server.team(alone))).items, []);
  });

  test("and the operator see an unsettled day until it is dealt with, locked or old", async (t) => {
    const place = await startWorkplace(t, backend, "10 08:00", { name: "A" });
    const { server, supervisor, operator } = place;
    const unsettledDates = async () =>
      (await accepted(server.unsettled(supervisor))).items.map(({ day }) => day.date);
    async function signInAt(time) {
      place.at(time);
      for (const person of [operator, supervisor]) {
        person.token = await server.db.write((tx) => startSession(tx, person.id));
      }
    }
    for (const day of [10, 11, 12, 13]) await place.checkIn(`${day} 08:00`);
    assert.deepEqual(await unsettledDates(), [12, 11, 10].map(january));
    await place.expectToday({ missedCheckOut: january(12) });
    await place.checkOut("13 17:00");

    const request = { date: january(12), kind: "NOT_WORKED", reason: "Went home" };
    const pending = await accepted(server.correct(operator, request));
    await place.expectToday({ missedCheckOut: january(11) });
    assert.deepEqual(await unsettledDates(), [12, 11, 10].map(january));
    await accepted(server.decide(supervisor, pending, { status: "APPROVED" }));
    const range = { from: january(11), to: january(31) };
    assert.deepEqual(await findUnsettledDays(server.db.read, range, Date.now()), [
      { userId: operator.id, date: january(11) },
    ]);

    await signInAt("2027-02-10 08:00");
    await place.expectToday({ missedCheckOut: january(11) });
    place.at("2027-02-11 08:00");
    await place.expectToday({ missedCheckOut: null });
    await signInAt("2027-03-13 08:00");
    assert.deepEqual(await unsettledDates(), [january(11)]);

    await signInAt("2027-02-01 08:00");
    await server.db.write((tx) => lockMonth(tx, "2027-01"));
    await place.expectToday({ missedCheckOut: null });
    assert.deepEqual(await unsettledDates(), []);
  });
});
