import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import DayPicker from "../../device/DayPicker";
import { t } from "../../utils/text";
import Field from "../ui/Field";
import { useShareOfRow } from "../ui/useShareOfRow";

export default function LeaveFields({ form }) {
  const { date, lastDate } = form.values;
  const share = useShareOfRow(110);
  const dayField = (name, label, picker) => (
    <Field label={t(label)} error={form.field(name).error} style={share}>
      <DayPicker label={t(label)} day={form.values[name]} {...picker} />
    </Field>
  );

  // One day of leave stays one day, and the last never falls before the first.
  const moveFirst = (first) =>
    form.change({
      date: first,
      lastDate: lastDate === date || lastDate < first ? first : lastDate,
    });

  return (
    <>
      <View style={styles.days}>
        {dayField("date", "correct.firstDay", { onPick: moveFirst })}
        {dayField("lastDate", "correct.lastDay", {
          earliest: date,
          onPick: form.field("lastDate").onChangeText,
        })}
      </View>
      <Text style={textStyles.caption}>{t("correct.workStands")}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
