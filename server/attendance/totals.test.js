import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE_MS, monthOf, PUNCH, rangeOfMonth, shiftDay, WEEKDAYS } from "#rules";
import { countedPeople, summaryRows, TOTAL_COLUMNS } from "../admin/exports/timesheet.js";
import { accepted } from "../testing/client.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setPosting, setSite } from "../testing/people.js";
import { freezeClock, startServer } from "../testing/server.js";
import { anyClockTime, anyPlace, anyShift } from "./testing/arbitraries.js";

const rota = fc.record({ shift: anyShift, weeklyOff: fc.option(fc.subarray(WEEKDAYS)) });

const career = fc.record({
  place: anyPlace,
  closingTime: anyClockTime,
  rotas: fc.array(rota, { minLength: 1, maxLength: 4 }),
  gaps: fc.array(fc.nat(16 * 60 * MINUTE_MS), { minLength: 8, maxLength: 8 }),
});

describeOnEachDatabase("Over random rotas, zones and punches", (backend) => {
  test("each punch on offer is taken, and the month's totals are the timesheet's", async (t) => {
    freezeClock(t, "2027-01-01T00:00Z");
    const server = await startServer(t, backend);
    let siteCount = 0;

    async function hire({ place: [timeZone, firstDate], closingTime, rotas }) {
      t.mock.timers.setTime(Date.parse(firstDate));
      const site = await setSite(server.db, { name: `Site ${++siteCount}`, timeZone, closingTime });
      const person = await server.addPerson({ site: site.name });
      for (const [index, posting] of rotas.entries()) {
        await setPosting(server.db, person, shiftDay(firstDate, index), posting);
      }
      return person;
    }

    const property = fc.asyncProperty(career, async (given) => {
      const person = await hire(given);
      const begun = [];
      for (const gap of given.gaps) {
        t.mock.timers.setTime(Date.now() + gap);
        const { date, state } = await accepted(server.today(person));
        const kind = Object.keys(PUNCH).find((each) => PUNCH[each].from === state);
        if (kind) await accepted(server[kind](person, { date }));
        if (kind === "checkIn") begun.push(date);
      }
      assert.deepEqual(begun, [...new Set(begun)].sort());

      const month = monthOf(given.place[1]);
      const { days, totals } = await accepted(server.month(person, { month }));
      assert.deepEqual(
        days.filter(({ photoRef }) => photoRef).map(({ date }) => date),
        begun.filter((date) => monthOf(date) === month),
      );
      const scope = { accounts: [person], range: rangeOfMonth(month) };
      const [counted] = (await countedPeople(server.db.read, scope).next()).value;
      const [row] = summaryRows(counted);
      assert.deepEqual(
        row.slice(-TOTAL_COLUMNS.length),
        TOTAL_COLUMNS.map((name) => totals[name]),
      );
    });
    await fc.assert(property, { seed: 5, numRuns: 12 });
  });
});
