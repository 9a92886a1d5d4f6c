import { useWindowDimensions } from "react-native";

/** The style of something that shares a wrapping row, and needs `width` at the usual text size. */
export function useShareOfRow(width) {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: width * fontScale, flexGrow: 1, flexShrink: 1 };
}
