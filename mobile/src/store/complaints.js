import { ERROR } from "@oag/rules";

import { getComplaint, postRead } from "../api/calls/complaints";
import { refreshInbox } from "./inbox";
import { defineRecords, defineResource, TOPIC } from "./reads";

export const complaints = defineRecords("complaints");

// A newer copy from a list keeps this timeline, and `timelineAt` then shows that it is behind.
const dated = (detail) => (detail.history ? { ...detail, timelineAt: detail.updatedAt } : detail);

/** One complaint, by `{id}`. Until its detail arrives, it is a list's copy. */
export const complaintDetail = defineResource({
  name: "complaint",
  fetch: ({ id }) => getComplaint(id).then(dated),
  staleOn: [TOPIC.COMPLAINTS],
  records: complaints,
});

/** Takes what a write to complaint `id` answered. Null means that it is no longer the caller's. */
export const learnComplaint = (id, detail) =>
  detail ? complaints.put(dated(detail)) : complaints.remove(id);

export function learnFromRefusal({ code, complaint }, { id }) {
  if (complaint || code === ERROR.NOT_FOUND) learnComplaint(id, complaint);
}

/** Tells the server how far the caller has read. After a failure the complaint stays unread. */
export async function markRead({ id, updatedAt }) {
  try {
    await postRead(id, updatedAt);
  } catch {
    return;
  }
  const known = complaints.get(id);
  if (known?.updatedAt === updatedAt) complaints.put({ ...known, unread: false });
  refreshInbox();
}
