import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";

import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatLongDay } from "../../utils/format";
import { t } from "../../utils/text";
import DayHours from "../days/DayHours";
import LinkRow from "../ui/LinkRow";

/** The day that a complaint is about, as it counts now. */
export default function DisputedDay({ complaint, forSupervisor }) {
  const { navigate } = useNavigation();
  const { aboutDate: date, aboutDay, canOpenDay, operatorId } = complaint;
  if (!date) return null;
  return (
    <View style={surfaces.outlined}>
      <Text style={textStyles.strong}>{t("detail.aboutDay", { date: formatLongDay(date) })}</Text>
      {aboutDay && <DayHours day={aboutDay} />}
      {canOpenDay && (
        <LinkRow
          icon="calendar-outline"
          label={t("detail.openDay")}
          onPress={() => navigate("Day", forSupervisor ? { date, userId: operatorId } : { date })}
        />
      )}
    </View>
  );
}
