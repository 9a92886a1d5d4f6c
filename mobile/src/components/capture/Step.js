import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { STEP_LOOK } from "../../constants/statusLooks";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { stepStatus } from "../../utils/captureMachine";
import Pill from "../ui/Pill";

export default function Step({ title, step, children }) {
  return (
    <View role="group" aria-label={title} style={surfaces.outlined}>
      <View style={surfaces.titleRow}>
        <View style={styles.title}>
          <Text style={textStyles.cardTitle}>{title}</Text>
          {step.busy && <ActivityIndicator color={palette.navy} aria-hidden />}
        </View>
        <Pill {...STEP_LOOK[stepStatus(step)]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: "center", flexDirection: "row", gap: space.sm },
});
