import { KeyboardAvoidingView, StyleSheet } from "react-native";

/** Must start at the top of the window. Padding on Android too, as edge-to-edge never resizes. */
export default function KeyboardSafeView({ style, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
