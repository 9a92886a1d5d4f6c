import {
  DAY_CLOSED_NOTE,
  DAY_STATE,
  DAY_STATE_LABEL,
  dayOf,
  minutesWorked,
  PUNCH,
  punchRefusal,
} from "@oag/rules";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { space } from "../../constants/metrics";
import { DAY_STATE_LOOK, PUNCH_LOOK } from "../../constants/statusLooks";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { useOnline } from "../../store/connection";
import { formatDateTime, formatLongDay, formatMinutes, formatTime } from "../../utils/format";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import PunchTimes from "./PunchTimes";

const KINDS = Object.keys(PUNCH);

// In a shorter window the times would push the button out of sight.
const ROOMY_HEIGHT = 740;

function closingText({ date, closesAt }) {
  const sameDate = dayOf(new Date(closesAt)) === date;
  return `Closes ${sameDate ? `at ${formatTime(closesAt)}` : formatDateTime(closesAt)}`;
}

export default function TodayCard({ day, onPunch }) {
  const online = useOnline();
  const { state, checkIn, checkOut, missedCheckOut } = day;
  const nextKind = KINDS.find((kind) => !punchRefusal(kind, state));
  const buttonFirst = useWindowDimensions().height < ROOMY_HEIGHT && Boolean(nextKind);

  return (
    <View style={surfaces.card}>
      <View style={surfaces.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} style={textStyles.title}>
            {formatLongDay(day.date)}
          </Text>
          {state !== DAY_STATE.CLOSED && <Text style={textStyles.caption}>{closingText(day)}</Text>}
        </View>
        <Pill label={DAY_STATE_LABEL[state]} {...DAY_STATE_LOOK[state]} />
      </View>

      {!buttonFirst && <PunchTimes day={day} />}

      {state === DAY_STATE.NOT_STARTED && missedCheckOut && (
        <Notice
          look="warning"
          text={`${formatLongDay(missedCheckOut)} closed without a check-out. Tell your supervisor. Checking in now starts a new day.`}
        />
      )}
      {checkOut && (
        <Notice
          look="success"
          text={`Time worked: ${formatMinutes(minutesWorked(checkIn.at, checkOut.at))}`}
        />
      )}
      {state === DAY_STATE.CLOSED && <Notice look="locked" text={DAY_CLOSED_NOTE} />}

      <View style={styles.buttons}>
        {(nextKind ? [nextKind] : KINDS).map((kind) => (
          <Button
            key={kind}
            label={PUNCH[kind].label}
            icon={PUNCH_LOOK[kind].icon}
            look={PUNCH_LOOK[kind].button}
            disabled={!nextKind || !online}
            onPress={() => onPunch(kind)}
            style={styles.button}
          />
        ))}
      </View>
      {nextKind && !online && (
        <Text style={textStyles.secondary}>
          {`Connect to ${PUNCH[nextKind].label.toLowerCase()}. Nothing can be recorded offline.`}
        </Text>
      )}
      {buttonFirst && <PunchTimes day={day} />}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
