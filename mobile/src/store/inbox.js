import { getInbox } from "../api/calls/account";
import { defineResource, TOPIC, useResource } from "./reads";

const NOTHING = { unreadComplaints: 0, overdueComplaints: 0, pendingCorrections: 0 };

const inbox = defineResource({
  name: "inbox",
  fetch: () => getInbox(),
  staleOn: [TOPIC.COMPLAINTS, TOPIC.CORRECTIONS],
  refreshEveryMs: 60_000,
});

/** How many things are waiting for the signed-in person. */
export const useInbox = () => useResource(inbox).data ?? NOTHING;

export const refreshInbox = () => inbox.refresh();
