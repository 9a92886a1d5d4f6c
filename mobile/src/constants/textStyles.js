import { StyleSheet } from "react-native";

import { palette } from "./palette";

export const textStyles = StyleSheet.create({
  display: { color: palette.text, fontSize: 22, fontWeight: "800" },
  title: { color: palette.text, fontSize: 18, fontWeight: "800" },
  cardTitle: { color: palette.text, fontSize: 16, fontWeight: "700" },
  strong: { color: palette.text, fontSize: 14, fontWeight: "700" },
  body: { color: palette.text, fontSize: 15, lineHeight: 21 },
  secondary: { color: palette.secondary, fontSize: 14, lineHeight: 20 },
  caption: { color: palette.muted, fontSize: 12, lineHeight: 17 },
  // No letter spacing, which would break the line that joins Hindi's letters.
  fieldLabel: {
    color: palette.secondary,
    fontSize: 12,
    fontWeight: "700",
    textTransform: "uppercase",
  },
});
