import Constants from "expo-constants";
import { Platform } from "react-native";

function withCrashlytics(call) {
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return;
  try {
    // Required here, since importing it throws in a build without Firebase's files.
    const firebase = require("@react-native-firebase/crashlytics");
    call(firebase, firebase.getCrashlytics());
  } catch {
    // A broken reporter must not break the app.
  }
}

export const setCrashUser = (userId) =>
  withCrashlytics((firebase, crashlytics) =>
    firebase.setUserId(crashlytics, userId ?? "").catch(() => {}),
  );

/** Sends `summary` and where `cause` was thrown. Never its message or fields: they may hold input. */
export function reportCrash(summary, cause) {
  const report = new Error(summary);
  if (typeof cause?.stack === "string") report.stack = cause.stack.replace(cause.message, "");
  withCrashlytics((firebase, crashlytics) => firebase.recordError(crashlytics, report));
}
