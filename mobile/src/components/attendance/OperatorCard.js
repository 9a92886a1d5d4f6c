import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import InitialsDisc from "../ui/InitialsDisc";
import Pill from "../ui/Pill";
import { useIsShortWindow } from "./useIsShortWindow";

const GLASS = { color: palette.onNavySoft, backgroundColor: palette.onNavyGlass };

export default function OperatorCard({ user: { name, employeeCode, department, site } }) {
  const tight = useIsShortWindow();
  return (
    <View style={[surfaces.card, surfaces.navy, tight && surfaces.tight]}>
      <View style={styles.person}>
        <InitialsDisc name={name} size={tight ? 40 : 56} backgroundColor={palette.card} />
        <Text style={[styles.name, tight && styles.tightName]}>{name}</Text>
      </View>
      <View style={styles.facts}>
        <Pill tone={GLASS} icon={!tight && "id-card-outline"} label={employeeCode} />
        <Pill tone={GLASS} icon={!tight && "briefcase-outline"} label={department} />
        <Pill tone={GLASS} icon={!tight && "business-outline"} label={site} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: "center", flexDirection: "row", gap: space.md },
  // Without a minimum, a browser will not break a name that is wider than the card.
  name: { color: palette.onNavy, flex: 1, fontSize: 20, fontWeight: "800", minWidth: 0 },
  tightName: { fontSize: 18 },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
