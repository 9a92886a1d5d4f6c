import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import ExcelJS from "exceljs";
import { accepted } from "../../testing/client.js";
import { describeOnEachDatabase, sqliteBackend } from "../../testing/databases.js";
import { setHoliday, setPosting, setSite } from "../../testing/people.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { commandLine, readCsv } from "../testing/oag.js";

// The command runs on the real clock, so the month is one that is long over.
const TIMESHEET = "export timesheet --month 2024-02";
const DAYS = Array.from({ length: 29 }, (_, index) => String(index + 1).padStart(2, "0"));
const TOTALS =
  "present,absent,noRecord,leave,off,holiday,unsettled,lateDays,minutesWorked,overtimeMinutes";
const REASON = "=Phone off _x0041_ \uFFFF";

/** 00123 joins on Monday the 19th and moves on the 26th; E2 has no shift, days off or punches. */
async function startFebruary(t, backend) {
  const setClock = freezeClock(t, "2024-02-19T00:00Z");
  const at = (time) => setClock(`2024-02-${time}+05:30`);
  const api = await startServer(t, backend);
  await setSite(api.db, { timeZone: "Asia/Kolkata", lat: 13.5, lng: 77.5 });
  await setSite(api.db, { name: "Dock", timeZone: "Asia/Kolkata" });
  await setHoliday(api.db, "2024-02-23", { site: "Plant" });
  const supervisor = await api.addPerson({ role: "supervisor", name: "Supervisor 01" });
  const posting = { shift: "08:00-17:00", weeklyOff: ["Sun"], joined: "2024-02-19" };
  const operator = await api.addPerson({
    employeeCode: "00123",
    name: "=One",
    supervisor,
    ...posting,
  });
  await api.addPerson({ employeeCode: "E2", name: "Two", site: "Dock", lastDay: "2024-02-03" });
  await api.addPerson({ employeeCode: "E3", lastDay: "2024-01-31" });
  await setPosting(api.db, operator, "2024-02-26", { site: "Dock", department: "Crane" });

  for (const [from, to] of [
    ["19T08:00:50", "20T01:30:10"],
    ["20T08:30"],
    ["21T08:00"],
    ["26T07:45", "26T17:00"],
  ]) {
    at(from);
    await accepted(api.checkIn(operator, { mocked: from.startsWith("19") }));
    if (!to) continue;
    at(to);
    await accepted(api.checkOut(operator));
  }
  const enter = (body) => accepted(api.correct(supervisor, { userId: operator.id, ...body }));
  const periods = [{ from: "2024-02-20T09:00", to: "2024-02-20T17:00" }];
  await enter({ date: "2024-02-20", kind: "WORKED", periods, reason: REASON });
  await enter({ date: "2024-02-24", lastDate: "2024-02-27", kind: "LEAVE", reason: "Wedding" });
  await accepted(api.correct(operator, { date: "2024-02-29", kind: "LEAVE", reason: "Travel" }));
  return commandLine(t, api.env);
}

const blanks = (count) => ",".repeat(count);

describeOnEachDatabase("oag export timesheet", (backend) => {
  test("gives a row for each posting, and one for each date with --daily", async (t) => {
    const oag = await startFebruary(t, backend);
    const [{ out, err }, dock, daily, evidence] = await Promise.all([
      oag.succeeds(TIMESHEET),
      oag.succeeds(`${TIMESHEET} --site dock`),
      oag.succeeds(`${TIMESHEET} --daily --code 00123`),
      oag.succeeds("export attendance --from 2024-02-01 --to 2024-02-29 --site Plant"),
    ]);
    const lines = [
      `\uFEFFemployeeCode,name,department,site,${DAYS},${TOTALS}`,
      `00123,'=One,Assembly,Plant,${blanks(18)}P,P,U,A,H,L,WO,${blanks(4)}2,1,0,1,1,1,1,1,1530,510`,
      `00123,'=One,Crane,Dock,${blanks(25)}P,L,A,A,1,2,0,1,0,0,0,0,555,0`,
      `E2,Two,Assembly,Dock,-,-,-,${blanks(26)}0,0,3,0,0,0,0,0,0,0`,
      "",
    ];
    assert.deepEqual(out.split("\n"), lines);
    assert.deepEqual(dock.out.split("\n"), lines.toSpliced(1, 1));
    assert.match(err, /Warning: 1 day unsettled.*: 00123 on 2024-02-21\./);
    assert.match(err, /Warning: 1 day with a pending correction: 00123 on 2024-02-29\./);
    assert.doesNotMatch(dock.err, /unsettled|open/);

    const days = daily.out.replaceAll("00123,'=One,", "").split("\n");
    assert.equal(days.length, 31);
    assert.deepEqual(
      [0, 18, 19, 20, 21, 24, 26].map((day) => days[day]),
      [
        "\uFEFFemployeeCode,name,department,site,date,mark,shift,from,to,minutesWorked,lateMinutes,overtimeMinutes,flags,correctedBy,reason",
        "Assembly,Plant,2024-02-18,,08:00-17:00,,,0,0,0,,,",
        "Assembly,Plant,2024-02-19,P,08:00-17:00,2024-02-19T08:00,2024-02-20T01:30,1050,0,510,OUTSIDE_SITE MOCKED,,",
        `Assembly,Plant,2024-02-20,P,08:00-17:00,2024-02-20T09:00,2024-02-20T17:00,480,60,0,OUTSIDE_SITE,Supervisor 01,'${REASON}`,
        "Assembly,Plant,2024-02-21,U,08:00-17:00,2024-02-21T08:00,,,0,0,OUTSIDE_SITE,,",
        "Assembly,Plant,2024-02-24,L,08:00-17:00,,,0,0,0,,Supervisor 01,Wedding",
        "Crane,Dock,2024-02-26,P,08:00-17:00,2024-02-26T07:45,2024-02-26T17:00,555,0,0,,,",
      ],
    );
    assert.deepEqual(
      readCsv(evidence.out).map((row) => [
        row.department,
        row.minutesWorked,
        row.mark,
        row.countedMinutes,
        row.checkInDistanceM > 50_000,
      ]),
      [
        ["Assembly", "1050", "PRESENT", "1050", true],
        ["Assembly", "", "PRESENT", "480", true],
        ["Assembly", "", "UNSETTLED", "", true],
      ],
    );
  });
});

test("the workbook holds the same figures, with IDs and names as text", async (t) => {
  const oag = await startFebruary(t, sqliteBackend);
  const [csv, saved] = await Promise.all([
    oag.succeeds(TIMESHEET),
    oag.succeeds(`${TIMESHEET} --xlsx a.xlsx`),
  ]);
  assert.equal(saved.out, "");
  const file = path.join(oag.cwd, "a.xlsx");
  assert.deepEqual([readdirSync(oag.cwd), statSync(file).mode & 0o077], [["a.xlsx"], 0]);
  const [summary, daily] = (await new ExcelJS.Workbook().xlsx.readFile(file)).worksheets;
  const cellsOf = (sheet, row) =>
    Array.from(sheet.getRow(row).values.slice(1), (cell) => cell ?? "");

  assert.deepEqual(cellsOf(summary, 1), ["Timesheet for February 2024"]);
  assert.match(cellsOf(summary, 2)[0], /not locked.* 1 day unsettled/);
  assert.deepEqual(
    [5, 6, 7].map((row) => cellsOf(summary, row).slice(0, -2).join()),
    csv.out.replaceAll("'=", "=").split("\n").slice(1, -1),
  );
  assert.deepEqual(cellsOf(summary, 5).slice(-4), [1530, 510, 25.5, 8.5]);
  assert.deepEqual(cellsOf(daily, 4 + 20), [
    ...["00123", "=One", "Assembly", "Plant", new Date("2024-02-20"), "P", "08:00-17:00"],
    ...[new Date("2024-02-20T09:00Z"), new Date("2024-02-20T17:00Z"), 480, 60, 0],
    ...["Outside the site", "Supervisor 01", REASON.replace("\uFFFF", "\uFFFD")],
  ]);
  for (const { pageSetup } of [summary, daily]) {
    const { orientation, fitToPage, fitToHeight, printTitlesRow } = pageSetup;
    assert.deepEqual(
      [orientation, fitToPage, fitToHeight, printTitlesRow],
      ["landscape", true, 0, "1:4"],
    );
  }
});

test("it warns of days to come, and bad input writes nothing", async (t) => {
  const api = await startServer(t, sqliteBackend);
  const oag = commandLine(t, api.env);
  await api.addPerson({ employeeCode: "E1" });
  const [ahead, nobody] = await Promise.all([
    oag.succeeds("export timesheet --month 2999-01"),
    oag.succeeds("export timesheet --month 1999-02"),
    oag.fails("export timesheet --month 2024-13", /not a month written as yyyy-mm/),
    oag.fails(`${TIMESHEET} --site Moon`, /no site "Moon"/),
    oag.fails(`${TIMESHEET} --xlsx missing/a.xlsx`, /Cannot write missing\/a\.xlsx/),
    oag.fails(`${TIMESHEET} --xlsx .`, /Cannot write \./),
  ]);
  assert.match(ahead.err, /Warning: 31 days still open or to come: E1 on 2999-01-01, .*, and more/);
  assert.equal(
    nobody.out,
    `\uFEFFemployeeCode,name,department,site,${DAYS.slice(0, 28)},${TOTALS}\n`,
  );
  assert.deepEqual(readdirSync(oag.cwd), []);
});
