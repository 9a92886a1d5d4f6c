import { ERROR, ROLE } from "@oag/rules";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServerDate } from "../../store/complaintLists";
import { complaintDetail, markRead } from "../../store/complaints";
import { useOnline } from "../../store/connection";
import { useResource } from "../../store/reads";
import { useSession } from "../../store/session";
import { hasWholeTimeline } from "../../utils/complaintTimeline";

function useMarkingRead(complaint, fetchedAt) {
  const online = useOnline();
  const { id, updatedAt } = complaint ?? {};
  const isDue = online && complaint?.unread && hasWholeTimeline(complaint);
  // Each new answer is another chance, in case the last word to the server was lost.
  const chance = isDue && fetchedAt;
  useFocusEffect(
    useCallback(() => {
      if (chance) markRead({ id, updatedAt });
    }, [chance, id, updatedAt]),
  );
}

/**
 * One complaint for a screen: null if it is gone or not loaded. With `showsAll`, having its whole
 * timeline on screen counts as reading it. `submission` is the screen's write, if it has one.
 */
export function useComplaint(id, { showsAll = false, submission } = {}) {
  const { data, error, fetchedAt, refresh, pull } = useResource(complaintDetail, { id });
  const { today, heardAt } = useServerDate();
  useMarkingRead(showsAll ? data : null, fetchedAt);
  const isGone = !data && [error, submission?.error].some((each) => each?.code === ERROR.NOT_FOUND);
  return {
    id,
    complaint: data,
    isGone,
    today,
    forSupervisor: useSession((state) => state.user?.role === ROLE.SUPERVISOR),
    error,
    fetchedAt: fetchedAt ?? heardAt,
    onRetry: refresh,
    pull,
  };
}
