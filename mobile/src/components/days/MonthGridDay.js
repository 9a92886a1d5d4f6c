import { StyleSheet, Text, View } from "react-native";

import { DAY_NOTE_LOOK, MARK_LOOK } from "../../constants/dayLooks";
import { corners, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { lookOf } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import { formatLongDay } from "../../utils/format";
import { labelOf, t } from "../../utils/text";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";

export default function MonthGridDay({ day, isToday, onOpen, style }) {
  const { date, mark, corrected, pendingCorrection } = day;
  const look = mark && lookOf(MARK_LOOK, mark);
  const note = pendingCorrection ? DAY_NOTE_LOOK.pending : corrected && DAY_NOTE_LOOK.corrected;
  const { color = palette.muted, backgroundColor } = look?.tone ?? {};
  const name = formatLongDay(date);

  return (
    <Tappable
      aria-label={mark ? t("month.markedDay", { date: name, mark: labelOf("mark", mark) }) : name}
      testID="calendar-day"
      onPress={() => onOpen(date)}
      style={[styles.cell, style]}
    >
      <View style={[styles.disc, { backgroundColor }, isToday && styles.today]}>
        <Text maxFontSizeMultiplier={1.3} style={[textStyles.strong, { color }]}>
          {Number(date.slice(8))}
        </Text>
        <View style={styles.icons}>
          {look && <Icon name={look.icon} color={color} size={14} />}
          {note && <Icon name={note.icon} color={note.tone.color} size={12} />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", minHeight: TOUCH_TARGET, padding: 2 },
  disc: {
    alignItems: "center",
    borderColor: palette.clear,
    borderRadius: corners.input,
    borderWidth: 2,
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: TOUCH_TARGET,
    width: "100%",
  },
  today: { borderColor: palette.navy },
  icons: { flexDirection: "row", minHeight: 16 },
});
