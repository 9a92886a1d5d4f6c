import { signed, submitted } from "../api";

const reread = (backend, user, { id }) => backend.detail(user, id);
const rereadListed = (backend, user, { id }) => backend.listed(user, id);

export const postComplaint = submitted("postComplaint", "file", "complaint", rereadListed);
export const getComplaints = signed("getComplaints", "list");
export const getComplaint = signed("getComplaint", "detail");
export const postStatus = submitted("postStatus", "changeStatus", "statusChange", reread);
export const postNote = submitted("postNote", "addNote", "note", reread);
export const postEscalation = submitted("postEscalation", "escalate", "escalation", reread);
export const postRead = signed("postRead", "markRead");
