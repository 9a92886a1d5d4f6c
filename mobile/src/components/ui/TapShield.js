import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { TOUCH_TARGET } from "../../constants/metrics";

const DOUBLE_TAP_MS = 350;

const useLastTap = create(() => ({ y: null }));

let timer;

/** A press made with a keyboard or a screen reader has no place, and raises nothing. */
export function raiseTapShield(y) {
  if (!y) return;
  useLastTap.setState({ y });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTap.setState({ y: null }), DOUBLE_TAP_MS);
}

/**
 * Covers the place of a tap for a moment, so that a second one lands on nothing. Each screen and
 * overlay has one, since phones draw those in windows of their own.
 */
export default function TapShield() {
  const y = useLastTap((state) => state.y);
  if (y === null) return null;
  return <View collapsable={false} style={[styles.shield, { top: y - TOUCH_TARGET }]} />;
}

const styles = StyleSheet.create({
  shield: { height: 2 * TOUCH_TARGET, left: 0, position: "absolute", right: 0 },
});
