import { columns, prepare } from "./executor.js";

const insertFiller = prepare((db) => db.insertInto("writeProbe").values(columns("filler")));
// With a condition, SQLite leaves an empty table's page alone and has nothing to flush.
const deleteFiller = prepare((db) => db.deleteFrom("writeProbe").where("filler", "is not", null));

/** Commits a write that changes no record, and that needs room for `filler` if there is one. */
export const probeWriting = (db, filler) =>
  db.writeFor("writeProbe", async (tx) => {
    if (filler) await insertFiller(tx, { filler });
    await deleteFiller(tx);
  });
