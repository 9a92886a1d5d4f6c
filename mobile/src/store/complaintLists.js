import { dayOf, ignoresDates, matchesFilter, referenceIn } from "@oag/rules";

import { getComplaints } from "../api/calls/complaints";
import { complaintDetail, complaints } from "./complaints";
import { rangeOn } from "./filters";
import { defineResource, TOPIC, useResource } from "./reads";

function getInPhoneZone(params) {
  const tz = Intl.DateTimeFormat().resolvedOptions().timeZone;
  // A phone may name its zone in a way that the server does not know; the site's then serves.
  return getComplaints({ ...params, tz }).catch((error) =>
    error.fields?.tz ? getComplaints(params) : Promise.reject(error),
  );
}

// Every list's answer sets this too.
const serverDate = defineResource({
  name: "serverDate",
  fetch: async () => (await getInPhoneZone({ limit: 1 })).today,
  offline: "pinned",
});

// A phone's date can be wrong, so it serves only until the server has spoken.
const orPhoneDate = (date) => date ?? dayOf(new Date());

const currentDate = () => orPhoneDate(serverDate.get());

/** Today by the server's clock, and when the server last said so. `ask` makes sure of it. */
export function useServerDate({ ask = false } = {}) {
  const { data, fetchedAt } = useResource(serverDate, undefined, { enabled: ask });
  return { today: orPhoneDate(data), heardAt: fetchedAt };
}

/** What tells one list from another: `{status, from, to, q}`, without what would not count. */
export function listParams({ status, shortcut, from, to }, search) {
  const q = search.trim() || undefined;
  if (q && referenceIn(q)) return { status: "all", from, to, q };
  return shortcut ? { status: shortcut, q } : { status, from, to, q };
}

async function getPage({ status, from, to, q }, page) {
  const range = from && { from: rangeOn(currentDate(), { from, to }).from, to };
  const answer = await getInPhoneZone({ status, q, ...range, ...page });
  serverDate.set(undefined, answer.today);
  return answer;
}

async function fetchList(params, page) {
  try {
    return await getPage(params, page);
  } catch (error) {
    // A range of the longest length that ends today is a day too long tomorrow.
    if (!error.fields?.from || params.to) throw error;
    await serverDate.refresh();
    return getPage(params, page);
  }
}

function isInRange({ createdAt }, params) {
  const day = dayOf(new Date(createdAt));
  return day >= rangeOn(currentDate(), params).from && (!params.to || day <= params.to);
}

function belongs(complaint, params, wasListed) {
  if (!matchesFilter(complaint, params.status)) return false;
  if (wasListed) return true;
  // Only the server knows how names match.
  if (params.q) return complaint.reference === referenceIn(params.q);
  return ignoresDates(params.status) || isInRange(complaint, params);
}

const MOST_LOOKED_UP = 10;

/** A complaint that has left one filter may belong in another. Only the server knows. */
const lookUp = (ids) =>
  ids.slice(0, MOST_LOOKED_UP).forEach((id) => complaintDetail.refresh({ id }));

export const complaintList = defineResource({
  name: "complaintList",
  fetch: fetchList,
  staleOn: [TOPIC.COMPLAINTS],
  offline: ({ from, q }) => !q && (from ? true : "pinned"),
  paging: true,
  records: complaints,
  belongs,
  startsFromKnown: true,
  onMissing: lookUp,
});
