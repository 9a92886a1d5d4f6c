import { closeSiteDay, reopenSiteDay } from "../../attendance/closing.js";
import { checkSite, listSites, requireSite, setSite } from "../../people/sites.js";
import { withDatabase } from "../database.js";
import { confirm, printTable } from "../output.js";
import { describeSite } from "../planReport.js";

const COLUMNS = { SITE: "name", "TIME ZONE": "timeZone", "CLOSES AT": "closingTime" };

export async function setSiteHours(name, { timeZone, closesAt }) {
  const wanted = { name, timeZone, closingTime: closesAt };
  // Before a database is created for it.
  checkSite(wanted);
  const { site, created } = await withDatabase((db) => setSite(db, wanted), { create: true });
  confirm(`${created ? "The new site" : "The site"} ${describeSite(site)}.`);
}

export const printSites = async () =>
  printTable(COLUMNS, await withDatabase((db) => listSites(db.read)));

const changeDay = (change, state) => (options) =>
  withDatabase(async (db) => {
    const { name, date, changed } = await db.write(async (tx) => {
      const site = await requireSite(tx, options.site);
      return { name: site.name, ...(await change(tx, site)) };
    });
    confirm(`${date} at ${name} ${changed ? "is now" : "was already"} ${state}.`);
  });

export const closeDay = changeDay(closeSiteDay, "closed");
export const reopenDay = changeDay(reopenSiteDay, "open");
