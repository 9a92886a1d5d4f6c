import { I18nManager, Platform, Settings } from "react-native";

import { keyValue } from "./keyValue";

/** The person's languages, best first, as tags such as hi_IN or ta-IN. */
export const preferredLanguages = () =>
  Platform.OS === "ios"
    ? (Settings.get("AppleLanguages") ?? [])
    : [I18nManager.getConstants().localeIdentifier ?? ""];

/** Outlives a sign-out. */
export const lastingStorage = keyValue;

// A phone's screen reader picks its voice by the script.
export function declareLanguage() {}
