import assert from "node:assert/strict";
import { test } from "node:test";
import { isMonthLocked, lockMonth } from "../sites/lockedMonths.js";
import { accepted, refused } from "../testing/client.js";
import {
  APPROVE,
  DECLINE,
  january,
  leave,
  notWorked,
  REVOKE,
  startPlant,
  WITHDRAW,
  worked,
} from "../testing/corrections.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setPosting, setSite } from "../testing/people.js";
import { raceAgainst } from "../testing/races.js";
import { closeMonth, reopenMonth } from "./monthLock.js";

const MONTH = "2027-01";

const refusalOf = (locking) => locking.then(assert.fail, ({ message }) => message.split("\n"));

describeOnEachDatabase("locking a month", (backend) => {
  test("it is refused, naming them, until every day is over and decided", async (t) => {
    const plant = await startPlant(t, backend, { name: "Operator 01", shift: "22:00-06:00" });
    const { api, at, setClock, supervisor, ask, punch } = plant;
    await punch("13T22:00");
    at("29T23:00");
    const asked = await ask(leave(january("31"), "2027-02-02"));
    await ask(leave("2027-02-03"));
    const pending = [
      "Pending corrections (see: oag correction list):",
      `  2027-01-31  E1  Operator 01  ${asked.id}`,
    ];
    assert.deepEqual(await refusalOf(closeMonth(api.db, MONTH)), [
      "2027-01 cannot be locked yet.",
      "Days still to come: 2027-01-30 to 2027-01-31",
      "Days still open:",
      "  2027-01-29  E1  Operator 01",
      ...pending,
      "Unsettled days (correct them, or add --allow-unsettled):",
      "  2027-01-13  E1  Operator 01",
    ]);

    const lockAnyway = () => closeMonth(api.db, MONTH, { allowUnsettled: true });
    setClock("2027-02-01T15:59Z");
    const open = ["Days still open:", "  2027-01-31  E1  Operator 01"];
    assert.deepEqual((await refusalOf(lockAnyway())).slice(1), [...open, ...pending]);
    setClock("2027-02-01T16:00Z");
    await accepted(api.decide(supervisor, asked, DECLINE));
    assert.equal(await lockAnyway(), true);
    assert.equal(await lockAnyway(), false);
  });

  test("no correction touches it until it is unlocked", async (t) => {
    const { api, setClock, supervisor, operator, ask, enter } = await startPlant(t, backend);
    const straddling = await enter(leave("2026-12-30", january("02")));
    setClock("2027-02-03T12:00Z");
    await closeMonth(api.db, MONTH);
    const userId = operator.id;
    await refused(api.correct(operator, notWorked("12")), "MONTH_LOCKED");
    await refused(api.correct(operator, leave("2026-12-20", "2027-02-02")), "MONTH_LOCKED");
    await refused(api.correct(supervisor, { ...notWorked("12"), userId }), "MONTH_LOCKED");
    await refused(api.decide(supervisor, straddling, REVOKE), "MONTH_LOCKED");
    await ask(leave("2027-02-01"));

    assert.equal(await reopenMonth(api.db, MONTH), true);
    assert.equal(await reopenMonth(api.db, MONTH), false);
    await accepted(api.decide(supervisor, straddling, REVOKE));
  });

  test("later hours or another zone do not open its last day again", async (t) => {
    const { api, setClock, operator } = await startPlant(t, backend, {
      shift: null,
      weeklyOff: [],
    });
    setClock("2027-02-01T00:30Z");
    await closeMonth(api.db, MONTH);
    const monthNow = async () => (await accepted(api.month(operator, { month: MONTH }))).totals;
    const before = await monthNow();
    assert.equal(before.absent, 31);
    for (const change of [{ closingTime: "07:00" }, { timeZone: "Pacific/Pago_Pago" }]) {
      await setSite(api.db, change);
      assert.notEqual((await api.checkIn(operator, { date: january("31") })).status, 200);
      assert.deepEqual(await monthNow(), before);
    }
  });

  test("a day without a zone of its own keeps the one it was locked in", async (t) => {
    const { api, setClock, operator, punch } = await startPlant(t, backend);
    await punch("13T08:00", "13T17:00");
    await setPosting(api.db, operator, january("01"), { site: "Dock" });
    setClock("2027-02-03T12:00Z");
    await closeMonth(api.db, MONTH);
    const before = await accepted(api.day(operator, january("13")));
    await setSite(api.db, { name: "Dock", timeZone: "Asia/Kolkata" });
    assert.deepEqual(await accepted(api.day(operator, january("13"))), before);
    await reopenMonth(api.db, MONTH);
    assert.equal((await accepted(api.day(operator, january("13")))).lateMinutes, 330);
  });

  test("a write that arrived before the lock cannot commit after it", async (t) => {
    const { api, setClock, supervisor, enter } = await startPlant(t, backend);
    const entered = await enter(notWorked("12"));
    setClock("2027-02-03T12:00Z");
    const revoke = () => api.decide(supervisor, entered, REVOKE);
    await refused(
      raceAgainst(t, api, (tx) => lockMonth(tx, MONTH), revoke),
      "MONTH_LOCKED",
    );
  });

  test("a punch, two approvals, a withdrawal and a lock never interleave", async (t) => {
    const { api, setClock, supervisor, addOperator, ask } = await startPlant(t, backend);
    setClock("2027-02-03T07:30Z");
    const early = { from: "2027-02-03T05:00", to: "2027-02-03T06:00" };
    for (let round = 0; round < 6; round++) {
      const operator = await addOperator();
      const old = await ask(worked("12", "12T08:00", "12T17:00"), operator);
      const today = await ask({ ...worked("12"), date: "2027-02-03", periods: [early] }, operator);
      const writes = [
        () => api.decide(supervisor, old, APPROVE),
        () => api.decide(supervisor, old, APPROVE),
        () => api.decide(operator, old, WITHDRAW),
        () => api.correct(operator, notWorked("11")),
        () => api.decide(supervisor, today, APPROVE),
        () => api.checkIn(operator),
      ];
      const sent = [];
      for (const step of writes.keys()) {
        const index = (step + round) % writes.length;
        sent[index] = writes[index]();
      }
      // The lock follows the first decision, with the other writes still under way.
      await Promise.race(sent.slice(0, 3));
      const locked = await closeMonth(api.db, MONTH).catch(() => false);
      const [first, second, withdrawal, request, , punch] = await Promise.all(sent);

      const decisions = [first, second, withdrawal].map(({ status }) => status);
      assert.deepEqual(decisions.sort(), [200, 409, 409]);
      assert.equal(request.body.code ?? request.body.status, locked ? "MONTH_LOCKED" : "PENDING");
      assert.equal(await isMonthLocked(api.db.read, MONTH), locked);
      const day = await accepted(api.day(operator, "2027-02-03"));
      assert.deepEqual([punch.status, day.mark, day.pendingCorrection], [200, "AT_WORK", true]);

      if (locked) await reopenMonth(api.db, MONTH);
      else await accepted(api.decide(operator, request.body, WITHDRAW));
    }
  });
});
