import { ERROR, message, passwordChangeProblems, signInProblems } from "@oag/rules";

import { check, refusal } from "./refusals";

const PROFILE_DEFAULTS = {
  ...{ supervisorId: null, active: true, shift: null, weeklyOff: null },
  ...{ officerName: null, passwordIsTemporary: false },
};

export function accountPart(backend) {
  const users = [];
  const sessions = new Map();
  const receipts = new Map();

  const me = ({ password: _password, ...profile }) => ({
    supervisorName: users.find(({ id }) => id === profile.supervisorId)?.name ?? null,
    ...profile,
  });

  function endSessions(user, spared) {
    for (const [token, holder] of sessions) {
      if (holder === user && token !== spared) sessions.delete(token);
    }
  }

  return {
    users,
    me,
    endSessions,
    signOut: (token) => void sessions.delete(token),

    addUser(fields) {
      users.push({ id: backend.newId(), ...PROFILE_DEFAULTS, ...fields });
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
      const token = `token-${backend.newId()}`;
      sessions.set(token, user);
      return { token, role: user.role, user: me(user) };
    },

    changePassword(user, passwords, token) {
      check(passwordChangeProblems(passwords));
      if (passwords.currentPassword !== user.password) {
        check({ currentPassword: message("currentPassword.wrong") });
      }
      Object.assign(user, { password: passwords.newPassword, passwordIsTemporary: false });
      endSessions(user, token);
    },

    inbox: (user) => ({
      ...{ unreadComplaints: 0, overdueComplaints: 0, pendingCorrections: 0 },
      ...backend.complaintCounts?.(user),
    }),

    /** Does `work` once for a key. `reread(record)` gives what it saved, as it is now. */
    submit(user, { key, kind, content, reread }, work) {
      const first = key && receipts.get(`${user.id} ${key}`);
      if (first?.content === content && kind !== "password") return first.read();
      if (first) throw refusal(ERROR.KEY_REUSED);
      const record = work();
      receipts.set(`${user.id} ${key}`, { kind, content, read: () => reread(record) });
      return record;
    },

    lookUp(user, key) {
      const receipt = receipts.get(`${user.id} ${key}`);
      const answer = { saved: Boolean(receipt), kind: receipt?.kind ?? null };
      try {
        return { ...answer, record: receipt?.read() ?? null };
      } catch (error) {
        if (error.code !== ERROR.NOT_FOUND) throw error;
        return { ...answer, record: null };
      }
    },
  };
}
