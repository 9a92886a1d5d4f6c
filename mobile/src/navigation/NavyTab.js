import { useId } from "react";
import { StyleSheet, Text, View } from "react-native";

import Icon from "../components/ui/Icon";
import Tappable from "../components/ui/Tappable";
import { space } from "../constants/metrics";
import { palette } from "../constants/palette";
import { surfaces } from "../constants/surfaces";
import { t, useLanguage } from "../utils/text";

const MOST_SHOWN = 99;

export default function NavyTab({ label, icon, count, active, onPress }) {
  useLanguage();
  const countId = useId();
  const color = active ? palette.onNavy : palette.onNavyIdle;
  const waiting = count > 0 ? t("tab.waiting", { count }) : undefined;
  return (
    <View style={styles.place}>
      <Tappable
        role="tab"
        aria-label={t(label)}
        aria-selected={active}
        accessibilityHint={waiting}
        aria-describedby={waiting && countId}
        onPress={onPress}
        style={styles.tab}
      >
        <Icon name={active ? icon : `${icon}-outline`} color={color} size={24} />
        <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color }]}>
          {t(label)}
        </Text>
        <View style={[styles.dot, active && styles.activeDot]} />
      </Tappable>
      {/* Outside the tab, whose name must hold all of its text. */}
      {waiting && (
        <View id={countId} aria-hidden aria-label={waiting} style={styles.badge}>
          <Text maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.count}>
            {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
  tab: { alignItems: "center", flexGrow: 1, gap: 3, paddingBottom: space.sm, paddingTop: space.md },
  badge: {
    ...surfaces.disc(18, palette.checkOut),
    left: "50%",
    marginLeft: space.xs,
    paddingHorizontal: 5,
    pointerEvents: "none",
    position: "absolute",
    top: 6,
  },
  count: { color: palette.onNavy, fontSize: 11, fontWeight: "800" },
  label: { fontSize: 12, fontWeight: "700", maxWidth: "100%", textAlign: "center" },
  dot: surfaces.disc(4, palette.clear),
  activeDot: { backgroundColor: palette.onNavy },
});
