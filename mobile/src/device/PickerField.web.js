import { isDay } from "@oag/rules";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";

import { space } from "../constants/metrics";
import { palette } from "../constants/palette";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";

const BrowserInput = (props) => createElement("input", props);

const IS_WHOLE = { date: isDay, time: Boolean };

export default function PickerField({ mode, label, value, earliest, latest, onPick }) {
  // Typing passes through values that would be refused, so it counts only on Enter or on leaving.
  const [typed, setTyped] = useState(null);
  const keyIsDown = useRef(false);

  function pick(picked) {
    keyIsDown.current = false;
    setTyped(null);
    if (IS_WHOLE[mode](picked)) onPick(picked);
  }

  return (
    <BrowserInput
      type={mode}
      aria-label={label}
      value={typed ?? value ?? ""}
      min={earliest}
      max={latest}
      onKeyDown={({ key }) => (key === "Enter" ? pick(typed) : (keyIsDown.current = true))}
      onKeyUp={() => (keyIsDown.current = false)}
      onChange={({ target }) => (keyIsDown.current ? setTyped(target.value) : pick(target.value))}
      onBlur={() => pick(typed)}
      style={[textStyles.strong, styles.box, !(typed ?? value) && styles.empty]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    ...surfaces.input,
    borderStyle: "solid",
    boxSizing: "border-box",
    fontFamily: "System",
    paddingLeft: space.sm,
    paddingRight: space.xs,
    width: "100%",
  },
  empty: { color: palette.muted, fontWeight: "400" },
});
