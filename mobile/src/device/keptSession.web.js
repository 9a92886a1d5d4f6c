// A browser has no keychain. The page's content security policy guards its storage.
import { stopTogether } from "../utils/stopTogether";
import { onForeground } from "./foreground";
import {
  chooseArea,
  emptyBothAreas,
  isLasting,
  keyValue,
  LASTING_KEY,
  SESSION_KEY,
} from "./keyValue";

// Changes at each sign-out, so that a tab which was asleep at the time notices too.
const SIGN_OUT_KEY = "oag.lastSignOut";

// Its value when this page's session began; undefined without a session.
let signOutSeen;

const wasSignedOut = () =>
  signOutSeen !== undefined && signOutSeen !== localStorage.getItem(SIGN_OUT_KEY);

/** Whether "Keep me signed in" starts ticked: on the home screen, the app is someone's own. */
export const keepsByDefault = () => window.matchMedia("(display-mode: standalone)").matches;

export async function readKeptSession() {
  const kept = JSON.parse(await keyValue.getItem(SESSION_KEY));
  if (!kept) return null;
  signOutSeen = kept.signOutSeen ?? null;
  return { ...kept, isSignedOut: wasSignedOut() };
}

export async function keepSession(session, lasting) {
  try {
    chooseArea(lasting);
    signOutSeen = localStorage.getItem(SIGN_OUT_KEY);
    await keyValue.setItem(SESSION_KEY, JSON.stringify({ ...session, signOutSeen }));
  } catch {
    // The session still lasts until the page closes.
  }
}

export function dropKeptSession() {
  signOutSeen = undefined;
  return keyValue.removeItem(SESSION_KEY).catch(() => {});
}

export async function signOutOtherTabs() {
  emptyBothAreas();
  localStorage.setItem(SIGN_OUT_KEY, String(Date.now()));
}

/** Calls `signOut` when another tab has signed out. Returns a way to stop. */
export function watchOtherTabs(signOut) {
  function onChange({ key, newValue }) {
    if (key === SIGN_OUT_KEY) signOut();
    // Tabs that share the browser's storage must all be one person's.
    const hasSignedIn = key === SESSION_KEY ? newValue : key === LASTING_KEY;
    if (hasSignedIn && isLasting()) window.location.reload();
  }
  window.addEventListener("storage", onChange);
  return stopTogether(
    () => window.removeEventListener("storage", onChange),
    onForeground(() => wasSignedOut() && signOut()),
  );
}
