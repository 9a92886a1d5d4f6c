import { ERROR } from "@oag/rules";
import { useCallback, useState } from "react";

import { readComplaint } from "../../store/statusChange";

export const HANDED_OVER = "This complaint has been handed to another supervisor.";

/** Starts from a list's copy of a complaint, which has no history, and follows the server's. */
export function useComplaint(listed) {
  const [state, setState] = useState({ complaint: listed, error: null, fetchedAt: null });

  const show = useCallback((complaint) => {
    const fetchedAt = Date.now();
    setState((current) =>
      complaint.updatedAt < current.complaint.updatedAt
        ? current
        : { complaint, error: null, fetchedAt },
    );
  }, []);

  const fail = useCallback((error) => setState((current) => ({ ...current, error })), []);

  const reload = useCallback(
    () => readComplaint(listed.id).then(show, fail),
    [listed.id, show, fail],
  );

  return { ...state, isGone: state.error?.code === ERROR.NOT_FOUND, reload, show, fail };
}
