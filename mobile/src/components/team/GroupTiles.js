import { StyleSheet, Text, View } from "react-native";

import { TEAM_GROUP_LOOK } from "../../constants/dayLooks";
import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { t } from "../../utils/text";
import Tappable from "../ui/Tappable";

/** How many are in each group. A tap shows that group alone, and another shows everyone again. */
export default function GroupTiles({ counts, chosen, onChoose }) {
  return (
    <View style={styles.tiles}>
      {counts.map(({ group, count }) => {
        const isChosen = group === chosen;
        const label = t(`teamGroup.${group}`);
        return (
          <Tappable
            key={group}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={t("team.count", { group: label, count })}
            onPress={() => onChoose(isChosen ? null : group)}
            style={[
              styles.tile,
              { borderLeftColor: TEAM_GROUP_LOOK[group].tone.color },
              isChosen && styles.chosen,
            ]}
          >
            <Text style={[textStyles.title, isChosen && styles.onChosen]}>{count}</Text>
            <Text style={[textStyles.caption, styles.label, isChosen && styles.onChosen]}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    ...surfaces.softShadow,
    backgroundColor: palette.card,
    borderLeftWidth: 4,
    borderRadius: corners.input,
    flexGrow: 1,
    maxWidth: "100%",
    minWidth: "21%",
    padding: space.sm,
  },
  label: { fontWeight: "600" },
  chosen: { backgroundColor: palette.navy },
  onChosen: { color: palette.onNavy },
});
