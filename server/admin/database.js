import { MissingDatabase, openDatabase } from "../db/open.js";
import { loadSettings } from "../settings.js";
import { note } from "./output.js";

/** Runs `work(db)` on the migrated database. Only with `create` may that be a new one. */
export async function withDatabase(work, { create = false, settings = loadSettings() } = {}) {
  const db = await openDatabase(settings, { create });
  try {
    if (db.created) note(`Created a new database: ${db.location}`);
    return await work(db);
  } finally {
    await db.close();
  }
}

/** Runs `look(executor)`, with null where there is no database yet. Creates none. */
export const beforeCreating = (look) =>
  withDatabase((db) => look(db.read)).catch((error) => {
    if (error instanceof MissingDatabase) return look(null);
    throw error;
  });
