// The lists that have been looked at, by key. Only the one on screen is ever being fetched.
import { PAGE_SIZE_DEFAULT, PAGE_SIZE_MAX } from "@oag/rules";
import { create } from "zustand";

import { getComplaints } from "../api/calls";
import { withNewerCopies, withNextPage, without, withSaved } from "../utils/complaintList";
import { CACHE, recall, remember } from "./cache";

// With a page of each, the cache stays under the 2 MB that Android can read back.
const LISTS_KEPT = 6;

/** `fetch` is the latest request: `{ key, kind: "refresh" | "more", pending, error }`. */
export const useComplaintLists = create(() => ({ lists: {}, fetch: null }));

const { getState, setState } = useComplaintLists;

// Edits made since the latest request began. Its answer may be older, so it gets them too.
let editsSinceRequest = [];

export function resetComplaintLists() {
  editsSinceRequest = [];
  setState(useComplaintLists.getInitialState());
}

export const loadCachedLists = async () => setState({ lists: (await recall(CACHE.LISTS)) ?? {} });

const mapLists = (lists, edit) =>
  Object.fromEntries(Object.entries(lists).map(([key, list]) => [key, edit(list)]));

const firstPageOf = (list) =>
  list.items.length <= PAGE_SIZE_DEFAULT
    ? list
    : { ...list, items: list.items.slice(0, PAGE_SIZE_DEFAULT), nextCursor: null, complete: false };

function keep(lists) {
  setState({ lists });
  remember(CACHE.LISTS, mapLists(lists, firstPageOf));
}

function editAll(edit) {
  editsSinceRequest.push(edit);
  const { lists } = getState();
  const edited = mapLists(lists, edit);
  if (Object.keys(lists).some((key) => edited[key] !== lists[key])) keep(edited);
}

export const noteSeen = (complaint) => editAll((list) => withNewerCopies(list, [complaint]));

export const noteSaved = (complaint) => editAll((list) => withSaved(list, complaint));

export const noteGone = (id) => editAll((list) => without(list, id));

function showList(key, list) {
  const others = Object.entries(getState().lists)
    .filter(([otherKey]) => otherKey !== key)
    .slice(1 - LISTS_KEPT)
    .map(([otherKey, other]) => [otherKey, withNewerCopies(firstPageOf(other), list.items)]);
  const edited = editsSinceRequest.reduce((current, edit) => edit(current), list);
  keep({ ...Object.fromEntries(others), [key]: edited });
}

async function runFetch(key, kind, load) {
  const fetch = { key, kind, pending: true, error: null };
  const isLatest = () => getState().fetch === fetch;
  editsSinceRequest = [];
  setState({ fetch });
  let error = null;
  try {
    const list = await load(isLatest);
    if (isLatest()) showList(key, list);
  } catch (failure) {
    error = failure;
  }
  if (isLatest()) setState({ fetch: { ...fetch, pending: false, error } });
}

function getPage({ from, to, status }, wanted, cursor) {
  const tz = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const limit = Math.min(Math.max(wanted, PAGE_SIZE_DEFAULT), PAGE_SIZE_MAX);
  const params = { from, to, status, limit, cursor };
  // A phone may name its zone in a way that the server does not know; the site's then serves.
  return getComplaints({ ...params, tz }).catch((error) =>
    error.fields?.tz ? getComplaints(params) : Promise.reject(error),
  );
}

/** Fetches again as many rows as are loaded, so that the person keeps their place. */
export function refreshList(key, query) {
  const wanted = getState().lists[key]?.items.length ?? 0;
  return runFetch(key, "refresh", async (isLatest) => {
    const first = await getPage(query, wanted);
    let list = { ...first, query, complete: !first.nextCursor, fetchedAt: Date.now() };
    while (list.nextCursor && list.items.length < wanted && isLatest()) {
      list = withNextPage(list, await getPage(query, wanted - list.items.length, list.nextCursor));
    }
    return list;
  });
}

export async function loadMore(key) {
  const { lists, fetch } = getState();
  const list = lists[key];
  // After a failed refresh the loaded rows are old, and a fresh page would hide that.
  const refreshFailed = fetch?.kind === "refresh" && fetch.error;
  if (!list?.nextCursor || fetch?.pending || refreshFailed) return;
  await runFetch(key, "more", async () =>
    withNextPage(list, await getPage(list.query, PAGE_SIZE_DEFAULT, list.nextCursor)),
  );
}
