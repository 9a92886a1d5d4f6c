const PAGE_SIZE = 250;

/**
 * The rows of `query`, a page at a time in the order of two columns that identify a row. Each page
 * is a read of its own, so a slow reader of the export holds nothing open in the database.
 * `key` maps those columns to their names in a row, and `start` is a pair below the first row's.
 */
export async function* pagesOf(query, key, start) {
  const [first, second] = Object.keys(key);
  let after = start;
  for (;;) {
    const page = await query
      .where((eb) => eb(eb.refTuple(first, second), ">", eb.tuple(...after)))
      .orderBy(first)
      .orderBy(second)
      .limit(PAGE_SIZE)
      .execute();
    yield page;
    if (page.length < PAGE_SIZE) return;
    after = Object.values(key).map((field) => page.at(-1)[field]);
  }
}
