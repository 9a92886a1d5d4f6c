import { createRequire } from "node:module";
import path from "node:path";

/** The script behind the `expo` command, as the app in `mobileFolder` would find it. */
export function expoCli(mobileFolder) {
  return createRequire(path.join(mobileFolder, "package.json")).resolve("expo/bin/cli");
}

/** An environment in which Expo stays off the network and sees only the settings given. */
export function isolatedExpoEnv(settings) {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(EXPO|OAG)_/.test(name));
  return {
    ...Object.fromEntries(inherited),
    NODE_ENV: "production",
    BABEL_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
    ...settings,
  };
}
