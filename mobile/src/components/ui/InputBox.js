import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import Icon from "./Icon";

/** A text input in its frame, between an icon and a `trailing` control. */
export default function InputBox({ label, icon, invalid = false, trailing, lines, ...input }) {
  const [focused, setFocused] = useState(false);
  return (
    // Never flattened, since a change of native parent would take the focus away.
    <View
      collapsable={false}
      style={[surfaces.input, focused && styles.focused, invalid && surfaces.invalid]}
    >
      <View style={[styles.icon, lines && styles.iconAtTop]}>
        <Icon name={icon} color={palette.muted} />
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        multiline={Boolean(lines)}
        // iOS lifts an input above the keyboard only if it does not scroll by itself.
        scrollEnabled={lines ? false : undefined}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, lines && [styles.area, { minHeight: 30 + lines * 21 }]]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: palette.link, boxShadow: `0 0 0 1px ${palette.link}` },
  icon: { paddingLeft: space.md },
  iconAtTop: { alignSelf: "flex-start", paddingTop: 14 },
  input: {
    color: palette.text,
    flex: 1,
    // Under 16, Safari zooms the page on focus.
    fontSize: 16,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: 14,
  },
  area: { textAlignVertical: "top" },
});
