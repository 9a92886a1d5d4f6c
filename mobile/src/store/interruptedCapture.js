// Android may end the app while the camera is in front of it, or leave the camera stuck.
import { punchRefusal } from "@oag/rules";

import { FAILURE } from "../constants/evidence";
import { recoverPhoto, reviveCamera } from "../device/camera";
import { isFresh } from "../utils/captureMachine";
import { today } from "./attendance";
import { forget, recall, remember } from "./cache";

const NOTE = "openCamera";

/** Notes the punch's `kind` and `date`, so that its dialog can come back after a restart. */
export async function whileCameraIsOpen(punch, takePhoto) {
  await remember(NOTE, { ...punch, openedAt: Date.now() });
  let isStuck = false;
  try {
    return await takePhoto();
  } catch (error) {
    isStuck = error.failure === FAILURE.STUCK;
    throw error;
  } finally {
    await (isStuck ? reviveCamera() : forget(NOTE));
  }
}

/** The dialog to reopen, as `{kind, date, photoStep}`, if the day still takes that punch. */
export async function takeInterruptedCapture() {
  const { kind, date, openedAt } = (await recall(NOTE)) ?? {};
  forget(NOTE);
  // Also without a note, so that a photo nobody may use is deleted.
  const photo = await recoverPhoto(openedAt);
  if (!isFresh(openedAt, Date.now())) return null;

  const day = (await today.refresh()) ?? today.get();
  if (day?.date !== date || punchRefusal(kind, day.state)) return null;
  return { kind, date, photoStep: photo ? { value: photo } : { failure: FAILURE.INTERRUPTED } };
}
