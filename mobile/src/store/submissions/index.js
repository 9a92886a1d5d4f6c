export { PHASE } from "./state";
export { defineSubmission, SLOW_AFTER_MS } from "./submission";
export { useLeftSubmissions, useSubmission } from "./useSubmission";
