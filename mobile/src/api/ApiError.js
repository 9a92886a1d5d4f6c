/** Failures that the app finds itself, beside the server's own codes. */
export const LOCAL_ERROR = {
  NO_CONNECTION: "NO_CONNECTION",
  UNEXPECTED_ANSWER: "UNEXPECTED_ANSWER",
  NO_SERVER_ADDRESS: "NO_SERVER_ADDRESS",
};

const LOCAL_MESSAGE = {
  NO_CONNECTION: "No connection",
  UNEXPECTED_ANSWER:
    "The server could not be reached. If this Wi-Fi has a sign-in page, open it first.",
  NO_SERVER_ADDRESS: "This app was built without an HTTPS server address. Tell your administrator.",
};

/** Holds nothing of the request, so that no password or token travels with it. */
export class ApiError extends Error {
  constructor({ code, message = LOCAL_MESSAGE[code], fields, day, complaint }, status = null) {
    super(message);
    Object.assign(this, { name: "ApiError", code, status, fields, day, complaint });
  }

  /** Whether the server may have carried out the request all the same. */
  get mayBeSaved() {
    return this.status === null || this.status >= 500;
  }

  /** The most exact words there are, for a place with no fields to put them beside. */
  get explanation() {
    return Object.values(this.fields ?? {})[0] ?? this.message;
  }
}
