import { Text, View } from "react-native";

import { ACCESS, ADDRESS_UNAVAILABLE } from "../../constants/evidence";
import { textStyles } from "../../constants/textStyles";
import { formatCoordinates } from "../../utils/format";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import { accuracyWarning, LOCATION_ADVICE } from "./advice";
import SettingsButton from "./SettingsButton";
import Step from "./Step";

const addressText = ({ address }) =>
  address === undefined ? "Looking up the address…" : (address ?? ADDRESS_UNAVAILABLE);

const accuracyText = ({ accuracyM }) =>
  accuracyM > 0 ? `accuracy ${Math.ceil(accuracyM)} m` : "accuracy unknown";

export default function LocationStep({ step, locked, onRetry }) {
  const { busy, value: fix, failure } = step;
  const problem = failure ?? (fix?.approximate ? ACCESS.APPROXIMATE : null);
  const advice = LOCATION_ADVICE[problem] ?? (fix && accuracyWarning(fix));

  return (
    <Step title="Location" step={step}>
      {busy && <Text style={textStyles.secondary}>Finding where you are…</Text>}
      {!busy && fix && (
        <View>
          <Text style={textStyles.body}>{addressText(fix)}</Text>
          <Text style={textStyles.secondary}>
            {`${formatCoordinates(fix)} · ${accuracyText(fix)}`}
          </Text>
        </View>
      )}
      {!busy && advice && (
        <>
          <Notice look={fix ? "warning" : "error"} text={advice} />
          <SettingsButton problem={problem} />
          {problem !== ACCESS.APPROXIMATE && (
            <Button
              small
              look="soft"
              icon="refresh"
              label="Try again"
              disabled={locked}
              onPress={onRetry}
            />
          )}
        </>
      )}
    </Step>
  );
}
