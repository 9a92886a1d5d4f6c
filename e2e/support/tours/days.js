import { daysIn, rangeOfMonth, shiftDay, weekdayOf } from "#rules";
import { accepted } from "../../../server/testing/client.js";
import { addPerson } from "../../../server/testing/people.js";
import { LAST_MONTH, openCalendarDay, recordDay, TODAY } from "../days.js";

const POSTING = { shift: "08:00-17:00", weeklyOff: ["Sun"] };

const WORKDAYS = daysIn(rangeOfMonth(LAST_MONTH)).filter((date) => weekdayOf(date) !== "Sun");
const UNFINISHED_DAY = WORKDAYS[11];

async function addTeamWithDays(app) {
  const team = await app.addTeam({ ...POSTING, name: "Operator 01" });
  const { site, supervisor, operator } = team;
  const add = (name, posting) =>
    addPerson(app.db, { site, supervisor, name, ...POSTING, ...posting });

  const unusual = { 4: "08:40-17:05", 7: null, 11: "08:02", 16: "07:55-19:30" };
  for (const [index, date] of WORKDAYS.entries()) {
    const times = index in unusual ? unusual[index] : "07:55-17:03";
    if (times) await recordDay(app.db, operator, date, times);
  }
  await accepted(app.api.checkIn(await add("Operator 02", { shift: null }), { mocked: true }));
  const [date, lastDate] = [3, 6].map((count) => shiftDay(TODAY, count));
  const leave = { kind: "LEAVE", date, lastDate, reason: "A family wedding" };
  await accepted(app.api.correct(await add("Operator 03", { shift: "15:00-23:00" }), leave));
  return team;
}

async function tourAsking(phone, visit) {
  await phone.tap("See the month");
  await phone.tap("Previous month");
  await visit("month", "Days late");
  await phone.tap("Ask for leave");
  await visit("leave", "1 day");
  await phone.tap("Cancel");

  await openCalendarDay(phone, UNFINISHED_DAY);
  await visit("day", "Check-in photo");
  await phone.tap("Ask for a correction");
  await phone.fill({ Ended: "19:00" });
  await phone.choose("Forgot");
  await visit("correction", "10 h 58 min");
  await phone.tap("Add a second period");
  await phone.tap("Send request");
  await visit("correction-errors", "Choose a time");
  await phone.tap("Remove the second period");
  await phone.tap("Send request");
  await visit("day-pending", "Request pending");
  await phone.tap("Back");
  await phone.tap("Back");
  await visit("attendance-request", "My requests");
}

async function tourDeciding(phone, visit) {
  await phone.openTab("Team");
  await visit("team", "Missing");
  await phone.page.getByTestId("member-card").first().click();
  await visit("team-day", "Enter times");
  await phone.tap("Back");

  await phone.openTab("Requests");
  await visit("requests", "Forgot");
  await phone.page.getByTestId("correction-card").first().click();
  await visit("request", "If approved");
  await phone.tap("Decline");
  await phone.tap("Decline");
  await visit("request-needs-remark", "Remark is required");
  await phone.tap("Back");
  await phone.tap("Approve");
  await phone.see("Request approved");
}

export async function tourDays(app, phone, visit) {
  const { supervisor, operator } = await addTeamWithDays(app);
  await phone.signIn(operator);
  await tourAsking(phone, visit);
  await phone.fromMenu("Sign out");

  await phone.signIn(supervisor);
  await tourDeciding(phone, visit);
  await phone.fromMenu("Sign out");
}
