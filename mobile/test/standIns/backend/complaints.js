import {
  complaintProblems,
  dayOf,
  ERROR,
  isResolved,
  matchesFilter,
  PAGE_SIZE_DEFAULT,
  rangeProblem,
  ROLE,
  STATUS,
  statusChangeProblems,
  statusChangeRefusal,
} from "@oag/rules";

import { check, refusal, requireRole } from "./refusals";

const listed = ({ history: _history, ...complaint }) => complaint;

export function complaintsPart({ newId, now }) {
  const complaints = [];

  const owns = (user, complaint) => complaint[`${user.role}Id`] === user.id;

  function detail(user, id) {
    const complaint = complaints.find((each) => each.id === id && owns(user, each));
    if (!complaint) throw refusal(ERROR.NOT_FOUND);
    return complaint;
  }

  return {
    complaints,
    detail,

    file(user, { type, description }) {
      requireRole(user, ROLE.OPERATOR);
      check(complaintProblems({ type, description }));
      const draft = { type, description: description.trim() };
      if (!user.supervisorId) throw refusal(ERROR.NO_SUPERVISOR);
      complaints.unshift({
        ...{ id: newId(), ...draft, status: STATUS.PENDING, supervisorId: user.supervisorId },
        ...{ operatorId: user.id, operatorName: user.name, operatorCode: user.employeeCode },
        ...{ createdAt: now(), updatedAt: now(), resolvedAt: null, history: [] },
      });
      return listed(complaints[0]);
    },

    list(user, { from, to, status, limit = PAGE_SIZE_DEFAULT, cursor }) {
      const problem = rangeProblem({ from, to });
      check(problem && { from: problem });
      const filedOn = (complaint) => dayOf(new Date(complaint.createdAt));
      const rest = complaints
        .slice(complaints.findIndex(({ id }) => id === cursor) + 1)
        .filter((each) => owns(user, each));
      const matching = rest.filter(
        (each) =>
          filedOn(each) >= from && filedOn(each) <= to && matchesFilter(each.status, status),
      );
      const older = rest.filter((each) => filedOn(each) < from && !isResolved(each.status));
      return {
        items: matching.slice(0, limit).map(listed),
        nextCursor: matching.length > limit ? matching[limit - 1].id : null,
        olderUnresolved: cursor ? null : older.length,
        olderUnresolvedAt: cursor ? null : (older[0]?.createdAt ?? null),
      };
    },

    changeStatus(user, id, change) {
      requireRole(user, ROLE.SUPERVISOR);
      check(statusChangeProblems(change));
      const complaint = detail(user, id);
      const { status: from, updatedAt, history } = complaint;
      const { status: to, expectedStatus = from } = change;
      const text = statusChangeRefusal(from, to);
      if (text || expectedStatus !== from) {
        throw refusal(ERROR.STATUS_CONFLICT, { text, complaint });
      }
      const at = new Date(Math.max(Date.now(), Date.parse(updatedAt) + 1)).toISOString();
      const remark = change.remark?.trim() || null;
      const by = { byUserId: user.id, byName: user.name };
      history.push({ id: newId(), complaintId: id, from, to, remark, at, ...by });
      return Object.assign(complaint, {
        status: to,
        updatedAt: at,
        resolvedAt: isResolved(to) ? at : null,
      });
    },
  };
}
