import { errorText, isKnownMessage, message, say } from "@oag/rules";

/** Failures that the app finds itself, beside the server's own codes. */
export const LOCAL_ERROR = {
  NO_CONNECTION: "NO_CONNECTION",
  UNEXPECTED_ANSWER: "UNEXPECTED_ANSWER",
  NO_SERVER_ADDRESS: "NO_SERVER_ADDRESS",
};

// A newer server may use a sentence that this app lacks; its English then serves.
const messageOf = (text, english) =>
  isKnownMessage(text) ? text : message("error.verbatim", { english });

/**
 * Made from an error body, or from a code alone. `text` and each of `fields` are messages.
 * Holds nothing of the request, so that no password or token travels with it.
 */
export class ApiError extends Error {
  constructor(body, status = null) {
    const { code, message: english, text, fields, fieldTexts, ...details } = body;
    const said = english === undefined ? (text ?? errorText(code)) : messageOf(text, english);
    super(say(said));
    Object.assign(this, details, { name: "ApiError", code, status, text: said });
    if (!fields) return;
    this.fields = Object.fromEntries(
      Object.keys(fields).map((name) => [name, messageOf(fieldTexts?.[name], fields[name])]),
    );
  }

  /** Whether the server may have carried out the request all the same. */
  get mayBeSaved() {
    return this.status === null || this.status >= 500;
  }

  /** The most exact message there is, for a place with no fields to put it beside. */
  get explanation() {
    return Object.values(this.fields ?? {})[0] ?? this.text;
  }
}
