import { ERROR, message } from "#rules";
import { prepare } from "../db/executor.js";
import { ApiError, invalidInput } from "../errors.js";
import { findAccount, toUser } from "./accounts.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { endSession, endSessions, requireCaller, startSession } from "./sessions.js";
import { clearThrottle, codeSubject, countFailure, refuseIfThrottled } from "./throttle.js";

const setPasswordHash = prepare((db, $) =>
  db.updateTable("users").set({ passwordHash: $.passwordHash }).where("id", "=", $.id),
);

/** The slow half of a password check, outside any lock. Returns the hash that matched, if any. */
async function matchPassword(db, attempt, password) {
  await refuseIfThrottled(db.read, attempt);
  const account = await findAccount(db.read, attempt.employeeCode);
  return (await verifyPassword(account?.passwordHash, password)) ? account.passwordHash : null;
}

/**
 * The verdict, given one at a time for each code. However many guesses were hashed at once, only
 * ten learn their result; and a password that was replaced meanwhile is wrong. Returns the account
 * as it is now, or null after counting a failure, which the caller must let commit.
 */
async function settleAttempt(tx, attempt, matchedHash) {
  await refuseIfThrottled(tx, attempt);
  const account = matchedHash && (await findAccount(tx, attempt.employeeCode));
  if (account && account.passwordHash === matchedHash) {
    await clearThrottle(tx, attempt.employeeCode);
    return account;
  }
  await countFailure(tx, attempt);
  return null;
}

export async function signIn(db, { employeeCode, password }, address) {
  const attempt = { employeeCode, address };
  const matchedHash = await matchPassword(db, attempt, password);
  const session = await db.writeFor(codeSubject(employeeCode), async (tx) => {
    const account = await settleAttempt(tx, attempt, matchedHash);
    if (!account) return null;
    if (!account.active) throw new ApiError(ERROR.ACCOUNT_DISABLED);
    if (!account.role) throw new ApiError(ERROR.NO_ROLE);
    return { token: await startSession(tx, account.id), role: account.role, user: toUser(account) };
  });
  if (!session) throw new ApiError(ERROR.INVALID_CREDENTIALS);
  return session;
}

export const signOut = (db, caller) => db.writeFor(caller.id, (tx) => endSession(tx, caller));

export async function changePassword(db, caller, { currentPassword, newPassword }, address) {
  const attempt = { employeeCode: caller.employeeCode, address };
  const matchedHash = await matchPassword(db, attempt, currentPassword);
  // Hashed even for a wrong guess: otherwise a throttled one would show its result by its timing.
  const passwordHash = await hashPassword(newPassword);
  const changed = await db.writeFor(codeSubject(caller.employeeCode), async (tx) => {
    await requireCaller(tx, caller);
    if (!(await settleAttempt(tx, attempt, matchedHash))) return false;
    await setPasswordHash(tx, { id: caller.id, passwordHash });
    await endSessions(tx, caller.id, caller.tokenHash);
    return true;
  });
  if (!changed) throw invalidInput({ currentPassword: message("currentPassword.wrong") });
}
