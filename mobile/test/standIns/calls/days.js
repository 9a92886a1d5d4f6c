// Only what Attendance reads beside today. Tests of days and corrections use the real server.
import { answering } from "../api";

const answeringWith = (call, answer) =>
  answering(call, (backend, token, params) => answer(backend.callerOf(token), params));

export const getMonth = answeringWith("getMonth", (user, { month }) => ({ user, month, days: [] }));

export const getCorrections = answeringWith("getCorrections", () => ({
  items: [],
  nextCursor: null,
}));
