import { DAY_STATE, PUNCH } from "@oag/rules";
import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { DAY_STATE_LOOK, PUNCH_LOOK } from "../../constants/statusLooks";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { useOnline } from "../../store/connection";
import { formatClock, formatLocalAt, formatLongDay, formatShift } from "../../utils/format";
import { t } from "../../utils/text";
import RefusedRequest from "../corrections/RefusedRequest";
import Button from "../ui/Button";
import EnumPill from "../ui/EnumPill";
import Notice from "../ui/Notice";
import SiteClockNote from "../ui/SiteClockNote";
import MissedCheckOut from "./MissedCheckOut";
import PunchTimes from "./PunchTimes";
import TimeWorked from "./TimeWorked";
import { useIsShortWindow } from "./useIsShortWindow";

const KINDS = Object.keys(PUNCH);

const closingText = ({ date, localClosesAt }) =>
  localClosesAt.startsWith(date)
    ? t("today.closesAt", { time: formatClock(localClosesAt) })
    : t("today.closesOn", { when: formatLocalAt(localClosesAt) });

export default function TodayCard({ day, onPunch }) {
  const online = useOnline();
  const { state, shift, missedCheckOut } = day;
  const nextKind = KINDS.find((kind) => PUNCH[kind].from === state);
  const tight = useIsShortWindow();
  const buttonFirst = tight && Boolean(nextKind);
  const earlierDays = (
    <>
      <RefusedRequest today={day.date} />
      {missedCheckOut && <MissedCheckOut date={missedCheckOut} />}
    </>
  );

  return (
    <View style={[surfaces.card, tight && surfaces.tight]}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={textStyles.title}>
          {formatLongDay(day.date)}
        </Text>
        <View style={styles.facts}>
          <EnumPill prefix="dayState" value={state} looks={DAY_STATE_LOOK} />
          {shift && (
            <Text style={textStyles.secondary}>
              {t("today.shift", { times: formatShift(shift) })}
            </Text>
          )}
        </View>
      </View>

      {!buttonFirst && <PunchTimes day={day} />}
      <TimeWorked day={day} />
      {state === DAY_STATE.CLOSED && <Notice look="locked" text={t("punch.refused.CLOSED")} />}
      {!nextKind && earlierDays}

      <View style={surfaces.buttonRow}>
        {(nextKind ? [nextKind] : KINDS).map((kind) => (
          <Button
            key={kind}
            label={t(`punch.${kind}`)}
            icon={PUNCH_LOOK[kind].icon}
            look={PUNCH_LOOK[kind].button}
            disabled={!nextKind || !online}
            onPress={() => onPunch(kind)}
            style={styles.button}
          />
        ))}
      </View>
      {nextKind && !online && (
        <Text style={textStyles.secondary}>{t("today.needsConnection")}</Text>
      )}
      {nextKind && earlierDays}
      {buttonFirst && <PunchTimes day={day} />}

      {nextKind && <Text style={textStyles.caption}>{closingText(day)}</Text>}
      <SiteClockNote at={day.now} localAt={day.localNow} timeZone={day.timeZone} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  facts: { ...surfaces.titleRow, justifyContent: "flex-start" },
  button: { flexGrow: 1 },
});
