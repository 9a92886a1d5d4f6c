import { ACCESS, FIX_TIMEOUT_MS } from "../constants/evidence";
import { withTimeout } from "../utils/withTimeout";

const ACCESS_BY_STATE = { granted: ACCESS.GRANTED, prompt: ACCESS.UNASKED, denied: ACCESS.DENIED };

const PROMPT_TIMEOUT_MS = 30_000;

const askForPosition = (options) =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });

/** Never shows a prompt. Rejects in older Safari, which cannot tell. */
export async function checkLocationAccess() {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return ACCESS_BY_STATE[state];
}

export async function askLocationAccess() {
  if (!window.isSecureContext) return ACCESS.INSECURE_PAGE;
  // Only asking for a position prompts. Its timeout starts once the person has answered.
  const answer = askForPosition({ timeout: 1 }).then(
    () => ACCESS.GRANTED,
    (error) => (error.code === error.PERMISSION_DENIED ? ACCESS.DENIED : ACCESS.GRANTED),
  );
  return withTimeout(answer, PROMPT_TIMEOUT_MS, ACCESS.UNASKED);
}

// The timeout only stops the receiver; the caller's own has fired by then.
export const readPosition = () =>
  askForPosition({ enableHighAccuracy: true, maximumAge: 0, timeout: 2 * FIX_TIMEOUT_MS });
