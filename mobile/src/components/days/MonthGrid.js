import { shiftDay, weekdayOf, WEEKDAYS } from "@oag/rules";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { MARK_LOOK } from "../../constants/dayLooks";
import { space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatWeekday } from "../../utils/format";
import EnumPill from "../ui/EnumPill";
import MonthGridDay from "./MonthGridDay";
import PillRow from "./PillRow";

// In a narrower window, seven days between the gutters would be too small for a thumb.
const ROOMY_WIDTH = 350;

/** A calendar of a month's marks, Monday first, with a legend of those that it shows. */
export default function MonthGrid({ month: { days, today }, onOpen }) {
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const blanks = WEEKDAYS.indexOf(weekdayOf(days[0].date));
  const marks = new Set(days.map(({ mark }) => mark).filter(Boolean));

  return (
    <View style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday, index) => (
          <Text
            key={weekday}
            aria-hidden
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={[textStyles.caption, styles.column, styles.weekday]}
          >
            {formatWeekday(shiftDay(days[0].date, index - blanks))}
          </Text>
        ))}
        {WEEKDAYS.slice(0, blanks).map((weekday) => (
          <View key={`before ${weekday}`} style={styles.column} />
        ))}
        {days.map((day) => (
          <MonthGridDay
            key={day.date}
            day={day}
            isToday={day.date === today}
            onOpen={onOpen}
            style={styles.column}
          />
        ))}
      </View>
      <View style={styles.legend}>
        <PillRow>
          {[...marks].map((mark) => (
            <EnumPill key={mark} prefix="mark" value={mark} looks={MARK_LOOK} />
          ))}
        </PillRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: space.sm, paddingHorizontal: space.xs },
  edgeToEdge: { marginHorizontal: -space.gutter },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // Just under a seventh, so that rounding never wraps a week early.
  column: { width: "14.28%" },
  weekday: { fontWeight: "700", paddingBottom: space.xs, textAlign: "center" },
  legend: { paddingHorizontal: space.md },
});
