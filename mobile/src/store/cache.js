// What the server last said, for use offline. Storage may fail at any time; the app goes on.
import { keyValue } from "../device/keyValue";
import { withTimeout } from "../utils/withTimeout";

export const CACHE = {
  PROFILE: "oag.profile",
  DAY: "oag.day",
  LISTS: "oag.lists",
  OPEN_CAMERA: "oag.openCamera",
};

const STORAGE_TIMEOUT_MS = 2000;

// Each entry names its owner, so a failed wipe still shows nobody another's records.
let owner = null;

export function setCacheOwner(userId) {
  owner = userId;
}

const attempt = (operation) =>
  withTimeout(
    operation.catch(() => null),
    STORAGE_TIMEOUT_MS,
    null,
  );

export const remember = (key, value) =>
  attempt(keyValue.setItem(key, JSON.stringify({ owner, value })));

export async function recall(key) {
  const entry = await attempt(keyValue.getItem(key).then(JSON.parse));
  return entry?.owner === owner ? entry.value : null;
}

export const forget = (key) => attempt(keyValue.removeItem(key));

export const forgetAll = () => attempt(keyValue.multiRemove(Object.values(CACHE)));
