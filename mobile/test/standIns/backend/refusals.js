import { ERROR, ERROR_STATUS, say } from "@oag/rules";

import { ApiError } from "../../../src/api/ApiError";

/** `details` may hold the `text`, as a message. */
export const refusal = (code, details) => new ApiError({ code, ...details }, ERROR_STATUS[code]);

/** Refuses if there are `fieldTexts`: messages by field. */
export function check(fieldTexts) {
  if (!fieldTexts) return;
  const fields = Object.fromEntries(
    Object.entries(fieldTexts).map(([name, text]) => [name, say(text)]),
  );
  throw refusal(ERROR.INVALID_INPUT, { text: Object.values(fieldTexts)[0], fields, fieldTexts });
}

export function requireRole(user, role) {
  if (user.role !== role) throw refusal(ERROR.WRONG_ROLE);
}
