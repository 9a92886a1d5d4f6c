import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import { formatClock, formatCoordinates, NO_TIME } from "../../utils/format";
import { t } from "../../utils/text";
import Icon from "../ui/Icon";

export default function PunchColumn({ caption, icon, color, punch }) {
  return (
    <View style={styles.column}>
      <Icon name={icon} color={color} />
      <Text style={textStyles.caption}>{caption}</Text>
      <Text aria-hidden={!punch} style={[textStyles.display, styles.centred]}>
        {punch ? formatClock(punch.localAt) : NO_TIME}
      </Text>
      {punch && (
        <Text style={[textStyles.caption, styles.centred]}>
          {punch.address ?? t("capture.noAddress")}
        </Text>
      )}
      {punch && !punch.address && (
        <Text style={[textStyles.caption, styles.centred]}>{formatCoordinates(punch)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", flex: 1, gap: space.xs, paddingHorizontal: space.xs },
  centred: { maxWidth: "100%", textAlign: "center" },
});
