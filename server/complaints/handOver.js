// Unresolved complaints follow their supervisor's duties; resolved ones stay where they were closed.
import { isResolved, ROLE } from "#rules";
import { readAccount } from "../auth/accounts.js";
import { PlainError } from "../errors.js";
import { presentSiteOf } from "./presentSite.js";
import {
  hasBypassed,
  isBarred,
  mayFollow,
  officerOf,
  operatorOf,
  recordDeparture,
} from "./recipients.js";
import {
  findBypassing,
  findByReference,
  findUnresolvedFiledBy,
  findUnresolvedHeldBy,
} from "./records.js";
import { recordHandOver } from "./timeline.js";

async function move(tx, log, row, toId) {
  await recordHandOver(tx, row, toId);
  const codeOf = async (id) => (await readAccount(tx, id)).employeeCode;
  const [from, to] = [await codeOf(row.supervisorId), await codeOf(toId)];
  // It names no operator, since the log can be read without --confidential.
  log({ subject: `#${row.reference}`, field: "supervisor", from, to });
}

/** Each `{operatorId, supervisorId}` of the complaints that these supervisors' successors take. */
export async function findUnresolvedPairs(executor, supervisorIds) {
  const held = [];
  for (const id of supervisorIds) held.push(await findUnresolvedHeldBy(executor, id));
  return held
    .flat()
    .filter((row) => !hasBypassed(row))
    .map(({ operatorId, supervisorId }) => ({ operatorId, supervisorId }));
}

async function findAffected(tx, { supervisorOf, successorOf, leavers, officerSites }) {
  const found = officerSites.size > 0 ? [await findBypassing(tx)] : [];
  for (const id of supervisorOf.keys()) found.push(await findUnresolvedFiledBy(tx, id));
  for (const id of new Set([...successorOf.keys(), ...leavers])) {
    found.push(await findUnresolvedHeldBy(tx, id));
  }
  return new Map(found.flat().map((row) => [row.id, row])).values();
}

/** The ids of those who should take the complaint, best first. */
async function findHeirs(tx, row, { supervisorOf, successorOf, leavers, officerSites }) {
  const holderLeaves = leavers.has(row.supervisorId);
  const bypassed = hasBypassed(row);
  const heirs = bypassed
    ? []
    : [supervisorOf.get(row.operatorId), successorOf.get(row.supervisorId)];
  if (holderLeaves || bypassed) {
    const site = await presentSiteOf(tx, row.operatorId);
    if (holderLeaves || officerSites.has(site.id)) heirs.push(officerOf(operatorOf(row), site));
  }
  return heirs.filter(Boolean);
}

async function chooseHeir(tx, row, heirs) {
  for (const id of heirs) if (id === row.supervisorId || (await mayFollow(tx, row, id))) return id;
  return null;
}

/**
 * Call it once the changes to people and sites are saved. `moves` are the `{id, fromId, toId}` of
 * people with a new supervisor, `successions` are `{fromId, toId}`, `leaverIds` no longer supervise,
 * and `officerSiteIds` have a new officer. Returns how many complaints `moved`, and how many
 * `stayed` because they may not follow.
 */
export async function handOverComplaints(
  tx,
  log,
  { moves = [], successions = [], leaverIds = [], officerSiteIds = [] },
) {
  const at = Date.now();
  for (const { id, fromId } of moves) {
    if (fromId) await recordDeparture(tx, { operatorId: id, supervisorId: fromId, at });
  }
  const changes = {
    supervisorOf: new Map(moves.map(({ id, toId }) => [id, toId])),
    successorOf: new Map(successions.map(({ fromId, toId }) => [fromId, toId])),
    leavers: new Set(leaverIds),
    officerSites: new Set(officerSiteIds),
  };
  const counts = { moved: 0, stayed: 0 };
  const stranded = [];
  for (const row of await findAffected(tx, changes)) {
    const heirs = await findHeirs(tx, row, changes);
    const toId = await chooseHeir(tx, row, heirs);
    if (toId && toId !== row.supervisorId) {
      await move(tx, log, row, toId);
      counts.moved++;
    } else if (changes.leavers.has(row.supervisorId)) stranded.push(`#${row.reference}`);
    else if (!toId && heirs.length > 0) counts.stayed++;
  }
  if (stranded.length === 0) return counts;
  throw new PlainError(
    `Neither a successor nor a grievance officer may take ${stranded.join(", ")}. ` +
      "First give each to another supervisor with: oag complaint assign REFERENCE --to CODE",
  );
}

async function assignmentRefusal(tx, row, to) {
  const name = `#${row.reference}`;
  if (isResolved(row.status)) return `${name} is resolved, and stays where it is`;
  if (!to.active || to.role !== ROLE.SUPERVISOR)
    return `${to.employeeCode} is not an active supervisor`;
  if (!(await isBarred(tx, row, to.id))) return null;
  return `${name} ${to.id === row.operatorId ? "was filed by" : "has bypassed"} ${to.employeeCode}`;
}

/** Gives a complaint to the account `to`. Returns false if they held it already. */
export async function assignComplaint(tx, log, reference, to) {
  const row = await findByReference(tx, reference);
  if (!row) throw new PlainError(`No complaint has the reference #${reference}`);
  const refusal = await assignmentRefusal(tx, row, to);
  if (refusal) throw new PlainError(refusal);
  if (row.supervisorId === to.id) return false;
  await move(tx, log, row, to.id);
  return true;
}
