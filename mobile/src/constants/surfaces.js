import { Platform } from "react-native";

import { corners, space } from "./metrics";
import { palette, tones } from "./palette";

const softShadow = { boxShadow: "0 4px 10px rgba(15, 23, 42, 0.05)" };

const gradientStyle = Platform.OS === "web" ? "backgroundImage" : "experimental_backgroundImage";

export const surfaces = {
  card: {
    ...softShadow,
    backgroundColor: palette.card,
    borderRadius: corners.card,
    padding: space.card,
    gap: space.gutter,
  },
  tight: { padding: space.gutter, gap: space.md },
  outlined: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: corners.listCard,
    borderWidth: 1,
    padding: space.gutter,
    gap: space.sm,
  },
  input: {
    alignItems: "center",
    backgroundColor: palette.screen,
    borderColor: palette.border,
    borderRadius: corners.input,
    borderWidth: 1,
    flexDirection: "row",
    minHeight: 52,
  },
  invalid: { borderColor: tones.red.color },
  navy: {
    backgroundColor: palette.navy,
    [gradientStyle]: `linear-gradient(160deg, ${palette.deepNavy}, ${palette.navy})`,
  },
  /** A title and a badge, which drops to its own line when the two do not fit. */
  titleRow: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    justifyContent: "space-between",
  },
  /** Buttons side by side, or one under another when their words do not fit. */
  buttonRow: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  disc: (size, backgroundColor) => ({
    alignItems: "center",
    backgroundColor,
    borderRadius: corners.round,
    justifyContent: "center",
    minHeight: size,
    minWidth: size,
  }),
  pressed: { opacity: 0.7 },
  softShadow,
};
