import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { onForeground } from "../../device/foreground";
import { useOnline } from "../../store/connection";

/**
 * Runs `refresh` on focus, on foreground, on reconnecting and whenever `refresh` itself changes.
 * Returns the props for pull to refresh.
 */
export function useRefresh(refresh) {
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!online) return undefined;
      refresh();
      return onForeground(refresh);
    }, [online, refresh]),
  );

  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
