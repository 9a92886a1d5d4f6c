import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text } from "react-native";

import { space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import Periods from "../days/Periods";
import Tappable from "../ui/Tappable";
import CorrectionHistory, { remarkOn } from "./CorrectionHistory";
import CorrectionSummary from "./CorrectionSummary";

/** Opens its request. It ends with the latest remark, or `inFull` with the whole history. */
export default function CorrectionCard({ correction, showPerson = false, inFull = false }) {
  const { navigate } = useNavigation();
  const { date, periods, reason, history } = correction;
  const remark = remarkOn(correction);

  return (
    <Tappable
      testID="correction-card"
      onPress={() => navigate("Request", { correction })}
      style={[surfaces.outlined, styles.card]}
    >
      <CorrectionSummary correction={correction} showPerson={showPerson} />
      {periods?.length > 0 && <Periods date={date} periods={periods} />}
      <Text numberOfLines={inFull ? undefined : 2} style={textStyles.secondary}>
        {reason}
      </Text>
      {inFull && <CorrectionHistory history={history} />}
      {!inFull && remark && <Text style={textStyles.body}>{remark}</Text>}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
});
