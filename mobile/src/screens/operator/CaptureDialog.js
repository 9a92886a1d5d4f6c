import { PUNCH } from "@oag/rules";
import { useEffect, useRef, useState } from "react";
import { Text } from "react-native";
import { useStore } from "zustand";

import { missingLine } from "../../components/capture/advice";
import LocationStep from "../../components/capture/LocationStep";
import PhotoStep from "../../components/capture/PhotoStep";
import Notice from "../../components/ui/Notice";
import OfflineNotice from "../../components/ui/OfflineNotice";
import Sheet from "../../components/ui/Sheet";
import { PUNCH_LOOK } from "../../constants/statusLooks";
import { textStyles } from "../../constants/textStyles";
import { createCapture } from "../../store/capture";
import { useOnline } from "../../store/connection";
import { canConfirm, missingSteps } from "../../utils/captureMachine";

export default function CaptureDialog({ route }) {
  const { kind, photo } = route.params;
  const online = useOnline();
  const [capture] = useState(() => createCapture(kind, photo));
  const { machine, viewfinder } = useStore(capture.store);
  const { phase, message } = machine;
  const locked = phase !== "collecting";
  const missing = missingLine(missingSteps(machine));
  const scroller = useRef(null);

  useEffect(() => capture.open(), [capture]);

  useEffect(() => {
    if (viewfinder) scroller.current.scrollToEnd({ animated: false });
  }, [viewfinder]);

  return (
    <Sheet
      icon={PUNCH_LOOK[kind].icon}
      title={PUNCH[kind].label}
      scrollRef={scroller}
      success={phase === "saved" && message}
      action={{
        label: "Confirm",
        look: PUNCH_LOOK[kind].button,
        busy: phase === "sending",
        disabled: !online || !canConfirm(machine),
        onPress: capture.confirm,
      }}
      notes={
        <>
          <OfflineNotice action="confirm" />
          {online && phase !== "saved" && <Notice text={message} />}
          {missing && (
            <Text aria-live="polite" style={textStyles.secondary}>
              {missing}
            </Text>
          )}
        </>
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
