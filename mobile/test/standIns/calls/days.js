// Only what Attendance reads beside today. Tests of days and corrections use the real server.
import { answering } from "../api";

const answeringWith = (call, answer) =>
  answering(call, (backend, token) => {
    backend.callerOf(token);
    return answer;
  });

export const getMonth = answeringWith("getMonth", { days: [] });

export const getCorrections = answeringWith("getCorrections", { items: [], nextCursor: null });
