import { getInbox } from "../api/calls/account";
import { defineResource, markStale, TOPIC, useResource } from "./reads";

const NOTHING = { unreadComplaints: 0, overdueComplaints: 0, pendingCorrections: 0 };

const inbox = defineResource({
  name: "inbox",
  fetch: () => getInbox(),
  staleOn: [TOPIC.COMPLAINTS, TOPIC.CORRECTIONS],
  refreshEveryMs: 60_000,
  // A reply or a decision changes a count, and so reaches whichever screen is open.
  onNews: () => markStale(...Object.values(TOPIC)),
});

/** How many things are waiting for the signed-in person. */
export const useInbox = () => useResource(inbox).data ?? NOTHING;

/** Follows the counts on every screen, until the returned function is called. */
export const watchInbox = () => inbox.watch();

export const refreshInbox = () => inbox.refresh();
