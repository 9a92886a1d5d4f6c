// Punch photos are held in memory alone, and end with the account.
import { ERROR } from "@oag/rules";
import { useCallback, useEffect } from "react";

import { getPhoto } from "../api/calls/days";
import { accountStore } from "./account";
import { onBackInTouch } from "./connection";

// Room for a large team's small photos, beside the largest that a day can show.
const MAX_CHARACTERS = 4_000_000;

// A browser opens six connections to a server, and on a poor signal they all share it.
const MAX_AT_ONCE = 3;

const LOADING = { uri: null, removed: false, failed: false };

/** By size and reference, the oldest first. */
const usePhotos = accountStore({});

function keep(key, photo) {
  const { [key]: _replaced, ...others } = usePhotos.getState();
  let room = MAX_CHARACTERS;
  const newestFirst = [...Object.entries(others), [key, photo]].reverse();
  const kept = newestFirst.filter(([, { uri }]) => !uri || (room -= uri.length) >= 0);
  usePhotos.setState(Object.fromEntries(kept.reverse()), true);
}

/** Small photos wait their turn, so that a long list never holds up another call. */
const mayStart = (photos, size) =>
  size !== "small" || Object.values(photos).filter((each) => each === LOADING).length < MAX_AT_ONCE;

async function load(key, photoRef, size) {
  const photos = usePhotos.getState();
  if (photos[key] || !mayStart(photos, size)) return;
  keep(key, LOADING);
  const outcome = await getPhoto(photoRef, size).then(
    (uri) => ({ uri }),
    ({ code }) => (code === ERROR.PHOTO_REMOVED ? { removed: true } : { failed: true }),
  );
  keep(key, { ...LOADING, ...outcome });
}

function forgetFailure(key) {
  const { [key]: photo, ...others } = usePhotos.getState();
  if (photo?.failed) usePhotos.setState(others, true);
}

/**
 * `{uri, removed, failed, retry}`. A photo that failed is tried again on reconnecting. One that
 * leaves the screen before its turn is never fetched.
 */
export function usePhoto(photoRef, size) {
  const key = `${size} ${photoRef}`;
  const photo = usePhotos((photos) => photos[key]);
  const isDue = usePhotos((photos) => !photos[key] && mayStart(photos, size));
  const retry = useCallback(() => forgetFailure(key), [key]);

  useEffect(() => {
    retry();
    return onBackInTouch(retry);
  }, [retry]);

  useEffect(() => {
    if (isDue) load(key, photoRef, size);
  }, [isDue, key, photoRef, size]);

  return { ...(photo ?? LOADING), retry };
}
