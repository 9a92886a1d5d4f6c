import { DAY_STATE } from "#rules";
import { closeEarly, datesOf, planClosing, reopenSite } from "../../attendance/closing.js";
import { administer } from "../../changeLog/administer.js";
import { PlainError } from "../../errors.js";
import { requireSite } from "../../sites/sites.js";
import { withDatabase } from "../database.js";
import { confirm, counted, note, warn } from "../output.js";

const people = (days) => counted(days.length, "person", "people");

function describeClosing(site, date, { days }) {
  const ofDate = days.filter((day) => day.date === date);
  const atWork = ofDate.filter(({ state }) => state === DAY_STATE.IN_PROGRESS);
  return `${date} at ${site.name}, for ${people(ofDate)} (${atWork.length} still checked in)`;
}

export async function closeDay({ site: name, dryRun }) {
  const { site, plan } = await withDatabase((db) =>
    administer(db, "day close", async (tx, log) => {
      const site = await requireSite(tx, name);
      const plan = await planClosing(tx, site);
      if (!dryRun) {
        for (const date of plan.dates) note(`Closing ${describeClosing(site, date, plan)}.`);
        await closeEarly(tx, site, plan, log);
      }
      return { site, plan };
    }),
  );
  if (plan.dates.length === 0) confirm(`${plan.siteDate} at ${site.name} was already closed.`);
  for (const date of plan.dates) {
    if (dryRun) confirm(`Would close ${describeClosing(site, date, plan)}.`);
    else confirm(`${date} at ${site.name} is now closed.`);
  }
}

function describeStillClosed(site, date, days) {
  const closed = days.filter((day) => day.date === date && day.state === DAY_STATE.CLOSED);
  const whom = closed.length < days.length ? ` for ${people(closed)}` : "";
  return `${date} at ${site.name} is past its closing time${whom}, and cannot be reopened. A correction can put a day right.`;
}

export async function reopenDay({ site: name }) {
  const { site, dates, days } = await withDatabase((db) =>
    administer(db, "day reopen", async (tx, log) => {
      const site = await requireSite(tx, name);
      return { site, ...(await reopenSite(tx, site, log)) };
    }),
  );
  const stillClosed = datesOf(days.filter(({ state }) => state === DAY_STATE.CLOSED)).map((date) =>
    describeStillClosed(site, date, days),
  );
  if (dates.length > 0) {
    for (const date of dates) confirm(`${date} at ${site.name} is now open.`);
    stillClosed.forEach(warn);
  } else if (stillClosed.length > 0) {
    throw new PlainError(stillClosed.join("\n"));
  } else {
    for (const date of datesOf(days)) confirm(`${date} at ${site.name} was already open.`);
  }
}
