import { english, isKnownMessage, say } from "@oag/rules";
import { create } from "zustand";

/**
 * The language in use; an undefined `locale` is the phone's own. Screens and list rows follow a
 * change by themselves, so only a memoised component needs this hook.
 */
export const useLanguage = create(() => ({ code: "en", locale: undefined, catalogue: english }));

export const currentLocale = () => useLanguage.getState().locale;

/** A sentence in the chosen language: `t(key, values)`, or `t(message)` for one from the rules. */
export const t = (key, values) =>
  say(typeof key === "string" ? { key, values } : key, useLanguage.getState().catalogue);

/** The name of an enum's value, which a newer server may have added. */
export function labelOf(prefix, value) {
  const label = { key: `${prefix}.${value}` };
  return t(isKnownMessage(label) ? label : "common.unknown");
}
