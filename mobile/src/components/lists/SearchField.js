import { StyleSheet, TextInput, View } from "react-native";

import { space, TOUCH_TARGET } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { t } from "../../utils/text";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";

/** A search box. Its placeholder says what it searches by. */
export default function SearchField(input) {
  return (
    <View style={[surfaces.input, styles.box]}>
      <Icon name="search" color={palette.muted} />
      <TextInput
        role="searchbox"
        aria-label={t("list.search")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={palette.muted}
        style={styles.input}
        {...input}
      />
      {input.value !== "" && (
        <IconButton
          bare
          label={t("list.clearSearch")}
          icon="close-circle"
          onPress={() => input.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: palette.card, paddingLeft: space.md },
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
  },
});
