// One function a call. Each resolves to the server's record or rejects with an ApiError.
import { PUNCH } from "@oag/rules";

import http from "./http";

// A photo on a poor signal needs longer than other calls.
const UPLOAD_TIMEOUT_MS = 40_000;

const recordWith = (field) => ({ isExpected: ({ data }) => data?.[field] !== undefined });
const NO_CONTENT = { isExpected: ({ status }) => status === 204 };

const complaintPath = (id) => `/complaints/${encodeURIComponent(id)}`;

export const postSignIn = (credentials) =>
  http.post("/auth/login", credentials, recordWith("token"));

// Without `false`, axios names a form type for the missing body.
export const postSignOut = () =>
  http.post("/auth/logout", undefined, { ...NO_CONTENT, headers: { "Content-Type": false } });

export const postPassword = (passwords) => http.post("/auth/password", passwords, NO_CONTENT);

export const getMe = () => http.get("/me", recordWith("employeeCode"));

export const getToday = () => http.get("/attendance/today", recordWith("closesAt"));

export const postPunch = (kind, evidence) =>
  http.post(PUNCH[kind].path, evidence, { ...recordWith(kind), timeout: UPLOAD_TIMEOUT_MS });

export const postComplaint = (draft, idempotencyKey) =>
  http.post("/complaints", draft, {
    ...recordWith("operatorId"),
    headers: { "Idempotency-Key": idempotencyKey },
  });

export const getComplaints = (params) =>
  http.get("/complaints", { ...recordWith("items"), params });

export const getComplaint = (id) => http.get(complaintPath(id), recordWith("history"));

export const postStatus = (id, change) =>
  http.post(`${complaintPath(id)}/status`, change, recordWith("history"));
