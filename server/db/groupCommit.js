import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { DatabaseUnavailable } from "../errors.js";

const GROUP_MAX = 64;
const RETRY_MS = 2;
const IDLE_TURN_MS = 0.03;
const GIVE_WAY_FACTOR = 4;
const GIVE_WAY_MAX_MS = 100;

/**
 * Lets the event loop run until it is idle, or has had several times as long as the last commit.
 * A commit blocks the loop, and Node accepts only one connection a turn: with a commit in every
 * turn, new connections would starve and each group would hold one write.
 */
async function giveWay(lastCommitMs) {
  const deadline = performance.now() + Math.min(lastCommitMs * GIVE_WAY_FACTOR, GIVE_WAY_MAX_MS);
  for (;;) {
    const turnStartedAt = performance.now();
    await nextTurn();
    const now = performance.now();
    if (now - turnStartedAt < IDLE_TURN_MS || now >= deadline) return;
  }
}

/**
 * Runs writes one after another on SQLite's single writer. Those that arrive together share one
 * commit, and so one flush to disk; each has a savepoint, so it fails alone. None is settled before
 * the commit, not even a refusal, which may rest on what an earlier one wrote.
 */
export function createWriteQueue(writer, waitMs) {
  let waiting = [];
  let draining = null;
  let lastCommitMs = 0;

  function rejectWhere(isGivenUp, error) {
    for (const job of waiting.filter(isGivenUp)) job.reject(error);
    waiting = waiting.filter((job) => !isGivenUp(job));
  }

  async function runAlone({ work, resolve, reject }) {
    writer.run("SAVEPOINT job");
    try {
      const result = await work(writer.executor);
      writer.run("RELEASE job");
      return () => resolve(result);
    } catch (error) {
      // A full disk makes SQLite drop the whole transaction.
      if (!writer.inTransaction()) throw error;
      writer.run("ROLLBACK TO job");
      writer.run("RELEASE job");
      return () => reject(error);
    }
  }

  async function commitGroup(jobs) {
    try {
      const settlers = [];
      for (const job of jobs) settlers.push(await runAlone(job));
      const startedAt = performance.now();
      writer.run("COMMIT");
      lastCommitMs = performance.now() - startedAt;
      for (const settle of settlers) settle();
    } catch (error) {
      for (const job of jobs) job.reject(error);
      if (writer.inTransaction()) writer.run("ROLLBACK");
    }
  }

  async function waitForLock() {
    await sleep(RETRY_MS);
    const now = performance.now();
    if (waiting[0].deadline > now) return;
    const locked = new DatabaseUnavailable(new Error("another program keeps it locked"));
    rejectWhere((job) => job.deadline <= now, locked);
  }

  async function drain() {
    do {
      await giveWay(lastCommitMs);
      try {
        if (writer.tryBegin()) await commitGroup(waiting.splice(0, GROUP_MAX));
        else await waitForLock();
      } catch (error) {
        rejectWhere(() => true, error);
      }
    } while (waiting.length > 0);
    draining = null;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject, deadline: performance.now() + waitMs });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
