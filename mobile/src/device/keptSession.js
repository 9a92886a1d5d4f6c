import { keychain } from "./keychain";
import { keyValue } from "./keyValue";

const SESSION_KEY = "oag.session";

// The iOS keychain outlives an uninstall, and a delete can fail. A token counts only beside this.
const MARKER_KEY = "oag.signedIn";

/** Resolves to `{ token, userId, role }` or null; rejects while the keychain cannot be read. */
export async function readKeptSession() {
  const [kept, marker] = await Promise.all([
    keychain.getItem(SESSION_KEY),
    keyValue.getItem(MARKER_KEY).catch(() => "unreadable"),
  ]);
  if (!kept) return null;
  if (marker) return JSON.parse(kept);
  await dropKeptSession();
  return null;
}

/** If this fails, the session still lasts until the app closes. */
export async function keepSession(session) {
  try {
    await keychain.setItem(SESSION_KEY, JSON.stringify(session));
    await keyValue.setItem(MARKER_KEY, "yes");
  } catch {
    await dropKeptSession();
  }
}

export const dropKeptSession = () =>
  Promise.allSettled([keychain.removeItem(SESSION_KEY), keyValue.removeItem(MARKER_KEY)]);

/** Null, since a phone always keeps the session and offers no choice. */
export const keepsByDefault = () => null;

// Only a browser has other tabs.
export async function signOutOtherTabs() {}

export const watchOtherTabs = () => () => {};
