import { ERROR, message } from "#rules";
import { ApiError } from "../errors.js";

const utf8 = new TextDecoder("utf-8", { fatal: true });

const malformed = () => new ApiError(ERROR.INVALID_INPUT, { text: message("error.notJson") });

/** No body is no body, whatever its type: HTTP clients label an empty POST in many ways. */
export async function parseJsonBody(request, bytes) {
  if (bytes.length === 0) return undefined;
  if (request.mediaType !== "application/json") throw malformed();
  try {
    // The schemas copy out the fields they know, so a "__proto__" key goes nowhere.
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw malformed();
  }
}
