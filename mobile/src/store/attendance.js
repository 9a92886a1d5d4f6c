import { message } from "@oag/rules";

import { getToday, postPunch } from "../api/calls/attendance";
import { formatClock } from "../utils/format";
import { defineResource, TOPIC } from "./reads";
import { defineSubmission } from "./submissions";

/** The operator's current day. The server decides which date that is. */
export const today = defineResource({
  name: "today",
  fetch: () => getToday(),
  staleOn: [TOPIC.DAYS, TOPIC.CORRECTIONS],
  offline: "pinned",
});

// With the date in it, a retry after the day has turned over is still the same punch.
export const slotOf = ({ kind, date }) => `${kind} ${date}`;

export const punching = defineSubmission({
  name: "punch",
  send: ({ kind, ...punch }, key) => postPunch(kind, punch, key),
  note: ({ kind }) => ({ kind }),
  label: ({ kind }) => message(`today.${kind}`),
  makesStale: [TOPIC.DAYS, TOPIC.CORRECTIONS],

  onSaved(day) {
    // A punch that is found late may belong to a day that is over.
    if (day && day.date === today.get()?.date) today.set(undefined, day);
  },

  success(day, { note: { kind }, foundLater }) {
    if (!day) return message("capture.recorded");
    const { at, localAt } = day[kind];
    // A retry is answered with the punch of the first try.
    const key = foundLater || at < day.now ? "capture.alreadyRecorded" : `capture.saved.${kind}`;
    return message(key, { time: formatClock(localAt) });
  },

  onRefused(error) {
    if (error.day) today.set(undefined, error.day);
  },
});
