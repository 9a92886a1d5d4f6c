import { runAll } from "../runAll.js";

// Always empty: the health check deletes its row in the transaction that adds it.
export const addWriteProbe = (tx, dialect) =>
  runAll(tx, [
    `CREATE TABLE "writeProbe" (filler ${dialect === "postgres" ? "bytea" : "blob"} NOT NULL)`,
  ]);
