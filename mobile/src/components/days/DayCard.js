import { StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatWeekday } from "../../utils/format";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import DayHours from "./DayHours";

export default function DayCard({ day, onOpen }) {
  return (
    <Tappable
      testID={`day-${day.date}`}
      onPress={() => onOpen(day.date)}
      style={[surfaces.outlined, styles.card]}
    >
      <View style={styles.date}>
        <Text style={[textStyles.title, styles.number]}>{Number(day.date.slice(8))}</Text>
        <Text style={textStyles.caption}>{formatWeekday(day.date)}</Text>
      </View>
      <View style={styles.hours}>
        <DayHours day={day} />
      </View>
      <Icon name="chevron-forward" color={palette.muted} size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", padding: space.md },
  date: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: corners.input,
    minWidth: 52,
    padding: 6,
  },
  number: { color: palette.navy },
  hours: { flex: 1, paddingLeft: space.xs },
});
