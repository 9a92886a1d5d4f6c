import { MARK } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, Text, View } from "react-native";

import { TEAM_GROUP_LOOK } from "../../constants/dayLooks";
import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatShift, formatShortDay } from "../../utils/format";
import { groupOf } from "../../utils/team";
import { t } from "../../utils/text";
import DayHours from "../days/DayHours";
import InitialsDisc from "../ui/InitialsDisc";
import EnumPill from "../ui/EnumPill";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import SmallPhoto from "./SmallPhoto";

/** One operator's day, which it opens. It names its date unless that is `shownDate`. */
export default function MemberCard({ member, shownDate }) {
  const { navigate } = useNavigation();
  const { user, day } = member;
  const isAwaited = day.mark === MARK.EXPECTED || day.mark === null;
  const details = [
    user.employeeCode,
    day.date !== shownDate && formatShortDay(day.date),
    day.shift && t("day.shift", { times: formatShift(day.shift) }),
  ];

  return (
    <Tappable
      testID="member-card"
      onPress={() => navigate("Day", { date: day.date, userId: user.id })}
      style={[surfaces.outlined, styles.card]}
    >
      <View style={styles.person}>
        {day.photoRef ? (
          <SmallPhoto photoRef={day.photoRef} name={user.name} />
        ) : (
          <InitialsDisc name={user.name} />
        )}
        <View style={styles.words}>
          <Text style={textStyles.cardTitle}>{user.name}</Text>
          <Text style={textStyles.caption}>{details.filter(Boolean).join(" · ")}</Text>
        </View>
        <Icon name="chevron-forward" color={palette.muted} size={16} />
      </View>
      <DayHours
        day={day}
        lead={
          isAwaited ? (
            <EnumPill prefix="teamGroup" value={groupOf(member)} looks={TEAM_GROUP_LOOK} />
          ) : null
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  person: { alignItems: "center", flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: 2 },
});
