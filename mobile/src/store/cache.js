// What the app knows and could learn again. It lasts as long as the session.
import { createShelf } from "./shelf";

// Raise this when a cached shape changes: older copies are then ignored.
const VERSION = 2;

const shelf = createShelf("oag.cache.", VERSION);

export const { write: remember, read: recall, remove: forget, clear: forgetAll } = shelf;

/** Release 1.0.0 kept its cache under other keys. */
export const forgetFirstRelease = () =>
  ["profile", "day", "lists", "openCamera"].forEach(createShelf("oag.").remove);
