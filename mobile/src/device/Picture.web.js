import { unstable_createElement as createElement } from "react-native-web";

// A plain element: expo-image would add 12 KB to a first visit.
export default function Picture({ uri, label = "", fit = "cover", style, testID }) {
  return createElement("img", { testID, src: uri, alt: label, style: [{ objectFit: fit }, style] });
}
