import { accountStore } from "../account";

/**
 * All that has been read from the server.
 * - `answers`, by resource and key: `{resource, data, recordKeys, stamp, fetchedAt, offline}`
 * - `records`, by kind and id: `{record, stamp}`, where a null `record` is one that is gone
 * - `requests`, the latest for each answer: `{kind, pending, error}`
 */
export const useReads = accountStore({ answers: {}, records: {}, requests: {} });

let lastStamp = 0;

/** Orders what the app learns. An answer bears the stamp of the moment that it was asked for. */
export const nextStamp = () => ++lastStamp;

export function continueStampsAfter(stamp) {
  lastStamp = Math.max(lastStamp, stamp);
}

/** The entries of `answers` or `records`, the most recently learnt first. */
export const latestFirst = (byKey) =>
  Object.entries(byKey).sort(([, a], [, b]) => b.stamp - a.stamp);

const ANSWERS_PER_RESOURCE = 24;

/** Records that no answer names, such as a complaint that was filed a moment ago. */
export const LOOSE_RECORDS = 20;

/** Drops the least recent answers, but for pinned ones and those `inUse`, and their records. */
export function bounded({ answers, records, requests }, inUse) {
  const counts = {};
  const keptAnswers = latestFirst(answers).filter(([key, { resource, offline }]) => {
    counts[resource] = (counts[resource] ?? 0) + 1;
    return counts[resource] <= ANSWERS_PER_RESOURCE || offline === "pinned" || inUse(key);
  });
  const named = new Set(keptAnswers.flatMap(([, answer]) => answer.recordKeys));
  let loose = 0;
  return {
    answers: Object.fromEntries(keptAnswers),
    records: Object.fromEntries(
      latestFirst(records).filter(([key]) => named.has(key) || ++loose <= LOOSE_RECORDS),
    ),
    requests: Object.fromEntries(
      Object.entries(requests).filter(([key, { pending }]) => pending || inUse(key)),
    ),
  };
}
