import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../store/session";
import { t } from "../../utils/text";
import LinkRow from "../ui/LinkRow";

/** Shown for as long as the password is one that was handed out. */
export default function TemporaryPasswordLink({ style }) {
  const navigation = useNavigation();
  if (!useSession((state) => state.user?.passwordIsTemporary)) return null;
  return (
    <LinkRow
      icon="key-outline"
      label={t("password.temporary")}
      onPress={() => navigation.navigate("ChangePassword")}
      style={style}
    />
  );
}
