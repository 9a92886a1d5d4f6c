import { device, setAppState } from "../../../test/fakes/device";
import { ApiError } from "../../api/ApiError";
import { switchAccount } from "../account";
import { defineRecords, defineResource, markStale, TOPIC } from ".";
import { loadOfflineCopy, trackOfflineCopy } from "./offlineCopy";
import { useReads } from "./state";

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const second = (number) => new Date(number * 1000).toISOString();
const note = (id, more) => ({ id, createdAt: second(id), updatedAt: second(id), ...more });
const notes = (count, from = 1, more) =>
  Array.from({ length: count }, (_, index) => note(from + count - 1 - index, more));
const idsIn = (list) => list.items.map(({ id }) => id);

const fetch = jest.fn();
const records = defineRecords("notes");
const plain = defineResource({
  name: "plain",
  fetch,
  staleOn: [TOPIC.DAYS],
  refreshEveryMs: 60_000,
});
const detail = defineResource({ name: "detail", fetch, records });
const list = defineResource({
  ...{ name: "list", fetch, records, paging: true },
  offline: ({ offline = true }) => offline,
  belongs: (record, { done }) => Boolean(record.done) === Boolean(done),
});

function answerWith(resource, params, data) {
  fetch.mockResolvedValueOnce(data);
  return resource.refresh(params);
}

/** Begins a request, and returns the function that answers it. */
function answerLater(resource, params) {
  let resolve;
  fetch.mockReturnValueOnce(new Promise((settle) => (resolve = settle)));
  const request = resource.refresh(params);
  return (data) => [resolve(data), request][1];
}

function servePages(all) {
  fetch.mockImplementation(async (_params, { limit, cursor = 0 }) => ({
    items: all.slice(cursor, cursor + limit),
    nextCursor: cursor + limit < all.length ? cursor + limit : null,
    total: cursor ? null : all.length,
  }));
}

async function restart(userId = "reader") {
  await pass();
  switchAccount(userId);
  await loadOfflineCopy();
}

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  fetch.mockReset();
  switchAccount("reader");
  stop = trackOfflineCopy();
});
afterEach(() => stop());

describe("The newest answer wins", () => {
  test("over a slower request, and a write's answer over both", async () => {
    const [slow, slower] = [answerLater(plain), answerLater(plain)];
    await slower("second");
    await slow("first");
    expect(plain.get()).toBe("second");
    const before = answerLater(plain);
    plain.set(undefined, "written");
    await before("read");
    expect(plain.get()).toBe("written");
  });

  test("an older copy of a record only fills in what the newer lacks", async () => {
    records.put(note(1, { updatedAt: second(9), text: "new" }));
    await answerWith(detail, { id: 1 }, note(1, { text: "old", history: [] }));
    expect(detail.get({ id: 1 })).toMatchObject({ text: "new", updatedAt: second(9), history: [] });
  });

  test("a list that was asked for before a save still shows the save", async () => {
    const answer = answerLater(list, {});
    records.put(note(3));
    records.put(note(2, { done: true }));
    await answer({ items: notes(2), nextCursor: null });
    expect(idsIn(list.get({}))).toEqual([3, 1]);
  });
});

describe("A record is kept once", () => {
  beforeEach(async () => {
    await answerWith(list, {}, { items: notes(2), nextCursor: null });
    await answerWith(list, { done: true }, { items: [], nextCursor: null });
  });

  test("so that lists agree, after a restart too", async () => {
    await answerWith(detail, { id: 1 }, note(1, { updatedAt: second(5), done: true, history: [] }));
    await restart();
    expect([list.get({}), list.get({ done: true })].map(idsIn)).toEqual([[2], [1]]);
    expect(detail.get({ id: 1 }).history).toEqual([]);
  });

  test("and one that is gone leaves every list, until the server lists it again", async () => {
    fetch.mockRejectedValueOnce(new ApiError({ code: "NOT_FOUND" }, 404));
    await detail.refresh({ id: 2 });
    expect(detail.get({ id: 2 })).toBeNull();
    await restart();
    expect(idsIn(list.get({}))).toEqual([1]);
    await answerWith(list, {}, { items: notes(2), nextCursor: null });
    expect(idsIn(list.get({}))).toEqual([2, 1]);
  });

  test("and one that a fresh list should hold, and lacks, leaves the others too", async () => {
    await answerWith(list, { other: true }, { items: notes(1, 2), nextCursor: "more" });
    expect(idsIn(list.get({}))).toEqual([2, 1]);
    await answerWith(list, { other: true }, { items: notes(1), nextCursor: null });
    expect(idsIn(list.get({}))).toEqual([1]);
  });

  test("and a list with no answer yet can start from those that are known", () => {
    const belongs = ({ id }, { least }) => id >= least;
    const declaration = { name: "early", fetch, records, paging: true, belongs };
    const early = defineResource({ ...declaration, startsFromKnown: true });
    expect(early.get({ least: 2 })).toEqual({ items: notes(1, 2), complete: false });
    expect(early.get({ least: 3 })).toBeNull();
    expect(defineResource(declaration).get({ least: 2 })).toBeNull();
  });
});

describe("Paging", () => {
  beforeEach(async () => {
    servePages(notes(320));
    await list.refresh({});
  });

  test("a refresh fetches as many rows as are loaded", async () => {
    for (let page = 0; page < 4; page += 1) await list.loadMore({});
    fetch.mockClear();
    await list.refresh({});
    expect(fetch.mock.calls.map(([, { limit }]) => limit)).toEqual([200, 50]);
    expect(list.get({})).toMatchObject({ items: notes(250, 71), total: 320, complete: false });
  });

  test("no page is added to rows that failed to refresh", async () => {
    fetch.mockRejectedValueOnce(new ApiError({ code: "NO_CONNECTION" }));
    await list.refresh({});
    await list.loadMore({});
    expect(list.get({}).items).toHaveLength(50);
  });

  test("a record past the loaded rows waits for its page", async () => {
    records.put(note(7));
    expect(list.get({}).items).toHaveLength(50);
  });

  test("only the first page is stored", async () => {
    await list.loadMore({});
    await restart();
    expect(list.get({})).toMatchObject({
      items: notes(50, 271),
      nextCursor: null,
      complete: false,
    });
  });
});

describe("The offline copy", () => {
  test("stays readable and keeps a pinned list, however much else is read", async () => {
    const pinned = { offline: "pinned" };
    await answerWith(list, pinned, { items: notes(50), nextCursor: null });
    for (let page = 1; page <= 30; page += 1) {
      const items = notes(50, page * 100, { done: true, text: "த".repeat(1000) });
      await answerWith(list, { page }, { items, nextCursor: "more" });
    }
    expect(Object.keys(useReads.getState().records).length).toBeLessThan(1300);
    await restart();
    expect(list.get(pinned).items).toHaveLength(50);
    expect(list.get({ page: 30 }).items).toHaveLength(50);
    expect(list.get({ page: 1 })).toBeNull();
  });

  test("leaves out what is not for it", async () => {
    await answerWith(list, { offline: false }, { items: [], nextCursor: null });
    await restart();
    expect(list.get({ offline: false })).toBeNull();
  });

  test("is ignored for another person, and under another version", async () => {
    await answerWith(plain, undefined, "mine");
    await restart("next");
    expect(plain.get()).toBeNull();
    await restart();
    expect(plain.get()).toBe("mine");
    for (const [key, text] of device.storage) {
      device.storage.set(key, JSON.stringify({ ...JSON.parse(text), version: 99 }));
    }
    await restart();
    expect(plain.get()).toBeNull();
  });
});

test("a read that failed is tried again each minute, until it is answered", async () => {
  fetch.mockRejectedValueOnce(new ApiError({ code: "NO_CONNECTION" })).mockResolvedValue(note(1));
  const stopWatching = detail.watch({ id: 1 });
  await pass(180_000);
  expect(detail.get({ id: 1 })).toEqual(note(1));
  expect(fetch).toHaveBeenCalledTimes(2);
  stopWatching();
});

test("what is on screen is refreshed once for all who show it, and only while they do", async () => {
  fetch.mockResolvedValue("answer");
  const stops = [plain.watch(), plain.watch()];
  const requestsAfter = async (action) => {
    fetch.mockClear();
    await action();
    return fetch.mock.calls.length;
  };
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(await requestsAfter(() => markStale(TOPIC.COMPLAINTS))).toBe(0);
  expect(await requestsAfter(() => markStale(TOPIC.DAYS))).toBe(1);
  expect(await requestsAfter(() => pass(60_000))).toBe(1);
  setAppState("background");
  expect(await requestsAfter(() => pass(180_000))).toBe(0);
  expect(await requestsAfter(() => setAppState("active"))).toBe(1);
  stops.forEach((each) => each());
  expect(await requestsAfter(() => [markStale(TOPIC.DAYS), pass(60_000)][1])).toBe(0);
});
