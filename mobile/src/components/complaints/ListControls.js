import { RANGE_DEFAULT_DAYS } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { FLAG_LOOK } from "../../constants/complaintLooks";
import { space } from "../../constants/metrics";
import { tones } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import {
  chooseShortcut,
  chooseStatus,
  rangeOn,
  reachBackTo,
  resetRange,
  STATUS_FILTERS,
  useFilters,
} from "../../store/filters";
import { useInbox } from "../../store/inbox";
import { t } from "../../utils/text";
import ChoiceChips from "../ui/ChoiceChips";
import RangeControls from "./RangeControls";
import Shortcut from "./Shortcut";

const FILTER_TEXT = {
  all: "common.all",
  pending: "complaintStatus.PENDING",
  unresolved: "filter.unresolved",
  resolved: "complaintStatus.RESOLVED",
};

/** The dates, the status filters, and a row of ways to what they would hide. */
export default function ListControls({ list, today, answer, isSearch }) {
  const filters = useFilters(list);
  const { status, shortcut } = filters;
  const { unreadComplaints, overdueComplaints } = useInbox();

  const toggle = (name, count) =>
    (shortcut === name || (count > 0 && !isSearch)) && {
      label: t(`filter.${name}`, { count }),
      tone: FLAG_LOOK[name].tone,
      isOn: shortcut === name,
      onPress: () => chooseShortcut(list, shortcut === name ? undefined : name),
    };

  const shortcuts = [
    toggle("unread", unreadComplaints),
    toggle("overdue", overdueComplaints),
    answer?.olderUnresolved > 0 &&
      !shortcut &&
      !isSearch && {
        label: t("filter.older", { count: answer.olderUnresolved }),
        tone: tones.orange,
        onPress: () => reachBackTo(list, answer.olderUnresolvedAt, today),
      },
    filters.from && {
      label: t("filter.lastDays", { count: RANGE_DEFAULT_DAYS }),
      tone: tones.slate,
      onPress: () => resetRange(list),
    },
  ];

  return (
    <>
      <RangeControls list={list} range={rangeOn(today, filters)} today={today} />
      <ChoiceChips
        label={t("common.show")}
        options={STATUS_FILTERS[list].map((value) => ({ value, label: t(FILTER_TEXT[value]) }))}
        value={shortcut ? null : status}
        onChoose={(value) => chooseStatus(list, value)}
      />
      {shortcuts.some(Boolean) && (
        <View style={styles.shortcuts}>
          {shortcuts.map((props, place) => props && <Shortcut key={place} {...props} />)}
        </View>
      )}
      {shortcut && <Text style={textStyles.caption}>{t("filter.anyDate")}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
