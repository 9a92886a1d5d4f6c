import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import IconButton from "../ui/IconButton";

/** A date, month or year, with arrows to its neighbours. An arrow with no handler is disabled. */
export default function PeriodStepper({
  title,
  caption,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}) {
  const arrow = (label, icon, onPress) => (
    <IconButton repeatable label={label} icon={icon} disabled={!onPress} onPress={onPress} />
  );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {caption && <Text style={textStyles.caption}>{caption}</Text>}
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={textStyles.display}
        >
          {title}
        </Text>
      </View>
      {arrow(previousLabel, "chevron-back", onPrevious)}
      {arrow(nextLabel, "chevron-forward", onNext)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
});
