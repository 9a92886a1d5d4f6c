import { sql } from "kysely";
import { foldedKey } from "../../../matchKeys.js";
import { runAll } from "../runAll.js";

const FIRST = "'0001-01-01'";
const LAST = "'9999-12-31'";

const createTables = (clustered) => [
  `ALTER TABLE sites ADD COLUMN lat double precision`,
  `ALTER TABLE sites ADD COLUMN lng double precision`,
  `ALTER TABLE sites ADD COLUMN "radiusM" integer NOT NULL DEFAULT 200`,
  `ALTER TABLE sites ADD COLUMN "officerId" text REFERENCES users DEFERRABLE INITIALLY DEFERRED`,
  `ALTER TABLE sites ADD COLUMN "resolveDays" integer NOT NULL DEFAULT 7`,

  `CREATE TABLE holidays (date text NOT NULL, "siteId" text REFERENCES sites, name text NOT NULL)`,
  `CREATE UNIQUE INDEX holidays_by_date ON holidays (date, coalesce("siteId", ''))`,

  `CREATE TABLE "lockedMonths" (month text PRIMARY KEY) ${clustered}`,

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

const insertPostings = ({ from, to, sets = "", isOperator, where }) =>
  `INSERT INTO postings ("userId", "from", "to", sets, "isOperator", "siteId", department, grace)
    SELECT id, ${from}, ${to}, '${sets}', ${isOperator}, "siteId", department, 10
    FROM users WHERE ${where}`;

const IS_OPERATOR = `coalesce(role, '') = 'operator'`;
// Someone with recorded days who has another role now was an operator until the last of them.
const WAS_OPERATOR = `NOT ${IS_OPERATOR} AND ${recorded("max")} IS NOT NULL`;

const fillTables = (dayAfter) => [
  `UPDATE users SET "createdOn" = ${recorded("min")}
    WHERE ${recorded("min")} < "createdOn" OR (active = 0 AND ${recorded("min")} IS NOT NULL)`,
  `INSERT INTO spells SELECT id, "createdOn", ${LAST} FROM users WHERE active = 1`,
  `INSERT INTO spells SELECT id, "createdOn", ${recorded("max")} FROM users
    WHERE active = 0 AND ${recorded("max")} IS NOT NULL`,
  insertPostings({
    from: FIRST,
    to: LAST,
    isOperator: `CASE WHEN ${IS_OPERATOR} THEN 1 ELSE 0 END`,
    where: `NOT (${WAS_OPERATOR})`,
  }),
  insertPostings({ from: FIRST, to: recorded("max"), isOperator: 1, where: WAS_OPERATOR }),
  insertPostings({
    from: dayAfter(recorded("max")),
    to: LAST,
    sets: "isOperator",
    isOperator: 0,
    where: WAS_OPERATOR,
  }),
];

/** A site that closes before noon is still in yesterday's workday until then. */
function workdayNow({ timeZone, closingTime }) {
  const [date, time] = new Date().toLocaleString("sv", { timeZone }).split(" ");
  if (closingTime >= "12:00" || time >= closingTime) return date;
  return new Date(Date.parse(date) - 1).toISOString().slice(0, 10);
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
  const onSqlite = dialect === "sqlite";
  const dayAfter = (day) =>
    onSqlite ? `date(${day}, '+1 day')` : `to_char(${day}::date + 1, 'YYYY-MM-DD')`;
  await runAll(tx, createTables(onSqlite ? "WITHOUT ROWID" : ""));
  await fillUsers(tx);
  await runAll(tx, fillTables(dayAfter));
}
