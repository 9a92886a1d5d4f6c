import { keyed, recordWith } from "../expect";
import http from "../http";

const complaintPath = (id) => `/complaints/${encodeURIComponent(id)}`;

export const postComplaint = (draft, key) =>
  http.post("/complaints", draft, { ...recordWith("operatorId"), ...keyed(key) });

export const getComplaints = (params) =>
  http.get("/complaints", { ...recordWith("items"), params });

export const getComplaint = (id) => http.get(complaintPath(id), recordWith("history"));

export const postStatus = (id, change, key) =>
  http.post(`${complaintPath(id)}/status`, change, { ...recordWith("history"), ...keyed(key) });
