import { newPasswordProblem, say } from "#rules";
import { findAccount } from "../auth/accounts.js";
import { hashPassword } from "../auth/passwords.js";
import { endSessions } from "../auth/sessions.js";
import { clearThrottle } from "../auth/throttle.js";
import { handOverFromOperator, handOverFromSupervisor } from "../complaints/handOver.js";
import { PlainError } from "../errors.js";
import { planChanges, unknownPerson } from "./plan.js";
import {
  batchesOf,
  findUnresolvedPairs,
  insertSites,
  savePasswordHash,
  savePeople,
} from "./queries.js";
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
  return { password, passwordHash: await hashPassword(password) };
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

async function moveComplaints(tx, { reassigned, successions }) {
  const supervisorOf = new Map(reassigned.map((person) => [person.id, person.supervisorId]));
  let moved = 0;
  for (const pair of await findUnresolvedPairs(tx, "operatorId", [...supervisorOf.keys()])) {
    moved += await handOverFromOperator(tx, pair.operatorId, supervisorOf.get(pair.operatorId));
  }
  for (const { person, successor } of successions) {
    moved += await handOverFromSupervisor(tx, person.id, successor.id);
  }
  return moved;
}

/** Carries out all the requests or none. Returns their plan, with `complaintsMoved`. */
export const saveChanges = (db, requests, credentials = new Map()) =>
  db.write(async (tx) => {
    // Planned afresh, since people may have changed while the passwords were being hashed.
    const plan = await planChanges(tx, requests);
    if (plan.added.length !== credentials.size) {
      throw new PlainError("Another command added some of these people meanwhile. Try again.");
    }
    for (const person of plan.added) {
      person.passwordHash = credentials.get(person.codeKey).passwordHash;
    }
    await insertSites(tx, plan.newSites);
    await savePeople(tx, [...plan.added, ...plan.updated]);
    for (const person of plan.signedOut) await endSessions(tx, person.id);
    return { ...plan, complaintsMoved: await moveComplaints(tx, plan) };
  });

/** Adds one person, and returns their `id` and their `password`: random unless one is given. */
export async function addPerson(db, { password: chosen, ...details }) {
  const requests = [{ ...details, mustExist: false }];
  const credentials = await makeCredentials(await planChanges(db.read, requests), { chosen });
  const [person] = (await saveChanges(db, requests, credentials)).added;
  return { id: person.id, password: credentials.get(person.codeKey).password };
}

export async function requireAccount(executor, employeeCode) {
  const account = await findAccount(executor, employeeCode);
  if (!account) throw new PlainError(unknownPerson(employeeCode));
  return account;
}

export const resetPassword = (db, account, { passwordHash }) =>
  db.write(async (tx) => {
    await savePasswordHash(tx, account.id, passwordHash);
    await endSessions(tx, account.id);
    await clearThrottle(tx, account.employeeCode);
  });
