import { hash } from "node:crypto";
import { sql } from "kysely";
import { runAll } from "../runAll.js";

const WEEK_MS = 7 * 24 * 60 * 60_000;
const BATCH_SIZE = 1000;

const RANDOM_BELOW = {
  sqlite: (limit) => `abs(random() % ${limit})`,
  postgres: (limit) => `floor(random() * ${limit})::bigint`,
};

/** Turns each complaint's Idempotency-Key into a receipt, so that a retry still files nothing. */
async function moveKeys(tx) {
  // In the order of the receipts' own key, so that each page of theirs is written once.
  for (let after = ["", ""]; ;) {
    const rows = await tx
      .selectFrom("complaints")
      .select(["id", "operatorId", "idempotencyKey", "type", "description"])
      .where((eb) => eb(eb.refTuple("idempotencyKey", "operatorId"), ">", eb.tuple(...after)))
      .where("idempotencyKey", "is not", null)
      .orderBy("idempotencyKey")
      .orderBy("operatorId")
      .limit(BATCH_SIZE)
      .execute();
    if (rows.length === 0) return;
    const receipts = rows.map(({ id, operatorId, idempotencyKey, type, description }) => ({
      key: idempotencyKey,
      userId: operatorId,
      kind: "complaint",
      recordId: id,
      fingerprint: hash("sha256", JSON.stringify([type, description, false, null]), "base64url"),
    }));
    await tx.insertInto("receipts").values(receipts).execute();
    after = [rows.at(-1).idempotencyKey, rows.at(-1).operatorId];
  }
}

/** Shuffles the complaints, and gives each a random number in its own stretch of the range. */
async function fillNewColumns(tx, dialect) {
  const { count } = await tx
    .selectFrom("complaints")
    .select(tx.fn.countAll().as("count"))
    .executeTakeFirst();
  let first = 100_000;
  while (first < count) first *= 10;
  const stretch = Math.floor((9 * first) / Math.max(count, 1));
  await runAll(tx, [
    // Sorted again, since updating in the shuffled order would rewrite each page many times.
    `WITH shuffled AS MATERIALIZED (
      SELECT id, row_number() OVER (ORDER BY random()) AS place FROM complaints ORDER BY id
    )
    UPDATE complaints SET
      reference = ${first} + (place - 1) * ${stretch} + ${RANDOM_BELOW[dialect](stretch)},
      "dueAt" = "createdAt" + ${WEEK_MS},
      "timeZone" = (SELECT sites."timeZone" FROM users JOIN sites ON sites.id = users."siteId"
        WHERE users.id = "operatorId")
    FROM shuffled WHERE shuffled.id = complaints.id`,
  ]);
}

const NEW_COLUMNS = [
  `reference bigint NOT NULL DEFAULT 0`,
  `"dueAt" bigint NOT NULL DEFAULT 0`,
  `"timeZone" text NOT NULL DEFAULT 'UTC'`,
  `confidential integer NOT NULL DEFAULT 0`,
  `escalated integer NOT NULL DEFAULT 0`,
  `"aboutDate" text`,
  `"operatorNewsAt" bigint`,
  `"supervisorNewsAt" bigint`,
];

const NEW_INDEXES_AND_TABLES = [
  `CREATE UNIQUE INDEX complaints_by_reference ON complaints (reference)`,
  `CREATE INDEX due_by_supervisor ON complaints ("supervisorId", "dueAt")
    WHERE "resolvedAt" IS NULL`,
  `CREATE INDEX unresolved_by_operator ON complaints ("operatorId", "createdAt", id, "dueAt")
    WHERE "resolvedAt" IS NULL`,
  `CREATE INDEX unread_by_operator ON complaints ("operatorId", "createdAt", id)
    WHERE "operatorNewsAt" IS NOT NULL`,
  `CREATE INDEX unread_by_supervisor ON complaints ("supervisorId", "createdAt", id)
    WHERE "supervisorNewsAt" IS NOT NULL`,
  `CREATE INDEX disputed_days ON complaints ("operatorId", "aboutDate")
    WHERE "resolvedAt" IS NULL AND "aboutDate" IS NOT NULL`,

  `CREATE TABLE backlogs (
    "supervisorId" text PRIMARY KEY REFERENCES users,
    unresolved integer NOT NULL,
    unread integer NOT NULL
  )`,
  `INSERT INTO backlogs SELECT "supervisorId", count(*), 0 FROM complaints
    WHERE "resolvedAt" IS NULL GROUP BY "supervisorId"`,

  `CREATE TABLE notes (
    id text NOT NULL,
    "complaintId" text NOT NULL REFERENCES complaints,
    at bigint NOT NULL,
    "byUserId" text NOT NULL REFERENCES users,
    text text NOT NULL,
    PRIMARY KEY ("complaintId", at)
  )`,
  `CREATE INDEX notes_by_writer ON notes ("byUserId", at)`,

  `CREATE TABLE "handOvers" (
    "complaintId" text NOT NULL REFERENCES complaints,
    at bigint NOT NULL,
    "fromId" text NOT NULL REFERENCES users,
    "toId" text NOT NULL REFERENCES users,
    PRIMARY KEY ("complaintId", at)
  )`,

  `CREATE TABLE bypasses (
    "complaintId" text NOT NULL REFERENCES complaints,
    "supervisorId" text NOT NULL REFERENCES users,
    PRIMARY KEY ("complaintId", "supervisorId")
  )`,

  `CREATE TABLE departures (
    "operatorId" text NOT NULL REFERENCES users,
    "supervisorId" text NOT NULL REFERENCES users,
    at bigint NOT NULL,
    PRIMARY KEY ("operatorId", "supervisorId", at)
  )`,
];

/** PostgreSQL enters an updated row in every index anew, which is far slower than rebuilding them. */
async function withoutIndexes(tx, dialect, work) {
  if (dialect !== "postgres") return work();
  const { rows } = await sql`SELECT indexrelid::regclass::text AS name,
      pg_get_indexdef(indexrelid) AS definition
    FROM pg_index WHERE indrelid = 'complaints'::regclass AND NOT indisprimary`.execute(tx);
  await runAll(
    tx,
    rows.map(({ name }) => `DROP INDEX ${name}`),
  );
  await work();
  return runAll(
    tx,
    rows.map(({ definition }) => definition),
  );
}

export async function upgradeComplaints(tx, dialect) {
  await moveKeys(tx);
  await runAll(tx, [
    `DROP INDEX complaints_by_key`,
    `DROP INDEX unresolved_by_operator`,
    `ALTER TABLE complaints DROP COLUMN "idempotencyKey"`,
    ...NEW_COLUMNS.map((column) => `ALTER TABLE complaints ADD COLUMN ${column}`),
  ]);
  await withoutIndexes(tx, dialect, () => fillNewColumns(tx, dialect));
  await runAll(tx, NEW_INDEXES_AND_TABLES);
}
