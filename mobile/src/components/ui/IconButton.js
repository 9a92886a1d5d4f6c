import { Pressable, StyleSheet } from "react-native";

import { corners, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import Icon from "./Icon";

export default function IconButton({ label, icon, onPress, bare = false }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, !bare && styles.square, pressed && surfaces.pressed]}
    >
      <Icon name={icon} color={bare ? palette.muted : palette.navy} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    height: TOUCH_TARGET,
    justifyContent: "center",
    width: TOUCH_TARGET,
  },
  square: {
    backgroundColor: palette.screen,
    borderColor: palette.border,
    borderRadius: corners.input,
    borderWidth: 1,
  },
});
