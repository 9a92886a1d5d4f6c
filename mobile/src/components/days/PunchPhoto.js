import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import Picture from "../../device/Picture";
import { usePhoto } from "../../store/photos";
import { t } from "../../utils/text";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";

/** A photo over its `label`, or why there is none. A tap enlarges it, or tries again. */
export default function PunchPhoto({ photoRef, label, enlarged, onToggle }) {
  const { uri, removed, failed, retry } = usePhoto(photoRef);
  const absence = (icon, key) => (
    <>
      <Icon name={icon} color={palette.muted} size={28} />
      <Text style={[textStyles.caption, styles.centred]}>{t(key)}</Text>
    </>
  );

  return (
    <Tappable
      aria-expanded={uri ? enlarged : undefined}
      disabled={!uri && !failed}
      onPress={failed ? retry : onToggle}
      style={[styles.figure, enlarged && styles.enlarged]}
    >
      <View style={styles.frame}>
        {uri && (
          <Picture
            testID="punch-photo"
            uri={uri}
            fit={enlarged ? "contain" : "cover"}
            style={styles.photo}
          />
        )}
        {removed && absence("image-outline", "punchPhoto.removed")}
        {failed && absence("refresh", "punchPhoto.failed")}
        {!uri && !removed && !failed && <ActivityIndicator aria-hidden color={palette.navy} />}
      </View>
      <Text style={[textStyles.caption, styles.centred]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.xs, width: "48.5%" },
  enlarged: { width: "100%" },
  frame: {
    alignItems: "center",
    aspectRatio: 3 / 4,
    backgroundColor: palette.well,
    borderRadius: corners.input,
    gap: space.xs,
    justifyContent: "center",
    overflow: "hidden",
  },
  photo: { height: "100%", position: "absolute", width: "100%" },
  centred: { textAlign: "center" },
});
