import Constants from "expo-constants";

const DEVELOPMENT_PORT = 3000;

/** The API's base URL, or null if this build has none that is safe to send a password to. */
export function serverAddress() {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!__DEV__) return /^https:\/\/./i.test(configured) ? configured : null;
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
  return configured || `http://${bundlerHost}:${DEVELOPMENT_PORT}`;
}
