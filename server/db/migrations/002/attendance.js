import { runAll } from "../runAll.js";

const PUNCH_PARTS = ["At", "Lat", "Lng", "AccuracyM", "Address", "Mocked", "PhotoId"];
const oldColumns = (kind) => PUNCH_PARTS.map((part) => `"${kind}${part}"`);

const oldPunches = (kind) =>
  `SELECT "userId", date, '${kind}', ${oldColumns(kind)} FROM "attendanceDays"
    WHERE "${kind}At" IS NOT NULL`;

const COPY_PUNCHES = `INSERT INTO punches ("userId", date, kind, at, lat, lng, "accuracyM", address, mocked, "photoId")
    ${oldPunches("checkIn")} UNION ALL ${oldPunches("checkOut")} ORDER BY 1, 2, 3`;

// "photoId" refers to no table, since the photo may be removed.
const PUNCH_COLUMNS = `
  "userId" text NOT NULL,
  date text NOT NULL,
  kind text NOT NULL,
  at bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  "accuracyM" double precision NOT NULL,
  address text,
  mocked integer NOT NULL,
  "photoId" text NOT NULL,
  "distanceM" integer,
  place text`;
const PUNCH_KEY = `PRIMARY KEY ("userId", date, kind)`;
const PUNCH_DAY = `FOREIGN KEY ("userId", date) REFERENCES "attendanceDays"`;

// Without a rowid, one person's days lie together on disk.
const FOR_SQLITE = [
  `CREATE TABLE "newDays" (
    "userId" text NOT NULL REFERENCES users,
    date text NOT NULL,
    "siteId" text NOT NULL REFERENCES sites,
    "timeZone" text NOT NULL,
    "closesAt" bigint NOT NULL,
    "closedAt" bigint,
    "checkedOut" integer NOT NULL,
    PRIMARY KEY ("userId", date)
  ) WITHOUT ROWID`,
  `INSERT INTO "newDays" SELECT "userId", date, "siteId", "timeZone", "closesAt", "closedAt",
    "checkOutAt" IS NOT NULL FROM "attendanceDays" ORDER BY 1, 2`,
  `CREATE TABLE punches (${PUNCH_COLUMNS}, ${PUNCH_KEY}, ${PUNCH_DAY}) WITHOUT ROWID`,
  COPY_PUNCHES,
  `DROP TABLE "attendanceDays"`,
  `ALTER TABLE "newDays" RENAME TO "attendanceDays"`,
  `CREATE INDEX days_by_date ON "attendanceDays" (date, "userId")`,
  `CREATE INDEX days_open ON "attendanceDays" ("closesAt") WHERE "closedAt" IS NULL`,
];

// Constraints added after the copy are checked in one pass, rather than row by row.
const FOR_POSTGRES = [
  `CREATE TABLE punches (${PUNCH_COLUMNS})`,
  COPY_PUNCHES,
  `ALTER TABLE punches ADD ${PUNCH_KEY}, ADD ${PUNCH_DAY}`,
  // The default spares nearly every row a rewrite.
  `ALTER TABLE "attendanceDays" ADD "checkedOut" integer NOT NULL DEFAULT 1`,
  `UPDATE "attendanceDays" SET "checkedOut" = 0 WHERE "checkOutAt" IS NULL`,
  `ALTER TABLE "attendanceDays" ALTER "checkedOut" DROP DEFAULT,
    ${["checkIn", "checkOut"].flatMap(oldColumns).map((column) => `DROP ${column}`)}`,
  `ANALYZE punches`,
  // By default the space of removed photos would be reused only once a fifth of them had gone.
  `ALTER TABLE photos
    SET (autovacuum_vacuum_scale_factor = 0, toast.autovacuum_vacuum_scale_factor = 0)`,
];

export function upgradeAttendance(tx, dialect) {
  const onPostgres = dialect === "postgres";
  return runAll(tx, [
    ...(onPostgres ? FOR_POSTGRES : FOR_SQLITE),

    // An empty "userId" stands for everyone at the site who has no shift.
    `CREATE TABLE "earlyClosings" (
      "userId" text NOT NULL,
      date text NOT NULL,
      "siteId" text NOT NULL REFERENCES sites,
      at bigint NOT NULL,
      PRIMARY KEY ("userId", date, "siteId")
    )`,
    `INSERT INTO "earlyClosings"
      SELECT '', "closedEarlyOn", id, "closedEarlyAt" FROM sites WHERE "closedEarlyOn" IS NOT NULL`,
    `ALTER TABLE sites DROP "closedEarlyOn"`,
    `ALTER TABLE sites DROP "closedEarlyAt"`,

    `CREATE TABLE "smallPhotos" (
      id text PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
      "userId" text NOT NULL,
      jpeg ${onPostgres ? "bytea" : "blob"} NOT NULL
    )`,
    `CREATE TABLE "removedPhotos" (
      id text PRIMARY KEY,
      "userId" text NOT NULL REFERENCES users
    ) ${onPostgres ? "" : "WITHOUT ROWID"}`,
  ]);
}
