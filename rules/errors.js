import { message } from "./text/say.js";

export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  INVALID_CREDENTIALS: 400,
  NO_SUPERVISOR: 400,
  NO_OFFICER: 400,
  SESSION_EXPIRED: 401,
  ACCOUNT_DISABLED: 403,
  NO_ROLE: 403,
  WRONG_ROLE: 403,
  NOT_FOUND: 404,
  WRONG_STATE: 409,
  STATUS_CONFLICT: 409,
  NOT_OVERDUE: 409,
  CORRECTION_CONFLICT: 409,
  MONTH_LOCKED: 409,
  KEY_REUSED: 409,
  PHOTO_REMOVED: 410,
  TOO_LARGE: 413,
  TOO_MANY_ATTEMPTS: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
};

export const ERROR = Object.fromEntries(Object.keys(ERROR_STATUS).map((code) => [code, code]));

/** What an error says where there is nothing more exact to say. */
export const errorText = (code) => message(`error.${code}`);
