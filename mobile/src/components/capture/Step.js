import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { STEP_LOOK } from "../../constants/statusLooks";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { stepStatus } from "../../utils/captureMachine";
import EnumPill from "../ui/EnumPill";

function shownStatus(step, isRough) {
  const status = stepStatus(step);
  if (status !== "done") return status;
  if (step.failure) return "kept";
  return isRough ? "rough" : status;
}

export default function Step({ title, step, isRough, children }) {
  return (
    <View role="group" aria-label={title} style={[surfaces.outlined, styles.step]}>
      <View style={surfaces.titleRow}>
        <View style={styles.title}>
          <Text style={textStyles.cardTitle}>{title}</Text>
          {step.busy && <ActivityIndicator color={palette.navy} aria-hidden />}
        </View>
        <EnumPill prefix="step" value={shownStatus(step, isRough)} looks={STEP_LOOK} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { padding: space.md },
  title: { alignItems: "center", flexDirection: "row", gap: space.sm },
});
