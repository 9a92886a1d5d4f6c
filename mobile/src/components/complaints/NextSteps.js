import { isResolved } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { t } from "../../utils/text";
import Button from "../ui/Button";
import ReplyButton from "./ReplyButton";

/** What an operator can do about their complaint. Each opens a screen of its own. */
export default function NextSteps({ complaint: { id, status, canEscalate } }) {
  const navigation = useNavigation();
  const followUp = { screen: "NewComplaint", params: { follows: id } };
  return (
    <View style={styles.bar}>
      {isResolved(status) ? (
        <Button
          small
          look="soft"
          icon="thumbs-down-outline"
          label={t("detail.notSatisfied")}
          onPress={() => navigation.popTo("Home", followUp)}
          style={styles.step}
        />
      ) : (
        <>
          {canEscalate && (
            <Button
              small
              look="attention"
              label={t("escalation.title")}
              onPress={() => navigation.navigate("Escalate", { id })}
              style={styles.step}
            />
          )}
          <ReplyButton id={id} look="primary" style={styles.step} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palette.card,
    borderTopColor: palette.border,
    borderTopWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  step: { flexGrow: 1, flexShrink: 1 },
});
