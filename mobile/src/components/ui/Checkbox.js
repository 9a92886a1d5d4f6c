import { StyleSheet, Text, View } from "react-native";

import { space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function Checkbox({ label, hint, checked, onChange, disabled = false }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        color={checked ? palette.navy : palette.muted}
        size={26}
      />
      <View style={styles.words}>
        <Text style={textStyles.strong}>{label}</Text>
        {hint && <Text style={textStyles.caption}>{hint}</Text>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
