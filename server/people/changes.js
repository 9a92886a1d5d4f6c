// Saves what plan.js works out.
import { findAccount } from "../auth/accounts.js";
import { endSessions } from "../auth/sessions.js";
import { administer } from "../changeLog/administer.js";
import { handOverComplaints } from "../complaints/handOver.js";
import { PlainError } from "../errors.js";
import { saveSpells, saveStretches } from "../postings/store.js";
import { saveSites } from "../sites/sites.js";
import { planChanges } from "./plan.js";
import { savePeople } from "./queries.js";
import { unknownPerson } from "./roster.js";
import { logSiteChanges } from "./siteChanges.js";

function logPlan(log, { newSites, added, changes }) {
  const logFor = ({ id, employeeCode }, change) =>
    log({ subject: employeeCode, userId: id, ...change });
  for (const site of newSites) logSiteChanges(log, { site });
  for (const person of added) {
    for (const [field, to] of person.details) logFor(person, { field, to });
  }
  const firstDates = new Map();
  for (const { person, field, from, to, during } of changes) {
    logFor(person, { field, from, to });
    if (during) firstDates.set(person, during.from);
  }
  for (const [person, to] of firstDates) logFor(person, { field: "postingFrom", to });
}

async function savePlan(tx, log, plan, credentialOf) {
  for (const person of plan.added) {
    const { passwordHash, isTemporary } = credentialOf(person);
    Object.assign(person, { passwordHash, passwordIsTemporary: Number(isTemporary) });
  }
  await saveSites(tx, plan.newSites);
  await savePeople(tx, [...plan.added, ...plan.updated]);
  await saveStretches(tx, plan.histories.people, plan.histories.since);
  await saveSpells(tx, plan.histories.people);
  for (const person of plan.signedOut) await endSessions(tx, person.id);
  logPlan(log, plan);
  const complaints = plan.handOver && (await handOverComplaints(tx, log, plan.handOver));
  return { ...plan, complaints };
}

/**
 * Carries out all the requests of a command, such as "user update", or none. Returns their plan,
 * with how many `complaints` `{moved, stayed}` if any could have.
 */
export const saveChanges = (db, command, requests, credentials = new Map()) =>
  administer(db, command, async (tx, log) => {
    // Planned afresh, since people may have changed while the passwords were being hashed.
    const plan = await planChanges(tx, requests);
    const { added } = plan;
    if (added.length !== credentials.size || !added.every((one) => credentials.has(one.codeKey))) {
      throw new PlainError("Another command changed some of these people meanwhile. Try again.");
    }
    return savePlan(tx, log, plan, (person) => credentials.get(person.codeKey));
  });

const UNDO = new Error("Only a rehearsal");

/** What `saveChanges` would return or throw. Only saving shows where complaints would go. */
export async function rehearseChanges(db, requests) {
  let outcome;
  try {
    await db.write(async (tx) => {
      const noCredential = () => ({ passwordHash: "", isTemporary: true });
      outcome = await savePlan(tx, () => {}, await planChanges(tx, requests), noCredential);
      throw UNDO;
    });
  } catch (error) {
    if (error !== UNDO) throw error;
  }
  return outcome;
}

export async function requireAccount(executor, employeeCode) {
  const account = await findAccount(executor, employeeCode);
  if (!account) throw new PlainError(unknownPerson(employeeCode));
  return account;
}
