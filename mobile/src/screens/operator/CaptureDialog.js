import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";

import { useServerNow } from "../../components/attendance/useServerNow";
import CaptureNotes from "../../components/capture/CaptureNotes";
import LocationStep from "../../components/capture/LocationStep";
import PhotoStep from "../../components/capture/PhotoStep";
import Sheet from "../../components/ui/Sheet";
import { PUNCH_LOOK } from "../../constants/statusLooks";
import { punching, slotOf, today } from "../../store/attendance";
import { createCapture } from "../../store/capture";
import { useOnline } from "../../store/connection";
import { useResource } from "../../store/reads";
import { useSubmission } from "../../store/submissions";
import { canConfirm } from "../../utils/captureMachine";
import { t } from "../../utils/text";

export default function CaptureDialog({ route }) {
  const { kind, date, photoStep } = route.params;
  const online = useOnline();
  const workday = useResource(today, undefined, { enabled: false });
  const now = useServerNow(workday);
  const submission = useSubmission(punching, slotOf({ kind, date }));
  const [capture] = useState(() => createCapture({ kind, date }, photoStep));
  const { machine, viewfinder } = useStore(capture.store);
  const locked = machine.phase !== "collecting" || submission.busy;
  const scroller = useRef(null);

  useEffect(() => capture.open(), [capture]);

  // On a small phone, advice about the location would push the camera out of sight.
  function showStepInHand() {
    const { value, failure } = machine.photo;
    if (!value || failure || viewfinder) scroller.current.scrollToEnd({ animated: false });
    else if (!machine.location.value) scroller.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Sheet
      icon={PUNCH_LOOK[kind].icon}
      title={t(`punch.${kind}`)}
      submission={submission}
      scroller={{ ref: scroller, onLayout: showStepInHand, onContentSizeChange: showStepInHand }}
      action={{
        label: t("common.confirm"),
        look: PUNCH_LOOK[kind].button,
        disabled: !online || !canConfirm(machine),
        onPress: capture.confirm,
      }}
      notes={
        machine.phase !== "refused" &&
        workday.data && <CaptureNotes kind={kind} machine={machine} day={workday.data} now={now} />
      }
    >
      <LocationStep step={machine.location} locked={locked} onRetry={capture.locate} />
      <PhotoStep
        step={machine.photo}
        viewfinder={viewfinder}
        locked={locked}
        onShoot={capture.shoot}
      />
    </Sheet>
  );
}
