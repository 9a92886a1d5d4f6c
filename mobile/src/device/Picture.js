import { Image } from "expo-image";

/** A photo from memory, which reaches no cache. Without a `label` it is decoration. */
export default function Picture({ uri, label = "", fit = "cover", style, testID }) {
  return (
    <Image
      testID={testID}
      source={uri}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit={fit}
      style={style}
    />
  );
}
