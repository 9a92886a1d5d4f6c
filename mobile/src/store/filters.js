import { dayOf, RANGE_MAX_DAYS, rangeEndingOn, rangeProblem } from "@oag/rules";
import { create } from "zustand";

/** A null `from` or `to` follows the calendar; a null `status` is the screen's first choice. */
export const useFilters = create(() => ({ from: null, to: null, status: null }));

export const resetFilters = () => useFilters.setState(useFilters.getInitialState());

export const chooseStatus = (status) => useFilters.setState({ status });

export const resetRange = () => useFilters.setState({ from: null, to: null });

/** The days that the filters stand for on `today`. */
export function rangeOn(today, { from, to }) {
  const last = to ?? today;
  const earliest = rangeEndingOn(last, RANGE_MAX_DAYS).from;
  const first = from ?? rangeEndingOn(last).from;
  return { from: first < earliest ? earliest : first, to: last };
}

/** Returns why the range is refused, in which case the previous one stays; otherwise null. */
export function chooseRange(range, today) {
  const problem = rangeProblem(range);
  // A range that ends today goes on doing so after midnight, so that new complaints stay in sight.
  if (!problem) useFilters.setState({ from: range.from, to: range.to === today ? null : range.to });
  return problem;
}

/** Widens the range to take in `instant`, or moves it there if that is too far back. */
export function reachBackTo(instant, today) {
  const day = dayOf(new Date(instant));
  const widened = rangeEndingOn(rangeOn(today, useFilters.getState()).to, RANGE_MAX_DAYS);
  chooseRange(day >= widened.from ? widened : rangeEndingOn(day, RANGE_MAX_DAYS), today);
}
