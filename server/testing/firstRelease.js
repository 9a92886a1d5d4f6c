// Release 1.0.0 made release-1.0.0.sqlite with `oag backup`, after use through its API and commands.
// The JSON file holds its tokens, and what it answered and printed at the instant `now`.
import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { copyToPostgres } from "../admin/backups/postgresCopy.js";
import { withSqlite } from "../admin/backups/sqliteCopy.js";
import { applyMigrations } from "../db/migrate.js";
import { connect } from "../db/open.js";
import { createSqliteFile, sqliteFile } from "../db/sqlite.js";
import { settingsFrom } from "./server.js";

export const FIRST_BACKUP = path.join(import.meta.dirname, "release-1.0.0.sqlite");
export const FIRST_RELEASE = JSON.parse(
  readFileSync(path.join(import.meta.dirname, "release-1.0.0.json")),
);

/** Runs `work(db)` on the database of `env`, whatever its format. */
export async function connected(env, work, waitMs) {
  const db = await connect(settingsFrom(env), waitMs);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** The environment of a database with that content, still in the format of 1.0.0. */
export async function firstReleaseDatabase(t, backend) {
  const env = await backend.newDatabase(t);
  if (backend.dialect === "sqlite") {
    createSqliteFile(settingsFrom(env));
    copyFileSync(FIRST_BACKUP, sqliteFile(settingsFrom(env)));
    return env;
  }
  await connected(env, (db) =>
    db.reshape(async (tx) => {
      await applyMigrations(db, tx, { upTo: 1 });
      await withSqlite(FIRST_BACKUP, (source) => copyToPostgres(source, tx));
    }),
  );
  return env;
}
