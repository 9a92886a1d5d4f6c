import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { TZDate } from "@date-fns/tz";
import fc from "fast-check";
import { saveChanges } from "../../people/changes.js";
import { accepted, DRAFT, times } from "../../testing/client.js";
import { describeOnEachDatabase, sqliteBackend } from "../../testing/databases.js";
import { NOON_ZONE } from "../../testing/noonZone.js";
import { setSite } from "../../testing/people.js";
import { makePhoto } from "../../testing/photo.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { localTime } from "../exports/localTime.js";
import { commandLine, readCsv } from "../testing/oag.js";

const PUNCH = "At,#Lat,#Lng,#AccuracyM,#Address,#Mocked,#Photo";
const ATTENDANCE_HEADER =
  "\uFEFFemployeeCode,name,department,site,date,state,minutesWorked," +
  `checkIn${PUNCH.replaceAll("#", "checkIn")},checkOut${PUNCH.replaceAll("#", "checkOut")}\n`;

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
    await saveChanges(api.db, [{ employeeCode: "../a/1", active: false, site: "Elsewhere" }]);
    await setSite(api.db, { timeZone: "Asia/Tokyo" });

    const { out } = await oag.succeeds(`export attendance ${on("2024-03-09")}`);
    assert.equal(
      out,
      ATTENDANCE_HEADER +
        "../a/1,'=Tést,Assembly,Plant,2024-03-09,CLOSED,419," +
        `2024-03-09T22:00:30.000-05:00,-33.5,-70.25,0,"'-1 Road,\nTown",true,,` +
        "2024-03-10T06:00:29.000-04:00,12.9716,77.5946,12,,false,\n" +
        '..:a:1,"Test; Two",Assembly,Plant,2024-03-09,CLOSED,,' +
        "2024-03-09T22:00:30.000-05:00,12.9716,77.5946,12,1 Test Road,false,,,,,,,,\n",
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

  test("complaints go by the filing date in the site's zone, with the last remark", async (t) => {
    const setClock = freezeClock(t, "2024-03-01T00:00:00Z");
    const api = await startServer(t, backend);
    const oag = commandLine(t, api.env);
    const supervisor = await api.addPerson({ employeeCode: "S1", role: "supervisor" });
    const filed = [];
    for (const [site, timeZone, offset] of [
      ["East", "Pacific/Kiritimati", "+14:00"],
      ["West", "Pacific/Pago_Pago", "-11:00"],
    ]) {
      await setSite(api.db, { name: site, timeZone });
      const operator = await api.addPerson({ employeeCode: site, name: "Test", site, supervisor });
      for (const time of ["04T23:59:59.999", "05T00:00:00.000", "05T23:59:59.999", "06T00:00:00"]) {
        const at = `2024-03-${time}${offset}`;
        setClock(at);
        const { id } = await accepted(api.file(operator, { description: `@${DRAFT.description}` }));
        if (time.startsWith("05")) filed.push({ id, at });
      }
    }
    await accepted(api.setStatus(supervisor, filed[0], { status: "ACKNOWLEDGED", remark: "Seen" }));
    await accepted(api.setStatus(supervisor, filed[0], { status: "RESOLVED", remark: "+Paid" }));
    await accepted(api.setStatus(supervisor, filed[1], { status: "ACKNOWLEDGED", remark: "Seen" }));
    await accepted(api.setStatus(supervisor, filed[1], { status: "IN_PROGRESS" }));

    const { out } = await oag.succeeds(`export complaints ${on("2024-03-05")}`);
    const rows = readCsv(out);
    assert.deepEqual(
      rows.map(({ id, createdAt }) => ({ id, at: createdAt })),
      filed,
    );
    const [header, firstRow] = out.split("\n");
    assert.equal(
      header,
      "\uFEFFid,employeeCode,name,supervisorCode,type,description,status,createdAt,resolvedAt,latestRemark",
    );
    assert.match(
      firstRow,
      /^\w+,East,Test,S1,SALARY,'@Two days.*,RESOLVED,.*,2024-03-07T01:00:00\.\d+\+14:00,'\+Paid$/,
    );
    assert.deepEqual(
      rows.slice(1, 3).map((row) => [row.resolvedAt, row.latestRemark]),
      [
        ["", "Seen"],
        ["", ""],
      ],
    );
    const west = await oag.succeeds(`export complaints ${on("2024-03-05")} --code west`);
    assert.deepEqual(readCsv(west.out), rows.slice(2));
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
    oag.fails(`export complaints ${on("2024-03-02", "2024-03-01")}`, /must not be later/),
    oag.fails(`${today} --code E9`, /Nobody has the employee ID "E9"/),
    oag.fails(`${today} --photos staff.csv`, /staff\.csv/),
    oag.fails(today, /Cannot write to standard output/, { unread: true }),
  ]);
});

test("remembered offsets stay right on both sides of a change of clocks", () => {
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
