import { StyleSheet, useWindowDimensions, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { PUNCH_LOOK } from "../../constants/statusLooks";
import { t } from "../../utils/text";
import PunchColumn from "./PunchColumn";

const SIDE_BY_SIDE_FONT_SCALE = 1.4;

export default function PunchTimes({ day }) {
  const sideBySide = useWindowDimensions().fontScale <= SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.well, sideBySide ? styles.row : styles.stack]}>
      <PunchColumn {...PUNCH_LOOK.checkIn} caption={t("today.checkIn")} punch={day.checkIn} />
      <View style={styles.rule} />
      <PunchColumn {...PUNCH_LOOK.checkOut} caption={t("today.checkOut")} punch={day.checkOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    backgroundColor: palette.well,
    borderRadius: corners.listCard,
    paddingVertical: space.gutter,
  },
  row: { flexDirection: "row" },
  stack: { gap: space.md },
  rule: { backgroundColor: palette.border, minHeight: 1, minWidth: 1 },
});
