// A live camera: the image picker's browser version is a file chooser, which takes any old picture.
import { ACCESS, PHOTO_QUALITY } from "../constants/evidence";
import { uploadSize } from "../utils/photoSize";

export async function checkCameraAccess() {
  const { state } = await navigator.permissions.query({ name: "camera" });
  return state === "granted" ? ACCESS.GRANTED : ACCESS.DENIED;
}

// The browser prompts when the camera opens, in takePhoto.
export const askCameraAccess = async () =>
  window.isSecureContext ? ACCESS.GRANTED : ACCESS.INSECURE_PAGE;

function frameOf(video) {
  const size = uploadSize({ width: video.videoWidth, height: video.videoHeight });
  const canvas = Object.assign(document.createElement("canvas"), size);
  canvas.getContext("2d").drawImage(video, 0, 0, size.width, size.height);
  const [, base64] = canvas.toDataURL("image/jpeg", PHOTO_QUALITY).split(",");
  return { base64, takenAt: Date.now() };
}

const refusalOf = (error) =>
  error.name === "NotAllowedError" ? Object.assign(error, { failure: ACCESS.DENIED }) : error;

/**
 * Hands `showViewfinder` the live picture and its controls, until one of them is used. It can be
 * closed from the start, since the browser's prompt may never be answered.
 */
export function takePhoto({ showViewfinder }) {
  const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: "user" } });
  const video = Object.assign(document.createElement("video"), {
    autoplay: true,
    muted: true,
    playsInline: true,
  });
  video.style.height = "100%";

  const taking = new Promise((resolve, reject) => {
    const capture = () => resolve(frameOf(video));
    const cancel = () => resolve(null);
    video.onloadeddata = () => showViewfinder({ video, capture, cancel });
    showViewfinder({ video, capture: null, cancel });
    opening.then(
      (stream) => {
        stream.getVideoTracks()[0].onended = () => reject(new Error("The camera stopped"));
        video.srcObject = stream;
      },
      (error) => reject(refusalOf(error)),
    );
  });

  return taking.finally(() => {
    video.onloadeddata = null;
    opening.then(
      (stream) => stream.getTracks().forEach((track) => track.stop()),
      () => {},
    );
  });
}

// A browser's camera does not get stuck, and the page is never ended to make room for it.
export const reviveCamera = async () => {};
export const recoverPhoto = async () => null;
