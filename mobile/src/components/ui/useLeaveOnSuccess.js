import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

import { showToast } from "../../store/toast";

/** Holds the screen open while `busy`. Given a `success` message, leaves it and toasts that. */
export function useLeaveOnSuccess(busy, success) {
  const navigation = useNavigation();
  usePreventRemove(busy, () => {});

  // From an effect, since the guard above lifts only after the render that ends `busy`.
  useEffect(() => {
    if (!success) return;
    navigation.goBack();
    showToast(success);
  }, [navigation, success]);
}
