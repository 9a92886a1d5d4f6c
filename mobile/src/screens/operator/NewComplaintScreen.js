import { complaintProblems, DESCRIPTION_MAX, DESCRIPTION_MIN } from "@oag/rules";
import { useState } from "react";
import { Keyboard, View } from "react-native";

import HomePage from "../../components/account/HomePage";
import TypePicker from "../../components/complaints/TypePicker";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import OfflineNotice from "../../components/ui/OfflineNotice";
import Scroller from "../../components/ui/Scroller";
import TextField from "../../components/ui/TextField";
import { useForm } from "../../components/ui/useForm";
import { surfaces } from "../../constants/surfaces";
import { useOnline } from "../../store/connection";
import { createComplaintFiler } from "../../store/filing";
import { showToast } from "../../store/toast";

const EMPTY = { type: "", description: "" };

export default function NewComplaintScreen() {
  const online = useOnline();
  const [file] = useState(createComplaintFiler);

  async function send(draft) {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    await file(draft);
    showToast("Complaint submitted");
  }

  const form = useForm({ initial: EMPTY, check: complaintProblems, send });

  return (
    <HomePage title="New Complaint">
      <Scroller>
        <OfflineNotice action="submit a complaint" />
        <View style={surfaces.card}>
          <TypePicker {...form.field("type")} />
          <TextField
            label="Description"
            icon="create-outline"
            placeholder="Tell your supervisor what happened, and when"
            hint={`At least ${DESCRIPTION_MIN} characters`}
            limit={DESCRIPTION_MAX}
            lines={6}
            {...form.field("description")}
          />
          <Notice text={form.message} />
          <Button
            label="Submit"
            icon="paper-plane-outline"
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
        </View>
      </Scroller>
    </HomePage>
  );
}
