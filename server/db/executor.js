import { Kysely } from "kysely";

// By instance. Kysely's own way to it costs half a dozen promises, which a prepared query skips.
const directWays = new WeakMap();

/**
 * A Kysely instance that hands each compiled query to `executeQuery`. Connections and transactions
 * stay with our own drivers, since Kysely's can neither wait for a lock nor commit in groups.
 */
export function createExecutor({ Adapter, QueryCompiler, Introspector }, executeQuery) {
  const connection = { executeQuery };
  const driver = {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
  };
  const executor = new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new QueryCompiler(),
      createIntrospector: (executor) => new Introspector(executor),
    },
  });
  directWays.set(executor, connection);
  return executor;
}

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });
let statementCount = 0;

function fill(parameter, values) {
  if (!(parameter instanceof Placeholder)) return parameter;
  const value = values?.[parameter.name];
  // Both drivers would bind it as NULL, and so erase whatever the column held.
  if (value === undefined) throw new Error(`The query's parameter "${parameter.name}" is missing`);
  return value;
}

/**
 * Declares a query that is compiled and prepared once for each connection.
 *
 *     const byRole = prepare((db, $) => db.selectFrom("users").selectAll().where("role", "=", $.role));
 *     const rows = await byRole(db.read, { role: "operator" });
 */
export function prepare(build) {
  const statementName = `statement${++statementCount}`;
  const compiledFor = new WeakMap();
  return async (executor, values) => {
    if (!compiledFor.has(executor)) {
      compiledFor.set(executor, build(executor, placeholders).compile());
    }
    const { query, queryId, sql, parameters: slots } = compiledFor.get(executor);
    const parameters = slots.map((slot) => fill(slot, values));
    const runner = directWays.get(executor) ?? executor;
    const { rows } = await runner.executeQuery({ query, queryId, sql, parameters, statementName });
    return rows;
  };
}

/** Like `prepare`, for a query that gives one row or undefined. */
export function prepareOne(build) {
  const run = prepare(build);
  return async (executor, values) => (await run(executor, values))[0];
}

/** The values of an insert or update, each filled from the parameter named like its column. */
export const columns = (...names) =>
  Object.fromEntries(names.map((name) => [name, placeholders[name]]));
