// A long list goes to the database a part at a time, since a statement's parameters are limited.
const BATCH_SIZE = 1000;

export function* batchesOf(items, size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Runs `queryFor(batch)` for each part of `items`, and returns all their rows. */
export async function inBatches(items, queryFor) {
  const rows = [];
  for (const batch of batchesOf(items)) rows.push(await queryFor(batch).execute());
  return rows.flat();
}

/** For `doUpdateSet`: gives these columns the values of the row that could not be inserted. */
export const fromExcluded = (names) => (eb) =>
  Object.fromEntries(names.map((name) => [name, eb.ref(`excluded.${name}`)]));
