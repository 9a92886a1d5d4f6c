export const palette = {
  navy: "#173B8C",
  deepNavy: "#0B2253",
  tint: "#EEF4FF",
  link: "#2563EB",
  checkOut: "#DC2626",

  backdrop: "#E2E8F0",
  screen: "#F8FAFC",
  card: "#FFFFFF",
  well: "#F1F5F9",
  border: "#E2E8F0",
  scrim: "rgba(15, 23, 42, 0.45)",
  clear: "transparent",

  text: "#0F172A",
  secondary: "#475569",
  muted: "#5B6B81",

  onNavy: "#FFFFFF",
  onNavySoft: "#BAE6FD",
  onNavyIdle: "rgba(255, 255, 255, 0.65)",
  onNavyGlass: "rgba(255, 255, 255, 0.14)",
};

/** Text on its tint; each pair keeps a contrast of 4.5. */
export const tones = {
  green: { color: "#15803D", backgroundColor: "#ECFDF5" },
  orange: { color: "#C2410C", backgroundColor: "#FFF7ED" },
  blue: { color: "#2563EB", backgroundColor: "#EEF4FF" },
  violet: { color: "#6D28D9", backgroundColor: "#F5F3FF" },
  teal: { color: "#0E7490", backgroundColor: "#ECFEFF" },
  slate: { color: "#475569", backgroundColor: "#F1F5F9" },
  red: { color: "#B91C1C", backgroundColor: "#FEE2E2" },
};
