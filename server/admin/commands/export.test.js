import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { TZDate } from "@date-fns/tz";
import fc from "fast-check";
import { accepted, times } from "../../testing/client.js";
import { describeOnEachDatabase, sqliteBackend } from "../../testing/databases.js";
import { NOON_ZONE } from "../../testing/noonZone.js";
import { setEmployment, setPosting, setSite } from "../../testing/people.js";
import { makePhoto } from "../../testing/photo.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { localTime } from "../exports/localTime.js";
import { commandLine, readCsv } from "../testing/oag.js";

const PUNCH = "At,#Lat,#Lng,#AccuracyM,#Address,#Mocked,#Photo";
const ATTENDANCE_HEADER =
  "\uFEFFemployeeCode,name,department,site,date,state,minutesWorked," +
  `checkIn${PUNCH.replaceAll("#", "checkIn")},checkOut${PUNCH.replaceAll("#", "checkOut")},` +
  "checkInDistanceM,checkOutDistanceM,mark,countedMinutes\n";

const on = (from, to = from) => `--from ${from} --to ${to}`;

describeOnEachDatabase("oag export", (backend) => {
  test("attendance gives each day as recorded, with its photos, leavers included", async (t) => {
    const setClock = freezeClock(t, "2024-03-09T22:00:30-05:00");
    const api = await startServer(t, backend);
    const oag = commandLine(t, api.env);
    await setSite(api.db, { timeZone: "America/New_York", closingTime: "07:00" });
    const leaver = await api.addPerson({ employeeCode: "../a/1", name: "=Tést" });
    const forgetful = await api.addPerson({ employeeCode: "..:a:1", name: "Test; Two" });
    const photos = await times(3, (seed) => makePhoto({ seed }));
    const [first, second, third] = photos.map((jpeg) => jpeg.toString("base64"));
    const place = { lat: -33.5, lng: -70.25, accuracyM: 0, address: "-1 Road,\nTown" };
    await accepted(api.checkIn(leaver, { ...place, mocked: true, photo: first }));
    await accepted(api.checkIn(forgetful, { photo: third }));
    setClock("2024-03-10T06:00:29-04:00");
    await accepted(api.checkOut(leaver, { address: null, photo: second }));
    setClock("2024-03-10T22:00:00-04:00");
    await accepted(api.checkIn(forgetful));
    await setPosting(api.db, leaver, "2024-03-10", { site: "Elsewhere", department: "Crane" });
    await setEmployment(api.db, leaver, { lastDay: "2024-03-10" });
    await setSite(api.db, { timeZone: "Asia/Tokyo" });

    const { out } = await oag.succeeds(`export attendance ${on("2024-03-09")}`);
    assert.equal(
      out,
      ATTENDANCE_HEADER +
        "../a/1,'=Tést,Assembly,Plant,2024-03-09,CLOSED,420," +
        `2024-03-09T22:00:30.000-05:00,-33.5,-70.25,0,"'-1 Road,\nTown",true,,` +
        "2024-03-10T06:00:29.000-04:00,12.9716,77.5946,12,,false,,,,PRESENT,420\n" +
        '..:a:1,"Test; Two",Assembly,Plant,2024-03-09,CLOSED,,' +
        "2024-03-09T22:00:30.000-05:00,12.9716,77.5946,12,1 Test Road,false,,,,,,,,,,,UNSETTLED,\n",
    );

    const withPhotos = await oag.succeeds(`export attendance ${on("2024-03-09")} --photos a/b`);
    const names = readCsv(withPhotos.out).flatMap((row) => [row.checkInPhoto, row.checkOutPhoto]);
    assert.equal(names.pop(), "");
    const folder = path.join(oag.cwd, "a/b");
    assert.deepEqual(readdirSync(folder).sort(), names.toSorted());
    for (const [index, name] of names.entries()) {
      assert.match(name, /^2024-03-09_[\w-]+\.jpg$/);
      assert.deepEqual(readFileSync(path.join(folder, name)), photos[index]);
      assert.equal(statSync(path.join(folder, name)).mode & 0o077, 0);
    }

    const own = await oag.succeeds(
      `export attendance ${on("2020-01-01", "2024-03-10")} --code ..:A:1`,
    );
    assert.deepEqual(
      readCsv(own.out).map((row) => `${row.name} ${row.date}`),
      ["Test; Two 2024-03-09", "Test; Two 2024-03-10"],
    );
  });

  test("rows that share a date or an instant are neither skipped nor repeated", async (t) => {
    freezeClock(t, "2024-03-05T12:00:00Z");
    const api = await startServer(t, backend);
    const oag = commandLine(t, api.env);
    const supervisor = await api.addPerson({ role: "supervisor" });
    const codes = [];
    for (let round = 0; round < 13; round++) {
      await times(20, async () => {
        const operator = await api.addPerson({ supervisor });
        codes.push(operator.employeeCode);
        await Promise.all([accepted(api.checkIn(operator)), accepted(api.file(operator))]);
      });
    }
    for (const kind of ["attendance", "complaints"]) {
      const rows = readCsv((await oag.succeeds(`export ${kind} ${on("2024-03-05")}`)).out);
      assert.deepEqual(rows.map((row) => row.employeeCode).sort(), codes.toSorted());
    }
  });
});

test("an open day is not closed in the export, and bad input prints nothing", async (t) => {
  const api = await startServer(t, sqliteBackend);
  const oag = commandLine(t, api.env);
  await setSite(api.db, { timeZone: NOON_ZONE });
  const { date } = await accepted(api.checkIn(await api.addPerson()));
  const today = `export attendance ${on(date)}`;
  assert.equal(readCsv((await oag.succeeds(today)).out)[0].state, "IN_PROGRESS");
  const empty = await oag.succeeds(`export attendance ${on("2020-01-01")}`);
  assert.equal(empty.out, ATTENDANCE_HEADER);

  oag.writeStaff();
  await Promise.all([
    oag.fails(`export attendance ${on("2024-02-30")}`, /--from must be a date/),
    oag.fails(`export attendance ${on("2024-03-02", "2024-03-01")}`, /must not be later/),
    oag.fails(`${today} --code E9`, /Nobody has the employee ID "E9"/),
    oag.fails(`${today} --photos staff.csv`, /staff\.csv/),
    oag.fails(today, /Cannot write to standard output/, { unread: true }),
  ]);
});

test("offsets are right on both sides of a change of clocks", () => {
  const changes = fc.constantFrom(
    ["America/St_Johns", "2024-11-03T04:30:00Z"],
    ["Australia/Lord_Howe", "2024-10-05T15:30:00Z"],
    ["Europe/London", "2024-03-31T01:00:00Z"],
    ["Asia/Kathmandu", "2024-03-31T18:15:00Z"],
  );
  const near = fc.integer({ min: -3_600_000, max: 3_600_000 });
  const property = fc.property(changes, near, ([zone, change], shift) => {
    const instant = Date.parse(change) + shift;
    assert.equal(localTime(instant, zone), new TZDate(instant, zone).toISOString());
    assert.equal(Date.parse(localTime(instant, zone)), instant);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
