// A browser has no keychain. The page's content security policy guards its storage.
import { chooseArea, isLasting, keyValue } from "./keyValue";

const SESSION_KEY = "oag.session";

// Changes at each sign-out, so that a tab which was asleep at the time notices too.
const SIGN_OUT_KEY = "oag.lastSignOut";

/** Whether "Keep me signed in" starts ticked: on the home screen, the app is someone's own. */
export const keepsByDefault = () => window.matchMedia("(display-mode: standalone)").matches;

export async function readKeptSession() {
  const kept = JSON.parse(await keyValue.getItem(SESSION_KEY));
  const lastSignOut = localStorage.getItem(SIGN_OUT_KEY);
  return kept && { ...kept, isSignedOut: (kept.lastSignOut ?? null) !== lastSignOut };
}

export async function keepSession(session, lasting) {
  try {
    localStorage.removeItem(SESSION_KEY);
    chooseArea(lasting);
    const lastSignOut = localStorage.getItem(SIGN_OUT_KEY);
    await keyValue.setItem(SESSION_KEY, JSON.stringify({ ...session, lastSignOut }));
  } catch {
    // The session still lasts until the page closes.
  }
}

export const dropKeptSession = () => keyValue.removeItem(SESSION_KEY).catch(() => {});

export async function signOutOtherTabs() {
  localStorage.setItem(SIGN_OUT_KEY, String(Date.now()));
}

/** Calls `signOut` when another tab does. Returns a way to stop. */
export function watchOtherTabs(signOut) {
  function onChange({ key, newValue }) {
    if (key === SIGN_OUT_KEY) signOut();
    // Tabs that share the browser's storage must be the same person's.
    if (key === SESSION_KEY && newValue && isLasting()) window.location.reload();
  }
  window.addEventListener("storage", onChange);
  return () => window.removeEventListener("storage", onChange);
}
