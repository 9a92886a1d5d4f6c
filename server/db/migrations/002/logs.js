import { runAll } from "../runAll.js";

export const addLogs = (tx, dialect) =>
  runAll(tx, [
    // The key leads, since the app's begin with the time: new entries then share the last page.
    `CREATE TABLE receipts (
      key text NOT NULL,
      "userId" text NOT NULL REFERENCES users,
      kind text NOT NULL,
      "recordId" text NOT NULL,
      fingerprint text NOT NULL,
      PRIMARY KEY (key, "userId")
    ) ${dialect === "sqlite" ? "WITHOUT ROWID" : ""}`,

    `CREATE TABLE "changeLog" (
      id text PRIMARY KEY,
      at bigint NOT NULL,
      by text NOT NULL,
      command text NOT NULL,
      subject text NOT NULL,
      "userId" text REFERENCES users,
      field text NOT NULL,
      "from" text,
      "to" text
    )`,
    `CREATE INDEX log_by_time ON "changeLog" (at, id)`,
    `CREATE INDEX log_by_user ON "changeLog" ("userId", at, id) WHERE "userId" IS NOT NULL`,
  ]);
