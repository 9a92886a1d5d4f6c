// What held for a person on each date of a range.
import { prepareAmong } from "../db/among.js";
import { readSitesById } from "../sites/sites.js";
import { ALWAYS, holds, POSTING_FIELDS } from "./stretches.js";

const rowsOfPeople = prepareAmong((db, among, { from, to }) =>
  db
    .selectFrom("users")
    .innerJoin("postings", "postings.userId", "users.id")
    .leftJoin("spells", (join) =>
      join
        .onRef("spells.userId", "=", "users.id")
        .on("spells.to", ">=", from)
        .on("spells.from", "<=", to),
    )
    .select(["postings.userId", "createdOn", "postings.from", "postings.to", "isOperator"])
    .select([...POSTING_FIELDS, "spells.from as joined", "spells.to as left"])
    .where(among("users.id"))
    .where("postings.to", ">=", from)
    .where("postings.from", "<=", to),
);

const weekdaysOf = (weeklyOff) =>
  weeklyOff === null ? null : weeklyOff.split(",").filter(Boolean);

class Timeline {
  #range;
  // One for each stretch and spell that meet the range.
  #parts = [];

  constructor(range, createdOn) {
    this.#range = range;
    /** The day on which the account was made. */
    this.createdOn = createdOn;
  }

  include(row, site) {
    const { from, to, department, shift, grace, joined, left } = row;
    const posting = { site, department, shift, grace, weeklyOff: weekdaysOf(row.weeklyOff) };
    const spell = row.isOperator && joined ? { from: joined, to: left } : null;
    this.#parts.push({ from, to, posting, spell });
  }

  #check(date) {
    if (!holds(this.#range, date)) throw new Error(`The timeline was not read for ${date}`);
  }

  /** `{site, department, shift, grace, weeklyOff}`. Every date has one, employed or not. */
  postingOn(date) {
    this.#check(date);
    return this.#parts.find((part) => holds(part, date)).posting;
  }

  /** Each posting that meets the range, some more than once. */
  get postings() {
    return this.#parts.map(({ posting }) => posting);
  }

  /** Whether the date was spent employed, as an operator. */
  employedOn(date) {
    this.#check(date);
    return this.#parts.some((part) => holds(part, date) && part.spell && holds(part.spell, date));
  }
}

/** The timelines of these people, by id. */
export async function readTimelines(executor, userIds, { from, to }) {
  const range = { from, to };
  const rows = await rowsOfPeople(executor, userIds, range);
  const sites = await readSitesById(executor, [...new Set(rows.map(({ siteId }) => siteId))]);
  const timelines = new Map();
  for (const row of rows) {
    if (!timelines.has(row.userId)) timelines.set(row.userId, new Timeline(range, row.createdOn));
    timelines.get(row.userId).include(row, sites.get(row.siteId));
  }
  return timelines;
}

export const readTimeline = async (executor, userId, range) =>
  (await readTimelines(executor, [userId], range)).get(userId);

/** The timeline of someone who may not be saved yet. */
export function timelineOf({ stretches, spells, createdOn }, sitesById) {
  const timeline = new Timeline({ from: stretches[0].from, to: ALWAYS.to }, createdOn);
  for (const stretch of stretches) {
    for (const { from: joined, to: left } of spells.length > 0 ? spells : [{}]) {
      timeline.include({ joined, left, ...stretch }, sitesById.get(stretch.siteId));
    }
  }
  return timeline;
}

/** The ids of those posted at a site on some date of the range, employed or not. */
export async function findPostedAt(executor, siteId, { from, to }) {
  const rows = await executor
    .selectFrom("postings")
    .select("userId")
    .distinct()
    .where("siteId", "=", siteId)
    .where("to", ">=", from)
    .where("from", "<=", to)
    .execute();
  return rows.map(({ userId }) => userId);
}
