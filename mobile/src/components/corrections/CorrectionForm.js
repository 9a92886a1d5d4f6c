import { CORRECTION_KIND, daysBetween } from "@oag/rules";
import { useEffect, useRef } from "react";
import { Text, View } from "react-native";

import { CORRECTION_KIND_LOOK } from "../../constants/dayLooks";
import { textStyles } from "../../constants/textStyles";
import { useOnline } from "../../store/connection";
import { correctionBar } from "../../utils/correctionChoices";
import { formatLongDay, formatPeriod } from "../../utils/format";
import { punchedPeriod } from "../../utils/periodEntry";
import { t } from "../../utils/text";
import PillRow from "../days/PillRow";
import { useViewer } from "../days/useViewer";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";
import SiteClockNote from "../ui/SiteClockNote";
import CountedAs from "./CountedAs";
import LeaveFields from "./LeaveFields";
import PeriodFields from "./PeriodFields";
import ReasonField from "./ReasonField";
import { useCorrectionForm } from "./useCorrectionForm";

/** An operator's request, or their supervisor's own entry, of one `kind` for `day`. */
export default function CorrectionForm({ day, kind, leavingAt }) {
  const { role, isSupervisor, userIdOf } = useViewer();
  const form = useCorrectionForm({ day, kind, leavingAt, userId: userIdOf(day.user) });
  const online = useOnline();
  const scroller = useRef(null);
  const isLeave = kind === CORRECTION_KIND.LEAVE;
  // Leave may be moved to other dates, of which this day says nothing.
  const bar = !isLeave && !form.status.saved && correctionBar(day, kind, role);
  const punched = punchedPeriod(day);

  // A message must be seen, wherever the sheet was scrolled to.
  const hasTopError = ["periods", "date", "lastDate"].some((name) => form.field(name).error);
  const hasReasonError = Boolean(form.field("reason").error);
  useEffect(() => {
    if (hasTopError) scroller.current.scrollTo({ y: 0 });
    else if (hasReasonError) scroller.current.scrollToEnd();
  }, [hasTopError, hasReasonError]);

  const result = isLeave ? (
    <Text style={textStyles.cardTitle}>
      {t("correct.dayCount", { count: daysBetween(form.values.date, form.values.lastDate) + 1 })}
    </Text>
  ) : (
    <PillRow>
      <Text style={textStyles.secondary}>{t("correct.result")}</Text>
      {form.result && <CountedAs count={form.result} />}
    </PillRow>
  );

  return (
    <Sheet
      tall
      icon={CORRECTION_KIND_LOOK[kind].icon}
      title={t(`correct.${role}.${kind}`)}
      submission={form.status}
      scroller={{ ref: scroller }}
      action={{
        label: t(isSupervisor ? "common.save" : "correct.send"),
        disabled: !online || Boolean(bar),
        onPress: form.submit,
      }}
      notes={
        <>
          <Notice look="warning" text={bar && t(bar)} />
          {form.result && <View testID="correction-result">{result}</View>}
        </>
      }
    >
      {(isSupervisor || !isLeave) && (
        <View>
          {isSupervisor && <Text style={textStyles.cardTitle}>{day.user.name}</Text>}
          {!isLeave && <Text style={textStyles.strong}>{formatLongDay(day.date)}</Text>}
          {!isLeave && (
            <Text style={textStyles.secondary}>
              {punched
                ? t("correct.recorded", { times: formatPeriod(punched) })
                : t("day.noPunches")}
            </Text>
          )}
          {!isLeave && <SiteClockNote {...day.checkIn} timeZone={day.timeZone} />}
        </View>
      )}
      {kind === CORRECTION_KIND.WORKED && <PeriodFields day={day} {...form.field("periods")} />}
      {kind === CORRECTION_KIND.NOT_WORKED && (
        <Notice look="info" text={t("correct.punchesStay")} />
      )}
      {isLeave && <LeaveFields form={form} />}
      <ReasonField kind={kind} {...form.field("reason")} />
    </Sheet>
  );
}
