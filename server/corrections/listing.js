import { sql } from "kysely";
import { CORRECTION_FILTERS, DAY_MS, ROLE } from "#rules";
import { prepare } from "../db/executor.js";
import { idsFrom, madeAt } from "../db/ids.js";
import { findCorrections, forEachRole, PENDING } from "./records.js";

// Ids sort in the order they were made, and all of them before this.
const AFTER_EVERY_ID = "g";
const COMPARISON = { pending: "=", decided: "<>" };

// A team's corrections must be sorted together, so a page is sought among the recent ones first.
const REACHES_MS = [32 * DAY_MS, 256 * DAY_MS, Infinity];

// Ids alone, so that the indexes answer it.
const pageQuery = (readerColumn, filter) =>
  prepare((db, $) =>
    db
      .selectFrom("users")
      .innerJoin("corrections", "corrections.userId", "users.id")
      .select("corrections.id")
      .where(readerColumn, "=", $.readerId)
      .where("corrections.id", "<", $.cursor)
      .where("corrections.id", ">=", $.floor)
      .$if(filter in COMPARISON, (query) => query.where("status", COMPARISON[filter], PENDING))
      .orderBy("corrections.id", "desc")
      // One row more tells whether a page follows. A bare parameter would make SQLite plan anew.
      .limit(sql`${$.limit} + 1`),
  );

const PAGE = forEachRole((readerColumn) =>
  Object.fromEntries(CORRECTION_FILTERS.map((filter) => [filter, pageQuery(readerColumn, filter)])),
);

async function findPage(executor, caller, { status, limit, cursor }) {
  const isLong = caller.role === ROLE.SUPERVISOR && status !== "pending";
  const newestAt = cursor ? madeAt(cursor) : Date.now();
  const search = { readerId: caller.id, cursor: cursor ?? AFTER_EVERY_ID, limit };
  for (const reach of isLong ? REACHES_MS : [Infinity]) {
    const floor = idsFrom(newestAt - reach);
    const rows = await PAGE[caller.role][status](executor, { floor, ...search });
    if (rows.length > limit || reach === Infinity) return rows;
  }
}

/** One page, newest first, of an operator's own or a supervisor's present operators'. */
export async function listCorrections(db, caller, query) {
  const { limit } = query;
  const rows = await findPage(db.read, caller, query);
  const ids = rows.slice(0, limit).map(({ id }) => id);
  return {
    items: (await findCorrections(db.read, ids)).reverse(),
    nextCursor: rows.length > limit ? ids.at(-1) : null,
  };
}
