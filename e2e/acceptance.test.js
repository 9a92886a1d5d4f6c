import assert from "node:assert/strict";
import { test } from "node:test";
import { shiftDay } from "#rules";
import { accepted, DRAFT } from "../server/testing/client.js";
import { PASSWORD } from "../server/testing/people.js";
import { describeInChromium } from "./support/suite.js";

describeInChromium("Acceptance checks in Chromium", (app) => {
  async function teamWithComplaint() {
    const team = await app.addTeam();
    await accepted(app.api.file(team.operator));
    return team;
  }

  test("1. Operator routing", async (t) => {
    const { operator, site } = await app.addTeam();
    const phone = await app.open(t);
    await phone.signIn(operator);
    for (const words of [operator.name, operator.employeeCode, operator.department, site]) {
      await phone.see(words);
    }
    await phone.see("Not Started");
    assert.equal(await phone.page.getByRole("tab").count(), 3);
  });

  test("2. Confirm gating", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.tap("Check in");
    await phone.see("12.97160, 77.59460 · accuracy 12 m");
    await phone.see("Still needed: photo");
    assert.ok(await phone.button("Confirm").isDisabled());
  });

  test("3. Check-in", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.signedIn(t, operator);
    await phone.punch("Check in");
    await phone.see(/^Checked in at/);
    await phone.see("In Progress");
    // A browser has no geocoder, so the coordinates stand for the address.
    await phone.see("Address unavailable");
    await phone.see("12.97160, 77.59460");
    const { lat, lng, accuracyM, address } = (await accepted(app.api.today(operator))).checkIn;
    assert.deepEqual([lat, lng, accuracyM, address], [12.9716, 77.5946, 12, null]);
  });

  test("4. Check-out", async (t) => {
    const { operator } = await app.addTeam();
    await accepted(app.api.checkIn(operator));
    const phone = await app.signedIn(t, operator);
    await phone.see("1 Test Road");
    await phone.punch("Check out");
    await phone.see("Completed");
    assert.ok(await phone.button("Check in").isDisabled());
    assert.ok(await phone.button("Check out").isDisabled());
  });

  test("5. Closed day", async (t) => {
    const { operator, site } = await app.addTeam();
    const phone = await app.signedIn(t, operator);
    await phone.see("Not Started");
    await app.oag("day", "close", "--site", site);
    await phone.tap("Refresh");
    await phone.see("Closed");
    await phone.see("Attendance closed for today");
    assert.ok(await phone.button("Check in").isDisabled());
    assert.ok(await phone.button("Check out").isDisabled());
  });

  test("6. Complaint validation", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.signedIn(t, operator);
    await phone.openTab("New Complaint");
    await phone.tap("Submit");
    await phone.see("Choose a type");
    await phone.see("Description is required");
    assert.deepEqual((await accepted(app.api.list(operator))).items, []);
  });

  test("7. Complaint submit", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.fileComplaint("Salary", "<b>December</b> was paid short");
    await phone.see("Complaint submitted");
    await phone.see("0/1000");
    assert.equal(await phone.field("Type").inputValue(), "");
    await phone.openTab("My Complaints");
    assert.match(await phone.cards.textContent(), /Salary.*Pending<b>December<\/b> was paid short/);
  });

  test("8. Supervisor scope", async (t) => {
    const first = await app.signedIn(t, (await teamWithComplaint()).supervisor);
    await first.see(DRAFT.description);
    const second = await app.signedIn(t, (await app.addTeam()).supervisor);
    await second.see("No complaints in this period");
    assert.equal(await second.cards.count(), 0);
  });

  test("9. Status update", async (t) => {
    const { operator, supervisor } = await teamWithComplaint();
    const operators = await app.signedIn(t, operator);
    await operators.openTab("My Complaints");
    await operators.see(DRAFT.description);

    const supervisors = await app.signedIn(t, supervisor);
    await supervisors.updateFirstCard("Acknowledgement");
    await supervisors.see("Status changed to Acknowledgement");
    assert.match(await supervisors.cards.textContent(), /Acknowledgement/);

    await operators.tap("Refresh");
    await operators.see("Acknowledgement");
  });

  test("10. Resolve remark", async (t) => {
    const phone = await app.signedIn(t, (await teamWithComplaint()).supervisor);
    await phone.cards.click();
    await phone.choose("Resolved");
    await phone.fill({ Remark: "   " });
    assert.ok(await phone.button("Save").isDisabled());
    await phone.fill({ Remark: "Paid today" });
    await phone.tap("Save");
    await phone.see("No complaints in this period");
    await phone.choose("Resolved");
    await phone.cards.click();
    await phone.see("Complaint Detail");
    await phone.see("Paid today");
  });

  test("11. Date range", async (t) => {
    const phone = await app.signedIn(t, (await teamWithComplaint()).operator);
    await phone.openTab("My Complaints");
    await phone.see(DRAFT.description);
    const yesterday = shiftDay(await phone.field("To").inputValue(), -1);
    await phone.fill({ From: yesterday, To: yesterday });
    await phone.see("No complaints in this period");
    assert.equal(await phone.cards.count(), 0);
  });

  test("12. Password change", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.signedIn(t, operator);
    await phone.fromMenu("Change Password");
    await phone.fill({
      "Current password": PASSWORD,
      "New password": "new secret 2",
      "Confirm new password": "new secret 3",
    });
    await phone.tap("Save");
    await phone.see("Passwords do not match");
    await accepted(app.api.signIn(operator));

    await phone.fill({ "Confirm new password": "new secret 2" });
    await phone.tap("Save");
    await phone.see("Password changed");
    await phone.fromMenu("Sign out");
    await phone.signIn({ ...operator, password: "new secret 2" });
    await phone.see("Not Started");
  });
});
