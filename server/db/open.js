import { existsSync } from "node:fs";
import { DatabaseUnavailable, PlainError } from "../errors.js";
import { migrate, readSchemaVersion, SCHEMA_VERSION } from "./migrate.js";
import { connectSqlite, createSqliteFile, sqliteFile } from "./sqlite.js";

const COMMAND_WAIT_MS = 30_000;

export class MissingDatabase extends PlainError {
  constructor(location) {
    super(`No database found: ${location}. Check the working folder, DATA_DIR and DATABASE_URL.`);
  }
}

/**
 * Connects to a database that exists. A lock is awaited for `waitMs` at most.
 *
 * - `read` is a Kysely instance for reads outside a transaction.
 * - `write(work)` runs `work(tx)` in a transaction that no other write overlaps, in any process.
 * - `writeFor(subject, work)` may overlap with those for other subjects, but never with `write`.
 *
 * Both settle after the durable commit, and roll back if `work` throws.
 */
export async function connect(settings, waitMs = COMMAND_WAIT_MS) {
  if (!settings.databaseUrl) return connectSqlite(sqliteFile(settings), waitMs);
  const { connectPostgres } = await import("./postgres.js");
  return connectPostgres(settings.databaseUrl, waitMs);
}

/** Connects and migrates. Only with `create` may the database be new; `created` says if it was. */
export async function openDatabase(settings, { create = false } = {}) {
  if (!settings.databaseUrl) {
    if (create) createSqliteFile(settings);
    else if (!existsSync(sqliteFile(settings))) throw new MissingDatabase(sqliteFile(settings));
  }
  let db;
  try {
    db = await connect(settings);
    const version = await readSchemaVersion(db);
    if (version === 0 && !create) throw new MissingDatabase(db.location);
    const created = version < SCHEMA_VERSION && (await migrate(db)) === 0;
    return { ...db, created };
  } catch (error) {
    await db?.close();
    if (error instanceof PlainError && !(error instanceof DatabaseUnavailable)) throw error;
    const { message, code } = error.cause ?? error;
    const location = db?.location ?? sqliteFile(settings);
    throw new PlainError(`Cannot open ${location}: ${message || code}`, { cause: error });
  }
}
