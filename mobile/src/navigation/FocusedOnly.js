import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

/** Keeps a browser's keyboard out of a screen that lies under a dialog or another tab. */
export default function FocusedOnly({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.fill}>
      {children}
    </View>
  );
}

export const focusedOnlyLayout = ({ children }) => <FocusedOnly>{children}</FocusedOnly>;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
