import { StyleSheet, Text, View } from "react-native";

import { COMPLAINT_STATUS_LOOK, EVENT_LOOK } from "../../constants/complaintLooks";
import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { lookOf } from "../../constants/statusLooks";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { eventTitle } from "../../utils/complaintText";
import { formatDateTime } from "../../utils/format";
import { t } from "../../utils/text";
import Icon from "../ui/Icon";

/** One event. `leadsOn` draws the line to the next. */
export default function TimelineEntry({ event, leadsOn = false, ...view }) {
  const { kind, to, byName: name, at, text } = event;
  const { tone, icon } = EVENT_LOOK[kind] ?? lookOf(COMPLAINT_STATUS_LOOK, to);
  const when = formatDateTime(at);
  return (
    <View style={styles.entry} {...view}>
      <View style={styles.rail}>
        <View style={surfaces.disc(32, tone.backgroundColor)}>
          <Icon name={icon} color={tone.color} size={16} />
        </View>
        {leadsOn && <View style={styles.line} />}
      </View>
      <View style={[styles.words, leadsOn && styles.spaced]}>
        <Text style={textStyles.strong}>{eventTitle(event)}</Text>
        <Text style={textStyles.caption}>{name ? t("timeline.by", { name, when }) : when}</Text>
        {text && <Text style={[textStyles.body, styles.message]}>{text}</Text>}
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
