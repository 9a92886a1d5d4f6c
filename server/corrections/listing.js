import { sql } from "kysely";
import { CORRECTION_FILTERS } from "#rules";
import { prepare } from "../db/executor.js";
import { findCorrections, forEachRole, PENDING } from "./records.js";

// Ids sort in the order they were made, and all of them before this.
const AFTER_EVERY_ID = "g";
const COMPARISON = { pending: "=", decided: "<>" };

// Ids alone, so that the indexes answer it; a team's history is never read whole.
const pageQuery = (readerColumn, filter) =>
  prepare((db, $) =>
    db
      .selectFrom("users")
      .innerJoin("corrections", "corrections.userId", "users.id")
      .select("corrections.id")
      .where(readerColumn, "=", $.readerId)
      .where("corrections.id", "<", $.cursor)
      .$if(filter in COMPARISON, (query) => query.where("status", COMPARISON[filter], PENDING))
      .orderBy("corrections.id", "desc")
      // One row more tells whether a page follows. A bare parameter would make SQLite plan anew.
      .limit(sql`${$.limit} + 1`),
  );

const PAGE = forEachRole((readerColumn) =>
  Object.fromEntries(CORRECTION_FILTERS.map((filter) => [filter, pageQuery(readerColumn, filter)])),
);

/** One page, newest first, of an operator's own or a supervisor's present operators'. */
export async function listCorrections(db, caller, { status, limit, cursor = AFTER_EVERY_ID }) {
  const rows = await PAGE[caller.role][status](db.read, { readerId: caller.id, cursor, limit });
  const ids = rows.slice(0, limit).map(({ id }) => id);
  return {
    items: (await findCorrections(db.read, ids)).reverse(),
    nextCursor: rows.length > limit ? ids.at(-1) : null,
  };
}
