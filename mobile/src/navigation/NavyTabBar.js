import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { corners } from "../constants/metrics";
import { palette } from "../constants/palette";
import { useInbox, watchInbox } from "../store/inbox";
import NavyTab from "./NavyTab";

export default function NavyTabBar({ state, descriptors, navigation, insets }) {
  const inbox = useInbox();
  // The bar stays mounted beneath every page and dialog.
  useEffect(() => watchInbox(), []);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon, count } = descriptors[key].options;
          return (
            <NavyTab
              key={key}
              label={label}
              icon={icon}
              count={count?.(inbox)}
              active={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palette.deepNavy,
    borderTopLeftRadius: corners.tabBar,
    borderTopRightRadius: corners.tabBar,
  },
  tabs: { flexDirection: "row" },
});
