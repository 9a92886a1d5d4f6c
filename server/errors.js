import { API_ERRORS, ERROR } from "#rules";

/** A failure that was foreseen: its message tells a person all they need, without a stack. */
export class PlainError extends Error {}

/** A refusal that the API answers as `{code, message, ...details}`. */
export class ApiError extends PlainError {
  constructor(code, { message = API_ERRORS[code].message, retryAfterSeconds, ...details } = {}) {
    super(message);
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

/** `fields` maps each bad field to its message. */
export const invalidInput = (fields) =>
  new ApiError(ERROR.INVALID_INPUT, { message: Object.values(fields)[0], fields });
