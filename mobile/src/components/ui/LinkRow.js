import { StyleSheet, Text, View } from "react-native";

import { corners, space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** A tinted line that leads to another screen. */
export default function LinkRow({ icon, label, detail, onPress, style }) {
  return (
    <Tappable onPress={onPress} style={[styles.row, style]}>
      <Icon name={icon} color={palette.navy} />
      <View style={styles.words}>
        <Text style={[textStyles.strong, styles.label]}>{label}</Text>
        {detail && <Text style={textStyles.caption}>{detail}</Text>}
      </View>
      <Icon name="chevron-forward" color={palette.navy} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: corners.input,
    flexDirection: "row",
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  label: { color: palette.navy },
});
