import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../constants/metrics";

export default function Scroller({ contentStyle, ...scrollView }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll content that holds no control.
      tabIndex={0}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollView}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.gutter, padding: space.gutter },
});
