import { CORRECTION_KIND } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";

import { formatShortDay } from "../../utils/format";
import { t } from "../../utils/text";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

export default function MissedCheckOut({ date }) {
  const { navigate } = useNavigation();
  return (
    <Notice look="warning" text={t("missed.notice", { day: formatShortDay(date) })}>
      <Button
        small
        look="onTint"
        icon="create-outline"
        label={t("missed.settle")}
        onPress={() => navigate("Correction", { date, kind: CORRECTION_KIND.WORKED })}
      />
    </Notice>
  );
}
