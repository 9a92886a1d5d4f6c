// These work on many people at once: a long staff list must not hold the write lock for long.
import { selectAccounts, toUser } from "../auth/accounts.js";

const BATCH_SIZE = 1000;

/** The details that a change may alter. */
export const CHANGEABLE = ["name", "role", "department", "siteId", "supervisorId", "active"];

export function* batchesOf(items, size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

async function inBatches(items, queryFor) {
  const rows = [];
  for (const batch of batchesOf(items)) rows.push(await queryFor(batch).execute());
  return rows.flat();
}

/** The people whose `column` holds one of `values`. */
export const findPeople = (executor, column, values) =>
  inBatches(values, (batch) => executor.selectFrom("users").selectAll().where(column, "in", batch));

/** Each `{operatorId, supervisorId}` with an unresolved complaint, where `column` is in `ids`. */
export const findUnresolvedPairs = (executor, column, ids) =>
  inBatches(ids, (batch) =>
    executor
      .selectFrom("complaints")
      .select(["operatorId", "supervisorId"])
      .distinct()
      .where(column, "in", batch)
      .where("resolvedAt", "is", null),
  );

export const insertSites = (tx, sites) =>
  inBatches(sites, (batch) => tx.insertInto("sites").values(batch));

/** Inserts new people and updates the others, whose passwords stay. */
export const savePeople = (tx, people) =>
  inBatches(people, (batch) =>
    tx
      .insertInto("users")
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet((eb) =>
            Object.fromEntries(CHANGEABLE.map((column) => [column, eb.ref(`excluded.${column}`)])),
          ),
      ),
  );

export const savePasswordHash = (tx, userId, passwordHash) =>
  tx.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();

export const listUsers = async (executor) =>
  (await selectAccounts(executor).orderBy("codeKey").execute()).map(toUser);
