// Saves a picture of every screen and dialog state: `node e2e/tourScreenshots.js WIDTH FOLDER`.
import path from "node:path";
import { launchChromium } from "./support/chromium.js";
import { startInstallation } from "./support/installation.js";
import { openPhone } from "./support/phone.js";
import { tour } from "./support/tour.js";

const [width, folder] = process.argv.slice(2);
const viewport = { width: Number(width), height: Math.round((width * 16) / 9) };

const app = await startInstallation();
const browser = await launchChromium();
try {
  const phone = await openPhone(browser, app.url, { viewport });
  await tour(app, phone, (name) =>
    phone.page.screenshot({ path: path.join(folder, `${name}.png`) }),
  );
} finally {
  await Promise.all([browser.close(), app.stop()]);
}
