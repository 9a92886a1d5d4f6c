import { StyleSheet, Text, View } from "react-native";

import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Icon from "../ui/Icon";

/** Says where a tap on its card leads. */
export default function CardLink({ label }) {
  return (
    <View style={styles.link}>
      <Text style={[textStyles.caption, styles.label]}>{label}</Text>
      <Icon name="chevron-forward" color={palette.link} size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: "center", flexDirection: "row", gap: 2, maxWidth: "100%" },
  label: { color: palette.link, flexShrink: 1, fontWeight: "800" },
});
