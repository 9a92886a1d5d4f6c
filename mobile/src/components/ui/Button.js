import { ActivityIndicator, StyleSheet, Text } from "react-native";

import { corners, space, TOUCH_TARGET } from "../../constants/metrics";
import { palette, tones } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import Tappable from "./Tappable";

const LOOKS = {
  primary: { color: palette.onNavy, backgroundColor: palette.navy },
  danger: { color: palette.onNavy, backgroundColor: palette.checkOut },
  soft: { color: palette.navy, backgroundColor: palette.tint },
  quiet: { color: palette.secondary, backgroundColor: palette.well },
  onTint: { color: palette.navy, backgroundColor: palette.card },
  attention: tones.orange,
  disabled: { color: palette.muted, backgroundColor: palette.border },
};

export default function Button({
  label,
  onPress,
  icon,
  look = "primary",
  small = false,
  disabled = false,
  busy = false,
  style,
}) {
  const { color, backgroundColor } = LOOKS[disabled && !busy ? "disabled" : look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, small && styles.small, { backgroundColor }, style]}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {!busy && icon && <Icon name={icon} color={color} />}
      <Text style={[small ? textStyles.strong : textStyles.cardTitle, styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: corners.input,
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: 54,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  small: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1, minWidth: 0, textAlign: "center" },
});
