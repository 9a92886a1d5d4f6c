// The passwords that an administrator hands out.
import { newPasswordProblem, say } from "#rules";
import { savePasswordHash } from "../auth/accounts.js";
import { hashPassword } from "../auth/passwords.js";
import { endSessions } from "../auth/sessions.js";
import { clearThrottle } from "../auth/throttle.js";
import { administer } from "../changeLog/administer.js";
import { batchesOf } from "../db/batches.js";
import { PlainError } from "../errors.js";
import { randomPassword } from "./randomPassword.js";

const HASH_BATCH_SIZE = 100;

export function checkNewPassword(password) {
  const problem = newPasswordProblem(password);
  if (problem) throw new PlainError(say(problem));
}

/** A password, random unless one is `chosen`, and its hash. Slow: never call it under the lock. */
export async function makeCredential(chosen) {
  const password = chosen ?? randomPassword();
  checkNewPassword(password);
  const passwordHash = await hashPassword(password);
  return { password, passwordHash, isTemporary: chosen === undefined };
}

/** A credential for each newcomer of a plan, by `codeKey`. */
export async function makeCredentials({ added }, { chosen, onProgress } = {}) {
  const credentials = new Map();
  for (const batch of batchesOf(added, HASH_BATCH_SIZE)) {
    const made = await Promise.all(batch.map(() => makeCredential(chosen)));
    batch.forEach((person, index) => credentials.set(person.codeKey, made[index]));
    onProgress?.(credentials.size, added.length);
  }
  return credentials;
}

export const resetPassword = (db, { id, employeeCode }, credential) =>
  administer(db, "user reset-password", async (tx, log) => {
    await savePasswordHash(tx, id, credential);
    await endSessions(tx, id);
    await clearThrottle(tx, employeeCode);
    log({ subject: employeeCode, userId: id, field: "password" });
  });
