export default {
  "permission.camera":
    "You take a photo when you check in or out, to show that it was you at work.",
  "permission.location":
    "Your location is recorded only when you check in or out, to show that you were at work.",

  "step.waiting": "Waiting",
  "step.done": "Done",
  "step.rough": "Not exact",
  "step.kept": "Earlier one kept",
  "step.failed": "Failed",

  "capture.location": "Location",
  "capture.finding": "Finding where you are…",
  "capture.findingAddress": "Looking up the address…",
  "capture.noAddress": "Address unavailable",
  "capture.position": "{coordinates} · accuracy {distance}",
  "capture.roughFix": "This may be off by more than {distance}. Try again outdoors, or confirm.",
  "capture.unknownAccuracy": "The accuracy is unknown. Try again outdoors, or confirm.",
  "capture.approximate":
    "Only approximate location is allowed. Allow precise location in settings, or confirm with this one.",
  "capture.locationDenied": "The app needs your location to show where you were. {remedy}",
  "capture.locationUnasked": "Choose Allow when the browser asks for your location.",
  "capture.locationOff": "Location is switched off. Switch it on in settings, then come back.",
  "capture.locationTimeout": "No location was found in time. Move outdoors or near a window.",
  "capture.locationFailed": "The location could not be read. Check that it is switched on.",
  "capture.outside":
    "You are {distance} from {site}. You can still confirm, and your supervisor will see this.",

  "capture.photo": "Photo",
  "capture.takePhoto": "Take photo",
  "capture.retake": "Retake",
  "capture.shutter": "Capture",
  "capture.closeCamera": "Close camera",
  "capture.liveCamera": "Live camera",
  "capture.yourPhoto": "Your photo",
  "capture.cameraDenied": "The app needs the camera to show that you were there. {remedy}",
  "capture.storageDenied": "On this phone the camera also needs the storage permission. {remedy}",
  "capture.cameraFailed": "The camera did not work. Close other apps that use it and try again.",
  "capture.photoExpired": "The photo is more than five minutes old. Take a new one.",
  "capture.interrupted": "The app had to restart, and nothing was sent. Take the photo again.",

  "capture.allowInSettings": "Allow it in settings, then come back.",
  "capture.allowInBrowser": "Allow it in this site's settings, beside the address bar.",
  "capture.insecurePage":
    "This page is not secure, so the browser blocks this. Open the app at its https:// address.",
  "capture.openSettings": "Open settings",

  "capture.needsBoth": "Still needed: location and photo",
  "capture.needs.location": "Still needed: location",
  "capture.needs.photo": "Still needed: photo",
  "capture.endsEarly":
    "You have only just checked in. Checking out now ends your day at {duration}.",

  "capture.saved.checkIn": "Checked in at {time}",
  "capture.saved.checkOut": "Checked out at {time}",
  "capture.recorded": "Recorded",
  "capture.alreadyRecorded": "Already recorded at {time}",
};
