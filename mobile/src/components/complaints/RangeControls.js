import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import DayPicker from "../../device/DayPicker";
import { chooseRange } from "../../store/filters";
import { t } from "../../utils/text";
import Field from "../ui/Field";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import { useShareOfRow } from "../ui/useShareOfRow";

export default function RangeControls({ list, range, today }) {
  const { navigate } = useNavigation();
  const share = useShareOfRow(110);
  const [refusal, setRefusal] = useState(null);
  if (refusal && (refusal.from !== range.from || refusal.to !== range.to)) setRefusal(null);

  function pick(end, day) {
    const reason = chooseRange(list, { ...range, [end]: day }, today);
    setRefusal(reason && { ...range, reason });
  }

  return (
    <>
      <View style={styles.row}>
        {["from", "to"].map((end) => (
          <Field key={end} label={t(`filter.${end}`)} style={share}>
            <DayPicker
              label={t(`filter.${end}`)}
              day={range[end]}
              latest={today}
              onPick={(day) => pick(end, day)}
            />
          </Field>
        ))}
        <View style={styles.month}>
          <IconButton
            label={t("filter.chooseMonth")}
            icon="calendar-number-outline"
            onPress={() => navigate("ChooseMonth", { list })}
          />
        </View>
      </View>
      <Notice text={refusal && t(refusal.reason)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", flexDirection: "row", flexWrap: "wrap", gap: 6 },
  month: { paddingBottom: 2 },
});
