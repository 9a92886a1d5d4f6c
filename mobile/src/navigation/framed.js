import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import TapShield from "../components/ui/TapShield";
import { useLanguage } from "../utils/text";

/** Gives a screen what all need. A new language redraws it in place, so typed text stays. */
export const framed = (Screen) =>
  function FramedScreen(props) {
    useLanguage();
    return (
      // Keeps a browser's keyboard out of a screen that lies under a dialog or another tab.
      <View inert={!useIsFocused()} style={styles.fill}>
        <Screen {...props} />
        <TapShield />
      </View>
    );
  };

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
