// Writes corrections, under the lock of the person whose day it is. The checks are in approvals/.
import { CORRECTION_KIND, CORRECTION_STATUS, inForceOn } from "#rules";
import { columns, prepare } from "../db/executor.js";
import { newId } from "../db/ids.js";
import { dailyLimit } from "../submissions/dailyLimit.js";
import { liveCorrections } from "./records.js";

const { PENDING, APPROVED, REVOKED } = CORRECTION_STATUS;

export const refuseIfSpent = dailyLimit({
  table: "corrections",
  byColumn: "createdBy",
  atColumn: "createdAt",
  max: 1000,
});

const nextInOrder = (db, column, rows) =>
  rows.select((eb) => eb(db.fn.coalesce(db.fn.max(column), eb.lit(0)), "+", eb.lit(1)).as("next"));

// Raised by every change of status; only its order among a date's approved ones is ever read.
const nextApprovalOrder = (db, $) =>
  nextInOrder(
    db,
    "approvalOrder",
    db.selectFrom("corrections").where("userId", "=", $.userId).where("date", "=", $.date),
  );

const insertCorrection = prepare((db, $) =>
  db.insertInto("corrections").values({
    ...columns("id", "userId", "date", "lastDate", "kind", "status", "periods", "reason"),
    ...columns("createdAt", "createdBy"),
    approvalOrder: nextApprovalOrder(db, $),
  }),
);

const updateStatus = prepare((db, $) =>
  db
    .updateTable("corrections")
    .set({ status: $.status, approvalOrder: nextApprovalOrder(db, $) })
    .where("id", "=", $.id),
);

const insertStep = prepare((db, $) =>
  db.insertInto("correctionSteps").values({
    ...columns("correctionId", "status", "at", "byUserId", "afterPunch", "remark"),
    position: nextInOrder(
      db,
      "position",
      db.selectFrom("correctionSteps").where("correctionId", "=", $.correctionId),
    ),
  }),
);

const addStep = (tx, correctionId, { status, at, byUserId, remark = null, afterPunch = false }) =>
  insertStep(tx, { correctionId, status, at, byUserId, remark, afterPunch: Number(afterPunch) });

/** `step` is `{status, at, byUserId}`, the first of its history. Returns its id. */
export async function addCorrection(tx, draft, step) {
  const id = newId();
  await insertCorrection(tx, {
    ...draft,
    id,
    periods: JSON.stringify(draft.periods),
    status: step.status,
    createdAt: step.at,
    createdBy: step.byUserId,
  });
  await addStep(tx, id, step);
  return id;
}

/** `step` is `{status, at, byUserId, remark}`, with a null `byUserId` for the administrator. */
export async function moveCorrection(tx, { id, userId, date }, step) {
  await updateStatus(tx, { id, userId, date, status: step.status });
  await addStep(tx, id, step);
}

/**
 * A punch is evidence that no earlier approval of that date's times has seen, so the one in force
 * goes back to the supervisor. Those that it had replaced are revoked, lest they come into force;
 * so is that one, if the date already has its one pending request.
 */
export async function reopenAfterPunch(tx, userId, date, at) {
  const range = { userIds: [userId], from: date, to: date };
  const live = (await liveCorrections(tx, range)).get(userId);
  const reopened = live.some(({ status }) => status === PENDING)
    ? null
    : inForceOn(date, live).times;
  for (const row of live) {
    if (row.status !== APPROVED || row.kind === CORRECTION_KIND.LEAVE) continue;
    const status = row === reopened ? PENDING : REVOKED;
    await moveCorrection(tx, row, { status, at, byUserId: userId, afterPunch: true });
  }
}
