import { StyleSheet, Text, View } from "react-native";

import { DAY_NOTE_LOOK, MARK_LOOK } from "../../constants/dayLooks";
import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatMinutes } from "../../utils/format";
import { t } from "../../utils/text";
import Icon from "../ui/Icon";
import { useShareOfRow } from "../ui/useShareOfRow";

const COUNTS = [
  { total: "absent", label: "mark.ABSENT", ...MARK_LOOK.ABSENT, evenAtZero: true },
  { total: "unsettled", label: "mark.UNSETTLED", ...MARK_LOOK.UNSETTLED },
  { total: "lateDays", label: "month.lateDays", ...DAY_NOTE_LOOK.late },
  { total: "leave", label: "mark.LEAVE", ...MARK_LOOK.LEAVE, evenAtZero: true },
  { total: "off", label: "mark.OFF", ...MARK_LOOK.OFF },
  { total: "holiday", label: "mark.HOLIDAY", ...MARK_LOOK.HOLIDAY },
  { total: "noRecord", label: "mark.NO_RECORD", ...MARK_LOOK.NO_RECORD },
];

export default function MonthTotals({ month: { days, totals } }) {
  // Without a shift, overtime is unknown rather than none.
  const knowsOvertime = totals.overtimeMinutes > 0 || days.some(({ shift }) => shift);
  const timesShare = useShareOfRow(128);
  const countsShare = useShareOfRow(150);
  const figure = (label, value, style) => (
    <View accessible testID={label}>
      <Text style={[textStyles.cardTitle, styles.onNavy, style]}>{value}</Text>
      <Text style={[textStyles.caption, styles.onNavySoft]}>{t(label)}</Text>
    </View>
  );

  return (
    <View style={styles.cards}>
      <View style={[surfaces.card, surfaces.navy, styles.card, timesShare]}>
        {figure("month.daysPresent", totals.present, styles.headline)}
        {figure("month.worked", formatMinutes(totals.minutesWorked))}
        {knowsOvertime && figure("month.overtime", formatMinutes(totals.overtimeMinutes))}
      </View>
      <View style={[surfaces.card, styles.card, countsShare]}>
        {COUNTS.filter(({ total, evenAtZero }) => evenAtZero || totals[total] > 0).map(
          ({ total, label, tone, icon }) => (
            <View key={total} accessible testID={label} style={styles.count}>
              <View style={surfaces.disc(26, tone.backgroundColor)}>
                <Icon name={icon} color={tone.color} size={15} />
              </View>
              <Text style={[textStyles.caption, styles.label]}>{t(label)}</Text>
              <Text style={textStyles.cardTitle}>{totals[total]}</Text>
            </View>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  card: {
    gap: space.sm,
    justifyContent: "center",
    padding: space.md,
  },
  headline: { fontSize: 32, fontWeight: "800" },
  onNavy: { color: palette.onNavy },
  onNavySoft: { color: palette.onNavySoft },
  count: { alignItems: "center", flexDirection: "row", gap: 6 },
  label: { color: palette.secondary, flexGrow: 1, flexShrink: 1 },
});
