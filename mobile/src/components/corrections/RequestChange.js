import { CORRECTION_KIND, CORRECTION_STATUS, daysBetween, previewDay } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import { formatMinutes } from "../../utils/format";
import { punchedPeriod } from "../../utils/periodEntry";
import { labelOf, t } from "../../utils/text";
import Periods from "../days/Periods";
import CountedAs from "./CountedAs";

function askedOf({ kind, periods, date, lastDate }) {
  if (periods?.length > 0) return <Periods periods={periods} />;
  const count = daysBetween(date, lastDate) + 1;
  return (
    <>
      <Text style={textStyles.strong}>{labelOf("correctionKind", kind)}</Text>
      {count > 1 && <Text style={textStyles.secondary}>{t("correct.dayCount", { count })}</Text>}
    </>
  );
}

/** What was recorded on `day` beside what is asked, and what approving would do to its hours. */
export default function RequestChange({ day, correction }) {
  const punched = punchedPeriod(day);
  const canPreview =
    correction.status === CORRECTION_STATUS.PENDING && correction.kind in CORRECTION_KIND;
  const next = canPreview && previewDay(day, correction);
  const gain = next ? next.minutesWorked - (day.minutesWorked ?? 0) : 0;
  const cell = (label, content) => (
    <View accessible testID={label} style={styles.cell}>
      <Text style={textStyles.fieldLabel}>{t(label)}</Text>
      {content}
    </View>
  );

  return (
    <View style={styles.table}>
      <View style={styles.row}>
        {cell(
          "request.recorded",
          punched ? (
            <Periods periods={[punched]} />
          ) : (
            <Text style={textStyles.strong}>{t("day.noPunches")}</Text>
          ),
        )}
        {cell("request.asked", askedOf(correction))}
      </View>
      <View style={[styles.row, styles.lower]}>
        {day.mark && cell("request.countsNow", <CountedAs count={day} />)}
        {next &&
          cell(
            "request.ifApproved",
            <>
              <CountedAs count={next} />
              {gain !== 0 && (
                <Text style={textStyles.secondary}>
                  {t(gain > 0 ? "request.more" : "request.less", {
                    time: formatMinutes(Math.abs(gain)),
                  })}
                </Text>
              )}
            </>,
          )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderColor: palette.border, borderRadius: corners.listCard, borderWidth: 1 },
  row: { flexDirection: "row" },
  lower: { borderTopColor: palette.border, borderTopWidth: 1 },
  cell: { flex: 1, gap: space.xs, padding: space.md },
});
