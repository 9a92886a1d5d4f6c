import { randomUUID } from "node:crypto";
import { availableParallelism } from "node:os";
import { hash, verify } from "@node-rs/argon2";
import { ERROR, normalisePassword } from "#rules";
import { ApiError } from "../errors.js";

const ARGON2ID = { algorithm: 2, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Node has four worker threads. One is always left for decoding photos and reading files.
const THREADS = Math.min(3, availableParallelism());
export const HASH_QUEUE_MAX = 500;

let freeThreads = THREADS;
const waiting = [];

async function onHashThread(job) {
  if (freeThreads > 0) freeThreads--;
  else if (waiting.length < HASH_QUEUE_MAX) await new Promise((start) => waiting.push(start));
  else throw new ApiError(ERROR.UNAVAILABLE, { retryAfterSeconds: 5 });
  try {
    return await job();
  } finally {
    if (waiting.length > 0) waiting.shift()();
    else freeThreads++;
  }
}

export const hashPassword = (password) =>
  onHashThread(() => hash(normalisePassword(password), ARGON2ID));

/** Without a stored hash it does the same work, so that timing does not tell who has an account. */
export async function verifyPassword(storedHash, password) {
  if (storedHash) return onHashThread(() => verify(storedHash, normalisePassword(password)));
  await hashPassword(randomUUID());
  return false;
}
