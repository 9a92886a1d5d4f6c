import { useEffect, useEffectEvent } from "react";
import { Modal, StyleSheet } from "react-native";

import { palette } from "../../constants/palette";
import { holdBrowserBack } from "../../device/browserBack";
import { t } from "../../utils/text";
import Tappable from "./Tappable";
import TapShield from "./TapShield";

/** A menu or a question above the screen, on a scrim. It is open for as long as it is mounted. */
export default function Overlay({ label, onClose, children }) {
  const close = useEffectEvent(onClose);
  useEffect(() => holdBrowserBack(() => close()), []);

  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Tappable aria-label={t("common.close")} onPress={onClose} style={styles.scrim} />
      {children}
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim, inset: 0, position: "absolute" },
});
