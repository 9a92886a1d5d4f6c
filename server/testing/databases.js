import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { postgresMissing, startPostgres } from "./postgres.js";

export function temporaryDir(t) {
  const dir = mkdtempSync(path.join(tmpdir(), "oag-test-"));
  t.after(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** A backend's `newDatabase(t)` gives the environment for a database that does not exist yet. */
export const sqliteBackend = {
  dialect: "sqlite",
  newDatabase: async (t) => ({ DATA_DIR: path.join(temporaryDir(t), "data"), DATABASE_URL: "" }),
};

/** Declares tests that share one throwaway cluster, which is `backend.cluster` while they run. */
export function describeOnPostgres(title, defineTests) {
  if (postgresMissing) return test(`${title} (PostgreSQL)`, { skip: postgresMissing });
  return describe(`${title} (PostgreSQL)`, () => {
    const backend = {
      dialect: "postgres",
      newDatabase: async (t) => ({
        ...(await sqliteBackend.newDatabase(t)),
        DATABASE_URL: await backend.cluster.createDatabase(),
      }),
    };
    before(async () => (backend.cluster = await startPostgres()));
    after(() => backend.cluster?.stop());
    defineTests(backend);
  });
}

export function describeOnEachDatabase(title, defineTests) {
  describe(`${title} (SQLite)`, () => defineTests(sqliteBackend));
  describeOnPostgres(title, defineTests);
}
