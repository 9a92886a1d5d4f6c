import { create } from "zustand";

import { getToday, postPunch } from "../api/calls";
import { CACHE, recall, remember } from "./cache";

/**
 * `day` is the server's last word, given at `fetchedAt`; `error` is the last refresh's.
 * `turningOver` holds while a new workday has begun and is being fetched.
 */
export const useAttendance = create(() => ({
  day: null,
  fetchedAt: null,
  error: null,
  turningOver: false,
}));

// Rises with each request and each punch, so that a slow answer never replaces a newer one.
let latest = 0;

export const resetAttendance = () => useAttendance.setState(useAttendance.getInitialState());

export const loadCachedDay = async () => useAttendance.setState((await recall(CACHE.DAY)) ?? {});

function showDay(day) {
  latest += 1;
  const fetched = { day, fetchedAt: Date.now() };
  useAttendance.setState({ ...fetched, error: null, turningOver: false });
  remember(CACHE.DAY, fetched);
}

function isFromEarlierWorkday({ day, fetchedAt }) {
  const nextDayAt = Date.parse(day?.nextDayAt);
  return fetchedAt < nextDayAt && nextDayAt <= Date.now();
}

/** Resolves to the day, or to null if the server did not give it. */
export async function refreshDay() {
  const request = ++latest;
  useAttendance.setState((state) => ({ error: null, turningOver: isFromEarlierWorkday(state) }));
  try {
    const day = await getToday();
    if (request === latest) showDay(day);
    return day;
  } catch (error) {
    if (request === latest) useAttendance.setState({ error, turningOver: false });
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
