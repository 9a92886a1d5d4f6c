import { isResolved, REMARK_MAX, STATUS_LABEL } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import ComplaintSummary from "../../components/complaints/ComplaintSummary";
import StatusHistory from "../../components/complaints/StatusHistory";
import { HANDED_OVER } from "../../components/complaints/useComplaint";
import { useStatusUpdate } from "../../components/complaints/useStatusUpdate";
import ChoiceChips from "../../components/ui/ChoiceChips";
import Field from "../../components/ui/Field";
import Notice from "../../components/ui/Notice";
import OfflineNotice from "../../components/ui/OfflineNotice";
import Sheet from "../../components/ui/Sheet";
import TextField from "../../components/ui/TextField";
import { space } from "../../constants/metrics";
import { COMPLAINT_STATUS_LOOK } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import { formatDateTime } from "../../utils/format";

const optionOf = (status) => ({
  value: status,
  label: STATUS_LABEL[status],
  icon: COMPLAINT_STATUS_LOOK[status].icon,
});

const conflictText = ({ byName, to, at }) =>
  `${byName} changed this to ${STATUS_LABEL[to]} on ${formatDateTime(at)}.`;

export default function UpdateDialog({ route }) {
  const update = useStatusUpdate(route.params.complaint);
  const { complaint, choices, status, changeByOthers, isGone, busy } = update;

  return (
    <Sheet
      icon="create-outline"
      title="Update complaint"
      tall
      success={update.success}
      action={{ label: "Save", busy, disabled: !update.canSave, onPress: update.save }}
      notes={
        <>
          <OfflineNotice action="save" />
          <Notice text={isGone ? HANDED_OVER : update.message} />
          {changeByOthers && !isGone && (
            <Notice look="warning" text={conflictText(changeByOthers)} />
          )}
          {update.needed && <Text style={textStyles.secondary}>{update.needed}</Text>}
        </>
      }
    >
      <View style={styles.summary}>
        <ComplaintSummary complaint={complaint} showOperator />
      </View>
      {choices.length > 0 && (
        <Field
          label="New status"
          hint={isResolved(status) ? "Resolved is final. It cannot be changed afterwards." : null}
        >
          <ChoiceChips
            label="New status"
            options={choices.map(optionOf)}
            value={status}
            disabled={busy}
            onChoose={update.choose}
          />
        </Field>
      )}
      <TextField
        label="Remark"
        icon="chatbox-outline"
        placeholder={isResolved(status) ? "Tell the operator how it was resolved" : "Optional"}
        hint="The operator will read this."
        limit={REMARK_MAX}
        lines={2}
        value={update.remark}
        error={update.remarkProblem}
        onChangeText={update.setRemark}
      />
      {!isGone && <StatusHistory complaint={complaint} {...update.history} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
});
