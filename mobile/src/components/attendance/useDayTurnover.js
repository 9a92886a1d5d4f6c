import { useEffect } from "react";

import { refreshDay } from "../../store/attendance";

// Also the pace of retries, while the phone's clock runs ahead or the server cannot be reached.
const SOONEST_MS = 30_000;
const LATEST_MS = 60 * 60_000;

/** Refreshes the day when it closes, and again when the next one begins. */
export function useDayTurnover({ day, error }) {
  useEffect(() => {
    if (!day) return undefined;
    const untilTurnover = Date.parse(day.closedAt ? day.nextDayAt : day.closesAt) - Date.now();
    const wait = untilTurnover > 0 ? Math.min(untilTurnover + 1000, LATEST_MS) : SOONEST_MS;
    const timer = setTimeout(refreshDay, wait);
    return () => clearTimeout(timer);
  }, [day, error]);
}
