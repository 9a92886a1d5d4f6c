import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import Viewfinder from "../../device/Viewfinder";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import { PHOTO_ADVICE } from "./advice";
import SettingsButton from "./SettingsButton";
import Step from "./Step";

export default function PhotoStep({ step, viewfinder, locked, onShoot }) {
  const { busy, value: photo, failure } = step;

  if (viewfinder) {
    return (
      <Step title="Photo" step={step}>
        <Viewfinder video={viewfinder.video} />
        <View style={styles.row}>
          <Button small look="quiet" label="Close camera" onPress={viewfinder.cancel} />
          <Button
            small
            icon="camera"
            label="Capture"
            disabled={!viewfinder.capture}
            onPress={viewfinder.capture}
            style={styles.grow}
          />
        </View>
      </Step>
    );
  }

  return (
    <Step title="Photo" step={step}>
      <Notice text={PHOTO_ADVICE[failure]} />
      <SettingsButton problem={failure} />
      <View style={styles.row}>
        {photo && (
          <Image
            accessible
            accessibilityLabel="Your photo"
            cachePolicy="none"
            source={{ uri: `data:image/jpeg;base64,${photo.base64}` }}
            style={styles.thumbnail}
          />
        )}
        <Button
          small={Boolean(photo)}
          look={photo ? "soft" : "primary"}
          icon="camera"
          label={photo ? "Retake" : "Take photo"}
          disabled={busy || locked}
          onPress={onShoot}
          style={styles.grow}
        />
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.md },
  grow: { flexGrow: 1 },
  thumbnail: { backgroundColor: palette.well, borderRadius: corners.input, height: 88, width: 88 },
});
