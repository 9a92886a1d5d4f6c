// Photos are kept in the database, so that a punch and its photo commit together.
import { prepareAmong } from "../db/among.js";
import { columns, prepare, prepareOne } from "../db/executor.js";
import { newId } from "../db/ids.js";

const insertPhoto = prepare((db) =>
  db.insertInto("photos").values(columns("id", "userId", "createdAt", "jpeg")),
);

/** Returns its `photoRef`. */
export async function savePhoto(tx, { userId, createdAt, jpeg }) {
  const id = newId();
  await insertPhoto(tx, { id, userId, createdAt, jpeg });
  return id;
}

const photoById = prepareOne((db, $) =>
  db.selectFrom("photos").select(["userId", "jpeg"]).where("id", "=", $.id),
);

const removedById = prepareOne((db, $) =>
  db.selectFrom("removedPhotos").select("userId").where("id", "=", $.id),
);

/** `{userId, jpeg}`, with no `jpeg` once it is removed; undefined if there never was one. */
export const findPhoto = async (executor, id) =>
  (await photoById(executor, { id })) ?? removedById(executor, { id });

/** The bytes that were sent, or null once they are removed. */
export const readJpeg = async (executor, id) => (await photoById(executor, { id }))?.jpeg ?? null;

const smallById = prepareOne((db, $) =>
  db.selectFrom("smallPhotos").select(["userId", "jpeg"]).where("id", "=", $.id),
);

/** `{userId, jpeg}`, if a small copy has been made. */
export const findSmallPhoto = (executor, id) => smallById(executor, { id });

/** `(tx, {id, jpeg})`. It saves nothing if the photo has been removed meanwhile. */
export const saveSmallPhoto = prepare((db, $) =>
  db
    .insertInto("smallPhotos")
    .columns(["id", "userId", "jpeg"])
    .expression(
      db
        .selectFrom("photos")
        .select((eb) => ["id", "userId", eb.val($.jpeg).as("jpeg")])
        .where("id", "=", $.id),
    )
    .onConflict((conflict) => conflict.doNothing()),
);

const selectAmong = (db, among) => db.selectFrom("photos").where(among("id"));

const keptIds = prepareAmong((db, among) => selectAmong(db, among).select("id"));

/** Those of `ids` that have not been removed. */
export const findKeptPhotos = async (executor, ids) =>
  (await keptIds(executor, ids)).map(({ id }) => id);

/** `(executor, ids)`: the `{id, bytes}` of those that have not been removed. */
export const measurePhotos = prepareAmong((db, among) =>
  selectAmong(db, among).select(["id", db.fn("length", ["jpeg"]).as("bytes")]),
);

const noteRemoval = prepareAmong((db, among) =>
  db
    .insertInto("removedPhotos")
    .columns(["id", "userId"])
    .expression(selectAmong(db, among).select(["id", "userId"])),
);

const deletePhotos = prepareAmong((db, among) => db.deleteFrom("photos").where(among("id")));

/** Deletes the rows and their small copies, since an emptied row would still hold its page. */
export async function removePhotos(tx, ids) {
  await noteRemoval(tx, ids);
  await deletePhotos(tx, ids);
}
