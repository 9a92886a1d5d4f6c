import { AppState } from "react-native";

/** Calls `listener` each time the app comes to the front. Returns a function that stops it. */
export function onForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}
