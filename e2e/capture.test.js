import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { accepted } from "../server/testing/client.js";
import { INSECURE_HOST } from "./support/chromium.js";
import { POSITION } from "./support/phone.js";
import { describeInChromium } from "./support/suite.js";

describeInChromium("The capture dialog in Chromium", (app) => {
  /** `alterBrowser` runs in the page before the dialog opens. */
  async function inDialog(t, options, alterBrowser = () => {}) {
    const { operator, site } = await app.addTeam();
    const phone = await app.signedIn(t, operator, options);
    await phone.page.evaluate(alterBrowser);
    await phone.tap("Check in");
    return { phone, operator, site };
  }

  const photosOf = ({ id }) =>
    app.db.read.selectFrom("photos").select("jpeg").where("userId", "=", id).execute();

  test("denied permissions are explained, and the dialog goes on once they are given", async (t) => {
    const { phone } = await inDialog(t, { permissions: [] });
    await phone.see(/needs your location.*site's settings/);
    await phone.tap("Take photo");
    await phone.see(/needs the camera.*site's settings/);
    assert.ok(await phone.button("Confirm").isDisabled());

    await phone.context.grantPermissions(["geolocation", "camera"]);
    await phone.tap("Try again");
    await phone.takePhoto();
    await phone.tap("Confirm");
    await phone.see("In Progress");
  });

  test("a page that is not secure says why it has no camera or location", async (t) => {
    const { phone } = await inDialog(t, { url: app.url.replace("127.0.0.1", INSECURE_HOST) });
    await phone.tap("Take photo");
    for (const step of ["Location", "Photo"])
      await phone
        .field(step)
        .getByText(/not secure/)
        .waitFor();
    assert.ok(await phone.button("Confirm").isDisabled());
  });

  test("a browser without the Permissions API checks in", async (t) => {
    const { phone } = await inDialog(t, {}, () => delete Navigator.prototype.permissions);
    await phone.takePhoto();
    await phone.tap("Confirm");
    await phone.see("In Progress");
  });

  test("an unanswered location prompt does not hold up the camera", async (t) => {
    const { phone } = await inDialog(t, {}, () => {
      navigator.geolocation.getCurrentPosition = () => {};
    });
    await phone.takePhoto();
    await phone.see("Still needed: location");
  });

  test("an unanswered camera prompt can be left and tried again", async (t) => {
    const { phone } = await inDialog(t, {}, () => {
      navigator.mediaDevices.getUserMedia = () =>
        new Promise(() => delete navigator.mediaDevices.getUserMedia);
    });
    await phone.tap("Take photo");
    await phone.tap("Close camera");
    await phone.takePhoto();
  });

  test("at 360 by 640 no warning pushes the camera out of sight", async (t) => {
    const { operator, site } = await app.addTeam();
    await app.oag("site", "set", site, "--at", "13.2,77.6");
    const phone = await app.signedIn(t, operator, {
      viewport: { width: 360, height: 640 },
      geolocation: { ...POSITION, accuracy: 240 },
      permissions: ["geolocation"],
    });
    await phone.tap("Check in");
    const warnings = [/off by more than/, /^You are 25.\d\skm from Yard.*supervisor will see/];
    for (const inSight of [...warnings, "Take photo"]) {
      assert.ok(await phone.isInSight(phone.text(inSight)), String(inSight));
    }
    await phone.tap("Take photo");
    for (const inSight of [/needs the camera/, "Take photo"]) {
      assert.ok(await phone.isInSight(phone.text(inSight)), String(inSight));
    }
  });

  test("a dropped answer is found, and leaves one punch with a 640 px JPEG", async (t) => {
    const { phone, operator } = await inDialog(t);
    await phone.takePhoto();
    await phone.dropAnswer("**/check-in");
    await phone.tap("Confirm");
    await phone.see(/^Already recorded at \d\d:\d\d$/);
    await phone.see("In Progress");
    const photos = await photosOf(operator);
    assert.equal(photos.length, 1);
    const { format, width, height } = await sharp(photos[0].jpeg).metadata();
    assert.deepEqual([format, Math.max(width, height)], ["jpeg", 640]);
  });

  test("a stale screen gets the server's reason and the new state", async (t) => {
    const { phone, operator } = await inDialog(t);
    await phone.takePhoto();
    await accepted(app.api.checkIn(operator));
    await phone.tap("Confirm");
    await phone.see("You have already checked in");
    await phone.tap("Cancel");
    await phone.see("In Progress");
  });

  test("the camera is live, and is released after a photo and on Cancel", async (t) => {
    const { phone } = await inDialog(t);
    const { page } = phone;
    for (const [open, leave] of [
      ["Take photo", "Capture"],
      ["Retake", "Close camera"],
      ["Retake", "Cancel"],
    ]) {
      await phone.tap(open);
      await phone.button("Capture").click({ trial: true });
      const track = await page.locator("video").evaluateHandle((video) => {
        return video.srcObject.getVideoTracks()[0];
      });
      assert.equal(await track.evaluate(({ readyState }) => readyState), "live");
      assert.equal(await page.locator("input[type=file]").count(), 0);
      await phone.tap(leave);
      await page.waitForFunction(({ readyState }) => readyState === "ended", track);
    }
  });

  test("offline blocks Confirm, and nothing is sent on reconnecting", async (t) => {
    const { phone, operator } = await inDialog(t);
    await phone.takePhoto();
    await phone.context.setOffline(true);
    await phone.see("You are offline. Connect to send this.");
    assert.ok(await phone.button("Confirm").isDisabled());
    await phone.context.setOffline(false);
    await phone.button("Confirm").click({ trial: true });
    assert.deepEqual(await photosOf(operator), []);
  });

  test("Escape closes the dialog, and Tab never reaches the screen under it", async (t) => {
    const { phone } = await inDialog(t);
    for (let presses = 0; presses < 8; presses++) {
      await phone.page.keyboard.press("Tab");
      const isOutside = await phone.page.evaluate(() => {
        const focused = document.activeElement;
        return focused !== document.body && !focused.closest("[role=dialog]");
      });
      assert.equal(isOutside, false);
    }
    await phone.button("Take photo").press("Escape");
    await phone.dialog.waitFor({ state: "detached" });
  });
});
