import { StyleSheet, View } from "react-native";

import { corners } from "../constants/metrics";
import { palette } from "../constants/palette";
import { useInbox } from "../store/inbox";
import NavyTab from "./NavyTab";

export default function NavyTabBar({ state, descriptors, navigation, insets }) {
  const inbox = useInbox();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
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
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palette.deepNavy,
    borderTopLeftRadius: corners.tabBar,
    borderTopRightRadius: corners.tabBar,
    flexDirection: "row",
  },
});
