import { COMPLAINT_TYPES } from "@oag/rules";
import { Picker } from "@react-native-picker/picker";
import { Platform, StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { t } from "../../utils/text";
import Field from "../ui/Field";
import Icon from "../ui/Icon";

export default function TypePicker({ value, error, onChangeText }) {
  return (
    <Field label={t("filing.type")} error={error}>
      <View style={[surfaces.input, styles.box, error && surfaces.invalid]}>
        <Icon name="pricetag-outline" color={palette.muted} />
        <Picker
          accessibilityLabel={t("filing.type")}
          selectedValue={value}
          onValueChange={(type) => onChangeText(type)}
          dropdownIconColor={palette.muted}
          itemStyle={styles.item}
          style={[styles.item, styles.picker]}
        >
          {/* Without this row the picker would show the first type as if it were chosen. */}
          <Picker.Item label={t("picker.select")} value="" color={palette.muted} />
          {COMPLAINT_TYPES.map((type) => (
            <Picker.Item
              key={type}
              label={t(`complaintType.${type}`)}
              value={type}
              color={palette.text}
            />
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
