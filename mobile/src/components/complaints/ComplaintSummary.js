import { StyleSheet, Text, View } from "react-native";

import { COMPLAINT_STATUS_LOOK, FLAG_LOOK } from "../../constants/complaintLooks";
import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { deadlineText, formatReference } from "../../utils/complaintText";
import { formatDateTime } from "../../utils/format";
import { labelOf, t } from "../../utils/text";
import EnumPill from "../ui/EnumPill";
import Icon from "../ui/Icon";
import Fact from "./Fact";

/** `person` is a line under the title, `lines` shortens the description, and `trailing` ends it. */
export default function ComplaintSummary({ complaint, today, person, unread, lines, trailing }) {
  const { type, status, description, reference, createdAt, overdue } = complaint;
  const deadline = deadlineText(complaint, today);
  const filed = <Text style={textStyles.caption}>{formatDateTime(createdAt)}</Text>;
  const flag = (name) => <Fact text={t(`card.${name}`)} {...FLAG_LOOK[name]} />;
  return (
    <>
      <View style={surfaces.titleRow}>
        <Text style={[textStyles.cardTitle, unread && styles.unread]}>
          {labelOf("complaintType", type)}
        </Text>
        <EnumPill prefix="complaintStatus" value={status} looks={COMPLAINT_STATUS_LOOK} />
      </View>
      {person && (
        <View style={styles.person}>
          <Icon name="person-outline" color={palette.secondary} size={15} />
          <Text style={[textStyles.secondary, styles.name]}>{person}</Text>
        </View>
      )}
      <Text numberOfLines={lines} style={textStyles.body}>
        {description}
      </Text>
      <View style={styles.facts}>
        <Text style={[textStyles.caption, styles.reference]}>{formatReference(reference)}</Text>
        {unread && flag("unread")}
        {deadline && <Fact text={deadline} {...FLAG_LOOK[overdue ? "overdue" : "due"]} />}
        {complaint.confidential && flag("confidential")}
        {complaint.escalated && flag("escalated")}
        {!trailing && filed}
      </View>
      {trailing && (
        <View style={surfaces.titleRow}>
          {filed}
          {trailing}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unread: { color: palette.navy, fontWeight: "900" },
  person: { alignItems: "center", flexDirection: "row", gap: 6 },
  name: { flex: 1, fontWeight: "600" },
  facts: { columnGap: space.md, flexDirection: "row", flexWrap: "wrap", rowGap: space.xs },
  reference: { color: palette.navy, fontWeight: "800" },
});
