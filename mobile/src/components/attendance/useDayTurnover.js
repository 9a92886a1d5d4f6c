import { useEffect } from "react";

import { serverNow } from "./useServerNow";

// Also the pace of retries while the server cannot be reached.
const SOONEST_MS = 30_000;
const LATEST_MS = 60 * 60_000;

/**
 * Refreshes the day when it closes, and when the next one begins. Returns whether the day at
 * hand is over and the next is on its way.
 */
export function useDayTurnover({ data, fetchedAt, loading, refresh }) {
  useEffect(() => {
    if (!data || loading) return undefined;
    const changes = data.closedAt ? [data.nextDayAt] : [data.closesAt, data.nextDayAt];
    const untilChange = Math.min(...changes.map(Date.parse)) - serverNow({ data, fetchedAt });
    const wait = untilChange > 0 ? Math.min(untilChange + 1000, LATEST_MS) : SOONEST_MS;
    const timer = setTimeout(refresh, wait);
    return () => clearTimeout(timer);
  }, [data, fetchedAt, loading, refresh]);

  return loading && serverNow({ data, fetchedAt }) >= Date.parse(data?.nextDayAt);
}
