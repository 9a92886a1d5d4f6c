import { MissingDatabase, openDatabase } from "../db/open.js";
import { loadSettings } from "../settings.js";
import { note } from "./output.js";

/** Runs `work(db)` on the database. The other options are those of `openDatabase`. */
export async function withDatabase(work, { settings = loadSettings(), ...options } = {}) {
  const db = await openDatabase(settings, options);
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
