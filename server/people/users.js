// A User is an account with the posting of that person's current day.
import { ROLE } from "#rules";
import { findCurrentDay, findCurrentDays, rangeAround } from "../attendance/currentDay.js";
import { listAccounts } from "../auth/accounts.js";
import { officerOf } from "../complaints/recipients.js";
import { prepare } from "../db/executor.js";
import { readTimelines } from "../postings/timeline.js";

const namesOfTwo = prepare((db, $) =>
  db.selectFrom("users").select(["id", "name"]).where("id", "in", [$.first, $.second]),
);

const officerIdOf = (account, { site }) =>
  account.role === ROLE.OPERATOR ? officerOf(account, site) : null;

const toUser = (account, posting, nameOf) => ({
  id: account.id,
  employeeCode: account.employeeCode,
  name: account.name,
  role: account.role,
  department: posting.department,
  site: posting.site.name,
  supervisorId: account.supervisorId,
  active: account.active === 1,
  shift: posting.shift,
  weeklyOff: posting.weeklyOff,
  supervisorName: nameOf(account.supervisorId) ?? null,
  officerName: nameOf(officerIdOf(account, posting)) ?? null,
  passwordIsTemporary: account.passwordIsTemporary === 1,
});

export async function readUser(executor, account) {
  const { posting } = await findCurrentDay(executor, account.id, Date.now());
  const [first, second] = [account.supervisorId, officerIdOf(account, posting)];
  const others = first || second ? await namesOfTwo(executor, { first, second }) : [];
  return toUser(account, posting, (id) => others.find((other) => other.id === id)?.name);
}

/** Everyone by employee ID, each as `{user, day}` with their current day. */
export async function listUsers(executor) {
  const now = Date.now();
  const accounts = await listAccounts(executor);
  const names = new Map(accounts.map(({ id, name }) => [id, name]));
  const timelines = await readTimelines(executor, [...names.keys()], rangeAround(now));
  const days = await findCurrentDays(executor, timelines, now);
  return accounts.map((account) => {
    const day = days.get(account.id);
    return { user: toUser(account, day.posting, (id) => names.get(id)), day };
  });
}
