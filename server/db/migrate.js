import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import { DatabaseUnavailable, PlainError } from "../errors.js";
import { createInitialSchema } from "./migrations/001-initial.js";
import { FORMAT_2_STEPS } from "./migrations/002/index.js";

// Append only: a released migration never changes. Each names its steps, `step(tx, dialect)`.
const MIGRATIONS = [{ tables: createInitialSchema }, FORMAT_2_STEPS];

export const SCHEMA_VERSION = MIGRATIONS.length;

const REPORT_EVERY_MS = 5000;

export const READ_VERSION = `SELECT max(version) AS version FROM "schemaVersions"`;

const FIND_VERSION_TABLE = {
  sqlite: sql`SELECT 1 FROM sqlite_master WHERE name = 'schemaVersions'`,
  postgres: sql`SELECT 1 FROM pg_tables
    WHERE tablename = 'schemaVersions' AND schemaname = ANY (current_schemas(false))`,
};

/** 0 for a database without our tables. Refuses one that a newer release has migrated. */
export async function readSchemaVersion(db, executor = db.read) {
  const { rows } = await FIND_VERSION_TABLE[db.dialect].execute(executor);
  if (rows.length === 0) return 0;
  const [{ version }] = (await sql.raw(READ_VERSION).execute(executor)).rows;
  if (version > SCHEMA_VERSION) {
    throw new PlainError(
      `${db.location} was written by a newer release (schema ${version}; this one knows ` +
        `${SCHEMA_VERSION}). Upgrade this installation.`,
    );
  }
  return version;
}

/** Refuses to go on with a database that no longer has the format it was opened in. */
export function requireCurrentFormat(version) {
  if (version !== SCHEMA_VERSION) throw databaseChanged();
}

export const databaseChanged = () =>
  new DatabaseUnavailable(
    new Error("it was upgraded, moved or replaced while in use. Restart the server."),
  );

/** Reports `title`, and gives a `tx` that repeats it now and then between statements. */
function reporting(tx, title, report) {
  const startedAt = performance.now();
  let reportedAt = startedAt;
  report(title);
  return tx.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (performance.now() - reportedAt > REPORT_EVERY_MS) {
        reportedAt = performance.now();
        report(`${title} (${Math.round((reportedAt - startedAt) / 1000)} s so far)`);
      }
      // SQLite blocks the event loop, and requests that came meanwhile are owed their 503.
      await nextTurn();
      return result;
    },
  });
}

/**
 * Brings the schema to `upTo` inside a transaction of `db.reshape`, and returns the version that it
 * found. `report(text)` hears of each step of an upgrade, and nothing of a new database.
 */
export async function applyMigrations(db, tx, { upTo = SCHEMA_VERSION, report } = {}) {
  // Read under the lock, since another process may just have migrated.
  const found = await readSchemaVersion(db, tx);
  if (found === 0) {
    await sql`CREATE TABLE "schemaVersions" (version integer PRIMARY KEY)`.execute(tx);
  }
  for (let version = found + 1; version <= upTo; version++) {
    const steps = Object.entries(MIGRATIONS[version - 1]);
    for (const [index, [subject, step]] of steps.entries()) {
      const title = `Upgrading to format ${version}, step ${index + 1} of ${steps.length}: ${subject}`;
      await step(found > 0 && report ? reporting(tx, title, report) : tx, db.dialect);
    }
    await tx.insertInto("schemaVersions").values({ version }).execute();
  }
  return found;
}

/** Applies all pending migrations or none, and returns the version that it found. */
export const migrate = (db, options) => db.reshape((tx) => applyMigrations(db, tx, options));
