import { CORRECTION_STATUS, REMARK_MAX } from "@oag/rules";
import { useEffect, useRef } from "react";
import { Text } from "react-native";

import CorrectionHistory from "../components/corrections/CorrectionHistory";
import CorrectionSummary from "../components/corrections/CorrectionSummary";
import RequestChange from "../components/corrections/RequestChange";
import { useDecision } from "../components/corrections/useDecision";
import DayEvidence from "../components/days/DayEvidence";
import { useViewer } from "../components/days/useViewer";
import Field from "../components/ui/Field";
import NotLoaded from "../components/ui/NotLoaded";
import Sheet from "../components/ui/Sheet";
import SiteClockNote from "../components/ui/SiteClockNote";
import StaleNotice from "../components/ui/StaleNotice";
import TextField from "../components/ui/TextField";
import { textStyles } from "../constants/textStyles";
import { useOnline } from "../store/connection";
import { countedDay } from "../store/days";
import { useResource } from "../store/reads";
import { t } from "../utils/text";

/** Of the copies of a correction, the one with the longest history is the latest. */
const latestCopy = (opened, others) =>
  others
    .filter((copy) => copy?.id === opened.id)
    .reduce(
      (latest, copy) => (copy.history.length > latest.history.length ? copy : latest),
      opened,
    );

function buttonsOf({ choices, chosen, choose, submit, undo, busy }, disabled) {
  const buttonFor = (status) => ({
    label: t(`request.do.${status}`),
    look: status === CORRECTION_STATUS.APPROVED ? "primary" : "attention",
    disabled,
    onPress: () => choose(status),
  });
  const [main, other] = chosen
    ? [
        { ...buttonFor(chosen), look: "danger", onPress: submit },
        { label: t("common.back"), look: "soft", onPress: undo },
      ]
    : choices.map(buttonFor);
  return {
    action: main,
    secondAction: other && { ...other, disabled: busy || other.disabled },
  };
}

export default function RequestDialog({ route: { params } }) {
  const { role, isSupervisor, userIdOf } = useViewer();
  const { date, user } = params.correction;
  const read = useResource(countedDay, { date, userId: userIdOf(user) });
  const { data: day, error, fetchedAt, refresh } = read;
  const correction = latestCopy(params.correction, day?.corrections ?? []);
  const decision = useDecision(correction, role);
  const online = useOnline();
  const scroller = useRef(null);
  const { chosen } = decision;

  useEffect(() => {
    if (chosen) scroller.current.scrollTo({ y: 0 });
  }, [chosen]);

  return (
    <Sheet
      tall
      icon="document-text-outline"
      title={t("request.title")}
      closeLabel={t("common.close")}
      submission={decision.status}
      scroller={{ ref: scroller }}
      {...buttonsOf(decision, !online)}
    >
      <CorrectionSummary correction={correction} showPerson={isSupervisor} />
      {chosen && (
        <TextField
          label={t("request.remark")}
          icon="chatbox-outline"
          hint={t("request.remarkHint")}
          limit={REMARK_MAX}
          lines={2}
          autoFocus
          {...decision.field("remark")}
        />
      )}
      {day && online && <StaleNotice fetchedAt={fetchedAt} error={error} onRetry={refresh} />}
      {day && <RequestChange day={day} correction={correction} />}
      {day && <SiteClockNote {...day.checkIn} timeZone={day.timeZone} />}
      <Field label={t("correct.reason")}>
        <Text style={textStyles.body}>{correction.reason}</Text>
      </Field>
      <CorrectionHistory history={correction.history} />
      {day ? (
        <DayEvidence day={day} compare={isSupervisor} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
    </Sheet>
  );
}
