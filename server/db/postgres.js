import { crc32 } from "node:zlib";
import { PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from "kysely";
import pg from "pg";
import { DatabaseUnavailable, PlainError } from "../errors.js";
import { createExecutor } from "./executor.js";

const DIALECT = {
  Adapter: PostgresAdapter,
  QueryCompiler: PostgresQueryCompiler,
  Introspector: PostgresIntrospector,
};
const CONNECT_TIMEOUT_MS = 4000;
const ANSWER_GRACE_MS = 1000;

// Advisory lock classes. Every write holds the first: `write` alone, `writeFor` along with others.
const EVERYTHING = 0x6f616701;
const ONE_SUBJECT = 0x6f616702;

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

function createPool(connectionString, waitMs, max) {
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    application_name: "oag",
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    lock_timeout: waitMs,
    query_timeout: waitMs + ANSWER_GRACE_MS,
    // A server that vanishes in mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: waitMs * 4,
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
  // Two pools, so that writes waiting for a lock leave connections for reads.
  const readers = createPool(connectionString, waitMs, 6);
  const writers = createPool(connectionString, waitMs, 10);
  const executors = new WeakMap();

  async function transact(locks, work) {
    const client = await writers.connect().catch(reportOutage);
    if (!executors.has(client)) executors.set(client, executorOn(client));
    let broken = false;
    try {
      // At this level each later statement sees all that the lock's last holder committed.
      await client
        .query(`BEGIN ISOLATION LEVEL READ COMMITTED; SELECT ${locks}`)
        .catch(reportOutage);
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

  return {
    dialect: "postgres",
    location,
    read: executorOn(readers),
    write: (work) => transact(`pg_advisory_xact_lock(${EVERYTHING}, 0)`, work),
    writeFor: (subject, work) =>
      transact(
        `pg_advisory_xact_lock_shared(${EVERYTHING}, 0),
         pg_advisory_xact_lock(${ONE_SUBJECT}, ${crc32(subject) >>> 1})`,
        work,
      ),
    close: () => Promise.all([readers.end(), writers.end()]),
  };
}
