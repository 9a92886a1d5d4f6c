import { ERROR, message, resolvedRefusal, ROLE } from "#rules";
import { findDayEntry } from "../attendance/entries.js";
import { isoOrNull } from "../time.js";
import { requireOwnComplaint, SIDE } from "./access.js";
import { presentSiteOf } from "./presentSite.js";
import { isBarred, officerOf, operatorOf } from "./recipients.js";
import { readTimeline } from "./timeline.js";

const isOverdue = (row, now) => row.resolvedAt === null && now > row.dueAt;

/** The complaint as someone of `role` sees it. */
export const toComplaint = (row, role, now) => ({
  id: row.id,
  reference: row.reference,
  operatorId: row.operatorId,
  operatorName: row.operatorName,
  operatorCode: row.operatorCode,
  supervisorId: row.supervisorId,
  supervisorName: row.supervisorName,
  type: row.type,
  description: row.description,
  aboutDate: row.aboutDate,
  status: row.status,
  createdAt: isoOrNull(row.createdAt),
  updatedAt: isoOrNull(row.updatedAt),
  resolvedAt: isoOrNull(row.resolvedAt),
  dueAt: isoOrNull(row.dueAt),
  overdue: isOverdue(row, now),
  confidential: row.confidential === 1,
  escalated: row.escalated === 1,
  unread: row[SIDE[role].news] !== null,
});

/** The `officerId` that the operator can send the complaint to, or the `code` and `text` of why not. */
export async function findEscalation(executor, row, now) {
  const resolved = resolvedRefusal(row.status);
  if (resolved) return { code: ERROR.STATUS_CONFLICT, text: resolved };
  const officerId = officerOf(operatorOf(row), await presentSiteOf(executor, row.operatorId));
  if (officerId === row.supervisorId) {
    return { code: ERROR.STATUS_CONFLICT, text: message("complaint.alreadyWithOfficer") };
  }
  if (!officerId || (await isBarred(executor, row, officerId))) return { code: ERROR.NO_OFFICER };
  return isOverdue(row, now) ? { officerId } : { code: ERROR.NOT_OVERDUE };
}

async function readAboutDay(executor, { operatorId, aboutDate }, now) {
  if (aboutDate === null) return null;
  // Whoever holds the complaint sees the hours; photos are for the present supervisor alone.
  const hours = { ...(await findDayEntry(executor, operatorId, aboutDate, now)) };
  delete hours.photoRef;
  return hours;
}

export async function toDetail(executor, caller, row) {
  const now = Date.now();
  const complaint = toComplaint(row, caller.role, now);
  const isAuthor = caller.role === ROLE.OPERATOR;
  return {
    ...complaint,
    ...(await readTimeline(executor, row)),
    aboutDay: await readAboutDay(executor, row, now),
    canOpenDay: row.aboutDate !== null && (isAuthor || row.operatorSupervisorId === caller.id),
    canEscalate:
      isAuthor && complaint.overdue && "officerId" in (await findEscalation(executor, row, now)),
  };
}

export const readComplaint = async (executor, caller, id) =>
  toComplaint(await requireOwnComplaint(executor, caller, id), caller.role, Date.now());

export const readDetail = async (executor, caller, id) =>
  toDetail(executor, caller, await requireOwnComplaint(executor, caller, id));
