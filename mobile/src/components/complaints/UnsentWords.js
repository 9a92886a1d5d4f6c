import { Text, View } from "react-native";

import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { remarkDraftOf, replyDraftOf } from "../../store/complaintWrites";
import { clearDraft, useDraft } from "../../store/drafts";
import { t } from "../../utils/text";
import Button from "../ui/Button";

const NOTHING = {};

/** The drafts of a complaint that can no longer take them, so that their words are not lost. */
export default function UnsentWords({ id }) {
  const [{ text }] = useDraft(replyDraftOf(id), NOTHING);
  const [{ remark }] = useDraft(remarkDraftOf(id), NOTHING);
  if (!text && !remark) return null;
  return (
    <View style={surfaces.outlined}>
      <Text style={textStyles.strong}>{t("detail.unsent")}</Text>
      <Text selectable style={textStyles.body}>
        {[text, remark].filter(Boolean).join("\n\n")}
      </Text>
      <Button
        small
        look="quiet"
        icon="trash-outline"
        label={t("detail.discard")}
        onPress={() => [replyDraftOf(id), remarkDraftOf(id)].forEach(clearDraft)}
      />
    </View>
  );
}
