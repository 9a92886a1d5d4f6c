import { Pressable } from "react-native";

import { surfaces } from "../../constants/surfaces";
import { raiseTapShield } from "./TapShield";

/** Every control is one of these. A double tap counts once, unless it is `repeatable`. */
export default function Tappable({ onPress, repeatable = false, style, ...pressable }) {
  function press(event) {
    if (!repeatable) raiseTapShield(event?.nativeEvent.pageY);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, pressed && surfaces.pressed]}
      {...pressable}
    />
  );
}
