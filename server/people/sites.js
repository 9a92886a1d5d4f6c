import { DEFAULT_CLOSING_TIME, isClosingTime } from "../attendance/workday.js";
import { matchKey } from "../auth/accounts.js";
import { newId } from "../db/ids.js";
import { PlainError } from "../errors.js";
import { isTimeZone, serverTimeZone } from "../time.js";
import { siteNameProblem } from "./details.js";

// A doubled or no-break space must not make a look-alike site with other hours.
const tidy = (name) => name.trim().replace(/\s+/g, " ");

export const siteKey = (name) => matchKey(tidy(name));

export const newSite = (name, timeZone = serverTimeZone()) => ({
  id: newId(),
  name: tidy(name),
  nameKey: siteKey(name),
  timeZone,
  closingTime: DEFAULT_CLOSING_TIME,
});

const selectSites = (executor) => executor.selectFrom("sites").selectAll();

export const listSites = (executor) => selectSites(executor).orderBy("nameKey").execute();

const findSite = (executor, name) =>
  selectSites(executor).where("nameKey", "=", siteKey(name)).executeTakeFirst();

export async function requireSite(executor, name) {
  const site = await findSite(executor, name);
  if (!site) throw new PlainError(`There is no site "${name}". See: oag site list`);
  return site;
}

export function checkSite({ name, timeZone, closingTime }) {
  const problems = [siteNameProblem(name)];
  if (timeZone !== undefined && !isTimeZone(timeZone)) {
    problems.push(`Time zone "${timeZone}" is unknown: use an IANA name, such as Asia/Kolkata`);
  }
  if (closingTime !== undefined && !isClosingTime(closingTime)) {
    problems.push(`Closing time "${closingTime}" must be HH:MM, from 00:00 to 23:59`);
  }
  if (problems.some(Boolean)) throw new PlainError(problems.filter(Boolean).join("\n"));
}

/** Creates the site, or changes the hours that are given. */
export async function setSite(db, { name, timeZone, closingTime }) {
  checkSite({ name, timeZone, closingTime });
  return db.write(async (tx) => {
    const found = await findSite(tx, name);
    const site = found ?? newSite(name);
    const hours = {
      timeZone: timeZone ?? site.timeZone,
      closingTime: closingTime ?? site.closingTime,
    };
    const saving = found
      ? tx.updateTable("sites").set(hours).where("id", "=", site.id)
      : tx.insertInto("sites").values({ ...site, ...hours });
    await saving.execute();
    return { site: { ...site, ...hours }, created: !found };
  });
}
