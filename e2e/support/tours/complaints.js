import { DAY_MS, shiftDay } from "#rules";
import { addOfficer, backdateComplaints, checkbox, reply } from "../complaints.js";
import { recordDay, TODAY } from "../days.js";

const DISPUTED_DAY = shiftDay(TODAY, -2);

async function tourFiling(phone, visit) {
  await phone.openTab("My Complaints");
  await visit("complaints-empty", "No complaints in this period");
  await phone.openTab("New Complaint");
  await phone.tap("Submit");
  await visit("new-complaint-errors", "Choose a type");
  await phone.field("Type").selectOption("CONVEYANCE");
  await phone.fill({
    Description: "The morning shuttle was 40 minutes late three days this week.",
  });
  await checkbox(phone, "grievance officer").click();
  await visit("new-complaint-confidential", /Your supervisor will not see it/);
  await checkbox(phone, "grievance officer").click();
  await visit("new-complaint", "61/1000");
  await phone.tap("Submit");
  await phone.see("0/1000");
  await phone.fill({ "About a day (optional)": DISPUTED_DAY });
  await phone.fileComplaint("Over Time", "Three hours of overtime are missing from this day.");
  await phone.see("0/1000");
}

async function tourSupervising(phone, visit) {
  await phone.cards.first().click();
  await phone.tap("Reply");
  await phone.fill({ "Your reply": "Who asked you to stay on?" });
  await visit("reply", "25/500");
  await phone.tap("Send");
  await visit("update-replied", "Reply sent");
  await phone.choose("Waiting for Management Response");
  await phone.fill({ Remark: "Sent to payroll today." });
  await phone.tap("Save");
  await visit("dashboard-saved", /^Status changed/);
  await phone.seeNo(/^Status changed/);
  await visit("dashboard", "3 older unresolved");
  await phone.tap("Choose a month");
  await visit("choose-month", "Dec");
  await phone.tap("Cancel");
  await phone.tap("Search");
  await phone.fill({ "Name, code or reference": "nobody" });
  await visit("search", "No complaints found");
  await phone.tap("Close search");

  await phone.cards.first().click();
  await phone.choose("Resolved");
  await visit("update-needs-remark", "Remark is required");
  await phone.fill({ Remark: "Paid with this month's salary." });
  await visit("update", "Sent to payroll today.");
  await phone.tap("Save");
  await phone.see(/^Status changed/);
}

async function tourFollowing(phone, visit) {
  await phone.openTab("My Complaints");
  await visit("complaints", "3 older unresolved");
  await phone.cards.first().click();
  await visit("complaint-detail", "Paid with this month's salary.");
  await phone.tap("Back");

  await phone.page.getByRole("switch", { name: "3 overdue" }).click();
  await visit("complaints-overdue", "Backdated complaint 1.");
  await phone.cards.first().click();
  await reply(phone, "Is there any news?");
  await phone.seeNo("Reply sent");
  await visit("complaint-overdue", "Send to the officer");
  await phone.tap("Send to the officer");
  await visit("escalate", /cannot be undone/);
  await phone.tap("Send");
  await visit("complaint-escalated", "With Test Officer");
  await phone.tap("Back");

  await phone.choose("All");
  await phone.seeNo("Sent to the grievance officer");
  await phone.context.setOffline(true);
  await visit("complaints-offline", /^You are offline/);
  await phone.context.setOffline(false);
}

export async function tourComplaints(app, phone, visit) {
  const { site, supervisor, operator } = await app.addTeam({ shift: "08:00-17:00" });
  await addOfficer(app.db, site);
  await recordDay(app.db, operator, DISPUTED_DAY, "08:00-17:00");
  const as = async (person, part) => {
    await phone.signIn(person);
    await part(phone, visit);
    await phone.fromMenu("Sign out");
  };

  await as(operator, tourFiling);
  await backdateComplaints(app.db, operator, [40 * DAY_MS, 50 * DAY_MS, 60 * DAY_MS]);
  await as(supervisor, tourSupervising);
  await as(operator, tourFollowing);
}
