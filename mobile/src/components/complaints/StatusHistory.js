import { STATUS_LABEL } from "@oag/rules";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { tones } from "../../constants/palette";
import { COMPLAINT_STATUS_LOOK } from "../../constants/statusLooks";
import Field from "../ui/Field";
import NotLoaded from "../ui/NotLoaded";
import HistoryEntry from "./HistoryEntry";

export default function StatusHistory({ complaint, error, onRetry }) {
  if (!complaint.history) return <NotLoaded what="the history" error={error} onRetry={onRetry} />;
  return (
    <Field label="History">
      <View role="list" aria-label="History" style={styles.entries}>
        <HistoryEntry
          title="Filed"
          icon="document-text"
          tone={tones.slate}
          by={complaint.operatorName}
          at={complaint.createdAt}
        />
        {complaint.history.map(({ id, to, byName, at, remark }) => (
          <HistoryEntry
            key={id}
            title={STATUS_LABEL[to]}
            by={byName}
            at={at}
            remark={remark}
            {...COMPLAINT_STATUS_LOOK[to]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  entries: { gap: space.md, paddingTop: space.xs },
});
