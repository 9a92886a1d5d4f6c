// Keeps a loaded list true to what the server has since said about single complaints.
import { dayOf, matchesFilter } from "@oag/rules";

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** Swaps in newer copies of the list's complaints, and drops those that leave its filter. */
export function withNewerCopies(list, complaints) {
  const copies = new Map(complaints.map((complaint) => [complaint.id, complaint]));
  const items = list.items
    .map((item) => (copies.get(item.id)?.updatedAt > item.updatedAt ? copies.get(item.id) : item))
    .filter((item) => matchesFilter(item.status, list.query.status));
  const unchanged = list.items.every((item, index) => item === items[index]);
  return unchanged ? list : { ...list, items };
}

function belongsIn({ query, items, complete }, complaint) {
  const day = dayOf(new Date(complaint.createdAt));
  const inRange = day >= query.from && (query.endsToday || day <= query.to);
  // Past the last loaded row, paging brings it in at the right place.
  const inLoadedPart = complete || complaint.createdAt >= items.at(-1)?.createdAt;
  return inRange && inLoadedPart && matchesFilter(complaint.status, query.status);
}

/** As `withNewerCopies`, and also adds a complaint that has just entered the list's filter. */
export function withSaved(list, complaint) {
  const isListed = list.items.some((item) => item.id === complaint.id);
  if (isListed || !belongsIn(list, complaint)) return withNewerCopies(list, [complaint]);
  return { ...list, items: [complaint, ...list.items].sort(newestFirst) };
}

export const without = (list, id) => ({
  ...list,
  items: list.items.filter((item) => item.id !== id),
});

export function withNextPage(list, { items, nextCursor }) {
  const listed = new Set(list.items.map((item) => item.id));
  return {
    ...list,
    items: [...list.items, ...items.filter((item) => !listed.has(item.id))],
    nextCursor,
    complete: !nextCursor,
  };
}
