// Android, short of memory, may end the app while the camera is in front of it.
import { recoverPhoto } from "../device/camera";
import { isFresh } from "../utils/captureMachine";
import { CACHE, forget, recall, remember } from "./cache";

export async function whileCameraIsOpen(kind, takePhoto) {
  await remember(CACHE.OPEN_CAMERA, { kind, openedAt: Date.now() });
  return takePhoto().finally(() => forget(CACHE.OPEN_CAMERA));
}

/** The `kind` of punch that this person was making, and its `photo` if one survived; or null. */
export async function takeInterruptedCapture() {
  const note = await recall(CACHE.OPEN_CAMERA);
  forget(CACHE.OPEN_CAMERA);
  // Also without a note, so that a photo nobody may use is deleted.
  const photo = await recoverPhoto(note?.openedAt);
  return note && isFresh(note.openedAt, Date.now()) ? { kind: note.kind, photo } : null;
}
