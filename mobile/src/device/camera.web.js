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

/** Hands `showViewfinder` the live picture and its controls, until one of them is used. */
export async function takePhoto({ showViewfinder }) {
  const stream = await navigator.mediaDevices
    .getUserMedia({ video: { facingMode: "user" } })
    .catch((error) => {
      throw error.name === "NotAllowedError"
        ? Object.assign(error, { access: ACCESS.DENIED })
        : error;
    });
  const video = Object.assign(document.createElement("video"), {
    autoplay: true,
    muted: true,
    playsInline: true,
    srcObject: stream,
  });
  video.style.height = "100%";
  try {
    return await new Promise((resolve, reject) => {
      const capture = () => resolve(frameOf(video));
      const cancel = () => resolve(null);
      stream.getVideoTracks()[0].onended = () => reject(new Error("The camera stopped"));
      video.onloadeddata = () => showViewfinder({ video, capture, cancel });
      showViewfinder({ video, capture: null, cancel });
    });
  } finally {
    video.onloadeddata = null;
    stream.getTracks().forEach((track) => track.stop());
  }
}

// A browser never ends the page to make room for the camera.
export const recoverPhoto = async () => null;
