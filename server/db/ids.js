import { randomBytes } from "node:crypto";

let lastTick = 0;

/** Unguessable ids that sort in the order they were made, so that indexes grow at one end. */
export function newId() {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return lastTick.toString(16).padStart(14, "0") + randomBytes(9).toString("hex");
}

export const isId = (text) => /^[0-9a-f]{32}$/.test(text);
