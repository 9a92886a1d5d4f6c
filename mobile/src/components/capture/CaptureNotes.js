import { minutesBetween } from "@oag/rules";
import { Text } from "react-native";

import { textStyles } from "../../constants/textStyles";
import { missingSteps } from "../../utils/captureMachine";
import { formatMinutes } from "../../utils/format";
import { t } from "../../utils/text";
import Notice from "../ui/Notice";
import { boundaryWarning, stillNeeded } from "./advice";

// A day shorter than this is more likely a slip than meant.
const SHORT_DAY_MINUTES = 30;

/** What to know before confirming. None of it blocks, but for evidence that is missing. */
export default function CaptureNotes({ kind, machine, day, now }) {
  const fix = machine.location.value;
  const outside = fix && boundaryWarning(fix, day.boundary);
  const worked =
    kind === "checkOut" && day.checkIn && minutesBetween(Date.parse(day.checkIn.at), now);
  const needed = stillNeeded(missingSteps(machine));

  return (
    <>
      {Number.isInteger(worked) && worked < SHORT_DAY_MINUTES && (
        <Notice look="warning" text={t("capture.endsEarly", { duration: formatMinutes(worked) })} />
      )}
      {outside && <Notice look="warning" text={t(outside)} />}
      {needed && (
        <Text aria-live="polite" style={textStyles.secondary}>
          {t(needed)}
        </Text>
      )}
    </>
  );
}
