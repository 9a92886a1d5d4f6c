import { useIsFocused } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../constants/metrics";
import { PHASE, useLeftSubmissions } from "../../store/submissions";
import { t } from "../../utils/text";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import { noticeFor } from "./noticeFor";

const FAILED = [PHASE.NOT_SENT, PHASE.REFUSED];

/** Follows the submissions whose own screen was left before they were saved. */
export default function LeftSubmissions() {
  const submissions = useLeftSubmissions();
  // Every page has this, and a screen reader would hear each one.
  if (!useIsFocused() || submissions.length === 0) return null;
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.list}>
      {submissions.map(({ id, label, phase, error, dismiss }) => {
        const hasFailed = FAILED.includes(phase);
        const { look, text } = noticeFor({ phase: hasFailed ? phase : PHASE.UNKNOWN, error });
        const close = <IconButton bare label={t("common.close")} icon="close" onPress={dismiss} />;
        return (
          <Notice
            key={id}
            look={look}
            text={t(label)}
            detail={text}
            trailing={hasFailed && close}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: "35%" },
  list: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md },
});
