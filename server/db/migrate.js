import { sql } from "kysely";
import { PlainError } from "../errors.js";
import { createInitialSchema } from "./migrations/001-initial.js";
import { upgradeToFormat2 } from "./migrations/002/index.js";

// Append only: a released migration never changes.
const MIGRATIONS = [createInitialSchema, upgradeToFormat2];

export const SCHEMA_VERSION = MIGRATIONS.length;

const FIND_VERSION_TABLE = {
  sqlite: sql`SELECT 1 FROM sqlite_master WHERE name = 'schemaVersions'`,
  postgres: sql`SELECT 1 FROM pg_tables
    WHERE tablename = 'schemaVersions' AND schemaname = ANY (current_schemas(false))`,
};

/** 0 for a database without our tables. Refuses one that a newer release has migrated. */
export async function readSchemaVersion(db, executor = db.read) {
  const { rows } = await FIND_VERSION_TABLE[db.dialect].execute(executor);
  if (rows.length === 0) return 0;
  const { version } = await executor
    .selectFrom("schemaVersions")
    .select((eb) => eb.fn.max("version").as("version"))
    .executeTakeFirst();
  if (version > SCHEMA_VERSION) {
    throw new PlainError(
      `${db.location} was written by a newer release (schema ${version}; this one knows ` +
        `${SCHEMA_VERSION}). Upgrade this installation.`,
    );
  }
  return version;
}

/** Applies all pending migrations or none, and returns the version that it found. */
export const migrate = (db) =>
  db.write(async (tx) => {
    // Read under the lock, since another process may just have migrated.
    const found = await readSchemaVersion(db, tx);
    if (found === 0) {
      await sql`CREATE TABLE "schemaVersions" (version integer PRIMARY KEY)`.execute(tx);
    }
    for (let version = found + 1; version <= SCHEMA_VERSION; version++) {
      await MIGRATIONS[version - 1](tx, db.dialect);
      await tx.insertInto("schemaVersions").values({ version }).execute();
    }
    return found;
  });
