import { useWindowDimensions } from "react-native";

const ROOMY_HEIGHT = 800;

/** Whether the cards must be tight for Check in to be in sight. Large text shortens a window. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
