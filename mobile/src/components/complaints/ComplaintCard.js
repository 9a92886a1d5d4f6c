import { isResolved } from "@oag/rules";
import { memo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import Icon from "../ui/Icon";
import ComplaintSummary from "./ComplaintSummary";

// Holds no state: the list recycles its rows.
function ComplaintCard({ complaint, forSupervisor, onOpen }) {
  const updatable = forSupervisor && !isResolved(complaint.status);
  return (
    <Pressable
      role="button"
      testID="complaint-card"
      onPress={() => onOpen(updatable ? "UpdateStatus" : "ComplaintDetail", { complaint })}
      style={({ pressed }) => [surfaces.outlined, styles.card, pressed && surfaces.pressed]}
    >
      <ComplaintSummary
        complaint={complaint}
        showOperator={forSupervisor}
        lines={3}
        trailing={
          <View style={styles.link}>
            <Text style={[textStyles.caption, styles.linkText]}>
              {updatable ? "Update" : "Details"}
            </Text>
            <Icon name="chevron-forward" color={palette.link} size={14} />
          </View>
        }
      />
    </Pressable>
  );
}

export default memo(ComplaintCard);

const styles = StyleSheet.create({
  card: { marginBottom: space.md, marginHorizontal: space.gutter },
  link: { alignItems: "center", flexDirection: "row", gap: 2 },
  linkText: { color: palette.link, fontWeight: "800" },
});
