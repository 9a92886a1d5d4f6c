import { english, say } from "@oag/rules";

/** A sentence in the chosen language: `t(key, values)`, or `t(message)` for one from the rules. */
export const t = (key, values) => say(typeof key === "string" ? { key, values } : key, english);
