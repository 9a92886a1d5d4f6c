import { StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatDateTime } from "../../utils/format";
import { t } from "../../utils/text";
import Icon from "../ui/Icon";

/** One step of a history. `leadsOn` draws the line to the next. */
export default function HistoryEntry({
  title,
  icon,
  tone,
  by,
  at,
  remark,
  leadsOn,
  role = "listitem",
}) {
  const when = formatDateTime(at);
  return (
    <View role={role} style={styles.entry}>
      <View style={styles.rail}>
        <View style={surfaces.disc(32, tone.backgroundColor)}>
          <Icon name={icon} color={tone.color} size={16} />
        </View>
        {leadsOn && <View style={styles.line} />}
      </View>
      <View style={[styles.words, leadsOn && styles.spaced]}>
        <Text style={textStyles.strong}>{title}</Text>
        <Text style={textStyles.caption}>{by ? t("timeline.by", { name: by, when }) : when}</Text>
        {remark && <Text style={[textStyles.body, styles.message]}>{remark}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  line: { backgroundColor: palette.border, flex: 1, width: 2 },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.gutter },
  message: {
    backgroundColor: palette.well,
    borderRadius: corners.input,
    borderTopLeftRadius: space.xs,
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
