import { sql } from "kysely";
import { foldedKey } from "../../../matchKeys.js";
import { inBatches } from "../../batches.js";
import { runAll } from "../runAll.js";

const FIRST = "0001-01-01";
const LAST = "9999-12-31";

const createTables = (clustered) => [
  `ALTER TABLE sites ADD COLUMN lat double precision`,
  `ALTER TABLE sites ADD COLUMN lng double precision`,
  `ALTER TABLE sites ADD COLUMN "radiusM" integer NOT NULL DEFAULT 200`,
  `ALTER TABLE sites ADD COLUMN "officerId" text REFERENCES users DEFERRABLE INITIALLY DEFERRED`,
  `ALTER TABLE sites ADD COLUMN "resolveDays" integer NOT NULL DEFAULT 7`,

  `CREATE TABLE holidays (date text NOT NULL, "siteId" text REFERENCES sites, name text NOT NULL)`,
  `CREATE UNIQUE INDEX holidays_by_date ON holidays (date, coalesce("siteId", ''))`,

  // "timeZones" is JSON: each site's zone by its id, as it was at the locking.
  `CREATE TABLE "lockedMonths" (month text PRIMARY KEY, "timeZones" text NOT NULL) ${clustered}`,

  `ALTER TABLE users ADD COLUMN "foldedKey" text NOT NULL DEFAULT ''`,
  `ALTER TABLE users ADD COLUMN "passwordIsTemporary" integer NOT NULL DEFAULT 0`,
  `ALTER TABLE users ADD COLUMN "createdOn" text NOT NULL DEFAULT ''`,
  `CREATE INDEX users_by_folded_key ON users ("foldedKey")`,

  // Keyed by the last date, so that reading the present passes over none of the past.
  `CREATE TABLE postings (
    "userId" text NOT NULL REFERENCES users,
    "from" text NOT NULL,
    "to" text NOT NULL,
    sets text NOT NULL,
    "isOperator" integer NOT NULL,
    "siteId" text NOT NULL REFERENCES sites,
    department text NOT NULL,
    shift text,
    grace integer NOT NULL,
    "weeklyOff" text,
    PRIMARY KEY ("userId", "to"),
    CHECK ("from" <= "to")
  ) ${clustered}`,
  `CREATE INDEX postings_by_site ON postings ("siteId", "to")`,

  `CREATE TABLE spells (
    "userId" text NOT NULL REFERENCES users,
    "from" text NOT NULL,
    "to" text NOT NULL,
    PRIMARY KEY ("userId", "to"),
    CHECK ("from" <= "to")
  ) ${clustered}`,
];

const recorded = (end) => `(SELECT ${end}(date) FROM "attendanceDays" WHERE "userId" = users.id)`;

const FILL_SPELLS = [
  `UPDATE users SET "createdOn" = ${recorded("min")}
    WHERE ${recorded("min")} < "createdOn" OR (active = 0 AND ${recorded("min")} IS NOT NULL)`,
  `INSERT INTO spells SELECT id, "createdOn", '${LAST}' FROM users WHERE active = 1`,
  `INSERT INTO spells SELECT id, "createdOn", ${recorded("max")} FROM users
    WHERE active = 0 AND ${recorded("max")} IS NOT NULL`,
];

const shiftDay = (day, count) =>
  new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

// The last day of each run of recorded days at one site.
const LAST_DAYS_AT_SITES = sql`SELECT "userId", date, "siteId" FROM (
    SELECT "userId", date, "siteId",
      lead("siteId") OVER (PARTITION BY "userId" ORDER BY date) AS "nextSiteId"
    FROM "attendanceDays"
  ) AS days WHERE "nextSiteId" IS NULL OR "nextSiteId" <> "siteId" ORDER BY date`;

/** Recorded days stay at their sites, and count as an operator's whatever the role is now. */
function postingsOf({ id, role, siteId, department }, runs) {
  const postings = [];
  for (const { date, ...held } of [
    ...runs,
    { date: LAST, siteId, isOperator: Number(role === "operator") },
  ]) {
    const previous = postings.at(-1);
    const sets = Object.keys(held).filter((field) => previous && previous[field] !== held[field]);
    if (previous && sets.length === 0) {
      previous.to = date;
    } else {
      const from = previous ? shiftDay(previous.to, 1) : FIRST;
      postings.push({
        userId: id,
        from,
        to: date,
        sets: sets.join(),
        ...held,
        department,
        grace: 10,
      });
    }
  }
  return postings;
}

async function fillPostings(tx) {
  const users = await tx
    .selectFrom("users")
    .select(["id", "role", "siteId", "department"])
    .execute();
  const runs = new Map(users.map(({ id }) => [id, []]));
  for (const { userId, date, siteId } of (await LAST_DAYS_AT_SITES.execute(tx)).rows) {
    runs.get(userId).push({ date, siteId, isOperator: 1 });
  }
  const postings = users.flatMap((user) => postingsOf(user, runs.get(user.id)));
  await inBatches(postings, (batch) => tx.insertInto("postings").values(batch));
}

/** A site that closes before noon is still in yesterday's workday until then. */
function workdayNow({ timeZone, closingTime }) {
  const [date, time] = new Date().toLocaleString("sv", { timeZone }).split(" ");
  return closingTime < "12:00" && time < closingTime ? shiftDay(date, -1) : date;
}

async function fillUsers(tx) {
  const sites = await tx.selectFrom("sites").select(["id", "timeZone", "closingTime"]).execute();
  await sql`UPDATE users SET "foldedKey" = "codeKey"`.execute(tx);
  for (const site of sites) {
    const createdOn = workdayNow(site);
    await tx.updateTable("users").set({ createdOn }).where("siteId", "=", site.id).execute();
  }
  for (const { id, codeKey } of await tx.selectFrom("users").select(["id", "codeKey"]).execute()) {
    const folded = foldedKey(codeKey);
    if (folded === codeKey) continue;
    await tx.updateTable("users").set({ foldedKey: folded }).where("id", "=", id).execute();
  }
}

export async function upgradePeople(tx, dialect) {
  await runAll(tx, createTables(dialect === "sqlite" ? "WITHOUT ROWID" : ""));
  await fillUsers(tx);
  await fillPostings(tx);
  await runAll(tx, FILL_SPELLS);
  // PostgreSQL will not alter a table whose deferred checks are still waiting.
  if (dialect === "postgres") await runAll(tx, ["SET CONSTRAINTS ALL IMMEDIATE"]);
  await runAll(tx, [`ALTER TABLE users DROP "siteId"`, `ALTER TABLE users DROP department`]);
}
