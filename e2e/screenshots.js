// Redraws the pictures in docs/images from the real app: `node e2e/screenshots.js`, after a build.
// With `WIDTH FOLDER` it saves every state of the tour there instead.
import { mkdirSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { launchChromium } from "./support/chromium.js";
import { startInstallation } from "./support/installation.js";
import { openPhone } from "./support/phone.js";
import { tour } from "./support/tour.js";

const STRIPS = {
  overview: ["sign-in", "capture-ready", "attendance-in-progress", "dashboard"],
  attendance: ["attendance", "capture-poor-fix", "capture-ready", "attendance-completed"],
  complaints: ["new-complaint", "complaints", "complaint-detail", "complaints-offline"],
  supervisor: ["dashboard", "update-needs-remark", "update", "change-password"],
};

const [width = "390", folder] = process.argv.slice(2);
const viewport = { width: Number(width), height: Math.round(width * 2.05) };
const pictures = {};

const app = await startInstallation();
const browser = await launchChromium();
try {
  const phone = await openPhone(browser, app.url, { viewport, locale: "en-US" });
  await tour(app, phone, async (name) => {
    pictures[name] = await phone.page.screenshot();
  });
} finally {
  await Promise.all([browser.close(), app.stop()]);
}

const destination = folder ?? path.join(import.meta.dirname, "..", "docs", "images");
mkdirSync(destination, { recursive: true });
const images = folder
  ? Object.entries(pictures).map(([name, picture]) => [name, sharp(picture)])
  : Object.entries(STRIPS).map(([name, states]) => {
      const join = { across: states.length, shim: 16, background: "#CBD5E1" };
      return [
        name,
        sharp(
          states.map((state) => pictures[state]),
          { join },
        ),
      ];
    });
for (const [name, image] of images) {
  await image.png({ palette: true }).toFile(path.join(destination, `${name}.png`));
}
