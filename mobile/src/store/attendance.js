import { create } from "zustand";

import { getToday, postPunch } from "../api/calls";
import { CACHE, recall, remember } from "./cache";

/** `day` is the server's last word, given at `fetchedAt`; `error` is the last refresh's. */
export const useAttendance = create(() => ({ day: null, fetchedAt: null, error: null }));

// Rises with each request and each punch, so that a slow answer never replaces a newer one.
let latest = 0;

export const resetAttendance = () => useAttendance.setState(useAttendance.getInitialState());

export const loadCachedDay = async () => useAttendance.setState((await recall(CACHE.DAY)) ?? {});

function showDay(day) {
  latest += 1;
  const fetched = { day, fetchedAt: Date.now() };
  useAttendance.setState({ ...fetched, error: null });
  remember(CACHE.DAY, fetched);
}

/** Resolves to the day, or to null if the server did not give it. */
export async function refreshDay() {
  const request = ++latest;
  try {
    const day = await getToday();
    if (request === latest) showDay(day);
    return day;
  } catch (error) {
    if (request === latest) useAttendance.setState({ error });
    return null;
  }
}

/**
 * Returns a function that sends one kind of punch and can be called again after a failure.
 * It resolves to the saved `punch`, and whether that was `foundLater`, its own answer being lost.
 */
export function createPunchSender(kind) {
  let answerWasLost = false;
  return async (evidence) => {
    try {
      const day = await postPunch(kind, evidence);
      showDay(day);
      return { punch: day[kind], foundLater: false };
    } catch (error) {
      answerWasLost ||= error.mayBeSaved;
      if (error.day) showDay(error.day);
      const day = error.mayBeSaved ? await refreshDay() : error.day;
      if (answerWasLost && day?.[kind]) return { punch: day[kind], foundLater: true };
      throw error;
    }
  };
}
