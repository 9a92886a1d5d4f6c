import { sql } from "kysely";

// Instants are milliseconds in a bigint, days are yyyy-mm-dd text, and booleans are 0 or 1.
const statements = (bytes) => [
  `CREATE TABLE sites (
    id text PRIMARY KEY,
    name text NOT NULL,
    "nameKey" text NOT NULL UNIQUE,
    "timeZone" text NOT NULL,
    "closingTime" text NOT NULL,
    "closedEarlyOn" text,
    "closedEarlyAt" bigint
  )`,

  `CREATE TABLE users (
    id text PRIMARY KEY,
    "employeeCode" text NOT NULL,
    "codeKey" text NOT NULL UNIQUE,
    name text NOT NULL,
    role text,
    department text NOT NULL,
    "siteId" text NOT NULL REFERENCES sites,
    "supervisorId" text REFERENCES users DEFERRABLE INITIALLY DEFERRED,
    active integer NOT NULL DEFAULT 1,
    "passwordHash" text NOT NULL
  )`,
  `CREATE INDEX users_by_supervisor ON users ("supervisorId")`,

  `CREATE TABLE sessions (
    "tokenHash" text PRIMARY KEY,
    "userId" text NOT NULL REFERENCES users,
    "expiresAt" bigint NOT NULL
  )`,
  `CREATE INDEX sessions_by_user ON sessions ("userId")`,
  `CREATE INDEX sessions_by_expiry ON sessions ("expiresAt")`,

  `CREATE TABLE "failureCounts" (
    subject text PRIMARY KEY,
    failures integer NOT NULL,
    "expiresAt" bigint NOT NULL
  )`,

  `CREATE TABLE photos (
    id text PRIMARY KEY,
    "userId" text NOT NULL REFERENCES users,
    "createdAt" bigint NOT NULL,
    jpeg ${bytes} NOT NULL
  )`,

  `CREATE TABLE "attendanceDays" (
    "userId" text NOT NULL REFERENCES users,
    date text NOT NULL,
    "siteId" text NOT NULL REFERENCES sites,
    "timeZone" text NOT NULL,
    "closesAt" bigint NOT NULL,
    "closedAt" bigint,
    "checkInAt" bigint NOT NULL,
    "checkInLat" double precision NOT NULL,
    "checkInLng" double precision NOT NULL,
    "checkInAccuracyM" double precision NOT NULL,
    "checkInAddress" text,
    "checkInMocked" integer NOT NULL,
    "checkInPhotoId" text NOT NULL REFERENCES photos,
    "checkOutAt" bigint,
    "checkOutLat" double precision,
    "checkOutLng" double precision,
    "checkOutAccuracyM" double precision,
    "checkOutAddress" text,
    "checkOutMocked" integer,
    "checkOutPhotoId" text REFERENCES photos,
    PRIMARY KEY ("userId", date)
  )`,
  `CREATE INDEX days_by_date ON "attendanceDays" (date, "userId")`,
  `CREATE INDEX days_open ON "attendanceDays" ("closesAt") WHERE "closedAt" IS NULL`,

  `CREATE TABLE complaints (
    id text PRIMARY KEY,
    "operatorId" text NOT NULL REFERENCES users,
    "supervisorId" text NOT NULL REFERENCES users,
    type text NOT NULL,
    status text NOT NULL,
    "createdAt" bigint NOT NULL,
    "updatedAt" bigint NOT NULL,
    "resolvedAt" bigint,
    "idempotencyKey" text,
    description text NOT NULL,
    CHECK ("operatorId" <> "supervisorId"),
    CHECK ((status = 'RESOLVED') = ("resolvedAt" IS NOT NULL))
  )`,
  `CREATE INDEX complaints_by_filing ON complaints ("createdAt", id)`,
  `CREATE INDEX complaints_by_operator ON complaints ("operatorId", "createdAt", id)`,
  `CREATE INDEX complaints_by_supervisor ON complaints ("supervisorId", "createdAt", id)`,
  `CREATE INDEX unresolved_by_operator ON complaints ("operatorId", "createdAt", id)
    WHERE "resolvedAt" IS NULL`,
  `CREATE INDEX unresolved_by_supervisor ON complaints ("supervisorId", "createdAt", id)
    WHERE "resolvedAt" IS NULL`,
  `CREATE INDEX resolved_by_supervisor ON complaints ("supervisorId", "createdAt", id)
    WHERE "resolvedAt" IS NOT NULL`,
  // The key leads, since the app's begin with the time: new entries then share the last page.
  `CREATE UNIQUE INDEX complaints_by_key ON complaints ("idempotencyKey", "operatorId")
    WHERE "idempotencyKey" IS NOT NULL`,

  `CREATE TABLE "statusChanges" (
    id text NOT NULL,
    "complaintId" text NOT NULL REFERENCES complaints,
    at bigint NOT NULL,
    "fromStatus" text NOT NULL,
    "toStatus" text NOT NULL,
    remark text,
    "byUserId" text NOT NULL REFERENCES users,
    PRIMARY KEY ("complaintId", at)
  )`,
];

export async function createInitialSchema(tx, dialect) {
  const onPostgres = dialect === "postgres";
  for (const statement of statements(onPostgres ? "bytea" : "blob")) {
    await sql.raw(statement).execute(tx);
  }
  // A JPEG is compressed already.
  if (onPostgres) await sql`ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL`.execute(tx);
}
