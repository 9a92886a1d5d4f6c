import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import IconButton from "../ui/IconButton";

// In less, a large "September 2026" would not fit beside the arrows.
const ROOMY_WIDTH = 360;

/** A date, month or year, with arrows to its neighbours. An arrow with no handler is disabled. */
export default function PeriodStepper({
  title,
  large = false,
  caption,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}) {
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= ROOMY_WIDTH;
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
          style={[textStyles.display, large && isRoomy && styles.large]}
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
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  words: { flexBasis: 96, flexGrow: 1 },
  large: { fontSize: 28 },
});
