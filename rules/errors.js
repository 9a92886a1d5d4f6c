/** Each error code of the API, with its HTTP status and its default message. */
export const API_ERRORS = {
  INVALID_INPUT: { status: 400, message: "Check what you entered" },
  INVALID_CREDENTIALS: { status: 400, message: "Invalid credentials" },
  NO_SUPERVISOR: {
    status: 400,
    message: "You have no supervisor yet. Ask your administrator to assign one.",
  },
  SESSION_EXPIRED: { status: 401, message: "Session expired" },
  ACCOUNT_DISABLED: { status: 403, message: "Account disabled" },
  NO_ROLE: { status: 403, message: "Account has no role" },
  WRONG_ROLE: { status: 403, message: "Your role cannot do this" },
  NOT_FOUND: { status: 404, message: "Not found" },
  WRONG_STATE: { status: 409, message: "Your attendance has changed" },
  STATUS_CONFLICT: { status: 409, message: "This complaint has changed since you opened it" },
  KEY_REUSED: { status: 409, message: "This key was already used for a different complaint" },
  TOO_LARGE: { status: 413, message: "The request is too large" },
  TOO_MANY_ATTEMPTS: { status: 429, message: "Too many attempts" },
  INTERNAL: { status: 500, message: "Something went wrong on the server. Try again." },
  UNAVAILABLE: { status: 503, message: "The server is unavailable. Try again shortly." },
};

export const ERROR = Object.fromEntries(Object.keys(API_ERRORS).map((code) => [code, code]));

export const WRONG_CURRENT_PASSWORD = "Current password is wrong";
