import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import DayPicker from "../../device/DayPicker";
import { useServerDate } from "../../store/complaintLists";
import { t } from "../../utils/text";
import Field from "../ui/Field";
import IconButton from "../ui/IconButton";

export default function AboutDayField({ value, error, onChangeText }) {
  const { today } = useServerDate({ ask: true });
  const label = t("filing.aboutDay");
  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <DayPicker label={label} day={value} latest={today} onPick={onChangeText} />
        </View>
        {value && (
          <IconButton
            label={t("filing.removeDay")}
            icon="close"
            onPress={() => onChangeText(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.sm },
  picker: { flex: 1 },
});
