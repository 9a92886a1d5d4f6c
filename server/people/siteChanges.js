// The rules of `site set`. Its options are text, and only those given change anything.
import { isClockTime } from "#rules";
import { findAccount, readAccount } from "../auth/accounts.js";
import { administer } from "../changeLog/administer.js";
import { handOverComplaints } from "../complaints/handOver.js";
import { PlainError } from "../errors.js";
import { findSite, listSites, newSite, saveSites, usualTimeZone } from "../sites/sites.js";
import { isTimeZone } from "../time.js";
import { isNone, lineProblem, problemsOf, siteNameProblem, wholeNumberProblem } from "./details.js";
import { unfitToSupervise } from "./roster.js";

const POSITION = /^\s*([-+]?\d+(?:\.\d+)?)\s*,\s*([-+]?\d+(?:\.\d+)?)\s*$/;

/** Null for what is no place. A phone without a fix reports 0,0. */
function readPosition(text) {
  if (isNone(text)) return { lat: null, lng: null };
  const [, lat, lng] = POSITION.exec(text)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng) ? { lat, lng } : null;
}

const siteProblems = problemsOf({
  name: siteNameProblem,
  timeZone: (zone) =>
    !isTimeZone(zone) && `Time zone "${zone}" is unknown: use an IANA name, such as Asia/Kolkata`,
  closesAt: (time) =>
    !isClockTime(time) && `Closing time "${time}" must be HH:MM, from 00:00 to 23:59`,
  at: (text) =>
    !readPosition(text) &&
    `Position "${text}" must be a latitude and a longitude, such as 12.9716,77.5946, or none`,
  radius: wholeNumberProblem("Radius", { min: 1, max: 100_000, unit: "metres" }),
  officer: lineProblem("Officer"),
  resolveDays: wholeNumberProblem("Time to resolve", { min: 1, max: 365, unit: "days" }),
});

async function findOfficerId(executor, code) {
  if (isNone(code)) return null;
  const officer = executor && (await findAccount(executor, code));
  const problem = unfitToSupervise(officer);
  if (problem) throw new PlainError(`Officer "${code}" ${problem}`);
  return officer.id;
}

/** The settings asked for, as they are stored. `executor` is null where there is no database yet. */
export async function planSite(executor, wanted) {
  const problems = siteProblems(wanted);
  if (problems.length > 0) throw new PlainError(problems.join("\n"));
  const { timeZone, closesAt, at, radius, officer, resolveDays } = wanted;
  return {
    ...(timeZone && { timeZone }),
    ...(closesAt && { closingTime: closesAt }),
    ...(at && readPosition(at)),
    ...(radius && { radiusM: Number(radius) }),
    ...(officer && { officerId: await findOfficerId(executor, officer) }),
    ...(resolveDays && { resolveDays: Number(resolveDays) }),
  };
}

/** A site's settings as the options of `site set` give them. */
const describeSettings = (site) => ({
  timeZone: site.timeZone,
  closesAt: site.closingTime,
  at: site.lat === null ? null : `${site.lat},${site.lng}`,
  radius: site.radiusM,
  officer: site.officerCode ?? null,
  resolveDays: site.resolveDays,
});

/** `was` is undefined for a new site. */
export function logSiteChanges(log, { site, was }) {
  const old = was ? describeSettings(was) : {};
  for (const [field, to] of Object.entries(describeSettings(site))) {
    if (to !== (old[field] ?? null)) log({ subject: site.name, field, from: old[field], to });
  }
}

export async function withOfficerCode(executor, site) {
  const officer = site.officerId && (await readAccount(executor, site.officerId));
  return { ...site, officerCode: officer?.employeeCode };
}

/** Creates the site, or changes the settings that are given. */
export const setSite = (db, wanted) =>
  administer(db, "site set", async (tx, log) => {
    const settings = await planSite(tx, wanted);
    const found = await findSite(tx, wanted.name);
    const base = found ?? newSite(wanted.name, usualTimeZone(await listSites(tx)));
    await saveSites(tx, [{ ...base, ...settings }]);

    const site = await withOfficerCode(tx, { ...base, ...settings });
    logSiteChanges(log, { site, was: found && (await withOfficerCode(tx, found)) });
    const complaints =
      site.officerId === base.officerId
        ? null
        : await handOverComplaints(tx, log, { officerSiteIds: [site.id] });
    return { site, created: !found, complaints };
  });
