import { ERROR } from "#rules";
import { isId } from "../db/ids.js";
import { ApiError } from "../errors.js";
import { shrink } from "./jpeg.js";
import { findPhoto, findSmallPhoto, saveSmallPhoto } from "./store.js";

/**
 * A photo's bytes, once `admit(userId)` has let the caller see its owner's. A small copy is made
 * when it is first asked for, so that a check-in need not wait for it.
 */
export async function servePhoto(db, { id, small }, { admit, log }) {
  if (!isId(id)) throw new ApiError(ERROR.NOT_FOUND);
  const made = small && (await findSmallPhoto(db.read, id));
  const photo = made || (await findPhoto(db.read, id));
  if (!photo) throw new ApiError(ERROR.NOT_FOUND);
  await admit(photo.userId);
  if (!photo.jpeg) throw new ApiError(ERROR.PHOTO_REMOVED);
  if (made || !small) return photo.jpeg;

  const jpeg = await shrink(photo.jpeg);
  // Not awaited: the photo can be shown even while the database cannot be written.
  db.writeFor(id, (tx) => saveSmallPhoto(tx, { id, jpeg })).catch((error) =>
    log.warn({ err: error }, "A small photo was not kept"),
  );
  return jpeg;
}
