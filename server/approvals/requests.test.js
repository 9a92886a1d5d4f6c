import assert from "node:assert/strict";
import { test } from "node:test";
import { addCorrection } from "../corrections/changes.js";
import { accepted, refused } from "../testing/client.js";
import {
  APPROVE,
  DECLINE,
  january,
  leave,
  notWorked,
  startPlant,
  WITHDRAW,
  worked,
} from "../testing/corrections.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setEmployment, setSite } from "../testing/people.js";

const fieldKeys = async (request) => {
  const { fieldTexts } = await refused(request, "INVALID_INPUT");
  return Object.entries(fieldTexts).map(([field, { key }]) => `${field} ${key}`);
};

describeOnEachDatabase("asking for a correction", (backend) => {
  test("a forgotten check-out is put right, and the punch stays", async (t) => {
    const { api, at, supervisor, operator, ask, dayOf, punch } = await startPlant(t, backend);
    await punch("13T09:00:30");
    at("14T07:15");
    assert.equal((await accepted(api.today(operator))).missedCheckOut, "2027-01-13");

    const asked = await ask({ ...worked("13", "13T09:00", "13T17:00"), reason: " Forgot " });
    const at0715 = "2027-01-14T07:15:00.000Z";
    const step = { byUserId: operator.id, byName: operator.name, at: at0715, afterPunch: false };
    assert.deepEqual(asked, {
      id: asked.id,
      user: { id: operator.id, employeeCode: "E1", name: operator.name },
      date: "2027-01-13",
      lastDate: "2027-01-13",
      kind: "WORKED",
      periods: [{ from: "2027-01-13T09:00", to: "2027-01-13T17:00" }],
      reason: "Forgot",
      status: "PENDING",
      createdAt: at0715,
      history: [{ ...step, status: "PENDING", remark: null }],
    });
    const waiting = await dayOf("13");
    assert.deepEqual([waiting.mark, waiting.pendingCorrection], ["UNSETTLED", true]);
    assert.equal((await accepted(api.today(operator))).missedCheckOut, null);

    const approved = await accepted(api.decide(supervisor, asked, APPROVE));
    const day = await dayOf("13");
    assert.deepEqual(
      [day.mark, day.minutesWorked, day.lateMinutes, day.corrected, day.pendingCorrection],
      ["PRESENT", 480, 60, true, false],
    );
    assert.deepEqual([day.checkIn, day.checkOut], [waiting.checkIn, null]);
    assert.deepEqual(day.corrections, [approved]);
  });

  test("a supervisor enters days for their own operators alone", async (t) => {
    const { api, supervisor, operator, addOperator, enter, dayOf } = await startPlant(t, backend);
    const entered = await enter(leave(january("16"), january("18")));
    assert.deepEqual(
      entered.history.map(({ status, byUserId }) => [status, byUserId]),
      [["APPROVED", supervisor.id]],
    );
    const marks = await Promise.all(["15", "16", "17", "18", "19"].map(dayOf));
    assert.deepEqual(
      marks.map(({ mark }) => mark),
      [null, "LEAVE", "OFF", "LEAVE", null],
    );

    const other = await api.addTeam();
    const forUser = (userId) => ({ ...notWorked("12"), userId });
    await refused(api.correct(other.supervisor, forUser(operator.id)), "NOT_FOUND");
    await refused(api.correct(await addOperator(), forUser(operator.id)), "NOT_FOUND");
    await refused(api.correct(supervisor, forUser("\0")), "NOT_FOUND");
    for (const userId of [undefined, supervisor.id]) {
      const problems = await fieldKeys(api.correct(supervisor, forUser(userId)));
      assert.deepEqual(problems, ["userId correction.chooseOperator"]);
    }
    await refused(api.correct(await api.addPerson(), notWorked("12")), "NO_SUPERVISOR");
  });

  test("a day in progress takes leave, but no times", async (t) => {
    const { api, at, operator, ask, punch } = await startPlant(t, backend);
    await punch("13T08:00");
    at("13T12:00");
    for (const body of [worked("13", "13T07:00", "13T08:00"), notWorked("13")]) {
      await refused(api.correct(operator, body), "CORRECTION_CONFLICT");
    }
    await ask(leave(january("13")));
  });

  test("a date has one pending request at a time", async (t) => {
    const { api, operator, ask, enter } = await startPlant(t, backend);
    const first = await ask(leave(january("05"), january("12")));
    const clash = await refused(api.correct(operator, notWorked("12")), "CORRECTION_CONFLICT");
    assert.equal(clash.message, "A request for 2027-01-12 is already waiting for a decision");
    await refused(api.correct(operator, leave("2026-12-01", january("05"))), "CORRECTION_CONFLICT");
    await ask(notWorked("04"));
    await enter(notWorked("11"));
    await accepted(api.decide(operator, first, WITHDRAW));
    await ask(notWorked("12"));
  });

  test("dates and times are held to the site's clock and the employment", async (t) => {
    const { api, operator, ask } = await startPlant(t, backend);
    await setSite(api.db, { timeZone: "Asia/Kolkata" });
    const spells = [{ joined: january("05"), lastDay: january("07") }, { joined: january("10") }];
    await setEmployment(api.db, operator, ...spells);
    for (const [body, expected] of [
      [worked("13", "13T08:00", "13T12:31"), "periods period.notOver"],
      [notWorked("14"), "date correction.dayAhead"],
      [notWorked("04"), "date correction.notEmployed"],
      [leave(january("06"), january("11")), "lastDate correction.notEmployed"],
      [leave("2028-01-14"), "lastDate leave.tooFar"],
    ]) {
      assert.deepEqual(await fieldKeys(api.correct(operator, body)), [expected]);
    }
    await ask(worked("13", "13T08:00", "13T12:30"));
  });

  test("no minute is counted on two dates", async (t) => {
    const { api, at, operator, ask, enter, punch } = await startPlant(t, backend);
    await punch("13T08:00", "13T17:00");
    await punch("15T08:00");
    await punch("18T08:00");
    at("18T12:00");
    await enter(worked("11", "11T20:00", "12T02:00"));
    for (const [body, date] of [
      [worked("12", "12T22:00", "13T08:01"), "13"],
      [worked("12", "12T01:59", "12T08:00"), "11"],
      [worked("14", "14T22:00", "15T08:01"), "15"],
      [worked("17", "18T09:00", "18T10:00"), "18"],
    ]) {
      const { fields } = await refused(api.correct(operator, body), "INVALID_INPUT");
      assert.deepEqual(fields, {
        periods: `These times overlap the work counted on ${january(date)}`,
      });
    }
    await ask(worked("12", "12T02:00", "12T06:00", "12T22:00", "13T08:00"));
    await enter(notWorked("15"));
    await ask(worked("14", "14T22:00", "15T08:01"));
  });

  test("a repeat under its key creates nothing, even past the daily limit", async (t) => {
    const { api, at, supervisor, operator, enter } = await startPlant(t, backend);
    const first = await accepted(api.correct(operator, notWorked("12"), "key"));
    await refused(api.correct(operator, notWorked("11"), "key"), "KEY_REUSED");
    const declined = await accepted(api.decide(supervisor, first, DECLINE));
    await api.db.write(async (tx) => {
      const draft = { ...leave("2020-01-01", "2020-01-01"), userId: operator.id, periods: [] };
      const step = { status: "WITHDRAWN", at: Date.now(), byUserId: operator.id };
      for (let count = 2; count < 1000; count++) await addCorrection(tx, draft, step);
    });

    await accepted(api.correct(operator, notWorked("10")));
    await refused(api.correct(operator, notWorked("11")), "TOO_MANY_ATTEMPTS");
    const repeat = await api.correct(operator, notWorked("12"), "key");
    assert.deepEqual([repeat.status, repeat.body], [201, declined]);
    assert.deepEqual(await accepted(api.lookUp(operator, "key")), {
      saved: true,
      kind: "correction",
      record: declined,
    });
    await enter(notWorked("09"));
    at("14T07:00");
    await accepted(api.correct(operator, notWorked("11")));
  });

  test("lists are newest first, paged, and hold only the caller's or their team's", async (t) => {
    const { api, supervisor, operator, addOperator, ask, enter } = await startPlant(t, backend);
    const [colleague, other] = [await addOperator(), await api.addTeam()];
    await ask(notWorked("01"), other.operator);
    await ask(notWorked("02"));
    await ask(notWorked("03"), colleague);
    await enter(notWorked("04"));
    await accepted(api.decide(operator, await ask(notWorked("05")), WITHDRAW));
    await ask(notWorked("06"));

    async function daysListed(person, query) {
      const { items, nextCursor } = await accepted(api.corrections(person, { limit: 2, ...query }));
      const rest = nextCursor ? await daysListed(person, { ...query, cursor: nextCursor }) : [];
      return [items.map(({ date }) => date.slice(-2)).join(), ...rest];
    }
    assert.deepEqual(await daysListed(supervisor), ["06,05", "04,03", "02"]);
    assert.deepEqual(await daysListed(supervisor, { status: "Pending" }), ["06,03", "02"]);
    assert.deepEqual(await daysListed(supervisor, { status: "decided" }), ["05,04"]);
    assert.deepEqual(await daysListed(operator), ["06,05", "04,02"]);
    assert.deepEqual(await daysListed(other.supervisor), ["01"]);
    assert.deepEqual(
      await fieldKeys(api.corrections(operator, { status: "open", limit: 201, cursor: "x" })),
      ["status field.notOneOf", "limit field.badLimit", "cursor field.badCursor"],
    );
  });

  test("a team's list reaches back over any gap", async (t) => {
    const { api, supervisor, addOperator, enter, setClock } = await startPlant(t, backend);
    const operator = await addOperator();
    const made = [];
    for (const day of ["01", "02", "03"]) made.unshift((await enter(notWorked(day), operator)).id);
    setClock("2029-01-13T07:00:00Z");
    const later = await accepted(api.signIn(supervisor));

    const first = await accepted(api.corrections(later, { limit: 2 }));
    const second = await accepted(api.corrections(later, { cursor: first.nextCursor }));
    assert.deepEqual(
      [...first.items, ...second.items].map(({ id }) => id),
      made,
    );
  });
});
