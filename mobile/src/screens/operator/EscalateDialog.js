import { Text } from "react-native";

import Sheet from "../../components/ui/Sheet";
import { textStyles } from "../../constants/textStyles";
import { escalation } from "../../store/complaintWrites";
import { useOnline } from "../../store/connection";
import { useSubmission } from "../../store/submissions";
import { t } from "../../utils/text";

export default function EscalateDialog({ route }) {
  const { id } = route.params;
  const online = useOnline();
  const submission = useSubmission(escalation, id);
  return (
    <Sheet
      icon="arrow-up-circle-outline"
      title={t("escalation.title")}
      submission={submission}
      action={{
        label: t("reply.send"),
        disabled: !online,
        onPress: () => submission.submit({ id }),
      }}
    >
      <Text style={textStyles.body}>{t("escalation.explanation")}</Text>
    </Sheet>
  );
}
