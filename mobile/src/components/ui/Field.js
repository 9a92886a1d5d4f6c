import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { tones } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import { useAnnouncement } from "./useAnnouncement";

/** A control's label, and under it its error (or else its hint) and its counter. */
export default function Field({ label, error, hint, counter, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text style={textStyles.fieldLabel}>{label}</Text>
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          {error ? (
            <Text key="error" role="alert" style={[textStyles.caption, styles.note, styles.error]}>
              {error}
            </Text>
          ) : (
            <Text style={[textStyles.caption, styles.note]}>{hint}</Text>
          )}
          {counter && (
            <Text style={[textStyles.caption, counter.count > counter.max && styles.error]}>
              {`${counter.count}/${counter.max}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: "row", gap: space.md },
  note: { flex: 1, minWidth: 0 },
  error: { color: tones.red.color, fontWeight: "700" },
});
