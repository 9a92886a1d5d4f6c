// Punch photos are held in memory alone, and end with the account.
import { ERROR } from "@oag/rules";
import { useCallback, useEffect } from "react";

import { getPhoto } from "../api/calls/days";
import { accountStore } from "./account";
import { onBackInTouch } from "./connection";

// Room for a large team's small photos, beside the largest that a day can show.
const MAX_CHARACTERS = 4_000_000;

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

async function load(key, photoRef, size) {
  const known = usePhotos.getState()[key];
  if (known && !known.failed) return;
  keep(key, LOADING);
  const outcome = await getPhoto(photoRef, size).then(
    (uri) => ({ uri }),
    ({ code }) => (code === ERROR.PHOTO_REMOVED ? { removed: true } : { failed: true }),
  );
  keep(key, { ...LOADING, ...outcome });
}

/** `{uri, removed, failed, retry}`. A photo that failed is tried again on reconnecting. */
export function usePhoto(photoRef, size) {
  const key = `${size} ${photoRef}`;
  const photo = usePhotos((photos) => photos[key]);
  const isUnknown = !photo;
  const retry = useCallback(() => load(key, photoRef, size), [key, photoRef, size]);

  useEffect(() => {
    retry();
    return onBackInTouch(retry);
  }, [retry, isUnknown]);

  return { ...(photo ?? LOADING), retry };
}
