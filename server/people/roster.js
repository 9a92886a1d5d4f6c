import { ROLE } from "#rules";
import { foldedKey, matchKey } from "../matchKeys.js";
import { newId } from "../db/ids.js";
import { serverTimeZone } from "../time.js";
import { CHANGEABLE } from "./queries.js";
import { newSite, siteKey } from "./sites.js";

/** Why `person` cannot take operators and complaints; null when they can. */
export function unfitToSupervise(person) {
  if (!person) return "does not exist";
  if (person.role !== ROLE.SUPERVISOR) return "does not have the supervisor role";
  return person.active ? null : "is disabled";
}

/** A working copy of some people and all sites, which remembers what it was given. */
export class Roster {
  #stored = new Map();
  #people = new Map();
  #sites;
  #defaultZone;
  newSites = [];

  constructor(sites) {
    this.#sites = new Map(sites.map((site) => [site.nameKey, site]));
  }

  include(rows) {
    for (const row of rows.filter(({ codeKey }) => !this.#people.has(codeKey))) {
      this.#stored.set(row.codeKey, row);
      this.#people.set(row.codeKey, { ...row });
    }
  }

  get people() {
    return [...this.#people.values()];
  }

  find(employeeCode) {
    return this.#people.get(matchKey(employeeCode));
  }

  /** The person as the database holds them; undefined for a newcomer. */
  stored(person) {
    return this.#stored.get(person.codeKey);
  }

  add(employeeCode) {
    const person = {
      id: newId(),
      employeeCode: employeeCode.trim(),
      codeKey: matchKey(employeeCode),
      foldedKey: foldedKey(employeeCode),
      supervisorId: null,
      active: 1,
    };
    this.#people.set(person.codeKey, person);
    return person;
  }

  /** The site of that name, made with the defaults if there is none. */
  site(name) {
    const key = siteKey(name);
    if (!this.#sites.has(key)) {
      this.#defaultZone ??= serverTimeZone();
      this.#sites.set(key, newSite(name, this.#defaultZone));
      this.newSites.push(this.#sites.get(key));
    }
    return this.#sites.get(key);
  }

  /** Whether one of `columns` differs from what is stored. Never so for a newcomer. */
  changed(person, columns = CHANGEABLE) {
    const stored = this.stored(person);
    return stored !== undefined && columns.some((column) => person[column] !== stored[column]);
  }
}
