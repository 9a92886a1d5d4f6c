import { StyleSheet, View } from "react-native";

import { corners } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import Picture from "../../device/Picture";
import Viewfinder from "../../device/Viewfinder";
import { t } from "../../utils/text";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import { PHOTO_ADVICE } from "./advice";
import SettingsButton from "./SettingsButton";
import Step from "./Step";

export default function PhotoStep({ step, viewfinder, locked, onShoot }) {
  const { busy, value: photo, failure } = step;

  if (viewfinder) {
    return (
      <Step title={t("capture.photo")} step={step}>
        <Viewfinder video={viewfinder.video} />
        <View style={surfaces.buttonRow}>
          <Button small look="quiet" label={t("capture.closeCamera")} onPress={viewfinder.cancel} />
          <Button
            small
            icon="camera"
            label={t("capture.shutter")}
            disabled={!viewfinder.capture}
            onPress={viewfinder.capture}
            style={styles.grow}
          />
        </View>
      </Step>
    );
  }

  return (
    <Step title={t("capture.photo")} step={step}>
      {failure && <Notice look={photo ? "warning" : "error"} text={t(PHOTO_ADVICE[failure])} />}
      <View style={surfaces.buttonRow}>
        {photo && (
          <Picture
            uri={`data:image/jpeg;base64,${photo.base64}`}
            label={t("capture.yourPhoto")}
            style={styles.thumbnail}
          />
        )}
        <SettingsButton problem={failure} style={styles.grow} />
        <Button
          small={Boolean(photo)}
          look={photo ? "soft" : "primary"}
          icon="camera"
          label={t(photo ? "capture.retake" : "capture.takePhoto")}
          disabled={busy || locked}
          onPress={onShoot}
          style={styles.grow}
        />
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  thumbnail: { backgroundColor: palette.well, borderRadius: corners.input, height: 72, width: 72 },
});
