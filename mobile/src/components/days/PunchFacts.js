import { FLAG } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { FLAG_LOOK, PLACE_LOOK } from "../../constants/dayLooks";
import { space } from "../../constants/metrics";
import { PUNCH_LOOK } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import { formatClock, formatCoordinates, formatDistance, formatLocalAt } from "../../utils/format";
import { t } from "../../utils/text";
import EnumPill from "../ui/EnumPill";
import Icon from "../ui/Icon";
import PillRow from "./PillRow";

/** When and where the punch of `kind` was made on `day`. */
export default function PunchFacts({ day, kind }) {
  const punch = day[kind];
  const { localAt, address, accuracyM, distanceM, place, mocked } = punch;
  const coordinates = formatCoordinates(punch);

  return (
    <View style={styles.facts}>
      <View style={styles.heading}>
        <Icon name={PUNCH_LOOK[kind].icon} color={PUNCH_LOOK[kind].color} />
        <Text style={[textStyles.strong, styles.name]}>{t(`day.${kind}`)}</Text>
        <Text style={textStyles.strong}>
          {localAt.startsWith(day.date) ? formatClock(localAt) : formatLocalAt(localAt)}
        </Text>
      </View>
      <Text style={textStyles.secondary}>{address ?? t("capture.noAddress")}</Text>
      <Text selectable style={textStyles.caption}>
        {accuracyM > 0
          ? t("capture.position", { coordinates, distance: formatDistance(accuracyM) })
          : coordinates}
      </Text>
      <PillRow>
        {place && <EnumPill prefix="place" value={place} looks={PLACE_LOOK} />}
        {place && (
          <Text style={textStyles.caption}>
            {t("day.distance", { distance: formatDistance(distanceM) })}
          </Text>
        )}
        {mocked && <EnumPill prefix="flag" value={FLAG.MOCKED} looks={FLAG_LOOK} />}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
  heading: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  name: { flexGrow: 1 },
});
