import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform, ScrollView, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corners, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { PHASE } from "../../store/submissions";
import { hideToast } from "../../store/toast";
import { t } from "../../utils/text";
import SubmissionStatus from "../submissions/SubmissionStatus";
import Button from "./Button";
import Icon from "./Icon";
import KeyboardSafeView from "./KeyboardSafeView";
import OfflineNotice from "./OfflineNotice";
import Scroller from "./Scroller";
import Tappable from "./Tappable";
import { useLeaveOnSuccess } from "./useLeaveOnSuccess";

// With large text, the notes alone could push the buttons off the screen.
const NOTES_SHARE = 0.4;

// In a browser that is zoomed in this far, a fixed footer would leave room for nothing else.
const CRAMPED_WIDTH = 240;

// Leaving does not call back a request that is already on its way, so it is no "Cancel".
const isUnsettled = (submission) => [PHASE.SLOW, PHASE.UNKNOWN].includes(submission?.phase);

/**
 * A dialog screen. Given a `submission`, it shows how that is going and closes once it is saved.
 * `notes` stay in sight above the buttons. A `tall` sheet keeps still as it fills. `action` and
 * `secondAction` are Buttons' props, and `scroller` the scroll view's.
 */
export default function Sheet({
  icon,
  title,
  action,
  secondAction,
  closeLabel,
  submission,
  notes,
  tall,
  scroller,
  children,
}) {
  const { width, height } = useWindowDimensions();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const close = () => navigation.goBack();
  const held = submission?.phase === PHASE.SENDING;
  useLeaveOnSuccess(held, submission?.saved);

  useEffect(() => {
    // An earlier success must not seem to be this dialog's.
    hideToast();
    if (Platform.OS === "web") sheet.current.focus();
  }, []);

  const isCramped = width < CRAMPED_WIDTH;
  const footer = (
    <View style={[styles.footer, isCramped && styles.scrolledFooter]}>
      <ScrollView style={{ maxHeight: height * NOTES_SHARE }} contentContainerStyle={styles.notes}>
        {submission && <OfflineNotice />}
        {submission && <SubmissionStatus submission={submission} />}
        {notes}
      </ScrollView>
      <View style={surfaces.buttonRow}>
        <Button
          label={closeLabel ?? t(isUnsettled(submission) ? "common.close" : "common.cancel")}
          look="quiet"
          disabled={held}
          onPress={close}
          style={styles.cancel}
        />
        {secondAction && <Button {...secondAction} style={styles.action} />}
        {action && <Button busy={submission?.busy} {...action} style={styles.action} />}
      </View>
    </View>
  );

  return (
    <KeyboardSafeView style={styles.scrim}>
      <Tappable
        role="none"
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
        <Scroller {...scroller}>
          {children}
          {isCramped && footer}
        </Scroller>
        {!isCramped && footer}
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
  title: { flex: 1, minWidth: 0 },
  footer: {
    borderTopColor: palette.well,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  scrolledFooter: { paddingHorizontal: 0 },
  notes: { gap: space.sm },
  cancel: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 3, flexShrink: 1 },
});
