import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { corners } from "../constants/metrics";
import { palette } from "../constants/palette";
import { t } from "../utils/text";

/** Places the live camera's video element, mirrored as people expect of a front camera. */
export default function Viewfinder({ video }) {
  const frame = useRef(null);

  useEffect(() => {
    frame.current.replaceChildren(video);
  }, [video]);

  return <View ref={frame} role="img" aria-label={t("capture.liveCamera")} style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: palette.text,
    borderRadius: corners.input,
    height: 200,
    overflow: "hidden",
    transform: "scaleX(-1)",
  },
});
