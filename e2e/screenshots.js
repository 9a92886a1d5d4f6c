// Redraws the pictures in docs/images from the real app on the demo's sample, after a build.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { fillWithSample } from "../scripts/sample/fill.js";
import { OPERATORS, SUPERVISOR } from "../scripts/sample/story.js";
import { NOON_ZONE } from "../server/testing/noonZone.js";
import { spawnServer } from "../server/testing/process.js";
import { launchChromium } from "./support/chromium.js";
import { openPhone } from "./support/phone.js";

const STRIPS = {
  overview: ["attendance", "month", "team", "request"],
  attendance: ["attendance", "capture", "month", "day"],
  complaints: ["new-complaint", "complaints", "timeline"],
  supervisor: ["dashboard", "update", "team", "request"],
};
// For photos to arrive and sheets to slide in.
const SETTLE_MS = 1500;

async function asOperator(phone, shoot) {
  await shoot("attendance");
  await phone.tap("Check in");
  await phone.takePhoto();
  await shoot("capture");
  await phone.tap("Cancel");
  await phone.tap("See the month");
  await phone.tap("Previous month");
  await shoot("month");
  await phone.page
    .getByRole("button", { name: /Present/ })
    .last()
    .click();
  await shoot("day");
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.openTab("New Complaint");
  await shoot("new-complaint");
  await phone.page.getByRole("tab", { name: /^My Complaints/ }).click();
  await shoot("complaints");
  await phone.cards.first().click();
  await shoot("timeline");
}

async function asSupervisor(phone, shoot) {
  await shoot("dashboard");
  await phone.cards.nth(1).click();
  await shoot("update");
  await phone.tap("Cancel");
  await phone.openTab("Team");
  await shoot("team");
  await phone.page.getByRole("tab", { name: /^Requests/ }).click();
  await phone.page.getByTestId("correction-card").last().click();
  await shoot("request");
}

process.env.TZ = NOON_ZONE;
const folder = mkdtempSync(path.join(tmpdir(), "oag-pictures-"));
const password = await fillWithSample(folder);
const server = await spawnServer({ DATA_DIR: folder });
const browser = await launchChromium();
const pictures = {};
try {
  for (const [employeeCode, walk] of [
    [OPERATORS[0].employeeCode, asOperator],
    [SUPERVISOR, asSupervisor],
  ]) {
    const phone = await openPhone(browser, server.url, { viewport: { width: 390, height: 800 } });
    await phone.signIn({ employeeCode, password });
    await walk(phone, async (name) => {
      await phone.page.waitForTimeout(SETTLE_MS);
      pictures[name] = await phone.page.screenshot();
    });
  }
} finally {
  await Promise.all([browser.close(), server.stop()]);
  rmSync(folder, { recursive: true });
}

for (const [name, states] of Object.entries(STRIPS)) {
  const join = { across: states.length, shim: 16, background: "#CBD5E1" };
  await sharp(
    states.map((state) => pictures[state]),
    { join },
  )
    .png({ palette: true })
    .toFile(path.join(import.meta.dirname, "..", "docs", "images", `${name}.png`));
}
