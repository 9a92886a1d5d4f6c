import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import Icon from "./Icon";

export default function Pill({ label, icon, tone: { color, backgroundColor } }) {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    borderRadius: 16,
    flexDirection: "row",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1, fontSize: 12, fontWeight: "800", minWidth: 0 },
});
