import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { initialsOf } from "../../utils/format";
import Pill from "../ui/Pill";

const GLASS = { color: palette.onNavySoft, backgroundColor: palette.onNavyGlass };

export default function OperatorCard({ user: { name, employeeCode, department, site } }) {
  return (
    <View style={[surfaces.card, surfaces.navy]}>
      <View style={styles.person}>
        <View aria-hidden style={surfaces.disc(56, palette.card)}>
          <Text maxFontSizeMultiplier={1.4} style={styles.initials}>
            {initialsOf(name)}
          </Text>
        </View>
        <Text style={styles.name}>{name}</Text>
      </View>
      <View style={styles.facts}>
        <Pill tone={GLASS} icon="id-card-outline" label={employeeCode} />
        <Pill tone={GLASS} icon="briefcase-outline" label={department} />
        <Pill tone={GLASS} icon="business-outline" label={site} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: "center", flexDirection: "row", gap: space.md },
  initials: { color: palette.navy, fontSize: 20, fontWeight: "800" },
  name: { color: palette.onNavy, flex: 1, fontSize: 20, fontWeight: "800" },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
