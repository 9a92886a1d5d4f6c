import { StyleSheet, Text } from "react-native";

import { corners, space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Tappable from "../ui/Tappable";
import { useShareOfRow } from "../ui/useShareOfRow";

/** A tinted button that shares a row. With `isOn` it is a switch. */
export default function Shortcut({ label, tone, isOn, onPress }) {
  const { color, backgroundColor } = isOn
    ? { color: palette.onNavy, backgroundColor: tone.color }
    : tone;
  const share = useShareOfRow(88);
  return (
    <Tappable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.shortcut, share, { backgroundColor }]}
    >
      <Text style={[textStyles.strong, styles.label, { color }]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    borderRadius: corners.input,
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
  },
  label: { fontSize: 13, textAlign: "center" },
});
