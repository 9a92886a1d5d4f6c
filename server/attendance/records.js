// The recorded days and their punches. A "record" is `{userId, date, siteId, timeZone, closesAt,
// closedAt, checkIn, checkOut}`, and is made by its check-in.
import { sql } from "kysely";
import { DAY_STATE } from "#rules";
import { prepareAmong } from "../db/among.js";
import { columns, prepare } from "../db/executor.js";
import { ALWAYS } from "../postings/stretches.js";

const PAGE_SIZE = 250;

/**
 * The clock decides, so that a late job changes no answer, and a closing written by a clock that
 * ran ahead does not hold once it is put right.
 */
export function closedAtOf({ closedAt, closesAt }, now) {
  const at = Math.min(closedAt ?? closesAt, closesAt);
  return at <= now ? at : null;
}

export function stateOf(record, now) {
  if (closedAtOf(record, now) !== null) return DAY_STATE.CLOSED;
  if (record.checkIn === null) return DAY_STATE.NOT_STARTED;
  return record.checkOut === null ? DAY_STATE.IN_PROGRESS : DAY_STATE.COMPLETED;
}

const DAY_FIELDS = ["siteId", "timeZone", "closesAt", "closedAt"];
const COUNTED_FIELDS = ["at", "mocked", "place", "photoId"];
const EVIDENCE_FIELDS = [...COUNTED_FIELDS, "lat", "lng", "accuracyM", "address", "distanceM"];

const KINDS = ["checkIn", "checkOut"];

// One row holds a day and both of its punches, as `checkIn_at`, `checkOut_at` and so on.
function punchReader(kind) {
  const column = Object.fromEntries(EVIDENCE_FIELDS.map((field) => [field, `${kind}_${field}`]));
  return (row) =>
    row[column.at] === null
      ? null
      : {
          at: row[column.at],
          lat: row[column.lat],
          lng: row[column.lng],
          accuracyM: row[column.accuracyM],
          address: row[column.address],
          mocked: row[column.mocked] === 1,
          photoRef: row[column.photoId],
          distanceM: row[column.distanceM],
          place: row[column.place],
        };
}

const [checkInOf, checkOutOf] = KINDS.map(punchReader);

const toRecord = (row) => ({
  userId: row.userId,
  date: row.date,
  siteId: row.siteId,
  timeZone: row.timeZone,
  closesAt: row.closesAt,
  closedAt: row.closedAt,
  checkIn: checkInOf(row),
  checkOut: checkOutOf(row),
});

// Every day has a check-in. That join too is a left one, so that SQLite starts from the days.
const selectPunches = (db, fields, days = "attendanceDays as days") =>
  KINDS.reduce(
    (query, kind) =>
      query
        .leftJoin(`punches as ${kind}`, (join) =>
          join
            .onRef(`${kind}.userId`, "=", "days.userId")
            .onRef(`${kind}.date`, "=", "days.date")
            .on(`${kind}.kind`, "=", sql.lit(kind)),
        )
        .select(fields.map((field) => `${kind}.${field} as ${kind}_${field}`)),
    db.selectFrom(days).select(["days.userId", "days.date", ...DAY_FIELDS]),
  );

const within = (query, $) => query.where("days.date", ">=", $.from).where("days.date", "<=", $.to);

// The column repeats what the punches say, so that these days are found without a join.
const hasNoCheckOut = sql`"checkedOut" = 0`;

function recordReader(fields, narrow = (days) => days) {
  const rowsOf = prepareAmong((db, among, $) =>
    narrow(within(selectPunches(db, fields), $), $)
      .where(among("days.userId"))
      .orderBy("days.userId")
      .orderBy("days.date"),
  );
  return async (executor, userIds, search) =>
    (await rowsOf(executor, userIds, search)).map(toRecord);
}

/** `(executor, userIds, range)`. Their punches hold only what counting a day needs. */
export const readRecords = recordReader(COUNTED_FIELDS);

/** Like `readRecords`, with whole punches. */
export const readEvidence = recordReader(EVIDENCE_FIELDS);

const latest = (days, $) =>
  days.where((eb) => eb("days.date", ">=", $.since).or("closesAt", ">", $.closesAfter));

/** Like those two, for the days from `since` on and earlier ones that close after `closesAfter`. */
export const readLatest = recordReader(COUNTED_FIELDS, latest);
export const readLatestEvidence = recordReader(EVIDENCE_FIELDS, latest);

/** Like `readRecords`, for the days that had closed without a check-out by `now`. */
export const readUnfinished = recordReader(COUNTED_FIELDS, (days, $) =>
  days.where(hasNoCheckOut).where((eb) => eb("closesAt", "<=", $.now).or("closedAt", "<=", $.now)),
);

/** The ids of all who have a day without a check-out in the range. */
export async function findUnfinishedIds(executor, range) {
  const days = within(executor.selectFrom("attendanceDays as days"), range).where(hasNoCheckOut);
  return (await days.select("userId").distinct().execute()).map(({ userId }) => userId);
}

/** The ids of all who checked in at the site in the range. */
export async function findRecordedAt(executor, siteId, range) {
  const days = within(executor.selectFrom("attendanceDays as days"), range);
  const rows = await days.where("siteId", "=", siteId).select("userId").distinct().execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Records with whole punches, a page at a time, by date. Each page is a read of its own, so a slow
 * reader holds nothing open in the database.
 */
export async function* recordedDayPages(executor, { from, to, userId, siteId }) {
  for (let after = { date: from, userId: "" }; after;) {
    const page = executor
      .selectFrom("attendanceDays")
      .select(["userId", "date", ...DAY_FIELDS])
      .where((eb) => eb(eb.refTuple("date", "userId"), ">", eb.tuple(after.date, after.userId)))
      .where("date", "<=", to)
      .$if(Boolean(userId), (days) => days.where("userId", "=", userId))
      .$if(Boolean(siteId), (days) => days.where("siteId", "=", siteId))
      .orderBy("date")
      .orderBy("userId")
      .limit(PAGE_SIZE);
    const punches = selectPunches(executor, EVIDENCE_FIELDS, page.as("days"));
    const rows = await punches.orderBy("days.date").orderBy("days.userId").execute();
    yield rows.map(toRecord);
    after = rows[PAGE_SIZE - 1];
  }
}

const checkInsOf = (db, userId) =>
  db.selectFrom("punches").where("userId", "=", userId).where("kind", "=", sql.lit("checkIn"));

const recordedDates = prepareAmong((db, among, $) => {
  const endOf = (order) =>
    checkInsOf(db, sql.ref("users.id"))
      .select("date")
      .where("date", ">=", $.from)
      .where("date", "<=", $.to)
      .where("at", "<=", $.now)
      .orderBy("date", order)
      .limit(sql.lit(1));
  return db
    .selectFrom("users")
    .select(["id", endOf("asc").as("first"), endOf("desc").as("last")])
    .where(among("id"));
});

/**
 * `{first, last}` recorded dates within the range, by id, for those of the people who have any. A
 * day stamped by a clock that ran ahead is left out until its time comes.
 */
export async function findRecordedDates(executor, userIds, range = ALWAYS) {
  const { from = ALWAYS.from, to = ALWAYS.to } = range;
  const found = await recordedDates(executor, userIds, { from, to, now: Date.now() });
  const rows = found.filter(({ first }) => first !== null);
  return new Map(rows.map(({ id, first, last }) => [id, { first, last }]));
}

/** `(executor, {userId, date, count})`: the `{photoRef, date}` of check-ins before it, latest first. */
export const findEarlierCheckIns = prepare((db, $) =>
  checkInsOf(db, $.userId)
    .select(["photoId as photoRef", "date"])
    .where("date", "<", $.date)
    .orderBy("date", "desc")
    .limit($.count),
);

/** `(tx, day)`, ahead of its check-in. */
export const insertDay = prepare((db) =>
  db
    .insertInto("attendanceDays")
    .values({ ...columns("userId", "date", "siteId", "timeZone", "closesAt"), checkedOut: 0 }),
);

const updateDay = (db, $, changes) =>
  db
    .updateTable("attendanceDays")
    .set(changes)
    .where("userId", "=", $.userId)
    .where("date", "=", $.date);

const markCheckedOut = prepare((db, $) => updateDay(db, $, { checkedOut: 1 }));

/** `(tx, {userId, date, closedAt})` */
export const saveClosedAt = prepare((db, $) => updateDay(db, $, columns("closedAt")));

const insertPunchRow = prepare((db) =>
  db.insertInto("punches").values(columns("userId", "date", "kind", ...EVIDENCE_FIELDS)),
);

export async function insertPunch(tx, { userId, date }, kind, punch) {
  const stored = { mocked: Number(punch.mocked), photoId: punch.photoRef };
  await insertPunchRow(tx, { ...punch, ...stored, userId, date, kind });
  if (kind === "checkOut") await markCheckedOut(tx, { userId, date });
}
