import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { HOUR_MS, MARK, shiftDay, WEEKDAYS } from "#rules";
import { accepted } from "../../testing/client.js";
import { describeOnEachDatabase } from "../../testing/databases.js";
import { setHoliday, setPosting, setSite } from "../../testing/people.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { LETTER } from "../exports/timesheet.js";
import { commandLine, readCsv } from "../testing/oag.js";

// The clocks change in New York on the 10th, and in London on the 31st.
const ZONES = ["America/New_York", "Europe/London", "Asia/Kathmandu", "Pacific/Kiritimati"];
const START = "2024-03-08";

const date = fc.constantFrom(0, 1, 2, 3, 21, 22, 23).map((days) => shiftDay(START, days));
const posting = fc.record({
  site: fc.constantFrom(...ZONES),
  department: fc.constantFrom("Assembly", "Crane"),
  shift: fc.constantFrom(null, "08:00-17:00", "22:00-06:00", "18:00-07:00", "00:30-08:30"),
  grace: fc.constantFrom(0, 10, 30),
  weeklyOff: fc.option(fc.subarray(WEEKDAYS, { maxLength: 2 })),
});
const stint = fc.record({
  date,
  startsMs: fc.noBias(fc.nat(24 * HOUR_MS)),
  lastsMs: fc.option(fc.noBias(fc.nat(14 * HOUR_MS))),
});
const person = fc.record({
  first: posting,
  joined: fc.constantFrom("2020-01-01", START),
  moves: fc.array(fc.tuple(date, posting), { maxLength: 2 }),
  stints: fc.array(stint, { minLength: 2, maxLength: 6 }),
  corrections: fc.array(fc.tuple(date, fc.constantFrom("WORKED", "NOT_WORKED", "LEAVE")), {
    maxLength: 3,
  }),
});

function punchesOf({ account, stints }) {
  return stints.flatMap(({ date, startsMs, lastsMs }) => {
    const at = Date.parse(date) + startsMs;
    const checkOut = lastsMs === null ? [] : [{ account, kind: "checkOut", at: at + lastsMs }];
    return [{ account, kind: "checkIn", at }, ...checkOut];
  });
}

const sumOf = (rows, column) => rows.reduce((total, row) => total + Number(row[column]), 0);

describeOnEachDatabase("the timesheet and the API", (backend) => {
  test("agree on every mark and total, over random rotas, zones and punches", async (t) => {
    const setClock = freezeClock(t, START);
    const api = await startServer(t, backend);
    for (const timeZone of ZONES) await setSite(api.db, { name: timeZone, timeZone });
    await setHoliday(api.db, "2024-03-29", { site: ZONES[1] });
    const supervisor = await api.addPerson({ role: "supervisor" });
    const people = fc.sample(person, { seed: 13, numRuns: 20 });
    for (const each of people) {
      each.account = await api.addPerson({ supervisor, joined: each.joined, ...each.first });
      for (const move of each.moves) await setPosting(api.db, each.account, ...move);
    }

    for (const { account, kind, at } of people.flatMap(punchesOf).sort((a, b) => a.at - b.at)) {
      setClock(new Date(at).toISOString());
      assert.ok([200, 409].includes((await api[kind](account)).status));
    }
    setClock("2024-04-04");
    for (const { account, corrections } of people) {
      for (const [date, kind] of corrections) {
        const night = { from: `${date}T21:00`, to: `${shiftDay(date, 1)}T07:00` };
        const periods = kind === "WORKED" ? [night] : [];
        const body = { userId: account.id, date, kind, periods, reason: "Checked" };
        assert.ok([201, 400].includes((await api.correct(supervisor, body)).status));
      }
    }

    const oag = commandLine(t, api.env);
    const exported = async (option) =>
      readCsv((await oag.succeeds(`export timesheet --month 2024-03${option}`)).out);
    const [summary, daily] = await Promise.all([exported(""), exported(" --daily")]);
    for (const { account } of people) {
      const query = { month: "2024-03", userId: account.id };
      const { days, totals } = await accepted(api.month(supervisor, query));
      const isTheirs = ({ employeeCode }) => employeeCode === account.employeeCode;
      const rows = summary.filter(isTheirs);
      for (const [name, total] of Object.entries(totals)) assert.equal(sumOf(rows, name), total);

      const letters = days.map(({ mark }) => LETTER[mark] ?? "");
      assert.deepEqual(
        days.map(({ date }) => rows.map((row) => row[date.slice(-2)]).join("")),
        letters,
      );
      const figures = (day) =>
        [day.date, day.site, day.minutesWorked, day.lateMinutes, day.overtimeMinutes].join();
      assert.deepEqual(daily.filter(isTheirs).map(figures), days.map(figures));
    }
    const seen = new Set(daily.map(({ mark }) => mark));
    assert.deepEqual(seen, new Set(["", ...Object.values(LETTER)]));
    assert.ok(daily.some(({ mark, correctedBy }) => mark === LETTER[MARK.PRESENT] && correctedBy));
    assert.ok(sumOf(summary, "lateDays") > 0 && sumOf(summary, "overtimeMinutes") > 0);
  });
});
