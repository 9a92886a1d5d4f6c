import { useEffect } from "react";
import { RefreshControl } from "react-native";

import HomePage from "../../components/account/HomePage";
import OperatorCard from "../../components/attendance/OperatorCard";
import TodayCard from "../../components/attendance/TodayCard";
import { useDayTurnover } from "../../components/attendance/useDayTurnover";
import NotLoaded from "../../components/ui/NotLoaded";
import Scroller from "../../components/ui/Scroller";
import StaleNotice from "../../components/ui/StaleNotice";
import { useRefresh } from "../../components/ui/useRefresh";
import { refreshDay, useAttendance } from "../../store/attendance";
import { takeInterruptedCapture } from "../../store/interruptedCapture";
import { refreshProfile, useSession } from "../../store/session";

export default function WorkdayScreen({ navigation }) {
  const user = useSession((state) => state.user);
  const { day, fetchedAt, error, turningOver } = useAttendance();
  const { refreshing, onRefresh: refreshDayByHand } = useRefresh(refreshDay);
  useDayTurnover({ day, error });

  useEffect(() => {
    takeInterruptedCapture().then((capture) => capture && navigation.navigate("Capture", capture));
  }, [navigation]);

  function onRefresh() {
    refreshProfile();
    refreshDayByHand();
  }

  return (
    <HomePage title="Attendance" onRefresh={onRefresh}>
      <Scroller
        testID="workday-page"
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
      >
        {day && <StaleNotice fetchedAt={fetchedAt} error={error} onRetry={onRefresh} />}
        {user?.name && <OperatorCard user={user} />}
        {day && !turningOver ? (
          <TodayCard day={day} onPunch={(kind) => navigation.navigate("Capture", { kind })} />
        ) : (
          <NotLoaded what="today's attendance" error={error} onRetry={onRefresh} />
        )}
      </Scroller>
    </HomePage>
  );
}
