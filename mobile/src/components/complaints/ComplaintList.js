import { ignoresDates } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { complaintList, listParams, useServerDate } from "../../store/complaintLists";
import { isOnline } from "../../store/connection";
import { LIST, useFilters } from "../../store/filters";
import { refreshInbox } from "../../store/inbox";
import { useResource } from "../../store/reads";
import { t } from "../../utils/text";
import HomePage from "../account/HomePage";
import List from "../ui/List";
import ComplaintCard from "./ComplaintCard";
import ListControls from "./ListControls";

/** Either role's page of complaints. `above` stays in sight, and `lead` scrolls with the list. */
export default function ComplaintList({ list, search = "", above, lead, ...page }) {
  const { navigate } = useNavigation();
  const { today, heardAt } = useServerDate();
  const filters = useFilters(list);
  const params = listParams(filters, search);
  const { data, fetchedAt, pull, ...resource } = useResource(complaintList, params);
  const [refreshes, setRefreshes] = useState(0);
  const forSupervisor = list === LIST.DASHBOARD;

  // An operator has just filed what arrives on top. A supervisor keeps their place until they ask.
  const topKey = JSON.stringify([params, refreshes, forSupervisor || data?.items[0]?.id]);

  // The counts above the list are kept as fresh as the list.
  useEffect(() => {
    if (isOnline()) refreshInbox();
  }, [filters, refreshes]);

  function onRefresh() {
    setRefreshes(refreshes + 1);
    return pull.onRefresh();
  }

  return (
    <HomePage onRefresh={onRefresh} {...page}>
      {above}
      <List
        testID="complaint-list"
        resource={{
          ...resource,
          data,
          fetchedAt: fetchedAt ?? heardAt,
          pull: { ...pull, onRefresh },
        }}
        topKey={topKey}
        header={
          <>
            {lead}
            <ListControls list={list} today={today} answer={data} isSearch={Boolean(params.q)} />
          </>
        }
        empty={{
          icon: params.q ? "search-outline" : "file-tray-outline",
          title: t(
            params.q || ignoresDates(params.status) ? "filter.noneFound" : "filter.noneInPeriod",
          ),
          detail: t("filter.tryOthers"),
        }}
        renderItem={(complaint) => (
          <ComplaintCard
            complaint={complaint}
            today={today}
            forSupervisor={forSupervisor}
            onOpen={navigate}
          />
        )}
      />
    </HomePage>
  );
}
