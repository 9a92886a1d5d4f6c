import * as Location from "expo-location";

import { ACCESS, EVIDENCE_MAX_AGE_MS } from "../constants/evidence";

const CACHED_FIX_AGE_MS = 30_000;

function accessOf({ granted, status, android, ios }) {
  if (!granted) return status === "undetermined" ? ACCESS.UNASKED : ACCESS.DENIED;
  const approximate = android?.accuracy === "coarse" || ios?.accuracy === "reduced";
  return approximate ? ACCESS.APPROXIMATE : ACCESS.GRANTED;
}

/** Never shows a prompt. */
export async function checkLocationAccess() {
  // First, since iOS reports switched-off services as a denial.
  if (!(await Location.hasServicesEnabledAsync())) return ACCESS.SERVICES_OFF;
  return accessOf(await Location.getForegroundPermissionsAsync());
}

export async function askLocationAccess() {
  const access = await checkLocationAccess();
  if (access !== ACCESS.UNASKED && access !== ACCESS.DENIED) return access;
  const answer = await Location.requestForegroundPermissionsAsync();
  return answer.granted ? accessOf(answer) : ACCESS.DENIED;
}

// Android takes timeInterval as the oldest fix that it may reuse.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, timeInterval: 0 };

// Android offers to add network location, and rejects if that is declined. GPS alone still serves.
const askForPosition = () =>
  Location.getCurrentPositionAsync(FRESH_AND_EXACT).catch((error) => {
    if (error.code !== "ERR_LOCATION_SETTINGS_UNSATISFIED") throw error;
    return Location.getCurrentPositionAsync({
      ...FRESH_AND_EXACT,
      mayShowUserSettingsDialog: false,
    });
  });

const ageOf = (position) => Date.now() - position.timestamp;

export async function readPosition() {
  const first = await askForPosition();
  if (ageOf(first) <= CACHED_FIX_AGE_MS) return first;
  const second = await askForPosition();
  // Timestamps that advance are live, however wrong the phone's clock makes them look.
  if (second.timestamp > first.timestamp || ageOf(second) <= EVIDENCE_MAX_AGE_MS) return second;
  throw new Error("The device has only an old position");
}
