import { fieldProblems, message, PASSWORD_RULE, passwordChangeProblems } from "@oag/rules";
import { useRef } from "react";
import { View } from "react-native";

import SubmissionStatus from "../components/submissions/SubmissionStatus";
import Button from "../components/ui/Button";
import OfflineNotice from "../components/ui/OfflineNotice";
import Page from "../components/ui/Page";
import PasswordField from "../components/ui/PasswordField";
import Scroller from "../components/ui/Scroller";
import { useForm } from "../components/ui/useForm";
import { useLeaveOnSuccess } from "../components/ui/useLeaveOnSuccess";
import { surfaces } from "../constants/surfaces";
import { useOnline } from "../store/connection";
import { passwordChange } from "../store/passwordChange";
import { PHASE, useSubmission } from "../store/submissions";
import { t } from "../utils/text";

const EMPTY = { currentPassword: "", newPassword: "", confirmation: "" };

const check = (values) =>
  fieldProblems({
    ...passwordChangeProblems(values),
    confirmation: values.confirmation === values.newPassword ? null : message("password.mismatch"),
  });

export default function ChangePasswordScreen({ navigation }) {
  const online = useOnline();
  const submission = useSubmission(passwordChange);
  const form = useForm({ initial: EMPTY, check, submission });
  const newPassword = useRef(null);
  const confirmation = useRef(null);
  useLeaveOnSuccess(submission.phase === PHASE.SENDING, submission.saved);

  return (
    <Page tag={t("account.tag")} title={t("password.change")} onBack={() => navigation.goBack()}>
      <Scroller>
        <OfflineNotice />
        <View style={surfaces.card}>
          <PasswordField
            label={t("password.current")}
            nextRef={newPassword}
            {...form.field("currentPassword")}
          />
          <PasswordField
            ref={newPassword}
            isNew
            label={t("password.new")}
            hint={t(PASSWORD_RULE)}
            nextRef={confirmation}
            {...form.field("newPassword")}
          />
          <PasswordField
            ref={confirmation}
            isNew
            label={t("password.confirm")}
            enterKeyHint="done"
            onSubmitEditing={online ? form.submit : undefined}
            {...form.field("confirmation")}
          />
          <SubmissionStatus
            submission={form.status}
            detail={submission.phase === PHASE.UNKNOWN && t("password.mayHaveChanged")}
          />
          <Button
            label={t("common.save")}
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
        </View>
      </Scroller>
    </Page>
  );
}
