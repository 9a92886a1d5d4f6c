import { RANGE_DEFAULT_DAYS } from "@oag/rules";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import DayPicker from "../../device/DayPicker";
import { chooseRange, resetRange } from "../../store/filters";
import Button from "../ui/Button";
import Field from "../ui/Field";
import Notice from "../ui/Notice";

const ENDS = { from: "From", to: "To" };

export default function RangeControls({ range: { from, to }, today, isDefault }) {
  const [refusal, setRefusal] = useState(null);
  const range = { from, to };

  return (
    <>
      <View style={styles.ends}>
        {Object.entries(ENDS).map(([end, label]) => (
          <Field key={end} label={label} style={styles.end}>
            <DayPicker
              label={label}
              day={range[end]}
              latest={today}
              onPick={(day) =>
                setRefusal({ from, to, reason: chooseRange({ ...range, [end]: day }, today) })
              }
            />
          </Field>
        ))}
      </View>
      {refusal?.from === from && refusal.to === to && <Notice text={refusal.reason} />}
      {!isDefault && (
        <Button
          small
          look="soft"
          icon="calendar-outline"
          label={`Last ${RANGE_DEFAULT_DAYS} days`}
          onPress={() => {
            setRefusal(null);
            resetRange();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: "row", gap: space.sm },
  end: { flex: 1 },
});
