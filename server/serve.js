import { isIPv6 } from "node:net";
import { hasAccounts } from "./auth/accounts.js";
import { connect, openDatabase, upgradeDatabase } from "./db/open.js";
import { PlainError } from "./errors.js";
import { startHousekeeping } from "./housekeeping.js";
import { buildApp } from "./http/app.js";

// Someone is watching a spinner, so a request gives up on a lock sooner than a command does.
const REQUEST_WAIT_MS = 4000;
const SHUTDOWN_GRACE_MS = 15_000;
// Node's 511 are a second or two of a shift change. Past them a phone waits ever longer to try again.
const WAITING_CONNECTIONS_MAX = 4096;

const FIRST_ACCOUNTS = `There are no accounts yet. Add the first two from another terminal, in this folder:

  oag user add --code S1 --name "Supervisor's name" --role supervisor --department Operations --site Main
  oag user add --code E1 --name "Operator's name" --role operator --department Operations --site Main --supervisor S1

In a checkout, write "npm run admin --" in place of "oag". Each command prints the new password.`;

async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS_MAX });
  } catch (error) {
    throw new PlainError(
      error.code === "EADDRINUSE"
        ? `Port ${port} on ${host} is already in use. Stop what uses it, or set another PORT.`
        : `Cannot listen on ${host}, port ${port}: ${error.message}. Check HOST and PORT.`,
    );
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
}

async function finishRequests(app) {
  // Node closes idle connections only once, and those in use would then be kept alive.
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

/** Creates the database or upgrades it, and listens. Says whether anyone has an account. */
async function start(settings) {
  const patientDb = await openDatabase(settings, { create: true, allowOlder: true });
  if (patientDb.created) console.error(`Created a new database: ${patientDb.location}`);
  const db = await connect(settings, REQUEST_WAIT_MS);
  const app = buildApp({ db, settings, logStream: process.stdout });
  try {
    // The port comes first: an older server that still holds it still uses the database too.
    const url = await listen(app, settings);
    if (patientDb.isOlder) {
      await upgradeDatabase(patientDb, console.error);
      console.error(`Upgraded ${patientDb.location}`);
    }
    return { db, app, url, isStaffed: await hasAccounts(db.read) };
  } catch (error) {
    await finishRequests(app);
    await db.close();
    throw error;
  } finally {
    await patientDb.close();
  }
}

/** Runs the API, housekeeping and the browser app until SIGTERM or SIGINT. Resolves once listening. */
export async function serve(settings) {
  // A log that cannot be written, as on a full disk, is no reason to stop serving.
  process.stdout.on("error", () => {});
  const { db, app, url, isStaffed } = await start(settings);
  const stopHousekeeping = startHousekeeping(db, app.log);

  let stopping;
  async function stop() {
    await Promise.all([finishRequests(app), stopHousekeeping()]);
    await db.close();
  }
  // Ctrl-C under npm delivers the signal twice.
  for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => (stopping ??= stop()));

  console.log(`Listening on ${url}`);
  if (!isStaffed) console.log(FIRST_ACCOUNTS);
}
