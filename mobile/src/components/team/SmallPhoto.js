import { StyleSheet } from "react-native";

import { corners } from "../../constants/metrics";
import Picture from "../../device/Picture";
import { usePhoto } from "../../store/photos";
import InitialsDisc from "../ui/InitialsDisc";

const SIZE = 48;

/** A check-in's photo, for beside a name. Initials stand in while there is none to show. */
export default function SmallPhoto({ photoRef, name }) {
  const { uri } = usePhoto(photoRef, "small");
  if (!uri) return <InitialsDisc name={name} size={SIZE} />;
  // Keyed, so that a recycled row never shows the last person's face.
  return <Picture key={photoRef} testID="small-photo" uri={uri} style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { borderRadius: corners.round, height: SIZE, width: SIZE },
});
