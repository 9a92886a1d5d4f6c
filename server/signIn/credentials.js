import { randomUUID } from "node:crypto";
import { ERROR, message } from "#rules";
import { ApiError, invalidInput } from "../errors.js";
import { readUser } from "../people/users.js";
import { defineSubmission } from "../submissions/receipts.js";
import { findAccount, savePasswordHash } from "../auth/accounts.js";
import { hashPassword, verifyPassword } from "../auth/passwords.js";
import { endSession, endSessions, startSession } from "../auth/sessions.js";
import { clearThrottle, codeSubject, countFailure, refuseIfThrottled } from "../auth/throttle.js";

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
    const user = await readUser(tx, account);
    return { token: await startSession(tx, account.id), role: account.role, user };
  });
  if (!session) throw new ApiError(ERROR.INVALID_CREDENTIALS);
  return session;
}

export const signOut = (db, caller) => db.writeFor(caller.id, (tx) => endSession(tx, caller));

const submitPassword = defineSubmission("password", async () => null);

export async function changePassword(
  db,
  caller,
  { currentPassword, newPassword },
  { address, key },
) {
  const attempt = { employeeCode: caller.employeeCode, address };
  const matchedHash = await matchPassword(db, attempt, currentPassword);
  // Hashed even for a wrong guess: otherwise a throttled one would show its result by its timing.
  const passwordHash = await hashPassword(newPassword);
  // Nothing derived from a password is kept, so a second use of the key never counts as a repeat.
  const submission = { subject: codeSubject(caller.employeeCode), key, content: randomUUID() };
  const changed = await submitPassword(db, caller, submission, async (tx) => {
    if (!(await settleAttempt(tx, attempt, matchedHash))) return null;
    await savePasswordHash(tx, caller.id, { passwordHash });
    await endSessions(tx, caller.id, caller.tokenHash);
    return { id: caller.id };
  });
  if (!changed) throw invalidInput({ currentPassword: message("currentPassword.wrong") });
}
