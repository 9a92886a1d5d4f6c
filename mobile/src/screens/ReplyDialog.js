import { NOTE_MAX, noteProblems, resolvedRefusal } from "@oag/rules";

import MissingComplaint from "../components/complaints/MissingComplaint";
import NewestMessage from "../components/complaints/NewestMessage";
import { useComplaint } from "../components/complaints/useComplaint";
import Notice from "../components/ui/Notice";
import Sheet from "../components/ui/Sheet";
import TextField from "../components/ui/TextField";
import { useForm } from "../components/ui/useForm";
import { reply, replyDraftOf } from "../store/complaintWrites";
import { useOnline } from "../store/connection";
import { useSubmission } from "../store/submissions";
import { t } from "../utils/text";

const BLANK = { text: "" };

export default function ReplyDialog({ route }) {
  const { id } = route.params;
  const online = useOnline();
  const submission = useSubmission(reply, id);
  const reading = useComplaint(id, { submission });
  const { complaint, isGone, forSupervisor } = reading;
  const form = useForm({
    initial: BLANK,
    check: noteProblems,
    submission,
    draft: replyDraftOf(id),
    inputOf: ({ text }) => ({ id, text: text.trim() }),
  });
  const refusal = resolvedRefusal(complaint?.status);
  const reader = forSupervisor ? complaint?.operatorName : complaint?.supervisorName;

  return (
    <Sheet
      icon="arrow-undo-outline"
      title={t("reply.title")}
      submission={refusal || isGone ? { ...form.status, error: null } : form.status}
      action={{
        label: t("reply.send"),
        disabled: !online || !complaint || Boolean(refusal),
        onPress: form.submit,
      }}
      notes={
        <Notice text={refusal && t(refusal)} detail={form.values.text ? t("reply.kept") : null} />
      }
    >
      {complaint ? (
        <>
          <NewestMessage {...reading} />
          <TextField
            label={t("reply.field")}
            icon="chatbox-outline"
            hint={t("reply.readBy", { name: reader })}
            limit={NOTE_MAX}
            lines={3}
            {...form.field("text")}
          />
        </>
      ) : (
        <MissingComplaint {...reading} />
      )}
    </Sheet>
  );
}
