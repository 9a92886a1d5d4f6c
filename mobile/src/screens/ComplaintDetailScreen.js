import { isResolved } from "@oag/rules";
import { useRef, useState } from "react";
import { RefreshControl, View } from "react-native";

import ComplaintSummary from "../components/complaints/ComplaintSummary";
import DisputedDay from "../components/complaints/DisputedDay";
import MissingComplaint from "../components/complaints/MissingComplaint";
import NextSteps from "../components/complaints/NextSteps";
import Timeline from "../components/complaints/Timeline";
import UnsentWords from "../components/complaints/UnsentWords";
import { useComplaint } from "../components/complaints/useComplaint";
import Page from "../components/ui/Page";
import Scroller from "../components/ui/Scroller";
import StaleNotice from "../components/ui/StaleNotice";
import { surfaces } from "../constants/surfaces";
import { operatorText } from "../utils/complaintText";
import { hasWholeTimeline } from "../utils/complaintTimeline";
import { t } from "../utils/text";

export default function ComplaintDetailScreen({ navigation, route }) {
  const reading = useComplaint(route.params.id, { showsAll: true });
  const { id, complaint, today, forSupervisor, fetchedAt, error, onRetry, pull } = reading;
  const scroller = useRef(null);
  const [opened] = useState(complaint);
  // The news is at the end of the timeline, which may be out of sight.
  const hasNews = opened?.unread || complaint?.updatedAt > opened?.updatedAt;
  const otherSide = () =>
    forSupervisor ? operatorText(complaint) : t("detail.with", { name: complaint.supervisorName });

  return (
    <Page
      tag={t("detail.tag")}
      title={t("detail.title")}
      onBack={() => navigation.goBack()}
      onRefresh={pull.onRefresh}
    >
      <Scroller
        ref={scroller}
        refreshControl={<RefreshControl {...pull} />}
        onContentSizeChange={() => hasNews && scroller.current?.scrollToEnd()}
      >
        {complaint ? (
          <>
            {hasWholeTimeline(complaint) && (
              <StaleNotice fetchedAt={fetchedAt} error={error} onRetry={onRetry} />
            )}
            <View style={surfaces.outlined}>
              <ComplaintSummary complaint={complaint} today={today} person={otherSide()} />
            </View>
            <DisputedDay {...reading} />
            <View style={surfaces.outlined}>
              <Timeline {...reading} />
            </View>
            {isResolved(complaint.status) && <UnsentWords id={id} />}
          </>
        ) : (
          <MissingComplaint {...reading} />
        )}
      </Scroller>
      {complaint && !forSupervisor && <NextSteps complaint={complaint} />}
    </Page>
  );
}
