// A site is `{id, name, timeZone, closingTime, lat, lng, radiusM, officerId, resolveDays}`.
// Without a boundary, `lat` and `lng` are null.
import { prepareAmong } from "../db/among.js";
import { prepareInsert } from "../db/batches.js";
import { prepare, prepareOne } from "../db/executor.js";
import { newId } from "../db/ids.js";
import { PlainError } from "../errors.js";
import { matchKey } from "../matchKeys.js";
import { serverTimeZone } from "../time.js";

export const SITE_DEFAULTS = {
  closingTime: "23:59",
  lat: null,
  lng: null,
  radiusM: 200,
  officerId: null,
  resolveDays: 7,
};

const SITE_SETTINGS = ["timeZone", ...Object.keys(SITE_DEFAULTS)];

// A doubled or no-break space must not make a look-alike site with other hours.
const tidy = (name) => name.trim().replace(/\s+/g, " ");

export const siteKey = (name) => matchKey(tidy(name));

/** The zone for a new site: the one that all `sites` share, or else the server's. */
export function usualTimeZone(sites) {
  const zones = new Set(sites.map((site) => site.timeZone.toLowerCase()));
  return zones.size === 1 ? sites[0].timeZone : serverTimeZone();
}

export const newSite = (name, timeZone) => ({
  id: newId(),
  name: tidy(name),
  timeZone,
  ...SITE_DEFAULTS,
});

export const boundaryOf = ({ name, lat, lng, radiusM }) =>
  lat === null ? null : { site: name, lat, lng, radiusM };

const selectSites = (db) => db.selectFrom("sites").select(["id", "name", ...SITE_SETTINGS]);

const siteByKey = prepareOne((db, $) => selectSites(db).where("nameKey", "=", $.nameKey));

export const listSites = prepare((db) => selectSites(db).orderBy("nameKey"));

const sitesAmong = prepareAmong((db, among) => selectSites(db).where(among("id")));

/** All sites by id, or those of `ids`. */
export async function readSitesById(executor, ids) {
  const sites = await (ids ? sitesAmong(executor, ids) : listSites(executor));
  return new Map(sites.map((site) => [site.id, site]));
}

export const findSite = (executor, name) => siteByKey(executor, { nameKey: siteKey(name) });

export async function requireSite(executor, name) {
  const site = await findSite(executor, name);
  if (!site) throw new PlainError(`There is no site "${name}". See: oag site list`);
  return site;
}

const upsertSites = prepareInsert("sites", ["id", "name", "nameKey", ...SITE_SETTINGS], {
  updating: SITE_SETTINGS,
});

/** Inserts the new sites and updates the others. */
export const saveSites = (tx, sites) =>
  upsertSites(
    tx,
    sites.map((site) => ({ ...site, nameKey: siteKey(site.name) })),
  );
