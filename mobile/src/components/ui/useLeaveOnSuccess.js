import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

/** Keeps the screen open while `held`, and leaves it once `saved`. */
export function useLeaveOnSuccess(held, saved) {
  const navigation = useNavigation();
  usePreventRemove(held, () => {});

  // From an effect, since the guard above lifts only after the render that ends the wait.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [navigation, saved]);
}
