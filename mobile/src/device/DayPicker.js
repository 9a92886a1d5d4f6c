import { dayOf } from "@oag/rules";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import DatePicker from "react-native-date-picker";

import { space } from "../constants/metrics";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";
import { formatDay } from "../utils/format";

/** Shows `day` and lets the person pick another, up to `latest`. All are yyyy-mm-dd. */
export default function DayPicker({ label, day, latest, onPick }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={formatDay(day)}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.box, pressed && surfaces.pressed]}
      >
        <Text style={textStyles.strong}>{formatDay(day)}</Text>
      </Pressable>
      {/* Mounted only while open: on Android each picker removes the others' listeners. */}
      {open && (
        <DatePicker
          modal
          open
          mode="date"
          theme="light"
          title={label}
          date={parseISO(day)}
          maximumDate={endOfDay(parseISO(latest))}
          onCancel={() => setOpen(false)}
          onConfirm={(date) => {
            setOpen(false);
            onPick(dayOf(date));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...surfaces.input, paddingHorizontal: space.md },
});
