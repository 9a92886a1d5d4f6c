import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted } from "../server/testing/client.js";
import { addPerson } from "../server/testing/people.js";
import { describeInChromium } from "./support/suite.js";

const TEAM_SIZE = 12;

describeInChromium("A poor signal in Chromium", (app) => {
  test("a team's photos come three at a time, and none for a row that has passed", async (t) => {
    const { site, supervisor, operator } = await app.addTeam({ name: "Operator 01" });
    await accepted(app.api.checkIn(operator));
    for (let count = 1; count < TEAM_SIZE; count++) {
      await accepted(app.api.checkIn(await addPerson(app.db, { site, supervisor })));
    }
    const phone = await app.signedIn(t, supervisor);
    let letThrough;
    const signal = new Promise((resolve) => (letThrough = resolve));
    let asked = 0;
    await phone.page.route(/size=small/, (route) => {
      asked += 1;
      return signal.then(() => route.continue());
    });

    await phone.openTab("Team");
    await phone.page.getByTestId("member-card").nth(3).click();
    await phone.page.getByTestId("punch-photo").waitFor();
    assert.equal(asked, 3);

    await phone.tap("Back");
    await phone.fill({ "Search by name or ID": operator.name });
    await phone.page.getByTestId("member-card").nth(1).waitFor({ state: "detached" });
    letThrough();
    await phone.page.getByTestId("small-photo").waitFor();
    assert.ok(asked <= 4, `${asked} photos`);
  });

  test("a write whose answer was lost is settled after a restart, away from its screen", async (t) => {
    const phone = await app.signedIn(t, (await app.addTeam()).operator);
    await phone.page.route("**/submissions/*", (route) => route.abort());
    await phone.dropAnswer("**/complaints");
    const asking = phone.page.waitForRequest("**/submissions/*");
    await phone.fileComplaint("Over Time", "Three hours of overtime are missing.");
    await asking;

    await phone.page.goto("about:blank");
    await phone.page.unrouteAll();
    await phone.page.goto(app.url);
    await phone.see(/Complaint submitted|Your earlier complaint got through/);
  });
});
