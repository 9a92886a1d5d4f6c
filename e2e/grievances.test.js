import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, monthOf, shiftDay } from "#rules";
import { accepted } from "../server/testing/client.js";
import { setPerson } from "../server/testing/people.js";
import { addOfficer, backdateComplaints, checkbox, reply } from "./support/complaints.js";
import { openCalendarDay, recordDay, TODAY } from "./support/days.js";
import { describeInChromium } from "./support/suite.js";

const SHIFT = "08:00-17:00";
const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const NONE = "No complaints in this period";

const allThatIsStored = (phone) =>
  phone.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

async function search(phone, text) {
  await phone.fill({ "Name, code or reference": text });
  await phone.page.waitForResponse(/complaints\?.*q=/);
}

describeInChromium("Grievances in Chromium", (app) => {
  test("an overtime dispute goes through a question and a corrected day to Resolved", async (t) => {
    const team = await app.addTeam({ shift: SHIFT });
    const date = shiftDay(TODAY, -2);
    await recordDay(app.db, team.operator, date, SHIFT);

    const operator = await app.signedIn(t, team.operator);
    await operator.tap("See the month");
    if (monthOf(date) !== monthOf(TODAY)) await operator.tap("Previous month");
    await openCalendarDay(operator, date);
    await operator.tap("Complain about this day");
    await operator.see("Test Supervisor, your supervisor, will read this.");
    assert.equal(await operator.field("About a day (optional)").inputValue(), date);
    await operator.fileComplaint("Over Time", "My overtime on this day is missing");
    await operator.see("Complaint submitted");

    const supervisor = await app.signedIn(t, team.supervisor);
    await supervisor.see("1 unread");
    await supervisor.cards.click();
    await supervisor.see("9 h 0 min");
    await reply(supervisor, "Until when did you stay?");
    await supervisor.tap("Cancel");
    await supervisor.seeNo("1 unread");

    await operator.openTab("My Complaints");
    await operator.see("Unread");
    await operator.cards.click();
    await operator.see("Until when did you stay?");
    await reply(operator, "Until eight");

    await supervisor.tap("Refresh");
    await supervisor.see("Unread");
    await supervisor.cards.click();
    await supervisor.see("Until eight");
    await supervisor.text("Open this day").click();
    await supervisor.tap("Enter times");
    await supervisor.fill({ Ended: "20:00", Reason: "Stayed for the stock count" });
    await supervisor.tap("Save");
    await supervisor.see("Correction saved");
    await supervisor.tap("Back");
    await supervisor.see("Overtime 3 h 0 min");
    await supervisor.choose("Resolved");
    await supervisor.fill({ Remark: "Three hours added" });
    await supervisor.tap("Save");
    await supervisor.see(NONE);

    await operator.tap("Refresh");
    for (const words of ["Three hours added", "Overtime 3 h 0 min", "Not satisfied"]) {
      await operator.see(words);
    }
  });

  test("a complaint about a supervisor reaches only the officer, and so does its sequel", async (t) => {
    const team = await app.addTeam();
    const officerAccount = await addOfficer(app.db, team.site);
    const operator = await app.signedIn(t, team.operator, SMALL_PHONE);
    await operator.openTab("New Complaint");
    assert.ok(await operator.isInSight(operator.button("Submit")));
    await checkbox(operator, "grievance officer").click();
    await operator.see(/^Test Officer, the grievance officer, will read this/);
    await operator.fileComplaint("Other", "My supervisor shouts at me");
    await operator.see("Complaint submitted");

    const officer = await app.signedIn(t, officerAccount);
    await officer.see("Confidential");
    const [reference] = /#\d+/.exec(await officer.cards.innerText());
    await officer.updateFirstCard("Resolved", "I have spoken to them");
    await officer.see(NONE);

    await operator.openTab("My Complaints");
    await operator.see("Unread");
    await operator.cards.click();
    await operator.tap("Not satisfied");
    await operator.see(/Your supervisor will not see it/);
    await operator.tap("Submit");
    await operator.see("0/1000");
    await officer.tap("Refresh");
    await officer.see(`I am not satisfied with the answer to ${reference}.`);

    const supervisor = await app.signedIn(t, team.supervisor);
    await supervisor.choose("All");
    await supervisor.see(NONE);
    await supervisor.tap("Search");
    for (const text of [reference, team.operator.employeeCode]) {
      await search(supervisor, text);
      await supervisor.see("No complaints found");
    }
    assert.doesNotMatch(await supervisor.page.innerText("body"), /unread|overdue/i);
    assert.doesNotMatch(await allThatIsStored(supervisor), /shouts|satisfied/);
  });

  test("an overdue complaint sent to the officer leaves all that its supervisor keeps", async (t) => {
    const team = await app.addTeam();
    const officer = await addOfficer(app.db, team.site);
    await backdateComplaints(app.db, team.operator, [9 * DAY_MS]);
    const supervisor = await app.signedIn(t, team.supervisor);
    await supervisor.see("2 days overdue");
    await supervisor.choose("All");

    const operator = await app.signedIn(t, team.operator);
    await operator.openTab("My Complaints");
    await operator.cards.click();
    await operator.tap("Send to the officer");
    await operator.tap("Send");
    await operator.see("Handed from Test Supervisor to Test Officer");
    assert.equal((await accepted(app.api.list(officer))).items.length, 1);

    await supervisor.choose("Unresolved");
    await supervisor.see(NONE);
    await supervisor.seeNo("1 overdue");
    await supervisor.context.setOffline(true);
    await supervisor.choose("All");
    await supervisor.see(NONE);
    assert.doesNotMatch(await allThatIsStored(supervisor), /Backdated/);
  });

  test("at 360x640 a complaint with a day and a reply opens on the reply and the statuses", async (t) => {
    const { operator, supervisor } = await app.addTeam({ shift: SHIFT });
    const aboutDate = shiftDay(TODAY, -2);
    await recordDay(app.db, operator, aboutDate, SHIFT);
    const complaint = await accepted(app.api.file(operator, { aboutDate }));
    await accepted(app.api.reply(operator, complaint, "The line leader asked me to stay"));
    const phone = await app.signedIn(t, supervisor, SMALL_PHONE);
    await phone.cards.click();
    await phone.see("Newest message");
    await phone.seeNo("Unread");
    assert.ok(await phone.isInSight(phone.radio("Resolved")));
    assert.ok(await phone.isInSight(phone.text("The line leader asked me to stay")));
    await phone.choose("Resolved");
    assert.ok(await phone.isInSight(phone.field("Remark")));
  });

  test("at 360x640 the first card stays in sight under every notice and the search", async (t) => {
    const { operator, supervisor } = await app.addTeam();
    await backdateComplaints(app.db, operator, [9 * DAY_MS, 90 * DAY_MS]);
    await accepted(app.api.file(operator));
    await app.db.write((tx) => setPerson(tx, supervisor, { passwordIsTemporary: 1 }));
    const phone = await app.signedIn(t, supervisor, SMALL_PHONE);
    for (const words of ["Choose your own password", "1 unread", "1 older unresolved"]) {
      await phone.see(words);
    }
    assert.ok(await phone.isInSight(phone.cards.first()));
    await phone.tap("Search");
    assert.ok(await phone.isInSight(phone.cards.first()));
  });
});
