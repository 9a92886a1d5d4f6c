import assert from "node:assert/strict";
import { test } from "node:test";
import { ERROR } from "#rules";
import { lockMonth } from "../sites/lockedMonths.js";
import { accepted, refused } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { rowsOf } from "../testing/server.js";
import { addPerson, asRows, DETAILS, importList, startPlant } from "./testing/plant.js";

const NIGHT = "22:00-06:00";
const DAY = "08:00-17:00";

async function startPostings(t, backend) {
  const plant = await startPlant(t, backend);
  const dayOf = (date) => accepted(plant.api.day(plant.e1, `2026-${date}`));
  const fieldOn = (field, ...dates) =>
    Promise.all(dates.map(async (date) => (await dayOf(date))[field]));
  return { ...plant, fieldOn };
}

describeOnEachDatabase("a change of posting", (backend) => {
  test("holds from the current day, or the next after a check-in", async (t) => {
    const { api, e1, change, fieldOn, setClock } = await startPostings(t, backend);
    await change("E1", { department: "Stores" });
    await accepted(api.checkIn(e1));
    await change("E1", { department: "Lift", site: "Dock", name: "Test Renamed" });
    const dates = ["03-01", "03-02", "03-03"];
    assert.deepEqual(await fieldOn("department", ...dates), ["Assembly", "Stores", "Lift"]);
    const { name, site } = await accepted(api.me(e1));
    assert.deepEqual([name, site], ["Test Renamed", "Plant"]);

    setClock("2026-03-03T09:00:00Z");
    assert.equal((await accepted(api.me(e1))).site, "Dock");
  });

  test("lasts until that field's own next change, and says so", async (t) => {
    const { change, fieldOn } = await startPostings(t, backend);
    await change("E1", { shift: NIGHT, from: "2026-03-20" });
    await change("E1", { department: "Stores", from: "2026-03-10" });
    const { changes } = await change("E1", { shift: DAY, from: "2026-02-15" });
    assert.deepEqual(changes[0].during, { from: "2026-02-15", to: "2026-03-19" });
    assert.deepEqual(await fieldOn("shift", "02-14", "02-15", "03-19", "03-20"), [
      null,
      DAY,
      DAY,
      NIGHT,
    ]);
    assert.deepEqual(await fieldOn("department", "03-09", "03-25"), ["Assembly", "Stores"]);
  });

  test("keeps a rota's week that repeats the present one, whatever comes before it", async (t) => {
    const { db, change, fieldOn } = await startPostings(t, backend);
    const rota = (shift, from) => importList(db, asRows({ employeeCode: "E1", shift, from }));
    await change("E1", { shift: DAY });
    assert.deepEqual((await rota(DAY, "2026-03-16")).changes, []);
    await rota(NIGHT, "2026-03-09");
    assert.deepEqual(await fieldOn("shift", "03-08", "03-15", "03-16"), [DAY, NIGHT, DAY]);
  });

  test("is cancelled by putting the old value back, and an unchanged list stores nothing", async (t) => {
    const { db, change } = await startPostings(t, backend);
    const stored = async () => new Set(await rowsOf(db, "postings"));
    const before = await stored();
    await change("E1", { shift: NIGHT, from: "2026-03-20" });
    await change("E1", { shift: "None", from: "2026-03-20" });
    await importList(db, asRows({ employeeCode: "E1", department: "Assembly", grace: "10" }));
    assert.deepEqual(await stored(), before);
  });

  test("tells weekly offs that are not set from none", async (t) => {
    const { api, e1, change, fieldOn } = await startPostings(t, backend);
    await change("E1", { weeklyOff: "none", from: "2026-02-10" });
    await change("E1", { weeklyOff: "sun, Saturday", from: "2026-02-20" });
    assert.deepEqual(await fieldOn("mark", "02-08", "02-15", "02-22"), [
      "NO_RECORD",
      "ABSENT",
      "OFF",
    ]);
    assert.deepEqual((await accepted(api.me(e1))).weeklyOff, ["Sat", "Sun"]);
  });

  test("is refused where it would recount a locked month, and only there", async (t) => {
    const { db, change, changesNothing } = await startPostings(t, backend);
    await change("E1", { grace: "5", from: "2026-01-01" });
    await db.write((tx) => lockMonth(tx, "2026-01"));
    const locked = /locked month \(2026-01\).*oag month unlock 2026-01/;
    for (const bad of [
      { shift: DAY, from: "2026-01-31" },
      { site: "Dock", from: "2025-11-01" },
      { joined: "2026-01-02" },
      { active: false, lastDay: "2026-01-30" },
    ]) {
      await changesNothing(() => change("E1", bad), locked);
    }
    const early = { ...DETAILS, employeeCode: "N1", joined: "2025-06-01" };
    await changesNothing(() => addPerson(db, early), locked);

    await addPerson(db, { ...early, role: "supervisor" });
    await change("S1", { department: "Stores", from: "2026-01-10" });
    await change("E1", { shift: DAY, from: "2026-02-01" });
    await change("E1", { grace: "0", from: "2025-12-01" });
    await change("E1", { joined: "2025-12-01" });
    await change("E1", { active: false, lastDay: "2026-01-31" });
  });

  test("is logged field by field, with no password", async (t) => {
    const { db, change, logged } = await startPostings(t, backend);
    await change("E1", { supervisorCode: "S2", shift: DAY, grace: "10", from: "2026-03-09" });
    assert.deepEqual(await logged(), [
      "user update|E1|supervisorCode|S1|S2",
      "user update|E1|shift|none|08:00-17:00",
      "user update|E1|postingFrom||2026-03-09",
    ]);
    const { password } = await addPerson(db, { ...DETAILS, employeeCode: "N1" });
    const entries = await logged();
    assert.ok(entries.includes("user add|N1|joined||2026-03-02"));
    assert.doesNotMatch(entries.join(), new RegExp(`${password}|argon`));
  });
});

describeOnEachDatabase("an employee ID", (backend) => {
  test("changes, and keeps the records, the password and the session", async (t) => {
    const { api, e1, change, changesNothing } = await startPlant(t, backend);
    await accepted(api.checkIn(e1));
    await changesNothing(() => change("E1", { newCode: "s1" }), /"S1" already exists/);
    await changesNothing(() => change("E1", { newCode: " " }), /Employee ID is required/);
    await change("E1", { newCode: "e1" });
    await change("E1", { newCode: "007" });
    await refused(api.signIn(e1), ERROR.INVALID_CREDENTIALS);
    assert.equal((await accepted(api.signIn({ employeeCode: "००७" }))).user.employeeCode, "007");
    assert.equal((await accepted(api.today(e1))).state, "IN_PROGRESS");
  });

  test("is found in any script's digits, and an exact match wins", async (t) => {
    const { api, db, account } = await startPlant(t, backend);
    const found = async (code) => (await account(code))?.employeeCode;
    await api.addPerson({ employeeCode: "௧௨" });
    assert.deepEqual(await Promise.all(["Ｅ１", "e१", "E٠1", "12", "१२"].map(found)), [
      "E1",
      "E1",
      undefined,
      "௧௨",
      "௧௨",
    ]);
    assert.equal(
      (await importList(db, asRows({ employeeCode: "E१", name: "Test" }))).added.length,
      0,
    );

    await addPerson(db, { ...DETAILS, employeeCode: "12" });
    assert.deepEqual(await Promise.all(["௧௨", "12", "१२"].map(found)), ["௧௨", "12", "12"]);
  });

  test("that lost its zeros makes no second account, and leaves no leaver active", async (t) => {
    const { db, changesNothing } = await startPlant(t, backend);
    await addPerson(db, { ...DETAILS, employeeCode: "00123", role: "supervisor" });
    const refuses = (row, cause) => changesNothing(() => importList(db, asRows(row)), cause);
    const zeros = /"123" differs only by leading zeros from Test Operator's "00123"/;
    await refuses({ ...DETAILS, employeeCode: "123", name: "TEST  operator" }, zeros);
    await refuses({ employeeCode: "123", active: false }, zeros);
    await refuses({ employeeCode: "E1", supervisorCode: "123" }, /does not exist, but 00123 does/);
    await refuses(
      { employeeCode: "E1", supervisorCode: "test operator" },
      /is a name: give the employee ID, 00123/,
    );
    await refuses(
      { employeeCode: "9", name: "Test" },
      /to add them the header lacks role, department, site/,
    );
    await importList(db, asRows({ ...DETAILS, employeeCode: "123", name: "Test Other" }));
  });
});
