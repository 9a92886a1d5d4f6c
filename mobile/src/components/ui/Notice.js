import { StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { NOTICE_LOOK } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

/** A tinted message, read out when it appears. Renders nothing without `text`. */
export default function Notice({ text, detail, look = "error", trailing, style, children }) {
  useAnnouncement(text);
  if (!text) return null;
  const { tone, icon } = NOTICE_LOOK[look];
  const color = { color: tone.color };
  return (
    <View style={[styles.box, { backgroundColor: tone.backgroundColor }, style]}>
      <View style={styles.line}>
        <Icon name={icon} color={tone.color} />
        <View style={styles.words}>
          <Text role="alert" style={[textStyles.secondary, styles.text, color]}>
            {text}
          </Text>
          {detail && <Text style={[textStyles.secondary, color]}>{detail}</Text>}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: corners.input, gap: space.sm, padding: space.md },
  line: { flexDirection: "row", gap: space.sm },
  words: { flex: 1 },
  text: { fontWeight: "600" },
});
