import { missCheckOut } from "../attendance.js";
import { POSITION } from "../phone.js";

async function tourCapture(phone, visit) {
  const { context, page } = phone;
  await visit("attendance", "Not Started");

  await context.clearPermissions();
  await context.grantPermissions([]);
  await phone.tap("Check in");
  await phone.tap("Take photo");
  await visit("capture-denied", /needs the camera/);
  await phone.tap("Cancel");

  await context.grantPermissions(["geolocation", "camera"]);
  await context.setGeolocation({ ...POSITION, latitude: 13.2, accuracy: 240 });
  await phone.tap("Check in");
  await visit("capture-poor-fix", /more than 100\sm/);
  await context.setGeolocation(POSITION);
  await phone.tap("Try again");
  await visit("capture-needs-photo", /accuracy 12\sm/);
  await phone.tap("Take photo");
  await phone.button("Capture").click({ trial: true });
  await visit("capture-camera", "Capture");
  await phone.tap("Capture");
  await visit("capture-ready", "Retake");

  await context.setOffline(true);
  await visit("capture-offline", /Connect to send this/);
  await context.setOffline(false);
  let held;
  await page.route("**/check-in", (route) => (held = route), { times: 1 });
  await Promise.all([page.waitForRequest("**/check-in"), phone.tap("Confirm")]);
  await visit("capture-sending", "Confirm");
  await held.abort();
  await visit("capture-failed", /^Not sent/);

  await phone.tap("Confirm");
  await visit("attendance-in-progress", /^Checked in at/);
  await phone.tap("Check out");
  await visit("capture-early", /only just checked in/);
  await phone.takePhoto();
  await phone.tap("Confirm");
  await visit("attendance-completed", /^Time worked/);
}

export async function tourAttendance(app, phone, visit) {
  const first = await app.addTeam({ shift: "11:00-20:00" });
  await app.oag("site", "set", first.site, "--at", `${POSITION.latitude},${POSITION.longitude}`);
  await phone.signIn(first.operator);
  await tourCapture(phone, visit);
  await phone.fromMenu("Sign out");

  const { operator, site } = await app.addTeam({ passwordIsTemporary: 1 });
  await missCheckOut(app.db, operator);
  await phone.signIn(operator);
  await visit("attendance-missed", /has no check-out/);
  await phone.tap("Check in");
  await visit("starting-or-leaving", "Leaving now");
  await phone.tap("Cancel");
  await app.oag("day", "close", "--site", site);
  await phone.tap("Refresh");
  await visit("attendance-closed", "Closed");
  await phone.fromMenu("Sign out");
}
