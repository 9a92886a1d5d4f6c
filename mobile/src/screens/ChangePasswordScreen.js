import { fieldProblems, PASSWORD_RULE, passwordChangeProblems } from "@oag/rules";
import { useRef, useState } from "react";
import { View } from "react-native";

import Button from "../components/ui/Button";
import Notice from "../components/ui/Notice";
import OfflineNotice from "../components/ui/OfflineNotice";
import Page from "../components/ui/Page";
import PasswordField from "../components/ui/PasswordField";
import Scroller from "../components/ui/Scroller";
import { useForm } from "../components/ui/useForm";
import { useLeaveOnSuccess } from "../components/ui/useLeaveOnSuccess";
import { surfaces } from "../constants/surfaces";
import { useOnline } from "../store/connection";
import { createPasswordChanger } from "../store/passwordChange";

const EMPTY = { currentPassword: "", newPassword: "", confirmation: "" };

const check = (values) =>
  fieldProblems({
    ...passwordChangeProblems(values),
    confirmation: values.confirmation === values.newPassword ? null : "Passwords do not match",
  });

export default function ChangePasswordScreen({ navigation }) {
  const online = useOnline();
  const [send] = useState(createPasswordChanger);
  const form = useForm({ initial: EMPTY, check, send });
  const newPassword = useRef(null);
  const confirmation = useRef(null);
  useLeaveOnSuccess(form.busy, form.sent && "Password changed");

  return (
    <Page tag="Account" title="Change Password" onBack={() => navigation.goBack()}>
      <Scroller>
        <OfflineNotice action="change your password" />
        <View style={surfaces.card}>
          <PasswordField
            label="Current password"
            nextRef={newPassword}
            {...form.field("currentPassword")}
          />
          <PasswordField
            ref={newPassword}
            isNew
            label="New password"
            hint={PASSWORD_RULE}
            nextRef={confirmation}
            {...form.field("newPassword")}
          />
          <PasswordField
            ref={confirmation}
            isNew
            label="Confirm new password"
            enterKeyHint="done"
            onSubmitEditing={online ? form.submit : undefined}
            {...form.field("confirmation")}
          />
          <Notice text={form.message} />
          <Button label="Save" busy={form.busy} disabled={!online} onPress={form.submit} />
        </View>
      </Scroller>
    </Page>
  );
}
