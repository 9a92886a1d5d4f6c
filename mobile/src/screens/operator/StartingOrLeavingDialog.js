import { CORRECTION_KIND } from "@oag/rules";
import { useState } from "react";
import { Text } from "react-native";

import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import Sheet from "../../components/ui/Sheet";
import { PUNCH_LOOK } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import { today } from "../../store/attendance";
import { useResource } from "../../store/reads";
import { formatLocalAt } from "../../utils/format";
import { t } from "../../utils/text";

/** Someone who leaves after their day has closed must not use up the next day's check-in. */
export default function StartingOrLeavingDialog({ navigation, route }) {
  const { date, missedCheckOut, missedCheckIn } = route.params;
  const { refresh, error } = useResource(today, undefined, { enabled: false });
  const [askingTime, setAskingTime] = useState(false);

  async function leaveNow() {
    setAskingTime(true);
    const day = await refresh();
    setAskingTime(false);
    if (!day || !navigation.isFocused()) return;
    navigation.replace("Correction", {
      date: missedCheckOut,
      kind: CORRECTION_KIND.WORKED,
      leavingAt: day.localNow,
    });
  }

  return (
    <Sheet
      icon="help-circle-outline"
      title={t("missed.question")}
      notes={error && <Notice text={t(error.explanation)} />}
    >
      <Text style={textStyles.body}>
        {t("missed.checkedInAt", { when: formatLocalAt(missedCheckIn.localAt) })}
      </Text>
      <Button
        look="soft"
        icon={PUNCH_LOOK.checkIn.icon}
        label={t("missed.starting")}
        onPress={() => navigation.replace("Capture", { kind: "checkIn", date })}
      />
      <Button
        look="soft"
        icon={PUNCH_LOOK.checkOut.icon}
        label={t("missed.leaving")}
        busy={askingTime}
        onPress={leaveNow}
      />
    </Sheet>
  );
}
