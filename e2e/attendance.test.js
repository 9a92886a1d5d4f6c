import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted } from "../server/testing/client.js";
import { NOON_ZONE } from "../server/testing/noonZone.js";
import { missCheckOut } from "./support/attendance.js";
import { SMALLEST } from "./support/phone.js";
import { describeInChromium } from "./support/suite.js";

describeInChromium("Attendance in Chromium", (app) => {
  test("the smallest phone shows Check in, whatever else the screen has to say", async (t) => {
    const { operator } = await app.addTeam({
      name: "Operatorwithaverylongname028",
      shift: "11:00-20:00",
      passwordIsTemporary: 1,
    });
    await missCheckOut(app.db, operator);
    const phone = await app.signedIn(t, operator, { viewport: SMALLEST });
    await phone.see("Shift 11:00 – 20:00");
    await phone.see(/has no check-out/);
    assert.ok(await phone.isInSight(phone.button("Check in")));
    assert.ok(await phone.isInSight(phone.text(operator.name)));
  });

  test("times are on the site's clock, which is named when the phone's differs", async (t) => {
    const { operator } = await app.addTeam();
    const { checkIn } = await accepted(app.api.checkIn(operator));
    const phone = await app.signedIn(t, operator, { timezoneId: "Asia/Kathmandu" });
    await phone.see(checkIn.localAt.slice(-5));
    await phone.see("Closes at 23:59");
    await phone.see(`Times are on the site's clock (${NOON_ZONE}).`);
  });

  test("Leaving now asks for a correction at the server's time, and makes no punch", async (t) => {
    const { operator } = await app.addTeam();
    const date = await missCheckOut(app.db, operator);
    const phone = await app.signedIn(t, operator, { timezoneId: "Asia/Kathmandu" });
    // An earlier draft gives way to the time of leaving, which then outlasts Cancel.
    await phone.tap("Add the time you left");
    await phone.dialog.getByText(/^Times are on the site's clock/).waitFor();
    await phone.fill({ Ended: "23:00" });
    await phone.tap("Cancel");
    await phone.tap("Check in");
    const [answer] = await Promise.all([
      phone.page.waitForResponse("**/attendance/today"),
      phone.tap("Leaving now"),
    ]);
    await phone.choose("Forgot");
    await phone.tap("Cancel");
    await phone.tap("Add the time you left");
    const [request] = await Promise.all([
      phone.page.waitForRequest("**/corrections"),
      phone.tap("Send request"),
    ]);
    assert.equal(request.postDataJSON().date, date);
    assert.equal(request.postDataJSON().periods[0].to, (await answer.json()).localNow);
    await phone.seeNo(/has no check-out/);
    await phone.see("Not Started");
  });

  test("a declined request is in sight with its remark, until it is asked again", async (t) => {
    const { operator, supervisor } = await app.addTeam();
    const leave = { date: await missCheckOut(app.db, operator), kind: "LEAVE", reason: "Unwell" };
    const request = await accepted(app.api.correct(operator, leave));
    await accepted(
      app.api.decide(supervisor, request, { status: "DECLINED", remark: "Stocktake" }),
    );
    const phone = await app.signedIn(t, operator, { viewport: { width: 360, height: 640 } });
    await phone.see(/Request declined/);
    assert.ok(await phone.isInSight(phone.text("Test Supervisor: Stocktake")));

    await accepted(app.api.correct(operator, leave));
    await phone.tap("Refresh");
    await phone.seeNo(/Request declined/);
  });

  test("on a slow signal Refresh shows that it is busy, and asks once", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.see("Not Started");
    const held = [];
    await phone.page.route("**/attendance/today", (route) => held.push(route));
    await phone.tap("Refresh");
    await phone.tap("Refresh");
    assert.equal(await phone.button("Refresh").getAttribute("aria-busy"), "true");
    assert.equal(held.length, 1);
    await held[0].continue();
    await phone.button("Refresh").and(phone.page.locator("[aria-busy=false]")).waitFor();
  });

  test("a corrected day shows what counts, not its punches' total", async (t) => {
    const { operator, supervisor } = await app.addTeam();
    await accepted(app.api.checkIn(operator));
    const { date } = await accepted(app.api.checkOut(operator));
    const periods = [{ from: `${date}T02:00`, to: `${date}T10:00` }];
    await accepted(
      app.api.correct(supervisor, {
        userId: operator.id,
        date,
        kind: "WORKED",
        periods,
        reason: "No signal",
      }),
    );
    const phone = await app.signedIn(t, operator);
    await phone.see("8 h 0 min");
    assert.equal(await phone.text(/^Time worked/).count(), 0);
  });

  test("a check-out just after the closing is told what happened", async (t) => {
    const { operator, site } = await app.addTeam();
    await accepted(app.api.checkIn(operator));
    const phone = await app.signedIn(t, operator);
    await phone.tap("Check out");
    await phone.takePhoto();
    await app.oag("day", "close", "--site", site);
    await phone.tap("Confirm");
    await phone.see(/closed/);
    await phone.tap("Cancel");
    await phone.see(/has no check-out/);
  });
});
