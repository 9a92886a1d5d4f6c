import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused } from "../server/testing/client.js";
import { PASSWORD } from "../server/testing/people.js";
import { describeInChromium } from "./support/suite.js";

const storedIn = (phone) => phone.page.evaluate(() => ({ ...localStorage, ...sessionStorage }));

const untilWiped = ({ page }) =>
  page.waitForFunction(() =>
    Object.keys({ ...localStorage, ...sessionStorage }).every((key) =>
      /^oag\.(lastSignOut|lasting)$/.test(key),
    ),
  );

const keepBox = ({ page }) => page.getByRole("checkbox", { name: "Keep me signed in" });

async function newTab(phone) {
  const tab = await phone.context.newPage();
  await tab.goto(phone.page.url());
  return tab;
}

const buttonIn = (tab, name) => tab.getByRole("button", { name, exact: true });

describeInChromium("Sessions in Chromium", (app) => {
  test("a day's work by accounts that the command made survives a restart", async (t) => {
    async function add(employeeCode, ...more) {
      const where = ["--department", "Stores", "--site", "Main Yard"];
      const who = ["--code", employeeCode, "--name", `Test ${employeeCode}`];
      return { employeeCode, password: await app.oag("user", "add", ...who, ...where, ...more) };
    }
    const supervisor = await add("S01", "--role", "supervisor");
    const operator = await add("00123", "--role", "operator", "--supervisor", "S01");

    const operators = await app.signedIn(t, operator);
    await operators.punch("Check in");
    await operators.punch("Check out");
    await operators.fileComplaint("Accommodation", "The hostel has had no water since Monday");
    await operators.see("Complaint submitted");
    const supervisors = await app.signedIn(t, supervisor);
    await supervisors.updateFirstCard("Acknowledgement");
    await supervisors.see("Status changed to Acknowledgement");
    await supervisors.updateFirstCard("Resolved", "The pump is mended");
    await supervisors.see("Status changed to Resolved");

    await app.restart();
    const later = await app.signedIn(t, operator);
    await later.see("Completed");
    await later.openTab("My Complaints");
    await later.cards.click();
    await later.see("The pump is mended");
  });

  test("the keyboard alone signs in", async (t) => {
    const { supervisor } = await app.addTeam();
    const phone = await app.open(t);
    await phone.field("Employee ID").focus();
    await phone.page.keyboard.type(`${supervisor.employeeCode}\n${PASSWORD}\n`);
    await phone.see("Dashboard");
  });

  test("a reload stays signed in, and shows the cached day if the API is away", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.see("Not Started");
    await phone.page.route(/\/(me|attendance)/, (route) => route.abort());
    await phone.page.reload();
    await phone.see(/Last updated/);
    await phone.see("Test Operator");
    await phone.see("Not Started");
  });

  test("signing out ends the token and leaves nothing in the browser", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.see("Not Started");
    const { token } = JSON.parse((await storedIn(phone))["oag.session"]);
    assert.equal(await phone.page.evaluate(() => localStorage.length), 0);
    await Promise.all([phone.page.waitForResponse("**/logout"), phone.fromMenu("Sign out")]);
    await phone.button("Sign in").waitFor();
    await untilWiped(phone);
    await refused(app.api.me({ token }), "SESSION_EXPIRED");
  });

  test("a new tab is signed in only after Keep me signed in, and Sign out ends every tab", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.open(t);
    assert.equal(await keepBox(phone).isChecked(), false);
    await phone.signIn(operator);
    await phone.see("Not Started");
    const { token } = JSON.parse((await storedIn(phone))["oag.session"]);

    const second = await newTab(phone);
    await keepBox({ page: second }).click();
    await second.getByLabel("Employee ID").fill(operator.employeeCode);
    await second.getByLabel("Password", { exact: true }).fill(PASSWORD);
    await buttonIn(second, "Sign in").click();
    await buttonIn(second, "Menu").waitFor();

    const third = await newTab(phone);
    await buttonIn(third, "Menu").click();
    await buttonIn(third, "Sign out").click();
    for (const page of [phone.page, second, third]) {
      await buttonIn(page, "Sign in").waitFor();
      await untilWiped({ page });
    }
    await refused(app.api.me({ token }), "SESSION_EXPIRED");
  });

  test("two tabs file one draft once, even if its answer is lost", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.open(t);
    await keepBox(phone).click();
    await phone.signIn(operator);
    await phone.openTab("New Complaint");
    await phone.field("Type").selectOption("SALARY");
    const second = await newTab(phone);
    await second.getByRole("tab", { name: "New Complaint" }).click();
    await phone.fill({ Description: "A day's pay is missing" });
    await second.getByText("22/1000").waitFor();

    await phone.dropAnswer("**/complaints");
    await phone.page.route("**/submissions/*", (route) => route.abort());
    await phone.tap("Submit");
    await phone.see(/^Not known yet/);
    await buttonIn(second, "Submit").click();
    await phone.see("0/1000");
    assert.equal((await accepted(app.api.list(operator))).items.length, 1);
  });

  test("a tab that was away during a sign-out is signed out on its return", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    const [other] = await Promise.all([
      phone.context.waitForEvent("page"),
      phone.page.evaluate(() => void window.open("/")),
    ]);
    await phone.page.goto(`${app.url}/manifest.json`);
    await buttonIn(other, "Menu").click();
    await buttonIn(other, "Sign out").click();
    await phone.page.goto(app.url);
    await phone.button("Sign in").waitFor();
    await untilWiped(phone);
  });

  test("from the home screen it keeps people signed in, and a draft follows the token", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.open(t);
    await phone.page.addInitScript(() => {
      const matchMedia = window.matchMedia.bind(window);
      window.matchMedia = (query) => matchMedia(query.includes("standalone") ? "all" : query);
    });
    await phone.page.reload();
    assert.equal(await keepBox(phone).isChecked(), true);
    await phone.signIn(operator);
    await phone.openTab("New Complaint");
    await phone.fill({ Description: "A private draft" });
    const lasting = () => phone.page.evaluate(() => Object.values(localStorage).join());
    assert.match(await lasting(), /A private draft/);

    const password = await app.oag("user", "reset-password", operator.employeeCode);
    await phone.page.reload();
    await phone.see("Session expired");
    await keepBox(phone).click();
    await phone.signIn({ ...operator, password });
    await phone.openTab("New Complaint");
    assert.equal(await phone.field("Description").inputValue(), "A private draft");
    assert.doesNotMatch(await lasting(), /A private draft|token|Test Operator/);
  });

  for (const [command, message] of [
    ["reset-password", "Session expired"],
    ["disable", "Account disabled"],
  ]) {
    test(`after \`user ${command}\`, an open dialog gives way to "${message}"`, async (t) => {
      const { operator } = await app.addTeam();
      const phone = await app.signedIn(t, operator);
      await phone.tap("Check in");
      await phone.takePhoto();
      await app.oag("user", command, operator.employeeCode);
      await phone.tap("Confirm");
      await phone.button("Sign in").waitFor();
      await phone.see(message);
    });
  }

  test("a Wi-Fi portal's page is no success, and signs nobody out", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.see("Not Started");
    await phone.page.route("**/attendance/**", (route) =>
      route.fulfill({ contentType: "text/html", body: "<h1>Accept the terms</h1>" }),
    );
    await phone.punch("Check in");
    await phone.see(/^Not sent/);
    await phone.tap("Cancel");
    await phone.see("Not Started");
  });
});
