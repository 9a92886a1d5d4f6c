import { Pressable, StyleSheet, Text, View } from "react-native";

import Icon from "../components/ui/Icon";
import { corners, space } from "../constants/metrics";
import { palette } from "../constants/palette";
import { surfaces } from "../constants/surfaces";

export default function NavyTabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const color = active ? palette.onNavy : palette.onNavyIdle;
        const { icon } = descriptors[key].options;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && surfaces.pressed]}
          >
            <Icon name={active ? icon : `${icon}-outline`} color={color} size={24} />
            <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color }]}>
              {name}
            </Text>
            <View style={[styles.dot, active && styles.activeDot]} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palette.deepNavy,
    borderTopLeftRadius: corners.tabBar,
    borderTopRightRadius: corners.tabBar,
    flexDirection: "row",
  },
  tab: { alignItems: "center", flex: 1, gap: 3, paddingBottom: space.sm, paddingTop: space.md },
  label: { fontSize: 12, fontWeight: "700", maxWidth: "100%", textAlign: "center" },
  dot: surfaces.disc(4, palette.clear),
  activeDot: { backgroundColor: palette.onNavy },
});
