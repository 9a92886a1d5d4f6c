const fs = require("node:fs");
const path = require("node:path");

const FIREBASE_PACKAGES = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

function ifPresent(file) {
  return fs.existsSync(path.join(__dirname, "..", file)) ? file : undefined;
}

/** Each platform's Firebase file, if its owner has added one. It alone turns crash reports on. */
const firebaseFiles = {
  android: ifPresent("./google-services.json"),
  ios: ifPresent("./GoogleService-Info.plist"),
};

module.exports = { FIREBASE_PACKAGES, firebaseFiles };
