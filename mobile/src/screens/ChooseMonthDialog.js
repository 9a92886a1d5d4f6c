import { monthOf, rangeOfMonth, shiftMonth } from "@oag/rules";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import PeriodStepper from "../components/days/PeriodStepper";
import Button from "../components/ui/Button";
import Sheet from "../components/ui/Sheet";
import { space } from "../constants/metrics";
import { useServerDate } from "../store/complaintLists";
import { chooseRange, rangeOn, useFilters } from "../store/filters";
import { formatMonthName } from "../utils/format";
import { t } from "../utils/text";

const monthsOf = (year) =>
  Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));

const yearOf = (day) => Number(day.slice(0, 4));

/** Sets both dates of a list at once, so that no range in between is refused. */
export default function ChooseMonthDialog({ navigation, route }) {
  const { list } = route.params;
  const { today } = useServerDate();
  const [year, setYear] = useState(yearOf(rangeOn(today, useFilters(list)).to));

  function choose(month) {
    chooseRange(list, rangeOfMonth(month), today);
    navigation.goBack();
  }

  return (
    <Sheet icon="calendar-number-outline" title={t("filter.chooseMonth")}>
      <PeriodStepper
        title={String(year)}
        previousLabel={t("filter.previousYear")}
        nextLabel={t("filter.nextYear")}
        onPrevious={() => setYear(year - 1)}
        onNext={year < yearOf(today) ? () => setYear(year + 1) : null}
      />
      <View style={styles.months}>
        {monthsOf(year).map((month) => (
          <Button
            key={month}
            small
            look="soft"
            label={formatMonthName(month)}
            disabled={month > monthOf(today)}
            onPress={() => choose(month)}
            style={[styles.month, month > monthOf(today) && styles.toCome]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  month: { flexBasis: "30%", flexGrow: 1 },
  toCome: { opacity: 0.35 },
});
