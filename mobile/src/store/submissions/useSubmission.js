import { useEffect } from "react";

import { dismiss, IDLE, isBusy, outcomeOf, PHASE, useOutcomes, useShownCounts } from "./state";

const countShown = (id, change) =>
  useShownCounts.setState((counts) => ({ [id]: Math.max((counts[id] ?? 0) + change, 0) }));

/** One slot of a submission, for the screen that makes it. */
export function useSubmission(submission, slot) {
  const id = submission.idOf(slot);
  const outcome = useOutcomes((outcomes) => outcomes[id] ?? IDLE);

  useEffect(() => {
    countShown(id, 1);
    return () => {
      countShown(id, -1);
      // These have been seen, and would be wrong for the next use of the screen.
      if ([PHASE.SAVED, PHASE.REFUSED].includes(outcomeOf(id).phase)) dismiss(id);
    };
  }, [id]);

  return {
    ...outcome,
    busy: isBusy(outcome),
    saved: outcome.phase === PHASE.SAVED,
    submit: (input) => submission.submit(input, slot),
    dismiss: () => dismiss(id),
  };
}

/** The submissions that were not saved, or not yet, and whose screen has been left. */
export function useLeftSubmissions() {
  const counts = useShownCounts();
  return Object.entries(useOutcomes())
    .filter(([id, { label }]) => label && !counts[id])
    .map(([id, outcome]) => ({ ...outcome, id, dismiss: () => dismiss(id) }));
}
