import { Platform } from "react-native";

import { after, device, never, promptFor, setAppState } from "./device";

const CANCELLED = { canceled: true, assets: null };

export const CameraType = { front: "front", back: "back" };

/** As the real picker may, it reports a size of 0. */
export function cameraResult(picture) {
  const name = `shot${++device.shotCount}`;
  const uri = `file:///cache/ImagePicker/${name}.jpeg`;
  device.files.set(uri, { name, width: 3000, height: 4000, ...picture });
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

export const getCameraPermissionsAsync = async () => ({
  granted: device.permissions.camera === "granted",
});

export async function requestCameraPermissionsAsync() {
  await promptFor("camera", Platform.OS === "android");
  return getCameraPermissionsAsync();
}

export const launchCameraAsync = jest.fn(async () => {
  if (device.refusesStorage) {
    const error = new Error("User rejected permissions");
    throw Object.assign(error, { code: "ERR_USER_REJECTED_PERMISSIONS" });
  }
  if (device.cameraIsOpen) return CANCELLED;
  if (!device.cameraLauncherIsRegistered) {
    throw new Error("Attempting to launch an unregistered ActivityResultLauncher with contract");
  }
  const { outcome, afterMs, ...picture } = device.shots.shift() ?? {};
  if (outcome === "fail") throw new Error("Failed to resolve activity");
  device.cameraIsOpen = true;
  setAppState("background");
  await (outcome === "hang" ? never() : after(afterMs));
  device.cameraIsOpen = false;
  setAppState("active");
  return outcome === "cancel" ? CANCELLED : cameraResult(picture);
});

export async function getPendingResultAsync() {
  const result = device.pendingCameraResult;
  device.pendingCameraResult = null;
  return result;
}
