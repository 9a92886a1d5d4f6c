// The rules of the `holiday` commands. Without a `site`, a holiday is every site's.
import { monthOf } from "#rules";
import { administer } from "../changeLog/administer.js";
import { PlainError } from "../errors.js";
import { dropHoliday, holidaysOn, saveHoliday } from "../sites/holidays.js";
import { isMonthLocked } from "../sites/lockedMonths.js";
import { requireSite } from "../sites/sites.js";
import { dateProblem, lineProblem, problemsOf, siteNameProblem } from "./details.js";

export const EVERY_SITE = "every site";

const holidayProblems = problemsOf({
  date: dateProblem("Date"),
  name: lineProblem("The holiday's name"),
  site: siteNameProblem,
});

/** Runs `change(tx, {date, siteId}, holidays of that date)`, and logs the name that it returns. */
const changeHoliday = (db, command, wanted, change) =>
  administer(db, command, async (tx, log) => {
    const problems = holidayProblems(wanted);
    if (problems.length > 0) throw new PlainError(problems.join("\n"));
    const { date } = wanted;
    const site = wanted.site === undefined ? null : await requireSite(tx, wanted.site);
    const month = monthOf(date);
    if (await isMonthLocked(tx, month)) {
      throw new PlainError(`${month} is locked. To change it, first run oag month unlock ${month}`);
    }
    const siteId = site?.id ?? null;
    const all = await holidaysOn(tx, date);
    const from = all.find((holiday) => holiday.siteId === siteId)?.name ?? null;
    const to = await change(tx, { date, siteId, name: from }, all);
    const place = site?.name ?? EVERY_SITE;
    if (from !== to) log({ subject: place, field: `holiday ${date}`, from, to });
    return { date, place, from, to };
  });

/** Adding a date again renames it. */
export const markHoliday = (db, wanted) =>
  changeHoliday(db, "holiday add", wanted, async (tx, holiday) => {
    const name = wanted.name.trim();
    await saveHoliday(tx, { ...holiday, name });
    return name;
  });

function whyNotRemovable({ date, siteId }, all) {
  if (siteId === null && all.length > 0) {
    return `${date} is a holiday only at some sites: name one with --site`;
  }
  return all.some((holiday) => holiday.siteId === null)
    ? `${date} is a holiday at every site: remove it without --site, then add it where it holds`
    : `There is no such holiday on ${date}. See: oag holiday list`;
}

export const unmarkHoliday = (db, wanted) =>
  changeHoliday(db, "holiday remove", wanted, async (tx, holiday, all) => {
    if (holiday.name === null) throw new PlainError(whyNotRemovable(holiday, all));
    await dropHoliday(tx, holiday);
    return null;
  });
