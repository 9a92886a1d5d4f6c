import { runAll } from "../runAll.js";

export const addCorrections = (tx, dialect) =>
  runAll(tx, [
    // `periods` is JSON. `approvalOrder` says which of a date's was approved last, as no clock can.
    `CREATE TABLE corrections (
      id text PRIMARY KEY,
      "userId" text NOT NULL REFERENCES users,
      date text NOT NULL,
      "lastDate" text NOT NULL,
      kind text NOT NULL,
      status text NOT NULL,
      "approvalOrder" integer NOT NULL,
      "createdAt" bigint NOT NULL,
      "createdBy" text NOT NULL REFERENCES users,
      periods text NOT NULL,
      reason text NOT NULL
    )`,
    `CREATE INDEX corrections_by_date ON corrections ("userId", date, "lastDate")`,
    `CREATE INDEX corrections_by_user ON corrections ("userId", id, status)`,
    `CREATE INDEX corrections_by_author ON corrections ("createdBy", "createdAt")`,
    `CREATE INDEX pending_by_user ON corrections ("userId", id) WHERE status = 'PENDING'`,

    // "byUserId" is null for the administrator.
    `CREATE TABLE "correctionSteps" (
      "correctionId" text NOT NULL REFERENCES corrections,
      position integer NOT NULL,
      status text NOT NULL,
      at bigint NOT NULL,
      "byUserId" text REFERENCES users,
      "afterPunch" integer NOT NULL,
      remark text,
      PRIMARY KEY ("correctionId", position)
    ) ${dialect === "sqlite" ? "WITHOUT ROWID" : ""}`,
  ]);
