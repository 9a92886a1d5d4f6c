// A "message" is `{key, values}`: a sentence of the catalogue, not yet in any language.
import { english } from "./en/index.js";

export const message = (key, values) => (values ? { key, values } : { key });

/** False for what a newer server says in sentences that this catalogue lacks. */
export const isKnownMessage = (candidate) =>
  typeof candidate?.key === "string" &&
  Object.hasOwn(english.sentences, candidate.key) &&
  Object.values(candidate.values ?? {}).every((value) => !value?.key || isKnownMessage(value));

/**
 * The message in a language. `{name}` takes `values.name`, which may be a message itself. A
 * sentence written as `{one, other}` is chosen by `values.count`.
 */
export function say({ key, values = {} }, language = english) {
  const entry = language.sentences[key];
  if (entry === undefined) throw new Error(`The catalogue has no sentence "${key}"`);
  const sentence = typeof entry === "string" ? entry : entry[language.pluralOf(values.count)];
  return sentence.replace(/\{(\w+)\}/g, (_, name) =>
    values[name]?.key ? say(values[name], language) : values[name],
  );
}
