import { reloadAppAsync } from "expo";
// expo-file-system is part of expo itself.
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { ACCESS, FAILURE, PHOTO_QUALITY } from "../constants/evidence";
import { uploadSize } from "../utils/photoSize";

const QUICKEST_CANCEL_MS = 700;
const PICTURE_FOLDERS = ["ImagePicker", "ImageManipulator"];

const accessOf = ({ granted }) => (granted ? ACCESS.GRANTED : ACCESS.DENIED);

export const checkCameraAccess = () => ImagePicker.getCameraPermissionsAsync().then(accessOf);

export const askCameraAccess = () => ImagePicker.requestCameraPermissionsAsync().then(accessOf);

function remove(fileOrFolder) {
  try {
    fileOrFolder.delete();
  } catch {
    // It is not there, or the system will clear its cache folder in time.
  }
}

// Rendering also turns the picture upright, so it is measured after that.
async function toUpload(uri) {
  const held = [];
  const hold = (nativeObject) => {
    held.push(nativeObject);
    return nativeObject;
  };
  try {
    const context = hold(ImageManipulator.manipulate(uri));
    const original = hold(await context.renderAsync());
    const resized = hold(await context.resize(uploadSize(original)).renderAsync());
    const saved = await resized.saveAsync({
      base64: true,
      compress: PHOTO_QUALITY,
      format: SaveFormat.JPEG,
    });
    remove(new File(saved.uri));
    return saved.base64;
  } finally {
    held.forEach((nativeObject) => nativeObject.release());
    remove(new File(uri));
  }
}

async function photoOf(result, takenAt) {
  const uri = result?.assets?.[0]?.uri;
  return uri ? { base64: await toUpload(uri), takenAt } : null;
}

const failing = (failure) => Object.assign(new Error("The camera did not open"), { failure });

function explain(error) {
  // The camera itself is allowed by now, but Android 7 to 9 asks for storage as well.
  if (error.code === "ERR_USER_REJECTED_PERMISSIONS") throw failing(ACCESS.STORAGE_DENIED);
  if (/unregistered ActivityResultLauncher/.test(error.message)) throw failing(FAILURE.STUCK);
  throw error;
}

/** Resolves to `{ base64, takenAt }`, or null if cancelled. A rejection may name its `failure`. */
export async function takePhoto() {
  // The camera does not say when its shutter fired, so the photo's age counts from here.
  const openedAt = Date.now();
  const result = await ImagePicker.launchCameraAsync({
    cameraType: ImagePicker.CameraType.front,
    mediaTypes: ["images"],
  }).catch(explain);
  // Once Android has lost a launch's answer, the picker "cancels" every later one at once.
  const neverOpened = result.canceled && Date.now() - openedAt < QUICKEST_CANCEL_MS;
  if (neverOpened && Platform.OS === "android") throw failing(FAILURE.STUCK);
  return photoOf(result, openedAt);
}

/** Restarts the app, which is the only cure for a stuck camera. */
export const reviveCamera = () => reloadAppAsync("The camera is stuck");

/**
 * The photo that was being taken when Android ended the app, if it was kept; otherwise null.
 * Either way no picture is left on the phone.
 */
export async function recoverPhoto(takenAt) {
  const photo = await ImagePicker.getPendingResultAsync()
    .then((result) => photoOf(result, takenAt))
    .catch(() => null);
  PICTURE_FOLDERS.forEach((name) => remove(new Directory(Paths.cache, name)));
  return photo;
}
