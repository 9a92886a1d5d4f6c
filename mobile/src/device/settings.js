import { openSettings as openAppSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";

import { ACCESS } from "../constants/evidence";

export const SETTINGS_HINT = "capture.allowInSettings";

/** Opens the page that can mend `access`. */
export function openSettings(access) {
  const opening =
    access === ACCESS.SERVICES_OFF && Platform.OS === "android"
      ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS").catch(openAppSettings)
      : openAppSettings();
  // The dialog's own text still says what to change.
  opening.catch(() => {});
}
