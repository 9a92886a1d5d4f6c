import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "#rules";
import { accepted } from "../server/testing/client.js";
import { describeInChromium } from "./support/suite.js";

describeInChromium("Back, double taps and languages in Chromium", (app) => {
  const operatorsPhone = async (t) => app.signedIn(t, (await app.addTeam()).operator);

  test("Back closes the menu, a dialog and a page, and only then leaves the app", async (t) => {
    const { operator } = await app.addTeam();
    await accepted(app.api.file(operator));
    const phone = await app.signedIn(t, operator);
    await phone.tap("Check in");
    await phone.goBack();
    await phone.dialog.waitFor({ state: "detached" });

    await phone.openTab("My Complaints");
    await phone.tap("Menu");
    await phone.goBack();
    await phone.seeNo("Sign out");
    await phone.cards.click();
    await phone.see("Complaint Detail");
    await phone.goBack();
    await phone.seeNo("Complaint Detail");
    await phone.goBack();
    await phone.see("Not Started");

    await phone.page.waitForFunction(() => !history.state?.spare);
    await phone.page.goBack();
    assert.equal(phone.page.url(), "about:blank");
  });

  test("Back does not close a dialog whose answer is about to come", async (t) => {
    const phone = await operatorsPhone(t);
    await phone.tap("Check in");
    await phone.takePhoto();
    await phone.page.route("**/check-in", async (route) => {
      await phone.goBack();
      await phone.page.waitForFunction(() => history.state?.spare);
      await route.abort();
    });
    await phone.tap("Confirm");
    await phone.see(/^Not sent/);
    await phone.button("Confirm").click({ trial: true });
  });

  test("a double tap's second tap opens no tab that lay under Confirm", async (t) => {
    const phone = await operatorsPhone(t);
    await phone.tap("Check in");
    await phone.takePhoto();
    await phone.doubleTap(phone.button("Confirm"), () => phone.seeNo("Confirm"));
    assert.equal(
      await phone.page.getByRole("tab", { selected: true }).getAttribute("aria-label"),
      "Attendance",
    );
  });

  test("nor does it submit the cleared form", async (t) => {
    const phone = await operatorsPhone(t);
    await phone.openTab("New Complaint");
    await phone.field("Type").selectOption("SALARY");
    await phone.fill({ Description: "December was paid short" });
    await phone.doubleTap(phone.button("Submit"), () => phone.see("0/1000"));
    assert.equal(await phone.text("Choose a type").count(), 0);
  });

  test("nor does it press the Retake that replaces Capture", async (t) => {
    const phone = await operatorsPhone(t);
    await phone.tap("Check in");
    await phone.tap("Take photo");
    await phone.doubleTap(phone.button("Capture"), () => phone.see("Retake"));
    await phone.tap("Confirm");
    await phone.see("In Progress");
  });

  test("a language is fetched only when it is wanted, and the page declares it", async (t) => {
    const { sentences } = await LANGUAGES.ta.load();
    const phone = await app.open(t);
    const fetched = () =>
      phone.page.evaluate(() => performance.getEntriesByType("resource").map(({ name }) => name));
    await phone.fill({ "Employee ID": "E1" });
    assert.doesNotMatch((await fetched()).join(), /\/(hi|ta)-/);

    await phone.page.route("**/ta-*", (route) => route.abort(), { times: 1 });
    await phone.choose("தமிழ்");
    await phone.see("Connect to get this language.");
    await phone.choose("தமிழ்");
    await phone.field(sentences["language.label"]).waitFor();
    assert.match((await fetched()).join(), /\/ta-/);
    assert.equal(await phone.page.getByRole("textbox").first().inputValue(), "E1");
    await phone.page.reload();
    await phone.page.locator("html[lang=ta]").waitFor();
  });

  test("the app starts in the browser's language", async (t) => {
    const phone = await app.open(t, { locale: "hi-IN" });
    await phone.page.locator("html[lang=hi]").waitFor();
    assert.ok(await phone.radio("हिन्दी").isChecked());
  });
});
