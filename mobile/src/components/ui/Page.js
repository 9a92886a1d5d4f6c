import { Platform, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import { t } from "../../utils/text";
import LeftSubmissions from "../submissions/LeftSubmissions";
import IconButton from "./IconButton";
import KeyboardSafeView from "./KeyboardSafeView";
import RefreshButton from "./RefreshButton";

// The header never scrolls away, and shares its row with up to three buttons.
const HEADER_SCALE = 1.4;

/**
 * A screen with its header, where `action` is an IconButton's props. `onRefresh` gives a browser,
 * which cannot pull, a button.
 */
export default function Page({ tag, title, onBack, onRefresh, action, menu, aboveTabs, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView style={styles.page}>
      <View role="banner" style={[styles.header, { paddingTop: insets.top + space.md }]}>
        {onBack && <IconButton label={t("common.back")} icon="arrow-back" onPress={onBack} />}
        <View style={styles.titles}>
          {tag && (
            <Text numberOfLines={1} maxFontSizeMultiplier={HEADER_SCALE} style={styles.tag}>
              {tag}
            </Text>
          )}
          <Text
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={HEADER_SCALE}
            style={[textStyles.title, styles.title]}
          >
            {title}
          </Text>
        </View>
        {action && <IconButton {...action} />}
        {onRefresh && Platform.OS === "web" && <RefreshButton onRefresh={onRefresh} />}
        {menu}
      </View>
      <View role="main" style={[styles.body, !aboveTabs && { paddingBottom: insets.bottom }]}>
        <LeftSubmissions />
        {children}
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.screen },
  header: {
    alignItems: "center",
    backgroundColor: palette.card,
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.gutter,
  },
  titles: { alignItems: "flex-start", flexBasis: 96, flexGrow: 1, gap: 2 },
  title: { maxWidth: "100%" },
  tag: {
    backgroundColor: palette.tint,
    borderRadius: 6,
    color: palette.navy,
    fontSize: 11,
    fontWeight: "800",
    maxWidth: "100%",
    overflow: "hidden",
    paddingHorizontal: 6,
    paddingVertical: 2,
    textTransform: "uppercase",
  },
  body: { flex: 1 },
});
