import { weekdayOf } from "#rules";
import { markHoliday, EVERY_SITE, unmarkHoliday } from "../../people/holidayChanges.js";
import { listHolidays } from "../../sites/holidays.js";
import { readSitesById, requireSite } from "../../sites/sites.js";
import { withDatabase } from "../database.js";
import { confirm, printTable } from "../output.js";

const COLUMNS = { DATE: "date", DAY: "weekday", NAME: "name", SITE: "site" };

export async function declareHoliday(date, name, { site }) {
  const { place, from, to } = await withDatabase((db) => markHoliday(db, { date, name, site }));
  const renamed = from !== null && from !== to ? ` It was called ${from}.` : "";
  confirm(`${weekdayOf(date)} ${date} is a holiday at ${place}: ${to}.${renamed}`);
}

export async function withdrawHoliday(date, { site }) {
  const { place, from } = await withDatabase((db) => unmarkHoliday(db, { date, site }));
  confirm(`Removed ${from}, ${date}, for ${place}.`);
}

export async function printHolidays({ site: name }) {
  const rows = await withDatabase(async ({ read }) => {
    const chosen = name === undefined ? null : await requireSite(read, name);
    const sites = await readSitesById(read);
    return (await listHolidays(read))
      .filter(({ siteId }) => !chosen || !siteId || siteId === chosen.id)
      .map((holiday) => ({
        ...holiday,
        weekday: weekdayOf(holiday.date),
        site: sites.get(holiday.siteId)?.name ?? EVERY_SITE,
      }));
  });
  return printTable(COLUMNS, rows);
}
