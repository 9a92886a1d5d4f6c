import { PAGE_SIZE_DEFAULT, PAGE_SIZE_MAX } from "@oag/rules";

const limitFor = (rows) => Math.min(Math.max(rows, PAGE_SIZE_DEFAULT), PAGE_SIZE_MAX);

/** Fetches `rows` rows or more, so that a refresh keeps the person's place in a long list. */
export async function fetchRows(fetchPage, rows, isWanted) {
  const first = await fetchPage({ limit: limitFor(rows) });
  let { items, nextCursor } = first;
  while (nextCursor && items.length < rows && isWanted()) {
    const page = await fetchPage({ limit: limitFor(rows - items.length), cursor: nextCursor });
    items = [...items, ...page.items];
    nextCursor = page.nextCursor;
  }
  return { ...first, items, nextCursor, complete: !nextCursor };
}

export const fetchNextPage = (fetchPage, cursor) => fetchPage({ limit: PAGE_SIZE_DEFAULT, cursor });

/** A stored list with `page`, as its shape stores it, added at the end. */
export const withNextPage = (answer, { data: { nextCursor }, recordKeys }) => ({
  ...answer,
  data: { ...answer.data, nextCursor, complete: !nextCursor },
  recordKeys: [...new Set([...answer.recordKeys, ...recordKeys])],
});

/** A cursor belongs to the rows before it, so a shortened list has none. */
export const firstPageOf = (answer) =>
  answer.recordKeys.length <= PAGE_SIZE_DEFAULT
    ? answer
    : {
        ...answer,
        data: { ...answer.data, nextCursor: null, complete: false },
        recordKeys: answer.recordKeys.slice(0, PAGE_SIZE_DEFAULT),
      };
