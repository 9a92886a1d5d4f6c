import { COMPLAINT_TYPE_LABEL } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { formatDateTime } from "../../utils/format";
import Icon from "../ui/Icon";
import StatusPill from "./StatusPill";

const operatorOf = ({ operatorName, operatorCode }) => `${operatorName} (${operatorCode})`;

/** `lines` shortens the description; `trailing` sits beside the date. */
export default function ComplaintSummary({ complaint, showOperator, lines, trailing }) {
  return (
    <>
      <View style={surfaces.titleRow}>
        <Text style={textStyles.cardTitle}>{COMPLAINT_TYPE_LABEL[complaint.type]}</Text>
        <StatusPill status={complaint.status} />
      </View>
      {showOperator && (
        <View style={styles.operator}>
          <Icon name="person-outline" color={palette.secondary} size={15} />
          <Text style={[textStyles.secondary, styles.name]}>{operatorOf(complaint)}</Text>
        </View>
      )}
      <Text numberOfLines={lines} style={textStyles.body}>
        {complaint.description}
      </Text>
      <View style={surfaces.titleRow}>
        <Text style={textStyles.caption}>{formatDateTime(complaint.createdAt)}</Text>
        {trailing}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  operator: { alignItems: "center", flexDirection: "row", gap: 6 },
  name: { flex: 1, fontWeight: "600" },
});
