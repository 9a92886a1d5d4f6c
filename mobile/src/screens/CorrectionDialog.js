import { CORRECTION_KIND } from "@oag/rules";

import CorrectionForm from "../components/corrections/CorrectionForm";
import { useViewer } from "../components/days/useViewer";
import NotLoaded from "../components/ui/NotLoaded";
import Sheet from "../components/ui/Sheet";
import { CORRECTION_KIND_LOOK } from "../constants/dayLooks";
import { countedDay } from "../store/days";
import { useResource } from "../store/reads";
import { t } from "../utils/text";

export default function CorrectionDialog({ route }) {
  const { date, userId, kind = CORRECTION_KIND.WORKED, leavingAt } = route.params;
  const { role } = useViewer();
  const { data: day, error, refresh } = useResource(countedDay, { date, userId });

  if (day) return <CorrectionForm day={day} kind={kind} leavingAt={leavingAt} />;
  return (
    <Sheet tall icon={CORRECTION_KIND_LOOK[kind].icon} title={t(`correct.${role}.${kind}`)}>
      <NotLoaded error={error} onRetry={refresh} />
    </Sheet>
  );
}
