import { randomInt } from "node:crypto";

const TICK_DIGITS = 14;

let lastTick = 0;

const inHex = (number, length) => number.toString(16).padStart(length, "0");

// Unlike randomBytes, this draws on a store of random bits rather than ask the system each time.
const randomHalf = () => inHex(randomInt(16 ** 9), 9);

/** Unguessable ids that sort in the order they were made, so that indexes grow at one end. */
export function newId() {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return inHex(lastTick, TICK_DIGITS) + randomHalf() + randomHalf();
}

/** Text that sorts before the ids made from `instant` on, and after all earlier ones. */
export const idsFrom = (instant) => inHex(Math.max(0, instant) * 1000, TICK_DIGITS);

/** When an id was made. */
export const madeAt = (id) => Math.floor(parseInt(id.slice(0, TICK_DIGITS), 16) / 1000);

export const isId = (text) => /^[0-9a-f]{32}$/.test(text);
