import { StyleSheet, View } from "react-native";

export default function PillRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: 6, maxWidth: "100%" },
});
