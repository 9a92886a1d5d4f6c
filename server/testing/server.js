import assert from "node:assert/strict";
import { connect, openDatabase, upgradeDatabase } from "../db/open.js";
import { buildApp } from "../http/app.js";
import { errorSchema } from "../schemas.js";
import { loadSettings } from "../settings.js";
import { createClient } from "./client.js";
import { addPerson, addTeam } from "./people.js";

// The folder holds no .env, so a developer's own settings cannot reach a test.
export const settingsFrom = (env) => loadSettings({ env, cwd: import.meta.dirname });

/** Fails the test if any answer differs from what the OpenAPI file promises. */
function holdAnswersToSchemas(t, app) {
  const checks = [];
  app.addHook("preSerialization", async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode] ?? errorSchema;
    const { data, error } = schema.safeParse(payload);
    checks.push(() => assert.deepEqual(error ?? data, payload));
  });
  t.after(() => checks.forEach((check) => check()));
}

/**
 * The real app in this process, on a loopback port and a new database; with `env` from an earlier
 * server, on that one's database. `db` is a connection of its own, as a command would have.
 */
export async function startServer(t, backend, { env: given, waitMs, extend, ...options } = {}) {
  const closers = [];
  t.after(async () => {
    for (const close of closers.reverse()) await close();
  });
  const env = { ...(given?.DATA_DIR ? {} : await backend.newDatabase(t)), ...given };
  const settings = settingsFrom(env);
  const db = await openDatabase(settings, { create: true, allowOlder: true });
  if (db.isOlder) await upgradeDatabase(db);
  const serverDb = await connect(settings, waitMs);
  closers.push(db.close, serverDb.close);

  const logs = [];
  const logStream = { write: (line) => logs.push(line) };
  const app = buildApp({ db: serverDb, settings, logStream, ...options });
  holdAnswersToSchemas(t, app);
  extend?.(app);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  closers.push(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  return {
    ...createClient(url),
    env,
    settings,
    db,
    serverDb,
    logs,
    addPerson: (fields) => addPerson(db, fields),
    addTeam: () => addTeam(db),
  };
}

/** Stops this process's clock at `iso`, and returns a function that moves it. */
export function freezeClock(t, iso) {
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse(iso) });
  return (nextIso) => t.mock.timers.setTime(Date.parse(nextIso));
}

export const rowsOf = (db, table) => db.read.selectFrom(table).selectAll().execute();
