import { ERROR } from "@oag/rules";
import { create } from "zustand";

import { bearerToken, setBearer } from "../api/bearer";
import { getMe, postSignIn, postSignOut } from "../api/calls/account";
import { recoverPhoto } from "../device/camera";
import { setCrashUser } from "../device/crashReports";
import { onForeground } from "../device/foreground";
import {
  dropKeptSession,
  keepSession,
  readKeptSession,
  signOutOtherTabs,
  watchOtherTabs,
} from "../device/keptSession";
import { stopTogether } from "../utils/stopTogether";
import { withTimeout } from "../utils/withTimeout";
import { switchAccount } from "./account";
import { forgetAll, forgetFirstRelease } from "./cache";
import { defineResource } from "./reads";
import { loadOfflineCopy, trackOfflineCopy } from "./reads/offlineCopy";
import { resumeSubmissions, trackSubmissions } from "./submissions/settling";
import { deleteUnsentWork, loadUnsentWork } from "./unsentWork";

const KEYCHAIN_TIMEOUT_MS = 3000;
const UNREADABLE = Symbol("unreadable");

/**
 * `user` is null when signed out. It holds only `id` and `role` while no profile is at hand.
 * `error` is why the last session ended, or the last sign-in failed.
 */
export const useSession = create(() => ({ restoring: true, user: null, error: null }));

const profile = defineResource({ name: "profile", fetch: () => getMe(), offline: "pinned" });

// False once the keychain has been read, or someone has begun to sign in.
let mayRestore = false;

function adopt(token, userId) {
  setBearer(token, token && endSession);
  switchAccount(userId);
  setCrashUser(userId);
}

/** Unsent work waits for its writer to sign in again, unless they cannot. */
function endSession(error = null) {
  adopt(null, null);
  useSession.setState({ restoring: false, user: null, error });
  const work = error?.code === ERROR.ACCOUNT_DISABLED ? deleteUnsentWork() : null;
  // Recovering a pending photo is what deletes its file.
  return Promise.all([dropKeptSession(), forgetAll(), recoverPhoto(), work]);
}

async function beginSession({ token, userId, role }, user) {
  adopt(token, userId);
  await Promise.all([user ? profile.set(undefined, user) : loadOfflineCopy(), loadUnsentWork()]);
  if (bearerToken() !== token) return;
  useSession.setState({ restoring: false, user: profile.get() ?? { id: userId, role } });
  resumeSubmissions();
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
  if (!kept) return endSession().then(loadUnsentWork);
  if (kept.isSignedOut) {
    setBearer(kept.token);
    return signOutHere();
  }
  await beginSession(kept);
  refreshProfile();
}

/** Restores a kept session, trying again on foreground in case a locked keychain has opened. */
export function trackSession() {
  mayRestore = true;
  forgetFirstRelease();
  restoreSession();
  return stopTogether(
    onForeground(() => (mayRestore ? restoreSession() : refreshProfile())),
    watchOtherTabs(signOutHere),
    trackOfflineCopy(),
    trackSubmissions(),
  );
}

export async function refreshProfile() {
  // A failure leaves the cached profile; the screens report the connection.
  if (bearerToken() && (await profile.refresh())) useSession.setState({ user: profile.get() });
}

export const dismissSessionError = () => useSession.setState({ error: null });

/** A refusal becomes the session's `error`. `lasting` is a browser's choice. */
export async function signIn({ employeeCode, password, lasting }) {
  mayRestore = false;
  dismissSessionError();
  const { token, role, user, error } = await postSignIn({ employeeCode, password }).catch(
    (error) => ({ error }),
  );
  if (error) {
    useSession.setState({ error });
    return error.code === ERROR.ACCOUNT_DISABLED ? deleteUnsentWork() : null;
  }
  const session = { token, userId: user.id, role };
  await withTimeout(keepSession(session, lasting), KEYCHAIN_TIMEOUT_MS);
  return beginSession(session, user);
}

/** Wipes the phone at once; telling the server is best effort, so that this works offline. */
function signOutHere() {
  if (bearerToken()) postSignOut().catch(() => {});
  return Promise.all([endSession(), deleteUnsentWork()]);
}

export const signOut = () => Promise.allSettled([signOutHere(), signOutOtherTabs()]);
