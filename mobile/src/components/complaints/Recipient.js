import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { refreshProfile, useSession } from "../../store/session";
import { t } from "../../utils/text";
import Checkbox from "../ui/Checkbox";
import Notice from "../ui/Notice";

function noticeFor(confidential, name) {
  if (name === null) {
    return { look: "warning", text: t(confidential ? "error.NO_OFFICER" : "error.NO_SUPERVISOR") };
  }
  // No name is known until the profile has loaded.
  const text = name && t(confidential ? "filing.toOfficer" : "filing.toSupervisor", { name });
  return { look: confidential ? "locked" : "info", text };
}

/** Says who will read a complaint. A confidential draft stays so even if its officer has gone. */
export default function Recipient({ confidential, onChange }) {
  const { supervisorName, officerName } = useSession((state) => state.user) ?? {};
  useFocusEffect(useCallback(() => void refreshProfile(), []));
  return (
    <View style={styles.recipient}>
      {(Boolean(officerName) || confidential) && (
        <Checkbox label={t("filing.useOfficer")} checked={confidential} onChange={onChange} />
      )}
      <Notice {...noticeFor(confidential, confidential ? officerName : supervisorName)} />
    </View>
  );
}

const styles = StyleSheet.create({
  recipient: { gap: space.xs },
});
