import { useState } from "react";

import HomePage from "../../components/account/HomePage";
import CorrectionCard from "../../components/corrections/CorrectionCard";
import MemberCard from "../../components/team/MemberCard";
import ChoiceChips from "../../components/ui/ChoiceChips";
import List from "../../components/ui/List";
import Section from "../../components/ui/Section";
import { teamRequests } from "../../store/corrections";
import { unsettledDays } from "../../store/days";
import { useResource } from "../../store/reads";
import { t } from "../../utils/text";

const HEADING = { id: "unsettled" };

/** The pending requests, and after the last of them the days that nobody has asked about. */
function withUnsettled(requests, unsettled) {
  const days = (unsettled.data?.items ?? [])
    .filter(({ day }) => !day.pendingCorrection)
    .map((member) => ({ id: `${member.user.id} ${member.day.date}`, member }));
  const { data } = requests;
  const items = data?.complete && days.length > 0 ? [...data.items, HEADING, ...days] : data?.items;
  return {
    ...requests,
    // "Nothing is waiting" needs both answers.
    data: data && (items.length > 0 || unsettled.data) ? { ...data, items } : null,
    error: requests.error ?? unsettled.error,
    pull: {
      ...requests.pull,
      onRefresh: () => Promise.all([requests.pull.onRefresh(), unsettled.refresh()]),
    },
  };
}

function renderRow(row) {
  if (row === HEADING) return <Section title={t("request.unsettled")} />;
  return row.member ? (
    <MemberCard member={row.member} />
  ) : (
    <CorrectionCard correction={row} showPerson />
  );
}

export default function RequestsScreen() {
  const [status, setStatus] = useState("pending");
  const isPending = status === "pending";
  const requests = useResource(teamRequests, { status });
  const unsettled = useResource(unsettledDays, undefined, { enabled: isPending });
  const resource = isPending ? withUnsettled(requests, unsettled) : requests;

  return (
    <HomePage title={t("tab.requests")} onRefresh={resource.pull.onRefresh}>
      <List
        testID="request-list"
        resource={resource}
        renderItem={renderRow}
        header={
          <ChoiceChips
            label={t("common.show")}
            options={[
              { value: "pending", label: t("correctionStatus.PENDING") },
              { value: "decided", label: t("request.decided") },
            ]}
            value={status}
            onChoose={setStatus}
          />
        }
        empty={{
          icon: "file-tray-outline",
          title: t(isPending ? "request.nonePending" : "request.none"),
          detail: t("request.noneDetail"),
        }}
      />
    </HomePage>
  );
}
