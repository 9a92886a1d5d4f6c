import { CORRECTION_KINDS, CORRECTION_STATUS, daysBetween, previewDay } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import { formatMinutes } from "../../utils/format";
import { punchedPeriod } from "../../utils/periodEntry";
import { labelOf, t } from "../../utils/text";
import Periods from "../days/Periods";
import { useShareOfRow } from "../ui/useShareOfRow";
import CountedAs from "./CountedAs";

function askedOf({ kind, periods, date, lastDate }) {
  if (periods?.length > 0) return <Periods date={date} periods={periods} />;
  const count = daysBetween(date, lastDate) + 1;
  return (
    <>
      <Text style={textStyles.strong}>{labelOf("correctionKind", kind)}</Text>
      {count > 1 && <Text style={textStyles.secondary}>{t("correct.dayCount", { count })}</Text>}
    </>
  );
}

function differenceText(before, after) {
  if (!before || before === after) return null;
  const time = formatMinutes(Math.abs(after - before));
  return t(after > before ? "request.more" : "request.less", { time });
}

/** What was recorded on `day` beside what is asked, and what approving would do to its hours. */
export default function RequestChange({ day, correction }) {
  const { status, kind, date, lastDate } = correction;
  const half = useShareOfRow(120);
  const punched = punchedPeriod(day);
  const canPreview = status === CORRECTION_STATUS.PENDING && CORRECTION_KINDS.includes(kind);
  const next = canPreview ? previewDay(day, correction) : null;
  const difference = next && differenceText(day.minutesWorked, next.minutesWorked);

  const recorded = punched ? (
    <Periods date={date} periods={[punched]} />
  ) : (
    <Text style={textStyles.strong}>{t("day.noPunches")}</Text>
  );
  const cell = (label, style, content, note) => (
    <View accessible testID={label} style={[styles.cell, style]}>
      <Text style={textStyles.fieldLabel}>{t(label)}</Text>
      {content}
      {note && <Text style={textStyles.secondary}>{note}</Text>}
    </View>
  );

  return (
    <View style={styles.table}>
      <View style={styles.row}>
        {cell("request.recorded", half, recorded)}
        {cell("request.asked", half, askedOf(correction))}
      </View>
      {day.mark && cell("request.countsNow", styles.lower, <CountedAs count={day} />)}
      {next && cell("request.ifApproved", styles.lower, <CountedAs count={next} />, difference)}
      {date !== lastDate && (
        <Text style={[textStyles.caption, styles.cell]}>{t("request.firstDay")}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderColor: palette.border, borderRadius: corners.listCard, borderWidth: 1 },
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  lower: { borderTopColor: palette.border, borderTopWidth: 1 },
});
