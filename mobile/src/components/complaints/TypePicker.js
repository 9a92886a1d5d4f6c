import { COMPLAINT_TYPE_LABEL } from "@oag/rules";
import { Picker } from "@react-native-picker/picker";
import { Platform, StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import Field from "../ui/Field";
import Icon from "../ui/Icon";

export default function TypePicker({ value, error, onChangeText }) {
  return (
    <Field label="Type" error={error}>
      <View style={[surfaces.input, styles.box, error && surfaces.invalid]}>
        <Icon name="pricetag-outline" color={palette.muted} />
        <Picker
          accessibilityLabel="Type"
          selectedValue={value}
          onValueChange={(type) => onChangeText(type)}
          dropdownIconColor={palette.muted}
          itemStyle={styles.item}
          style={[styles.item, styles.picker]}
        >
          {/* Without this row the picker would show the first type as if it were chosen. */}
          <Picker.Item label="Select…" value="" color={palette.muted} />
          {Object.entries(COMPLAINT_TYPE_LABEL).map(([type, label]) => (
            <Picker.Item key={type} label={label} value={type} color={palette.text} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingHorizontal: space.md },
  item: { color: palette.text, fontSize: 16 },
  picker: {
    flex: 1,
    // No height on a phone: on iOS the picker is a tall wheel.
    ...Platform.select({
      web: {
        fontFamily: "System",
        backgroundColor: palette.clear,
        borderWidth: 0,
        minHeight: 50,
        minWidth: 0,
      },
    }),
  },
});
