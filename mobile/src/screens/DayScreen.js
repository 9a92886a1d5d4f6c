import { monthOf } from "@oag/rules";
import { RefreshControl, Text, View } from "react-native";

import CorrectionCard from "../components/corrections/CorrectionCard";
import DayActions from "../components/days/DayActions";
import DayEvidence from "../components/days/DayEvidence";
import DayHours from "../components/days/DayHours";
import { useViewer } from "../components/days/useViewer";
import NotLoaded from "../components/ui/NotLoaded";
import Page from "../components/ui/Page";
import Scroller from "../components/ui/Scroller";
import Section from "../components/ui/Section";
import SiteClockNote from "../components/ui/SiteClockNote";
import StaleNotice from "../components/ui/StaleNotice";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";
import { countedDay } from "../store/days";
import { useResource } from "../store/reads";
import { formatShift, formatShortDay } from "../utils/format";
import { t } from "../utils/text";

const postingOf = ({ user, shift, site, department }) =>
  [user.employeeCode, shift && t("day.shift", { times: formatShift(shift) }), site, department]
    .filter(Boolean)
    .join(" · ");

export default function DayScreen({ navigation, route }) {
  const { date, userId } = route.params;
  const { isSupervisor } = useViewer();
  const { data: day, error, fetchedAt, pull } = useResource(countedDay, { date, userId });

  return (
    <Page
      tag={isSupervisor ? day?.user.name : t("tab.attendance")}
      title={formatShortDay(date)}
      onBack={() => navigation.goBack()}
      onRefresh={pull.onRefresh}
      action={{
        label: t("month.open"),
        icon: "calendar-outline",
        onPress: () =>
          navigation.navigate("Month", { userId, month: monthOf(date) }, { pop: true }),
      }}
    >
      <Scroller testID="day-page" refreshControl={<RefreshControl {...pull} />}>
        {day ? (
          <>
            <StaleNotice fetchedAt={fetchedAt} error={error} onRetry={pull.onRefresh} />
            <View testID="day-count" style={surfaces.outlined}>
              <DayHours day={day} large />
              <Text style={textStyles.caption}>{postingOf(day)}</Text>
              <SiteClockNote {...day.checkIn} timeZone={day.timeZone} />
            </View>
            {!isSupervisor && <DayActions day={day} />}
            {day.corrections.length > 0 && (
              <Section title={t("day.corrections")}>
                {day.corrections.map((correction) => (
                  <CorrectionCard key={correction.id} correction={correction} inFull />
                ))}
              </Section>
            )}
            <DayEvidence day={day} compare={isSupervisor} />
            {/* A supervisor sees the evidence before ruling on it. */}
            {isSupervisor && <DayActions day={day} />}
          </>
        ) : (
          <NotLoaded error={error} onRetry={pull.onRefresh} />
        )}
      </Scroller>
    </Page>
  );
}
