import { Text, View } from "react-native";

import { textStyles } from "../../constants/textStyles";
import { formatPeriod } from "../../utils/format";

export default function Periods({ periods, style = textStyles.strong }) {
  return (
    <View>
      {periods.map((period) => (
        <Text key={period.from} style={style}>
          {formatPeriod(period)}
        </Text>
      ))}
    </View>
  );
}
