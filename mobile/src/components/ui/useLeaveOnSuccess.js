import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

import { PHASE } from "../../store/submissions";

/**
 * Leaves the screen once `submission` is saved, and holds it open while the answer is about to
 * come. Returns whether it is held.
 */
export function useLeaveOnSuccess({ phase, saved } = {}) {
  const navigation = useNavigation();
  const held = phase === PHASE.SENDING;
  usePreventRemove(held, () => {});

  // From an effect, since the guard above lifts only after the render that ends the wait.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [navigation, saved]);

  return held;
}
