import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatMinutes } from "../../utils/format";
import { t } from "../../utils/text";
import DayPills from "./DayPills";
import Periods from "./Periods";

/** A DayEntry in brief: the times that count, their total, and its pills. */
export default function DayHours({ day, large = false, lead }) {
  const { mark, periods, minutesWorked, holiday } = day;
  return (
    <View style={styles.hours}>
      {periods.length > 0 && (
        <View style={[surfaces.titleRow, styles.times]}>
          <Periods
            date={day.date}
            periods={periods}
            style={large ? textStyles.display : textStyles.strong}
          />
          {minutesWorked !== null && (
            <Text style={large ? textStyles.cardTitle : textStyles.secondary}>
              {formatMinutes(minutesWorked)}
            </Text>
          )}
        </View>
      )}
      {holiday && <Text style={textStyles.secondary}>{holiday}</Text>}
      {!mark && !lead && <Text style={textStyles.secondary}>{t("day.unmarked")}</Text>}
      <DayPills day={day} lead={lead} />
    </View>
  );
}

const styles = StyleSheet.create({
  hours: { gap: space.sm },
  times: { rowGap: 0 },
});
