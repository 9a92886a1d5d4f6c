import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { tones } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import Icon from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

/** Stands where content would: a tinted disc, a bold line and a muted line. */
export default function Placard({ icon, title, detail, tone = tones.blue, children }) {
  useAnnouncement(title);
  return (
    <View style={styles.placard}>
      <View style={surfaces.disc(88, tone.backgroundColor)}>
        <Icon name={icon} color={tone.color} size={40} />
      </View>
      <Text role="alert" style={[textStyles.title, styles.centred]}>
        {title}
      </Text>
      {detail && <Text style={[textStyles.secondary, styles.centred]}>{detail}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placard: { alignItems: "center", gap: space.md, padding: space.xl },
  centred: { maxWidth: "100%", textAlign: "center" },
});
