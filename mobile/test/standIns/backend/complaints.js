// An operator's `officerId` names their grievance officer. No day's hours are known here.
import {
  complaintProblems,
  DAY_MS,
  dayOf,
  ERROR,
  ignoresDates,
  isResolved,
  matchesFilter,
  noteProblems,
  PAGE_SIZE_DEFAULT,
  rangeEndingOn,
  rangeProblem,
  referenceIn,
  resolvedRefusal,
  ROLE,
  STATUS,
  statusChangeProblems,
  statusChangeRefusal,
} from "@oag/rules";

import { check, refusal, requireRole } from "./refusals";

const filedOn = ({ createdAt }) => dayOf(new Date(createdAt));

const names = ({ operatorName, operatorCode }, q) =>
  [operatorName, operatorCode].some((text) => text.toLowerCase().includes(q.toLowerCase()));

export function complaintsPart(backend) {
  const complaints = [];
  const nameOf = (userId) => backend.users.find(({ id }) => id === userId).name;
  const heldBy = (user) => complaints.filter((each) => each[`${user.role}Id`] === user.id);
  const authorOf = ({ id, name }) => ({ id: backend.newId(), byUserId: id, byName: name });

  function find(user, id) {
    const row = heldBy(user).find((each) => each.id === id);
    if (!row) throw refusal(ERROR.NOT_FOUND);
    return row;
  }

  const answerOf = (user, { history: _h, notes: _n, handOvers: _o, news, ...row }) => ({
    ...row,
    supervisorName: nameOf(row.supervisorId),
    overdue: !isResolved(row.status) && row.dueAt < backend.now(),
    unread: Boolean(news[user.role]),
  });

  function detail(user, id) {
    const row = find(user, id);
    const { history, notes, handOvers } = row;
    const answer = answerOf(user, row);
    const canEscalate = answer.overdue && (user.officerId ?? row.supervisorId) !== row.supervisorId;
    return { ...answer, history, notes, handOvers, canEscalate, aboutDay: null, canOpenDay: false };
  }

  /** Adds an event to one of the row's lists. It is news to each side but that of `by`. */
  function record(row, list, event, by) {
    const at = new Date(Math.max(Date.parse(backend.now()), Date.parse(row.updatedAt) + 1));
    row.updatedAt = at.toISOString();
    row[list].push({ ...event, at: row.updatedAt });
    for (const role of Object.values(ROLE)) if (role !== by?.role) row.news[role] = row.updatedAt;
  }

  function handOver(id, supervisorId, by) {
    const row = complaints.find((each) => each.id === id);
    const event = { fromName: nameOf(row.supervisorId), toName: nameOf(supervisorId) };
    record(Object.assign(row, { supervisorId }), "handOvers", event, by);
  }

  const conflict = (user, id, text) =>
    refusal(ERROR.STATUS_CONFLICT, { text, complaint: detail(user, id) });

  return {
    complaints,
    detail,
    handOver,
    listed: (user, id) => answerOf(user, find(user, id)),

    complaintCounts(user) {
      const answers = heldBy(user).map((row) => answerOf(user, row));
      const count = (filter) => answers.filter((each) => matchesFilter(each, filter)).length;
      return { unreadComplaints: count("unread"), overdueComplaints: count("overdue") };
    },

    file(user, draft) {
      requireRole(user, ROLE.OPERATOR);
      check(complaintProblems(draft));
      const { type, description, confidential = false, aboutDate = null } = draft;
      const supervisorId = confidential ? user.officerId : user.supervisorId;
      if (!supervisorId) throw refusal(confidential ? ERROR.NO_OFFICER : ERROR.NO_SUPERVISOR);
      const now = backend.now();
      complaints.unshift({
        ...{ id: backend.newId(), reference: 100_001 + complaints.length, supervisorId },
        ...{ operatorId: user.id, operatorName: user.name, operatorCode: user.employeeCode },
        ...{ type, description: description.trim(), confidential, aboutDate, escalated: false },
        ...{ status: STATUS.PENDING, createdAt: now, updatedAt: now, resolvedAt: null },
        dueAt: new Date(Date.parse(now) + 7 * DAY_MS).toISOString(),
        ...{ history: [], notes: [], handOvers: [], news: { [ROLE.SUPERVISOR]: now } },
      });
      return answerOf(user, complaints[0]);
    },

    list(user, { status = "all", q, limit = PAGE_SIZE_DEFAULT, cursor, ...range }) {
      const today = dayOf(new Date(backend.now()));
      const { to, from = rangeEndingOn(to ?? today).from } = range;
      const problem = (to || from <= today) && rangeProblem({ from, to: to ?? today });
      check(problem && { from: problem });
      const isInRange = (each) =>
        ignoresDates(status) || (filedOn(each) >= from && (!to || filedOn(each) <= to));
      const isFound = (each) =>
        each.reference === referenceIn(q) || (isInRange(each) && (!q || names(each, q)));
      const held = heldBy(user).map((row) => answerOf(user, row));
      const rest = held.slice(held.findIndex(({ id }) => id === cursor) + 1);
      const matching = rest.filter((each) => isFound(each) && matchesFilter(each, status));
      const older = rest.filter((each) => filedOn(each) < from && !isResolved(each.status));
      return {
        items: matching.slice(0, limit),
        nextCursor: matching.length > limit ? matching[limit - 1].id : null,
        olderUnresolved: cursor ? null : older.length,
        olderUnresolvedAt: cursor ? null : (older[0]?.createdAt ?? null),
        today,
      };
    },

    changeStatus(user, id, change) {
      requireRole(user, ROLE.SUPERVISOR);
      check(statusChangeProblems(change));
      const row = find(user, id);
      const { status: from, updatedAt } = row;
      const { status: to, expectedStatus = from, expectedUpdatedAt = updatedAt } = change;
      const text = statusChangeRefusal(from, to);
      if (text || expectedStatus !== from || expectedUpdatedAt !== updatedAt) {
        throw conflict(user, id, text);
      }
      const remark = change.remark?.trim() || null;
      record(row, "history", { ...authorOf(user), complaintId: id, from, to, remark }, user);
      Object.assign(row, { status: to, resolvedAt: isResolved(to) ? row.updatedAt : null });
      return detail(user, id);
    },

    addNote(user, id, { text }) {
      check(noteProblems({ text }));
      const row = find(user, id);
      if (isResolved(row.status)) throw conflict(user, id, resolvedRefusal(row.status));
      record(row, "notes", { ...authorOf(user), text: text.trim() }, user);
      return detail(user, id);
    },

    escalate(user, id) {
      requireRole(user, ROLE.OPERATOR);
      const row = find(user, id);
      if (isResolved(row.status)) throw conflict(user, id, resolvedRefusal(row.status));
      if (!user.officerId) throw refusal(ERROR.NO_OFFICER);
      if (!detail(user, id).canEscalate) throw refusal(ERROR.NOT_OVERDUE);
      row.escalated = true;
      handOver(id, user.officerId, user);
      return detail(user, id);
    },

    markRead(user, id, updatedAt) {
      const { news } = find(user, id);
      if (news[user.role] <= updatedAt) news[user.role] = null;
    },
  };
}
