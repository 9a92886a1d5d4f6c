import { Text } from "react-native";

import { textStyles } from "../../constants/textStyles";
import { formatMinutes } from "../../utils/format";
import DayPills from "../days/DayPills";

/** A mark with its counts. The hours stand for the mark where there are any. */
export default function CountedAs({
  count: { mark, minutesWorked, lateMinutes, overtimeMinutes },
}) {
  const hours = minutesWorked > 0 && (
    <Text style={textStyles.cardTitle}>{formatMinutes(minutesWorked)}</Text>
  );
  return <DayPills day={{ mark, lateMinutes, overtimeMinutes }} lead={hours || null} />;
}
