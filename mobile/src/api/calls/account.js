import { keyed, NO_CONTENT, recordWith } from "../expect";
import http from "../http";

export const postSignIn = (credentials) =>
  http.post("/auth/login", credentials, recordWith("token"));

// Without `false`, axios names a form type for the missing body.
export const postSignOut = () =>
  http.post("/auth/logout", undefined, { ...NO_CONTENT, headers: { "Content-Type": false } });

export const postPassword = (passwords, key) =>
  http.post("/auth/password", passwords, { ...NO_CONTENT, ...keyed(key) });

export const getMe = () => http.get("/me", recordWith("employeeCode"));

export const getInbox = () => http.get("/inbox", recordWith("unreadComplaints"));

export const getSubmission = (key) =>
  http.get(`/submissions/${encodeURIComponent(key)}`, recordWith("saved"));
