// The records and rules behind the stand-in API. A `user` argument is the caller.
import {
  API_ERRORS,
  complaintProblems,
  DAY_STATE,
  dayOf,
  ERROR,
  isResolved,
  matchesFilter,
  PAGE_SIZE_DEFAULT,
  passwordChangeProblems,
  PUNCH,
  punchProblems,
  punchRefusal,
  rangeProblem,
  ROLE,
  shiftDay,
  signInProblems,
  STATUS,
  statusChangeProblems,
  statusChangeRefusal,
  WRONG_CURRENT_PASSWORD,
} from "@oag/rules";
import { parseISO } from "date-fns/parseISO";

import { ApiError } from "../../src/api/ApiError";

export const refusal = (code, extra) =>
  new ApiError({ code, message: API_ERRORS[code].message, ...extra }, API_ERRORS[code].status);

function check(fields) {
  if (fields) throw refusal(ERROR.INVALID_INPUT, { fields, message: Object.values(fields)[0] });
}

function requireRole(user, role) {
  if (user.role !== role) throw refusal(ERROR.WRONG_ROLE);
}

const now = () => new Date().toISOString();
const instantOn = (day, time) => parseISO(`${day}T${time}`).toISOString();
const profileOf = ({ password: _password, ...profile }) => profile;
const listed = ({ history: _history, ...complaint }) => complaint;

export function createBackend() {
  const users = [];
  const sessions = new Map();
  const days = new Map();
  const closedAt = new Map();
  const photos = [];
  const complaints = [];
  const filings = new Map();
  let count = 0;
  const newId = () => `id${++count}`;

  function today(user) {
    requireRole(user, ROLE.OPERATOR);
    const date = dayOf(new Date());
    const id = `${user.id}_${date}`;
    const yesterday = shiftDay(date, -1);
    const missed = days.get(`${user.id}_${yesterday}`)?.state === DAY_STATE.IN_PROGRESS;
    const closesAt = instantOn(date, "23:59");
    const closed = closedAt.get(`${user.site} ${date}`) ?? (now() >= closesAt ? closesAt : null);
    return {
      ...{ id, userId: user.id, date, state: DAY_STATE.NOT_STARTED, checkIn: null, checkOut: null },
      ...days.get(id),
      ...(closed && { state: DAY_STATE.CLOSED }),
      closedAt: closed,
      closesAt,
      nextDayAt: instantOn(shiftDay(date, 1), "00:00"),
      missedCheckOut: missed ? yesterday : null,
    };
  }

  const owns = (user, complaint) => complaint[`${user.role}Id`] === user.id;

  function detail(user, id) {
    const complaint = complaints.find((each) => each.id === id && owns(user, each));
    if (!complaint) throw refusal(ERROR.NOT_FOUND);
    return complaint;
  }

  function endSessions(user, spared) {
    for (const [token, holder] of sessions) {
      if (holder === user && token !== spared) sessions.delete(token);
    }
  }

  return {
    photos,
    complaints,
    today,
    detail,
    endSessions,
    me: profileOf,
    signOut: (token) => void sessions.delete(token),
    closeDay: ({ site }) => closedAt.set(`${site} ${dayOf(new Date())}`, now()),

    addUser(fields) {
      users.push({ id: newId(), supervisorId: null, active: true, ...fields });
      return users.at(-1);
    },

    callerOf(token) {
      const user = sessions.get(token);
      if (!user) throw refusal(ERROR.SESSION_EXPIRED);
      if (!user.active) throw refusal(ERROR.ACCOUNT_DISABLED);
      return user;
    },

    signIn(credentials) {
      check(signInProblems(credentials));
      const code = credentials.employeeCode.trim().toLowerCase();
      const user = users.find(({ employeeCode }) => employeeCode.toLowerCase() === code);
      if (user?.password !== credentials.password) throw refusal(ERROR.INVALID_CREDENTIALS);
      if (!user.active) throw refusal(ERROR.ACCOUNT_DISABLED);
      if (!user.role) throw refusal(ERROR.NO_ROLE);
      const token = `token-${newId()}`;
      sessions.set(token, user);
      return { token, role: user.role, user: profileOf(user) };
    },

    changePassword(user, passwords, token) {
      check(passwordChangeProblems(passwords));
      if (passwords.currentPassword !== user.password) {
        check({ currentPassword: WRONG_CURRENT_PASSWORD });
      }
      user.password = passwords.newPassword;
      endSessions(user, token);
    },

    punch(user, kind, { photo, ...place }) {
      const day = today(user);
      check(punchProblems({ photo, ...place }));
      const message = punchRefusal(kind, day.state);
      if (message) throw refusal(ERROR.WRONG_STATE, { message, day });
      photos.push(photo);
      const punch = { ...place, at: now(), photoRef: newId() };
      days.set(day.id, { ...days.get(day.id), state: PUNCH[kind].to, [kind]: punch });
      return today(user);
    },

    file(user, { type, description }, key = newId()) {
      requireRole(user, ROLE.OPERATOR);
      check(complaintProblems({ type, description }));
      const draft = { type, description: description.trim() };
      const earlier = filings.get(`${user.id} ${key}`);
      if (earlier?.type === type && earlier.description === draft.description) {
        return listed(earlier);
      }
      if (earlier) throw refusal(ERROR.KEY_REUSED);
      if (!user.supervisorId) throw refusal(ERROR.NO_SUPERVISOR);
      complaints.unshift({
        ...{ id: newId(), ...draft, status: STATUS.PENDING, supervisorId: user.supervisorId },
        ...{ operatorId: user.id, operatorName: user.name, operatorCode: user.employeeCode },
        ...{ createdAt: now(), updatedAt: now(), resolvedAt: null, history: [] },
      });
      filings.set(`${user.id} ${key}`, complaints[0]);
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
      const message = statusChangeRefusal(from, to);
      if (message || expectedStatus !== from) {
        throw refusal(ERROR.STATUS_CONFLICT, { ...(message && { message }), complaint });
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
