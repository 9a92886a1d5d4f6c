import { ROLE } from "#rules";
import { chooseAccount } from "../auth/accounts.js";
import { newId } from "../db/ids.js";
import { foldedKey, matchKey } from "../matchKeys.js";
import { listSites, newSite, siteKey, usualTimeZone } from "../sites/sites.js";
import { readPeople } from "./queries.js";

export const unknownPerson = (code) => `Nobody has the employee ID "${code}"`;

/** Why `person` cannot take operators and complaints; null when they can. */
export function unfitToSupervise(person) {
  if (!person) return "does not exist";
  if (person.role !== ROLE.SUPERVISOR) return "does not have the supervisor role";
  return person.active ? null : "is disabled";
}

export const keysOf = (code) => ({
  employeeCode: code.trim(),
  codeKey: matchKey(code),
  foldedKey: foldedKey(code),
});

/** Returns a function that gives the `items` with a key, as `keyOf` makes it. */
export function indexBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return (key) => groups.get(key) ?? [];
}

/** A working copy of all people and sites, which remembers how they are stored. */
export class Roster {
  #stored;
  #byId;
  #byKey;
  #storedAlike;
  #sites;
  #newZone;
  sitesById;
  newSites = [];

  /** Without a database there is nobody yet. */
  static async read(executor) {
    if (!executor) return new Roster([], []);
    return new Roster(await readPeople(executor), await listSites(executor));
  }

  constructor(rows, sites) {
    this.#stored = new Map(rows.map((row) => [row.id, row]));
    this.#byId = new Map(rows.map((row) => [row.id, { ...row }]));
    this.#byKey = new Map(this.people.map((person) => [person.codeKey, person]));
    this.#storedAlike = indexBy(this.people, (person) => person.foldedKey);
    this.#sites = new Map(sites.map((site) => [siteKey(site.name), site]));
    this.sitesById = new Map(sites.map((site) => [site.id, site]));
    this.#newZone = usualTimeZone(sites);
  }

  get people() {
    return [...this.#byId.values()];
  }

  withId(id) {
    return this.#byId.get(id);
  }

  findExactly(employeeCode) {
    return this.#byKey.get(matchKey(employeeCode));
  }

  /** Finds someone as signing in does, whichever script's digits are typed. */
  find(code) {
    return this.findExactly(code) ?? chooseAccount(this.#storedAlike(foldedKey(code)), code);
  }

  /** The person as the database holds them; undefined for a newcomer. */
  stored(person) {
    return this.#stored.get(person.id);
  }

  add(employeeCode) {
    const person = { id: newId(), ...keysOf(employeeCode), supervisorId: null, active: 1 };
    this.#byId.set(person.id, person);
    this.#byKey.set(person.codeKey, person);
    return person;
  }

  /** The site of that name, made with the defaults if there is none. */
  site(name) {
    const key = siteKey(name);
    if (!this.#sites.has(key)) {
      const site = newSite(name, this.#newZone);
      this.#sites.set(key, site);
      this.sitesById.set(site.id, site);
      this.newSites.push(site);
    }
    return this.#sites.get(key);
  }

  /** Whether `column` differs from what is stored. Never so for a newcomer. */
  changed(person, column) {
    const stored = this.stored(person);
    return stored !== undefined && person[column] !== stored[column];
  }
}
