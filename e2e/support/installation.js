// The real server as its own process, on a throwaway database.
import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROLE } from "#rules";
import { openDatabase } from "../../server/db/open.js";
import { createClient } from "../../server/testing/client.js";
import { NOON_ZONE } from "../../server/testing/noonZone.js";
import { addPerson, setSite } from "../../server/testing/people.js";
import { OAG, spawnNode, spawnServer } from "../../server/testing/process.js";
import { settingsFrom } from "../../server/testing/server.js";

export async function startInstallation() {
  const folder = mkdtempSync(path.join(tmpdir(), "oag-e2e-"));
  const env = { DATA_DIR: path.join(folder, "data"), DATABASE_URL: "", TZ: NOON_ZONE };
  let server = await spawnServer(env);
  const db = await openDatabase(settingsFrom(env));
  let siteCount = 0;

  return {
    url: server.url,
    api: createClient(server.url),
    db,

    /** Runs the command, which must succeed, and gives its standard output. */
    async oag(...args) {
      const { code, stdout, stderr } = await spawnNode([OAG, ...args], env).exited;
      assert.equal(code, 0, stderr);
      return stdout.trim();
    },

    /** A supervisor and their operator, at a site of their own. `details` are the operator's. */
    async addTeam(details) {
      const site = `Yard ${++siteCount}`;
      await setSite(db, { name: site, timeZone: NOON_ZONE });
      const supervisor = await addPerson(db, {
        site,
        role: ROLE.SUPERVISOR,
        name: "Test Supervisor",
      });
      const operator = await addPerson(db, { site, supervisor, name: "Test Operator", ...details });
      return { site, supervisor, operator };
    },

    async restart() {
      await server.stop();
      server = await spawnServer({ ...env, PORT: new URL(server.url).port });
    },

    async stop() {
      await server.stop("SIGKILL");
      await db.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
