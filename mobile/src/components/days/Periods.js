import { shiftDay } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { textStyles } from "../../constants/textStyles";
import { formatLocalAt, formatPeriod, formatShortDay } from "../../utils/format";
import { t } from "../../utils/text";

/** Names a period's dates only where its clock times alone would mislead. */
function periodText({ from, to }, date) {
  const times = formatPeriod({ from, to });
  const startsOn = from.slice(0, 10);
  const passesItsStart = to && to >= shiftDay(startsOn, 1) + from.slice(10);
  if (passesItsStart) return t("format.span", { from: formatLocalAt(from), to: formatLocalAt(to) });
  return startsOn === date
    ? times
    : t("format.dateTime", { date: formatShortDay(startsOn), time: times });
}

export default function Periods({ date, periods, style = textStyles.strong }) {
  return (
    <View style={styles.periods}>
      {periods.map((period) => (
        <Text key={period.from} style={style}>
          {periodText(period, date)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { maxWidth: "100%" },
});
