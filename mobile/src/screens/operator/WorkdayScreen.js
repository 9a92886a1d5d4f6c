import { HOUR_MS } from "@oag/rules";
import { useDeferredValue, useEffect, useState } from "react";
import { RefreshControl } from "react-native";

import HomePage from "../../components/account/HomePage";
import TemporaryPasswordLink from "../../components/account/TemporaryPasswordLink";
import OperatorCard from "../../components/attendance/OperatorCard";
import TodayCard from "../../components/attendance/TodayCard";
import { useDayTurnover } from "../../components/attendance/useDayTurnover";
import { serverNow } from "../../components/attendance/useServerNow";
import RecentDays from "../../components/days/RecentDays";
import NotLoaded from "../../components/ui/NotLoaded";
import Scroller from "../../components/ui/Scroller";
import StaleNotice from "../../components/ui/StaleNotice";
import { today } from "../../store/attendance";
import { takeInterruptedCapture } from "../../store/interruptedCapture";
import { markStale, TOPIC, useResource } from "../../store/reads";
import { refreshProfile, useSession } from "../../store/session";
import { t } from "../../utils/text";

// For this long after a check-in that got no check-out, the person may only now be leaving.
const MAY_BE_LEAVING_MS = 20 * HOUR_MS;

export default function WorkdayScreen({ navigation }) {
  const user = useSession((state) => state.user);
  const workday = useResource(today);
  const { data: day, fetchedAt, error } = workday;
  const turningOver = useDayTurnover(workday);
  // The recent days are drawn after the first frame, which shows today sooner.
  const drawnDate = useDeferredValue(day?.date, null);
  const [pulled, setPulled] = useState(false);

  useEffect(() => {
    takeInterruptedCapture().then((capture) => {
      if (capture && navigation.isFocused()) navigation.navigate("Capture", capture);
    });
  }, [navigation]);

  async function onRefresh() {
    setPulled(true);
    refreshProfile();
    await markStale(TOPIC.DAYS, TOPIC.CORRECTIONS);
    setPulled(false);
  }

  function startPunch(kind) {
    const { date, missedCheckOut, missedCheckIn } = day;
    const sinceMissed = serverNow(workday) - Date.parse(missedCheckIn?.at);
    if (kind === "checkIn" && sinceMissed <= MAY_BE_LEAVING_MS) {
      navigation.navigate("StartingOrLeaving", { date, missedCheckOut, missedCheckIn });
    } else {
      navigation.navigate("Capture", { kind, date });
    }
  }

  return (
    <HomePage title={t("tab.attendance")} onRefresh={onRefresh}>
      <Scroller
        testID="workday-page"
        refreshControl={<RefreshControl refreshing={pulled} onRefresh={onRefresh} />}
      >
        {day && <StaleNotice fetchedAt={fetchedAt} error={error} onRetry={onRefresh} />}
        <TemporaryPasswordLink />
        {user?.name && <OperatorCard user={user} />}
        {day && !turningOver ? (
          <TodayCard day={day} onPunch={startPunch} />
        ) : (
          <NotLoaded error={error} onRetry={onRefresh} />
        )}
        {drawnDate && <RecentDays today={drawnDate} />}
      </Scroller>
    </HomePage>
  );
}
