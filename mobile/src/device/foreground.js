import { AppState } from "react-native";

const onAppState = (wanted) => (listener) => {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
};

// Each returns a function that stops the listening.
export const onForeground = onAppState("active");
export const onBackground = onAppState("background");

export const isInBackground = () => AppState.currentState === "background";
