import { ROLE } from "@oag/rules";
import { RefreshControl, View } from "react-native";

import ComplaintSummary from "../components/complaints/ComplaintSummary";
import StatusHistory from "../components/complaints/StatusHistory";
import { HANDED_OVER, useComplaint } from "../components/complaints/useComplaint";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import Scroller from "../components/ui/Scroller";
import StaleNotice from "../components/ui/StaleNotice";
import { useRefresh } from "../components/ui/useRefresh";
import { surfaces } from "../constants/surfaces";
import { useSession } from "../store/session";

export default function ComplaintDetailScreen({ navigation, route }) {
  const isSupervisor = useSession((state) => state.user?.role === ROLE.SUPERVISOR);
  const { complaint, error, fetchedAt, isGone, reload } = useComplaint(route.params.complaint);
  const pull = useRefresh(reload);

  return (
    <Page
      tag="Complaint"
      title="Complaint Detail"
      onBack={() => navigation.goBack()}
      onRefresh={pull.onRefresh}
    >
      <Scroller refreshControl={<RefreshControl {...pull} />}>
        {fetchedAt && <StaleNotice fetchedAt={fetchedAt} error={error} onRetry={reload} />}
        <View style={surfaces.outlined}>
          <ComplaintSummary complaint={complaint} showOperator={isSupervisor} />
        </View>
        {isGone && isSupervisor ? (
          <Notice text={HANDED_OVER} />
        ) : (
          <View style={surfaces.outlined}>
            <StatusHistory complaint={complaint} error={error} onRetry={reload} />
          </View>
        )}
      </Scroller>
    </Page>
  );
}
