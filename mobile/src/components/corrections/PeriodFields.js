import { PERIODS_MAX, shiftDay } from "@oag/rules";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import TimePicker from "../../device/TimePicker";
import { formatShortDay } from "../../utils/format";
import { emptyEntry, entryProblems, withTime } from "../../utils/periodEntry";
import { t } from "../../utils/text";
import Button from "../ui/Button";
import Checkbox from "../ui/Checkbox";
import Field from "../ui/Field";
import { useShareOfRow } from "../ui/useShareOfRow";

const LABELS = [
  { from: "correct.started", to: "correct.ended" },
  { from: "correct.startedAgain", to: "correct.endedAgain" },
];

/** The times of one or two periods. `error` is the form's, and is placed beside a time. */
export default function PeriodFields({ day, value: entries, error, onChangeText: onChange }) {
  const share = useShareOfRow(110);
  const problems = entryProblems(entries, day);
  const isPlaced = problems.some(({ from, to }) => from || to);
  const canAdd = entries.length < PERIODS_MAX;

  function errorAt(index, end) {
    const problem = problems[index][end];
    // A time not yet chosen is no mistake until the form is sent.
    if (problem && (error || entries[index][end])) return t(problem);
    // Only the server knows of other days and of the time now.
    return !isPlaced && index === entries.length - 1 && end === "to" ? error : null;
  }

  const timeField = (entry, index, end, date) => (
    <Field
      label={t(LABELS[index][end])}
      hint={entry[end] && formatShortDay(date)}
      error={errorAt(index, end)}
      style={share}
    >
      <TimePicker
        label={t(LABELS[index][end])}
        time={entry[end]}
        onPick={(time) => onChange(withTime(entries, index, { [end]: time }, day))}
      />
    </Field>
  );

  return (
    <View style={styles.periods}>
      {entries.map((entry, index) => (
        <View key={index}>
          <View style={styles.times}>
            {timeField(entry, index, "from", entry.date)}
            {timeField(entry, index, "to", shiftDay(entry.date, Number(entry.overnight)))}
          </View>
          <Checkbox
            label={t("correct.overnight")}
            checked={entry.overnight}
            onChange={(overnight) =>
              onChange(entries.map((each) => (each === entry ? { ...entry, overnight } : each)))
            }
          />
        </View>
      ))}
      <Button
        small
        look="soft"
        icon={canAdd ? "add" : "remove"}
        label={t(canAdd ? "correct.addPeriod" : "correct.removePeriod")}
        onPress={() => onChange(canAdd ? [...entries, emptyEntry(day.date)] : entries.slice(0, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { gap: space.xs },
  times: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
