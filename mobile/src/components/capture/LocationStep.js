import { StyleSheet, Text, View } from "react-native";

import { ACCESS } from "../../constants/evidence";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatCoordinates, formatDistance } from "../../utils/format";
import { t } from "../../utils/text";
import Notice from "../ui/Notice";
import RetryButton from "../ui/RetryButton";
import { doubtAbout, LOCATION_ADVICE } from "./advice";
import SettingsButton from "./SettingsButton";
import Step from "./Step";

const addressText = ({ address }) =>
  address ?? t(address === null ? "capture.noAddress" : "capture.findingAddress");

function positionText(fix) {
  const coordinates = formatCoordinates(fix);
  if (fix.accuracyM === 0) return coordinates;
  return t("capture.position", { coordinates, distance: formatDistance(Math.ceil(fix.accuracyM)) });
}

export default function LocationStep({ step, locked, onRetry }) {
  const { busy, value: fix, failure } = step;
  const problem = failure ?? (fix?.approximate ? ACCESS.APPROXIMATE : null);
  const doubt = fix && doubtAbout(fix);
  const [advice, furtherAdvice] = [LOCATION_ADVICE[failure], doubt].filter(Boolean);

  return (
    <Step title={t("capture.location")} step={step} isRough={Boolean(doubt)}>
      {busy && <Text style={textStyles.secondary}>{t("capture.finding")}</Text>}
      {!busy && fix && (
        <View>
          <Text numberOfLines={2} style={textStyles.body}>
            {addressText(fix)}
          </Text>
          <Text style={textStyles.caption}>{positionText(fix)}</Text>
        </View>
      )}
      {!busy && advice && (
        <>
          <Notice
            look={fix ? "warning" : "error"}
            text={t(advice)}
            detail={furtherAdvice && t(furtherAdvice)}
          />
          <View style={surfaces.buttonRow}>
            <SettingsButton problem={problem} style={styles.grow} />
            {problem !== ACCESS.APPROXIMATE && (
              <RetryButton disabled={locked} onPress={onRetry} style={styles.grow} />
            )}
          </View>
        </>
      )}
    </Step>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
