// What to tell the operator about each piece of evidence that could not be had.
import { ACCESS, FAILURE, GOOD_ACCURACY_M } from "../../constants/evidence";
import { SETTINGS_HINT } from "../../device/settings";
import { isPoorFix } from "../../utils/captureMachine";

const insecurePage = (what) =>
  `This page is not secure, so the browser will not share the ${what}. Open the app at its https:// address.`;

export const LOCATION_ADVICE = {
  [ACCESS.DENIED]: `Your location shows where you were at this time, so the app needs it. ${SETTINGS_HINT}`,
  [ACCESS.SERVICES_OFF]:
    "Location is switched off on this phone. Switch it on in settings, then come back.",
  [ACCESS.APPROXIMATE]:
    "Only approximate location is allowed. Switch on precise location in settings, or confirm with this one.",
  [ACCESS.INSECURE_PAGE]: insecurePage("location"),
  [FAILURE.TIMEOUT]: "No location was found in time. Move outdoors or near a window and try again.",
  [FAILURE.UNAVAILABLE]:
    "The location could not be read. Check that it is switched on and try again.",
};

export const PHOTO_ADVICE = {
  [ACCESS.DENIED]: `Your photo shows that you were there, so the app needs the camera. ${SETTINGS_HINT}`,
  [ACCESS.INSECURE_PAGE]: insecurePage("camera"),
  [FAILURE.UNAVAILABLE]: "The camera did not work. Close other apps that use it and try again.",
  [FAILURE.EXPIRED]: "The photo is more than five minutes old. Take a new one.",
};

export function accuracyWarning(fix) {
  if (!isPoorFix(fix)) return null;
  const doubt =
    fix.accuracyM === 0
      ? "The accuracy of this location is unknown."
      : `This location may be off by more than ${GOOD_ACCURACY_M}\u00A0m.`;
  return `${doubt} Try again outdoors, or confirm with this one.`;
}

export const missingLine = (steps) =>
  steps.length > 0 ? `Still needed: ${steps.join(" and ")}` : null;
