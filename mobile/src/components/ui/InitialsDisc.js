import { Text, View } from "react-native";

import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { initialsOf } from "../../utils/format";

/** A person's initials on a disc, for beside their name. */
export default function InitialsDisc({ name, size = 48, backgroundColor = palette.tint }) {
  const initials = { color: palette.navy, fontSize: Math.round(size * 0.36), fontWeight: "800" };
  return (
    <View aria-hidden style={surfaces.disc(size, backgroundColor)}>
      <Text maxFontSizeMultiplier={1.4} style={initials}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
