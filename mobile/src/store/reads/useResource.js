import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { useReads } from "./state";

/** A resource's last answer, kept fresh while the screen is in front. `params` is plain JSON. */
export function useResource(resource, given, { enabled = true } = {}) {
  const text = JSON.stringify(given);
  const params = useMemo(() => text && JSON.parse(text), [text]);
  const key = resource.keyFor(params);
  const answer = useReads((reads) => reads.answers[key]);
  const request = useReads((reads) => reads.requests[key]);
  const records = useReads((reads) => resource.hasRecords && reads.records);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => (enabled ? resource.watch(params) : undefined), [resource, params, enabled]),
  );

  const refresh = useCallback(() => resource.refresh(params), [resource, params]);

  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  const progressOf = (kind) => ({
    loading: request?.kind === kind && request.pending,
    error: request?.kind === kind ? request.error : null,
  });

  return {
    data: useMemo(
      () => resource.view(answer, params, records),
      [resource, answer, params, records],
    ),
    fetchedAt: answer?.fetchedAt ?? null,
    ...progressOf("refresh"),
    refresh,
    pull: { refreshing, onRefresh },
    more: { ...progressOf("more"), load: () => resource.loadMore(params) },
  };
}
