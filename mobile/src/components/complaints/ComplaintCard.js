import { isResolved } from "@oag/rules";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { operatorText } from "../../utils/complaintText";
import { t, useLanguage } from "../../utils/text";
import Tappable from "../ui/Tappable";
import CardLink from "./CardLink";
import ComplaintSummary from "./ComplaintSummary";

// Holds no state: the list recycles its rows.
function ComplaintCard({ complaint, today, forSupervisor, onOpen }) {
  useLanguage();
  const { id, status, unread } = complaint;
  const updatable = forSupervisor && !isResolved(status);
  return (
    <Tappable
      testID="complaint-card"
      onPress={() => onOpen(updatable ? "UpdateStatus" : "ComplaintDetail", { id })}
      style={[surfaces.outlined, unread && styles.unread]}
    >
      <ComplaintSummary
        complaint={complaint}
        today={today}
        person={forSupervisor && operatorText(complaint)}
        unread={unread}
        lines={3}
        trailing={<CardLink label={t(updatable ? "card.update" : "card.details")} />}
      />
    </Tappable>
  );
}

export default memo(ComplaintCard);

const styles = StyleSheet.create({
  unread: { borderColor: palette.link, boxShadow: `inset 4px 0 0 ${palette.link}` },
});
