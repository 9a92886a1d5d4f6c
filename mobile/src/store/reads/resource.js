import { ERROR } from "@oag/rules";

import { isInBackground } from "../../device/foreground";
import { stopTogether } from "../../utils/stopTogether";
import { isOnline, onBackInTouch } from "../connection";
import { fetchNextPage, fetchRows, withNextPage } from "./paging";
import { shapeOf } from "./shapes";
import { bounded, nextStamp, useReads } from "./state";

export const TOPIC = { DAYS: "days", CORRECTIONS: "corrections", COMPLAINTS: "complaints" };

const RETRY_MS = 60_000;

const { getState, setState } = useReads;

// What is on screen, by key: `{count, staleOn, refresh, stop}`.
const watched = new Map();

/** Refreshes what is on screen about these topics. The rest is refreshed when it is next shown. */
export function markStale(...topics) {
  const isStale = ({ staleOn }) => staleOn.some((topic) => topics.includes(topic));
  return Promise.all([...watched.values()].filter(isStale).map(({ refresh }) => refresh()));
}

const setRequest = (key, request) =>
  setState(({ requests }) => ({ requests: { ...requests, [key]: request } }));

/** Runs `load`, and `keep`s its result unless something newer has been asked or learnt since. */
async function runRequest(key, kind, load, keep) {
  const request = { kind, pending: true, error: null };
  const isLatest = () => getState().requests[key] === request;
  const stamp = nextStamp();
  setRequest(key, request);
  const { data = null, error = null } = await load(isLatest).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );
  if (!isLatest()) return data;
  // What the caller may no longer read is no longer shown.
  if (!error || error.code === ERROR.NOT_FOUND) keep(data, stamp);
  setRequest(key, { kind, pending: false, error });
  return data;
}

/**
 * Declares something that is read from the server.
 * - `fetch(params, page)` reads it, and `key(params)` tells one answer from another.
 * - `staleOn` lists its topics; `refreshEveryMs` also refreshes it while it is on screen, and
 *   calls `onNews` if that finds a change.
 * - `offline` is true, false, "pinned" to outlast other answers, or a function of `params`.
 * - `records` keeps the answer, the record `params.id`, with its other copies. With `paging` it
 *   keeps the items, and `belongs(record, params, wasListed)` places those heard of elsewhere.
 *   With `startsFromKnown`, those make up the list until it has an answer of its own.
 *   `onMissing(ids)` hears of the records that were dropped because an answer lacks them.
 */
export function defineResource(declaration) {
  const { name, fetch, paging, refreshEveryMs, onNews, onMissing } = declaration;
  const { key: keyOf = JSON.stringify, staleOn = [], offline = true } = declaration;
  const shape = shapeOf(declaration);
  const keyFor = (params) => `${name} ${keyOf(params) ?? ""}`;

  function keep(params, value, stamp, combine) {
    const key = keyFor(params);
    const state = getState();
    const { records: learnt, ...stored } = shape.store(value, params, state.records, stamp);
    const answer = combine?.(state.answers[key], stored) ?? {
      ...stored,
      resource: name,
      stamp,
      fetchedAt: Date.now(),
      offline: typeof offline === "function" ? offline(params) : offline,
    };
    const { records = learnt, missing = [] } = shape.withoutMissing?.(answer, params, learnt) ?? {};
    const answers = { ...state.answers, [key]: answer };
    setState(bounded({ ...state, answers, records }, (each) => watched.has(each)));
    if (missing.length > 0) onMissing?.(missing);
  }

  function refresh(params) {
    const key = keyFor(params);
    const rows = getState().answers[key]?.recordKeys.length ?? 0;
    const load = (isLatest) =>
      paging ? fetchRows((page) => fetch(params, page), rows, isLatest) : fetch(params);
    return runRequest(key, "refresh", load, (data, stamp) => keep(params, data, stamp));
  }

  async function loadMore(params) {
    const key = keyFor(params);
    const cursor = getState().answers[key]?.data?.nextCursor;
    const { kind, pending, error } = getState().requests[key] ?? {};
    // After a failed refresh the loaded rows are old, and a fresh page would hide that.
    if (!cursor || pending || (kind === "refresh" && error)) return;
    const load = () => fetchNextPage((page) => fetch(params, page), cursor);
    await runRequest(key, "more", load, (page, stamp) =>
      keep(params, page, stamp, page && withNextPage),
    );
  }

  function startWatching(params) {
    const update = () => isOnline() && refresh(params);

    // A weak signal comes back with no event to say so, so a failed read is tried again too.
    async function poll() {
      const isDue = refreshEveryMs || getState().requests[keyFor(params)]?.error;
      if (!isDue || isInBackground()) return;
      const before = getState().answers[keyFor(params)]?.data;
      const data = await update();
      if (onNews && data && JSON.stringify(data) !== JSON.stringify(before)) onNews();
    }

    const timer = setInterval(poll, refreshEveryMs ?? RETRY_MS);
    const stop = stopTogether(onBackInTouch(update), () => clearInterval(timer));
    return { count: 0, staleOn, refresh: update, stop };
  }

  /** Keeps the answer fresh until the returned function is called. */
  function watch(params) {
    const key = keyFor(params);
    const isUnderWay = watched.has(key) && getState().requests[key]?.pending;
    const watcher = watched.get(key) ?? startWatching(params);
    watched.set(key, watcher);
    watcher.count += 1;
    if (!isUnderWay) watcher.refresh();
    return () => {
      if (--watcher.count > 0) return;
      watcher.stop();
      watched.delete(key);
    };
  }

  return {
    /** Resolves to what the server said, or to null. */
    refresh,
    /** Takes a write's answer, which is newer than any request under way. */
    set(params, data) {
      setRequest(keyFor(params), { kind: "refresh", pending: false, error: null });
      keep(params, data, nextStamp());
    },
    get: (params) => shape.view(getState().answers[keyFor(params)], params, getState().records),
    loadMore,
    watch,
    keyFor,
    view: shape.view,
    hasRecords: Boolean(declaration.records),
  };
}
