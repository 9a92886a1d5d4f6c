// Stands in for src/device/resolveAddress.js.
import { device, never } from "../fakes/device";

export const FIXED_ADDRESS = "1 Test Road, Test Town";

/** `outcome` is null for the fixed address, or "throw" or "hang". */
export const geocoder = { outcome: null };

export async function resolveAddress() {
  // As on Android, there is no geocoding in the background.
  if (geocoder.outcome === "throw" || device.inBackground) throw new Error("No geocoder");
  return geocoder.outcome === "hang" ? never() : FIXED_ADDRESS;
}
