import { postComplaint } from "../api/calls";
import { noteSaved } from "./complaintLists";

// No secret, and unique for one operator is enough. Keys in time order are quicker to index.
const newKey = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/** Returns a function that files a draft. The same draft sent again is filed only once. */
export function createComplaintFiler() {
  let unconfirmed = null;
  return async ({ type, description }) => {
    const draft = { type, description: description.trim() };
    const content = JSON.stringify(draft);
    if (unconfirmed?.content !== content) unconfirmed = { content, key: newKey() };
    const send = () => postComplaint(draft, unconfirmed.key);
    // With its key, sending again is also how to find out whether a lost try was saved.
    noteSaved(await send().catch((error) => (error.mayBeSaved ? send() : Promise.reject(error))));
    unconfirmed = null;
  };
}
