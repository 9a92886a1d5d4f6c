import { useNavigation } from "@react-navigation/native";

import { t } from "../../utils/text";
import Button from "../ui/Button";

export default function ReplyButton({ id, ...button }) {
  const { navigate } = useNavigation();
  return (
    <Button
      small
      look="soft"
      icon="arrow-undo-outline"
      label={t("reply.title")}
      onPress={() => navigate("Reply", { id })}
      {...button}
    />
  );
}
