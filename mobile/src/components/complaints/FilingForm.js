import { complaintProblems, DESCRIPTION_MAX, DESCRIPTION_MIN } from "@oag/rules";
import { useRef } from "react";
import { Keyboard, StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { useOnline } from "../../store/connection";
import { BLANK_COMPLAINT } from "../../store/filing";
import { t } from "../../utils/text";
import SubmissionStatus from "../submissions/SubmissionStatus";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import OfflineNotice from "../ui/OfflineNotice";
import Scroller from "../ui/Scroller";
import TextField from "../ui/TextField";
import AboutDayField from "./AboutDayField";
import Recipient from "./Recipient";
import TypePicker from "./TypePicker";
import { useFilingForm } from "./useFilingForm";

export default function FilingForm({ params }) {
  const online = useOnline();
  const { form, isLeftOver, question } = useFilingForm(params);
  const scroller = useRef(null);

  function submit() {
    // The keyboard would cover the outcome.
    Keyboard.dismiss();
    if (complaintProblems(form.values)) scroller.current.scrollTo({ y: 0, animated: false });
    form.submit();
  }

  const unsentDraft = question && (
    <View style={surfaces.card}>
      <Text role="alert" style={textStyles.cardTitle}>
        {t("detail.unsent")}
      </Text>
      <Text style={textStyles.body}>{form.values.description}</Text>
      <Button label={t("filing.keepDraft")} onPress={question.onKeep} />
      <Button look="quiet" label={t("filing.replaceDraft")} onPress={question.onReplace} />
    </View>
  );

  const outcome = isLeftOver ? (
    <Notice look="warning" text={t("filing.earlierSaved")} detail={t("filing.differs")}>
      <Button
        small
        look="quiet"
        label={t("detail.discard")}
        onPress={() => form.change(BLANK_COMPLAINT)}
      />
    </Notice>
  ) : (
    <SubmissionStatus submission={form.status} />
  );

  return (
    <Scroller ref={scroller}>
      <OfflineNotice />
      {unsentDraft ?? (
        <View style={[surfaces.card, styles.form]}>
          <TypePicker {...form.field("type")} />
          <TextField
            label={t("filing.description")}
            icon="create-outline"
            placeholder={t("filing.prompt")}
            hint={t("filing.atLeast", { min: DESCRIPTION_MIN })}
            limit={DESCRIPTION_MAX}
            lines={3}
            {...form.field("description")}
          />
          <AboutDayField {...form.field("aboutDate")} />
          <Recipient
            confidential={form.values.confidential}
            onChange={(confidential) => form.change({ confidential })}
          />
          {outcome}
          <Button
            label={t("common.submit")}
            icon="paper-plane-outline"
            busy={form.busy}
            disabled={!online}
            onPress={submit}
          />
        </View>
      )}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  // Tight enough for Submit to show on a 360x640 phone.
  form: { gap: space.md },
});
