import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatDateTime } from "../../utils/format";
import Icon from "../ui/Icon";

export default function HistoryEntry({ title, icon, tone, by, at, remark }) {
  return (
    <View role="listitem" style={styles.entry}>
      <View style={surfaces.disc(32, tone.backgroundColor)}>
        <Icon name={icon} color={tone.color} size={16} />
      </View>
      <View style={styles.words}>
        <Text style={textStyles.strong}>{title}</Text>
        <Text style={textStyles.caption}>{`${by} · ${formatDateTime(at)}`}</Text>
        {remark && <Text style={textStyles.body}>{remark}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: "flex-start", flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: 2 },
});
