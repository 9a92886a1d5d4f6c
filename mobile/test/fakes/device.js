// The state of the phone that the fakes in this folder act on. Tests set and read it.
import { AppState, I18nManager, Settings } from "react-native";

const newDevice = () => ({
  storage: new Map(),
  storageFails: false,
  keychain: new Map(),
  keychainState: "open",

  languages: ["en-US"],

  isConnected: null,
  networkListeners: new Set(),
  appStateListeners: new Set(),
  inBackground: false,
  keyboardIsOpen: false,

  locationServices: true,
  /** Android's "improve accuracy": on, or what the person answers when it is offered. */
  networkLocation: "on",
  /** Each is granted, denied, undetermined or, for location, approximate. */
  permissions: { location: "granted", camera: "granted" },
  /** What the person answers to a prompt, and how long they take. */
  promptAnswers: { location: "granted", camera: "granted" },
  promptMs: 0,
  prompts: [],
  promptIsOpen: false,

  /** Used up in turn. Each may have coords, ageMs, afterMs, mocked, or an outcome: fail or hang. */
  fixes: [],
  places: [{ streetNumber: "1", street: "Test Road", name: "1", city: "Test Town" }],

  /** Used up in turn. Each may have a size, afterMs, or an outcome: cancel, fail or hang. */
  shots: [],
  shotCount: 0,
  /** The picker's own flag, which only a launch's answer or a new process clears. */
  cameraIsOpen: false,
  cameraLauncherIsRegistered: true,
  /** Android 7 to 9 asks for storage with each launch. */
  refusesStorage: false,
  pendingCameraResult: null,
  files: new Map(),
  unreleasedImages: 0,

  reloads: 0,
  logged: [],
});

export const device = newDevice();

export function resetDevice() {
  Object.assign(device, newDevice());
  AppState.currentState = "active";
  Settings.get = (name) => (name === "AppleLanguages" ? device.languages : null);
  I18nManager.getConstants = () => ({
    isRTL: false,
    localeIdentifier: device.languages[0].replace("-", "_"),
  });
  globalThis.expo.reloadAppAsync = async () => void (device.reloads += 1);
}

export const never = () => new Promise(() => {});

export const after = (ms) => (ms ? new Promise((resolve) => setTimeout(resolve, ms)) : null);

export function setAppState(state) {
  AppState.currentState = state;
  device.inBackground = state !== "active";
  [...device.appStateListeners].forEach((listener) => listener(state));
}

/** A prompt takes the app out of the foreground, and a second one is refused meanwhile. */
export async function promptFor(permission, canAskAgain) {
  const status = device.permissions[permission];
  if (status === "granted" || (status === "denied" && !canAskAgain)) return;
  if (device.promptIsOpen) throw new Error("Another permission request is in progress");
  device.prompts.push(permission);
  device.promptIsOpen = true;
  setAppState("background");
  await after(device.promptMs);
  device.permissions[permission] = device.promptAnswers[permission];
  device.promptIsOpen = false;
  setAppState("active");
}
