// What to tell the operator about a piece of evidence, as messages.
import { message, PLACE, placeOf } from "@oag/rules";

import { ACCESS, FAILURE, GOOD_ACCURACY_M } from "../../constants/evidence";
import { SETTINGS_HINT } from "../../device/settings";
import { isPoorFix } from "../../utils/captureMachine";
import { formatDistance } from "../../utils/format";

const inSettings = (key) => message(key, { remedy: message(SETTINGS_HINT) });

export const LOCATION_ADVICE = {
  [ACCESS.DENIED]: inSettings("capture.locationDenied"),
  [ACCESS.UNASKED]: message("capture.locationUnasked"),
  [ACCESS.SERVICES_OFF]: message("capture.locationOff"),
  [ACCESS.INSECURE_PAGE]: message("capture.insecurePage"),
  [FAILURE.TIMEOUT]: message("capture.locationTimeout"),
  [FAILURE.UNAVAILABLE]: message("capture.locationFailed"),
};

export const PHOTO_ADVICE = {
  [ACCESS.DENIED]: inSettings("capture.cameraDenied"),
  [ACCESS.STORAGE_DENIED]: inSettings("capture.storageDenied"),
  [ACCESS.INSECURE_PAGE]: message("capture.insecurePage"),
  [FAILURE.UNAVAILABLE]: message("capture.cameraFailed"),
  [FAILURE.STUCK]: message("capture.cameraFailed"),
  [FAILURE.EXPIRED]: message("capture.photoExpired"),
  [FAILURE.INTERRUPTED]: message("capture.interrupted"),
};

export function doubtAbout(fix) {
  if (fix.approximate) return message("capture.approximate");
  if (!isPoorFix(fix)) return null;
  return fix.accuracyM === 0
    ? message("capture.unknownAccuracy")
    : message("capture.roughFix", { distance: formatDistance(GOOD_ACCURACY_M) });
}

export function boundaryWarning(fix, boundary) {
  const { place, distanceM } = placeOf(fix, boundary);
  if (place !== PLACE.OUTSIDE) return null;
  return message("capture.outside", { distance: formatDistance(distanceM), site: boundary.site });
}

export function stillNeeded(steps) {
  if (steps.length === 0) return null;
  return message(steps.length === 1 ? `capture.needs.${steps[0]}` : "capture.needsBoth");
}
