// `userId` names an operator for their supervisor, and is left out for one's own days.
import { getDay, getMonth, getTeam, getUnsettled } from "../api/calls/days";
import { defineResource, TOPIC } from "./reads";

const staleOn = [TOPIC.DAYS];

export const countedMonth = defineResource({
  name: "month",
  key: ({ userId = "", month = "" }) => `${userId} ${month}`,
  fetch: (params) => getMonth(params),
  staleOn,
});

export const countedDay = defineResource({
  name: "day",
  key: ({ userId = "", date }) => `${userId} ${date}`,
  fetch: (params) => getDay(params),
  staleOn,
});

/** Without a `date`, each person is on their own current day. */
export const teamDay = defineResource({
  name: "team",
  fetch: (params) => getTeam(params),
  staleOn,
  offline: ({ date }) => (date ? true : "pinned"),
  refreshEveryMs: 60_000,
});

export const unsettledDays = defineResource({
  name: "unsettled",
  fetch: () => getUnsettled(),
  staleOn,
  offline: "pinned",
});
