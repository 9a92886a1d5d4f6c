import { useEffect } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corners, space } from "../../constants/metrics";
import { palette, tones } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { hideToast, useToast } from "../../store/toast";
import { t, useLanguage } from "../../utils/text";
import Icon from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

const SHOWN_MS = 4000;
const ABOVE_TAB_BAR = 88;

export default function ToastHost() {
  useLanguage();
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  const text = toast && t(toast.message);
  useAnnouncement(text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <View style={styles.toast}>
          <Icon name="checkmark-circle" color={palette.onNavy} />
          <Text style={[textStyles.strong, styles.text]}>{text}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { left: space.gutter, pointerEvents: "none", position: "absolute", right: space.gutter },
  toast: {
    ...surfaces.softShadow,
    alignItems: "center",
    backgroundColor: tones.green.color,
    borderRadius: corners.input,
    flexDirection: "row",
    gap: space.sm,
    padding: space.gutter,
  },
  text: { color: palette.onNavy, flex: 1, minWidth: 0 },
});
