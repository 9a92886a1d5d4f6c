import { monthOf, shiftDay } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";

import { textStyles } from "../../constants/textStyles";
import { countedMonth } from "../../store/days";
import { useResource } from "../../store/reads";
import { t } from "../../utils/text";
import RecentRequests from "../corrections/RecentRequests";
import LinkRow from "../ui/LinkRow";
import Section from "../ui/Section";
import DayCard from "./DayCard";

const EARLIER_DAYS = 3;

/** The operator's latest requests and days, up to `today`, and the way into their month. */
export default function RecentDays({ today }) {
  const { navigate } = useNavigation();
  const first = shiftDay(today, -EARLIER_DAYS);
  const [earlier, month] = [first, today].map(monthOf);
  const months = [
    useResource(countedMonth, { month: earlier }, { enabled: earlier !== month }),
    useResource(countedMonth, { month }),
  ].slice(earlier === month ? 1 : 0);
  const days = months
    .flatMap(({ data }) => data?.days ?? [])
    .filter(({ date, mark }) => mark && first <= date && date <= today)
    .reverse();

  return (
    <>
      <RecentRequests today={today} />
      <Section title={t("day.recent")}>
        {days.map((day) => (
          <DayCard key={day.date} day={day} onOpen={(date) => navigate("Day", { date })} />
        ))}
        {months.some(({ data, error }) => error && !data) && (
          <Text style={textStyles.secondary}>{t("load.failed")}</Text>
        )}
        <LinkRow
          icon="calendar-outline"
          label={t("month.open")}
          onPress={() => navigate("Month", { month })}
        />
      </Section>
    </>
  );
}
