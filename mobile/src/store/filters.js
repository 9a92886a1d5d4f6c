import { dayOf, RANGE_MAX_DAYS, rangeEndingOn, rangeProblem } from "@oag/rules";

import { accountStore } from "./account";

export const LIST = { OWN: "own", DASHBOARD: "dashboard" };

/** Each list's status filters. The first is chosen at the start. */
export const STATUS_FILTERS = {
  [LIST.OWN]: ["all", "pending", "resolved"],
  [LIST.DASHBOARD]: ["unresolved", "resolved", "all"],
};

// A missing `from` or `to` follows the calendar. A `shortcut`, "unread" or "overdue", overrides
// the rest for as long as it is on.
const startOf = (list) => ({ status: STATUS_FILTERS[list][0] });

const useAllFilters = accountStore(
  Object.fromEntries(Object.values(LIST).map((list) => [list, startOf(list)])),
);

export const useFilters = (list) => useAllFilters((all) => all[list]);

const change = (list, patch) =>
  useAllFilters.setState((all) => ({ [list]: { ...all[list], shortcut: undefined, ...patch } }));

export const resetFilters = (list) => useAllFilters.setState({ [list]: startOf(list) });

export const chooseStatus = (list, status) => change(list, { status });

export const chooseShortcut = (list, shortcut) => change(list, { shortcut });

export const resetRange = (list) => change(list, { from: undefined, to: undefined });

/** The days that the filters stand for on `today`. */
export function rangeOn(today, { from, to = today }) {
  const earliest = rangeEndingOn(to, RANGE_MAX_DAYS).from;
  const first = from ?? rangeEndingOn(to).from;
  return { from: first < earliest ? earliest : first, to };
}

/** Returns why the range is refused, in which case the previous one stays; otherwise null. */
export function chooseRange(list, { from, to }, today) {
  const problem = rangeProblem({ from, to: to < today ? to : today });
  // A range that ends today goes on doing so after midnight, so that new complaints stay in sight.
  if (!problem) change(list, { from, to: to < today ? to : undefined });
  return problem;
}

/** Shows the unresolved ones back to `instant`, in a wider range or, if too far, an earlier one. */
export function reachBackTo(list, instant, today) {
  const day = dayOf(new Date(instant));
  const widened = rangeEndingOn(useAllFilters.getState()[list].to ?? today, RANGE_MAX_DAYS);
  chooseStatus(list, list === LIST.OWN ? "pending" : "unresolved");
  chooseRange(list, day >= widened.from ? widened : rangeEndingOn(day, RANGE_MAX_DAYS), today);
}
