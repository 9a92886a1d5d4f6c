import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { View } from "react-native";

import { FLAG_LOOK } from "../../constants/complaintLooks";
import { refreshProfile, useSession } from "../../store/session";
import { t } from "../../utils/text";
import Checkbox from "../ui/Checkbox";
import Notice from "../ui/Notice";
import Fact from "./Fact";

/** Says who will read a complaint. A confidential draft stays so even if its officer has gone. */
export default function Recipient({ confidential, onChange }) {
  const { supervisorName, officerName } = useSession((state) => state.user) ?? {};
  useFocusEffect(useCallback(() => void refreshProfile(), []));
  // Null if there is nobody, and undefined until the profile has loaded.
  const name = confidential ? officerName : supervisorName;
  return (
    <View aria-live="polite">
      {(Boolean(officerName) || confidential) && (
        <Checkbox label={t("filing.useOfficer")} checked={confidential} onChange={onChange} />
      )}
      {name === null && (
        <Notice
          look="warning"
          text={t(confidential ? "error.NO_OFFICER" : "error.NO_SUPERVISOR")}
        />
      )}
      {name && (
        <Fact
          text={t(confidential ? "filing.toOfficer" : "filing.toSupervisor", { name })}
          {...FLAG_LOOK[confidential ? "confidential" : "recipient"]}
        />
      )}
    </View>
  );
}
