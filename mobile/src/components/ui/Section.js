import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";

export default function Section({ title, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <Text role="heading" aria-level={2} style={textStyles.cardTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
});
