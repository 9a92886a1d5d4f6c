import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { chromiumMissing, launchChromium } from "./chromium.js";
import { startInstallation } from "./installation.js";
import { openPhone } from "./phone.js";

/**
 * Declares tests that share one server and one browser. `defineTests` gets the installation, filled
 * in by the time that they run, with `open(t)` and `signedIn(t, person)` to get a phone.
 */
export function describeInChromium(title, defineTests) {
  if (chromiumMissing) return test(title, { skip: chromiumMissing });
  return describe(title, () => {
    let browser;
    const app = {
      async open(t, { url = app.url, ...options } = {}) {
        // A route that is set just as a service worker takes the page over can miss its requests.
        const phone = await openPhone(browser, url, { serviceWorkers: "block", ...options });
        t.after(async () => {
          await phone.context.close();
          assert.deepEqual(phone.faults, []);
        });
        return phone;
      },
      async signedIn(t, person, options) {
        const phone = await app.open(t, options);
        await phone.signIn(person);
        await phone.button("Menu").waitFor();
        return phone;
      },
    };
    before(async () => {
      Object.assign(app, await startInstallation());
      browser = await launchChromium();
    });
    after(() => Promise.all([browser?.close(), app.stop?.()]));
    defineTests(app);
  });
}
