import { isDay } from "#rules";
import { isId } from "../db/ids.js";

/** A cursor names the last complaint seen, and the range's last day so that midnight cannot move it. */
export const writeCursor = (lastDay, { createdAt, id }) =>
  Buffer.from(`${lastDay} ${createdAt} ${id}`).toString("base64url");

/** Null for anything that `writeCursor` did not write. */
export function readCursor(cursor) {
  if (typeof cursor !== "string") return null;
  const [lastDay, createdAt, id] = Buffer.from(cursor, "base64url").toString().split(" ");
  if (!isDay(lastDay) || !/^\d{1,15}$/.test(createdAt) || !isId(id)) return null;
  const last = { createdAt: Number(createdAt), id };
  return writeCursor(lastDay, last) === cursor ? { lastDay, last } : null;
}
