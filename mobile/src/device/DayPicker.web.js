import { isDay } from "@oag/rules";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";

import { space } from "../constants/metrics";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";

const DateInput = (props) => createElement("input", { ...props, type: "date" });

export default function DayPicker({ label, day, latest, onPick }) {
  // Typing passes through dates that would be refused, so it counts only on Enter or on leaving.
  const [typed, setTyped] = useState(null);
  const keyIsDown = useRef(false);

  function pick(value) {
    keyIsDown.current = false;
    setTyped(null);
    if (isDay(value)) onPick(value);
  }

  return (
    <DateInput
      aria-label={label}
      value={typed ?? day}
      max={latest}
      onKeyDown={({ key }) => (key === "Enter" ? pick(typed) : (keyIsDown.current = true))}
      onKeyUp={() => (keyIsDown.current = false)}
      onChange={({ target }) => (keyIsDown.current ? setTyped(target.value) : pick(target.value))}
      onBlur={() => pick(typed)}
      style={[textStyles.strong, styles.box]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    ...surfaces.input,
    borderStyle: "solid",
    boxSizing: "border-box",
    fontFamily: "System",
    paddingHorizontal: space.sm,
    width: "100%",
  },
});
