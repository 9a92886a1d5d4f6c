// Photos are kept in the database, so that a punch and its photo commit together.
import { among } from "../db/among.js";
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

const selectAmong = (db, $) => db.selectFrom("photos").where(among(db, "id", $.ids));

const keptIds = prepare((db, $) => selectAmong(db, $).select("id"));

/** Those of `ids` that have not been removed. */
export const findKeptPhotos = async (executor, ids) =>
  (await keptIds(executor, { ids: JSON.stringify(ids) })).map(({ id }) => id);

const sizesOf = prepare((db, $) =>
  selectAmong(db, $).select(["id", db.fn("length", ["jpeg"]).as("bytes")]),
);

/** The `{id, bytes}` of those of `ids` that have not been removed. */
export const measurePhotos = (executor, ids) => sizesOf(executor, { ids: JSON.stringify(ids) });

const noteRemoval = prepare((db, $) =>
  db
    .insertInto("removedPhotos")
    .columns(["id", "userId"])
    .expression(selectAmong(db, $).select(["id", "userId"])),
);

const deletePhotos = prepare((db, $) => db.deleteFrom("photos").where(among(db, "id", $.ids)));

/** Deletes the rows and their small copies, since an emptied row would still hold its page. */
export async function removePhotos(tx, ids) {
  const list = { ids: JSON.stringify(ids) };
  await noteRemoval(tx, list);
  await deletePhotos(tx, list);
}
