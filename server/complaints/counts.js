// A supervisor's backlog can be years deep, so its old part is found by subtracting the recent.
// An operator's is a handful, and is simply counted.
import { sql } from "kysely";
import { ROLE } from "#rules";
import { prepareOne } from "../db/executor.js";
import { SIDE } from "./access.js";
import { backlogOf } from "./backlog.js";

const owned = (db, $, role) => db.selectFrom("complaints").where(SIDE[role].owner, "=", $.ownerId);
const unresolved = (db, $, role) => owned(db, $, role).where("resolvedAt", "is", null);
const countOf = (query) => query.select((eb) => eb.fn.countAll().as("count"));

/** How many of the person's unresolved complaints have `column` before `instant`. */
const unresolvedBefore = (db, $, role, column, instant) =>
  role === ROLE.SUPERVISOR
    ? sql`${backlogOf(db, $.ownerId, "unresolved")} -
        ${countOf(unresolved(db, $, role).where(column, ">=", instant))}`
    : countOf(unresolved(db, $, role).where(column, "<", instant));

function forEachRole(select) {
  const queries = new Map(
    Object.values(ROLE).map((role) => [
      role,
      prepareOne((db, $) => db.selectNoFrom(select(db, $, role))),
    ]),
  );
  return (executor, caller, values) =>
    queries.get(caller.role)(executor, { ownerId: caller.id, ...values });
}

/** Of the caller's unresolved complaints from before `startsAt`: `{count, newestAt}`. */
export const countOlderUnresolved = forEachRole((db, $, role) => [
  unresolvedBefore(db, $, role, "createdAt", $.startsAt).as("count"),
  unresolved(db, $, role)
    .where("createdAt", "<", $.startsAt)
    .select(db.fn.max("createdAt").as("newestAt"))
    .as("newestAt"),
]);

/** The caller's `{unreadComplaints, overdueComplaints}` at `now`. */
export const countWaiting = forEachRole((db, $, role) => [
  (role === ROLE.SUPERVISOR
    ? backlogOf(db, $.ownerId, "unread")
    : countOf(owned(db, $, role).where(SIDE[role].news, "is not", null))
  ).as("unreadComplaints"),
  unresolvedBefore(db, $, role, "dueAt", $.now).as("overdueComplaints"),
]);
