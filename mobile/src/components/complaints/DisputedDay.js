import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatDay } from "../../utils/format";
import { t } from "../../utils/text";
import DayHours from "../days/DayHours";
import Tappable from "../ui/Tappable";
import CardLink from "./CardLink";

/** The day that a complaint is about, as it counts now. It leads there for those who may go. */
export default function DisputedDay({ complaint, forSupervisor }) {
  const { navigate } = useNavigation();
  const { aboutDate: date, aboutDay, canOpenDay, operatorId } = complaint;
  if (!date) return null;
  const content = (
    <>
      <View style={surfaces.titleRow}>
        <Text style={textStyles.strong}>{t("detail.aboutDay", { date: formatDay(date) })}</Text>
        {canOpenDay && <CardLink label={t("detail.openDay")} />}
      </View>
      {aboutDay && <DayHours day={aboutDay} />}
    </>
  );
  const open = () => navigate("Day", forSupervisor ? { date, userId: operatorId } : { date });
  const style = [surfaces.outlined, styles.day];
  return canOpenDay ? (
    <Tappable onPress={open} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
});
