import { Platform } from "react-native";

import { after, device, never, promptFor } from "./device";

export const Accuracy = { Balanced: 3, High: 4 };

export const hasServicesEnabledAsync = async () => device.locationServices;

export async function getForegroundPermissionsAsync() {
  const hiddenByServices = Platform.OS === "ios" && !device.locationServices;
  const state = hiddenByServices ? "denied" : device.permissions.location;
  const approximate = state === "approximate";
  const status = approximate ? "granted" : state;
  const detail = Platform.select({
    ios: { accuracy: approximate ? "reduced" : "full" },
    android: { accuracy: approximate ? "coarse" : "fine" },
  });
  return { status, granted: status === "granted", [Platform.OS]: detail };
}

export async function requestForegroundPermissionsAsync() {
  await promptFor("location", Platform.OS === "android");
  return getForegroundPermissionsAsync();
}

export async function enableNetworkProviderAsync() {
  if (Platform.OS !== "android" || device.networkLocation === "on") return;
  await after(device.promptMs);
  if (device.networkLocation === "declined") {
    throw Object.assign(new Error("Declined"), { code: "ERR_LOCATION_SETTINGS_UNSATISFIED" });
  }
  device.networkLocation = "on";
}

export const getCurrentPositionAsync = jest.fn(async ({ mayShowUserSettingsDialog = true }) => {
  if (mayShowUserSettingsDialog) await enableNetworkProviderAsync();
  const { outcome, afterMs, ageMs = 0, mocked, ...coords } = device.fixes.shift() ?? {};
  await (outcome === "hang" ? never() : after(afterMs));
  if (outcome === "fail") throw new Error("Current location is unavailable");
  return {
    coords: { latitude: 12.9716, longitude: 77.5946, accuracy: 12, ...coords },
    timestamp: Date.now() - ageMs,
    mocked,
  };
});

export async function reverseGeocodeAsync() {
  if (device.inBackground) throw new Error("Geocoding is not allowed in the background");
  return device.places;
}
