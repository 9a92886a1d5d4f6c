// expo-file-system is part of expo itself.
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { ACCESS, PHOTO_QUALITY } from "../constants/evidence";
import { uploadSize } from "../utils/photoSize";

const accessOf = ({ granted }) => (granted ? ACCESS.GRANTED : ACCESS.DENIED);

export const checkCameraAccess = () => ImagePicker.getCameraPermissionsAsync().then(accessOf);

export const askCameraAccess = () => ImagePicker.requestCameraPermissionsAsync().then(accessOf);

function deleteFile(uri) {
  try {
    new File(uri).delete();
  } catch {
    // The photo is in hand; the system clears its cache folder in time.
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
    deleteFile(saved.uri);
    return saved.base64;
  } finally {
    held.forEach((nativeObject) => nativeObject.release());
    deleteFile(uri);
  }
}

async function photoOf(result, takenAt) {
  const uri = result?.assets?.[0]?.uri;
  return uri ? { base64: await toUpload(uri), takenAt } : null;
}

/** Resolves to `{ base64, takenAt }`, or null if cancelled. */
export async function takePhoto() {
  // The camera does not say when its shutter fired, so the photo's age counts from here.
  const openedAt = Date.now();
  const result = await ImagePicker.launchCameraAsync({
    cameraType: ImagePicker.CameraType.front,
    mediaTypes: ["images"],
  });
  return photoOf(result, openedAt);
}

/** The photo that was being taken when Android ended the app, once; otherwise null. */
export const recoverPhoto = (takenAt) =>
  ImagePicker.getPendingResultAsync()
    .then((result) => photoOf(result, takenAt))
    .catch(() => null);
