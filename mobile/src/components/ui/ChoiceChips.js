import { StyleSheet, Text, View } from "react-native";

import { corners, space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** One choice among `options`, each `{ value, label, icon?, lang? }`. */
export default function ChoiceChips({ label, options, value, onChoose, disabled = false }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? palette.onNavy : palette.secondary;
        return (
          <Tappable
            key={option.value}
            role="radio"
            lang={option.lang}
            aria-label={option.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChoose(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={16} />}
            <Text style={[textStyles.strong, styles.label, { color }]}>{option.label}</Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    alignItems: "center",
    backgroundColor: palette.well,
    borderColor: palette.border,
    borderRadius: corners.input,
    borderWidth: 1,
    flexDirection: "row",
    flexGrow: 1,
    gap: 6,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
  },
  chosen: { backgroundColor: palette.navy, borderColor: palette.navy },
  label: { flexShrink: 1, minWidth: 0 },
});
