// The records and rules behind the stand-in API, a file a feature. A `user` argument is the caller.
import { accountPart } from "./account";
import { attendancePart } from "./attendance";
import { complaintsPart } from "./complaints";

/** Each part is given the whole backend, and returns the methods that it adds. */
export function createBackend() {
  let count = 0;
  const backend = { newId: () => `id${++count}`, now: () => new Date().toISOString() };
  for (const part of [accountPart, attendancePart, complaintsPart]) {
    Object.assign(backend, part(backend));
  }
  return backend;
}
