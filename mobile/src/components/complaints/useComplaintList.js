import { useCallback, useMemo } from "react";

import { refreshList, useComplaintLists } from "../../store/complaintLists";
import { rangeOn, useFilters } from "../../store/filters";
import { useRefresh } from "../ui/useRefresh";
import { useToday } from "./useToday";

/** The list that the filters ask for, kept fresh while its screen is in front. */
export function useComplaintList(firstStatus) {
  const today = useToday();
  const { from, to, status: chosenStatus } = useFilters();
  const status = chosenStatus ?? firstStatus;

  // Named by the choices, not the dates, so that yesterday's "last 30 days" is found offline.
  const key = `${status} ${from} ${to}`;
  const query = useMemo(
    () => ({ ...rangeOn(today, { from, to }), status, endsToday: to === null }),
    [today, from, to, status],
  );

  const list = useComplaintLists((state) => state.lists[key]);
  const fetch = useComplaintLists((state) => (state.fetch?.key === key ? state.fetch : null));
  const pull = useRefresh(useCallback(() => refreshList(key, query), [key, query]));

  return { key, query, today, isDefaultRange: from === null, list, fetch, pull };
}
