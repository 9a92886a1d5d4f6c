import { StyleSheet, Text, View } from "react-native";

import { CORRECTION_KIND_LOOK, CORRECTION_STATUS_LOOK } from "../../constants/dayLooks";
import { corners, space } from "../../constants/metrics";
import { lookOf } from "../../constants/statusLooks";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatShortDay } from "../../utils/format";
import { labelOf, t } from "../../utils/text";
import EnumPill from "../ui/EnumPill";
import Icon from "../ui/Icon";

const datesOf = ({ date, lastDate }) =>
  date === lastDate
    ? formatShortDay(date)
    : t("format.span", { from: formatShortDay(date), to: formatShortDay(lastDate) });

/** What a correction is, for which dates, and how it stands. */
export default function CorrectionSummary({ correction, showPerson }) {
  const { user, kind, status } = correction;
  const { tone, icon } = lookOf(CORRECTION_KIND_LOOK, kind);
  const kindLabel = labelOf("correctionKind", kind);

  return (
    <View style={styles.summary}>
      <View style={[styles.icon, { backgroundColor: tone.backgroundColor }]}>
        <Icon name={icon} color={tone.color} size={22} />
      </View>
      <View style={styles.words}>
        <View style={[surfaces.titleRow, styles.titles]}>
          <Text style={[textStyles.cardTitle, styles.title]}>
            {showPerson ? user.name : datesOf(correction)}
          </Text>
          <EnumPill prefix="correctionStatus" value={status} looks={CORRECTION_STATUS_LOOK} />
        </View>
        <Text style={textStyles.caption}>
          {showPerson ? [user.employeeCode, datesOf(correction), kindLabel].join(" · ") : kindLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "flex-start", flexDirection: "row", gap: space.md },
  icon: { borderRadius: corners.input, padding: 11 },
  words: { flex: 1, gap: 2 },
  titles: { columnGap: space.xs, rowGap: 2 },
  title: { flexShrink: 1 },
});
