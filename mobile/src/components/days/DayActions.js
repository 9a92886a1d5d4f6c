import { CORRECTION_KIND } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { CORRECTION_KIND_LOOK } from "../../constants/dayLooks";
import { space } from "../../constants/metrics";
import { correctionBar, kindsOffered } from "../../utils/correctionChoices";
import { t } from "../../utils/text";
import LinkRow from "../ui/LinkRow";
import Notice from "../ui/Notice";
import { useViewer } from "./useViewer";

/** What the viewer can do about a day, and why not if it cannot be corrected now. */
export default function DayActions({ day }) {
  const { navigate, popTo } = useNavigation();
  const { role, isSupervisor, userIdOf } = useViewer();
  const { date } = day;
  const userId = userIdOf(day.user);
  const bar = correctionBar(day, CORRECTION_KIND.WORKED, role);

  return (
    <View style={styles.actions}>
      <Notice look={day.locked ? "locked" : "info"} text={bar && t(bar)} />
      {kindsOffered(day, role).map((kind) => (
        <LinkRow
          key={kind}
          icon={CORRECTION_KIND_LOOK[kind].icon}
          label={t(`correct.${role}.${kind}`)}
          onPress={() => navigate("Correction", { date, userId, kind })}
        />
      ))}
      {!isSupervisor && date <= day.today && (
        <LinkRow
          icon="chatbubble-ellipses"
          label={t("day.complain")}
          onPress={() => popTo("Home", { screen: "NewComplaint", params: { aboutDate: date } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
});
