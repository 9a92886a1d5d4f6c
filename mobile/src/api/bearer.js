// Ties each answer to the session that asked for it.
import { ERROR } from "@oag/rules";

let token = null;
let onSessionEnded = null;

export const bearerToken = () => token;

/** `onEnded` gets the error if the server says that this token no longer works. */
export function setBearer(nextToken, onEnded = null) {
  token = nextToken;
  onSessionEnded = onEnded;
}

// An answer for a session that is over never arrives, so no caller can act on it by mistake.
const withheld = () => new Promise(() => {});

export const deliver = (sentToken, data) => (sentToken === token ? data : withheld());

export function deliverFailure(sentToken, error) {
  const endsSession = error.status === 401 || error.code === ERROR.ACCOUNT_DISABLED;
  if (endsSession && sentToken === token) onSessionEnded?.(error);
  return sentToken === token ? Promise.reject(error) : withheld();
}
