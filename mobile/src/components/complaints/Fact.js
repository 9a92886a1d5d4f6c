import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import Icon from "../ui/Icon";

/** A few small words after an icon. */
export default function Fact({ text, icon, tone: { color } }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} color={color} size={14} />
      <Text style={[textStyles.caption, styles.text, { color }]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: "center", flexDirection: "row", gap: space.xs, maxWidth: "100%" },
  text: { flexShrink: 1, fontWeight: "700" },
});
