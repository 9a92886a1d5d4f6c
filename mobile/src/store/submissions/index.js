export { PHASE } from "./state";
export { defineSubmission } from "./submission";
export { useLeftSubmissions, useSubmission } from "./useSubmission";
