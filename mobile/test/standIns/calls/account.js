import { answering, signed, submitted } from "../api";

export const postSignIn = answering("postSignIn", (backend, _token, body) => backend.signIn(body));
export const postSignOut = answering("postSignOut", (backend, token) => backend.signOut(token));
export const postPassword = submitted("postPassword", "changePassword", "password", () => null);
export const getMe = signed("getMe", "me");
export const getInbox = signed("getInbox", "inbox");
export const getSubmission = signed("getSubmission", "lookUp");
