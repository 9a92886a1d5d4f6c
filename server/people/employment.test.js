import assert from "node:assert/strict";
import { test } from "node:test";
import { ERROR } from "#rules";
import { readSpells } from "../postings/store.js";
import { ALWAYS } from "../postings/stretches.js";
import { readTimeline } from "../postings/timeline.js";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { addPerson, asList, asRows, DETAILS, importList, startPlant } from "./testing/plant.js";

const march = (day) => `2026-03-${String(day).padStart(2, "0")}`;
const FIRST_TEN = Array.from({ length: 10 }, (_, index) => index + 1);

async function startEmployment(t, backend) {
  const plant = await startPlant(t, backend);
  const { api, db, setClock, e1 } = plant;
  return {
    ...plant,
    goTo: (day, time = "12:00") => setClock(`${march(day)}T${time}:00Z`),
    work: () => accepted(api.checkIn(e1)).then(() => accepted(api.checkOut(e1))),
    /** Which of the first ten days of March count for the person. */
    async counted({ id }) {
      const timeline = await readTimeline(db.read, id, ALWAYS);
      return FIRST_TEN.filter((day) => timeline.employedOn(march(day)));
    },
  };
}

describeOnEachDatabase("employment", (backend) => {
  test("starts on the current day, which for a night worker may be yesterday", async (t) => {
    const { api, db, goTo, counted } = await startEmployment(t, backend);
    goTo(9, "02:00");
    const add = (employeeCode, details) => addPerson(db, { ...DETAILS, employeeCode, ...details });
    const checkIn = async (person) =>
      api.checkIn(await accepted(api.signIn(person, person.password)));
    const night = await add("N1", { shift: "22:00-06:00" });
    assert.deepEqual(
      [await counted(night), await counted(await add("N2"))],
      [
        [8, 9, 10],
        [9, 10],
      ],
    );
    assert.equal((await accepted(checkIn(night))).date, march(8));

    const later = await add("N3", { joined: march(10) });
    await refused(checkIn(later), ERROR.WRONG_STATE);
  });

  test("ends on the last day, and starts a new spell on enabling", async (t) => {
    const { e1, change, changesNothing, goTo, counted } = await startEmployment(t, backend);
    goTo(4);
    await changesNothing(() => change("E1", { active: false, lastDay: march(5) }), /still to come/);
    await changesNothing(
      () => change("E1", { active: false, lastDay: "1999-12-31" }),
      /before the day of joining/,
    );
    await change("E1", { active: false });
    assert.deepEqual(await counted(e1), [1, 2, 3, 4]);
    goTo(9);
    await change("E1", { active: false });
    assert.deepEqual(await counted(e1), [1, 2, 3, 4]);
    await change("E1", { active: false, lastDay: march(3) });
    await change("E1", { active: true });
    assert.deepEqual(await counted(e1), [1, 2, 3, 9, 10]);

    await changesNothing(
      () => change("E1", { joined: march(3) }),
      /after the last day of the earlier spell/,
    );
    await change("E1", { joined: march(7) });
    await change("E1", { joined: "2000-01-01" });
    assert.deepEqual(await counted(e1), [1, 2, 3, 7, 8, 9, 10]);
  });

  test("is unbroken for someone enabled on their last day, and never began for one who did not come", async (t) => {
    const { db, e1, change, counted } = await startEmployment(t, backend);
    await change("E1", { active: false });
    await change("E1", { active: true });
    assert.deepEqual((await readSpells(db.read, [e1.id])).get(e1.id), [
      { from: "2000-01-01", to: ALWAYS.to },
    ]);

    const noShow = await addPerson(db, { ...DETAILS, employeeCode: "N1", joined: march(9) });
    await change("N1", { active: false });
    assert.deepEqual(await counted(noShow), []);
  });

  test("cannot leave out a day with punches or approved work", async (t) => {
    const { api, s1, e1, change, changesNothing, goTo, work } = await startEmployment(t, backend);
    await work();
    goTo(9);
    const periods = [{ from: `${march(5)}T08:00`, to: `${march(5)}T17:00` }];
    await accepted(
      api.correct(s1, {
        userId: e1.id,
        date: march(5),
        kind: "WORKED",
        periods,
        reason: "No phone",
      }),
    );
    const cuts = (changes, day) =>
      changesNothing(() => change("E1", changes), new RegExp(`recorded day on ${march(day)}`));
    await cuts({ joined: march(3) }, 2);
    await cuts({ active: false, lastDay: march(1) }, 2);
    await cuts({ active: false, lastDay: march(4) }, 5);
    await change("E1", { joined: march(2), active: false, lastDay: march(5) });
  });

  test("counts only dates spent as an operator, a worked day included", async (t) => {
    const { e1, s2, change, goTo, work, counted } = await startEmployment(t, backend);
    await work();
    await change("E1", { role: "supervisor" });
    assert.deepEqual(await counted(e1), [1, 2]);
    await change("E1", { role: "operator" });
    assert.deepEqual(await counted(e1), FIRST_TEN);
    goTo(5);
    await change("E1", { role: "none" });
    await change("S2", { role: "operator" });
    assert.deepEqual(
      [await counted(e1), await counted(s2)],
      [
        [1, 2, 3, 4],
        [5, 6, 7, 8, 9, 10],
      ],
    );
  });

  test("keeps the day of a change of role while its hours wait for a decision", async (t) => {
    const { api, s1, e1, change, counted } = await startEmployment(t, backend);
    const periods = [{ from: `${march(2)}T04:00`, to: `${march(2)}T11:00` }];
    const asked = { date: march(2), kind: "WORKED", periods, reason: "Phone off" };
    const request = await accepted(api.correct(e1, asked));
    await change("E1", { role: "supervisor" });
    assert.deepEqual(await counted(e1), [1, 2]);
    await accepted(api.decide(s1, request, { status: "APPROVED" }));
  });

  test("is left alone by a list that gives the date of another spell", async (t) => {
    const { db, e1, change, goTo, counted } = await startEmployment(t, backend);
    const list = (joined) => importList(db, asRows({ employeeCode: "E1", joined }));
    await change("E1", { active: false });
    goTo(9);
    const { changes, stillDisabled } = await list(march(7));
    assert.deepEqual([changes, stillDisabled.length], [[], 1]);

    await change("E1", { active: true });
    for (const joined of ["1995-06-01", march(2)]) {
      assert.deepEqual((await list(joined)).changes, []);
    }
    await list(march(7));
    assert.deepEqual(await counted(e1), [1, 2, 7, 8, 9, 10]);
  });

  test("is ended by a list, whatever the supervisor cell says, which adds no leaver", async (t) => {
    const { db, e1, s1, account, goTo, counted, changesNothing } = await startEmployment(
      t,
      backend,
    );
    goTo(9);
    const stale = await addPerson(db, { ...DETAILS, employeeCode: "N1" });
    const gone = { active: false, supervisorCode: "S9", lastDay: march(3) };
    const leavers = asRows(
      ...["E1", "N1", "N2"].map((employeeCode) => ({ employeeCode, ...gone })),
    );
    leavers[2].role = "driver";
    await importList(db, leavers);
    assert.deepEqual([await counted(e1), await counted(stale)], [[1, 2, 3], []]);
    const { active, supervisorId } = await account("E1");
    assert.deepEqual([active, supervisorId, await account("N2")], [0, s1.id, undefined]);
    assert.deepEqual((await importList(db, leavers)).changes, []);

    const twice = asList({ employeeCode: "N2", active: false }, { employeeCode: "N2" });
    await changesNothing(() => importList(db, twice), /line 3: Employee ID "N2" repeats line 2/);
  });
});
