import { dayOf } from "@oag/rules";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import DatePicker from "react-native-date-picker";

import { space } from "../constants/metrics";
import { palette } from "../constants/palette";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";
import { formatClock, formatDay } from "../utils/format";
import { currentLocale, t } from "../utils/text";

const MODES = {
  date: { toDate: parseISO, fromDate: dayOf, format: formatDay },
  time: {
    // No zone changed its clocks on this date, so every time of day exists on it.
    toDate: (time) => parseISO(`2021-06-15T${time}`),
    fromDate: (date) => date.toTimeString().slice(0, 5),
    format: formatClock,
  },
};

/** The phone's own picker, behind a box that shows its value. See DayPicker and TimePicker. */
export default function PickerField({ mode, label, value, earliest, latest, onPick }) {
  const [opensOn, setOpensOn] = useState(null);
  const { toDate, fromDate, format } = MODES[mode];
  const shown = value ? format(value) : t("picker.select");
  const start = value || latest;
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setOpensOn(start ? toDate(start) : new Date())}
        style={({ pressed }) => [styles.box, pressed && surfaces.pressed]}
      >
        <Text style={[textStyles.strong, !value && styles.empty]}>{shown}</Text>
      </Pressable>
      {/* Mounted only while open: on Android each picker removes the others' listeners. */}
      {opensOn && (
        <DatePicker
          modal
          open
          mode={mode}
          theme="light"
          locale={currentLocale()}
          title={label}
          confirmText={t("common.confirm")}
          cancelText={t("common.cancel")}
          date={opensOn}
          minimumDate={earliest ? parseISO(earliest) : undefined}
          maximumDate={latest ? endOfDay(parseISO(latest)) : undefined}
          onCancel={() => setOpensOn(null)}
          onConfirm={(date) => {
            setOpensOn(null);
            onPick(fromDate(date));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...surfaces.input, paddingHorizontal: space.md },
  empty: { color: palette.muted, fontWeight: "400" },
});
