import { isResolved, REMARK_MAX } from "@oag/rules";
import { useRef } from "react";
import { StyleSheet, Text, View } from "react-native";

import ComplaintSummary from "../../components/complaints/ComplaintSummary";
import DisputedDay from "../../components/complaints/DisputedDay";
import MissingComplaint from "../../components/complaints/MissingComplaint";
import NewestMessage from "../../components/complaints/NewestMessage";
import ReplyButton from "../../components/complaints/ReplyButton";
import Timeline from "../../components/complaints/Timeline";
import UnsentWords from "../../components/complaints/UnsentWords";
import { useOpeningScroll } from "../../components/complaints/useOpeningScroll";
import { useStatusUpdate } from "../../components/complaints/useStatusUpdate";
import ChoiceChips from "../../components/ui/ChoiceChips";
import Field from "../../components/ui/Field";
import Notice from "../../components/ui/Notice";
import Sheet from "../../components/ui/Sheet";
import TextField from "../../components/ui/TextField";
import { COMPLAINT_STATUS_LOOK } from "../../constants/complaintLooks";
import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import { newsText, operatorText, statusLabel } from "../../utils/complaintText";
import { hasWholeTimeline, newestMessageOf } from "../../utils/complaintTimeline";
import { t } from "../../utils/text";

const optionOf = (status) => ({
  value: status,
  label: statusLabel(status),
  icon: COMPLAINT_STATUS_LOOK[status].icon,
});

export default function UpdateDialog({ route }) {
  const { id } = route.params;
  const update = useStatusUpdate(id);
  const { reading, submission, choices, status, writtenFor, remarkProblem, needed } = update;
  const { complaint, today } = reading;
  const { busy } = submission;
  const news = update.news && newsText(update.news);
  const itsWords = update.news?.text && (
    <Text numberOfLines={2} style={textStyles.strong}>
      {update.news.text}
    </Text>
  );

  // On a small phone, a conversation would push the statuses out of sight.
  const isUntouched = !status && !update.remark;
  const { scroller, part } = useOpeningScroll(
    isUntouched && complaint && newestMessageOf(complaint),
  );

  const remarkField = useRef(null);
  function choose(chosen) {
    update.change({ status: chosen });
    // The remark that it needs may be out of sight.
    if (isResolved(chosen) && !update.remark) remarkField.current.focus();
  }

  const decision = (
    <>
      <View style={styles.choice} {...part}>
        <NewestMessage {...reading} />
        <ReplyButton id={id} disabled={busy} />
        <Field label={t("update.newStatus")} hint={isResolved(status) ? t("update.final") : null}>
          <ChoiceChips
            label={t("update.newStatus")}
            options={choices.map(optionOf)}
            value={status}
            disabled={busy}
            onChoose={choose}
          />
        </Field>
      </View>
      <TextField
        ref={remarkField}
        label={t("update.remark")}
        icon="chatbox-outline"
        placeholder={t(isResolved(status) ? "update.resolvedPrompt" : "common.optional")}
        hint={
          writtenFor
            ? t("update.writtenFor", { status: statusLabel(writtenFor) })
            : t("update.readByOperator")
        }
        limit={REMARK_MAX}
        lines={2}
        value={update.remark}
        error={remarkProblem && t(remarkProblem)}
        onChangeText={(remark) => update.change({ remark })}
      />
    </>
  );

  return (
    <Sheet
      icon="create-outline"
      title={t("update.title")}
      tall
      submission={submission}
      scroller={scroller}
      action={{ label: t("common.save"), disabled: !update.canSave, onPress: update.save }}
      notes={
        <>
          {update.wasNotSaved ? (
            <Notice text={t("update.notSaved")} detail={news}>
              {itsWords}
            </Notice>
          ) : (
            <Notice look="warning" text={news}>
              {itsWords}
            </Notice>
          )}
          {needed && <Text style={textStyles.secondary}>{t(needed)}</Text>}
        </>
      }
    >
      {complaint ? (
        <>
          <View style={styles.summary}>
            <ComplaintSummary
              complaint={complaint}
              today={today}
              person={operatorText(complaint)}
            />
          </View>
          <DisputedDay {...reading} />
          {choices.length > 0 ? (
            decision
          ) : (
            <>
              <NewestMessage {...reading} />
              <UnsentWords id={id} />
            </>
          )}
          {hasWholeTimeline(complaint) && <Timeline {...reading} />}
        </>
      ) : (
        <MissingComplaint {...reading} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  choice: { gap: space.gutter },
});
