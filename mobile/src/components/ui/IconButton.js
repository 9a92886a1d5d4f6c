import { ActivityIndicator, StyleSheet } from "react-native";

import { corners, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function IconButton({
  label,
  icon,
  bare = false,
  busy = false,
  disabled = false,
  ...tappable
}) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.target, !bare && styles.square, disabled && styles.disabled]}
      {...tappable}
    >
      {busy ? (
        <ActivityIndicator color={palette.navy} aria-hidden />
      ) : (
        <Icon name={icon} color={bare ? palette.muted : palette.navy} size={22} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    height: TOUCH_TARGET,
    justifyContent: "center",
    width: TOUCH_TARGET,
  },
  disabled: { opacity: 0.4 },
  square: {
    backgroundColor: palette.screen,
    borderColor: palette.border,
    borderRadius: corners.input,
    borderWidth: 1,
  },
});
