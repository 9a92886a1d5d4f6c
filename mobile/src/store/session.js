import { create } from "zustand";

import { bearerToken, setBearer } from "../api/bearer";
import { getMe, postSignIn, postSignOut } from "../api/calls";
import { recoverPhoto } from "../device/camera";
import { setCrashUser } from "../device/crashReports";
import { onForeground } from "../device/foreground";
import { dropKeptSession, keepSession, readKeptSession } from "../device/keptSession";
import { withTimeout } from "../utils/withTimeout";
import { loadCachedDay, resetAttendance } from "./attendance";
import { CACHE, forgetAll, recall, remember, setCacheOwner } from "./cache";
import { loadCachedLists, resetComplaintLists } from "./complaintLists";
import { resetFilters } from "./filters";
import { resetRemarkDrafts } from "./statusChange";
import { hideToast } from "./toast";

const KEYCHAIN_TIMEOUT_MS = 3000;
const UNREADABLE = Symbol("unreadable");

/**
 * `user` is null when signed out. It holds only `id` and `role` while no profile is at hand.
 * `notice` says why the last session ended.
 */
export const useSession = create(() => ({ restoring: true, user: null, notice: null }));

// False once the keychain has been read, or someone has begun to sign in.
let mayRestore = false;

function adopt(token, userId) {
  setBearer(token, (error) => endSession(error.message));
  setCacheOwner(userId);
  setCrashUser(userId);
}

function endSession(notice = null) {
  setBearer(null);
  setCacheOwner(null);
  setCrashUser(null);
  useSession.setState({ restoring: false, user: null, notice });
  resetAttendance();
  resetComplaintLists();
  resetFilters();
  resetRemarkDrafts();
  hideToast();
  // Recovering a pending photo is what deletes its file.
  return Promise.all([dropKeptSession(), forgetAll(), recoverPhoto()]);
}

function showProfile(user) {
  useSession.setState({ user, notice: null });
  remember(CACHE.PROFILE, user);
}

// Never waits for the network.
async function restoreSession() {
  const kept = await withTimeout(
    readKeptSession().catch(() => UNREADABLE),
    KEYCHAIN_TIMEOUT_MS,
    UNREADABLE,
  );
  if (!mayRestore) return;
  if (kept === UNREADABLE) return useSession.setState({ restoring: false });
  mayRestore = false;
  if (!kept) return endSession();

  adopt(kept.token, kept.userId);
  const [profile] = await Promise.all([recall(CACHE.PROFILE), loadCachedDay(), loadCachedLists()]);
  if (bearerToken() !== kept.token) return;
  useSession.setState({ restoring: false, user: profile ?? { id: kept.userId, role: kept.role } });
  refreshProfile();
}

/** Restores a kept session, trying again on foreground in case a locked keychain has opened. */
export function trackSession() {
  mayRestore = true;
  restoreSession();
  return onForeground(() => (mayRestore ? restoreSession() : refreshProfile()));
}

export async function refreshProfile() {
  // A failure leaves the cached profile; the screens report the connection.
  if (bearerToken()) await getMe().then(showProfile, () => {});
}

export async function signIn(credentials) {
  mayRestore = false;
  useSession.setState({ notice: null });
  const { token, role, user } = await postSignIn(credentials);
  await withTimeout(keepSession({ token, userId: user.id, role }), KEYCHAIN_TIMEOUT_MS);
  adopt(token, user.id);
  showProfile(user);
}

/** Wipes the phone at once; telling the server is best effort, so that this works offline. */
export function signOut() {
  postSignOut().catch(() => {});
  return endSession();
}
