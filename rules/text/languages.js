import { english } from "./en/index.js";

/**
 * Each language, under its own name. `load` resolves to its `{pluralOf, sentences}`, and `locale`
 * writes its dates on a phone that is set to another language.
 */
export const LANGUAGES = {
  en: { name: "English", locale: "en-IN", load: async () => english },
  hi: { name: "हिन्दी", locale: "hi-IN", load: () => import("./hi.js") },
  ta: { name: "தமிழ்", locale: "ta-IN", load: () => import("./ta.js") },
};
