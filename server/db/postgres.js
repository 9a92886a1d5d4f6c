import { Socket } from "node:net";
import { crc32 } from "node:zlib";
import { PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from "kysely";
import pg from "pg";
import { DatabaseUnavailable, PlainError } from "../errors.js";
import { createExecutor } from "./executor.js";
import { READ_VERSION, requireCurrentFormat } from "./migrate.js";

const DIALECT = {
  Adapter: PostgresAdapter,
  QueryCompiler: PostgresQueryCompiler,
  Introspector: PostgresIntrospector,
};
const CONNECT_TIMEOUT_MS = 4000;
const ANSWER_GRACE_MS = 1000;
const UNDEFINED_TABLE = "42P01";

// Advisory lock classes. Every write holds the first: `write` alone, `writeFor` along with others.
const EVERYTHING = 0x6f616701;
const ONE_SUBJECT = 0x6f616702;
const LOCK_EVERYTHING = `pg_advisory_xact_lock(${EVERYTHING}, 0)`;

// At this level each later statement sees all that the lock's last holder committed.
const BEGIN = "BEGIN ISOLATION LEVEL READ COMMITTED;";
// The database's owner may have set a limit that suits requests, and not an upgrade.
const BEGIN_RESHAPING = `${BEGIN} SET LOCAL statement_timeout = 0; SELECT ${LOCK_EVERYTHING}`;

// Connection, read-only, sign-in, no database, rollback, resources, lock, shutdown and I/O errors.
const OUTAGE_STATE = /^(08|25006|25P03|28|3D|40|53|55P03|57|58)/;
const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE_STATE.test(error.code);

function reportOutage(error) {
  throw isOutage(error) ? new DatabaseUnavailable(error) : error;
}

// Instants and counts are 64-bit integers, all far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const executorOn = (queryable) =>
  createExecutor(DIALECT, async ({ sql, parameters, statementName }) => {
    const { rows, rowCount } = await queryable
      .query({ text: sql, values: parameters, name: statementName })
      .catch(reportOutage);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  });

/** Runs `before`, if any, and checks the format in the same round trip. */
async function requireFormat(queryable, before = "") {
  const results = await queryable.query(before + READ_VERSION).catch((error) => {
    if (error.code !== UNDEFINED_TABLE) reportOutage(error);
  });
  requireCurrentFormat([results].flat().at(-1)?.rows[0].version);
}

function createPool(options) {
  const pool = new pg.Pool({
    types,
    keepAlive: true,
    application_name: "oag",
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  // A lost connection also fails its query, which reports it; unheard, it would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return pool;
}

function describe(connectionString) {
  try {
    const { host, port, database } = new pg.Client(connectionString);
    return `PostgreSQL database "${database}" at ${host}:${port}`;
  } catch (error) {
    throw new PlainError(`DATABASE_URL cannot be used: ${error.message}`);
  }
}

export function connectPostgres(connectionString, waitMs) {
  const location = describe(connectionString);
  const sockets = new Set();
  function openSocket() {
    const socket = new Socket().on("close", () => sockets.delete(socket));
    sockets.add(socket);
    return socket;
  }
  const patient = { connectionString, stream: openSocket, lock_timeout: waitMs };
  const prompt = {
    ...patient,
    query_timeout: waitMs + ANSWER_GRACE_MS,
    // A server that vanishes in mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: waitMs * 4,
  };
  // Separate pools, so that writes waiting for a lock leave connections for reads.
  const readers = createPool({ ...prompt, max: 6 });
  const writers = createPool({ ...prompt, max: 10 });
  const reshapers = createPool({ ...patient, max: 1 });
  const executors = new WeakMap();

  async function transact(pool, begin, work) {
    const client = await pool.connect().catch(reportOutage);
    if (!executors.has(client)) executors.set(client, executorOn(client));
    let broken = false;
    try {
      await begin(client);
      const result = await work(executors.get(client));
      await client.query("COMMIT").catch(reportOutage);
      return result;
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      if (!broken) await client.query("ROLLBACK").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const writeUnder = (locks, work) =>
    transact(writers, (client) => requireFormat(client, `${BEGIN} SELECT ${locks};`), work);

  return {
    dialect: "postgres",
    location,
    read: executorOn(readers),
    write: (work) => writeUnder(LOCK_EVERYTHING, work),
    writeFor: (subject, work) =>
      writeUnder(
        `pg_advisory_xact_lock_shared(${EVERYTHING}, 0),
         pg_advisory_xact_lock(${ONE_SUBJECT}, ${crc32(subject) >>> 1})`,
        work,
      ),
    reshape: (work) =>
      transact(reshapers, (client) => client.query(BEGIN_RESHAPING).catch(reportOutage), work),
    requireUnchanged: () => requireFormat(readers),
    async close() {
      // A database that has stopped answering would never return the goodbye.
      const hangUp = () => sockets.forEach((socket) => socket.destroy());
      setTimeout(hangUp, ANSWER_GRACE_MS).unref();
      await Promise.all([readers, writers, reshapers].map((pool) => pool.end()));
    },
  };
}
