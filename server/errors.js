import { ERROR, errorText, say } from "#rules";

/** A failure that was foreseen: its message tells a person all they need, without a stack. */
export class PlainError extends Error {}

/** A refusal that the API answers as `{code, message, text, ...details}`; `message` is `text` in English. */
export class ApiError extends PlainError {
  constructor(code, { text = errorText(code), retryAfterSeconds, ...details } = {}) {
    super(say(text));
    this.text = text;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
    this.details = details;
  }
}

/** The database cannot be reached, is locked or is full. Trying again later may work. */
export class DatabaseUnavailable extends PlainError {
  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

/** `fieldTexts` maps each bad field to its message. */
export const invalidInput = (fieldTexts) =>
  new ApiError(ERROR.INVALID_INPUT, {
    text: Object.values(fieldTexts)[0],
    fields: Object.fromEntries(Object.entries(fieldTexts).map(([name, text]) => [name, say(text)])),
    fieldTexts,
  });
