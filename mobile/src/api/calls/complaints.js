import { keyed, NO_CONTENT, recordWith } from "../expect";
import http from "../http";

const complaintPath = (id) => `/complaints/${encodeURIComponent(id)}`;

const postTo = (id, action, body, key) =>
  http.post(`${complaintPath(id)}/${action}`, body, { ...recordWith("history"), ...keyed(key) });

export const postComplaint = (draft, key) =>
  http.post("/complaints", draft, { ...recordWith("operatorId"), ...keyed(key) });

export const getComplaints = (params) =>
  http.get("/complaints", { ...recordWith("items"), params });

export const getComplaint = (id) => http.get(complaintPath(id), recordWith("history"));

export const postStatus = (id, change, key) => postTo(id, "status", change, key);

export const postNote = (id, note, key) => postTo(id, "notes", note, key);

export const postEscalation = (id, key) => postTo(id, "escalate", {}, key);

export const postRead = (id, updatedAt) =>
  http.post(`${complaintPath(id)}/read`, { updatedAt }, NO_CONTENT);
