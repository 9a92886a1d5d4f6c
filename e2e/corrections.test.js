import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { accepted } from "../server/testing/client.js";
import { LAST_MONTH, openCalendarDay, recordDay } from "./support/days.js";
import { describeInChromium } from "./support/suite.js";

const dateOf = (day) => `${LAST_MONTH}-${day}`;
const requestCards = (phone) => phone.page.getByTestId("correction-card");

describeInChromium("Corrections in Chromium", (app) => {
  const addTeam = () => app.addTeam({ shift: "08:00-17:00", weeklyOff: [] });

  const exported = ({ employeeCode }) =>
    app.oag("export", "timesheet", "--daily", "--month", LAST_MONTH, "--code", employeeCode);

  /** The timesheet's mark, minutes, lateness and overtime on each of `days`. */
  async function figures(operator, ...days) {
    const rows = parse(await exported(operator), { columns: true, bom: true });
    return days
      .map((day) => rows.find(({ date }) => date === dateOf(day)))
      .map((row) => [row.mark, row.minutesWorked, row.lateMinutes, row.overtimeMinutes].join());
  }

  async function atLastMonth(t, operator) {
    const phone = await app.signedIn(t, operator, { viewport: { width: 360, height: 640 } });
    await phone.tap("See the month");
    await phone.tap("Previous month");
    return phone;
  }

  test("each mishap is put right from the app, and the timesheet shows it", async (t) => {
    const { operator, supervisor } = await addTeam();
    await recordDay(app.db, operator, dateOf(11), "12:00-17:00");
    await recordDay(app.db, operator, dateOf(12), "08:00");
    await recordDay(app.db, operator, dateOf(13), "08:00-17:00");
    const phone = await atLastMonth(t, operator);

    async function ask(day, { reason, times = {}, second, hours }) {
      await openCalendarDay(phone, dateOf(day));
      await phone.tap("Ask for a correction");
      if (second) await phone.tap("Add a second period");
      await phone.fill(times);
      await phone.choose(reason);
      await phone.page.getByTestId("correction-result").getByText(hours).waitFor();
      await phone.tap("Send request");
      await phone.see("Request pending");
      await phone.tap("Back");
    }
    await ask(10, { reason: "Phone off", times: { Started: "09:00" }, hours: "8 h 0 min" });
    await ask(11, { reason: "No signal", times: { Started: "08:00" }, hours: "9 h 0 min" });
    await ask(12, { reason: "Forgot", times: { Ended: "01:30" }, hours: "17 h 30 min" });
    const night = { "Started again": "22:00", "Ended again": "06:00" };
    await ask(13, { reason: "Forgot", second: true, times: night, hours: "17 h 0 min" });
    assert.deepEqual(await figures(operator, 10, 12), ["A,0,0,0", "U,,0,0"]);

    const desk = await app.signedIn(t, supervisor);
    await desk.openTab("Requests");
    for (let waiting = 4; waiting > 0; waiting--) {
      await desk.field(`${waiting} waiting`).waitFor();
      await requestCards(desk).first().click();
      await desk.see("If approved");
      await desk.tap("Approve");
      await desk.see("Request approved");
    }
    await desk.see("Nothing is waiting");
    assert.deepEqual(await figures(operator, 10, 11, 12, 13), [
      "P,480,60,0",
      "P,540,0,0",
      "P,1050,0,510",
      "P,1020,0,480",
    ]);

    await openCalendarDay(phone, dateOf(11));
    for (const words of ["Corrected", "Original punches", "12:00", /^Test Supervisor/]) {
      await phone.see(words);
    }
  });

  test("an approval whose answer is lost still ends in success", async (t) => {
    const { operator, supervisor } = await addTeam();
    await accepted(
      app.api.correct(operator, { date: dateOf(10), kind: "LEAVE", reason: "Unwell" }),
    );
    const desk = await app.signedIn(t, supervisor);
    await desk.openTab("Requests");
    await requestCards(desk).click();
    await desk.dropAnswer("**/corrections/*/status");
    await desk.tap("Approve");
    await desk.see("Request approved");
    await desk.see("Nothing is waiting");
    assert.deepEqual(await figures(operator, 10), ["L,0,0,0"]);
  });

  test("a month locked while a form is open refuses it, and exports the same", async (t) => {
    const { operator } = await addTeam();
    const phone = await atLastMonth(t, operator);
    await openCalendarDay(phone, dateOf(10));
    await phone.tap("Ask for a correction");
    await phone.choose("Forgot");
    await app.oag("month", "lock", LAST_MONTH, "--allow-unsettled");
    t.after(() => app.oag("month", "unlock", LAST_MONTH));
    const before = await exported(operator);

    await phone.tap("Send request");
    await phone.see(/locked/);
    await phone.tap("Cancel");
    await phone.see("This month is locked. Its days can no longer change.");
    await phone.seeNo("Ask for a correction");
    assert.equal(await exported(operator), before);
  });
});
