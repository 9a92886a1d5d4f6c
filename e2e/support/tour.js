// Walks through every screen and dialog state, for the accessibility check and the screenshots.
import { DAY_MS } from "#rules";
import { backdateComplaints } from "./complaints.js";
import { POSITION } from "./phone.js";

async function tourAttendance(phone, visit) {
  const { context, page } = phone;
  await visit("attendance", "Not Started");

  await context.clearPermissions();
  await context.grantPermissions([]);
  await phone.tap("Check in");
  await phone.tap("Take photo");
  await visit("capture-denied", /needs the camera/);
  await phone.tap("Cancel");

  await context.grantPermissions(["geolocation", "camera"]);
  await context.setGeolocation({ ...POSITION, accuracy: 240 });
  await phone.tap("Check in");
  await visit("capture-poor-fix", /more than 100\sm/);
  await context.setGeolocation(POSITION);
  await phone.tap("Try again");
  await visit("capture-needs-photo", /accuracy 12 m/);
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
  await phone.punch("Check out");
  await visit("attendance-completed", /^Time worked/);
}

async function tourFiling(phone, visit) {
  await phone.openTab("My Complaints");
  await visit("complaints-empty", "No complaints in this period");
  await phone.seeNo(/^Checked out at/);
  await phone.openTab("New Complaint");
  await phone.tap("Submit");
  await visit("new-complaint-errors", "Choose a type");
  await phone.field("Type").selectOption("CONVEYANCE");
  await phone.fill({
    Description: "The morning shuttle was 40 minutes late three days this week.",
  });
  await visit("new-complaint", "61/1000");
  await phone.tap("Submit");
  await phone.see("0/1000");
  await phone.fileComplaint("Over Time", "Twelve hours of overtime are missing from my payslip.");
  await phone.see("0/1000");
}

async function tourSupervising(phone, visit) {
  await phone.updateFirstCard("Waiting for Management Response", "Sent to payroll today.");
  await visit("dashboard-saved", /^Status changed/);
  await phone.seeNo(/^Status changed/);
  await visit("dashboard", "3 older unresolved");
  await phone.cards.first().click();
  await phone.choose("Resolved");
  await visit("update-needs-remark", "Remark is required");
  await phone.fill({ Remark: "Paid with this month's salary." });
  await visit("update", "Sent to payroll today.");
  await phone.tap("Save");
  await phone.see(/^Status changed/);
  await phone.seeNo(/^Status changed/);

  await phone.tap("Menu");
  await visit("menu", "Sign out");
  await phone.tap("Change Password");
  await phone.tap("Save");
  await visit("change-password", "New password is required");
  await phone.tap("Back");
}

/** Calls `look(name)` in each state. */
export async function tour(app, phone, look) {
  const { site, supervisor, operator } = await app.addTeam();
  const visit = (name, landmark) => phone.see(landmark).then(() => look(name));

  await visit("sign-in", "Welcome");
  await phone.signIn({ ...operator, password: "wrong" });
  await visit("sign-in-refused", "Invalid credentials");
  await phone.signIn(operator);
  await tourAttendance(phone, visit);
  await tourFiling(phone, visit);
  await phone.fromMenu("Sign out");

  await backdateComplaints(app.db, operator, [40 * DAY_MS, 50 * DAY_MS, 60 * DAY_MS]);
  await phone.signIn(supervisor);
  await tourSupervising(phone, visit);
  await phone.fromMenu("Sign out");

  await app.oag("day", "close", "--site", site);
  await phone.signIn(operator);
  await visit("attendance-closed", "Closed");
  await phone.openTab("My Complaints");
  await visit("complaints", "3 older unresolved");
  await phone.cards.first().click();
  await visit("complaint-detail", "Filed");
  await phone.tap("Back");
  await phone.context.setOffline(true);
  await visit("complaints-offline", /^You are offline/);
}
