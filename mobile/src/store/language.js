import { english, LANGUAGES } from "@oag/rules";
import { create } from "zustand";

import { declareLanguage, lastingStorage, preferredLanguages } from "../device/language";
import { useLanguage } from "../utils/text";
import { withTimeout } from "../utils/withTimeout";

const CHOICE_KEY = "oag.language";
const START_TIMEOUT_MS = 3000;

/** `starting` holds the first screen back, so that it does not flash in English. */
export const useLanguageChoice = create(() => ({ starting: true, wanted: null, failed: false }));

const isOffered = (code) => Object.hasOwn(LANGUAGES, code);

const codeOf = (tag) => tag.split(/[-_]/)[0];

// The phone's own way of writing dates is kept wherever it is in the same language.
function localeFor(code) {
  const phoneLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  return codeOf(phoneLocale) === code ? undefined : LANGUAGES[code].locale;
}

// A browser fetches the catalogue, so this may be slow or fail. The latest wish wins.
async function speak(code, locale) {
  useLanguageChoice.setState({ wanted: code, failed: false });
  const loaded = await LANGUAGES[code].load().catch(() => null);
  if (useLanguageChoice.getState().wanted !== code) return;
  useLanguageChoice.setState({ wanted: null, failed: !loaded });
  if (!loaded) return;
  const sentences = { ...english.sentences, ...loaded.sentences };
  useLanguage.setState({ code, locale, catalogue: { pluralOf: loaded.pluralOf, sentences } });
  declareLanguage(code);
}

export function chooseLanguage(code) {
  lastingStorage.setItem(CHOICE_KEY, code).catch(() => {});
  return speak(code, localeFor(code));
}

async function speakFirstLanguage() {
  const chosen = await lastingStorage.getItem(CHOICE_KEY).catch(() => null);
  const code = [chosen, ...preferredLanguages().map(codeOf)].find(isOffered);
  // On a phone set to none of these languages, dates are still written its way.
  await (code ? speak(code, localeFor(code)) : speak("en"));
}

/** Starts in the language last chosen here, or else the phone's. */
export function trackLanguage() {
  withTimeout(speakFirstLanguage(), START_TIMEOUT_MS).then(() =>
    useLanguageChoice.setState({ starting: false }),
  );
}
