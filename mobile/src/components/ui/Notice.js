import { StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { NOTICE_LOOK } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

/** A tinted message, read out when it appears. Renders nothing without `text`. */
export default function Notice({ text, look = "error", style, children }) {
  useAnnouncement(text);
  if (!text) return null;
  const { tone, icon } = NOTICE_LOOK[look];
  return (
    <View style={[styles.box, { backgroundColor: tone.backgroundColor }, style]}>
      <View style={styles.line}>
        <Icon name={icon} color={tone.color} />
        <Text role="alert" style={[textStyles.secondary, styles.text, { color: tone.color }]}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corners.input, gap: space.sm, padding: space.md },
  line: { flexDirection: "row", gap: space.sm },
  text: { flex: 1, fontWeight: "600" },
});
