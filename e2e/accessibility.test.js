import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { accepted } from "../server/testing/client.js";
import { SMALLEST } from "./support/phone.js";
import { describeInChromium } from "./support/suite.js";
import { tour, TOURS } from "./support/tour.js";

// Runs in the page.
async function findFaults() {
  const { violations } = await window.axe.run();
  const serious = violations
    .filter(({ id, impact }) => ["serious", "critical"].includes(impact) || id === "region")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const controls = document.querySelectorAll(
    ":is([role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, select, textarea):not([inert] *)",
  );
  const awkward = [...controls]
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      // Seven days of 48 px would not fit in 320.
      const narrowest = control.dataset.testid === "calendar-day" ? 44 : 48;
      return width < narrowest || height < 48 || left < 0 || right > window.innerWidth;
    })
    .map((control) => `too small or cut off: ${control.ariaLabel}`);
  return [...serious, ...awkward];
}

describeInChromium("Accessibility in Chromium", (app) => {
  for (const [name, walk] of Object.entries(TOURS)) {
    test(`${name} at 320 px passes axe-core, with whole 48 px controls`, async (t) => {
      const phone = await app.open(t, { viewport: SMALLEST });
      await phone.page.evaluate(axe.source);
      const faults = [];
      await tour(
        app,
        phone,
        async (state) => {
          faults.push(
            ...(await phone.page.evaluate(findFaults)).map((fault) => `${state}: ${fault}`),
          );
        },
        [walk],
      );
      assert.deepEqual(faults, []);
    });
  }

  test("a phone's browser zoomed to 200% can check in and update a complaint", async (t) => {
    const { operator, supervisor } = await app.addTeam();
    const zoomed = { viewport: { width: 180, height: 320 } };
    const phone = await app.signedIn(t, operator, zoomed);
    await phone.punch("Check in");
    await phone.punch("Check out");
    await phone.see(/^Checked out/);
    await accepted(app.api.file(operator));
    const desk = await app.signedIn(t, supervisor, zoomed);
    await desk.updateFirstCard("In Progress");
    await desk.see("Status changed to In Progress");
  });

  test("a wide window keeps the app to a centred column", async (t) => {
    const { operator } = await app.addTeam();
    const phone = await app.signedIn(t, operator, { viewport: { width: 1400, height: 900 } });
    const { x, width } = await phone.page.getByRole("tablist").boundingBox();
    assert.deepEqual([x, width], [420, 560]);
  });
});
