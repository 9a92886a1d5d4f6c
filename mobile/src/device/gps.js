import * as Location from "expo-location";

import { ACCESS, EVIDENCE_MAX_AGE_MS, GIVES_POSITION } from "../constants/evidence";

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

async function askForPermission() {
  const access = await checkLocationAccess();
  if (access !== ACCESS.UNASKED && access !== ACCESS.DENIED) return access;
  const answer = await Location.requestForegroundPermissionsAsync();
  return answer.granted ? accessOf(answer) : ACCESS.DENIED;
}

export async function askLocationAccess() {
  const access = await askForPermission();
  // Android offers to add network location. Asked here, reading that takes no time from the fix,
  // and if it is declined GPS alone still serves.
  if (GIVES_POSITION.includes(access)) await Location.enableNetworkProviderAsync().catch(() => {});
  return access;
}

const askForPosition = () =>
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Android takes this as the oldest fix that it may reuse.
    timeInterval: 0,
    mayShowUserSettingsDialog: false,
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
