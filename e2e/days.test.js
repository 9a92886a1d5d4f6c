import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { shiftDay } from "#rules";
import { accepted } from "../server/testing/client.js";
import { addPerson, setSite } from "../server/testing/people.js";
import { LAST_MONTH, openCalendarDay, recordDay, TODAY } from "./support/days.js";
import { POSITION } from "./support/phone.js";
import { describeInChromium } from "./support/suite.js";

const DAY_SHIFT = "08:00-17:00";

const wordsOf = async (locator) => (await locator.innerText()).replace(/\s+/g, " ");

/** Waits until `count` punch photos are drawn. */
const photosDrawn = (phone, count) =>
  phone.page.waitForFunction(
    (wanted) =>
      [...document.querySelectorAll("img:not([inert] *)")].filter((image) => image.naturalWidth > 0)
        .length === wanted,
    count,
  );

// Runs in the page.
async function allThatIsStored() {
  const cached = await Promise.all(
    (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
  );
  return JSON.stringify([localStorage, sessionStorage, cached.flat().map(({ url }) => url)]);
}

describeInChromium("Days in Chromium", (app) => {
  test("a supervisor finds who is missing, and sees the evidence of who is not", async (t) => {
    const { site, supervisor, operator } = await app.addTeam({ shift: DAY_SHIFT });
    const { latitude: lat, longitude: lng } = POSITION;
    await setSite(app.db, { name: site, lat, lng, radiusM: 200 });
    await addPerson(app.db, { site, supervisor, name: "Operator 02", shift: DAY_SHIFT });
    await addPerson(app.db, { site, supervisor, name: "Operator 03", shift: "15:00-23:00" });
    await recordDay(app.db, operator, shiftDay(TODAY, -3), DAY_SHIFT);
    await accepted(app.api.checkIn(operator, { lat: lat + 0.243, mocked: true }));

    const phone = await app.signedIn(t, supervisor);
    const members = phone.page.getByTestId("member-card");
    const tile = (name) => phone.page.getByRole("checkbox", { name });
    await phone.openTab("Team");
    await photosDrawn(phone, 1);
    assert.deepEqual(await tile().evaluateAll((tiles) => tiles.map(({ ariaLabel }) => ariaLabel)), [
      "Missing: 1",
      "Due later: 1",
      "At work: 1",
    ]);
    await tile("Missing").click();
    await phone.seeNo("Operator 03");
    assert.match(await wordsOf(members), /Operator 02/);

    await tile("At work").click();
    await phone.see("Test Operator");
    assert.match(await wordsOf(members), /Late \d h .*Outside the site.*Simulated location/);
    await members.click();
    await phone.see("Check-in photo");
    await phone.see(/^Earlier photo/);
    await phone.see(/27\skm/);
    await photosDrawn(phone, 2);
    assert.doesNotMatch(await phone.page.evaluate(allThatIsStored), /data:image|\/photos\//);
  });

  test("an operator's month has the timesheet's figures, and says of a photo that it was removed", async (t) => {
    const { operator } = await app.addTeam({ shift: DAY_SHIFT, weeklyOff: [] });
    await recordDay(app.db, operator, `${LAST_MONTH}-10`, "08:00-01:30");
    await recordDay(app.db, operator, `${LAST_MONTH}-12`, "08:30-17:00");
    await recordDay(app.db, operator, `${LAST_MONTH}-13`, "08:00");
    const code = ["--code", operator.employeeCode];
    await app.oag("photos", "remove", "--before", `${LAST_MONTH}-11`, ...code);
    const timesheet = await app.oag("export", "timesheet", "--month", LAST_MONTH, ...code);
    const [row] = parse(timesheet, { columns: true, bom: true });
    assert.deepEqual([row.present, row.minutesWorked, row.overtimeMinutes], ["2", "1560", "510"]);

    const phone = await app.signedIn(t, operator);
    await phone.tap("See the month");
    await phone.tap("Previous month");
    await phone.see("26 h 0 min");
    const total = (label) => wordsOf(phone.page.getByTestId(label));
    assert.match(await total("month.daysPresent"), /^2 /);
    assert.match(await total("month.overtime"), /^8 h 30 min/);
    assert.match(await total("mark.ABSENT"), new RegExp(` ${row.absent}$`));
    assert.match(await total("mark.UNSETTLED"), / 1$/);
    assert.match(await total("month.lateDays"), / 1$/);

    await openCalendarDay(phone, `${LAST_MONTH}-12`);
    await phone.see("Late 30 min");
    await photosDrawn(phone, 2);
    await phone.tap("Back");
    await openCalendarDay(phone, `${LAST_MONTH}-10`);
    await phone.see("Overtime 8 h 30 min");
    await phone.see("Photo removed");
  });
});
