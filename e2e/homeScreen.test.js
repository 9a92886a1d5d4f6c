import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { LANGUAGES } from "#rules";
import { listFiles } from "../scripts/lib/files.js";
import { finishWebApp } from "../scripts/lib/webFinish.js";
import { WEB_APP_DIR } from "../server/http/webApp.js";
import { sqliteBackend, temporaryDir } from "../server/testing/databases.js";
import { startServer } from "../server/testing/server.js";
import { describeInChromium } from "./support/suite.js";

const FIRST_VISIT_MAX_BYTES = 400_000;
const TAMIL = LANGUAGES.ta.name;

/** A server with its own copy of the app, which counts its bytes and can stop answering. */
async function startSite(t) {
  const webAppDir = temporaryDir(t);
  fs.cpSync(WEB_APP_DIR, webAppDir, { recursive: true });
  const sockets = [];
  const site = { webAppDir, asked: [], isDown: false, encoding: null };
  function extend(app) {
    app.server.on("connection", (socket) => sockets.push(socket));
    app.server.prependListener("request", ({ url, headers, socket }) => {
      site.asked.push(url);
      if (site.encoding) headers["accept-encoding"] = site.encoding;
      if (site.isDown) socket.destroy();
    });
  }
  const server = await startServer(t, sqliteBackend, { webAppDir, extend });
  const bytesSent = () => sockets.reduce((total, socket) => total + socket.bytesWritten, 0);
  return Object.assign(site, server, { bytesSent });
}

/** As a release does: the page changes, and every script gets a new name. */
async function release({ webAppDir }, title) {
  const renamed = (text) => text.replace(/-[0-9a-f]{32}\.js/g, `-${"0".repeat(32)}.js`);
  for (const file of listFiles(webAppDir).filter((each) => /\.(html|js)$/.test(each))) {
    const text = renamed(fs.readFileSync(file, "utf8")).replace(/<title>[^<]*/, `<title>${title}`);
    fs.rmSync(file);
    fs.writeFileSync(renamed(file), text);
  }
  await finishWebApp(webAppDir);
}

const visiting = ({ url }) => ({ url, serviceWorkers: "allow" });

const untilKept = ({ page }, language) =>
  page.waitForFunction(
    (name) => navigator.serviceWorker.controller?.scriptURL.endsWith(name),
    `/offline-${language}.js`,
  );

const cachedPaths = ({ page }) =>
  page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(all.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Without the browser's ordinary cache, which a phone may empty at any time. */
async function restartWithoutServer(site, { context, page }) {
  site.isDown = true;
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await page.reload();
}

describeInChromium("The browser app as a phone's only app", (app) => {
  test("a first visit is at most 400 KB, without other languages, and can be installed", async (t) => {
    const site = await startSite(t);
    const phone = await app.open(t, visiting(site));
    await phone.button("Sign in").waitFor();
    await untilKept(phone, "en");
    t.diagnostic(`${site.bytesSent()} bytes`);
    assert.ok(site.bytesSent() <= FIRST_VISIT_MAX_BYTES, `${site.bytesSent()} bytes`);
    assert.doesNotMatch(site.asked.join(), /\/(hi|ta)-/);

    const devTools = await phone.context.newCDPSession(phone.page);
    const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
    // A test's browser profile is always a private one.
    assert.deepEqual(
      installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
      [],
    );
  });

  test("a first visit in Tamil is at most 400 KB too, even with gzip alone", async (t) => {
    const site = Object.assign(await startSite(t), { encoding: "gzip" });
    await untilKept(await app.open(t, { ...visiting(site), locale: "ta-IN" }), "ta");
    t.diagnostic(`${site.bytesSent()} bytes`);
    assert.ok(site.bytesSent() <= FIRST_VISIT_MAX_BYTES, `${site.bytesSent()} bytes`);
  });

  test("it opens without a network on the last state, having cached only its own files", async (t) => {
    const site = await startSite(t);
    const phone = await app.signedIn(t, (await site.addTeam()).operator, visiting(site));
    await phone.see("Not Started");
    await untilKept(phone, "en");
    await restartWithoutServer(site, phone);
    await phone.see("Not Started");
    await phone.see(/Last updated/);
    for (const cached of await cachedPaths(phone)) {
      assert.ok(fs.existsSync(path.join(site.webAppDir, cached)), cached);
    }
  });

  test("it takes a new release at its next start, with its language", async (t) => {
    const site = await startSite(t);
    const phone = await app.open(t, visiting(site));
    await phone.choose(TAMIL);
    await untilKept(phone, "ta");

    await release(site, "Next release");
    await phone.page.reload();
    await phone.page.waitForFunction(() => document.title === "Next release");
    await restartWithoutServer(site, phone);
    await phone.page.locator("html[lang=ta]").waitFor();
    assert.equal(await phone.page.title(), "Next release");
    assert.doesNotMatch((await cachedPaths(phone)).join(), /\/hi-|-(?!0{32})[0-9a-f]{32}\.js/);
  });
});
