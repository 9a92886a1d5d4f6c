export const FIX_TIMEOUT_MS = 15_000;
export const GOOD_ACCURACY_M = 100;
export const EVIDENCE_MAX_AGE_MS = 5 * 60_000;

export const PHOTO_LONG_EDGE = 640;
export const PHOTO_QUALITY = 0.6;

/** What the device allows, and why a piece of evidence could not be had. */
export const ACCESS = {
  GRANTED: "granted",
  UNASKED: "unasked",
  APPROXIMATE: "approximate",
  DENIED: "denied",
  STORAGE_DENIED: "storageDenied",
  SERVICES_OFF: "servicesOff",
  INSECURE_PAGE: "insecurePage",
};
export const GIVES_POSITION = [ACCESS.GRANTED, ACCESS.APPROXIMATE];
export const FIXABLE_IN_SETTINGS = [
  ACCESS.DENIED,
  ACCESS.STORAGE_DENIED,
  ACCESS.SERVICES_OFF,
  ACCESS.APPROXIMATE,
];
export const FAILURE = {
  TIMEOUT: "timeout",
  UNAVAILABLE: "unavailable",
  EXPIRED: "expired",
  /** The camera opens no more until the app is restarted. */
  STUCK: "stuck",
  /** The app ended behind the camera. */
  INTERRUPTED: "interrupted",
};
