import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, shiftDay } from "#rules";
import { accepted, DRAFT } from "../server/testing/client.js";
import { backdateComplaints } from "./support/complaints.js";
import { describeInChromium } from "./support/suite.js";

const minutesApart = (count) => Array.from({ length: count }, (_, index) => (index + 1) * 60_000);

/** Scrolls until the card of complaint `number` is mounted; gives the most cards ever mounted. */
const scrollToComplaint = (phone, number) =>
  phone.page.evaluate(async (words) => {
    const cards = () => [...document.querySelectorAll("[data-testid=complaint-card]")];
    let scroller = cards()[0];
    while (getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement;
    let most = 0;
    for (let steps = 0; !cards().some((card) => card.textContent.includes(words)); steps++) {
      if (steps > 10_000) throw new Error("The list stopped growing");
      scroller.scrollTop = scroller.scrollHeight;
      await new Promise((resolve) => setTimeout(resolve, 20));
      most = Math.max(most, cards().length);
    }
    return most;
  }, `Backdated complaint ${number}.`);

describeInChromium("Complaints in Chromium", (app) => {
  async function dashboard(t, ages) {
    const team = await app.addTeam();
    if (ages) await backdateComplaints(app.db, team.operator, ages);
    else await accepted(app.api.file(team.operator));
    const phone = await app.signedIn(t, team.supervisor);
    await phone.cards.first().waitFor();
    return { ...team, phone };
  }

  test("a conflict between two browsers shows the change and keeps the remark", async (t) => {
    const { phone, supervisor } = await dashboard(t);
    await phone.cards.click();
    await phone.see("Filed");
    await phone.choose("In Progress");
    await phone.fill({ Remark: "Asked payroll" });

    const other = await app.signedIn(t, supervisor);
    await other.updateFirstCard("Acknowledgement");
    await other.see("Status changed to Acknowledgement");

    await phone.tap("Save");
    await phone.see("Your change was not saved.");
    await phone.see(/^Test Supervisor changed this to Acknowledgement on/);
    assert.equal(await phone.field("Remark").inputValue(), "Asked payroll");
    assert.equal(await phone.radio("Acknowledgement").count(), 0);
    await phone.tap("Save");
    await phone.see("Status changed to In Progress");
  });

  test("a status change whose answer is dropped is a success, made once", async (t) => {
    const { phone, supervisor } = await dashboard(t);
    await phone.dropAnswer("**/status");
    await phone.updateFirstCard("In Progress", " On it ");
    await phone.see("Status changed to In Progress");
    const [complaint] = (await accepted(app.api.list(supervisor))).items;
    assert.equal((await accepted(app.api.detail(supervisor, complaint))).history.length, 1);
  });

  test("a complaint whose answer is dropped is filed once", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.signedIn(t, operator);
    await phone.dropAnswer("**/complaints");
    await phone.fileComplaint("Other", DRAFT.description);
    await phone.see("Complaint submitted");
    assert.equal((await accepted(app.api.list(operator))).items.length, 1);
  });

  test("a complaint handed to another supervisor says so and leaves the list", async (t) => {
    const { phone, operator } = await dashboard(t);
    const { employeeCode: successor } = (await app.addTeam()).supervisor;
    await phone.cards.click();
    await phone.see("Filed");
    await app.oag("user", "update", operator.employeeCode, "--supervisor", successor);
    await phone.choose("In Progress");
    await phone.tap("Save");
    await phone.see(/handed to another supervisor/);
    await phone.tap("Cancel");
    await phone.see("No complaints in this period");
  });

  test("each tap on the older unresolved complaints reaches further back", async (t) => {
    const { phone } = await dashboard(t, [DAY_MS, 90 * DAY_MS, 1000 * DAY_MS]);
    await phone.tap("2 older unresolved");
    await phone.see("Backdated complaint 2.");
    await phone.tap("1 older unresolved");
    await phone.see("Backdated complaint 3.");
    await phone.tap("Last 30 days");
    await phone.see("Backdated complaint 1.");
  });

  test("the list scrolls through 5,000 complaints with few rows mounted", async (t) => {
    const { phone } = await dashboard(t, minutesApart(5000));
    const most = await scrollToComplaint(phone, 5000);
    assert.ok(most > 0 && most <= 40, `${most} rows were mounted`);
  });

  test("a save deep in the list keeps the place", async (t) => {
    const { phone } = await dashboard(t, minutesApart(300));
    await scrollToComplaint(phone, 300);
    const card = phone.cards.filter({ hasText: "Backdated complaint 299." });
    await card.click();
    await phone.choose("In Progress");
    const before = await card.boundingBox();
    await Promise.all([phone.page.waitForResponse(/complaints\?.*cursor/), phone.tap("Save")]);
    await phone.see("Status changed to In Progress");
    assert.match(await card.textContent(), /In Progress/);
    assert.deepEqual(await card.boundingBox(), before);
  });

  test("a complaint just filed is in sight in a list that was scrolled", async (t) => {
    const { operator } = await app.addTeam();
    await backdateComplaints(
      app.db,
      operator,
      minutesApart(30).map((age) => age + DAY_MS),
    );
    const phone = await app.signedIn(t, operator);
    await phone.openTab("My Complaints");
    await phone.cards.first().waitFor();
    await scrollToComplaint(phone, 30);
    await phone.fileComplaint("Other", DRAFT.description);
    await phone.see("Complaint submitted");
    await phone.openTab("My Complaints");
    assert.ok(await phone.isInSight(phone.text(DRAFT.description)));
  });

  test("a refused date keeps the previous one, and a date can be typed", async (t) => {
    const { phone } = await dashboard(t);
    const [from, to] = [
      await phone.field("From").inputValue(),
      await phone.field("To").inputValue(),
    ];
    await phone.fill({ To: shiftDay(from, -1) });
    await phone.see("From date must not be later than To date");
    await phone.fill({ From: shiftDay(to, -366) });
    await phone.see("The range can be at most 366 days");
    assert.equal(await phone.field("From").inputValue(), from);
    assert.equal(await phone.field("To").inputValue(), to);

    // Day and month are alike, so the order of the browser's boxes does not matter.
    const year = to.slice(0, 4);
    await phone.field("From").blur();
    await phone.field("From").pressSequentially(`0101${year}\n`);
    await phone.button("Last 30 days").waitFor();
    assert.equal(await phone.field("From").inputValue(), `${year}-01-01`);
  });
});
