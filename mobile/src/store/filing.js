import { message } from "@oag/rules";

import { postComplaint } from "../api/calls/complaints";
import { hasSameWords } from "../utils/sameWords";
import { complaints } from "./complaints";
import { clearDraft, readDraft } from "./drafts";
import { LIST, resetFilters } from "./filters";
import { TOPIC } from "./reads";
import { defineSubmission } from "./submissions";

export const COMPLAINT_DRAFT = "complaint";

export const BLANK_COMPLAINT = { type: "", description: "", confidential: false, aboutDate: null };

function isDraftOf(complaint) {
  const { description, ...choices } = { ...BLANK_COMPLAINT, ...readDraft(COMPLAINT_DRAFT) };
  return (
    hasSameWords(description, complaint.description) &&
    Object.entries(choices).every(([name, value]) => complaint[name] === value)
  );
}

export const filing = defineSubmission({
  name: "complaint",
  label: message("tab.newComplaint"),
  send: postComplaint,
  makesStale: [TOPIC.COMPLAINTS],
  onSaved(complaint) {
    // Null for someone who has since stopped being an operator.
    if (!complaint) return clearDraft(COMPLAINT_DRAFT);
    complaints.put(complaint);
    resetFilters(LIST.OWN);
    // What has been typed since a lost answer may be another complaint altogether.
    if (isDraftOf(complaint)) clearDraft(COMPLAINT_DRAFT);
  },
  success: (_complaint, { edited }) =>
    message(edited || readDraft(COMPLAINT_DRAFT) ? "filing.earlierSaved" : "filing.saved"),
});
