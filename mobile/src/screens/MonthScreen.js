import { CORRECTION_KIND, monthOf, shiftMonth } from "@oag/rules";

import DayCard from "../components/days/DayCard";
import MonthGrid from "../components/days/MonthGrid";
import MonthTotals from "../components/days/MonthTotals";
import PeriodStepper from "../components/days/PeriodStepper";
import { useViewer } from "../components/days/useViewer";
import LinkRow from "../components/ui/LinkRow";
import List from "../components/ui/List";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import { CORRECTION_KIND_LOOK } from "../constants/dayLooks";
import { countedMonth } from "../store/days";
import { useResource } from "../store/reads";
import { formatMonth } from "../utils/format";
import { t } from "../utils/text";

const { LEAVE } = CORRECTION_KIND;

const dateOf = ({ date }) => date;

/** The days so far, and later ones only for their leave. The latest comes first. */
const listedDays = ({ days, today }) =>
  days
    .filter((day) => (day.mark && day.date <= today) || day.corrected || day.pendingCorrection)
    .reverse();

export default function MonthScreen({ navigation, route: { params = {} } }) {
  const { userId } = params;
  const { role, isSupervisor } = useViewer();
  const resource = useResource(countedMonth, { userId, month: params.month });
  const { data } = resource;
  const month = params.month ?? data?.month;

  const step = (count) => () => navigation.setParams({ month: shiftMonth(month, count) });
  const openDay = (date) => navigation.navigate("Day", { date, userId });

  function startLeave() {
    const date = monthOf(data.today) === month ? data.today : data.days[0].date;
    navigation.navigate("Correction", { date, userId, kind: LEAVE });
  }

  const header = month && (
    <>
      <PeriodStepper
        large
        title={formatMonth(month)}
        previousLabel={t("month.previous")}
        nextLabel={t("month.next")}
        onPrevious={step(-1)}
        onNext={step(1)}
      />
      {data?.locked && <Notice look="locked" text={t("month.locked")} />}
      {data && <MonthTotals month={data} />}
      {data && <MonthGrid month={data} onOpen={openDay} />}
      {data && !data.locked && (
        <LinkRow
          icon={CORRECTION_KIND_LOOK.LEAVE.icon}
          label={t(`correct.${role}.${LEAVE}`)}
          onPress={startLeave}
        />
      )}
    </>
  );

  return (
    <Page
      tag={isSupervisor ? data?.user.name : t("tab.attendance")}
      title={t("month.title")}
      onBack={() => navigation.goBack()}
      onRefresh={resource.pull.onRefresh}
    >
      <List
        testID="month-list"
        resource={resource}
        items={data ? listedDays(data) : []}
        keyOf={dateOf}
        renderItem={(day) => <DayCard day={day} onOpen={openDay} />}
        header={header}
        empty={{
          icon: "calendar-outline",
          title: t("month.empty"),
          detail: t("month.emptyDetail"),
        }}
      />
    </Page>
  );
}
