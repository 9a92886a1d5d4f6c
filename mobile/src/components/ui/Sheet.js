import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import { hideToast } from "../../store/toast";
import { t } from "../../utils/text";
import Button from "./Button";
import Icon from "./Icon";
import KeyboardSafeView from "./KeyboardSafeView";
import Scroller from "./Scroller";
import Tappable from "./Tappable";
import { useLeaveOnSuccess } from "./useLeaveOnSuccess";

/**
 * A dialog screen. It cannot be left while `locked`. Given a `success` message, it closes and
 * toasts that. `notes` stay in sight above the buttons. A `tall` sheet keeps still as it fills.
 */
export default function Sheet({
  icon,
  title,
  action,
  secondAction,
  notes,
  success,
  tall,
  scrollRef,
  cancelLabel = t("common.cancel"),
  locked = Boolean(action?.busy),
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const close = () => navigation.goBack();
  useLeaveOnSuccess(locked, success);

  useEffect(() => {
    // An earlier success must not seem to be this dialog's.
    hideToast();
    if (Platform.OS === "web") sheet.current.focus();
  }, []);

  return (
    <KeyboardSafeView style={styles.scrim}>
      <Tappable
        aria-hidden
        tabIndex={-1}
        onPress={close}
        style={[!tall && styles.grow, { minHeight: insets.top + space.gutter }]}
      />
      <View
        ref={sheet}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onKeyUp={({ key }) => key === "Escape" && close()}
        style={[styles.sheet, tall && styles.grow, { paddingBottom: insets.bottom + space.gutter }]}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <Icon name={icon} color={palette.navy} size={22} />
          <Text role="heading" aria-level={1} style={[textStyles.title, styles.title]}>
            {title}
          </Text>
        </View>
        <Scroller ref={scrollRef}>{children}</Scroller>
        <View style={styles.footer}>
          {notes}
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              look="quiet"
              disabled={locked}
              onPress={close}
              style={styles.cancel}
            />
            {secondAction && <Button {...secondAction} style={styles.action} />}
            {action && <Button {...action} style={styles.action} />}
          </View>
        </View>
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  grow: { flexGrow: 1 },
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    flexShrink: 1,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  handle: {
    alignSelf: "center",
    backgroundColor: palette.border,
    borderRadius: corners.round,
    height: 5,
    marginTop: space.md,
    width: 44,
  },
  header: {
    alignItems: "center",
    borderBottomColor: palette.well,
    borderBottomWidth: 1,
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  footer: {
    borderTopColor: palette.well,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cancel: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 3, flexShrink: 1 },
});
