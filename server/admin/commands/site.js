import { planSite, setSite, withOfficerCode } from "../../people/siteChanges.js";
import { listHolidays } from "../../sites/holidays.js";
import { listSites } from "../../sites/sites.js";
import { dayAt } from "../../time.js";
import { beforeCreating, withDatabase } from "../database.js";
import { confirm, counted, printTable, warn } from "../output.js";
import { describeHandOver, describeSite } from "../planReport.js";

const COLUMNS = {
  SITE: "name",
  "TIME ZONE": "timeZone",
  "CLOSES AT": "closingTime",
  BOUNDARY: "boundary",
  OFFICER: "officerCode",
  "RESOLVE IN": "timeToResolve",
  "NEXT HOLIDAY": "nextHoliday",
};

const forReading = (site) => ({
  ...site,
  boundary: site.lat === null ? null : `${site.radiusM} m around ${site.lat},${site.lng}`,
  timeToResolve: counted(site.resolveDays, "day"),
});

export async function changeSite(name, options) {
  const wanted = { name, ...options };
  // Checked before a database is created for it.
  await beforeCreating((executor) => planSite(executor, wanted));
  const outcome = await withDatabase((db) => setSite(db, wanted), { create: true });
  const { boundary, officerCode, timeToResolve } = forReading(outcome.site);
  confirm(
    `${outcome.created ? "The new site" : "The site"} ${describeSite(outcome.site)}.\n` +
      `Boundary: ${boundary ?? "none"}. Grievance officer: ${officerCode ?? "none"}. ` +
      `Complaints are due in ${timeToResolve}.${describeHandOver(outcome)}`,
  );
  if (options.radius && !boundary) warn("a radius does nothing without --at LAT,LNG");
}

function nextHolidayAt(site, holidays) {
  const today = dayAt(Date.now(), site.timeZone);
  const holds = ({ date, siteId }) => date >= today && (siteId ?? site.id) === site.id;
  return holidays.find(holds)?.date;
}

export async function printSites() {
  const rows = await withDatabase(async ({ read }) => {
    const holidays = await listHolidays(read);
    const sites = await Promise.all(
      (await listSites(read)).map((one) => withOfficerCode(read, one)),
    );
    return sites.map((site) => ({
      ...forReading(site),
      nextHoliday: nextHolidayAt(site, holidays),
    }));
  });
  return printTable(COLUMNS, rows);
}
