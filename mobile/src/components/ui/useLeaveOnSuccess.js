import { useIsFocused, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

/** Keeps the screen open while `held`, and leaves it once `saved`. */
export function useLeaveOnSuccess(held, saved) {
  const navigation = useNavigation();
  usePreventRemove(held, () => {});

  // Going back closes the top screen, which is another if one was opened during the wait.
  const isDone = useIsFocused() && saved;

  // From an effect, since the guard above lifts only after the render that ends the wait.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [navigation, isDone]);
}
