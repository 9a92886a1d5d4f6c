import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import {
  ignoresDates,
  matchesFilter,
  rangeEndingOn,
  rangeProblem,
  referenceIn,
  shiftDay,
} from "#rules";
import { prepare } from "../db/executor.js";
import { invalidInput } from "../errors.js";
import { foldedKey, plainDigits } from "../matchKeys.js";
import { dayAt, isoOrNull, startOfDay } from "../time.js";
import { maySee, SIDE } from "./access.js";
import { toComplaint } from "./answers.js";
import { countOlderUnresolved } from "./counts.js";
import { readCursor, writeCursor } from "./cursor.js";
import { presentSiteOf } from "./presentSite.js";
import { findByReference, selectComplaints } from "./records.js";

const SEARCH_BATCH = 250;
const NO_UPPER_END = { createdAt: Number.MAX_SAFE_INTEGER, id: "" };

const unresolved = (query) => query.where("resolvedAt", "is", null);

const NARROW = {
  all: (query) => query,
  pending: unresolved,
  unresolved,
  resolved: (query) => query.where("resolvedAt", "is not", null),
  unread: (query, $, side) => query.where(side.news, "is not", null),
  // The sum keeps the index of deadlines out of it, which would need a sort.
  overdue: (query, $) => unresolved(query).where(sql`"dueAt" + 0`, "<", $.now),
};

const pageQuery = (side, narrow) =>
  prepare((db, $) =>
    narrow(selectComplaints(db), $, side)
      .where(`complaints.${side.owner}`, "=", $.ownerId)
      .where("createdAt", ">=", $.startsAt)
      .where(sql`("createdAt", complaints.id) < (${$.createdAt}, ${$.id})`)
      .orderBy("createdAt", "desc")
      .orderBy("complaints.id", "desc")
      // A bare parameter would make SQLite plan anew.
      .limit(sql`${$.count} + 0`),
  );

const PAGES = new Map(
  Object.entries(SIDE).flatMap(([role, side]) =>
    Object.entries(NARROW).map(([filter, narrow]) => [
      `${role} ${filter}`,
      pageQuery(side, narrow),
    ]),
  ),
);

const newestFirst = (a, b) => b.createdAt - a.createdAt || (a.id < b.id) - (a.id > b.id);

/** Matched here, since neither database folds the letter case of every script alike. */
async function searchByOperator(readRows, search, before, count) {
  const wanted = foldedKey(search);
  const verdicts = new Map();
  const matches = ({ operatorId, operatorName, operatorCode }) => {
    if (!verdicts.has(operatorId)) {
      verdicts.set(
        operatorId,
        [operatorName, operatorCode].some((text) => foldedKey(text).includes(wanted)),
      );
    }
    return verdicts.get(operatorId);
  };
  const found = [];
  for (let last = before; ;) {
    const rows = await readRows(last, SEARCH_BATCH);
    found.push(...rows.filter(matches));
    if (found.length >= count || rows.length < SEARCH_BATCH) return found;
    last = rows.at(-1);
    await nextTurn();
  }
}

async function findCited(db, caller, { q, status }, now) {
  const reference = referenceIn(plainDigits(q));
  const row = reference && (await findByReference(db.read, reference));
  return maySee(caller, row) && matchesFilter(toComplaint(row, caller.role, now), status)
    ? row
    : null;
}

/** One page of the caller's complaints, newest first. */
export async function listComplaints(db, caller, query) {
  const { status, limit, to, q } = query;
  const now = Date.now();
  const tz = query.tz ?? (await presentSiteOf(db.read, caller.id)).timeZone;
  const today = dayAt(now, tz);
  const cursor = readCursor(query.cursor);
  const lastDay = to ?? cursor?.lastDay ?? today;
  const from = query.from ?? rangeEndingOn(lastDay).from;
  // Without an upper end, a start that is still to come reverses nothing.
  const problem = (to || from <= lastDay) && rangeProblem({ from, to: lastDay });
  if (problem) throw invalidInput({ from: problem });

  const startsAt = startOfDay(from, tz);
  const isDated = !ignoresDates(status);
  const end = isDated && to ? { createdAt: startOfDay(shiftDay(to, 1), tz), id: "" } : NO_UPPER_END;
  const before = cursor?.last.createdAt < end.createdAt ? cursor.last : end;
  const scope = { ownerId: caller.id, startsAt: isDated ? startsAt : 0, now };
  const readRows = ({ createdAt, id }, count) =>
    PAGES.get(`${caller.role} ${status}`)(db.read, { ...scope, createdAt, id, count });

  // One row more tells whether a page follows.
  const rows = await (q
    ? searchByOperator(readRows, q, before, limit + 1)
    : readRows(before, limit + 1));
  const cited = q && (await findCited(db, caller, query, now));
  const isNew = cited && !rows.some(({ id }) => id === cited.id);
  if (isNew && (!cursor || newestFirst(cursor.last, cited) < 0)) {
    rows.push(cited);
    rows.sort(newestFirst);
  }
  const older = cursor ? null : await countOlderUnresolved(db.read, caller, { startsAt });
  return {
    items: rows.slice(0, limit).map((row) => toComplaint(row, caller.role, now)),
    nextCursor: rows.length > limit ? writeCursor(lastDay, rows[limit - 1]) : null,
    olderUnresolved: older?.count ?? null,
    olderUnresolvedAt: isoOrNull(older?.newestAt ?? null),
    today,
  };
}
