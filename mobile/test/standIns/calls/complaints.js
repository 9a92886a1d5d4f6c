import { signed, submitted } from "../api";

const reread = (backend, user, { id }) => backend.detail(user, id);

export const postComplaint = submitted("postComplaint", "file", "complaint", reread);
export const getComplaints = signed("getComplaints", "list");
export const getComplaint = signed("getComplaint", "detail");
export const postStatus = submitted("postStatus", "changeStatus", "statusChange", reread);
