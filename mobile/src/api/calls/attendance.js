import { PUNCH } from "@oag/rules";

import { keyed, recordWith } from "../expect";
import http from "../http";

// A photo on a poor signal needs longer than other calls.
const UPLOAD_TIMEOUT_MS = 40_000;

export const getToday = () => http.get("/attendance/today", recordWith("closesAt"));

export const postPunch = (kind, evidence, key) =>
  http.post(PUNCH[kind].path, evidence, {
    ...recordWith(kind),
    ...keyed(key),
    timeout: UPLOAD_TIMEOUT_MS,
  });
