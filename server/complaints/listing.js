import { sql } from "kysely";
import { rangeEndingOn, rangeProblem, shiftDay } from "#rules";
import { prepare, prepareOne } from "../db/executor.js";
import { invalidInput } from "../errors.js";
import { dayAt, isoOrNull, startOfDay } from "../time.js";
import { readCursor, writeCursor } from "./cursor.js";
import { OWNER_COLUMN, selectComplaints, toComplaint } from "./records.js";

const FILTER_WANTS_RESOLVED = { all: null, pending: false, unresolved: false, resolved: true };

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

const pageQuery = (ownerColumn, wantsResolved) =>
  prepare((db, $) =>
    selectComplaints(db)
      .where(`complaints.${ownerColumn}`, "=", $.ownerId)
      .$if(wantsResolved !== null, (query) =>
        query.where("resolvedAt", wantsResolved ? "is not" : "is", null),
      )
      .where("createdAt", ">=", $.startsAt)
      .where(sql`("createdAt", complaints.id) < (${$.createdAt}, ${$.id})`)
      .orderBy("createdAt", "desc")
      .orderBy("complaints.id", "desc")
      // One row more tells whether a page follows. A bare parameter would make SQLite plan anew.
      .limit(sql`${$.limit} + 1`),
  );

const PAGE = mapValues(OWNER_COLUMN, (ownerColumn) =>
  mapValues(FILTER_WANTS_RESOLVED, (wantsResolved) => pageQuery(ownerColumn, wantsResolved)),
);

const OLDER_UNRESOLVED = mapValues(OWNER_COLUMN, (ownerColumn) =>
  prepareOne((db, $) => {
    const older = db
      .selectFrom("complaints")
      .where(ownerColumn, "=", $.ownerId)
      .where("resolvedAt", "is", null)
      .where("createdAt", "<", $.startsAt);
    // Asked apart, the newest is one step into the index rather than a comparison for each row.
    return db.selectNoFrom([
      older.select(db.fn.countAll().as("count")).as("count"),
      older.select(db.fn.max("createdAt").as("newestAt")).as("newestAt"),
    ]);
  }),
);

/** One page of the caller's complaints, newest first. */
export async function listComplaints(db, caller, query) {
  const { status, limit, tz = caller.timeZone } = query;
  const cursor = readCursor(query.cursor);
  const to = query.to ?? cursor?.to ?? dayAt(Date.now(), tz);
  const from = query.from ?? rangeEndingOn(to).from;
  const problem = rangeProblem({ from, to });
  if (problem) throw invalidInput({ from: problem });

  const scope = { ownerId: caller.id, startsAt: startOfDay(from, tz) };
  const rangeEnd = { createdAt: startOfDay(shiftDay(to, 1), tz), id: "" };
  const before = cursor?.last.createdAt < rangeEnd.createdAt ? cursor.last : rangeEnd;
  const rows = await PAGE[caller.role][status](db.read, { ...scope, ...before, limit });
  const older = cursor ? null : await OLDER_UNRESOLVED[caller.role](db.read, scope);
  return {
    items: rows.slice(0, limit).map(toComplaint),
    nextCursor: rows.length > limit ? writeCursor(to, rows[limit - 1]) : null,
    olderUnresolved: older?.count ?? null,
    olderUnresolvedAt: isoOrNull(older?.newestAt ?? null),
  };
}
