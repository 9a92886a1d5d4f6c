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
 * - `reshape(work)` is a `write` that may change the schema and take any time. On SQLite it checks
 *   foreign keys only at its end.
 * - `requireUnchanged()` rejects if the database was upgraded or replaced since. So do both writes.
 *
 * A transaction settles after the durable commit, and rolls back if `work` throws.
 */
export async function connect(settings, waitMs = COMMAND_WAIT_MS) {
  if (!settings.databaseUrl) return connectSqlite(sqliteFile(settings), waitMs);
  const { connectPostgres } = await import("./postgres.js");
  return connectPostgres(settings.databaseUrl, waitMs);
}

/** Names the database in a failure that a person has not been told about in plain words yet. */
export function failureTo(action, location, error) {
  if (error instanceof PlainError && !(error instanceof DatabaseUnavailable)) return error;
  const { message, code } = error.cause ?? error;
  return new PlainError(`Cannot ${action} ${location}: ${message || code}`, { cause: error });
}

/**
 * Connects, and never upgrades. Only with `create` may the database be new; `created` says if it
 * was. Only with `allowOlder` may it be an older release's; `isOlder` says if it is.
 */
export async function openDatabase(settings, { create = false, allowOlder = false } = {}) {
  if (!settings.databaseUrl) {
    if (create) createSqliteFile(settings);
    else if (!existsSync(sqliteFile(settings))) throw new MissingDatabase(sqliteFile(settings));
  }
  let db;
  try {
    db = await connect(settings);
    const version = await readSchemaVersion(db);
    if (version === 0 && !create) throw new MissingDatabase(db.location);
    const isOlder = version > 0 && version < SCHEMA_VERSION;
    if (isOlder && !allowOlder) {
      throw new PlainError(
        `${db.location} is in an older release's format. ` +
          "Restart the server, which upgrades it, and then run this again.",
      );
    }
    return { ...db, isOlder, created: version === 0 && (await migrate(db)) === 0 };
  } catch (error) {
    await db?.close();
    throw failureTo("open", db?.location ?? sqliteFile(settings), error);
  }
}

/** Upgrades an older database whole or not at all, telling `report(text)` how far it is. */
export async function upgradeDatabase(db, report) {
  try {
    await migrate(db, { report });
  } catch (error) {
    throw failureTo("upgrade", db.location, error);
  }
}
