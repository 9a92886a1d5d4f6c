import { countCharacters } from "@oag/rules";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import Field from "./Field";
import Icon from "./Icon";

/**
 * `limit` adds a live counter. It cuts nothing off, so pasted text is never silently lost.
 * `nextRef` is the field that Enter moves on to.
 */
export default function TextField({
  label,
  icon,
  error,
  hint,
  limit,
  trailing,
  lines,
  nextRef,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const counter = limit ? { count: countCharacters(input.value.trim()), max: limit } : null;
  return (
    <Field label={label} error={error} hint={hint} counter={counter}>
      {/* Never flattened, since a change of native parent would take the focus away. */}
      <View
        collapsable={false}
        style={[surfaces.input, focused && styles.focused, error && surfaces.invalid]}
      >
        <View style={[styles.icon, lines && styles.iconAtTop]}>
          <Icon name={icon} color={palette.muted} />
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={Boolean(lines)}
          placeholderTextColor={palette.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, lines && [styles.area, { minHeight: 30 + lines * 21 }]]}
          enterKeyHint={nextRef ? "next" : undefined}
          submitBehavior={nextRef ? "submit" : undefined}
          onSubmitEditing={() => nextRef?.current.focus()}
          {...input}
        />
        {trailing}
      </View>
    </Field>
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
